10-010:
  articles:
    5237/31: 30b388bd1e16d6a0
    5395/11: b4106aef21d56be5
    5395/7: f1c117a83ca01a5d
  amended:
    5237/31: 2026-08-08
    5395/11: 2026-08-08
  sheet: 2a859fa83bf4bff5
  solvedBy: [model-e4]
  item: 4ecc54dee613f0d5
  readBy: model-e4
  readOn: 2027-01-08
10-011:
  articles:
    5237/25: 84b8d87952008068
    5271/223: ef97f5f46b68c069
    5237/28: 99d9ebd03e06d67e
  sheet: f7b402fe7c8b3c61
  solvedBy: [model-14a]
  item: f93dabfcee101457
  readBy: model-m5
  readOn: 2027-01-09
10-012:
  articles:
    5237/29: 010805ba290264fb
    5237/25: 84b8d87952008068
    5237/27: 8479bbb501db6f17
  sheet: 024ceaeb87b3765b
  solvedBy: [model-audit-c6]
  item: 6bc3a6b995933113
  readBy: model-audit-c6
  readOn: 2027-01-09
10-013:
  articles:
    5237/30: a6b66f2552c003c1
    5237/81: 8c577368ab7ffebf
    5237/82: b14c3272cfff2513
  sheet: 2d4b2c67f5a7c336
  solvedBy: [model-14a]
  item: 8d4b95812fda7c23
  readBy: model-14a
  readOn: 2027-01-08
10-014:
  articles:
    5237/33: 2c56e9f16179e354
    5237/31: 30b388bd1e16d6a0
  amended:
    5237/31: 2026-08-08
  sheet: a6ca093dba139d61
  solvedBy: [model-14a]
  item: 5b34e8d0d3317670
  readBy: model-m7
  readOn: 2027-01-09
10-015:
  articles:
    5237/32: 356dd6faa24b2dff
  amended:
    5237/32: 2025-12-24
  sheet: f2cf74e4b39d4381
  solvedBy: [model-14a]
  item: 9c4c99accaf74139
  readBy: model-14a
  readOn: 2027-01-08
10-016:
  articles:
    5237/34: 254ac37a25f45ae5
    5237/28: 99d9ebd03e06d67e
    5237/26: 6ee835bd807b2693
    5237/25: 84b8d87952008068
  sheet: cf4abfe3f4aec059
  solvedBy: [model-14a]
  item: 38d99bf1e6bcd5aa
  readBy: model-14a
  readOn: 2027-01-08
10-066:
  articles:
    5237/24: 2692db5dc863ec93
    2709/137: 1202dcd2d00b4f37
  sheet: 16771f1e85b68c7d
  solvedBy: [model-r14]
  item: e26b21d5c979049a
  readBy: model-r14
  readOn: 2027-01-09
10-067:
  articles:
    5237/27: 8479bbb501db6f17
    5271/223: ef97f5f46b68c069
    5237/25: 84b8d87952008068
  sheet: 41a96c497f9c4ba1
  solvedBy: [model-r14]
  item: 7aaa4bb437e253ea
  readBy: model-r14
  readOn: 2027-01-09
10-068:
  articles:
    5237/28: 99d9ebd03e06d67e
  sheet: 859ad05908941d4c
  solvedBy: [model-audit-b4]
  item: c4e524e16c59e8d2
  readBy: model-audit-b4
  readOn: 2027-01-09
10-069:
  articles:
    5237/26: 6ee835bd807b2693
  sheet: e111ace5a793d324
  solvedBy: [model-r14]
  item: a86a532397e15d6e
  readBy: model-r14
  readOn: 2027-01-09
10-070:
  articles:
    5237/30: a6b66f2552c003c1
    5237/25: 84b8d87952008068
  sheet: 540929902eb885ea
  solvedBy: [model-r14]
  item: 23782f8f4917cc7b
  readBy: model-s14
  readOn: 2027-01-09
10-071:
  articles:
    5237/31: 30b388bd1e16d6a0
    5237/87: 7fba589356269e78
  amended:
    5237/31: 2026-08-08
    5237/87: 2025-06-04
  sheet: 524d7b4b2e13a7ff
  solvedBy: [model-r14]
  item: 63baf8c6c627a17e
  readBy: model-r14
  readOn: 2027-01-09
10-q05:
  articles:
    5237/25: 84b8d87952008068
    5237/27: 8479bbb501db6f17
    5271/223: ef97f5f46b68c069
  item: c0779bb5c517ed1e
  readBy: model-14b
  readOn: 2027-01-08
10-q06:
  articles:
    5237/31: 30b388bd1e16d6a0
  amended:
    5237/31: 2026-08-08
  item: 52d01d116676ae0b
  readBy: model-14b
  readOn: 2027-01-08
10-q25:
  articles:
    5237/31: 30b388bd1e16d6a0
  amended:
    5237/31: 2026-08-08
  item: ed21dd6daafb4b05
  readBy: model-ch2
  readOn: 2027-01-09
10-q26:
  articles:
    5237/32: 356dd6faa24b2dff
    5237/57: e318f6ed9f436769
  amended:
    5237/32: 2025-12-24
    5237/57: 2025-12-24
  item: a50fc5fe7c477c42
  readBy: model-s14
  readOn: 2027-01-09
