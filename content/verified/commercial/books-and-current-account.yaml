07-021:
  articles:
    6102/64: f0ce422c9fe1b5c8
  sheet: 0898e28b81e3e49e
  solvedBy: [model-09a]
  item: 1f823b6b175896dd
  readBy: model-09a
  readOn: 2027-01-08
07-022:
  articles:
    6102/82: ea0e13bf35cbcfe3
  sheet: 9362099a9f7a36ed
  solvedBy: [model-09a]
  item: 59ad68c7c8c50919
  readBy: model-09a
  readOn: 2027-01-08
07-023:
  articles:
    6102/93: f41294c83f5a9f9f
    6102/90: 211429b8c8ef62a6
    6102/91: 717dd0d3157f0b7f
    6102/89: 3122c0b767ad5e6c
  sheet: 7b896abfb1c85275
  solvedBy: [model-audit-c4]
  item: 597b0f398e7f64df
  readBy: model-audit-c4
  readOn: 2027-01-09
07-094:
  articles:
    6102/101: 54a47de2634c0f1e
  sheet: 7a4117a9600b588d
  solvedBy: [model-r09]
  item: 67c3af411e2021ad
  readBy: model-r09
  readOn: 2027-01-09
07-095:
  articles:
    6102/99: 9bb86c681f8b7c85
    6102/94: e033331ee469246c
    6102/98: 7438a792df180290
  sheet: d4985c549e5c049d
  solvedBy: [model-audit-b3]
  item: 0405bc9b5b5803eb
  readBy: model-audit-b3
  readOn: 2027-01-09
07-d11:
  articles:
    6102/82: ea0e13bf35cbcfe3
  item: cac67a4de6a3bffa
  readBy: model-09b
  readOn: 2027-01-08
07-d12:
  articles:
    6102/82: ea0e13bf35cbcfe3
  item: 22616a8cf7532e19
  readBy: model-09b
  readOn: 2027-01-08
07-d13:
  articles:
    6102/94: e033331ee469246c
  item: c39b22b23f52c4a1
  readBy: model-09b
  readOn: 2027-01-08
07-q09:
  articles:
    6102/64: f0ce422c9fe1b5c8
  item: 272177569c8661d2
  readBy: model-09b
  readOn: 2027-01-08
07-q10:
  articles:
    6102/89: 3122c0b767ad5e6c
    6102/91: 717dd0d3157f0b7f
    6102/93: f41294c83f5a9f9f
    6102/94: e033331ee469246c
    6102/98: 7438a792df180290
    6102/101: 54a47de2634c0f1e
  item: 6705c68d160863b5
  readBy: model-audit-a3
  readOn: 2027-01-09
