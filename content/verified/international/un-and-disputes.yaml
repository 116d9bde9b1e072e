18-015:
  articles:
    un-charter/27: 76c6b95ae9a2ddf9
  sheet: bf201f9773892b47
  solvedBy: [model-23a, model-23b]
  item: b63dd383f91ed72a
  readBy: model-m6
  readOn: 2027-01-09
18-016:
  articles:
    un-charter/18: 290d8471c1698782
  sheet: fef5dccb19b9e6ed
  solvedBy: [model-audit-a6, model-s19]
  item: ce2c8da9ec32f925
  readBy: model-m6
  readOn: 2027-01-09
18-017:
  articles:
    un-charter/51: 89e555fee43e2a1d
  sheet: 9b99b584351a5968
  solvedBy: [model-23a]
  item: 6bb7d0ecbd66467f
  readBy: model-m6
  readOn: 2027-01-09
18-018:
  articles:
    un-charter/42: e832698856b26d1e
    un-charter/41: d2a4318a0545d18e
  sheet: d4313512db8113c3
  solvedBy: [model-23a]
  item: 5979f0faefd2ffbc
  readBy: model-23b
  readOn: 2027-01-08
18-019:
  articles:
    un-charter/33: 27cae4c33fbd2296
  sheet: 5e5b36d3664e4469
  solvedBy: [model-audit-a6, model-s19]
  item: 2b27860594d35422
  readBy: model-audit-a6
  readOn: 2027-01-09
18-020:
  articles:
    icj-statute/36: 58a9dbe26339ac4d
    icj-statute/34: ab59e5d4caf1cd3f
    un-charter/96: 26ff5b86ba626520
  sheet: 03125bf1d8d3a73b
  solvedBy: [model-23a]
  item: 469734b99cf7c97f
  readBy: model-23a
  readOn: 2027-01-08
18-021:
  articles:
    icj-statute/31: d74385df59472dbe
  sheet: d0c0ffbe9f8af311
  solvedBy: [model-23a]
  item: 99cca118e6a47704
  readBy: model-23a
  readOn: 2027-01-08
18-033:
  articles:
    un-charter/23: dd8df963ff8bdc9f
  sheet: c4020b95b57d5ed0
  solvedBy: [model-r19]
  item: 942d4a8711ba79e5
  readBy: model-r19
  readOn: 2027-01-09
18-034:
  articles:
    un-charter/94: 15a36027f8f75ff1
    icj-statute/60: 52a8f88db5440489
    icj-statute/59: 50f0b218abba0f7f
  sheet: 93941bde0a651e33
  solvedBy: [model-r19]
  item: 240b014c1f96c403
  readBy: model-r19
  readOn: 2027-01-09
18-035:
  articles:
    un-charter/97: 163722ed5f22c694
    un-charter/6: b2f4fa4c66ac3a28
    un-charter/17: 5a50e4ae8accd73f
  sheet: 20c12c2163808f2b
  solvedBy: [model-r19]
  item: cac3d6d3ce2e1539
  readBy: model-r19
  readOn: 2027-01-09
18-036:
  articles:
    icj-statute/10: 25938aa6bbb8e83a
  sheet: b3bde7b05131e1ed
  solvedBy: [model-r19]
  item: c26a6790f1d0ef77
  readBy: model-r19
  readOn: 2027-01-09
18-q07:
  articles:
    un-charter/23: dd8df963ff8bdc9f
    un-charter/27: 76c6b95ae9a2ddf9
    un-charter/39: 2cf9c448be9ec790
    un-charter/41: d2a4318a0545d18e
    un-charter/42: e832698856b26d1e
    un-charter/51: 89e555fee43e2a1d
    icj-statute/10: 25938aa6bbb8e83a
  item: 51df08c3017cd43c
  readBy: model-m6
  readOn: 2027-01-09
18-q08:
  articles:
    icj-statute/34: ab59e5d4caf1cd3f
    icj-statute/36: 58a9dbe26339ac4d
    icj-statute/3: 1e33f8f191c60415
    icj-statute/4: 4ce2957e3c0a62cb
    icj-statute/13: 069722d04a59ba82
    icj-statute/31: d74385df59472dbe
    icj-statute/59: 50f0b218abba0f7f
    icj-statute/60: 52a8f88db5440489
    icj-statute/61: 5aa9e920f37d0f7c
    un-charter/96: 26ff5b86ba626520
  item: 6ed93235763c12a8
  readBy: model-23b
  readOn: 2027-01-08
