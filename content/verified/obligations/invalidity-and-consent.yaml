06-006:
  articles:
    6098/28: 099587208825a234
  sheet: 1106a397fcf20209
  solvedBy: [model-07a]
  item: ef9adc6c6ba6e1ec
  readBy: model-07a
  readOn: 2027-01-08
06-007:
  articles:
    6098/27: 1b02935f76f78405
    6098/136: 9fe0d3f6aaab7926
    4721/23: 394e513ca799bb45
  sheet: cbbfc1bd4174487c
  solvedBy: [model-07a]
  item: 780d4a65def9039c
  readBy: model-07a
  readOn: 2027-01-08
06-008:
  articles:
    6098/19: 2e7f38ae2e3cb817
    6098/188: 46e0b8c24ba4645c
    6098/183: a5eefcc153622ce7
  sheet: 6b4569cfc796e930
  solvedBy: [model-07a]
  item: 4b7eff9cb7fd789d
  readBy: model-07a
  readOn: 2027-01-08
06-009:
  articles:
    6098/36: a8e1fc5afa71ebe1
    6098/37: 1d13eb7072a8e201
    6098/38: ff9d000160bb58a1
  sheet: c38cd8ccc2679fb8
  solvedBy: [model-07a]
  item: b21f83fb1f28eed1
  readBy: model-07a
  readOn: 2027-01-08
06-010:
  articles:
    6098/39: cf4fb301d7bda777
    6098/72: 02cab1c5efd7c0af
  sheet: 5fbc20e4192082b6
  solvedBy: [model-07b]
  item: e26175ffc16a3c84
  readBy: model-07b
  readOn: 2027-01-08
06-011:
  articles:
    6098/34: 94e0e4e7d97234e0
    6098/31: b4342ea91d533699
    6098/35: 69592d136a8bc049
  sheet: 21253cf0e490e0c6
  solvedBy: [model-07a]
  item: e110891224154b88
  readBy: model-07a
  readOn: 2027-01-08
06-080:
  articles:
    6098/32: 4f9e214717964f33
    6098/30: 6b2450c9c85164d9
  sheet: 37334d24ea637c64
  solvedBy: [model-r07]
  item: b50a146e0b18f9c5
  readBy: model-r07
  readOn: 2027-01-09
06-081:
  articles:
    6098/33: 78a0123c811de87e
    6098/31: b4342ea91d533699
    6098/30: 6b2450c9c85164d9
    6098/34: 94e0e4e7d97234e0
  sheet: 7ae009d6bd9ac030
  solvedBy: [model-audit-b2]
  item: 45c0181238bfaa79
  readBy: model-audit-b2
  readOn: 2027-01-09
06-082:
  articles:
    6098/31: b4342ea91d533699
  sheet: 6f12d7da53076113
  solvedBy: [model-r07]
  item: 698c82df4a9cc5d0
  readBy: model-r07
  readOn: 2027-01-09
06-083:
  articles:
    6098/35: 69592d136a8bc049
    6098/30: 6b2450c9c85164d9
  sheet: 1f979e001e361108
  solvedBy: [model-r07]
  item: 1deeeed778158bb2
  readBy: model-r07
  readOn: 2027-01-09
06-084:
  articles:
    6098/38: ff9d000160bb58a1
  sheet: 807b78a53cf1de5d
  solvedBy: [model-r07]
  item: e92da1a5626a1e29
  readBy: model-r07
  readOn: 2027-01-09
06-085:
  articles:
    6098/27: 1b02935f76f78405
    6098/115: be85e0f9c9a53c55
  sheet: a4e47563543449da
  solvedBy: [model-r07]
  item: 46ed58fc7db9dd38
  readBy: model-r07
  readOn: 2027-01-09
06-d01:
  articles:
    6098/39: cf4fb301d7bda777
  item: da2c05845c124f70
  readBy: model-07b
  readOn: 2027-01-08
06-d02:
  articles:
    6098/28: 099587208825a234
  item: 676a1df6cb5002d7
  readBy: model-07b
  readOn: 2027-01-08
06-d03:
  articles:
    6098/28: 099587208825a234
  item: e0767dc0663d8c0a
  readBy: model-07b
  readOn: 2027-01-08
06-q03:
  articles:
    6098/28: 099587208825a234
  item: b9a402bf31842772
  readBy: model-07b
  readOn: 2027-01-08
06-q04:
  articles:
    6098/30: 6b2450c9c85164d9
    6098/32: 4f9e214717964f33
    6098/35: 69592d136a8bc049
    6098/36: a8e1fc5afa71ebe1
    6098/37: 1d13eb7072a8e201
    6098/38: ff9d000160bb58a1
    6098/39: cf4fb301d7bda777
  item: 124520ce3efa8c80
  readBy: model-m3
  readOn: 2027-01-09
