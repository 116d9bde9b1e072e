19-012:
  articles:
    5718/41: 6e5fbb8fee1a12ed
    4721/168: 0ac89bd3f291e2e5
  sheet: 1f45b14aedfa5f06
  solvedBy: [model-19a]
  item: 1241c4cd3e0c546b
  readBy: model-19a
  readOn: 2027-01-08
19-013:
  articles:
    5718/47: 731e0cee8d99be80
    5718/44: c6dec4ad65f4ebe9
    5718/45: 7da106a9208f5e59
    5718/46: 2a17cca5518fffd9
    5718/26: 1171cf30e16e840e
  sheet: 5db9283622da3375
  solvedBy: [model-e5]
  item: 9e321abd24c5e40c
  readBy: model-e5
  readOn: 2027-01-08
19-014:
  articles:
    5718/48: 3d565eefed3d6a9c
  sheet: f08cba7ac6723937
  solvedBy: [model-e5]
  item: eb64ad9811838e4b
  readBy: model-e5
  readOn: 2027-01-08
19-015:
  articles:
    5718/58: 42189e87fff425cf
    5718/54: 572ded6db4dcee91
    5718/50: 68397d9ee72cc24e
  sheet: 1fdd1a1f204c7413
  solvedBy: [model-19a]
  item: d04658040e11e1a8
  readBy: model-19a
  readOn: 2027-01-08
19-016:
  articles:
    5718/54: 572ded6db4dcee91
    5718/55: 1e49c537c0239be6
  sheet: fb4ac7654027cb16
  solvedBy: [model-19a]
  item: 4f915a2afb3e75a3
  readBy: model-19a
  readOn: 2027-01-08
19-017:
  articles:
    4686/15: d89c4989c089f0f3
    4686/1: df8d1e08e6a39348
    4686/2: e20218e448e6d6b1
    6100/439: d5f155fe26a0b721
  sheet: 3fa07091e681869c
  solvedBy: [model-19a]
  item: d18a69bece15c33f
  readBy: model-19a
  readOn: 2027-01-08
19-030:
  articles:
    5718/51: a71a06901e9ffb17
    5718/52: 689c9a5aa3df54e6
    5718/53: 7d01252523a62b72
    5718/57: 7cf5c040b1d47fba
  sheet: 8c4ec3ab75ed6914
  solvedBy: [model-r19]
  item: 08de598c599feb37
  readBy: model-r19
  readOn: 2027-01-09
19-031:
  articles:
    5718/59: ed8d52a39b41889e
  sheet: 49230f07bea78991
  solvedBy: [model-r19]
  item: 4206cb9f90093c7a
  readBy: model-r19
  readOn: 2027-01-09
19-032:
  articles:
    5718/62: c72a9df873debe50
  sheet: ea5c70f1906e7e2d
  solvedBy: [model-r19]
  item: b7a66be273e1fda0
  readBy: model-r19
  readOn: 2027-01-09
19-d01:
  articles:
    4686/15: d89c4989c089f0f3
  item: 9ecc3b554329fa4e
  readBy: model-19b
  readOn: 2027-01-08
19-q05:
  articles:
    5718/54: 572ded6db4dcee91
    5718/50: 68397d9ee72cc24e
    5718/51: a71a06901e9ffb17
    5718/57: 7cf5c040b1d47fba
    5718/58: 42189e87fff425cf
    5718/59: ed8d52a39b41889e
  item: 4bc3ed96d4cd14b4
  readBy: model-m6
  readOn: 2027-01-09
19-q06:
  articles:
    5718/47: 731e0cee8d99be80
    5718/44: c6dec4ad65f4ebe9
    5718/45: 7da106a9208f5e59
    5718/46: 2a17cca5518fffd9
  item: e3281a01c0995764
  readBy: model-19b
  readOn: 2027-01-08
