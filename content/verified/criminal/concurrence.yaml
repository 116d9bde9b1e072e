10-026:
  articles:
    5237/44: 5e4534e64ae32ef4
    5237/43: 9f953dbdec2dd8b2
    5237/42: 74225882c2693d07
  sheet: b8c051af475aa129
  solvedBy: [model-audit-a5]
  item: 7bfbe8b11427a8bd
  readBy: model-audit-a5
  readOn: 2027-01-09
10-027:
  articles:
    5237/66: 8dbb78950f1b5611
    5237/43: 9f953dbdec2dd8b2
  sheet: dd460a8e20e24555
  solvedBy: [model-14a]
  item: 8b8958dab3957eae
  readBy: model-14a
  readOn: 2027-01-08
10-028:
  articles:
    5326/15: daba04ed23d06fc7
  sheet: dc250aa50c273603
  solvedBy: [model-e4]
  item: 9960cdfdab5cbee4
  readBy: model-e4
  readOn: 2027-01-08
10-029:
  articles:
    5237/42: 74225882c2693d07
    5237/148: 386a75b481707693
    5237/149: 5129369b23cd07d6
  sheet: 8a158ab5e01fd231
  solvedBy: [model-14a]
  item: 484a23613397c677
  readBy: model-14a
  readOn: 2027-01-08
10-030:
  articles:
    5237/43: 9f953dbdec2dd8b2
    5237/148: 386a75b481707693
  sheet: 69ce4f961e3c89d7
  solvedBy: [model-14a]
  item: fdfb6af8d36a7201
  readBy: model-14a
  readOn: 2027-01-08
10-q11:
  articles:
    5237/43: 9f953dbdec2dd8b2
    5237/66: 8dbb78950f1b5611
  item: 8d5e0b41801d1f7d
  readBy: model-14b
  readOn: 2027-01-08
10-q12:
  articles:
    5237/44: 5e4534e64ae32ef4
    5237/42: 74225882c2693d07
    5237/148: 386a75b481707693
    5326/15: daba04ed23d06fc7
  item: e84013a45474dcdb
  readBy: model-14b
  readOn: 2027-01-08
