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
    6102/19: d33db9ecf9010ad9
  sheet: 716c88dda6075782
  solvedBy: [model-09a]
  item: 1bb895ffbf87255c
  readBy: model-09a
  readOn: 2027-01-08
07-003:
  articles:
    6102/5/A: e690f1581ccf1479
    6102/4: 496ed305f6f9d6a7
    6102/56: 00d26c59e6274949
  sheet: a3f17c7a7398ba01
  solvedBy: [model-09a]
  item: 7a74086192dc7295
  readBy: model-09a
  readOn: 2027-01-08
07-004:
  articles:
    6102/8: 444593d9d19e2105
  sheet: 40299bcc2adb6f84
  solvedBy: [model-09a]
  fault: Cem is a merchant with a three-month period, so he drops out through the exception to the commercial-act presumption (TTK 19/1), which is neither cited nor named.
07-005:
  articles:
    6102/2: bcd4cdec0a8053a0
    6102/1: d336d0c4c7764f42
  sheet: 8e6c5f29a8dcd8bd
  solvedBy: [model-09a]
  fault: 'Turkish: "gideri taşımak" is a calque, and beside "palet" it reads as a dispute over carriage; the stem means who pays.'
