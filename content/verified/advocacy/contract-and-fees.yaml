15-014:
  articles:
    1136/164: 2f14f2ba3da7b32b
    1136/163: a6b5765188aec5b0
  sheet: 4a47c35388890894
  solvedBy: [model-19a]
  item: ce79cdf98158e8f0
  readBy: model-19a
  readOn: 2027-01-08
15-015:
  articles:
    1136/174: c801fb1d7ffc7625
    1136/172: f5794c7980a019a8
  sheet: 08dde4493253ba63
  solvedBy: [model-19a]
  item: 7554096e51563d52
  readBy: model-19a
  readOn: 2027-01-08
15-016:
  articles:
    1136/166: 16187fdec2a9bab8
  sheet: 6e156f8aaf49502a
  solvedBy: [model-19a]
  item: b34126391874f13e
  readBy: model-19a
  readOn: 2027-01-08
15-d07:
  articles:
    1136/172: f5794c7980a019a8
  item: d64e2bd2eb20a82e
  readBy: model-19b
  readOn: 2027-01-08
15-q05:
  articles:
    1136/164: 2f14f2ba3da7b32b
    1136/163: a6b5765188aec5b0
  item: 24e09479e345e14a
  readBy: model-19b
  readOn: 2027-01-08
15-q06:
  articles:
    1136/166: 16187fdec2a9bab8
    1136/165: 18fd50a1c1768a40
    1136/174: c801fb1d7ffc7625
  item: 4b162314ea55f144
  readBy: model-c3
  readOn: 2027-01-08
