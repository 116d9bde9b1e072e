17-005:
  sheet: cd6e1ee9544b6f75
  solvedBy: [model-22a, model-22b]
  item: 07d28b4b5e5448e4
  readBy: model-22a
  readOn: 2027-01-08
17-006:
  sheet: b01168ece36eabbf
  solvedBy: [model-22a, model-22b]
  item: 4cc9cf9d385b618f
  readBy: model-22a
  readOn: 2027-01-08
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
17-q03:
  item: 8092cde6e953d83b
  readBy: model-22b
  readOn: 2027-01-08
17-q04:
  item: 643747b76e46be70
  readBy: model-22b
  readOn: 2027-01-08
