07-029:
  articles:
    6102/307: f8629c4e8eafcffb
    6102/127: 695099a85a26bdd9
    6102/304: 74dbd58b9cf4d0cb
    6102/342: 200610a9501f3ad0
    6102/581: e646d67a51ef7437
  sheet: 9a6818fee24a473b
  solvedBy: [model-09a]
  item: bcc70a30a4667e10
  readBy: model-09a
  readOn: 2027-01-08
07-030:
  articles:
    6102/133: 6bfa3a0eeb8e7423
    6102/124: a942152da0f67e94
  sheet: 6a769513a4c37ea9
  solvedBy: [model-09a]
  item: f0734e4d9796bd8c
  readBy: model-m3
  readOn: 2027-01-09
07-031:
  articles:
    6102/137: f95d3ff4da7a5ec6
    6102/160: 1fcbf0446795e50a
    6102/181: 68fab9cd5f75b092
  sheet: b8171cc0bfe2acf6
  solvedBy: [model-audit-a3]
  item: fe3eecbe25f587db
  readBy: model-audit-a3
  readOn: 2027-01-09
07-032:
  articles:
    6102/195: a8a4b0da4680668f
  sheet: 7969783a9e1bf094
  solvedBy: [model-09a]
  item: 356a7069ace43c2c
  readBy: model-09a
  readOn: 2027-01-08
07-101:
  articles:
    6102/128: 28305c402f5ea605
  sheet: 3612db33e75d3293
  solvedBy: [model-audit-c4]
  item: 9c999d72e74299a5
  readBy: model-audit-c4
  readOn: 2027-01-09
07-102:
  articles:
    6102/159: 63194c87226986a0
    6102/136: 874530fc0ef9bf5f
    6102/180: b4bd7aebad7be78d
  sheet: 3d373332f08828ab
  solvedBy: [model-audit-b3]
  item: b5269cd3e6d4e080
  readBy: model-audit-b3
  readOn: 2027-01-09
07-103:
  articles:
    6102/153: bbf16ca13ce60b83
    6102/157: 57252476e238927c
  sheet: 09275254eecd1904
  solvedBy: [model-r09]
  item: 73f84c7d1893ebcf
  readBy: model-r09
  readOn: 2027-01-09
07-104:
  articles:
    6102/202: 865a901c7e01ba07
    6102/555: 24f970b576341658
  sheet: 0f6e7c4fae554aa8
  solvedBy: [model-s09]
  item: f60e88933b4e3166
  readBy: model-s09
  readOn: 2027-01-09
07-d17:
  articles:
    6102/192: 6f457a277d99953f
  item: 348dc1442f94cce1
  readBy: model-09b
  readOn: 2027-01-08
07-d18:
  articles:
    6102/157: 57252476e238927c
    6102/153: bbf16ca13ce60b83
  item: 8ea641e9e52c4d99
  readBy: model-09b
  readOn: 2027-01-08
07-q13:
  articles:
    6102/127: 695099a85a26bdd9
    6102/128: 28305c402f5ea605
    6102/130: 37a92c0fd7f66864
    6102/307: f8629c4e8eafcffb
    6102/342: 200610a9501f3ad0
    6102/581: e646d67a51ef7437
  item: 1b88f7a3dbfee190
  readBy: model-09b
  readOn: 2027-01-08
07-q14:
  articles:
    6102/136: 874530fc0ef9bf5f
    6102/137: f95d3ff4da7a5ec6
    6102/138: b1362ad2f2d1bd07
    6102/141: ee7415837a3eace5
    6102/145: c6afc613b4331ed7
    6102/151: cff1b56ffcd003c9
    6102/152: c60363a301f7ea77
    6102/153: bbf16ca13ce60b83
    6102/157: 57252476e238927c
  item: a714cb23c594a45e
  readBy: model-m3
  readOn: 2027-01-09
