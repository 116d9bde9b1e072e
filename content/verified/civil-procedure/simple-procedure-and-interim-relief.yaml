08-064:
  articles:
    6100/321: e68cf5d0b22ef49d
    6100/317: 007232eb19442d9e
    6100/274: d24a1a1cd4b02ed1
  sheet: 177af9c2f74479e5
  solvedBy: [model-12a]
  item: 93843c81f13a86a0
  readBy: model-12a
  readOn: 2027-01-08
08-065:
  articles:
    6100/320: 2aac518e7b3012ea
    6100/316: a48a96b6f218010b
    6100/150: 70c118cff6f48b7d
  sheet: c335acb4391c95f2
  solvedBy: [model-12a]
  item: e1fdd1d6a4d2e259
  readBy: model-12a
  readOn: 2027-01-08
08-066:
  articles:
    6100/397: ce7e4f2e4acebe82
    6100/393: cf266721c074c0ef
    6100/92: f1eafc8ec71a2a90
  sheet: f684dfeb3869ea90
  solvedBy: [model-12a]
  item: 0307ff596e8d56c9
  readBy: model-12a
  readOn: 2027-01-08
08-067:
  articles:
    6100/341: c585dcecd1dabb19
    6100/394: 695fd9761c60d470
    6100/395: 894875f747988e3a
  sheet: 7cd682a832f007e5
  solvedBy: [model-12a]
  item: b5bc0543b348f457
  readBy: model-12a
  readOn: 2027-01-08
