11-005:
  articles:
    5271/148: 1d120ff796dea5af
    5237/168: 6ff6f7956468cb75
  sheet: f522e24003323fff
  solvedBy: [model-15a]
  item: 57539fcd27f47b79
  readBy: model-15a
  readOn: 2027-01-08
11-006:
  articles:
    5271/150: 18cff93af734ec49
    5271/156: 89a2575055a86d2c
    5237/6: 82378c13bb74caab
  sheet: 617f5ee29eff2c3e
  solvedBy: [model-15a]
  item: fbc3d2d105020f6e
  readBy: model-15a
  readOn: 2027-01-08
11-007:
  articles:
    5271/149: ca9c87dae4c24156
  sheet: 9ac930a1e5a7e190
  solvedBy: [model-15a]
  item: 3ff74a16daafcde9
  readBy: model-15a
  readOn: 2027-01-08
11-008:
  articles:
    5271/153: cdf979b7aa85ac49
  sheet: f2d85608b4f4f64a
  solvedBy: [model-15a]
  item: ef13ff79d6cf226a
  readBy: model-15a
  readOn: 2027-01-08
11-009:
  articles:
    5271/234: 7bcf8cb74279b8d5
    5237/86: 2b09ca0c03ca89dd
  sheet: 9fc6aca990683b4e
  solvedBy: [model-15a]
  item: df6f25e38b58bca5
  readBy: model-15b
  readOn: 2027-01-08
11-010:
  articles:
    5271/237: 894a9a8fcb32f801
    5271/260: 80219fce2fbf2ad8
  sheet: bf9c146af8fe2c0f
  solvedBy: [model-15a]
  item: 2f112c56bf07f58d
  readBy: model-15a
  readOn: 2027-01-08
11-d04:
  articles:
    5271/146: 2a93d4e36dbc7fb8
  item: c84e547b94fa3652
  readBy: model-15b
  readOn: 2027-01-08
11-q03:
  articles:
    5271/150: 18cff93af734ec49
    5271/156: 89a2575055a86d2c
    5271/101: ea65c813abcae339
    5271/74: 52efe8933e2d81ab
    5271/216: 95b1e6bc15d05577
  item: c4c17a0479752390
  readBy: model-15b
  readOn: 2027-01-08
11-q04:
  articles:
    5271/237: 894a9a8fcb32f801
    5271/238: 32e8ba7f91628e46
    5271/240: c28cae527b790735
    5271/242: 3188d23d06ef5bac
    5271/243: 379c23217dce91cc
  item: 1a48ec08e8e24218
  readBy: model-15b
  readOn: 2027-01-08
