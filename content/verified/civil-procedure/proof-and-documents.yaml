08-046:
  articles:
    6100/196: b4429d97d359789e
  sheet: 9c0be574b39c56f2
  solvedBy: [model-12a]
  item: e2888be323b2cab8
  readBy: model-12a
  readOn: 2027-01-08
08-047:
  articles:
    6100/193: 17fec106efc2e17a
  sheet: 47de0b2bb2a4324d
  solvedBy: [model-audit-c5]
  item: 509a12cd55bda7e8
  readBy: model-audit-c5
  readOn: 2027-01-09
08-048:
  articles:
    6100/206: 9f519767bba7c4d2
  sheet: 7a22173570d442a1
  solvedBy: [model-12a]
  item: ac2a5ee13a6a2c39
  readBy: model-12a
  readOn: 2027-01-08
08-049:
  articles:
    6100/208: 5e73aa28d45ceca6
    6100/209: 180d0b7bd22cdf28
    1512/82: ccc410c042e773b4
  sheet: 66326644d0e99df2
  solvedBy: [model-12a]
  item: 8916cd9279972eeb
  readBy: model-12a
  readOn: 2027-01-08
08-050:
  articles:
    6100/203: 4ea0ddf2eaba8e40
    6100/202: e92f10a0a524c024
    6100/200: e4eb552c97151fab
  sheet: df610f68c41e92b9
  solvedBy: [model-12a]
  item: 27943cf86f7a01ee
  readBy: model-12a
  readOn: 2027-01-08
08-051:
  articles:
    6100/222: 06660cda8f1c069c
  sheet: 67538beda2f228e5
  solvedBy: [model-e3]
  item: b6778a5feb886d50
  readBy: model-e3
  readOn: 2027-01-08
08-052:
  articles:
    6100/188: 1c0532e61ba4a9ba
    6100/190: 044a9d231b4d12e7
    6100/74: 159eda7f84b8b5a0
  sheet: 5b259b73d98609ad
  solvedBy: [model-12a]
  item: 3791f8c8a38a9296
  readBy: model-12a
  readOn: 2027-01-08
08-117:
  articles:
    6100/201: 10b639d529210d45
    6100/203: 4ea0ddf2eaba8e40
  sheet: b56fa47fa3ef1ddb
  solvedBy: [model-r12]
  item: b2b175713ee19a6a
  readBy: model-r12
  readOn: 2027-01-09
08-118:
  articles:
    6100/220: 997dbb4c2baf147f
    6100/221: 5029a6b535e37279
  sheet: 94d3c3708d4cba36
  solvedBy: [model-s12]
  item: 182f5623c03ecdfb
  readBy: model-s12
  readOn: 2027-01-09
08-119:
  articles:
    6100/211: a871b6c168dd22eb
    6100/208: 5e73aa28d45ceca6
  sheet: f8cd67488697f958
  solvedBy: [model-r12]
  item: 6d31220a0e6e57f0
  readBy: model-r12
  readOn: 2027-01-09
08-120:
  articles:
    6100/214: b5da39b5f092f1cf
  sheet: a7a6de8c87bfbb3c
  solvedBy: [model-r12]
  item: a9479153a83ddd33
  readBy: model-r12
  readOn: 2027-01-09
08-121:
  articles:
    6100/205: c2d44e7a257c9cfe
    6100/199: 3e7658ecf62b3d4a
    6100/210: 94a18c11c70fe0dd
    6100/219: a1d43beeb3ce52e8
  sheet: 765a2164292770f8
  solvedBy: [model-audit-b4]
  item: 9b8656a269c5dbcc
  readBy: model-audit-b4
  readOn: 2027-01-09
08-122:
  articles:
    6100/191: b0c5f3d8f51b8ddf
    6100/190: 044a9d231b4d12e7
  sheet: 202deb21f8ffeef4
  solvedBy: [model-r12]
  item: c8a0ab4805b5ab8d
  readBy: model-r12
  readOn: 2027-01-09
08-d19:
  articles:
    6100/208: 5e73aa28d45ceca6
  item: b1ceff23338b107d
  readBy: model-12b
  readOn: 2027-01-08
08-q19:
  articles:
    6100/200: e4eb552c97151fab
    6100/201: 10b639d529210d45
    6100/202: e92f10a0a524c024
    6100/203: 4ea0ddf2eaba8e40
  item: 245d897f86846a43
  readBy: model-c2
  readOn: 2027-01-08
08-q20:
  articles:
    6100/193: 17fec106efc2e17a
  item: 884c933d9a77adfe
  readBy: model-12b
  readOn: 2027-01-08
