05-026:
  articles:
    4721/161: 4043fc87ab4ea932
    4721/162: a2d34bdfca7b6539
    4721/163: 35650371c55a9f7f
  sheet: 522593a2f2dd9a7f
  solvedBy: [model-e2]
  item: 1ba7da1583b6f96e
  readBy: model-e2
  readOn: 2027-01-08
05-027:
  articles:
    4721/164: f0924600bb0bc831
  sheet: 5cdb32ae5cf2fc1e
  solvedBy: [model-04a]
  item: 724a81f07687c3be
  readBy: model-04a
  readOn: 2027-01-08
05-028:
  articles:
    4721/165: 30b53637fd7d8688
  sheet: 322dc8fb89202544
  solvedBy: [model-04a]
  item: 468dece524aa8d4c
  readBy: model-04a
  readOn: 2027-01-08
05-029:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  sheet: 85f414ba10c7a825
  solvedBy: [model-04a]
  item: 0f4eb64c135e707f
  readBy: model-04a
  readOn: 2027-01-08
05-030:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  sheet: 2f8a79daf2391690
  solvedBy: [model-audit-c2]
  item: e5067c08df2f600f
  readBy: model-audit-c2
  readOn: 2027-01-09
05-031:
  articles:
    4721/170: 3d6e30bf1563e2c3
    4721/171: c9251ed1e050416e
  sheet: 9ea1854612b0c3b2
  solvedBy: [model-04a]
  item: 836cae31217ae686
  readBy: model-04a
  readOn: 2027-01-08
05-032:
  articles:
    4721/168: 0ac89bd3f291e2e5
    4721/19: 62183797d62b3944
  sheet: 7eb6311c6c94d0ba
  solvedBy: [model-04a]
  item: 0a96d616248ba9ee
  readBy: model-04a
  readOn: 2027-01-08
05-033:
  articles:
    4721/176: 72ac8f8d1e97cfc8
    4721/174: 41666405fef442dd
    4721/175: d03d2f0ab84b0185
    6100/26: 2e91460e2ee15bb0
  amended:
    4721/175: 2026-06-04
  sheet: a3219d59fdb215ab
  solvedBy: [model-04a]
  item: a31d841c273171ab
  readBy: model-04a
  readOn: 2027-01-08
05-118:
  articles:
    4721/169: df6d4327ece46492
    4721/175: d03d2f0ab84b0185
    6100/26: 2e91460e2ee15bb0
  amended:
    4721/175: 2026-06-04
  sheet: 7beeb221dae3e3cd
  solvedBy: [model-r04]
  item: 1bc46174dbc2853b
  readBy: model-r04
  readOn: 2027-01-09
05-119:
  articles:
    4721/172: 53e6d98e93a5fafc
  sheet: 731c8ad6183040b3
  solvedBy: [model-audit-c2]
  item: 9dbe014538b2da82
  readBy: model-audit-c2
  readOn: 2027-01-09
05-120:
  articles:
    4721/173: 0040b58ca02003a6
    4721/11: 0c36c0425aa3d240
  sheet: 456e9e74d1550c27
  solvedBy: [model-audit-c2]
  item: 6c5363303b949d2e
  readBy: model-audit-c2
  readOn: 2027-01-09
05-121:
  articles:
    4721/178: 8a5728ec6f3a0474
    4721/177: ecafc9252eff2f62
  sheet: eb0001137edd695d
  solvedBy: [model-r04]
  item: 49b3dff42c5fc004
  readBy: model-r04
  readOn: 2027-01-09
05-122:
  articles:
    4721/181: 41b75ccb4699ca72
  sheet: 36f5345ce94e6115
  solvedBy: [model-audit-b2]
  item: 073cafd911a7d9d2
  readBy: model-audit-b2
  readOn: 2027-01-09
05-123:
  articles:
    4721/182: 2ab82619aa1000ea
    4721/183: d2aff08558b0434b
  sheet: c6468440f92c0bf7
  solvedBy: [model-r04]
  item: 42402556800ac645
  readBy: model-r04
  readOn: 2027-01-09
05-124:
  articles:
    4721/184: fc0b5c4f2497a6c8
  sheet: 98cfa9bc796baec1
  solvedBy: [model-r04]
  item: a4a76f1344e4062d
  readBy: model-r04
  readOn: 2027-01-09
05-d12:
  articles:
    4721/161: 4043fc87ab4ea932
  item: 6c08af7845cc4a07
  readBy: model-04b
  readOn: 2027-01-08
05-d13:
  articles:
    4721/162: a2d34bdfca7b6539
  item: 015e90e3e062ddc5
  readBy: model-04b
  readOn: 2027-01-08
05-d14:
  articles:
    4721/164: f0924600bb0bc831
  item: c085eec773133f65
  readBy: model-c1
  readOn: 2027-01-08
05-d15:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  item: 2f5664926937a349
  readBy: model-04b
  readOn: 2027-01-08
05-d16:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  item: 080218ef8aa2c719
  readBy: model-04b
  readOn: 2027-01-08
05-d17:
  articles:
    4721/171: c9251ed1e050416e
    4721/172: 53e6d98e93a5fafc
  item: 40977a756fd6037e
  readBy: model-04b
  readOn: 2027-01-08
05-d18:
  articles:
    4721/178: 8a5728ec6f3a0474
  item: eb5c0b0a19e0e2b1
  readBy: model-04b
  readOn: 2027-01-08
05-q11:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  item: abd01d27c09c8893
  readBy: model-04b
  readOn: 2027-01-08
05-q12:
  articles:
    4721/174: 41666405fef442dd
    4721/176: 72ac8f8d1e97cfc8
    4721/178: 8a5728ec6f3a0474
    6100/26: 2e91460e2ee15bb0
  item: a0f2082bb268f70c
  readBy: model-c1
  readOn: 2027-01-08
05-q40:
  articles:
    4721/166: b7dce3e6de040197
  amended:
    4721/166: 2024-11-14
  item: 646bbe06acd06d6c
  readBy: model-ch1
  readOn: 2027-01-09
