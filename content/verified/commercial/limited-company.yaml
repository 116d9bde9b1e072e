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
  solvedBy: [model-audit-a3]
  item: 8580d03afd608fc1
  readBy: model-audit-a3
  readOn: 2027-01-09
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
  amended:
    6102/621: 2025-12-25
  sheet: ea7b05a8fef70761
  solvedBy: [model-10b]
  item: 9d6a58c8540e8245
  readBy: model-10b
  readOn: 2027-01-08
07-056:
  articles:
    6102/623: 75384bdeff6b98b5
  sheet: 04ec2aaec022cfdf
  solvedBy: [model-10a]
  item: 855acec7302e0197
  readBy: model-10a
  readOn: 2027-01-08
07-122:
  articles:
    6102/574: 52fa30612e2200f2
  sheet: 3d751132e16b4745
  solvedBy: [model-audit-b3]
  item: 994c87b330ebaaf0
  readBy: model-audit-b3
  readOn: 2027-01-09
07-123:
  articles:
    6102/626: d0ff03d2e64e5029
    6102/613: a52540dcff259b3e
  sheet: 45741446acfd7f12
  solvedBy: [model-audit-c4]
  item: 0b3ed706f56ceb41
  readBy: model-audit-c4
  readOn: 2027-01-09
07-124:
  articles:
    6102/630: e200880e3eddb964
  sheet: efdab59da214ab64
  solvedBy: [model-r10]
  item: db278cdfbc894820
  readBy: model-r10
  readOn: 2027-01-09
07-125:
  articles:
    6102/641: 4d89103ef6d46fed
    6102/638: 9a5b8b64338c718c
    6102/639: b59569f159620576
  sheet: 897c09fc7fb7e2c5
  solvedBy: [model-r10]
  item: f8ac819f63eceb28
  readBy: model-r10
  readOn: 2027-01-09
07-126:
  articles:
    6102/640: 9a22475f0deb0898
  sheet: 4b5d614dbc92dddc
  solvedBy: [model-audit-b3]
  item: d5b1378c08619cd8
  readBy: model-audit-b3
  readOn: 2027-01-09
07-d28:
  articles:
    6102/595: bea492669ef25dfb
  item: c1c72bf209d1b6b0
  readBy: model-10b
  readOn: 2027-01-08
07-d29:
  articles:
    6102/640: 9a22475f0deb0898
  item: b8705bc4a84fa81d
  readBy: model-audit-a3
  readOn: 2027-01-09
07-q21:
  articles:
    6102/595: bea492669ef25dfb
    6102/596: 0c27ab0259e48b3f
    6102/593: 5a66f9dc312f7d67
  item: 8a0e363c65136bb6
  readBy: model-10b
  readOn: 2027-01-08
07-q22:
  articles:
    6102/573: 0a89ee3057f404e0
    6102/574: 52fa30612e2200f2
    6102/575: e1b5703eaa6286df
    6102/585: a7fe9d3d03e47b46
    6102/587: 8ecfbf4d134c0e45
    6102/588: 043315c718a6e030
    6102/603: 279a9b050db564d6
    6102/620: af75855bbba37e78
    6102/621: c46a844f9a59156c
    6102/623: 75384bdeff6b98b5
  amended:
    6102/621: 2025-12-25
  item: e2a6b633a0077043
  readBy: model-10b
  readOn: 2027-01-08
07-q34:
  articles:
    6102/616: 484835cfd7921f28
    6102/621: c46a844f9a59156c
  amended:
    6102/616: 2025-12-25
    6102/621: 2025-12-25
  item: 147618866c557d92
  readBy: model-ch1
  readOn: 2027-01-09
