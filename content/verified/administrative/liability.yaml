03-034:
  articles:
    2709/129: a2facc7b357c2621
    657/13: e9900391026a941a
  sheet: faa7055244587fb7
  solvedBy: [model-03a, model-03b]
  item: 0faae2e4da2e51df
  readBy: model-03b
  readOn: 2027-01-08
03-035:
  articles:
    2709/125: 5b2417ded0680ed4
  sheet: 0be5e25486ce195d
  solvedBy: [model-03a, model-03b]
  item: 129ff87945567602
  readBy: model-03a
  readOn: 2027-01-08
03-069:
  sheet: 5c0c487da2e2e0c6
  solvedBy: [model-audit-c1, model-m9]
  item: 6b8bdfb930f4309e
  readBy: model-audit-c1
  readOn: 2027-01-09
03-070:
  sheet: d5cf1b48de773cbb
  solvedBy: [model-r03, model-s03]
  item: ecb7c3336ea630f8
  readBy: model-r03
  readOn: 2027-01-09
03-q15:
  articles:
    2709/129: a2facc7b357c2621
  item: 85c397e6f50fa6d1
  readBy: model-03b
  readOn: 2027-01-08
03-q16:
  articles:
    2709/125: 5b2417ded0680ed4
  item: eceabe8112c821da
  readBy: model-03b
  readOn: 2027-01-08
