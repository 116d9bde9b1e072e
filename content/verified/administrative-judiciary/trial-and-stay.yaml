04-015:
  articles:
    2577/17: 78dca0374cc74ec8
  sheet: 1073117ef6e557ae
  solvedBy: [model-02a]
  item: 253929dcffc35e37
  readBy: model-02a
  readOn: 2027-01-08
04-016:
  articles:
    2577/20/A: 3cd0e40a24476b77
    2577/16: 736666bf6126a898
    2577/27: afb3111c8ae13e9c
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/45: 2026-07-16
  sheet: a5143e41fce2bbdb
  solvedBy: [model-02a]
  item: 1c75243b69ed2341
  readBy: model-m1
  readOn: 2027-01-09
04-017:
  articles:
    2577/27: afb3111c8ae13e9c
  sheet: c2272f45362c4c31
  solvedBy: [model-e1]
  item: cd9359a10a6b2507
  readBy: model-m1
  readOn: 2027-01-09
04-018:
  articles:
    2577/28: 4ab24628c1978185
    2577/52: aea1129745de37a7
  amended:
    2577/28: 2026-07-02
  sheet: c2a2974759858b7f
  solvedBy: [model-02a]
  item: 79670f9797356f73
  readBy: model-02a
  readOn: 2027-01-08
04-031:
  articles:
    2577/20: ff87fac57a451a97
  sheet: 2d6cd8be676e1edb
  solvedBy: [model-r02]
  item: 318b9b81e22c61eb
  readBy: model-r02
  readOn: 2027-01-09
04-032:
  articles:
    2577/20/B: f54baa6089fc46a5
    2577/8: b051455713dbe951
  sheet: edd37c73f108389e
  solvedBy: [model-r02]
  item: 4ba6fd018d287b75
  readBy: model-r02
  readOn: 2027-01-09
04-033:
  articles:
    2577/26: 40e89459cc0e7f14
  sheet: 8dde511f328f8b26
  solvedBy: [model-audit-b1]
  item: cee9c17b130cd1fb
  readBy: model-audit-b1
  readOn: 2027-01-09
04-034:
  articles:
    2577/31: 4595e5d67e8ad92d
  sheet: 05ff4caa5b90af36
  solvedBy: [model-r02]
  item: f9f0a7a67d5928eb
  readBy: model-r02
  readOn: 2027-01-09
04-d14:
  articles:
    2577/27: afb3111c8ae13e9c
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
  item: 7915882b64cc835e
  readBy: model-02b
  readOn: 2027-01-08
04-d15:
  articles:
    2577/28: 4ab24628c1978185
  amended:
    2577/28: 2026-07-02
  item: 242c365f4e6dcb89
  readBy: model-c1
  readOn: 2027-01-08
04-d16:
  articles:
    2577/20/A: 3cd0e40a24476b77
    2577/7: 9e0151d649d9c94f
  item: 04cb8244432d6682
  readBy: model-02b
  readOn: 2027-01-08
04-d17:
  articles:
    2577/20/B: f54baa6089fc46a5
    2577/8: b051455713dbe951
  item: 0f3252bcbce5f805
  readBy: model-audit-c1
  readOn: 2027-01-09
04-d18:
  articles:
    2577/20/A: 3cd0e40a24476b77
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/45: 2026-07-16
  item: 1ee6550d1b4ef640
  readBy: model-02b
  readOn: 2027-01-08
04-q07:
  articles:
    2577/27: afb3111c8ae13e9c
  item: 44629aae977c4665
  readBy: model-02b
  readOn: 2027-01-08
04-q08:
  articles:
    2577/20/A: 3cd0e40a24476b77
    2577/11: ba517e8874888b78
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/45: 2026-07-16
  item: 518c8b3efb60e4e7
  readBy: model-02b
  readOn: 2027-01-08
