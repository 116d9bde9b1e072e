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
