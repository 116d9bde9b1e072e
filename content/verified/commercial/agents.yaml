07-024:
  articles:
    6102/102: 299f15066dbd07fa
    6098/520: c73acc05933f99a0
    6098/532: 88fcacea9351ead3
    6098/448: b0fbcc9f5f3110e9
    6098/551: ccce8765b7f38e51
  sheet: 655aa540d09e0f1a
  solvedBy: [model-09a]
  item: 61b9dcf84340c480
  readBy: model-09a
  readOn: 2027-01-08
07-025:
  articles:
    6102/121: 91379a2884e88062
    6098/640: 7b740d37e7af197e
  sheet: eb4174fb30c4025e
  solvedBy: [model-09a]
  item: 64c8bd4982f3a4f6
  readBy: model-09a
  readOn: 2027-01-08
07-026:
  articles:
    6102/122: 1160c2c93518bce4
  sheet: 10b41302540e9db2
  solvedBy: [model-09a]
  fault: The facts steer around TTK 122/3 (who terminated, and why), but the explanation does not name it and the basis states the right without that exclusion.
07-027:
  articles:
    6098/548: 22cd1b728c78a14a
    6098/549: b1585604290c877d
  sheet: 27b446176c310a47
  solvedBy: [model-09a]
  item: 89c5e26750515f09
  readBy: model-09a
  readOn: 2027-01-08
07-028:
  articles:
    6102/114: c9c0f6e0289352d2
    6102/113: aecd11e17d6907c2
  sheet: 9857b15160c3dbb6
  solvedBy: [model-09a]
  item: 75a9f97e2c3d3870
  readBy: model-09a
  readOn: 2027-01-08
