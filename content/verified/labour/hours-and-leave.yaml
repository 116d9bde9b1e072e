12-011:
  articles:
    4857/41: 8d701ce4a1d24f51
  sheet: 2b2e98553e098fcb
  solvedBy: [model-17a]
  item: b0f37cad4fd96c56
  readBy: model-17a
  readOn: 2027-01-08
12-012:
  articles:
    4857/53: 6a500bd5e284203e
  sheet: 9820ca868dbeb6fe
  solvedBy: [model-17a]
  item: befd5282ff58202b
  readBy: model-17b
  readOn: 2027-01-08
12-013:
  articles:
    4857/74: 5e7e71774ef40ee2
  amended:
    4857/74: 2026-04-22
  sheet: 413a0ab95aa212c8
  solvedBy: [model-audit-c3]
  item: 3eaddd5a299f2c76
  readBy: model-audit-c3
  readOn: 2027-01-09
12-014:
  articles:
    4857/Ek 2: 9996f2515a191822
  amended:
    4857/Ek 2: 2026-04-22
  sheet: 46f14a49f904819b
  solvedBy: [model-17a]
  item: 3526b76ba16a96a1
  readBy: model-17a
  readOn: 2027-01-08
12-015:
  articles:
    4857/64: f492709b5d6500eb
    4857/63: d44ba6646743104f
  sheet: 60a73229e2f553bb
  solvedBy: [model-e4]
  item: 80641768c04e663b
  readBy: model-e4
  readOn: 2027-01-08
12-048:
  articles:
    4857/68: 4389ad9d7437e679
  sheet: a6a9c1c0d0ac5d40
  solvedBy: [model-r17]
  item: d47101d474cc82ca
  readBy: model-r17
  readOn: 2027-01-09
12-049:
  articles:
    4857/69: adf5abf6da73e344
  sheet: 51423d811a396791
  solvedBy: [model-audit-c3]
  item: 0690f043b14368f4
  readBy: model-audit-c3
  readOn: 2027-01-09
12-050:
  articles:
    4857/66: 5d88a91845d86ca1
    4857/68: 4389ad9d7437e679
  sheet: 94e1e9275a1de237
  solvedBy: [model-r17]
  item: efa89e3fb9ce1e64
  readBy: model-r17
  readOn: 2027-01-09
12-051:
  articles:
    4857/56: 72e636f3c131990c
    4857/57: cbb3179132f92648
  sheet: 1597d921862e351a
  solvedBy: [model-r17]
  item: 94f343735ec8d847
  readBy: model-r17
  readOn: 2027-01-09
12-052:
  articles:
    4857/47: 64bae912835f1357
    4857/44: 5e73d15e9949a515
  sheet: 748b6f0d42abcd3b
  solvedBy: [model-r17]
  item: 2dbeb641a43199e4
  readBy: model-r17
  readOn: 2027-01-09
12-d08:
  articles:
    4857/41: 8d701ce4a1d24f51
  item: 417543d398e9172a
  readBy: model-17b
  readOn: 2027-01-08
12-d09:
  articles:
    4857/64: f492709b5d6500eb
  item: 884f25059451cb55
  readBy: model-17b
  readOn: 2027-01-08
12-d10:
  articles:
    4857/74: 5e7e71774ef40ee2
  amended:
    4857/74: 2026-04-22
  item: a5f2c45d00442c03
  readBy: model-17b
  readOn: 2027-01-08
12-d11:
  articles:
    4857/53: 6a500bd5e284203e
    4857/54: 7d9a5128c22443cf
  item: efef1c3977686226
  readBy: model-17b
  readOn: 2027-01-08
12-q07:
  articles:
    4857/41: 8d701ce4a1d24f51
  item: c8ef86e238692aa9
  readBy: model-17b
  readOn: 2027-01-08
12-q08:
  articles:
    4857/53: 6a500bd5e284203e
    4857/56: 72e636f3c131990c
    4857/59: 0c996b5ea74c7938
  item: dbc9d70343657a0e
  readBy: model-17b
  readOn: 2027-01-08
12-q17:
  articles:
    4857/74: 5e7e71774ef40ee2
    5510/18: 7b7f9a438d1a0400
  amended:
    4857/74: 2026-04-22
    5510/18: 2026-04-22
  item: 5f3be2ef8af05faf
  readBy: model-ch1
  readOn: 2027-01-09
12-q18:
  articles:
    4857/Ek 2: 9996f2515a191822
    4857/74: 5e7e71774ef40ee2
  amended:
    4857/Ek 2: 2026-04-22
    4857/74: 2026-04-22
  item: 6a28efd6a96832f0
  readBy: model-ch1
  readOn: 2027-01-09
12-q19:
  articles:
    4857/46: ace3efcf600af8e4
  amended:
    4857/46: 2025-07-10
  item: e510cb45b8cc7623
  readBy: model-audit-c3
  readOn: 2027-01-09
