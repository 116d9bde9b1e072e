09-011:
  articles:
    2004/36: d5d376d35947bf9b
  sheet: ed60fb520be122b3
  solvedBy: [model-13a]
  item: b580a3bc23540fd4
  readBy: model-13a
  readOn: 2027-01-08
09-012:
  articles:
    2004/38: c303f97cc271d633
  sheet: bf24706c9f79b856
  solvedBy: [model-13a]
  item: a5a79db0d91b962e
  readBy: model-m4
  readOn: 2027-01-09
09-013:
  articles:
    2004/40: 3ecbfa300742caa7
  sheet: f4162eaa00423e10
  solvedBy: [model-e4]
  item: 36bf3a65c52bee20
  readBy: model-e4
  readOn: 2027-01-08
09-014:
  articles:
    2004/269/a: 1c4db765cc589220
    6098/315: 9d8c4a6b90fde5bd
    2004/269: 885242418a533604
  sheet: 18681c7b844c35c5
  solvedBy: [model-audit-c4]
  item: f41617d764db3648
  readBy: model-audit-c4
  readOn: 2027-01-09
09-048:
  articles:
    2004/33: 462e27a04c65264f
    2004/34: a299cf47b0cbad9d
    2004/39: 3aa41a7f249bd56f
  sheet: 8398cf479a94f457
  solvedBy: [model-r13]
  item: 024a42e7ad74f152
  readBy: model-r13
  readOn: 2027-01-09
09-049:
  articles:
    2004/24: ac84f86da8c825c9
  sheet: c69a8a63267b2e72
  solvedBy: [model-r13]
  item: 30a6e022b008faf0
  readBy: model-s13
  readOn: 2027-01-09
09-050:
  articles:
    2004/275: b666b66e783619e2
    2004/272: 9dab87dfc0110524
    6325/18/B: 6ab5f05d2e152b78
  amended:
    6325/18/B: 2024-11-07
  sheet: 00da35d6858b80bb
  solvedBy: [model-r13]
  item: 5751aa57b03cb839
  readBy: model-s13
  readOn: 2027-01-09
09-d14:
  articles:
    2004/33: 462e27a04c65264f
  item: 664299a060c21621
  readBy: model-c1
  readOn: 2027-01-08
09-d15:
  articles:
    2004/39: 3aa41a7f249bd56f
  item: d40d6a0903852c3e
  readBy: model-13b
  readOn: 2027-01-08
09-d16:
  articles:
    2004/269/a: 1c4db765cc589220
    6098/315: 9d8c4a6b90fde5bd
  item: 59b7951761bcec1d
  readBy: model-audit-a3
  readOn: 2027-01-09
09-d17:
  articles:
    2004/272: 9dab87dfc0110524
    6098/347: e5fc7df397d54783
    6098/352: 7b379b2549b3c686
  item: da50d6422ee66210
  readBy: model-13b
  readOn: 2027-01-08
09-q05:
  articles:
    2004/36: d5d376d35947bf9b
    6100/350: 9c1828c9e1b24c7d
    6100/367: d796a922ed29933a
  item: 2208325b362f2b65
  readBy: model-13b
  readOn: 2027-01-08
09-q06:
  articles:
    2004/269: 885242418a533604
    2004/269/a: 1c4db765cc589220
    2004/269/c: e4c7f739803c8b27
    6098/315: 9d8c4a6b90fde5bd
    6325/18/B: 6ab5f05d2e152b78
  amended:
    6325/18/B: 2024-11-07
  item: ee6c0f7ba84fb4f1
  readBy: model-audit-c4
  readOn: 2027-01-09
