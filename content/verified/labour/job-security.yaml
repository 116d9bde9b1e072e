12-023:
  articles:
    4857/18: f111f515cd5a62d9
  sheet: e21e19b7996d80c5
  solvedBy: [model-17a]
  item: 015b12e3d248bf5d
  readBy: model-17a
  readOn: 2027-01-08
12-024:
  articles:
    4857/20: a663f0c08c142267
    6100/92: f1eafc8ec71a2a90
    7036/3: a9367f047181768c
  sheet: 32f20f4a79f6c4d8
  solvedBy: [model-17a]
  item: 037198b757a334d3
  readBy: model-17a
  readOn: 2027-01-08
12-025:
  articles:
    4857/21: d117a51ae7adae3c
  sheet: d1f8dd38fd6e1049
  solvedBy: [model-17a]
  item: 2abc886ff4b80bf7
  readBy: model-17a
  readOn: 2027-01-08
12-026:
  articles:
    4857/22: 66294b02f4d1e037
  sheet: e4dc4ee43793c958
  solvedBy: [model-17a]
  item: 3cb313049f97577a
  readBy: model-17a
  readOn: 2027-01-08
