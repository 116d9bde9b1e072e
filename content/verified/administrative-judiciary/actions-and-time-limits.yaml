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
  sheet: c5222450bccc6327
  solvedBy: [model-e1]
  item: 729226363bd1ab2d
  readBy: model-f1
  readOn: 2027-01-08
04-010:
  articles:
    2577/7: 9e0151d649d9c94f
  sheet: 0efc914df498f2ca
  solvedBy: [model-audit-c1]
  item: 77790297ff233e31
  readBy: model-audit-c1
  readOn: 2027-01-09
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
04-025:
  articles:
    2577/10: 407456288acf9af2
    2577/8: b051455713dbe951
  sheet: 3a170b06fd8c7936
  solvedBy: [model-audit-c1]
  item: ba492d4632e7d63d
  readBy: model-audit-c1
  readOn: 2027-01-09
04-026:
  articles:
    2577/12: 4deabeb0ab39dc0f
    2577/7: 9e0151d649d9c94f
    2577/13: d77b64e1bb3e45fe
  sheet: 0bfb92264e58ae89
  solvedBy: [model-audit-b1]
  item: 0f00158eef114237
  readBy: model-audit-b1
  readOn: 2027-01-09
04-027:
  articles:
    2577/2: ffcaf708b64d7c4b
    2577/1: 377333063a5d4c76
  sheet: f0e79bd1bb67163d
  solvedBy: [model-audit-b1]
  item: 71db413fe29e4214
  readBy: model-audit-b1
  readOn: 2027-01-09
04-d03:
  articles:
    2577/10: 407456288acf9af2
  item: 4455101c50d83607
  readBy: model-02b
  readOn: 2027-01-08
04-d04:
  articles:
    2577/7: 9e0151d649d9c94f
  item: 0db3941ca4d88d02
  readBy: model-02b
  readOn: 2027-01-08
04-d05:
  articles:
    2577/10: 407456288acf9af2
  item: efccc4cfe48d1d57
  readBy: model-02b
  readOn: 2027-01-08
04-d06:
  articles:
    2577/10: 407456288acf9af2
  item: 3ead8824f710b7d9
  readBy: model-02b
  readOn: 2027-01-08
04-d07:
  articles:
    2577/11: ba517e8874888b78
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
  item: 422d2e87236f2dfd
  readBy: model-02b
  readOn: 2027-01-08
04-d08:
  articles:
    2577/13: d77b64e1bb3e45fe
  item: a26c1c1008eb1081
  readBy: model-c2
  readOn: 2027-01-08
04-d09:
  articles:
    2577/9: 9a2ee992f1c469c6
  item: ffa8130873031800
  readBy: model-02b
  readOn: 2027-01-08
04-d10:
  articles:
    2577/7: 9e0151d649d9c94f
  item: 812a509710c91e7f
  readBy: model-02b
  readOn: 2027-01-08
04-d23:
  articles:
    2577/7: 9e0151d649d9c94f
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
  item: b8e991f1d5740e7c
  readBy: model-02b
  readOn: 2027-01-08
04-q03:
  articles:
    2577/2: ffcaf708b64d7c4b
    2577/7: 9e0151d649d9c94f
    2577/14: 6e2ed518621f07cd
  item: b24610e4d209a0ab
  readBy: model-02b
  readOn: 2027-01-08
04-q04:
  articles:
    2577/2: ffcaf708b64d7c4b
    2577/12: 4deabeb0ab39dc0f
    2577/13: d77b64e1bb3e45fe
    2577/16: 736666bf6126a898
  item: 34cf5dc3c268b14a
  readBy: model-audit-a1
  readOn: 2027-01-09
