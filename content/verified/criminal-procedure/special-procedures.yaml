11-033:
  articles:
    5271/253: d48f3d241f00f1e3
    5237/75: d9f1208192333854
  sheet: 1cc53d3330434d94
  solvedBy: [model-16a]
  fault: The explanation and the TCK 75 text drop "karşı" from the term "kamu görevlisine karşı görevinden dolayı işlenen", which leaves both sentences ungrammatical.
11-034:
  articles:
    5271/250: bf4531bd7ddf69c0
    5271/251: e37ae481e3acd1ce
  sheet: 626964b9284d78e8
  solvedBy: [model-16a]
  item: 54900ed97f1c26fd
  readBy: model-16a
  readOn: 2027-01-08
11-035:
  articles:
    5271/252: c7ed7a752c89b11c
    5271/251: e37ae481e3acd1ce
  sheet: 9d26df480313c1e8
  solvedBy: [model-16a]
  item: 685ea1526c03ee37
  readBy: model-16a
  readOn: 2027-01-08
