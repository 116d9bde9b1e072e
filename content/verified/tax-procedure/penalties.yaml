14-015:
  articles:
    213/344: 73d0765f687d0c93
    213/359: e11958d20e3b2a84
    213/341: ddee6552de6bd00b
  amended:
    213/344: 2024-07-28
  sheet: fc9c2818ede11f4e
  solvedBy: [model-18a]
  item: 8bc9d118c022f4bb
  readBy: model-18a
  readOn: 2027-01-08
14-016:
  articles:
    213/339: f22cd2c365438026
    213/344: 73d0765f687d0c93
  amended:
    213/344: 2024-07-28
  sheet: 7d568dac89cfd5ff
  solvedBy: [model-18a]
  item: 2083e79527e3c3a7
  readBy: model-18a
  readOn: 2027-01-08
14-017:
  articles:
    213/371: 626b372ca8dbdc71
  sheet: dcaaed2d2da7c662
  solvedBy: [model-audit-c3]
  item: b7b387c7ceb33402
  readBy: model-audit-c3
  readOn: 2027-01-09
14-018:
  articles:
    213/367: 443a90ed19c8c1ca
    213/359: e11958d20e3b2a84
  sheet: 09f2c845c4daaf09
  solvedBy: [model-e1]
  item: 9324303a5c2f17a2
  readBy: model-e1
  readOn: 2027-01-08
14-031:
  articles:
    213/336: 624875b2dec2625a
    213/353: 4d19e34dbb400ac7
    213/337: 74eb50048c2caedd
  amended:
    213/353: 2024-07-28
  sheet: 61dd582c9eb2563f
  solvedBy: [model-r18]
  item: eab1ea95a587170b
  readBy: model-r18
  readOn: 2027-01-09
14-032:
  articles:
    213/376: c9101c8599053e68
    213/Ek 1: b2ada1cd2f39603b
  amended:
    213/376: 2024-07-28
    213/Ek 1: 2024-07-28
  sheet: 98ff45e78ea942e6
  solvedBy: [model-r18]
  item: 1eb2074b298043b0
  readBy: model-s18
  readOn: 2027-01-09
14-033:
  articles:
    213/374: a9a45d7b97a03a14
    213/352: cb60d1f1ceb3797f
    213/353: 4d19e34dbb400ac7
  amended:
    213/352: 2024-07-28
    213/353: 2024-07-28
  sheet: e3dbe20db0be009d
  solvedBy: [model-r18]
  item: c8a8d1942e4f52a5
  readBy: model-m1
  readOn: 2027-01-09
14-d10:
  articles:
    213/371: 626b372ca8dbdc71
  item: 56b8f053f1006122
  readBy: model-18b
  readOn: 2027-01-08
14-d11:
  articles:
    213/376: c9101c8599053e68
    213/Ek 1: b2ada1cd2f39603b
  amended:
    213/376: 2024-07-28
    213/Ek 1: 2024-07-28
  item: d8d847ed04bfd134
  readBy: model-c3
  readOn: 2027-01-08
14-d12:
  articles:
    213/374: a9a45d7b97a03a14
  item: be66e8fa2bdd80e5
  readBy: model-m1
  readOn: 2027-01-09
14-q07:
  articles:
    213/341: ddee6552de6bd00b
    213/344: 73d0765f687d0c93
    213/336: 624875b2dec2625a
    213/339: f22cd2c365438026
    213/374: a9a45d7b97a03a14
  amended:
    213/344: 2024-07-28
  item: 169a2b3875607cf9
  readBy: model-audit-a4
  readOn: 2027-01-09
14-q08:
  articles:
    213/371: 626b372ca8dbdc71
    213/359: e11958d20e3b2a84
  item: 10a4a38dc4920e14
  readBy: model-18b
  readOn: 2027-01-08
14-q12:
  articles:
    213/344: 73d0765f687d0c93
  amended:
    213/344: 2024-07-28
  item: b87ed072acd39a1d
  readBy: model-ch2
  readOn: 2027-01-09
