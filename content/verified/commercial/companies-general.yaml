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
  fault: The explanation lets the creditor reach the liquidation share only on dissolution; under TTK 249, uncited, she may attach it earlier and seek dissolution herself.
07-031:
  articles:
    6102/137: f95d3ff4da7a5ec6
    6102/160: 1fcbf0446795e50a
    6102/181: 68fab9cd5f75b092
  sheet: b8171cc0bfe2acf6
  solvedBy: [model-09a]
  item: fe3eecbe25f587db
  readBy: model-09a
  readOn: 2027-01-08
07-032:
  articles:
    6102/195: a8a4b0da4680668f
  sheet: 7969783a9e1bf094
  solvedBy: [model-09a]
  item: 356a7069ace43c2c
  readBy: model-09a
  readOn: 2027-01-08
