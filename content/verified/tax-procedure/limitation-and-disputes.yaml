14-019:
  articles:
    213/114: 86a41463ed4caada
  sheet: c22bf831bd7bba77
  solvedBy: [model-audit-a4]
  item: 1bcb33233b0a739a
  readBy: model-audit-a4
  readOn: 2027-01-09
14-020:
  articles:
    213/124: da06d90dc20839b7
    213/117: 245724e83be95c23
    213/118: 37750613e06a682b
  sheet: cad03ef41be8d93b
  solvedBy: [model-18a]
  item: d3658c0dff346f2b
  readBy: model-18a
  readOn: 2027-01-08
14-021:
  articles:
    213/Ek 1: b2ada1cd2f39603b
    213/359: e11958d20e3b2a84
  amended:
    213/Ek 1: 2024-07-28
  sheet: f964a14ac3d06833
  solvedBy: [model-18a]
  item: 2fe8aa2f55ffa968
  readBy: model-18a
  readOn: 2027-01-08
14-034:
  articles:
    213/Ek 7: 1bc6ea998315ccc9
    213/Ek 1: b2ada1cd2f39603b
    2577/7: 9e0151d649d9c94f
  amended:
    213/Ek 7: 2024-07-28
    213/Ek 1: 2024-07-28
  sheet: e6b05cd6b246fc0a
  solvedBy: [model-audit-b1]
  item: ff88363a75e99621
  readBy: model-audit-b1
  readOn: 2027-01-09
14-035:
  articles:
    213/125: 3417f4961676418d
    213/117: 245724e83be95c23
    213/120: 4afe3e799ec00d65
    213/126: b9462de0fdf1855c
    213/114: 86a41463ed4caada
  sheet: 5898b0893efcf141
  solvedBy: [model-r18]
  item: 7bbbac21c0cd0da3
  readBy: model-r18
  readOn: 2027-01-09
14-036:
  articles:
    213/378: 59fdb61a0ec5787b
    213/377: 14559fa3cf50caa2
    2577/27: afb3111c8ae13e9c
  sheet: b7f3562d713cb2a1
  solvedBy: [model-r18]
  item: 3410a21a437f353a
  readBy: model-s18
  readOn: 2027-01-09
14-d13:
  articles:
    213/114: 86a41463ed4caada
    213/113: 72ae1e640c9c0d0b
  item: 5731aa43b1fb6844
  readBy: model-18b
  readOn: 2027-01-08
14-d14:
  articles:
    213/Ek 1: b2ada1cd2f39603b
  amended:
    213/Ek 1: 2024-07-28
  item: 59bee849d92d88b0
  readBy: model-18b
  readOn: 2027-01-08
14-d15:
  articles:
    213/Ek 7: 1bc6ea998315ccc9
  amended:
    213/Ek 7: 2024-07-28
  item: c30cb0388738b1d7
  readBy: model-18b
  readOn: 2027-01-08
14-q09:
  articles:
    213/116: 38debb3b074b71d4
    213/117: 245724e83be95c23
    213/118: 37750613e06a682b
    213/120: 4afe3e799ec00d65
    213/121: 9e817f8aee835483
    213/122: eeb891f197cad8f6
    213/124: da06d90dc20839b7
    213/126: b9462de0fdf1855c
    213/114: 86a41463ed4caada
  item: 684f815e583430ca
  readBy: model-audit-a4
  readOn: 2027-01-09
14-q10:
  articles:
    213/Ek 1: b2ada1cd2f39603b
    213/Ek 6: fac41b2992a00398
    213/Ek 7: 1bc6ea998315ccc9
    213/Ek 9: 58866090d17b4b37
    213/Ek 11: 3f6571e22330cbf6
  amended:
    213/Ek 1: 2024-07-28
    213/Ek 7: 2024-07-28
    213/Ek 9: 2024-07-28
    213/Ek 11: 2024-07-28
  item: edbe2383906e50af
  readBy: model-18b
  readOn: 2027-01-08
14-q11:
  articles:
    213/Ek 1: b2ada1cd2f39603b
    213/Ek 11: 3f6571e22330cbf6
    213/Ek 9: 58866090d17b4b37
    213/376: c9101c8599053e68
    213/Geçici 35: e666feed5f436401
  amended:
    213/Ek 1: 2024-07-28
    213/Ek 11: 2024-07-28
    213/Ek 9: 2024-07-28
    213/376: 2024-07-28
    213/Geçici 35: 2024-07-28
  item: 9db8894ab8fdd4fe
  readBy: model-ch2
  readOn: 2027-01-09
