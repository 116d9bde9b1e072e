12-001:
  articles:
    4857/4: 61605e0be1daf102
  sheet: 8c6453bed813bd0f
  solvedBy: [model-17a]
  item: 3bc90f599a6d2e8d
  readBy: model-17b
  readOn: 2027-01-08
12-002:
  articles:
    4857/2: 47e0a03e026da219
  sheet: aa93a0a2e86c1794
  solvedBy: [model-17a]
  item: 5e1f1398726292d6
  readBy: model-17a
  readOn: 2027-01-08
12-003:
  articles:
    1475/14: b803c16005c020b0
    4857/6: 8b8eef178c9fce83
    4857/32: d8c6a1fff5f55c81
  sheet: a7aac7bc5daa7254
  solvedBy: [model-17a]
  item: e0ecd381ee756eff
  readBy: model-17a
  readOn: 2027-01-08
12-004:
  articles:
    4857/7: 436e5a26227dcc15
  sheet: e20bfc8f69a448a4
  solvedBy: [model-17a]
  item: de632fd593896853
  readBy: model-17a
  readOn: 2027-01-08
12-038:
  articles:
    4857/1: 4bb234fed19a55f0
    4857/4: 61605e0be1daf102
  sheet: 196a4631d6164ff7
  solvedBy: [model-r17]
  item: 3855e5109367c14d
  readBy: model-r17
  readOn: 2027-01-09
12-039:
  articles:
    4857/3: 37e236b3c3c85c91
  sheet: 35b415813896cfa8
  solvedBy: [model-s17]
  item: cc75169033f1a19a
  readBy: model-s17
  readOn: 2027-01-09
12-040:
  articles:
    4857/5: 8fdd364bc5f6234c
  sheet: a508e7fa89c2691c
  solvedBy: [model-audit-b3]
  item: 81e37c8e2b16f446
  readBy: model-audit-b3
  readOn: 2027-01-09
12-041:
  articles:
    4857/6: 8b8eef178c9fce83
  sheet: ac8b7be605ceb541
  solvedBy: [model-r17]
  item: 2d59bf4765bae6c5
  readBy: model-r17
  readOn: 2027-01-09
12-d01:
  articles:
    4857/6: 8b8eef178c9fce83
    1475/14: b803c16005c020b0
  item: 11cf5cba956cfe2a
  readBy: model-17b
  readOn: 2027-01-08
12-d02:
  articles:
    4857/3: 37e236b3c3c85c91
  item: c70a6ff61fbbc710
  readBy: model-audit-a4
  readOn: 2027-01-09
12-d03:
  articles:
    4857/7: 436e5a26227dcc15
  item: 43002b5da0f46375
  readBy: model-17b
  readOn: 2027-01-08
12-q01:
  articles:
    4857/2: 47e0a03e026da219
    4857/3: 37e236b3c3c85c91
  item: 5e98fe815edc2261
  readBy: model-17b
  readOn: 2027-01-08
12-q02:
  articles:
    4857/5: 8fdd364bc5f6234c
    4857/Ek 3: ea08a7c446ebeae4
    6356/25: 26523698043aafcd
  item: 2a67db6c59431693
  readBy: model-17b
  readOn: 2027-01-08
