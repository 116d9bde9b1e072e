07-044:
  articles:
    6102/375: 0b8a449109959fbf
    6102/408: bcc7b6859a3c2f3d
  amended:
    6102/375: 2024-05-23
  sheet: 1f89b012627e6344
  solvedBy: [model-10a]
  item: 7efb6b18c7f9bfc6
  readBy: model-10a
  readOn: 2027-01-08
07-045:
  articles:
    6102/438: 3b83dd7c711802ca
    6102/439: c2d30ad778f89c56
  sheet: b42a1927da550a74
  solvedBy: [model-10a]
  item: 45b62e3b9439853e
  readBy: model-10a
  readOn: 2027-01-08
07-046:
  articles:
    6102/439: c2d30ad778f89c56
    6102/438: 3b83dd7c711802ca
  sheet: fb1faa1fad1a078b
  solvedBy: [model-10a]
  item: 38c142d06a055f55
  readBy: model-10a
  readOn: 2027-01-08
07-047:
  articles:
    6102/421: 4c08d9631c1994ae
  sheet: 51d730d0af6d24c3
  solvedBy: [model-audit-a3]
  item: e86964b6925c3cdf
  readBy: model-m3
  readOn: 2027-01-09
07-048:
  articles:
    6102/446: 65f784a69c68a438
    6102/445: e934cdb03bed712e
  sheet: 81d42fa28a4ff705
  solvedBy: [model-10a]
  item: c83055638bf30ae9
  readBy: model-10a
  readOn: 2027-01-08
07-049:
  articles:
    6102/412: af196fb51a6de036
    6102/411: 6158b8705f1eb3a4
  sheet: d953e228037a7aef
  solvedBy: [model-e3]
  item: e2cfb7c5c43fa52f
  readBy: model-e3
  readOn: 2027-01-08
07-050:
  articles:
    6102/479: 524f02112024c683
  sheet: 3cea968f151acd5b
  solvedBy: [model-10a]
  item: d8b1a095aad443f6
  readBy: model-10a
  readOn: 2027-01-08
07-051:
  articles:
    6102/489: 235285c2f5e36649
    6102/490: c95b7b286d501a3d
    6102/595: bea492669ef25dfb
  sheet: e0dc0570a06c16f1
  solvedBy: [model-10a]
  item: a07269b952282d30
  readBy: model-10a
  readOn: 2027-01-08
07-115:
  articles:
    6102/416: d26a069a74819a35
    6102/418: e050f036321e86b2
  sheet: 807cd70217bf6c91
  solvedBy: [model-r10]
  item: 570ddc79826f586c
  readBy: model-r10
  readOn: 2027-01-09
07-116:
  articles:
    6102/420: 3683f9e8561febde
  sheet: 7c9c13a8daaa9bd6
  solvedBy: [model-r10]
  item: b8d43f98b1f7fb29
  readBy: model-r10
  readOn: 2027-01-09
07-117:
  articles:
    6102/436: 6ec355a527af3a20
  sheet: e7873ca2354d96d8
  solvedBy: [model-r10]
  item: bb9a618e91b1b3b5
  readBy: model-r10
  readOn: 2027-01-09
07-118:
  articles:
    6102/447: f4302d71f3f47a6f
    6102/445: e934cdb03bed712e
    6102/480: 0fb5794ebe21adae
  sheet: 057fb6a8062d2c0a
  solvedBy: [model-r10]
  item: fe45284fb684ec63
  readBy: model-r10
  readOn: 2027-01-09
07-119:
  articles:
    6102/461: babbc525454281b5
  sheet: e7e7721299d53d28
  solvedBy: [model-r10]
  item: 9439b62689c65091
  readBy: model-r10
  readOn: 2027-01-09
07-120:
  articles:
    6102/531: 1ca06105d6fa686c
  sheet: 015f5b2ae78b4f6d
  solvedBy: [model-r10]
  item: dc30171018485c25
  readBy: model-r10
  readOn: 2027-01-09
07-121:
  articles:
    6102/494: acdd32b7b5111c4a
  sheet: 2fc374a1f3c518d2
  solvedBy: [model-audit-b3]
  item: 2bc211759dad610e
  readBy: model-audit-b3
  readOn: 2027-01-09
07-d23:
  articles:
    6102/445: e934cdb03bed712e
    6102/448: 2988f8a154d6b05b
  item: a70ec0b1d786e917
  readBy: model-10b
  readOn: 2027-01-08
07-d24:
  articles:
    6102/409: c6b4e2200581e09c
  item: 04761c4ee2385342
  readBy: model-10b
  readOn: 2027-01-08
07-d25:
  articles:
    6102/414: 4ccb755efa148d13
    6102/416: d26a069a74819a35
  item: 4dce41b4462c7b4d
  readBy: model-10b
  readOn: 2027-01-08
07-d26:
  articles:
    6102/438: 3b83dd7c711802ca
    6102/439: c2d30ad778f89c56
  item: 01b5323a26554978
  readBy: model-10b
  readOn: 2027-01-08
07-d27:
  articles:
    6102/412: af196fb51a6de036
  item: 765284194f3c56c9
  readBy: model-10b
  readOn: 2027-01-08
07-q19:
  articles:
    6102/445: e934cdb03bed712e
    6102/446: 65f784a69c68a438
    6102/447: f4302d71f3f47a6f
    6102/448: 2988f8a154d6b05b
    6102/450: 477fbd62e6fadeeb
  item: ff8ba6e157cc3fa5
  readBy: model-audit-a3
  readOn: 2027-01-09
07-q20:
  articles:
    6102/411: 6158b8705f1eb3a4
    6102/420: 3683f9e8561febde
    6102/439: c2d30ad778f89c56
    6102/486: b46f336e6e9ceac3
    6102/531: 1ca06105d6fa686c
  item: 9874cac4613338fc
  readBy: model-m3
  readOn: 2027-01-09
