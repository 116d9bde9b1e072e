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
  solvedBy: [model-audit-a2]
  item: 046e5adfac9044ef
  readBy: model-audit-a2
  readOn: 2027-01-09
13-017:
  articles:
    7338/9: bcc640194b8bd70c
  sheet: 434e373a61690b98
  solvedBy: [model-18a]
  item: 99685487143d7301
  readBy: model-18a
  readOn: 2027-01-08
13-032:
  articles:
    7338/19: 9ff4a1c783701670
    7338/6: 7097182a26d6e6b3
    7338/5: dbf840a6d155f282
  sheet: f0a1a0f17dce4c6c
  solvedBy: [model-r18]
  item: d0e15aae4fd7ce86
  readBy: model-r18
  readOn: 2027-01-09
13-033:
  articles:
    1319/13: 1794347fb8896f26
    1319/12: c477ea478425ad07
  sheet: 69e4dfd1ce49a871
  solvedBy: [model-r18]
  item: 3d4e8e3d0409ed72
  readBy: model-r18
  readOn: 2027-01-09
13-d03:
  articles:
    7338/9: bcc640194b8bd70c
  item: 0d5163ae4da75304
  readBy: model-18b
  readOn: 2027-01-08
13-q07:
  articles:
    197/1: bc903a621fa1568a
    197/3: 52f1e50d0d15a52f
    197/7: 5189bfb31d79641d
    197/8: c8902a13dabd407b
    197/9: 0e4a713684d1bdbe
  item: 3ff12f2039d8cc0d
  readBy: model-18b
  readOn: 2027-01-08
13-q08:
  articles:
    1319/3: bc5d58341a34e98d
    1319/9: e32d0db0fcbfa462
    1319/13: 1794347fb8896f26
    1319/19: bbd5b5e657fb3049
    1319/30: 29abebb4bd3d31ef
    1319/33: 9bf0d15450cfc223
  item: add7dac8d0af6399
  readBy: model-18b
  readOn: 2027-01-08
