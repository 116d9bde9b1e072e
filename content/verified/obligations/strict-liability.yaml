06-020:
  articles:
    6098/66: a12998603bad2ab1
  sheet: e6e064d11bc7fc78
  solvedBy: [model-e2]
  item: 155a4c239fc3af4e
  readBy: model-e2
  readOn: 2027-01-08
06-021:
  articles:
    6098/69: 9fb13be7a56c4336
  sheet: a69c10181d7f2ebc
  solvedBy: [model-audit-a2]
  item: 7ef9f78242dc8390
  readBy: model-audit-a2
  readOn: 2027-01-09
06-022:
  articles:
    6098/67: c91b8c7d03a18285
    6098/69: 9fb13be7a56c4336
    6098/71: aaa5a50956b5c2ae
  sheet: cfdab4c296b618aa
  solvedBy: [model-07a]
  item: 1e6782221052aa65
  readBy: model-07a
  readOn: 2027-01-08
06-093:
  articles:
    6098/65: dfe9869ecef4f607
  sheet: b7e845a2407631e0
  solvedBy: [model-r07]
  item: e6301b477f791828
  readBy: model-r07
  readOn: 2027-01-09
06-094:
  articles:
    6098/68: d20454b8546d247c
  sheet: 03e1ece19ee09f2e
  solvedBy: [model-r07]
  item: 1d0290cfc66c3c94
  readBy: model-r07
  readOn: 2027-01-09
06-095:
  articles:
    6098/70: f04ff9c4e2512aff
  sheet: b6933d97bd18e62a
  solvedBy: [model-r07]
  item: 3c99b5685c6071cc
  readBy: model-r07
  readOn: 2027-01-09
06-q09:
  articles:
    6098/66: a12998603bad2ab1
    6098/72: 02cab1c5efd7c0af
  item: 4fe27c9082802e75
  readBy: model-07b
  readOn: 2027-01-08
06-q10:
  articles:
    6098/69: 9fb13be7a56c4336
    6098/70: f04ff9c4e2512aff
  item: cf1d235a5d05389c
  readBy: model-07b
  readOn: 2027-01-08
