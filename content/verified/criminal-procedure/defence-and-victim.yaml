11-005:
  articles:
    5271/148: 1d120ff796dea5af
    5237/168: 6ff6f7956468cb75
  sheet: f522e24003323fff
  solvedBy: [model-audit-c6]
  item: 57539fcd27f47b79
  readBy: model-audit-c6
  readOn: 2027-01-09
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
  amended:
    5237/86: 2025-06-04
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
11-043:
  articles:
    5271/147: ac0241dafc084b1d
  sheet: 9f65ff070637793a
  solvedBy: [model-r16]
  item: dd3e4d60a5d95891
  readBy: model-r16
  readOn: 2027-01-09
11-044:
  articles:
    5271/154: ede8128e2e727996
  sheet: 2c5ad4d7df871ae2
  solvedBy: [model-r16]
  item: 05ac72585be546d6
  readBy: model-r16
  readOn: 2027-01-09
11-045:
  articles:
    5271/236: 6bd215d4ca116fac
    5271/233: 83cf810f2b2c27c1
  amended:
    5271/236: 2024-11-14
  sheet: 10167a743880b1d1
  solvedBy: [model-r16]
  item: 0f2ab0d66e01a3e3
  readBy: model-r16
  readOn: 2027-01-09
11-046:
  articles:
    5271/243: 379c23217dce91cc
    5271/240: c28cae527b790735
    5271/241: c808174db9e4f4ec
    5271/242: 3188d23d06ef5bac
  sheet: 6f96ac2171b4a7a0
  solvedBy: [model-audit-b4]
  item: ab09ee1d80d9f98b
  readBy: model-audit-b4
  readOn: 2027-01-09
11-047:
  articles:
    5271/151: 770efb04cdccc2d9
  sheet: c2a4f825625b275a
  solvedBy: [model-r16]
  item: 130c912dd34c48d7
  readBy: model-r16
  readOn: 2027-01-09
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
