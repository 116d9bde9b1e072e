15-001:
  articles:
    1136/5: c46f702d951ee1b7
  sheet: 38654c542f7a1a22
  solvedBy: [model-19a]
  item: 5739eed39babedc1
  readBy: model-19a
  readOn: 2027-01-08
15-002:
  articles:
    1136/9: d5f95055f9da7281
    1136/8: 0be95075a10acc5c
    1136/3: 5e7fc01ae41a7923
  sheet: 2079471341a4ac05
  solvedBy: [model-audit-a6]
  item: 5bad8b55795693d7
  readBy: model-audit-a6
  readOn: 2027-01-09
15-003:
  articles:
    1136/11: 020a3a6e98369454
    1136/12: a8230b5761052473
  sheet: f44080539102edb5
  solvedBy: [model-19a]
  item: b0de28fca6e26a6f
  readBy: model-19a
  readOn: 2027-01-08
15-004:
  articles:
    1136/26: e45b536b136fd6d1
    6100/4: d35f1f3ea835f534
    6100/2: 679d8666ff453753
    7036/5: 27f382873dc5459e
  sheet: 07dcb66a19e7b06f
  solvedBy: [model-19a]
  item: 0b82779e5bd23c48
  readBy: model-19a
  readOn: 2027-01-08
15-005:
  articles:
    1136/14: 39b5532a6a6e073f
    1136/12: a8230b5761052473
  sheet: 7a646bae1016f0ef
  solvedBy: [model-19a]
  item: e8598f1e69a4becc
  readBy: model-19a
  readOn: 2027-01-08
15-006:
  articles:
    1136/71: 3368cc02fa1c7b85
  sheet: 745b0ea04378d8b8
  solvedBy: [model-audit-c6]
  item: 4763f1b0759f6807
  readBy: model-audit-c6
  readOn: 2027-01-09
15-082:
  articles:
    1136/16: 5da4eab841276be0
  amended:
    1136/16: 2024-11-14
  sheet: 21967df857bd86d2
  solvedBy: [model-audit-b1]
  item: 0cd86fd0f6a6c60d
  readBy: model-audit-b1
  readOn: 2027-01-09
15-083:
  articles:
    1136/4: b9de48c7e0baa35a
  sheet: 7a126c4a3a9cba7a
  solvedBy: [model-audit-b1]
  item: 71eb775f27febfbf
  readBy: model-audit-b1
  readOn: 2027-01-09
15-084:
  articles:
    1136/23: c956cd699b092d56
    1136/15: 44e7116455ea1d91
    1136/25: c4d89b6075b9fea5
  sheet: 541d8603d12335ef
  solvedBy: [model-audit-b1]
  item: 5edb733c3efc8b82
  readBy: model-audit-b1
  readOn: 2027-01-09
15-085:
  articles:
    1136/74: 77085b85a17f909c
    1136/5: c46f702d951ee1b7
    1136/72: d1b670bd43ce0b1b
    1136/73: 0c0e49e1ce0957e5
  sheet: 0e312912048d6569
  solvedBy: [model-r15]
  item: 0578a2c02639d6ed
  readBy: model-r15
  readOn: 2027-01-09
15-d01:
  articles:
    1136/15: 44e7116455ea1d91
    1136/21: 23f4fbc955b1d0ed
    1136/25: c4d89b6075b9fea5
  item: 397bdd8e70fe171f
  readBy: model-m6
  readOn: 2027-01-09
15-d02:
  articles:
    1136/8: 0be95075a10acc5c
    1136/7: 61bedda3171d9750
  item: 10c96491d95f500e
  readBy: model-c3
  readOn: 2027-01-08
15-d03:
  articles:
    1136/14: 39b5532a6a6e073f
  item: 36d10e938692bee6
  readBy: model-19b
  readOn: 2027-01-08
15-q01:
  articles:
    1136/3: 5e7fc01ae41a7923
    1136/4: b9de48c7e0baa35a
    1136/5: c46f702d951ee1b7
    1136/7: 61bedda3171d9750
    1136/9: d5f95055f9da7281
  item: e512f945c95a30f4
  readBy: model-19b
  readOn: 2027-01-08
15-q02:
  articles:
    1136/11: 020a3a6e98369454
    1136/12: a8230b5761052473
  item: a079be0a84f77028
  readBy: model-19b
  readOn: 2027-01-08
