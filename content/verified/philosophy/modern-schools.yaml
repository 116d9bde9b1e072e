16-012:
  sheet: 32955952f315853c
  solvedBy: [model-22a, model-22b]
  item: c4bad52ea4c29899
  readBy: model-22a
  readOn: 2027-01-08
16-013:
  sheet: bdde0d5bf49c3960
  solvedBy: [model-audit-a5, model-s20]
  item: 7d3cfcf3e972679d
  readBy: model-audit-a5
  readOn: 2027-01-09
16-014:
  sheet: f7a90b6d9f53e170
  solvedBy: [model-audit-a5, model-s20]
  item: edbca02d576dee7d
  readBy: model-audit-a5
  readOn: 2027-01-09
16-030:
  sheet: eaceccf5382cc8e9
  solvedBy: [model-r20, model-s20]
  item: c9d543213be5dbbc
  readBy: model-r20
  readOn: 2027-01-09
16-031:
  sheet: 9bc0dd56809ba0a4
  solvedBy: [model-r20, model-s20]
  item: 986686603ed5ab97
  readBy: model-r20
  readOn: 2027-01-09
16-032:
  sheet: 75df76b1eae0fe82
  solvedBy: [model-r20, model-s20]
  item: 2bfe39be5d436e4d
  readBy: model-r20
  readOn: 2027-01-09
16-q05:
  item: b6d2dadfdb827593
  readBy: model-22b
  readOn: 2027-01-08
16-q06:
  item: f87438940b0a8631
  readBy: model-audit-a5
  readOn: 2027-01-09
