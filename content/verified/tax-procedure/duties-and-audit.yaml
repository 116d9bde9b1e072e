14-011:
  articles:
    213/155: 1d3d3be05d2cd484
  sheet: 467350d9971b1018
  solvedBy: [model-audit-a4]
  item: 93ae99f8a5f96561
  readBy: model-audit-a4
  readOn: 2027-01-09
14-012:
  articles:
    213/151: d5d2f803afc02b32
    213/148: 8d1cd9ba11ff8b76
  sheet: b6176e40c6a43583
  solvedBy: [model-18a]
  item: 4cf7ca7dbf0cef8f
  readBy: model-18a
  readOn: 2027-01-08
14-013:
  articles:
    213/142: 49327f9a50ded6d9
  sheet: 59221bddd63d4c10
  solvedBy: [model-18a]
  item: 6c640dcb02b0b9ea
  readBy: model-18a
  readOn: 2027-01-08
14-014:
  articles:
    213/231: 873ef166b238e4bd
    213/359: e11958d20e3b2a84
  sheet: ea7033d19b771b08
  solvedBy: [model-18a]
  item: 60f8a1d14aadc69e
  readBy: model-18a
  readOn: 2027-01-08
14-028:
  articles:
    213/138: fcb62dc5b3a50f6e
    213/135: ffa18c816b583d2d
    213/139: d3ce15da33c208e6
    213/140: 5d65145334799160
    213/114: 86a41463ed4caada
  sheet: ccd0bf214820280a
  solvedBy: [model-r18]
  item: b1d43c69b2270db1
  readBy: model-r18
  readOn: 2027-01-09
14-029:
  articles:
    213/129: d017bce694f24318
    213/128: 431270b0a32e7246
    213/130: b00f1414f4965a5b
    213/131: 87c424ae12a6f0e2
  amended:
    213/131: 2025-07-20
  sheet: f35f948a5a023fcc
  solvedBy: [model-s18]
  item: c61785d6bac16b78
  readBy: model-s18
  readOn: 2027-01-09
14-030:
  articles:
    213/168: ac1204d14c655c5d
    213/157: d7c34224939229b2
    213/18: 3aa4ef59f5b82971
  sheet: 4211335aceeb290b
  solvedBy: [model-r18]
  item: 475b15b97ae238d9
  readBy: model-r18
  readOn: 2027-01-09
14-d06:
  articles:
    213/168: ac1204d14c655c5d
    213/153: 572b3bd3c0b1cc37
  item: 6a3df2e5e3bed61b
  readBy: model-18b
  readOn: 2027-01-08
14-d07:
  articles:
    213/168: ac1204d14c655c5d
    213/157: d7c34224939229b2
    213/161: 10ffb59f5528d50f
  item: 80c6d5b08677c6f8
  readBy: model-18b
  readOn: 2027-01-08
14-d08:
  articles:
    213/231: 873ef166b238e4bd
  item: c43158f2e44f407a
  readBy: model-18b
  readOn: 2027-01-08
14-d09:
  articles:
    213/253: 57711becad215fd2
    213/256: 9f5f3cf428ce049c
    6102/82: ea0e13bf35cbcfe3
  item: 17feca8754f31066
  readBy: model-18b
  readOn: 2027-01-08
14-q05:
  articles:
    213/127: 6c625d1fc16f9e51
    213/128: 431270b0a32e7246
    213/130: b00f1414f4965a5b
    213/134: 0c55c4f318d5d42c
    213/135: ffa18c816b583d2d
    213/138: fcb62dc5b3a50f6e
    213/139: d3ce15da33c208e6
    213/140: 5d65145334799160
  item: a2fbc91b0a5ea98b
  readBy: model-18b
  readOn: 2027-01-08
14-q06:
  articles:
    213/142: 49327f9a50ded6d9
    213/144: ed49c4200bde909d
    213/145: b0ee83f967cc3deb
    213/147: 8924c6ebe01be1ed
  item: 27d95b83c6abc636
  readBy: model-18b
  readOn: 2027-01-08
