17-010:
  sheet: 6cbc412265b8bce5
  solvedBy: [model-22a, model-22b]
  item: 2e01645b97c27042
  readBy: model-22a
  readOn: 2027-01-08
17-011:
  sheet: db4fcfc4f557ded8
  solvedBy: [model-22a, model-22b]
  item: 507a00373fe507c6
  readBy: model-22b
  readOn: 2027-01-08
17-012:
  sheet: de7e5033ac7a032a
  solvedBy: [model-22a, model-22b]
  item: f0f0ee02920440ba
  readBy: model-22a
  readOn: 2027-01-08
17-013:
  sheet: dd8ac4d76b5d1abd
  solvedBy: [model-22a, model-22b]
  item: 569c579a3071aec5
  readBy: model-22a
  readOn: 2027-01-08
17-014:
  sheet: 1ff2acd6ce702c24
  solvedBy: [model-audit-a5, model-s20]
  item: 4ee410b504abf1c7
  readBy: model-audit-a5
  readOn: 2027-01-09
17-029:
  sheet: 9e7719d70cfd5323
  solvedBy: [model-r21, model-s20]
  item: 5fca6bb48ef003af
  readBy: model-r21
  readOn: 2027-01-09
17-030:
  sheet: 2a8ced5224657046
  solvedBy: [model-r21, model-s20]
  item: 87bf49fa0bbf228d
  readBy: model-s20
  readOn: 2027-01-09
17-031:
  sheet: 25f1a4795de5e9ee
  solvedBy: [model-r21, model-s20]
  item: 91969ed91b2d3e36
  readBy: model-r21
  readOn: 2027-01-09
17-032:
  sheet: dc040dc19adda3b8
  solvedBy: [model-r21, model-s20]
  item: 61e4d7d85e50e8de
  readBy: model-r21
  readOn: 2027-01-09
17-q05:
  item: d67610c03d2d296a
  readBy: model-m1
  readOn: 2027-01-09
17-q06:
  item: daa122bcb27c9d12
  readBy: model-22b
  readOn: 2027-01-08
