09-031:
  articles:
    2004/156: 69c29013faf2809c
    2004/154: c8c11bba0f81b184
  sheet: ff982358b1e43a04
  solvedBy: [model-13a]
  item: 1b1c20d5b5c933b9
  readBy: model-13a
  readOn: 2027-01-08
09-032:
  articles:
    2004/223: 8f6c43a98ddedcb7
    2004/156: 69c29013faf2809c
  sheet: fbefed1990acaed6
  solvedBy: [model-13a]
  item: 4105776fa716ec47
  readBy: model-13a
  readOn: 2027-01-08
09-033:
  articles:
    2004/193: 16bd78f8fd7072f2
    2004/194: 6169078dd62762d7
  sheet: 1659cceed485751e
  solvedBy: [model-13a]
  item: a2299bf80d8a7bcd
  readBy: model-13a
  readOn: 2027-01-08
09-034:
  articles:
    2004/206: 69eaab8199767620
    2004/207: cf75eccfd5290776
  sheet: b87e419fe33563fa
  solvedBy: [model-audit-a3]
  item: 68aa0918d3ac7167
  readBy: model-audit-a3
  readOn: 2027-01-09
09-035:
  articles:
    2004/182: e8f798434f3f9b11
    2004/254: e5c5749e0e8d68b9
  amended:
    2004/182: 2024-03-02
    2004/254: 2024-03-02
  sheet: d22619f3f63e10a7
  solvedBy: [model-13a]
  item: ff6c0edb77d52df9
  readBy: model-13a
  readOn: 2027-01-08
09-065:
  articles:
    2004/158: 916a3aa6414fbf5b
  sheet: 083d6c6e4d8e2c9b
  solvedBy: [model-r13]
  item: 0192533bd1fd1f66
  readBy: model-r13
  readOn: 2027-01-09
09-066:
  articles:
    2004/177: f4221ce06daf019d
  sheet: aa02d826999a2a4e
  solvedBy: [model-audit-b3]
  item: 7574db5190275054
  readBy: model-audit-b3
  readOn: 2027-01-09
09-067:
  articles:
    2004/192: 3724c9714ee69598
  sheet: 63218b525680ba48
  solvedBy: [model-r13]
  item: 71806b4d0be1f11e
  readBy: model-r13
  readOn: 2027-01-09
09-068:
  articles:
    2004/195: 6f8d4edac24ee568
    2004/196: a8f4506663f5cbf4
    2004/197: 6608dab56e76b753
    2004/198: 47de2bef433a866f
  sheet: 01707421cb00f380
  solvedBy: [model-audit-c4]
  item: 25dccafbcf7e1f2f
  readBy: model-audit-c4
  readOn: 2027-01-09
09-069:
  articles:
    2004/235: f61edc49b55ec25d
  sheet: b41c26b69199809e
  solvedBy: [model-r13]
  item: 444d9e0c7fa29507
  readBy: model-s13
  readOn: 2027-01-09
09-d37:
  articles:
    2004/155: 2cc285613ad85c3c
    2004/172: 0ca17d356776a45d
  item: 00f65e08d8f5c0b0
  readBy: model-13b
  readOn: 2027-01-08
09-d38:
  articles:
    2004/156: 69c29013faf2809c
  item: e97bd06fa4ccc552
  readBy: model-13b
  readOn: 2027-01-08
09-d39:
  articles:
    2004/158: 916a3aa6414fbf5b
  item: 5e4e2a4746ef5586
  readBy: model-13b
  readOn: 2027-01-08
09-d40:
  articles:
    2004/219: 342795136fdc8d91
    2004/236: cbc8631e37480ed5
  item: c3218921826f4df5
  readBy: model-13b
  readOn: 2027-01-08
09-d41:
  articles:
    2004/235: f61edc49b55ec25d
    2004/223: 8f6c43a98ddedcb7
  item: 29fc298dd328f27f
  readBy: model-13b
  readOn: 2027-01-08
09-q15:
  articles:
    2004/43: 413e5d07a1743a53
    2004/44: 95d039a29d5bb554
    2004/154: c8c11bba0f81b184
    2004/156: 69c29013faf2809c
    2004/158: 916a3aa6414fbf5b
    2004/165: 15de60dc6736c95f
    2004/177: f4221ce06daf019d
  item: 4a9793a78e60bf72
  readBy: model-13b
  readOn: 2027-01-08
09-q16:
  articles:
    2004/184: 5cb0281d8df9d611
    2004/191: a6315b9e3329dfe8
    2004/193: 16bd78f8fd7072f2
    2004/194: 6169078dd62762d7
    2004/195: 6f8d4edac24ee568
    2004/196: a8f4506663f5cbf4
  item: 396f56c1dd54d92e
  readBy: model-audit-c4
  readOn: 2027-01-09
