07-052:
  articles:
    6102/595: bea492669ef25dfb
    6102/593: 5a66f9dc312f7d67
    6102/575: e1b5703eaa6286df
  sheet: 4419e629ac708463
  solvedBy: [model-10a]
  item: 667aee1a8266ca0c
  readBy: model-10a
  readOn: 2027-01-08
07-053:
  articles:
    6102/596: 0c27ab0259e48b3f
    6102/595: bea492669ef25dfb
    6102/593: 5a66f9dc312f7d67
  sheet: 14d2829b8ce3126c
  solvedBy: [model-10a]
  item: 8580d03afd608fc1
  readBy: model-10a
  readOn: 2027-01-08
07-054:
  articles:
    6102/603: 279a9b050db564d6
  sheet: 5ece5270fbd86ba7
  solvedBy: [model-10a]
  item: 633cdb960be23b16
  readBy: model-10a
  readOn: 2027-01-08
07-055:
  articles:
    6102/621: c46a844f9a59156c
  sheet: a4f3a63cd997269b
  missedBy: [model-10a]
  fault: TTK 621/1 only says that the two majorities must be found together. If the capital majority is read as a meeting quorum, option B (63% present, 50% in favour) also passes. The basis text presents one reading as the wording.
07-056:
  articles:
    6102/623: 75384bdeff6b98b5
  sheet: 04ec2aaec022cfdf
  solvedBy: [model-10a]
  item: 855acec7302e0197
  readBy: model-10a
  readOn: 2027-01-08
