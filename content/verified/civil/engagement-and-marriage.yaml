05-020:
  articles:
    4721/122: 7ad04413cfbb3536
    4721/120: 9d6a4b41d318862a
    4721/119: da9fe463bb2ea72d
    4721/123: 11b64b2636d8862a
  sheet: 7aec13b2afd35dd3
  solvedBy: [model-e2]
  item: 119a5858806b0339
  readBy: model-e2
  readOn: 2027-01-08
05-021:
  articles:
    4721/129: 61df1662c482d010
  sheet: 7f101bfcee1788d2
  solvedBy: [model-audit-a2]
  item: af89a4875de74563
  readBy: model-audit-a2
  readOn: 2027-01-09
05-022:
  articles:
    4721/131: a195e69ef7eca9a0
    4721/145: 77397e8dc6619b61
    4721/146: 481290e50c19b7c2
    4721/147: c705771664a723b7
  sheet: d6e10c3d113c8b14
  solvedBy: [model-04b]
  item: ce7cfebd1b609053
  readBy: model-04b
  readOn: 2027-01-08
05-023:
  articles:
    4721/147: c705771664a723b7
    4721/146: 481290e50c19b7c2
    4721/145: 77397e8dc6619b61
    4721/129: 61df1662c482d010
  sheet: ba778a2fd8c5bd51
  solvedBy: [model-04a]
  item: aef6b837519dd72b
  readBy: model-04a
  readOn: 2027-01-08
05-024:
  articles:
    4721/152: 862d8beed69d419f
    4721/151: 67da963f8bb9e8a8
  sheet: 3351ab4bec3498fa
  solvedBy: [model-04a]
  item: c2c2decbd1647d6c
  readBy: model-04a
  readOn: 2027-01-08
05-025:
  articles:
    4721/153: aad0a9b24ec3bc04
    4721/155: b8814291157acb0f
    4721/124: fcb53cbe3f7cb49c
  sheet: a6bc8076c1a12d21
  solvedBy: [model-04a]
  item: d9fdafe6292925ad
  readBy: model-04a
  readOn: 2027-01-08
05-112:
  articles:
    4721/118: 26f0775b9b90c4d5
  sheet: 7e68f25b1d3273e3
  solvedBy: [model-r04]
  item: c4992c02e82d14fa
  readBy: model-r04
  readOn: 2027-01-09
05-113:
  articles:
    4721/128: a7210d8b12252d5a
    4721/127: 3ed2b3dc00c4990e
  sheet: c08e7e7c4127998b
  solvedBy: [model-audit-b2]
  item: 3e1045fbf4415633
  readBy: model-audit-b2
  readOn: 2027-01-09
05-114:
  articles:
    4721/154: c230e897a78db9a3
    4721/132: 461a8359d2baaa16
  sheet: 91f14a97656273f7
  solvedBy: [model-s04]
  item: 6d87f892fb332c66
  readBy: model-s04
  readOn: 2027-01-09
05-115:
  articles:
    4721/142: 260417d679b9a421
    4721/141: 93537305d4c21883
    4721/143: fb71dd8d03862bb7
    4721/155: b8814291157acb0f
  sheet: b287fec13e87ba46
  solvedBy: [model-s04]
  item: c2982131a878cf5f
  readBy: model-s04
  readOn: 2027-01-09
05-116:
  articles:
    4721/150: dfb32fe5a79bee5d
    4721/148: ef7f339e9aa117a9
    4721/149: fadeb70c846c30fa
  sheet: f7ff73acf1a00bff
  solvedBy: [model-r04]
  item: 828bc293eb74cc68
  readBy: model-r04
  readOn: 2027-01-09
05-117:
  articles:
    4721/156: 8fee94362fcddbf3
    4721/157: 8369a0662c7a2514
    4721/158: c8d1db48479384c7
    4721/160: ce6094eb46965c83
  sheet: 70a76acd08b6c7f2
  solvedBy: [model-r04]
  item: c8d920083a8646d5
  readBy: model-r04
  readOn: 2027-01-09
05-d08:
  articles:
    4721/123: 11b64b2636d8862a
  item: 18f187cad45f7c61
  readBy: model-04b
  readOn: 2027-01-08
05-d09:
  articles:
    4721/132: 461a8359d2baaa16
    4721/154: c230e897a78db9a3
  item: fa489c287015807a
  readBy: model-04b
  readOn: 2027-01-08
05-d10:
  articles:
    4721/152: 862d8beed69d419f
    4721/148: ef7f339e9aa117a9
  item: cba6fd8a76f85671
  readBy: model-04b
  readOn: 2027-01-08
05-d11:
  articles:
    4721/139: 16e64a127366af6f
    4721/140: cf27e96677fc2ba9
  item: d314acec4e87cf37
  readBy: model-audit-c2
  readOn: 2027-01-09
05-q09:
  articles:
    4721/145: 77397e8dc6619b61
    4721/146: 481290e50c19b7c2
    4721/147: c705771664a723b7
    4721/156: 8fee94362fcddbf3
  item: f873bae2c5ec221c
  readBy: model-04b
  readOn: 2027-01-08
05-q10:
  articles:
    4721/119: da9fe463bb2ea72d
    4721/120: 9d6a4b41d318862a
    4721/121: 6e619de3a5da7665
    4721/122: 7ad04413cfbb3536
    4721/123: 11b64b2636d8862a
  item: 79e63376ced54ed7
  readBy: model-m2
  readOn: 2027-01-09
