06-051:
  articles:
    6098/207: 6d3c6de9526af733
    6098/211: b22fa87f22627574
    6098/232: 664d85e1e4c034d0
  sheet: 0cb9e88a383819e2
  solvedBy: [model-08a]
  item: a7c773b3ca8173cb
  readBy: model-08a
  readOn: 2027-01-08
06-052:
  articles:
    6098/208: cad56bbfae460baf
    6098/136: 9fe0d3f6aaab7926
  sheet: 238e93ecb26a6ece
  solvedBy: [model-08a]
  item: 57cd8429d7af5714
  readBy: model-08a
  readOn: 2027-01-08
06-053:
  articles:
    6098/219: 71fca352bda8d9e8
    6098/223: 39910182342b417d
    6098/231: d3e910fc63f92844
    6098/222: 722853f379fd0ab4
    6098/227: e4d6d44eb4bd9a6f
  sheet: c90459d3cddcebf3
  solvedBy: [model-08a]
  item: 0359a9a28731cc7d
  readBy: model-08a
  readOn: 2027-01-08
06-054:
  articles:
    6098/217: cc937aee172b0baa
    6098/214: ea64052270f4fa79
  sheet: 0429973bbd1ae38e
  solvedBy: [model-08a]
  item: b3e6573bbb45f22a
  readBy: model-08a
  readOn: 2027-01-08
06-055:
  articles:
    6502/11: a15f5179fa1b5328
  sheet: a4ea013a0356e1bc
  solvedBy: [model-08a]
  fault: The why of option C says flatly that the statute gives no rescission against the producer. TKHK 56/3 makes the producer jointly liable for the other options after a failed repair; the stem steers around this, but the explanation does not name it and the basis does not cite it.
06-056:
  articles:
    6098/237: 6e5487038e040189
    1512/89: 981a1a49acc33736
    1512/90: e0110110dd885cb3
  sheet: d57952c1eabb6570
  solvedBy: [model-08a]
  item: bb9340013d95d3a9
  readBy: model-08a
  readOn: 2027-01-08
06-057:
  articles:
    6098/288: c395a4da933033a3
    1512/90: e0110110dd885cb3
  sheet: 453eb56e8de96f64
  solvedBy: [model-08a]
  item: 562badfdea877772
  readBy: model-08a
  readOn: 2027-01-08
06-058:
  articles:
    6098/297: e12e190cba2b521f
    6098/295: eb5ee9d0294e3f05
  sheet: 8072adbfa1cef072
  solvedBy: [model-08a]
  item: a65c3366d56c8063
  readBy: model-08a
  readOn: 2027-01-08
