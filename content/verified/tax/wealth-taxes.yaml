13-015:
  articles:
    197/7: 5189bfb31d79641d
  sheet: ba8c0b72566c8d48
  solvedBy: [model-18a]
  item: d602360debda226a
  readBy: model-18a
  readOn: 2027-01-08
13-016:
  articles:
    1319/3: bc5d58341a34e98d
    1319/9: e32d0db0fcbfa462
    1319/33: 9bf0d15450cfc223
  sheet: 8ac6aa1ecbe1fb50
  solvedBy: [model-18a]
  item: 046e5adfac9044ef
  readBy: model-18a
  readOn: 2027-01-08
13-017:
  articles:
    7338/9: bcc640194b8bd70c
  sheet: 434e373a61690b98
  solvedBy: [model-18a]
  item: 99685487143d7301
  readBy: model-18a
  readOn: 2027-01-08
