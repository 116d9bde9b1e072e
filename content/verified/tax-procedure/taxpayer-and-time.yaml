14-001:
  articles:
    213/8: ffdd3759ef700188
    213/11: cbd4e3e021965a87
    193/94: 8d04638ed733c9db
  amended:
    193/94: 2024-07-28
  sheet: 4a1db09a18fa23d9
  solvedBy: [model-18a]
  item: 0682cd8b6dfeea74
  readBy: model-18a
  readOn: 2027-01-08
14-002:
  articles:
    213/9: 88caec3dcadbbb78
    213/332: f6b2ef741a3b69e1
    213/10: b5e0e2780512e7e8
  sheet: a6958c35b608b2f9
  solvedBy: [model-18a]
  item: cb2787f1b0febb3a
  readBy: model-18a
  readOn: 2027-01-08
14-003:
  articles:
    213/12: c33d5bc4ad31cd32
    213/372: e498a30ac883498b
    4721/611: 76beb52df0bf3b2a
  sheet: 258d6d24afeb7990
  solvedBy: [model-18a]
  item: f400abe3cbb07436
  readBy: model-18a
  readOn: 2027-01-08
14-004:
  articles:
    213/15: 091205f620a752ca
    213/13: e3804f2256e89667
  amended:
    213/15: 2024-12-25
  sheet: a0e5b4d43b353bc1
  solvedBy: [model-e1]
  item: aae3abec9e326021
  readBy: model-e1
  readOn: 2027-01-08
14-022:
  articles:
    213/17: c1187f75ed810cfc
  sheet: 19fe311b4050e44c
  solvedBy: [model-r18]
  item: f5199a7c4e50bd62
  readBy: model-r18
  readOn: 2027-01-09
14-023:
  articles:
    213/5: e72694b1890e3e52
  sheet: 016ca5fb04822e96
  solvedBy: [model-r18]
  item: 17c245460351cdf6
  readBy: model-r18
  readOn: 2027-01-09
14-024:
  articles:
    213/16: ee5fdb109027db7b
    193/92: ff24a7d63a4cd1d6
  sheet: 2e1247b04fa6aa47
  solvedBy: [model-r18]
  item: d2644b4c6475f6d8
  readBy: model-r18
  readOn: 2027-01-09
14-d01:
  articles:
    213/16: ee5fdb109027db7b
    193/92: ff24a7d63a4cd1d6
  item: a9b3c706daa1b4e5
  readBy: model-18b
  readOn: 2027-01-08
14-d02:
  articles:
    213/14: 3b7a8d6dd36f38d4
    213/18: 3aa4ef59f5b82971
  item: b2c41ae9795e3046
  readBy: model-18b
  readOn: 2027-01-08
14-q01:
  articles:
    213/8: ffdd3759ef700188
    213/9: 88caec3dcadbbb78
    213/10: b5e0e2780512e7e8
    213/11: cbd4e3e021965a87
    213/12: c33d5bc4ad31cd32
    213/372: e498a30ac883498b
  item: 57f007a56699c40b
  readBy: model-audit-c3
  readOn: 2027-01-09
14-q02:
  articles:
    213/13: e3804f2256e89667
    213/15: 091205f620a752ca
    213/373: b4629bf3750404db
  amended:
    213/15: 2024-12-25
  item: 92c7dde69769d594
  readBy: model-18b
  readOn: 2027-01-08
