19-005:
  articles:
    5718/9: a2257e5f7c8e1335
    5718/20: 2ac78ed24dfe7fa9
    4721/11: 0c36c0425aa3d240
  sheet: cfb7e187c870f3ca
  solvedBy: [model-19a]
  item: 29db9f261eab509e
  readBy: model-19a
  readOn: 2027-01-08
19-006:
  articles:
    5718/14: 4312fe45059f15d4
    5718/15: 6589f1b8e7fbd23b
    5718/3: '6142655400769236'
  sheet: 1e063b324b7e804d
  solvedBy: [model-19a]
  item: 336e2b2523a84b07
  readBy: model-19a
  readOn: 2027-01-08
19-007:
  articles:
    5718/20: 2ac78ed24dfe7fa9
  sheet: 39ee91766accc29a
  solvedBy: [model-19a]
  item: c91bf41a57a2e578
  readBy: model-19b
  readOn: 2027-01-08
19-008:
  articles:
    5718/24: fe81dec6962bf098
  sheet: da507db47d46a835
  solvedBy: [model-19a]
  item: 9921d9348fd4a7ef
  readBy: model-m6
  readOn: 2027-01-09
19-009:
  articles:
    5718/27: ef1b65e05533b28a
  amended:
    5718/27: 2025-06-04
  sheet: c7e65d087a13440a
  solvedBy: [model-19b]
  item: 3858cfb56ac8836f
  readBy: model-m7
  readOn: 2027-01-09
19-010:
  articles:
    5718/34: 64a2b32596d6e673
  sheet: f2331301b487e7ca
  solvedBy: [model-19a]
  item: e81fb3b22b15242d
  readBy: model-19a
  readOn: 2027-01-08
19-011:
  articles:
    5718/22: 01bef64e1f63cba1
    5718/21: d0a96ed3398525f8
  sheet: 2febed283bd95559
  solvedBy: [model-19a]
  item: 75246a26c4f2923a
  readBy: model-19a
  readOn: 2027-01-08
19-025:
  articles:
    5718/12: 6b02dff8e05ecd8c
  sheet: 9a3b57273787dac1
  solvedBy: [model-r19]
  item: ce61fa03d6a6cd95
  readBy: model-r19
  readOn: 2027-01-09
19-026:
  articles:
    5718/16: adb67d0b5676d080
  sheet: d8619e53e0c3118c
  solvedBy: [model-r19]
  item: 171791dc8cded9b3
  readBy: model-r19
  readOn: 2027-01-09
19-027:
  articles:
    5718/11: 172425f7f30a802c
  sheet: 05f2fee54440cbac
  solvedBy: [model-audit-b4]
  item: 01a3ff2c7f7698cf
  readBy: model-audit-b4
  readOn: 2027-01-09
19-028:
  articles:
    5718/35: 08fc3a0836813f72
  sheet: 0862ae78cdce2fe0
  solvedBy: [model-r19]
  item: ec3ac97f81696544
  readBy: model-r19
  readOn: 2027-01-09
19-029:
  articles:
    5718/39: d7776f61767d65e4
    5718/25: 68307eaa0af8920d
  sheet: fc147ac712ba6ef8
  solvedBy: [model-audit-c2]
  item: 8de593d309adf809
  readBy: model-audit-c2
  readOn: 2027-01-09
19-q03:
  articles:
    5718/13: c6bd61e558ac790f
    5718/14: 4312fe45059f15d4
    5718/15: 6589f1b8e7fbd23b
  item: f772d3f941f50cd5
  readBy: model-19b
  readOn: 2027-01-08
19-q04:
  articles:
    5718/24: fe81dec6962bf098
    5718/25: 68307eaa0af8920d
    5718/26: 1171cf30e16e840e
    5718/27: ef1b65e05533b28a
  amended:
    5718/27: 2025-06-04
  item: 8e84d08a799fb7e0
  readBy: model-m6
  readOn: 2027-01-09
19-q09:
  articles:
    5718/27: ef1b65e05533b28a
  amended:
    5718/27: 2025-06-04
  item: ef2ec55c426ec2ed
  readBy: model-audit-c2
  readOn: 2027-01-09
