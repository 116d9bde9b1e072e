01-008:
  articles:
    2709/175: 2679f57ecc3990f6
    2709/75: 10b63d95f1090a71
  sheet: 3b6b7ffa9c0e7821
  solvedBy: [model-e1]
  item: 9a4f7373c0839d7d
  readBy: model-e1
  readOn: 2027-01-08
01-009:
  articles:
    2709/4: 7b11f3df763e9398
    2709/2: dad10b89cb6ceba2
    2709/3: 0049bac045e683bf
    2709/175: 2679f57ecc3990f6
  sheet: f5c771db5393f96e
  solvedBy: [model-01a]
  item: ec1d4f2d32882715
  readBy: model-01a
  readOn: 2027-01-08
01-010:
  articles:
    2709/174: 9cff3d38e32000c0
  sheet: a40495bbcf2d40ab
  solvedBy: [model-audit-a1]
  item: e825aa08fa52812d
  readBy: model-audit-a1
  readOn: 2027-01-09
01-045:
  articles:
    2709/10: b078ddc8f9fcf714
  sheet: 2801f64ab6c9245a
  solvedBy: [model-r01]
  item: d4c74e066888f5c2
  readBy: model-r01
  readOn: 2027-01-09
01-046:
  articles:
    2709/176: 8446968981e9fab3
    2709/Başlangıç: 4fbde0d93a54366c
  sheet: 128d0d716328c82d
  solvedBy: [model-r01]
  item: 44121de414a4fbb1
  readBy: model-s01
  readOn: 2027-01-09
01-047:
  articles:
    2709/7: 8e89e59090e6b952
    2709/104: 71c1e7a649e336e0
  sheet: 97d48d99f96c1422
  solvedBy: [model-r01]
  item: 1ed0f3407ca41f99
  readBy: model-r01
  readOn: 2027-01-09
01-q05:
  articles:
    2709/4: 7b11f3df763e9398
    2709/1: '332585e837889787'
    2709/2: dad10b89cb6ceba2
    2709/3: 0049bac045e683bf
  item: 462e617f6ffaabee
  readBy: model-01b
  readOn: 2027-01-08
01-q06:
  articles:
    2709/175: 2679f57ecc3990f6
    2709/148: 9034fdb2757ef343
    2709/75: 10b63d95f1090a71
  item: 6fc2516c5b90fb20
  readBy: model-01b
  readOn: 2027-01-08
