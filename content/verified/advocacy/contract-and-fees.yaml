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
15-090:
  articles:
    1136/165: 18fd50a1c1768a40
  sheet: 74e2e8d31c287c36
  solvedBy: [model-r15]
  item: b2979217a3276d1f
  readBy: model-r15
  readOn: 2027-01-09
15-091:
  articles:
    1136/171: 228dbf982580c700
    1136/173: 07079e80619359be
  sheet: acc222e8be9064d1
  solvedBy: [model-audit-b1]
  item: 63018c28fd5ea5c1
  readBy: model-audit-b1
  readOn: 2027-01-09
15-092:
  articles:
    1136/179: eb8d67a55bb4a8e6
  sheet: 9c40ea5d04066558
  solvedBy: [model-audit-b1]
  item: 781ba677d3d106b5
  readBy: model-audit-b1
  readOn: 2027-01-09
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
  item: 084c76f57f36ce75
  readBy: model-m6
  readOn: 2027-01-09
15-q06:
  articles:
    1136/166: 16187fdec2a9bab8
    1136/165: 18fd50a1c1768a40
    1136/174: c801fb1d7ffc7625
  item: 4b162314ea55f144
  readBy: model-c3
  readOn: 2027-01-08
