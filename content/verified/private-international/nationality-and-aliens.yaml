19-018:
  articles:
    5901/7: dc1c95690b3e9847
    5901/8: bc1790eb43d90d2c
  sheet: 703fcc2ff7ecd9f8
  solvedBy: [model-19a]
  item: bf47e0c499e00a31
  readBy: model-19a
  readOn: 2027-01-08
19-019:
  articles:
    5901/32: 5803dd7828c235a6
    5901/31: e264de903584e362
    5901/33: f38a4da7c0f34f74
    5901/30: 48a94442e977c154
  sheet: 23ec833ffb4e82a1
  solvedBy: [model-19a]
  item: 9976734e65ba0dde
  readBy: model-19a
  readOn: 2027-01-08
19-020:
  articles:
    6458/62: 4ce43270ebb96f4d
    6458/61: f5330f2ebe00d840
    6458/63: 70f985f55f8c8d11
    6458/91: 415d312c0f735987
    6458/3: b999b95fa1e31dcf
  sheet: 7deb6b2cc27dcf74
  solvedBy: [model-19a]
  item: 1e056f467f309f61
  readBy: model-m6
  readOn: 2027-01-09
19-021:
  articles:
    6458/53: 9198043f2585e618
  amended:
    6458/53: 2024-11-21
  sheet: faaebf9c71dae174
  solvedBy: [model-e5]
  item: 06e1586ef9f32c24
  readBy: model-m6
  readOn: 2027-01-09
19-033:
  articles:
    5901/16: e298bae7395d78b4
    5901/10: 70995e115235ed2a
  sheet: 5b1b2b49bffc2190
  solvedBy: [model-r19]
  item: 476b9a029358bade
  readBy: model-r19
  readOn: 2027-01-09
19-034:
  articles:
    5901/27: cd8d45f57db5734a
    5901/28: 109677528f8e70b3
  sheet: e1bbf240bcbe3879
  solvedBy: [model-r19]
  item: 5a0a262f01935a3e
  readBy: model-s19
  readOn: 2027-01-09
19-035:
  articles:
    5901/29: 5de4954d0fc5cac0
  sheet: 67b34a6d350c3cd1
  solvedBy: [model-r19]
  item: 09f7a2eda799f487
  readBy: model-r19
  readOn: 2027-01-09
19-036:
  articles:
    6458/28: a25ccbedc104f6f3
    6458/42: 925701a753149df4
  sheet: 2796f178e0ee3ee3
  solvedBy: [model-r19]
  item: a4c724ca0adbafc8
  readBy: model-s19
  readOn: 2027-01-09
19-d02:
  articles:
    6458/53: 9198043f2585e618
  amended:
    6458/53: 2024-11-21
  item: 914129afbe6a6d64
  readBy: model-19b
  readOn: 2027-01-08
19-d03:
  articles:
    6458/57: 90d84ac7448229e8
  item: 8f552164be70c8be
  readBy: model-19b
  readOn: 2027-01-08
19-d04:
  articles:
    5901/11: 3ae73c4a2bd3c360
    5901/15: c51d394541ff9acc
    5901/10: 70995e115235ed2a
  item: a9a215fa97b8bcdb
  readBy: model-19b
  readOn: 2027-01-08
19-d05:
  articles:
    5901/16: e298bae7395d78b4
  item: 6b75a0172ae03727
  readBy: model-19b
  readOn: 2027-01-08
19-d06:
  articles:
    5901/21: 243fdc998560c14d
    5901/13: 138fe2128c3ed848
  item: ae7cbb94cd0506a3
  readBy: model-19b
  readOn: 2027-01-08
19-q07:
  articles:
    5901/25: 852e87151f837f60
    5901/26: 100cb51931596d79
    5901/27: cd8d45f57db5734a
    5901/29: 5de4954d0fc5cac0
    5901/30: 48a94442e977c154
    5901/31: e264de903584e362
    5901/32: 5803dd7828c235a6
  item: 5290a7d04388af5f
  readBy: model-19b
  readOn: 2027-01-08
19-q08:
  articles:
    6458/61: f5330f2ebe00d840
    6458/62: 4ce43270ebb96f4d
    6458/63: 70f985f55f8c8d11
    6458/3: b999b95fa1e31dcf
    6458/91: 415d312c0f735987
  item: bce958d996e53ba3
  readBy: model-c3
  readOn: 2027-01-08
