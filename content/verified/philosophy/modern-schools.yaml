16-012:
  sheet: 32955952f315853c
  solvedBy: [model-22a]
  item: c4bad52ea4c29899
  readBy: model-22a
  readOn: 2027-01-08
16-013:
  sheet: bdde0d5bf49c3960
  solvedBy: [model-22a]
  item: 7d3cfcf3e972679d
  readBy: model-22a
  readOn: 2027-01-08
16-014:
  sheet: f7a90b6d9f53e170
  solvedBy: [model-22a]
  item: edbca02d576dee7d
  readBy: model-22a
  readOn: 2027-01-08
