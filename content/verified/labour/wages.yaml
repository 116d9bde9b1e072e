12-008:
  articles:
    4857/32: d8c6a1fff5f55c81
  sheet: eb9043e953499f83
  solvedBy: [model-17b]
  item: 8c4e761aa8006197
  readBy: model-17b
  readOn: 2027-01-08
12-009:
  articles:
    4857/34: 6d954fb8ef73bf68
  sheet: 49843a336884f814
  solvedBy: [model-17a]
  item: 7694e4175404695e
  readBy: model-17a
  readOn: 2027-01-08
12-010:
  articles:
    4857/38: 1edd3229929b73f9
  sheet: b0095501b7c26c69
  solvedBy: [model-17a]
  item: a372ffbe0b32ae71
  readBy: model-17a
  readOn: 2027-01-08
12-045:
  articles:
    4857/40: c5c5defda5a014f9
    4857/46: ace3efcf600af8e4
    4857/24: a488f87d5baacc64
  amended:
    4857/46: 2025-07-10
  sheet: dd899d2276eafd4d
  solvedBy: [model-r17]
  item: 52f9c566809aeafb
  readBy: model-s17
  readOn: 2027-01-09
12-046:
  articles:
    4857/Ek 3: ea08a7c446ebeae4
    4857/Geçici 8: 25fefa6a6e2ffec5
    4857/59: 0c996b5ea74c7938
  sheet: 26ac2519029f8cc2
  solvedBy: [model-r17]
  item: f5ace91227274aba
  readBy: model-r17
  readOn: 2027-01-09
12-047:
  articles:
    4857/39: 1cfa3d3a6ecaf6ef
    4857/4: 61605e0be1daf102
  sheet: ca07317456d7c567
  solvedBy: [model-r17]
  item: dc2773341baa1c50
  readBy: model-r17
  readOn: 2027-01-09
12-d06:
  articles:
    4857/34: 6d954fb8ef73bf68
  item: 84de4aed8070608f
  readBy: model-17b
  readOn: 2027-01-08
12-d07:
  articles:
    4857/32: d8c6a1fff5f55c81
    6098/149: cbeb5e94a13166b3
    4857/Ek 3: ea08a7c446ebeae4
    4857/59: 0c996b5ea74c7938
  item: 01e428dc960cef4a
  readBy: model-17b
  readOn: 2027-01-08
12-q05:
  articles:
    4857/32: d8c6a1fff5f55c81
    4857/35: d27e4d9aa9ad8a45
    4857/38: 1edd3229929b73f9
  item: a2d77c5def3f73ec
  readBy: model-17b
  readOn: 2027-01-08
12-q06:
  articles:
    4857/34: 6d954fb8ef73bf68
    4857/24: a488f87d5baacc64
  item: 8cda6290c0dcbcee
  readBy: model-17b
  readOn: 2027-01-08
