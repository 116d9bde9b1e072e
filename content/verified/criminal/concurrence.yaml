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
10-079:
  articles:
    5237/43: 9f953dbdec2dd8b2
    5237/44: 5e4534e64ae32ef4
  sheet: ec76eecab04ab7e9
  solvedBy: [model-r14]
  item: 8257f8e872b537dc
  readBy: model-r14
  readOn: 2027-01-09
10-080:
  articles:
    5237/43: 9f953dbdec2dd8b2
  sheet: fc990cd89157f5b7
  solvedBy: [model-audit-c6]
  item: defdaf78e418b7d6
  readBy: model-audit-c6
  readOn: 2027-01-09
10-081:
  articles:
    5326/15: daba04ed23d06fc7
  sheet: 8f67df150bd14c4f
  solvedBy: [model-r14]
  item: e27119670c45f8bd
  readBy: model-r14
  readOn: 2027-01-09
10-082:
  articles:
    5237/66: 8dbb78950f1b5611
    5237/109: 205990b4730b730b
    5237/43: 9f953dbdec2dd8b2
  sheet: ef5ad48c23b099f5
  solvedBy: [model-r14]
  item: 797509837d6943f0
  readBy: model-s14
  readOn: 2027-01-09
10-083:
  articles:
    5237/106: 19973dcaf19a0cf3
    5237/42: 74225882c2693d07
  amended:
    5237/106: 2025-06-04
  sheet: 476bf6abd546fca8
  solvedBy: [model-r14]
  item: c8cf90060f1e0fb7
  readBy: model-r14
  readOn: 2027-01-09
10-q11:
  articles:
    5237/43: 9f953dbdec2dd8b2
    5237/66: 8dbb78950f1b5611
  item: 8d5e0b41801d1f7d
  readBy: model-audit-c6
  readOn: 2027-01-09
10-q12:
  articles:
    5237/44: 5e4534e64ae32ef4
    5237/42: 74225882c2693d07
    5237/148: 386a75b481707693
    5326/15: daba04ed23d06fc7
  item: e84013a45474dcdb
  readBy: model-14b
  readOn: 2027-01-08
