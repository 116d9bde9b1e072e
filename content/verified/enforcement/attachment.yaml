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
  solvedBy: [model-audit-a3]
  item: 39d261b7d2cccd07
  readBy: model-audit-a3
  readOn: 2027-01-09
09-017:
  articles:
    2004/83: afcd59d1b04df635
  sheet: d8f7921b3840a909
  solvedBy: [model-audit-a3]
  item: a2a6108a4a154aa4
  readBy: model-m4
  readOn: 2027-01-09
09-018:
  articles:
    2004/89: 6c913442ce020629
    2004/69: 2bfffa3cca2b0479
  sheet: 9f96cb5231c6e2dc
  solvedBy: [model-e4]
  item: 2662008f33be2854
  readBy: model-e4
  readOn: 2027-01-08
09-019:
  articles:
    2004/99: bc252d35a0aea998
    2004/97: a43222cd66ee11d2
  sheet: 40210331071813a7
  solvedBy: [model-audit-a3]
  item: 201eac4fd63a3817
  readBy: model-m4
  readOn: 2027-01-09
09-020:
  articles:
    2004/100: 4591b7354627378a
    2004/101: d67d07d11567e53b
  sheet: 03f0395544cd4699
  solvedBy: [model-audit-a3]
  item: ce709b382c587450
  readBy: model-audit-a3
  readOn: 2027-01-09
09-051:
  articles:
    2004/79/a: ab7cca58a3939b98
  sheet: 7c387a645a96c98b
  solvedBy: [model-audit-c4]
  item: 577c97e81c52068d
  readBy: model-audit-c4
  readOn: 2027-01-09
09-052:
  articles:
    2004/96: 3d8b43b1bd983209
    2004/99: bc252d35a0aea998
  sheet: 7409ce7f1a4ca5c8
  solvedBy: [model-audit-b3]
  item: ce29eae0a372590d
  readBy: model-audit-b3
  readOn: 2027-01-09
09-053:
  articles:
    2004/86: fb6debe867e48a35
  sheet: bf8ed33235be324d
  solvedBy: [model-r13]
  item: 44c4ff719fe57a9c
  readBy: model-r13
  readOn: 2027-01-09
09-054:
  articles:
    2004/83/a: cb9303a91354d288
    2004/82: 662e61d42ab27333
    2004/83: afcd59d1b04df635
  sheet: f5061451d07a375e
  solvedBy: [model-r13]
  item: 8eae29b8d8833f02
  readBy: model-s13
  readOn: 2027-01-09
09-055:
  articles:
    2004/88: fe734f0d31b9ae12
    2004/80: 112985fe9b0f08bf
    2004/85: 325f4fc606f8532f
  sheet: 082576096f2b8b03
  solvedBy: [model-r13]
  item: '0552112988160405'
  readBy: model-r13
  readOn: 2027-01-09
09-d18:
  articles:
    2004/78: e59dccda39556c16
  item: c8694cd35fa47be1
  readBy: model-audit-c4
  readOn: 2027-01-09
09-d19:
  articles:
    2004/79: 3bc74d06c07ac1d0
    2004/79/a: ab7cca58a3939b98
  item: d0d35b96c5fad537
  readBy: model-13b
  readOn: 2027-01-08
09-d20:
  articles:
    2004/89: 6c913442ce020629
  item: bb18fc781e63fe46
  readBy: model-13b
  readOn: 2027-01-08
09-d21:
  articles:
    2004/89: 6c913442ce020629
  item: 6112d6d9037801e1
  readBy: model-13b
  readOn: 2027-01-08
09-d22:
  articles:
    2004/96: 3d8b43b1bd983209
  item: 2fd4fbaaf45c6524
  readBy: model-13b
  readOn: 2027-01-08
09-d23:
  articles:
    2004/97: a43222cd66ee11d2
  item: adc6151669e16dad
  readBy: model-13b
  readOn: 2027-01-08
09-q07:
  articles:
    2004/96: 3d8b43b1bd983209
    2004/97: a43222cd66ee11d2
    2004/97/a: f924e030adfe25ab
    2004/99: bc252d35a0aea998
  item: f506f07767d7a144
  readBy: model-audit-a3
  readOn: 2027-01-09
09-q08:
  articles:
    2004/100: 4591b7354627378a
    2004/101: d67d07d11567e53b
  item: 2e69f0adcf5f449c
  readBy: model-m4
  readOn: 2027-01-09
