09-015:
  articles:
    2004/78: e59dccda39556c16
    2004/79: 3bc74d06c07ac1d0
  sheet: d0dcf210ad4e8b7f
  solvedBy: [model-13a]
  item: d86dc412c6de0f79
  readBy: model-13a
  readOn: 2027-01-08
09-016:
  articles:
    2004/82: 662e61d42ab27333
  sheet: e88ac8c34c6bce7a
  solvedBy: [model-13a]
  item: 39d261b7d2cccd07
  readBy: model-13a
  readOn: 2027-01-08
09-017:
  articles:
    2004/83: afcd59d1b04df635
  sheet: d8f7921b3840a909
  solvedBy: [model-13a]
  fault: The one-quarter floor and the queue are taught for every salary and claim. The facts steer around İş K. 35 (a quarter is the ceiling, maintenance reserved), which is never named.
09-018:
  articles:
    2004/89: 6c913442ce020629
    2004/69: 2bfffa3cca2b0479
  sheet: 5daa8bb9782523bd
  solvedBy: [model-13a]
  item: 3ebb8e9198779f2c
  readBy: model-13a
  readOn: 2027-01-08
09-019:
  articles:
    2004/99: bc252d35a0aea998
    2004/97: a43222cd66ee11d2
  sheet: 40210331071813a7
  solvedBy: [model-13a]
  fault: The facts steer around joint possession (İİK 97/a), which reverses who must sue; the why of option A omits it, and it is neither named nor cited.
09-020:
  articles:
    2004/100: 4591b7354627378a
    2004/101: d67d07d11567e53b
  sheet: 03f0395544cd4699
  solvedBy: [model-13a]
  item: ce709b382c587450
  readBy: model-13a
  readOn: 2027-01-08
