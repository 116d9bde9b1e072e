15-007:
  articles:
    1136/36: 7686ca921021b855
    6100/249: 3048596de03d0d0d
  sheet: 1a9f6d7575d70c55
  solvedBy: [model-e5]
  item: 4d7da4074308ece9
  readBy: model-e5
  readOn: 2027-01-08
15-008:
  articles:
    1136/38: c7fce1c98b88be3a
    1136/37: 368dc58175d88703
  sheet: 5051cb4bf0863b6f
  solvedBy: [model-19a]
  item: a435286f3af36e43
  readBy: model-19a
  readOn: 2027-01-08
15-009:
  articles:
    1136/39: f771059a8bd6d855
    1136/41: 7bb72c7467b056da
  sheet: a109898d9b1512ea
  solvedBy: [model-19a]
  item: 1c737297a2d1b2bb
  readBy: model-m6
  readOn: 2027-01-09
15-010:
  articles:
    1136/58: fa0e4f94e913d65e
    1136/61: 17a0606a7ca61d0b
  sheet: 784314639c8d5a6a
  solvedBy: [model-19a]
  item: 613ef0253c4cf2f8
  readBy: model-19b
  readOn: 2027-01-08
15-011:
  articles:
    1136/58: fa0e4f94e913d65e
  sheet: 7d5771235ddffd1d
  solvedBy: [model-19a]
  item: 3d7cd3d2dae9c7e6
  readBy: model-19a
  readOn: 2027-01-08
15-012:
  articles:
    1136/46: cf53ef65672e7927
  sheet: 033d63fb4840426d
  solvedBy: [model-e5]
  item: d94a6f26158706ff
  readBy: model-e5
  readOn: 2027-01-08
15-013:
  articles:
    1136/35/A: 11f46298dcf88c88
  sheet: 62c1556985ddde65
  solvedBy: [model-19a]
  item: ba1ce1a97bd8b3da
  readBy: model-19a
  readOn: 2027-01-08
15-086:
  articles:
    1136/59: 22ac5638a621ccc6
    1136/60: 9aeb3b97d78e15b7
  amended:
    1136/59: 2025-12-24
  sheet: 2804dcddcd4818ff
  solvedBy: [model-r15]
  item: f7cb546840e7bedc
  readBy: model-r15
  readOn: 2027-01-09
15-087:
  articles:
    1136/56: a4da3c660c97524d
  sheet: 2d3d46dc3a32601b
  solvedBy: [model-r15]
  item: 312879cfe4244329
  readBy: model-r15
  readOn: 2027-01-09
15-088:
  articles:
    1136/35: ee3199c2885c78b9
    1136/63: d94bf60b13a4a043
  sheet: cd09191cd45d9f8f
  solvedBy: [model-r15]
  item: 08d9ba90635be8ec
  readBy: model-r15
  readOn: 2027-01-09
15-089:
  articles:
    1136/43: 93d5b67a9b385c16
    1136/55: 54b306fb473c296e
  sheet: c2064aed32d357f8
  solvedBy: [model-r15]
  item: c3e08e3dc3be1b7d
  readBy: model-r15
  readOn: 2027-01-09
15-d04:
  articles:
    1136/39: f771059a8bd6d855
  item: a8b7d81c97535d48
  readBy: model-19b
  readOn: 2027-01-08
15-d05:
  articles:
    1136/41: 7bb72c7467b056da
    6100/82: e9602789b4b9efd1
  item: 6ceeef64ca3bc212
  readBy: model-19b
  readOn: 2027-01-08
15-d06:
  articles:
    1136/40: 832cff58dfe8ca84
  item: a91f63acf4830078
  readBy: model-19b
  readOn: 2027-01-08
15-q03:
  articles:
    1136/38: c7fce1c98b88be3a
    1136/37: 368dc58175d88703
  item: c5281131f0aba9e1
  readBy: model-19b
  readOn: 2027-01-08
15-q04:
  articles:
    1136/58: fa0e4f94e913d65e
    1136/59: 22ac5638a621ccc6
    1136/61: 17a0606a7ca61d0b
  amended:
    1136/59: 2025-12-24
  item: 362f4cc7fd66d2b7
  readBy: model-m6
  readOn: 2027-01-09
