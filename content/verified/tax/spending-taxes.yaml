13-012:
  articles:
    3065/10: 456ac4120ca15c3b
  sheet: 50257aeae38c5329
  solvedBy: [model-18a]
  item: 3bf3e5ea5cd5650b
  readBy: model-18a
  readOn: 2027-01-08
13-013:
  articles:
    4760/4: f2f48afd0d23620a
    4760/1: 2c7c457366122ba6
    3065/1: f9c48bd413cb9619
  sheet: 76295dbbbb0ad12d
  solvedBy: [model-18a]
  item: b3ac9913ef05a539
  readBy: model-18a
  readOn: 2027-01-08
13-014:
  articles:
    488/27: 1434ac4dd6264782
    488/26: b3f451df0119f833
  sheet: a81ae29e8d23344e
  solvedBy: [model-18a]
  item: 7c06a015cbb2270c
  readBy: model-18a
  readOn: 2027-01-08
