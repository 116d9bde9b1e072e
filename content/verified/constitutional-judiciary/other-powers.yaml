02-019:
  articles:
    6216/3: dfa3e0eec4c86bea
    6216/17: e5466f83475954cd
  sheet: 5b89c289f4eee0a2
  solvedBy: [model-02a]
  item: 17e3af45803eea24
  readBy: model-02a
  readOn: 2027-01-08
02-020:
  articles:
    6216/58: 7c825053f609601d
  sheet: 41253b940c1734f4
  solvedBy: [model-02a]
  item: 07f7fb1d977be030
  readBy: model-02a
  readOn: 2027-01-08
02-021:
  articles:
    2820/104: cd880b9d4ccee26b
    2820/101: 9cff8e123c34ec11
  sheet: 6c9a194b97dfdc35
  solvedBy: [model-02a]
  item: 06817140db5e359a
  readBy: model-02a
  readOn: 2027-01-08
02-035:
  articles:
    6216/57: bab7f1fb815ddf8f
  amended:
    6216/57: 2025-06-18
  sheet: a9364a47d528d1cf
  solvedBy: [model-r02]
  item: f4e2bcf6dff51c78
  readBy: model-r02
  readOn: 2027-01-09
02-036:
  articles:
    6216/52: e064b5f1c6bee598
    6216/55: c911992e03e7e8a1
  sheet: 90f947258271bf85
  solvedBy: [model-r02]
  item: e20d40e6ffdfcaf3
  readBy: model-s02
  readOn: 2027-01-09
02-d12:
  articles:
    6216/58: 7c825053f609601d
  item: 391dbf1af94d554c
  readBy: model-02b
  readOn: 2027-01-08
02-q07:
  articles:
    2709/148: 9034fdb2757ef343
    2709/105: 7b5e3f5697323a48
    6216/57: bab7f1fb815ddf8f
    6216/58: 7c825053f609601d
  amended:
    6216/57: 2025-06-18
  item: 6208fb65a7721fba
  readBy: model-c1
  readOn: 2027-01-08
02-q08:
  articles:
    2709/69: 9da74912d6be8c10
    6216/52: e064b5f1c6bee598
    6216/53: e63658a39da115a2
    2820/101: 9cff8e123c34ec11
  item: b455667aa0d30845
  readBy: model-02b
  readOn: 2027-01-08
