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
  amended:
    7036/3: 2025-06-03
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
  sheet: 1533fc45ad2c601d
  solvedBy: [model-audit-a4]
  item: 7bb93e67f91a2327
  readBy: model-m2
  readOn: 2027-01-09
12-059:
  articles:
    4857/19: 55d1d1c38cb7728c
    4857/25: 6398a7ebeba715c0
  sheet: eb1f6b872a2a170c
  solvedBy: [model-r17]
  item: b4f23eed82a8c7b2
  readBy: model-r17
  readOn: 2027-01-09
12-060:
  articles:
    7036/6: d9e16463aa8598d0
  sheet: 8bf3cc119087de3c
  solvedBy: [model-r17]
  item: 6661d79e55731e07
  readBy: model-r17
  readOn: 2027-01-09
12-061:
  articles:
    7036/8: 4f60c9b4874458c6
    6356/43: 99c434f7542473f9
    6356/24: 9600932e50ea3229
    6356/53: 8f298d7daa63272f
  sheet: 5a86a96dbc89494f
  solvedBy: [model-r17]
  item: 0f85745133b57773
  readBy: model-r17
  readOn: 2027-01-09
12-d16:
  articles:
    4857/20: a663f0c08c142267
  item: 71c2b270cf43aedc
  readBy: model-17b
  readOn: 2027-01-08
12-d17:
  articles:
    4857/20: a663f0c08c142267
  item: c5bba64cda85d8a4
  readBy: model-17b
  readOn: 2027-01-08
12-d18:
  articles:
    4857/21: d117a51ae7adae3c
  item: 7d528c78728902d5
  readBy: model-17b
  readOn: 2027-01-08
12-d19:
  articles:
    4857/22: 66294b02f4d1e037
  item: eb198d1316e2bdaa
  readBy: model-17b
  readOn: 2027-01-08
12-q11:
  articles:
    4857/18: f111f515cd5a62d9
    4857/19: 55d1d1c38cb7728c
  item: bf49bc0f4507e65c
  readBy: model-17b
  readOn: 2027-01-08
12-q12:
  articles:
    4857/20: a663f0c08c142267
    4857/21: d117a51ae7adae3c
    7036/3: a9367f047181768c
    7036/8: 4f60c9b4874458c6
  amended:
    7036/3: 2025-06-03
  item: b42e77104e62f093
  readBy: model-m2
  readOn: 2027-01-09
