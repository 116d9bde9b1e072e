04-019:
  articles:
    2577/45: 39c391f2ed1c34b8
  sheet: 4be39b28caf10ade
  solvedBy: [model-02a]
  item: 1bdc43718af524aa
  readBy: model-02a
  readOn: 2027-01-08
04-020:
  articles:
    2577/46: 050c54e40dbcb3a4
    2576/7: e4d8ef153e1fc4c6
    2577/45: 39c391f2ed1c34b8
  sheet: 0e300c90caaeef81
  solvedBy: [model-02a]
  item: 421fd473c4d8dd68
  readBy: model-02a
  readOn: 2027-01-08
04-021:
  articles:
    2577/51: 1d2f4fb0a9974980
  sheet: d0bd534afda78ba5
  solvedBy: [model-02a]
  fault: The basis text opens every ruling given as final to the appeal in the interest of the law; İYUK 51/1 names only those of the administrative, tax and regional courts, not those of Danıştay.
