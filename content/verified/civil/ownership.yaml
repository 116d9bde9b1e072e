05-078:
  articles:
    4721/691: f9d61383642218e8
    4721/690: 2ae1e5ba39c231d6
    4721/692: 61bb1d1f363eece3
  sheet: 18299b41f653b6f6
  solvedBy: [model-06a]
  item: 22a0e4dfcede6a25
  readBy: model-06a
  readOn: 2027-01-08
05-079:
  articles:
    4721/686: e83e1bb81dcdbaa5
    4721/687: f14b3037437f727b
    4721/684: 6aecb4ec5b3a60c9
  sheet: 5a2f3c05031587b3
  solvedBy: [model-audit-a2]
  item: f3f36aed20681ea9
  readBy: model-audit-a2
  readOn: 2027-01-09
05-080:
  articles:
    4721/699: d0fa0fa1196af351
    2004/114: 3f05d59c9a493b48
  amended:
    2004/114: 2026-07-16
  sheet: dfc10ee08e999bb8
  solvedBy: [model-c1]
  item: cd09af92ffff71ff
  readBy: model-c1
  readOn: 2027-01-08
05-081:
  articles:
    634/31: 1ff136328fe781d6
  sheet: 5c05a9ddcaee9dc0
  solvedBy: [model-06a]
  item: c309e002a3d52337
  readBy: model-06a
  readOn: 2027-01-08
05-165:
  articles:
    4721/698: 492cf430479665a3
  sheet: 23bb8bc03c34125f
  solvedBy: [model-r06]
  item: 499dfbb8946644b8
  readBy: model-r06
  readOn: 2027-01-09
05-166:
  articles:
    4721/857: 28b4b1dfa89bd069
    4721/701: 1484258bc30d5666
    4721/702: 013db057c79d025c
    4721/640: dfdb607b06ca3e23
  sheet: 304967836b86c6f8
  solvedBy: [model-r06]
  item: aa10c46b996fd36d
  readBy: model-s06
  readOn: 2027-01-09
05-167:
  articles:
    634/19: 3b1eac1cc4ee615e
    634/4: da1a640ecac76860
    634/42: da1e075d1b5d90f9
  sheet: 150e658609cf7fa4
  solvedBy: [model-r06]
  item: 8cf0f388f55259b2
  readBy: model-r06
  readOn: 2027-01-09
05-168:
  articles:
    634/30: 432594f32ecd88c8
    634/29: dac62a9fd3251bd3
  sheet: 82379717ea79ff10
  solvedBy: [model-r06]
  item: d2cf069aac761c46
  readBy: model-r06
  readOn: 2027-01-09
05-d43:
  articles:
    4721/698: 492cf430479665a3
  item: 1e357d7055a3cdf7
  readBy: model-06b
  readOn: 2027-01-08
05-d44:
  articles:
    634/33: 8bbac6cc74caef09
    6325/18/B: 6ab5f05d2e152b78
  amended:
    6325/18/B: 2024-11-07
  item: ab1eafc65d06dacb
  readBy: model-c1
  readOn: 2027-01-08
05-q31:
  articles:
    4721/690: 2ae1e5ba39c231d6
    4721/691: f9d61383642218e8
    4721/692: 61bb1d1f363eece3
    4721/688: 35b5f7c1c62ec989
    4721/689: 494c9ede86f80b24
  item: d6d407d400d47a83
  readBy: model-06b
  readOn: 2027-01-08
05-q32:
  articles:
    4721/701: 1484258bc30d5666
    4721/702: 013db057c79d025c
    4721/703: 321cbc7132d40806
    4721/640: dfdb607b06ca3e23
  item: 62ac706a48e0a833
  readBy: model-06b
  readOn: 2027-01-08
05-q46:
  articles:
    634/70: caafd0a1629b682e
    634/28: d72f082f168c01fa
  amended:
    634/70: 2026-05-07
  item: aa4afa08f708b22f
  readBy: model-ch1
  readOn: 2027-01-09
