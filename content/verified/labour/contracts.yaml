12-005:
  articles:
    4857/14: 8ff6a0998d2607dd
  sheet: aad6916328863249
  solvedBy: [model-audit-a4]
  item: 1d4e9e363e79bd40
  readBy: model-audit-a4
  readOn: 2027-01-09
12-006:
  articles:
    4857/15: e4f8ecdc594f2c44
    4857/17: f5954595ae565d65
    4857/18: f111f515cd5a62d9
  sheet: f8e469ae32cc7583
  solvedBy: [model-17a]
  item: 195826fcb35c1fff
  readBy: model-17a
  readOn: 2027-01-08
12-007:
  articles:
    4857/11: a85c5556dc23e75d
  sheet: ba318c124f8c70b4
  solvedBy: [model-17a]
  item: 515df02ec201ee66
  readBy: model-17a
  readOn: 2027-01-08
12-042:
  articles:
    4857/30: c08b5962a837e713
  sheet: 4090b77fcc92a137
  solvedBy: [model-audit-b3]
  item: ad28474ad46addf8
  readBy: model-audit-b3
  readOn: 2027-01-09
12-043:
  articles:
    4857/72: 8f46f86f400c90b3
    4857/73: 36ef3d9aac786884
    4857/71: bcca8264d8721096
  sheet: f479569ed9075a09
  solvedBy: [model-r17]
  item: 1a454948a5b25256
  readBy: model-r17
  readOn: 2027-01-09
12-044:
  articles:
    6331/13: e5ef081497b7a2b9
  sheet: 55a625da9e99afd7
  solvedBy: [model-r17]
  item: ca6e65c67a2c1bfc
  readBy: model-r17
  readOn: 2027-01-09
12-d04:
  articles:
    4857/15: e4f8ecdc594f2c44
  item: 3704955d127f4304
  readBy: model-17b
  readOn: 2027-01-08
12-d05:
  articles:
    4857/14: 8ff6a0998d2607dd
  item: 085c5e7b466ca335
  readBy: model-17b
  readOn: 2027-01-08
12-q03:
  articles:
    4857/11: a85c5556dc23e75d
    4857/8: 4b2bc5495bfa8adf
    4857/12: 07ccabfdd95dd2b6
  item: 3b17ff2fdc35786a
  readBy: model-c3
  readOn: 2027-01-08
12-q04:
  articles:
    4857/13: d886b034a9540ac9
    4857/14: 8ff6a0998d2607dd
  item: 3bf3b9d7f6ebf883
  readBy: model-audit-c3
  readOn: 2027-01-09
12-q20:
  articles:
    4857/109: 941f1a0f7cc8419f
  amended:
    4857/109: 2025-07-20
  item: 9ecff206257112a8
  readBy: model-ch1
  readOn: 2027-01-09
