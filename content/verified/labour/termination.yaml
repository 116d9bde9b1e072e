12-016:
  articles:
    4857/17: f5954595ae565d65
    4857/24: a488f87d5baacc64
  sheet: a2e1083a024650fb
  solvedBy: [model-17a]
  item: a01c3cb46c2495c4
  readBy: model-17b
  readOn: 2027-01-08
12-017:
  articles:
    4857/24: a488f87d5baacc64
    4857/25: 6398a7ebeba715c0
  sheet: cbba23e1e11379ed
  solvedBy: [model-17a]
  item: d68f6e3b96174836
  readBy: model-17a
  readOn: 2027-01-08
12-018:
  articles:
    4857/26: 2f40d917bde8db5a
    4857/25: 6398a7ebeba715c0
  sheet: d992d1a71a8627eb
  solvedBy: [model-e4]
  item: 05784bf90e6cc66f
  readBy: model-e4
  readOn: 2027-01-08
12-019:
  articles:
    1475/14: b803c16005c020b0
  sheet: e9da7e5c1666f7d6
  solvedBy: [model-17a]
  item: 92386c4b1845fce3
  readBy: model-17a
  readOn: 2027-01-08
12-020:
  articles:
    4857/17: f5954595ae565d65
    4857/18: f111f515cd5a62d9
  sheet: dd1bb9b7e977438d
  solvedBy: [model-17a]
  item: 347497486e57295c
  readBy: model-17a
  readOn: 2027-01-08
12-021:
  articles:
    4857/29: 0c5ec45f409eaa59
  sheet: 8de91fbad3d0078e
  solvedBy: [model-17a]
  item: fca0bb5464581f41
  readBy: model-17b
  readOn: 2027-01-08
12-022:
  articles:
    4857/25: 6398a7ebeba715c0
    1475/14: b803c16005c020b0
    4857/17: f5954595ae565d65
    4857/Geçici 1: 2f8189dc340e7374
  sheet: b78a0f65bccc6af9
  solvedBy: [model-17a]
  item: e18231e0cdb2c767
  readBy: model-17a
  readOn: 2027-01-08
12-053:
  articles:
    4857/23: b198ad574810ffc0
  sheet: 8baff239e5b81d38
  solvedBy: [model-r17]
  item: 938c23e0771e98b8
  readBy: model-r17
  readOn: 2027-01-09
12-054:
  articles:
    4857/27: dcf467b9afb21f2e
  sheet: cbc5a6859c4ae5d3
  solvedBy: [model-s17]
  item: b8ecd46b7ecd70c4
  readBy: model-s17
  readOn: 2027-01-09
12-055:
  articles:
    4857/28: 1a9d5582e900361d
  sheet: a0e7af463b1a0f48
  solvedBy: [model-r17]
  item: 8ba1f0c2c22bf893
  readBy: model-r17
  readOn: 2027-01-09
12-056:
  articles:
    1475/14: b803c16005c020b0
  sheet: c1e59b6f5abb1f32
  solvedBy: [model-r17]
  item: 18df13a3d7d96d3b
  readBy: model-r17
  readOn: 2027-01-09
12-057:
  articles:
    4857/25: 6398a7ebeba715c0
    4857/17: f5954595ae565d65
  sheet: 274294cfe47e0895
  solvedBy: [model-r17]
  item: dd7ad42eda25c275
  readBy: model-r17
  readOn: 2027-01-09
12-058:
  articles:
    4857/59: 0c996b5ea74c7938
    1475/14: b803c16005c020b0
    4857/25: 6398a7ebeba715c0
    4857/26: 2f40d917bde8db5a
    4857/Geçici 1: 2f8189dc340e7374
  sheet: 821d3cf515c754d1
  solvedBy: [model-r17]
  item: db438eb3ad8ee126
  readBy: model-s17
  readOn: 2027-01-09
12-d12:
  articles:
    4857/17: f5954595ae565d65
  item: f38e8aaa53003628
  readBy: model-audit-c3
  readOn: 2027-01-09
12-d13:
  articles:
    4857/26: 2f40d917bde8db5a
  item: 95cc6213c74af5bc
  readBy: model-audit-c3
  readOn: 2027-01-09
12-d14:
  articles:
    4857/29: 0c5ec45f409eaa59
  item: 379e0b35aefb32bc
  readBy: model-m2
  readOn: 2027-01-09
12-d15:
  articles:
    1475/14: b803c16005c020b0
  item: 64bf5ee67186019e
  readBy: model-audit-a4
  readOn: 2027-01-09
12-q09:
  articles:
    1475/14: b803c16005c020b0
    4857/Geçici 1: 2f8189dc340e7374
    4857/25: 6398a7ebeba715c0
    4857/Ek 3: ea08a7c446ebeae4
  item: 70e197c8bf24e70f
  readBy: model-audit-a4
  readOn: 2027-01-09
12-q10:
  articles:
    4857/25: 6398a7ebeba715c0
    4857/26: 2f40d917bde8db5a
    4857/24: a488f87d5baacc64
    1475/14: b803c16005c020b0
    4857/Geçici 1: 2f8189dc340e7374
  item: e40025437ed20825
  readBy: model-c3
  readOn: 2027-01-08
