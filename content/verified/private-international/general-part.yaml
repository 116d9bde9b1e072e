19-001:
  articles:
    5718/2: ef9caa67eb1c0e3e
    5718/13: c6bd61e558ac790f
  sheet: 71485ddf010b0d57
  solvedBy: [model-19a]
  item: b80ce4ced9a81284
  readBy: model-19a
  readOn: 2027-01-08
19-002:
  articles:
    5718/4: 5239c9d422ecd55a
    5718/3: '6142655400769236'
    5718/10: 299ad954ccea2954
  sheet: bcb84085e26a3f06
  solvedBy: [model-19a]
  item: ea05b1d2f7c584c6
  readBy: model-19a
  readOn: 2027-01-08
19-003:
  articles:
    5718/2: ef9caa67eb1c0e3e
    5718/14: 4312fe45059f15d4
  sheet: ff7f11ec238f8a94
  solvedBy: [model-e5]
  item: 6fbcfedebad706d3
  readBy: model-e5
  readOn: 2027-01-08
19-004:
  articles:
    5718/8: 541e3fc3a372feb2
    5718/24: fe81dec6962bf098
    5718/7: 478ecb8a3c83c5f7
    5718/2: ef9caa67eb1c0e3e
    5718/5: 3ff1b9419cb2f1a4
  sheet: 1feadce9590a8e1f
  solvedBy: [model-19a]
  item: f18d76990628c85d
  readBy: model-19a
  readOn: 2027-01-08
19-022:
  articles:
    5718/6: 0cbcb4abac3d3db5
    5718/5: 3ff1b9419cb2f1a4
  sheet: 23a3635aafb6a332
  solvedBy: [model-audit-b4]
  item: 13991363de056df4
  readBy: model-audit-b4
  readOn: 2027-01-09
19-023:
  articles:
    5718/1: b7570ef4aa4f6ebc
    5718/34: 64a2b32596d6e673
  sheet: 28f9f9ee97af3ed9
  solvedBy: [model-r19]
  item: 8d8a30d2a9e26fb8
  readBy: model-r19
  readOn: 2027-01-09
19-024:
  articles:
    5718/4: 5239c9d422ecd55a
  sheet: 051cf419678af57d
  solvedBy: [model-r19]
  item: ff9c2003dba94111
  readBy: model-r19
  readOn: 2027-01-09
19-q01:
  articles:
    5718/2: ef9caa67eb1c0e3e
    5718/5: 3ff1b9419cb2f1a4
    5718/6: 0cbcb4abac3d3db5
  item: 6ea1b376e8f17183
  readBy: model-19b
  readOn: 2027-01-08
19-q02:
  articles:
    5718/4: 5239c9d422ecd55a
    5718/3: '6142655400769236'
  item: 3a67625a63f55132
  readBy: model-19b
  readOn: 2027-01-08
