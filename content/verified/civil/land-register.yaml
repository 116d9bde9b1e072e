05-074:
  articles:
    4721/1020: 188c801360b1f77e
  sheet: 8a19cc71689e31e1
  solvedBy: [model-e2]
  item: a3342c5e1520873b
  readBy: model-e2
  readOn: 2027-01-08
05-075:
  articles:
    4721/1025: 1fffba4390d33fff
    4721/1023: e7c72d34e6ac6500
    4721/1024: 72931ddc3b54bea0
  sheet: 34dc7d7b0a88bc71
  solvedBy: [model-e2]
  item: 73770a88ff821f66
  readBy: model-e2
  readOn: 2027-01-08
05-076:
  articles:
    1512/60: 04bf5fef7abf6f04
    4721/1009: f33b2f6a0668808e
    4721/1008: 6c5a14b3acb4f0aa
    4721/1011: 628feebac4fd00b1
  sheet: 38f3eda9cfaefc85
  solvedBy: [model-06a]
  item: 608951e2c5ba2f5b
  readBy: model-06a
  readOn: 2027-01-08
05-077:
  articles:
    4721/1007: d5bbc7e9c6b4b9d5
  sheet: 8fca966aba5bce26
  solvedBy: [model-audit-c2]
  item: 6e726416e8d445a6
  readBy: model-audit-c2
  readOn: 2027-01-09
05-161:
  articles:
    4721/1010: 022dffa0531649a3
    4721/1020: 188c801360b1f77e
  sheet: 1a8358cf29462499
  solvedBy: [model-audit-b2]
  item: ec433600417907e4
  readBy: model-audit-b2
  readOn: 2027-01-09
05-162:
  articles:
    4721/1022: cd451d5fdda4c9d8
  sheet: 7ffbf1bf6d678232
  solvedBy: [model-r06]
  item: 7e84095fe4c5651b
  readBy: model-r06
  readOn: 2027-01-09
05-163:
  articles:
    4721/1027: a778db4fecf0304b
  sheet: fc68f509c15e7469
  solvedBy: [model-r06]
  item: aeb01f974f3b2eb8
  readBy: model-r06
  readOn: 2027-01-09
05-164:
  articles:
    4721/1012: f999d5e7e3bbca70
    4721/1008: 6c5a14b3acb4f0aa
    4721/1009: f33b2f6a0668808e
  sheet: 1c972847dba1aa30
  solvedBy: [model-r06]
  item: 261bf77a114c8151
  readBy: model-r06
  readOn: 2027-01-09
05-d42:
  articles:
    2644/26: 260ca24b2f11a808
    4721/1009: f33b2f6a0668808e
  item: 64a37b85c28e83f2
  readBy: model-06b
  readOn: 2027-01-08
05-q29:
  articles:
    4721/1023: e7c72d34e6ac6500
    4721/1024: 72931ddc3b54bea0
    4721/1025: 1fffba4390d33fff
    4721/1020: 188c801360b1f77e
    4721/1007: d5bbc7e9c6b4b9d5
  item: ec7cd35e39107810
  readBy: model-06b
  readOn: 2027-01-08
05-q30:
  articles:
    4721/1009: f33b2f6a0668808e
    4721/1010: 022dffa0531649a3
    4721/1011: 628feebac4fd00b1
    4721/735: e04ad4658fbcb14b
    4721/736: 8490fc9ce430d469
  item: c95c195bc40187fc
  readBy: model-06b
  readOn: 2027-01-08
