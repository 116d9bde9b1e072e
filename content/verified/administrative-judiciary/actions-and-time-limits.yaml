04-007:
  articles:
    2577/9: 9a2ee992f1c469c6
    2577/7: 9e0151d649d9c94f
  sheet: 40f0a16391574a54
  solvedBy: [model-02a]
  item: 325fe7d8d6ab16fd
  readBy: model-02a
  readOn: 2027-01-08
04-008:
  articles:
    2577/11: ba517e8874888b78
    2577/7: 9e0151d649d9c94f
  sheet: bad7f5d48158ece4
  solvedBy: [model-02a]
  item: b2fb7071a483eb67
  readBy: model-02a
  readOn: 2027-01-08
04-009:
  articles:
    2577/13: d77b64e1bb3e45fe
    2577/2: ffcaf708b64d7c4b
  sheet: 7234b0c1361ae290
  solvedBy: [model-02a]
  item: fe795484866506e5
  readBy: model-02a
  readOn: 2027-01-08
04-010:
  articles:
    2577/7: 9e0151d649d9c94f
  sheet: 0efc914df498f2ca
  solvedBy: [model-02a]
  item: 77790297ff233e31
  readBy: model-02a
  readOn: 2027-01-08
04-011:
  articles:
    2577/8: b051455713dbe951
    2577/7: 9e0151d649d9c94f
    2577/61: d8982216b5106e7b
  sheet: 47d83394eabcacee
  solvedBy: [model-02a]
  item: f3b80e9f99dea623
  readBy: model-02a
  readOn: 2027-01-08
