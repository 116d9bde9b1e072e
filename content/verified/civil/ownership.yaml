05-078:
  articles:
    4721/691: f9d61383642218e8
    4721/690: 2ae1e5ba39c231d6
    4721/692: 61bb1d1f363eece3
  sheet: 18299b41f653b6f6
  solvedBy: [model-06a]
  item: 22a0e4dfcede6a25
  readBy: model-06a
  readOn: 2027-01-08
05-079:
  articles:
    4721/686: e83e1bb81dcdbaa5
    4721/687: f14b3037437f727b
    4721/684: 6aecb4ec5b3a60c9
  sheet: 5a2f3c05031587b3
  solvedBy: [model-06a]
  item: f3f36aed20681ea9
  readBy: model-06a
  readOn: 2027-01-08
05-080:
  articles:
    4721/699: d0fa0fa1196af351
  sheet: caf1459c14bfa526
  solvedBy: [model-06a]
  item: 0057a599617ea4aa
  readBy: model-06a
  readOn: 2027-01-08
05-081:
  articles:
    634/31: 1ff136328fe781d6
  sheet: 5c05a9ddcaee9dc0
  solvedBy: [model-06a]
  item: c309e002a3d52337
  readBy: model-06a
  readOn: 2027-01-08
