08-018:
  articles:
    6100/74: 159eda7f84b8b5a0
    6100/73: 03f0ca64cd119514
  sheet: 472e3b96f77283cc
  solvedBy: [model-audit-c5]
  item: 78784768124d18aa
  readBy: model-audit-c5
  readOn: 2027-01-09
08-019:
  articles:
    6100/74: 159eda7f84b8b5a0
  sheet: b02d4ef27e28a884
  solvedBy: [model-11a]
  item: f0d30c44495492ac
  readBy: model-m4
  readOn: 2027-01-09
08-020:
  articles:
    6100/87: 34092cfc705d2438
    6100/88: ebcbfdc4a3d83f1b
    6100/84: 2ca3218854c713ad
    6100/85: b57a38745d2d1cc3
    6100/324: f72c5289cc9f6749
  sheet: 95336557cfaeef26
  solvedBy: [model-audit-c5]
  item: f2c5665977309915
  readBy: model-audit-c5
  readOn: 2027-01-09
08-021:
  articles:
    6100/331: e3df0e30969fd9ce
    6100/332: a9a0a445de9a0334
  sheet: f3c2db041596fbe0
  solvedBy: [model-audit-c5]
  item: b1b7104b0d3c3bc0
  readBy: model-audit-c5
  readOn: 2027-01-09
08-022:
  articles:
    6100/335: 4d8ee44e0ac45d95
    6100/337: 2a22b81e9c68fc74
    6100/339: 8b7a43db42f8ae69
  amended:
    6100/337: 2024-03-02
  sheet: b8763fcf43d4397b
  solvedBy: [model-11a]
  item: 0b57a57869028caa
  readBy: model-11a
  readOn: 2027-01-08
08-093:
  articles:
    6100/77: bb9219e3932c5b8d
    6100/331: e3df0e30969fd9ce
  sheet: 463ba7eaf3d41406
  solvedBy: [model-m8]
  item: 7f6a6e47d34910cb
  readBy: model-m8
  readOn: 2027-01-09
08-094:
  articles:
    6100/81: d6308442f6c61887
    6100/82: e9602789b4b9efd1
  sheet: 665377be3bc219db
  solvedBy: [model-audit-c5]
  item: 43719d1436a7a0ed
  readBy: model-audit-c5
  readOn: 2027-01-09
08-095:
  articles:
    6100/327: 8c4f1d4116f9455d
    6100/323: a94eca35af77ba0a
  sheet: 46b97dba29c8403e
  solvedBy: [model-r11]
  item: effe0d6ed08b344c
  readBy: model-r11
  readOn: 2027-01-09
08-096:
  articles:
    6100/336: b9348b82cebd6056
  sheet: ae1c782e2e814214
  solvedBy: [model-r11]
  item: 2d1f7c8dee5aa2bd
  readBy: model-r11
  readOn: 2027-01-09
08-d04:
  articles:
    6100/82: e9602789b4b9efd1
  item: 5eec0153cfbc6c9a
  readBy: model-11b
  readOn: 2027-01-08
08-d05:
  articles:
    6100/337: 2a22b81e9c68fc74
  amended:
    6100/337: 2024-03-02
  item: b5eb8c200c927839
  readBy: model-11b
  readOn: 2027-01-08
08-q09:
  articles:
    6100/73: 03f0ca64cd119514
    6100/74: 159eda7f84b8b5a0
    6100/76: 91b0c5a0e8fd60de
    6100/77: bb9219e3932c5b8d
    6100/82: e9602789b4b9efd1
    6100/83: 06f399f2ac1b2e08
  item: 086d8238eae94e5a
  readBy: model-11b
  readOn: 2027-01-08
08-q10:
  articles:
    6100/84: 2ca3218854c713ad
    6100/85: b57a38745d2d1cc3
    6100/86: 83379e4feee90ce5
    6100/87: 34092cfc705d2438
    6100/88: ebcbfdc4a3d83f1b
  item: 27035ef0bb6f2f05
  readBy: model-11b
  readOn: 2027-01-08
08-q36:
  articles:
    6100/326: 7fb6b10160080ef3
  amended:
    6100/326: 2024-12-25
  item: de3e4e6b15eb2a80
  readBy: model-ch1
  readOn: 2027-01-09
