17-010:
  sheet: 6cbc412265b8bce5
  solvedBy: [model-22a]
  item: 2e01645b97c27042
  readBy: model-22a
  readOn: 2027-01-08
17-011:
  sheet: db4fcfc4f557ded8
  solvedBy: [model-22a]
  fault: 'Marked as a case, but no fact decides it: all three statements keep their truth value even if Mehmed proves the debt. It is a rule question.'
17-012:
  sheet: de7e5033ac7a032a
  solvedBy: [model-22a]
  item: f0f0ee02920440ba
  readBy: model-22a
  readOn: 2027-01-08
17-013:
  sheet: dd8ac4d76b5d1abd
  solvedBy: [model-22a]
  item: 569c579a3071aec5
  readBy: model-22a
  readOn: 2027-01-08
17-014:
  sheet: 1ff2acd6ce702c24
  solvedBy: [model-22a]
  item: 4ee410b504abf1c7
  readBy: model-22a
  readOn: 2027-01-08
