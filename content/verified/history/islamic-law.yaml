17-005:
  sheet: cd6e1ee9544b6f75
  solvedBy: [model-22a, model-22b]
  item: 07d28b4b5e5448e4
  readBy: model-22a
  readOn: 2027-01-08
17-006:
  sheet: b01168ece36eabbf
  solvedBy: [model-22a, model-22b]
  item: 96905c53c53ac599
  readBy: model-m1
  readOn: 2027-01-09
17-007:
  sheet: c247e856dbee1ba9
  solvedBy: [model-22a, model-22b]
  item: 1982725984ce77b4
  readBy: model-22a
  readOn: 2027-01-08
17-008:
  sheet: 0663009dfa4d8512
  solvedBy: [model-22a, model-22b]
  item: d2cbc807c4388842
  readBy: model-22a
  readOn: 2027-01-08
17-009:
  sheet: 299d8cb21b441b3c
  solvedBy: [model-22a, model-22b]
  item: cc82a1ba01404513
  readBy: model-22a
  readOn: 2027-01-08
17-025:
  sheet: 4d9a914e1ed7c1e9
  solvedBy: [model-r21, model-s20]
  item: 5acac9acdfff51c8
  readBy: model-r21
  readOn: 2027-01-09
17-026:
  sheet: a69ec43b7d2ac730
  solvedBy: [model-r21, model-s20]
  item: af76956d5f16f76d
  readBy: model-r21
  readOn: 2027-01-09
17-027:
  sheet: 8ca578a8d3a63004
  solvedBy: [model-r21, model-s20]
  item: daddd8dae2ee233b
  readBy: model-r21
  readOn: 2027-01-09
17-028:
  sheet: a57d712126d3e213
  solvedBy: [model-r21, model-s20]
  item: 1e52b2db52da80d3
  readBy: model-r21
  readOn: 2027-01-09
17-q03:
  item: 8092cde6e953d83b
  readBy: model-22b
  readOn: 2027-01-08
17-q04:
  item: 643747b76e46be70
  readBy: model-22b
  readOn: 2027-01-08
