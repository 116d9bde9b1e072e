06-042:
  articles:
    6098/167: f8d5c078a0bb884a
    6098/162: bba41a4beb15c171
  sheet: 353652b8b5ada5b8
  solvedBy: [model-08a]
  item: ca6dc014c1a8e27c
  readBy: model-08a
  readOn: 2027-01-08
06-043:
  articles:
    6098/182: ecde8eb20cfcbc3b
    6098/180: cacdb2365e310a5f
    6098/179: 5c5779548a822176
    6102/22: 8d00c15c024aa27e
  sheet: 1197fd02bf49c111
  solvedBy: [model-08a]
  item: 86afeea68161669a
  readBy: model-08a
  readOn: 2027-01-08
06-044:
  articles:
    6098/179: 5c5779548a822176
    6098/131: d9678c31be80caf9
    6098/180: cacdb2365e310a5f
  sheet: 56b1599b9427e575
  solvedBy: [model-e2]
  item: 956f021d1cc59748
  readBy: model-e2
  readOn: 2027-01-08
06-045:
  articles:
    6098/170: 0ef1c1507118cc42
    6098/172: 64cd659dbc4e0450
    6098/175: ff6de390e41275c8
  sheet: b09d987c7678c28d
  solvedBy: [model-e2]
  item: acaa9c2ddc462919
  readBy: model-e2
  readOn: 2027-01-08
06-046:
  articles:
    6098/177: ac7697903ba5d217
    6098/178: bb9e61e42df0dd2f
  sheet: 3dc7834ae521b515
  solvedBy: [model-audit-a2]
  item: e46f52487a82900e
  readBy: model-audit-a2
  readOn: 2027-01-09
06-115:
  articles:
    6098/166: 1ced9c4e2401b269
    6098/163: 70d555ee2c42a9cb
  sheet: 3affe4c05d62acda
  solvedBy: [model-r08]
  item: c0058fcf8e260711
  readBy: model-r08
  readOn: 2027-01-09
06-116:
  articles:
    6098/164: 9fb1df986a0596ba
    6098/166: 1ced9c4e2401b269
  sheet: 339e469cf4f6a1c3
  solvedBy: [model-r08]
  item: d418b4e2275163e4
  readBy: model-r08
  readOn: 2027-01-09
06-117:
  articles:
    6098/169: 581a291111af2e81
  sheet: 581f46483b3c3ed4
  solvedBy: [model-audit-c3]
  item: 5177667e5291b342
  readBy: model-audit-c3
  readOn: 2027-01-09
06-118:
  articles:
    6098/173: d0f1867700433165
    6098/170: 0ef1c1507118cc42
  sheet: 731770a291d711d2
  solvedBy: [model-r08]
  item: 1c9b3c80fbe8ff59
  readBy: model-r08
  readOn: 2027-01-09
06-q19:
  articles:
    6098/162: bba41a4beb15c171
    6098/163: 70d555ee2c42a9cb
    6098/164: 9fb1df986a0596ba
    6098/166: 1ced9c4e2401b269
    6098/167: f8d5c078a0bb884a
    6098/168: 681dff65792d23b5
  item: 28f9ce32549d625f
  readBy: model-audit-c3
  readOn: 2027-01-09
06-q20:
  articles:
    6098/179: 5c5779548a822176
    6098/180: cacdb2365e310a5f
    6098/182: ecde8eb20cfcbc3b
    6102/22: 8d00c15c024aa27e
  item: 7d5ed0c54dc9acf2
  readBy: model-08b
  readOn: 2027-01-08
