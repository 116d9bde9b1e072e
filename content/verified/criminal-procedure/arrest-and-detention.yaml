11-015:
  articles:
    5271/91: 5801a7b9bb57d9f5
    5271/2: c56859b7bcedf368
  sheet: 545a13ed92df8a7a
  solvedBy: [model-16a]
  item: b501743615b8e473
  readBy: model-16a
  readOn: 2027-01-08
11-016:
  articles:
    5271/102: fc944fbea4b155b9
    5235/12: 93587254c6d84fc6
  sheet: 11a9c96461678706
  solvedBy: [model-16a]
  item: 8dfa238762111963
  readBy: model-16a
  readOn: 2027-01-08
11-017:
  articles:
    5271/103: a486713fe9cb61d8
    5271/108: d71c8d2c0381118e
    5271/127: 6afbbf8e7ec7a121
  sheet: 4897eb77d5775a24
  solvedBy: [model-16a]
  item: 13d6d4ed2fd80aec
  readBy: model-16a
  readOn: 2027-01-08
11-018:
  articles:
    5271/100: 70e571070c83cc96
    5271/109: b61b374fc83f3a7a
  sheet: 454258a22c5c9607
  solvedBy: [model-16a]
  fault: The facts ("ilk kez") steer around CMK 112/1, under which wilful breach of judicial control allows detention whatever the prison term, but neither the explanation nor the basis names that exception to the ban.
11-019:
  articles:
    5271/142: c6857318cfd8867f
    5271/141: 93fea056efc52f07
  sheet: 6a612a76fc5b8cf5
  solvedBy: [model-16a]
  item: e30e823ecc3439b8
  readBy: model-16a
  readOn: 2027-01-08
