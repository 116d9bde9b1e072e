12-001:
  articles:
    4857/4: 61605e0be1daf102
  sheet: 8c6453bed813bd0f
  solvedBy: [model-17a]
  fault: The why of B, the explanation and the basis put all farm building work under the Act, without the family-economy exception of 4/1-c.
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
