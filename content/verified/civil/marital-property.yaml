05-034:
  articles:
    4721/194: 0e16ddff9636c141
  sheet: a39171f40ee3bbb4
  solvedBy: [model-05a]
  item: 511cb3044092efbe
  readBy: model-05a
  readOn: 2027-01-08
05-035:
  articles:
    4721/220: 1eb0bff6843e7552
    4721/219: 5241fc9bf4e1ddbb
    4721/221: 3f7594675ff449fd
    4721/202: 3b1fd715b61a0863
  sheet: b60b266b406c43c4
  solvedBy: [model-05a]
  item: 19cce8b7105f633a
  readBy: model-05a
  readOn: 2027-01-08
05-036:
  articles:
    4721/227: ad6da35aaa3ce76b
    4721/231: 36cda31f9c01663b
    4721/236: 9f79ee4c1911cadd
    4721/235: 66d48d151d4ee1b3
    4721/219: 5241fc9bf4e1ddbb
    4721/220: 1eb0bff6843e7552
  sheet: d93cdbfe772f273a
  solvedBy: [model-05a]
  item: 2563377b31474aae
  readBy: model-05a
  readOn: 2027-01-08
05-037:
  articles:
    4721/205: 43812f8fe879c803
    4721/204: 330c27aa42caf230
    4721/203: 78811cb1639e2307
    4721/462: 86470195c971484b
    4721/463: 7a58c4c447fab3f6
  sheet: 15043a456a9f19cb
  solvedBy: [model-05a]
  item: 42ccd57fc588a783
  readBy: model-05b
  readOn: 2027-01-08
05-038:
  articles:
    4721/209: caca19bcb18ffb08
    4721/211: ed0bf453b94bccb1
  sheet: ee5bd539a70161e9
  solvedBy: [model-05a]
  item: c8df9bfcd19d0c9c
  readBy: model-05a
  readOn: 2027-01-08
05-125:
  articles:
    4721/189: d8679128c1e7c8fb
    4721/188: 2da8cdcd24732396
  sheet: 9257feb994ad9992
  solvedBy: [model-audit-b2]
  item: 3624057dd5806525
  readBy: model-audit-b2
  readOn: 2027-01-09
05-126:
  articles:
    4721/229: c4c82503964eef7a
    4721/225: 58cce791f7b1f735
    4721/231: 36cda31f9c01663b
    4721/236: 9f79ee4c1911cadd
  sheet: fe537291eb457267
  solvedBy: [model-audit-b2]
  item: 4a9f6ec09ac30bfc
  readBy: model-audit-b2
  readOn: 2027-01-09
05-127:
  articles:
    4721/206: 9fedd07f641b69cd
    4721/207: 439cbd0ca88b1762
    4721/225: 58cce791f7b1f735
    4721/212: 5e7e7944b786ad51
    4721/208: 6270ac8c568dea8a
  sheet: a06c109eff1d42dd
  solvedBy: [model-r05]
  item: 801899db09a06031
  readBy: model-r05
  readOn: 2027-01-09
05-128:
  articles:
    4721/222: 91506e8e7893a3e0
  sheet: 3763d43cc35d878e
  solvedBy: [model-r05]
  item: 04d93bd8b954e437
  readBy: model-r05
  readOn: 2027-01-09
05-129:
  articles:
    4721/240: eae1316e5d08c66c
    4721/652: f74d44c5ed8bbe0f
  sheet: 38d86e0b99d84cd0
  solvedBy: [model-r05]
  item: 3dc45d6b5da7a188
  readBy: model-r05
  readOn: 2027-01-09
05-d19:
  articles:
    4721/229: c4c82503964eef7a
  item: 3dcd25afc5288f24
  readBy: model-audit-c2
  readOn: 2027-01-09
05-d20:
  articles:
    4721/241: 4d5dd62e55e13f4f
  item: a9fc118cf1569a3c
  readBy: model-c2
  readOn: 2027-01-08
05-q13:
  articles:
    4721/194: 0e16ddff9636c141
    4721/652: f74d44c5ed8bbe0f
  item: 2adb1e65bb9c2f6d
  readBy: model-05b
  readOn: 2027-01-08
05-q14:
  articles:
    4721/202: 3b1fd715b61a0863
    4721/219: 5241fc9bf4e1ddbb
    4721/220: 1eb0bff6843e7552
    4721/221: 3f7594675ff449fd
    4721/222: 91506e8e7893a3e0
    4721/225: 58cce791f7b1f735
    4721/236: 9f79ee4c1911cadd
    4721/237: 04877b6e1d77e056
  item: 7d9a21ab390a2994
  readBy: model-05b
  readOn: 2027-01-08
