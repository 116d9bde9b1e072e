20-010:
  sheet: 3b1d013c150281ea
  solvedBy: [model-audit-c5, model-m9]
  item: 7b53e03c0dbcb1f3
  readBy: model-audit-c5
  readOn: 2027-01-09
20-011:
  sheet: 8f99543cf9bab39f
  solvedBy: [model-23a, model-23b]
  item: 14c10816d1216977
  readBy: model-23a
  readOn: 2027-01-08
20-012:
  sheet: a5dca5eb4d592fd4
  solvedBy: [model-23a, model-23b]
  item: c6b3d936e66594b8
  readBy: model-23a
  readOn: 2027-01-08
20-013:
  sheet: 74c7d09655d6f880
  solvedBy: [model-23a, model-23b]
  item: 755739a8482fa028
  readBy: model-23a
  readOn: 2027-01-08
20-014:
  sheet: d7d88906d83e9fb6
  solvedBy: [model-23a, model-23b]
  item: 1a2e06a81f5d3454
  readBy: model-23a
  readOn: 2027-01-08
20-015:
  sheet: 66266726841b41eb
  solvedBy: [model-23a, model-23b]
  item: 7a9d47c3e7bd59e7
  readBy: model-23a
  readOn: 2027-01-08
20-016:
  sheet: 514c3ecc7a843b79
  solvedBy: [model-23a, model-23b]
  item: 36f386f9fdb13914
  readBy: model-23a
  readOn: 2027-01-08
20-029:
  sheet: f0c29bef85379850
  solvedBy: [model-r20, model-s20]
  item: 3b92de34e30015e8
  readBy: model-r20
  readOn: 2027-01-09
20-030:
  sheet: 89080ea68ba21d35
  solvedBy: [model-r20, model-s20]
  item: c4202015c99416d8
  readBy: model-r20
  readOn: 2027-01-09
20-031:
  sheet: ac4710feaf0a0bfb
  solvedBy: [model-r20, model-s20]
  item: 18ebbab559ebdb89
  readBy: model-r20
  readOn: 2027-01-09
20-032:
  sheet: 515a98a44867ed24
  solvedBy: [model-r20, model-s20]
  item: ce2eb7931eb341a4
  readBy: model-r20
  readOn: 2027-01-09
20-q05:
  item: e42d8093fc3d0abb
  readBy: model-23b
  readOn: 2027-01-08
20-q06:
  item: fb659d1823a4857b
  readBy: model-23b
  readOn: 2027-01-08
