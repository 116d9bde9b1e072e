07-024:
  articles:
    6102/102: 299f15066dbd07fa
    6098/520: c73acc05933f99a0
    6098/532: 88fcacea9351ead3
    6098/448: b0fbcc9f5f3110e9
    6098/551: ccce8765b7f38e51
  sheet: 655aa540d09e0f1a
  solvedBy: [model-audit-a3]
  item: 61b9dcf84340c480
  readBy: model-audit-a3
  readOn: 2027-01-09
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
  item: 1b2df974a37f0316
  readBy: model-m3
  readOn: 2027-01-09
07-027:
  articles:
    6098/548: 22cd1b728c78a14a
    6098/549: b1585604290c877d
  sheet: 27b446176c310a47
  solvedBy: [model-audit-a3]
  item: 6ba76b1bb3057a8d
  readBy: model-m3
  readOn: 2027-01-09
07-028:
  articles:
    6102/114: c9c0f6e0289352d2
    6102/113: aecd11e17d6907c2
  sheet: 9857b15160c3dbb6
  solvedBy: [model-audit-a3]
  item: 75a9f97e2c3d3870
  readBy: model-audit-a3
  readOn: 2027-01-09
07-096:
  articles:
    6102/108: bd41c874f2e15def
    6102/107: ba9d784a8074aed7
  sheet: ba05dfb3afa09984
  solvedBy: [model-r09]
  item: cf349e5a4a84b483
  readBy: model-r09
  readOn: 2027-01-09
07-097:
  articles:
    6102/106: dfe37f676375111a
    6102/105: 58b78f1ac11fcfb6
  sheet: a4e408802bfbde15
  solvedBy: [model-audit-b3]
  item: f981ea1c317396aa
  readBy: model-audit-b3
  readOn: 2027-01-09
07-098:
  articles:
    6102/123: d5e06775d319302f
  sheet: 5deac45fd769b12d
  solvedBy: [model-r09]
  item: edf6695219b18685
  readBy: model-r09
  readOn: 2027-01-09
07-099:
  articles:
    6098/550: bf76f35e254880df
    6098/547: d374ea931dc0dbfe
    6098/554: 9bd99b6139493d8f
  sheet: a489e83d85329813
  solvedBy: [model-r09]
  item: 830ddba9c388b69d
  readBy: model-r09
  readOn: 2027-01-09
07-100:
  articles:
    6098/535: 9c693a4298504257
    6098/532: 88fcacea9351ead3
    6098/508: 165a88aec6dc7748
  sheet: 04cfe8b645801d78
  solvedBy: [model-r09]
  item: f3bccaecda5b72e2
  readBy: model-s09
  readOn: 2027-01-09
07-d14:
  articles:
    6102/121: 91379a2884e88062
  item: c1c557e23325cb94
  readBy: model-09b
  readOn: 2027-01-08
07-d15:
  articles:
    6102/122: 1160c2c93518bce4
  item: 0aa1ca8ea36b0384
  readBy: model-09b
  readOn: 2027-01-08
07-d16:
  articles:
    6102/123: d5e06775d319302f
  item: eef9bd453a28d827
  readBy: model-09b
  readOn: 2027-01-08
07-q11:
  articles:
    6102/102: 299f15066dbd07fa
    6102/104: c71d1f159dade764
    6102/105: 58b78f1ac11fcfb6
    6102/107: ba9d784a8074aed7
    6102/108: bd41c874f2e15def
    6102/116: f72a0bf24de3f215
  item: a1343c3b893b1976
  readBy: model-09b
  readOn: 2027-01-08
07-q12:
  articles:
    6098/547: d374ea931dc0dbfe
    6098/548: 22cd1b728c78a14a
    6098/549: b1585604290c877d
    6098/551: ccce8765b7f38e51
    6098/554: 9bd99b6139493d8f
  item: 28e15c4d1b1f44d4
  readBy: model-m3
  readOn: 2027-01-09
