13-001:
  articles:
    2575/40: d5d7c491a4d934bc
    213/413: 81ca8ef42a7c5ca8
    2577/50: eb91c49856e1101f
  sheet: 5c556b302d20a533
  solvedBy: [model-18a]
  item: 8d4b2a7cfa55231a
  readBy: model-m1
  readOn: 2027-01-09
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
    2709/73: b5de1f3dabfef3ae
  sheet: 0278d0e599b8e171
  solvedBy: [model-18a]
  item: 2fc3fd999a5d30fa
  readBy: model-m1
  readOn: 2027-01-09
13-022:
  articles:
    213/2: d207069c18626d14
    213/1: 7ba111ad1a45ce96
  sheet: 04c5c06044f3f800
  solvedBy: [model-r18]
  item: e20516f4df0562f2
  readBy: model-s18
  readOn: 2027-01-09
13-023:
  articles:
    213/3: 64ae5492271c3a1a
  sheet: 630417c1e63d50df
  solvedBy: [model-r18, model-s18]
  item: 133231a88e19f778
  readBy: model-r18
  readOn: 2027-01-09
13-024:
  articles:
    7338/3: a4fdae73dd223f26
    7338/4: 91d290183eeda3ad
    7338/2: 8bcaf3f55a747052
    7338/1: b1ec620b7b0671c5
  sheet: 6412065229b62907
  solvedBy: [model-audit-c3]
  item: a9ef551d58db89a3
  readBy: model-audit-c3
  readOn: 2027-01-09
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
