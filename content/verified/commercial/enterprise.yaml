07-001:
  articles:
    6102/11: c7210cb1b8116abe
    6102/49: c4233eeeb587d2b4
  sheet: 46d85384265cf688
  solvedBy: [model-09a]
  item: 9a9ea9b79f14f516
  readBy: model-09a
  readOn: 2027-01-08
07-002:
  articles:
    6102/4: 496ed305f6f9d6a7
  sheet: 716c88dda6075782
  solvedBy: [model-09a]
  item: 268ca285a8619a1d
  readBy: model-m3
  readOn: 2027-01-09
07-003:
  articles:
    6102/5/A: e690f1581ccf1479
    6102/4: 496ed305f6f9d6a7
    6102/56: 00d26c59e6274949
  sheet: a3f17c7a7398ba01
  solvedBy: [model-audit-c4]
  item: 7a74086192dc7295
  readBy: model-audit-c4
  readOn: 2027-01-09
07-004:
  articles:
    6102/8: 444593d9d19e2105
    6102/19: d33db9ecf9010ad9
  sheet: 40299bcc2adb6f84
  solvedBy: [model-09a]
  item: bdef5e8ef54c7a45
  readBy: model-09b
  readOn: 2027-01-08
07-005:
  articles:
    6102/2: bcd4cdec0a8053a0
    6102/1: d336d0c4c7764f42
  sheet: 3986e10525c3617e
  solvedBy: [model-09b]
  item: 728e2979b98c7abb
  readBy: model-09b
  readOn: 2027-01-08
07-078:
  articles:
    6102/7: 0941abd40ec837e1
    6102/3: 1ed3262bab19b6ca
    6098/163: 70d555ee2c42a9cb
  sheet: 65cc5b3979ff4c1e
  solvedBy: [model-audit-b3]
  item: fd313eedc3313ab2
  readBy: model-m8
  readOn: 2027-01-09
07-079:
  articles:
    6102/5: 6beb8ce0dd8f29ba
  sheet: e9e8a58bb9aa86f3
  solvedBy: [model-r09]
  item: dab53917b3ffec82
  readBy: model-r09
  readOn: 2027-01-09
07-080:
  articles:
    6102/10: 09dccbd8e3c0cf6f
  sheet: 0c61f7dfab386d0c
  solvedBy: [model-r09]
  item: e19c97e8e14945da
  readBy: model-r09
  readOn: 2027-01-09
07-081:
  articles:
    6102/3: 1ed3262bab19b6ca
    6102/19: d33db9ecf9010ad9
    6102/11: c7210cb1b8116abe
  sheet: 4530dc0a775bb511
  solvedBy: [model-audit-c4]
  item: 81bf64a4b1569efd
  readBy: model-audit-c4
  readOn: 2027-01-09
07-d01:
  articles:
    6102/5/A: e690f1581ccf1479
  item: d8ac94a519a3c6c3
  readBy: model-09b
  readOn: 2027-01-08
07-q01:
  articles:
    6102/11: c7210cb1b8116abe
    6098/202: b699488428da65ae
  item: b2d13b58a570611b
  readBy: model-audit-a3
  readOn: 2027-01-09
07-q02:
  articles:
    6102/4: 496ed305f6f9d6a7
    6102/5: 6beb8ce0dd8f29ba
    6102/5/A: e690f1581ccf1479
  item: 7ff488515f93fb03
  readBy: model-09b
  readOn: 2027-01-08
