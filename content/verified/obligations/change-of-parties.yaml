06-047:
  articles:
    6098/189: 9d7a7869c8062d5a
    6098/183: a5eefcc153622ce7
    6098/191: 3db9bae70e34f4b5
    6098/190: 4767f11bcc998fd2
  sheet: 1352e29b3fa6c3c4
  solvedBy: [model-08a]
  item: f36319366c14fcce
  readBy: model-08a
  readOn: 2027-01-08
06-048:
  articles:
    6098/188: 46e0b8c24ba4645c
    6098/139: 625d025d4ac54a74
  sheet: f2dd2a03fb5519d1
  solvedBy: [model-08a]
  item: 8fc4739f5742e9fe
  readBy: model-m3
  readOn: 2027-01-09
06-049:
  articles:
    6098/198: d95211d1963b6cfa
    6098/196: c0ef468575955ee7
    6098/199: 21e2933c872184c4
  sheet: d9a3feb75a9a3668
  solvedBy: [model-08a]
  item: 22fa1fabbc1712e1
  readBy: model-08a
  readOn: 2027-01-08
06-050:
  articles:
    6098/129: 30c766c6f2207c4c
  sheet: e2df6f0d7532c1c1
  solvedBy: [model-08a]
  item: 2c3cc9ff6531571a
  readBy: model-08a
  readOn: 2027-01-08
06-119:
  articles:
    6098/184: bc96d39f1a33c1fb
    6098/186: d87e015cf3a2f980
    6098/183: a5eefcc153622ce7
  sheet: 90dd7eb27e515dfc
  solvedBy: [model-r08]
  item: 8290857dca4d05c1
  readBy: model-r08
  readOn: 2027-01-09
06-120:
  articles:
    6098/201: 8913786e163c4688
    6098/195: 0719487bc0da7921
    6098/205: 2a1fcec90dd666cc
  sheet: b246695e134ff7b0
  solvedBy: [model-r08]
  item: cc65b6eacd7faba9
  readBy: model-r08
  readOn: 2027-01-09
06-121:
  articles:
    6098/202: b699488428da65ae
  sheet: ce744329708fd5b1
  solvedBy: [model-r08]
  item: bb24ac730dc8ff52
  readBy: model-r08
  readOn: 2027-01-09
06-122:
  articles:
    6098/127: 80fe72952def0bc9
    6098/596: bf4131e014cc8ca8
  sheet: dbd2f34738521f44
  solvedBy: [model-m9]
  item: 78f249effe53218c
  readBy: model-m9
  readOn: 2027-01-09
06-d13:
  articles:
    6098/202: b699488428da65ae
  item: 974bf2286db50b15
  readBy: model-08b
  readOn: 2027-01-08
06-q21:
  articles:
    6098/183: a5eefcc153622ce7
    6098/184: bc96d39f1a33c1fb
    6098/186: d87e015cf3a2f980
    6098/188: 46e0b8c24ba4645c
    6098/189: 9d7a7869c8062d5a
    6098/191: 3db9bae70e34f4b5
  item: 126e41834ab575ac
  readBy: model-08b
  readOn: 2027-01-08
06-q22:
  articles:
    6098/195: 0719487bc0da7921
    6098/196: c0ef468575955ee7
    6098/197: 19e35524a8d5abb6
    6098/198: d95211d1963b6cfa
    6098/199: 21e2933c872184c4
    6098/201: 8913786e163c4688
  item: 700ee91989819e4a
  readBy: model-08b
  readOn: 2027-01-08
