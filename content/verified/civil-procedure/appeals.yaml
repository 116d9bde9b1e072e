08-068:
  articles:
    6100/348: 6b1f203d5dde512f
  sheet: 48f06a2a6ccb3ee9
  solvedBy: [model-e3]
  item: e008c0395391fc40
  readBy: model-e3
  readOn: 2027-01-08
08-069:
  articles:
    6100/357: 7876be07c845de89
    6098/161: bd3d8b1133c7d7f4
  sheet: f633a90f10848433
  solvedBy: [model-12a]
  item: b7f9a38378e9545e
  readBy: model-12a
  readOn: 2027-01-08
08-070:
  articles:
    6100/350: 9c1828c9e1b24c7d
  sheet: 6b3313274ac6bdf5
  solvedBy: [model-12a]
  item: 277a846b19846bcc
  readBy: model-12b
  readOn: 2027-01-08
08-071:
  articles:
    6100/373: bd954c8961af6716
  sheet: 1ef0e7c8b886f816
  solvedBy: [model-12a]
  item: db2b748617dc87e7
  readBy: model-12a
  readOn: 2027-01-08
08-072:
  articles:
    6100/375: fd5266df1f259b3a
    6100/377: e3d828c12912c86d
    6100/381: d632b90714be7bf3
  sheet: 1fd2a9e24a86d939
  solvedBy: [model-audit-a4]
  item: 3b3e0195a0baff7d
  readBy: model-m4
  readOn: 2027-01-09
08-137:
  articles:
    6100/353: 6aebfb5e29f4bfaf
    6100/355: 6b93f867e0bd8b49
    6100/4: d35f1f3ea835f534
    6100/1: 1f52ee840f75b523
  sheet: 3807f822efa8f2e0
  solvedBy: [model-r12]
  item: 10b7ed733dce124f
  readBy: model-r12
  readOn: 2027-01-09
08-138:
  articles:
    6100/349: 09cc17818ac2abb5
    6100/345: 4776dc15e58d5a3b
  sheet: 2e1be75fd32f616a
  solvedBy: [model-audit-b4]
  item: e549ef48bf4c82ee
  readBy: model-audit-b4
  readOn: 2027-01-09
08-139:
  articles:
    6100/362: cbe6fe3909130351
    6100/4: d35f1f3ea835f534
    6100/382: 1a91010e30567043
  amended:
    6100/362: 2026-07-16
  sheet: b5bd868ada9c10ef
  solvedBy: [model-r12]
  item: ce12116732bae7eb
  readBy: model-s12
  readOn: 2027-01-09
08-140:
  articles:
    6100/363: f4729c33593364af
  sheet: e06d5d2e068f126b
  solvedBy: [model-r12]
  item: e9291e5bf00c5d3a
  readBy: model-r12
  readOn: 2027-01-09
08-141:
  articles:
    6100/380: 82297338bb5efce1
    6100/375: fd5266df1f259b3a
    6100/377: e3d828c12912c86d
    2004/39: 3aa41a7f249bd56f
  sheet: 69bfca9f77fdb75c
  solvedBy: [model-r12]
  item: 4e9b7f8de3256219
  readBy: model-r12
  readOn: 2027-01-09
08-d29:
  articles:
    6100/345: 4776dc15e58d5a3b
  item: 74d47492e8f40f54
  readBy: model-12b
  readOn: 2027-01-08
08-d30:
  articles:
    6100/347: e1fdc08b156e29a4
    6100/348: 6b1f203d5dde512f
  item: d133c0f55c9152b9
  readBy: model-12b
  readOn: 2027-01-08
08-d31:
  articles:
    6100/346: 29468d8433dce3e8
  amended:
    6100/346: 2024-03-02
  item: 6654ac9b408a03d5
  readBy: model-audit-a4
  readOn: 2027-01-09
08-d32:
  articles:
    6100/361: 642179ac773c9d0f
  item: 5151ec4e135305ee
  readBy: model-audit-c5
  readOn: 2027-01-09
08-d33:
  articles:
    6100/377: e3d828c12912c86d
    6100/375: fd5266df1f259b3a
  item: acfb7fb346b34177
  readBy: model-12b
  readOn: 2027-01-08
08-q27:
  articles:
    6100/341: c585dcecd1dabb19
    6100/345: 4776dc15e58d5a3b
    6100/350: 9c1828c9e1b24c7d
    6100/355: 6b93f867e0bd8b49
    6100/357: 7876be07c845de89
  item: 73d239f85ca22b2a
  readBy: model-12b
  readOn: 2027-01-08
08-q28:
  articles:
    6100/361: 642179ac773c9d0f
    6100/362: cbe6fe3909130351
    6100/369: 0574c126cac25f01
    6100/373: bd954c8961af6716
  amended:
    6100/362: 2026-07-16
  item: f812e95790a6b77f
  readBy: model-m7
  readOn: 2027-01-09
08-q34:
  articles:
    6100/362: cbe6fe3909130351
    6100/341: c585dcecd1dabb19
  amended:
    6100/362: 2026-07-16
  item: 905f9bf517396b02
  readBy: model-audit-c5
  readOn: 2027-01-09
08-q35:
  articles:
    6100/Ek 1: e538251c3c428942
    2004/Ek 1: 904c283616207191
  amended:
    6100/Ek 1: 2025-06-04
    2004/Ek 1: 2025-12-24
  item: d466bb1b227ce406
  readBy: model-s12
  readOn: 2027-01-09
