06-012:
  articles:
    6098/42: 0897f75b2dfe3334
    1512/53: bcfce743c07b8f69
  sheet: 2d3559a1d367586a
  solvedBy: [model-07a]
  item: 7e7f95aa44eb9a6b
  readBy: model-07a
  readOn: 2027-01-08
06-013:
  articles:
    6098/43: 295a787a9ee22ba6
    4721/14: 018d16685653a25d
  sheet: d72b00f36194a18a
  solvedBy: [model-e2]
  item: a4eca33b7487bb2c
  readBy: model-m3
  readOn: 2027-01-09
06-014:
  articles:
    6098/47: fd29824c6bf92eda
    6098/46: b2ef087861ff73b9
  sheet: 7afa0ab7ac6c2176
  solvedBy: [model-07a]
  item: e8db09e2f22b1dfe
  readBy: model-07a
  readOn: 2027-01-08
06-086:
  articles:
    6098/40: 701bb9eff9380430
  sheet: ba5ec4ba3e4604b4
  solvedBy: [model-r07]
  item: 763b69ff36e52ced
  readBy: model-s07
  readOn: 2027-01-09
06-087:
  articles:
    6098/45: 5d7135052489f7dd
    6098/43: 295a787a9ee22ba6
    6098/46: b2ef087861ff73b9
  sheet: 3f3cbeb9bdea2933
  solvedBy: [model-s07]
  item: 5ae069f3c8d33316
  readBy: model-s07
  readOn: 2027-01-09
06-q05:
  articles:
    6098/40: 701bb9eff9380430
    6098/42: 0897f75b2dfe3334
    6098/43: 295a787a9ee22ba6
    6098/45: 5d7135052489f7dd
  item: 64f37b00b2abd5e6
  readBy: model-07b
  readOn: 2027-01-08
06-q06:
  articles:
    6098/46: b2ef087861ff73b9
    6098/47: fd29824c6bf92eda
  item: 48f092b3f569f2df
  readBy: model-c1
  readOn: 2027-01-08
