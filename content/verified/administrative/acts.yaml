03-012:
  articles:
    657/125: eaa28d001272525f
    657/126: 76371cb94f3dd4a8
  sheet: a5819e5ff12cd4a4
  solvedBy: [model-audit-c1, model-m9]
  item: 851f3458ba00015a
  readBy: model-audit-c1
  readOn: 2027-01-09
03-013:
  sheet: 799a75955a186c14
  solvedBy: [model-03a, model-03b]
  item: 1ef3fbf2e01e9000
  readBy: model-03a
  readOn: 2027-01-08
03-014:
  sheet: ee66ab5c3a9e5a7f
  solvedBy: [model-03a, model-03b]
  item: cba0df4b117a1d03
  readBy: model-03a
  readOn: 2027-01-08
03-015:
  sheet: 6028fa6a15a67597
  solvedBy: [model-03a, model-03b]
  item: 3a5936dbb622911e
  readBy: model-03a
  readOn: 2027-01-08
03-016:
  sheet: 058d4011dd787b95
  solvedBy: [model-audit-c1, model-m9]
  item: 766068c10a354544
  readBy: model-audit-c1
  readOn: 2027-01-09
03-017:
  sheet: 5c4ffc5a95e7a017
  solvedBy: [model-03a, model-03b]
  item: 90bd7ec4b62801fe
  readBy: model-03a
  readOn: 2027-01-08
03-049:
  articles:
    2709/124: 5d7df329e6af9996
    2709/127: 5c5014cd6f5ecf45
  sheet: 359502de48736b22
  solvedBy: [model-r03]
  item: 4dfc269e0abbe6d7
  readBy: model-r03
  readOn: 2027-01-09
03-050:
  sheet: 12f58b520c1536d7
  solvedBy: [model-r03, model-s03]
  item: a636a2fafd904b9d
  readBy: model-r03
  readOn: 2027-01-09
03-051:
  articles:
    2709/125: 5b2417ded0680ed4
  sheet: 296da6973b3ec0a2
  solvedBy: [model-audit-b1, model-m8]
  item: a3fd7b46c9758ab3
  readBy: model-audit-b1
  readOn: 2027-01-09
03-052:
  sheet: 9477e498ea9ff6ea
  solvedBy: [model-s03, model-m1]
  item: 8f5a894fc198def9
  readBy: model-s03
  readOn: 2027-01-09
03-053:
  sheet: 185d9c2f1ce0d529
  solvedBy: [model-r03, model-s03]
  item: 6468ea0ae4974082
  readBy: model-r03
  readOn: 2027-01-09
03-q07:
  articles:
    2577/2: ffcaf708b64d7c4b
  item: 3cb755b1deecd164
  readBy: model-03b
  readOn: 2027-01-08
03-q08:
  item: 0531dca8ace222b8
  readBy: model-03b
  readOn: 2027-01-08
