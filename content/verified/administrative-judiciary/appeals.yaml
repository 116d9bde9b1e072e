04-019:
  articles:
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/45: 2026-07-16
  sheet: 4be39b28caf10ade
  solvedBy: [model-02a]
  item: 1bdc43718af524aa
  readBy: model-02a
  readOn: 2027-01-08
04-020:
  articles:
    2577/46: 050c54e40dbcb3a4
    2576/7: e4d8ef153e1fc4c6
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/46: 2026-07-16
    2576/7: 2026-07-16
    2577/45: 2026-07-16
  sheet: 0e300c90caaeef81
  solvedBy: [model-audit-a1]
  item: 421fd473c4d8dd68
  readBy: model-audit-a1
  readOn: 2027-01-09
04-021:
  articles:
    2577/51: 1d2f4fb0a9974980
  sheet: d0bd534afda78ba5
  solvedBy: [model-02a]
  item: 52b661dde20781b6
  readBy: model-02b
  readOn: 2027-01-08
04-035:
  articles:
    2577/49: f6757bb87bd05aa2
    2577/50: eb91c49856e1101f
  sheet: 017ff091b79980e8
  solvedBy: [model-r02]
  item: e7a2aae4342a1ed7
  readBy: model-r02
  readOn: 2027-01-09
04-036:
  articles:
    2577/53: 2664fe3af7128cad
  sheet: edeea1504f5843dd
  solvedBy: [model-r02]
  item: 670390e8dffdb920
  readBy: model-r02
  readOn: 2027-01-09
04-d19:
  articles:
    2577/45: 39c391f2ed1c34b8
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
  amended:
    2577/45: 2026-07-16
  item: 4560c139cde7191c
  readBy: model-audit-c1
  readOn: 2027-01-09
04-d20:
  articles:
    2577/46: 050c54e40dbcb3a4
    2577/48: 45537949506e26b7
  amended:
    2577/46: 2026-07-16
  item: d1e61c26de456b17
  readBy: model-02b
  readOn: 2027-01-08
04-d21:
  articles:
    2577/53: 2664fe3af7128cad
  item: 27022e2c9cd2a4d5
  readBy: model-audit-a1
  readOn: 2027-01-09
04-d22:
  articles:
    2577/48: 45537949506e26b7
  item: ad93bc03d6c38f67
  readBy: model-02b
  readOn: 2027-01-08
04-q09:
  articles:
    2577/45: 39c391f2ed1c34b8
    2577/20/B: f54baa6089fc46a5
  amended:
    2577/45: 2026-07-16
  item: 36721b09bfd8bf78
  readBy: model-c1
  readOn: 2027-01-08
04-q10:
  articles:
    2577/46: 050c54e40dbcb3a4
    2577/49: f6757bb87bd05aa2
    2577/50: eb91c49856e1101f
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
    2575/25: e27a3272ba9cdf05
  amended:
    2577/46: 2026-07-16
  item: a831c390c65e22be
  readBy: model-02b
  readOn: 2027-01-08
04-q11:
  articles:
    2577/46: 050c54e40dbcb3a4
  amended:
    2577/46: 2026-07-16
  item: 5b8831cd3b9f890f
  readBy: model-s02
  readOn: 2027-01-09
04-q12:
  articles:
    2577/45: 39c391f2ed1c34b8
  amended:
    2577/45: 2026-07-16
  item: c52f4c4e16c68375
  readBy: model-ch2
  readOn: 2027-01-09
04-q13:
  articles:
    2577/Ek 1: 62a1bd0ef46eebbc
  amended:
    2577/Ek 1: 2025-06-04
  item: 8b41d7469645b28c
  readBy: model-ch2
  readOn: 2027-01-09
