08-068:
  articles:
    6100/348: 6b1f203d5dde512f
  sheet: cb1699c9fa43d7c8
  solvedBy: [model-12a]
  item: b1dde2c862f1568f
  readBy: model-12a
  readOn: 2027-01-08
08-069:
  articles:
    6100/357: 7876be07c845de89
    6098/161: bd3d8b1133c7d7f4
  sheet: f633a90f10848433
  solvedBy: [model-12a]
  item: b7f9a38378e9545e
  readBy: model-12a
  readOn: 2027-01-08
08-070:
  articles:
    6100/350: 9c1828c9e1b24c7d
  sheet: 6b3313274ac6bdf5
  solvedBy: [model-12a]
  fault: The why of A says that among rights in rem only immovables need a final judgment; ships do too (İİK 31/a).
08-071:
  articles:
    6100/373: bd954c8961af6716
  sheet: 1ef0e7c8b886f816
  solvedBy: [model-12a]
  item: db2b748617dc87e7
  readBy: model-12a
  readOn: 2027-01-08
08-072:
  articles:
    6100/375: fd5266df1f259b3a
    6100/377: e3d828c12912c86d
    6100/381: d632b90714be7bf3
  sheet: a71725a39196b8b8
  solvedBy: [model-12a]
  item: 34d72db13c59e8bd
  readBy: model-12a
  readOn: 2027-01-08
