15-022:
  articles:
    1512/4: 2907a685ffd7f093
    1512/4/a: 1798840b486acde1
    1512/1: 9e163d5a8bf65d04
    1512/40: a4089dbe0668ff52
    1512/56: da4fabbfd4d28bdf
    1512/37: 61cf685da17e2bb7
  sheet: 470ada113309a271
  solvedBy: [model-20a]
  item: e153228f6a816d60
  readBy: model-m6
  readOn: 2027-01-09
15-023:
  articles:
    1512/6: c7b64578996bb4aa
  sheet: 62f7f3b93552a026
  solvedBy: [model-e5]
  item: 8d8ff4545a99be92
  readBy: model-f1
  readOn: 2027-01-08
15-024:
  articles:
    1512/7: 0421cb00acd34929
  sheet: b83c6549a1fb34b4
  solvedBy: [model-audit-a6]
  item: ad8349441e182635
  readBy: model-audit-a6
  readOn: 2027-01-09
15-025:
  articles:
    1512/27: b9a964d06d4dc9b6
  sheet: a78fdd380c59c92a
  solvedBy: [model-20a]
  item: 283f09aeb671148f
  readBy: model-20a
  readOn: 2027-01-08
15-026:
  articles:
    1512/35: 6ee200761f33cf59
    1512/33: c3750003fd0b9be0
  sheet: 5706ebedcaf114cf
  solvedBy: [model-20a]
  item: 093b4131f1ad205c
  readBy: model-20a
  readOn: 2027-01-08
15-027:
  articles:
    1512/38: 0580aa1d521d33b7
    1512/123: 2968f2885669ca71
    1512/126: ac8dcd2a67522445
  amended:
    1512/126: 2025-06-04
  sheet: 623c7e05b9bf0a64
  solvedBy: [model-20a]
  item: 3bc9e1f31a25382a
  readBy: model-20a
  readOn: 2027-01-08
15-028:
  articles:
    1512/50: 46af85fcb91061ef
  sheet: 35d6299a2551699a
  solvedBy: [model-20a]
  item: e11dbe46560e83f8
  readBy: model-20a
  readOn: 2027-01-08
15-029:
  articles:
    1512/55: 23c1eef1a4ad0145
    1512/54: 173368beba6694d3
  amended:
    1512/55: 2026-07-16
  sheet: af92c9ac3b7e1f1b
  solvedBy: [model-e5]
  item: 42cfee9e9c4f32bb
  readBy: model-e5
  readOn: 2027-01-08
15-030:
  articles:
    1512/53: bcfce743c07b8f69
    6098/115: be85e0f9c9a53c55
  sheet: 266c18f823b55c04
  solvedBy: [model-audit-c6]
  item: 814b1f3ef923309f
  readBy: model-audit-c6
  readOn: 2027-01-09
15-d11:
  articles:
    1512/38: 0580aa1d521d33b7
  item: f8e30245917ff03a
  readBy: model-20b
  readOn: 2027-01-08
15-q09:
  articles:
    1512/7: 0421cb00acd34929
    1512/4/a: 1798840b486acde1
    1512/6: c7b64578996bb4aa
    1512/9: 7d4f763f9c93933d
    1512/13: 00972dc9c32bf4ae
    1512/15: 36cea1c1d2c1027e
    1512/17: e7afb0431d228929
  item: c96a0e28405e0beb
  readBy: model-20b
  readOn: 2027-01-08
15-q10:
  articles:
    1512/50: 46af85fcb91061ef
    1512/30: 11234d1879f6b051
    1512/53: bcfce743c07b8f69
    1512/54: 173368beba6694d3
    1512/58: cac9bb3bfaae22dd
  item: 4c7d514d0d50a7f5
  readBy: model-20b
  readOn: 2027-01-08
