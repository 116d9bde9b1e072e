05-062:
  articles:
    4721/578: 78f5a4c3221e8894
    4721/510: c7c8c8d0afb0312b
  sheet: 2bd124ed63f17dcc
  solvedBy: [model-audit-a2]
  item: deced5527ee20aa6
  readBy: model-audit-a2
  readOn: 2027-01-09
05-063:
  articles:
    4721/609: c4b1f9dc7d1119f9
    4721/606: d5e8e7129e02d316
    4721/610: b98bc9569aa16259
    4721/611: 76beb52df0bf3b2a
  sheet: 8fc3a858cb9f7e2c
  solvedBy: [model-05a]
  item: 78c7745a5530be5f
  readBy: model-m2
  readOn: 2027-01-09
05-064:
  articles:
    4721/605: 1223228d3912fc09
    4721/610: b98bc9569aa16259
    4721/627: bbdcbf036ee11e1b
  sheet: cc913537ada4804c
  solvedBy: [model-05a]
  item: a2938ff9809c71a8
  readBy: model-m2
  readOn: 2027-01-09
05-065:
  articles:
    4721/598: c38f9d2796277fa5
    1512/71/B: 48fa5b5b324e24f5
    4721/516: 3d4fcfc402a9edeb
  sheet: eb110cb976564844
  solvedBy: [model-audit-c2]
  item: 8fa4a1565f52a80c
  readBy: model-audit-c2
  readOn: 2027-01-09
05-066:
  articles:
    4721/677: 7b4b985257d38729
    4721/640: dfdb607b06ca3e23
  sheet: ac2c4758490a708f
  solvedBy: [model-05a]
  item: c83457176d05edc5
  readBy: model-05a
  readOn: 2027-01-08
05-067:
  articles:
    4721/669: f716194df5547d72
    4721/674: 867b7429f2de5b5d
    4721/671: 766500f43acde5d3
    4721/495: 2a4fd6db83dd6bac
  sheet: 986c283b70cced1c
  solvedBy: [model-05a]
  item: 61b90ea95b255c84
  readBy: model-05a
  readOn: 2027-01-08
05-151:
  articles:
    4721/613: ad4e6966a39e4715
    4721/612: 211643ed2a22e3e5
  sheet: 0f8cfeb5009a20a8
  solvedBy: [model-r05]
  item: bf17fefa35bf9a99
  readBy: model-r05
  readOn: 2027-01-09
05-152:
  articles:
    4721/629: b374ebea73ea55cf
    4721/628: f57e0f47621a9a17
  sheet: 28bbb6643d6404c4
  solvedBy: [model-r05]
  item: 6ccd3080d34523c6
  readBy: model-r05
  readOn: 2027-01-09
05-153:
  articles:
    4721/681: 6a2bf8299904d502
  sheet: 24aa75fe407cffbe
  solvedBy: [model-r05]
  item: 11b36fad333f1855
  readBy: model-r05
  readOn: 2027-01-09
05-154:
  articles:
    4721/676: 616a6a2d30e33dbe
  sheet: 917eeb9f9d5dc6ce
  solvedBy: [model-audit-b2]
  item: a14cad432158fdc1
  readBy: model-audit-b2
  readOn: 2027-01-09
05-155:
  articles:
    4721/617: 7167820f290f6933
  sheet: b4efe288196ad606
  solvedBy: [model-r05]
  item: 7c89d556c14b9b39
  readBy: model-s05
  readOn: 2027-01-09
05-d32:
  articles:
    4721/606: d5e8e7129e02d316
    4721/607: fb83d915d7948a42
    4721/610: b98bc9569aa16259
  item: 66d54a0a7a93128b
  readBy: model-05b
  readOn: 2027-01-08
05-d33:
  articles:
    4721/617: 7167820f290f6933
  item: d73645ef18958449
  readBy: model-05b
  readOn: 2027-01-08
05-d34:
  articles:
    4721/619: 9e86baddcd1b9113
    4721/606: d5e8e7129e02d316
  item: 73f3b58a0936b94a
  readBy: model-05b
  readOn: 2027-01-08
05-d35:
  articles:
    4721/639: 28a88b0b1a4e66e1
  item: 329aba372a1efd25
  readBy: model-m2
  readOn: 2027-01-09
05-d36:
  articles:
    4721/596: b6b61f483c83a61b
    4721/595: d00ca769acd6cccd
  item: 947c67715ee9edae
  readBy: model-audit-a2
  readOn: 2027-01-09
05-d37:
  articles:
    4721/681: 6a2bf8299904d502
  item: bbad2187af04992b
  readBy: model-05b
  readOn: 2027-01-08
05-q25:
  articles:
    4721/605: 1223228d3912fc09
    4721/606: d5e8e7129e02d316
    4721/609: c4b1f9dc7d1119f9
    4721/610: b98bc9569aa16259
    4721/611: 76beb52df0bf3b2a
    4721/612: 211643ed2a22e3e5
    4721/613: ad4e6966a39e4715
    4721/614: c60e9b842dea9c32
    4721/615: 191a94ddd345751d
  item: c1a54374cf41b235
  readBy: model-05b
  readOn: 2027-01-08
05-q26:
  articles:
    4721/578: 78f5a4c3221e8894
    4721/579: e7a9da48106388e1
  item: 79c1bb0e77e677fd
  readBy: model-05b
  readOn: 2027-01-08
