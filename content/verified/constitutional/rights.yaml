01-011:
  articles:
    2709/15: 34968dddf14c6592
    2709/19: 9733d8ca7d5f21b2
    2709/18: dcc0b0abdb4c961e
  sheet: e93a8e35cc0ee145
  solvedBy: [model-01a]
  item: 8458646087eb625e
  readBy: model-01a
  readOn: 2027-01-08
01-012:
  articles:
    2709/23: c2714b1b11b17334
  sheet: 71aac76aad8970cd
  solvedBy: [model-01a]
  item: d0863d32e69f16a9
  readBy: model-01a
  readOn: 2027-01-08
01-013:
  articles:
    2709/19: 9733d8ca7d5f21b2
    5271/2: c56859b7bcedf368
    5271/91: 5801a7b9bb57d9f5
  sheet: 9c1f284628ad55e4
  solvedBy: [model-audit-a1]
  item: d298609c30d621c2
  readBy: model-m1
  readOn: 2027-01-09
01-014:
  articles:
    2709/21: 70f94b992ba9f702
  sheet: c2a572bdabf3005f
  solvedBy: [model-01a]
  item: 498cb25cc8e82872
  readBy: model-01a
  readOn: 2027-01-08
01-015:
  articles:
    2709/13: a0e8c221f3113307
    2709/34: f0ff53bbccb4aab3
  sheet: f85da45983c64d0e
  solvedBy: [model-e1]
  item: 585f02fcd199f312
  readBy: model-e1
  readOn: 2027-01-08
01-016:
  articles:
    2709/35: b32aa2d8ccd6e4a7
    2709/42: d088fb488dd8e4b2
    2709/48: 788f2eded5285d2b
    2709/51: 9a3adb50f9dcc14e
    2709/57: ab33a32cd704d04d
  sheet: a63e1d93a0727373
  solvedBy: [model-01a]
  item: 9667d7610fc6178a
  readBy: model-01a
  readOn: 2027-01-08
01-048:
  articles:
    2709/33: 4d2231df517ad63b
    2709/20: 313374e4b4c4fee6
    2709/22: a05dea467522cde5
    2709/28: e40f0644d91a737f
  sheet: cda64b84e1512f93
  solvedBy: [model-r01]
  item: 4470eb18201d8393
  readBy: model-r01
  readOn: 2027-01-09
01-049:
  articles:
    2709/30: 1e9623089eb8fb5a
    2709/29: 3342856b4c529295
    2709/28: e40f0644d91a737f
  sheet: 97a36a1a9ff0204e
  solvedBy: [model-r01]
  item: ee4b913415cf5438
  readBy: model-r01
  readOn: 2027-01-09
01-050:
  articles:
    2709/74: dc8ccc2f45d9126c
  sheet: 2aa9259249373d75
  solvedBy: [model-audit-c1]
  item: 163978203b73fb7a
  readBy: model-audit-c1
  readOn: 2027-01-09
01-051:
  articles:
    2709/20: 313374e4b4c4fee6
  sheet: 383edcd73caa7594
  solvedBy: [model-r01]
  item: 5028f36b8a5aa429
  readBy: model-r01
  readOn: 2027-01-09
01-052:
  articles:
    2709/53: d30a2a3fbfa65ce8
    2709/54: c6b84f45a9a7eec5
  sheet: db789d9a41777fde
  solvedBy: [model-audit-b1]
  item: 09d94b3380aa06d3
  readBy: model-audit-b1
  readOn: 2027-01-09
01-d01:
  articles:
    2709/19: 9733d8ca7d5f21b2
    5271/91: 5801a7b9bb57d9f5
  item: 1c675730b4c0992d
  readBy: model-01b
  readOn: 2027-01-08
01-d02:
  articles:
    2709/74: dc8ccc2f45d9126c
    6328/14: 1be6c5802c8fc786
  item: 57f6fe5a80b5fba5
  readBy: model-c1
  readOn: 2027-01-08
01-d03:
  articles:
    2709/33: 4d2231df517ad63b
  item: 8f33c377fefe6462
  readBy: model-01b
  readOn: 2027-01-08
01-d04:
  articles:
    2709/32: 46186c3f4ba09cfa
  item: 7b7f6f7b1f5b1e32
  readBy: model-01b
  readOn: 2027-01-08
01-q07:
  articles:
    2709/13: a0e8c221f3113307
    2709/16: 220e4717f00501aa
  item: 6bd5b1002eebf069
  readBy: model-01b
  readOn: 2027-01-08
01-q08:
  articles:
    2709/15: 34968dddf14c6592
  item: 521c5c66b9d52892
  readBy: model-01b
  readOn: 2027-01-08
