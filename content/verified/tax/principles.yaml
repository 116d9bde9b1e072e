13-001:
  articles:
    2575/40: d5d7c491a4d934bc
    213/413: 81ca8ef42a7c5ca8
  sheet: 5c556b302d20a533
  solvedBy: [model-18a]
  item: fc9995efabb3549d
  readBy: model-18a
  readOn: 2027-01-08
13-002:
  articles:
    2709/73: b5de1f3dabfef3ae
  sheet: 328b2485b46cedaf
  solvedBy: [model-18a]
  item: 283e78dd9f0cc213
  readBy: model-18a
  readOn: 2027-01-08
13-003:
  articles:
    213/3: 64ae5492271c3a1a
  sheet: 7e9338d71865326d
  solvedBy: [model-18a]
  item: cf1b0ef22fd74d00
  readBy: model-18a
  readOn: 2027-01-08
13-004:
  articles:
    213/3: 64ae5492271c3a1a
    7338/1: b1ec620b7b0671c5
    2709/73: b5de1f3dabfef3ae
  sheet: 0278d0e599b8e171
  solvedBy: [model-18a]
  item: dbea4231cc27b251
  readBy: model-18a
  readOn: 2027-01-08
13-q01:
  articles:
    2709/73: b5de1f3dabfef3ae
    2575/40: d5d7c491a4d934bc
    213/413: 81ca8ef42a7c5ca8
    213/369: 69e141bb19d299da
  item: daae553f709ea608
  readBy: model-18b
  readOn: 2027-01-08
13-q02:
  articles:
    213/3: 64ae5492271c3a1a
    2709/73: b5de1f3dabfef3ae
  item: efe660029eb26fcc
  readBy: model-18b
  readOn: 2027-01-08
