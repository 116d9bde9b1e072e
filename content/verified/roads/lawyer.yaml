lawyer-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  amended:
    2547/Ek 41: 2024-11-07
  item: cfb511a2079c08f7
  readBy: model-c3
  readOn: 2027-01-08
lawyer-02:
  articles:
    1136/16: 5da4eab841276be0
    1136/3: 5e7fc01ae41a7923
    1136/5: c46f702d951ee1b7
  amended:
    1136/16: 2024-11-14
  item: b2e8040909ba357b
  readBy: model-20b
  readOn: 2027-01-08
lawyer-03:
  articles:
    1136/15: 44e7116455ea1d91
  item: 56d30bd28c5535b5
  readBy: model-20b
  readOn: 2027-01-08
lawyer-04:
  articles:
    1136/25: c4d89b6075b9fea5
    1136/3: 5e7fc01ae41a7923
  item: dcc1b881f5bae8e2
  readBy: model-20b
  readOn: 2027-01-08
lawyer-05:
  articles:
    1136/7: 61bedda3171d9750
    1136/3: 5e7fc01ae41a7923
  item: e59f8f89dc999259
  readBy: model-20b
  readOn: 2027-01-08
lawyer-06:
  articles:
    1136/9: d5f95055f9da7281
  item: f35425cbeed79097
  readBy: model-20b
  readOn: 2027-01-08
