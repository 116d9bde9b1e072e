15-078:
  articles:
    5235/21: 7ae6f439beedc7bd
    5235/12: 93587254c6d84fc6
  amended:
    5235/12: 2025-12-24
  sheet: e65644671e374338
  solvedBy: [model-e5]
  item: 5d86a53b87b705c9
  readBy: model-e5
  readOn: 2027-01-08
15-079:
  articles:
    5235/21: 7ae6f439beedc7bd
  sheet: caae02279a06c536
  solvedBy: [model-21a]
  item: 8b8f0311d2a1190b
  readBy: model-21a
  readOn: 2027-01-08
15-080:
  articles:
    5235/16: 286c19764bf31c8a
    5235/18: c0eef4d7738502c4
    5235/20: fd1b2a1bc717c086
  sheet: df017245d296d06a
  solvedBy: [model-21a]
  item: fc84be1c2b3da4e6
  readBy: model-21a
  readOn: 2027-01-08
15-081:
  articles:
    5235/31: 18e3d024387609a2
    5235/40: 9d26237ca40397a0
  sheet: ee88c9c5ddc3b3c6
  solvedBy: [model-21a]
  item: fe71c3f4624eb9f2
  readBy: model-21a
  readOn: 2027-01-08
15-q23:
  articles:
    5235/16: 286c19764bf31c8a
    5235/17: 9fe243502fd4e8e9
    5235/18: c0eef4d7738502c4
    5235/19: 7f3b66d428ccfac2
    5235/20: fd1b2a1bc717c086
    5235/22: 471301c376db5f2d
  item: d3685598a3489711
  readBy: model-21b
  readOn: 2027-01-08
15-q24:
  articles:
    5235/21: 7ae6f439beedc7bd
    5271/161: 92d90fee8b459a62
  item: 22769555b581c8f8
  readBy: model-21b
  readOn: 2027-01-08
