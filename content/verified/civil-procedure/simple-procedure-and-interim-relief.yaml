08-064:
  articles:
    6100/321: e68cf5d0b22ef49d
    6100/317: 007232eb19442d9e
    6100/274: d24a1a1cd4b02ed1
  sheet: 177af9c2f74479e5
  solvedBy: [model-audit-a4]
  item: 93843c81f13a86a0
  readBy: model-audit-a4
  readOn: 2027-01-09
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
08-133:
  articles:
    6100/319: 6e42b4a18b74ee15
    6100/316: a48a96b6f218010b
    6100/317: 007232eb19442d9e
    6100/141: 87d2c97bea84103e
    6100/322: 0fbfaba69221f6dd
  sheet: 8607d048c1b8b8c3
  solvedBy: [model-r12]
  item: 1f0ebb8ffa3e28d6
  readBy: model-r12
  readOn: 2027-01-09
08-134:
  articles:
    6100/388: 956cef88237612bc
    6100/383: 2c6bfc0211c29cfd
    6100/384: 96c01da5bafbd070
    6100/385: 06ef4b8dfee3d6f2
    6100/387: 512d8d9544defd44
  sheet: 033bfd49514b7929
  solvedBy: [model-r12]
  item: 6dbab586fd143096
  readBy: model-r12
  readOn: 2027-01-09
08-135:
  articles:
    6100/392: 3491ab010731282a
    6100/389: 1f52c77c16f1980a
    6100/390: 369bc44c010ec777
  sheet: ececfe60dec68afd
  solvedBy: [model-r12]
  item: fa2e53eb736e7d84
  readBy: model-r12
  readOn: 2027-01-09
08-136:
  articles:
    6100/401: facf0c7f7ef53c07
  sheet: b49d63f80c121116
  solvedBy: [model-r12]
  item: 1f138128cc26d4ae
  readBy: model-r12
  readOn: 2027-01-09
08-d25:
  articles:
    6100/393: cf266721c074c0ef
  item: 194a0033c6672c2c
  readBy: model-audit-a4
  readOn: 2027-01-09
08-d26:
  articles:
    6100/394: 695fd9761c60d470
  item: 37d3c267ce33ccd8
  readBy: model-audit-c5
  readOn: 2027-01-09
08-d27:
  articles:
    6100/397: ce7e4f2e4acebe82
    6325/18/A: bbd957a53d91034d
  amended:
    6325/18/A: 2024-11-07
  item: 721cc01fc89747aa
  readBy: model-audit-a4
  readOn: 2027-01-09
08-d28:
  articles:
    6100/399: 4ea337164f04ded7
    6100/392: 3491ab010731282a
  item: eae59464baee6218
  readBy: model-audit-c5
  readOn: 2027-01-09
08-q25:
  articles:
    6100/316: a48a96b6f218010b
    6100/317: 007232eb19442d9e
    6100/319: 6e42b4a18b74ee15
    6100/320: 2aac518e7b3012ea
  item: d3e5a3cfa9c7c49e
  readBy: model-12b
  readOn: 2027-01-08
08-q26:
  articles:
    6100/389: 1f52c77c16f1980a
    6100/390: 369bc44c010ec777
    6100/392: 3491ab010731282a
    6100/393: cf266721c074c0ef
    6100/394: 695fd9761c60d470
    6100/397: ce7e4f2e4acebe82
    6100/341: c585dcecd1dabb19
  item: c6524a941737f30c
  readBy: model-12b
  readOn: 2027-01-08
