15-017:
  articles:
    1136/135: 1fa8c024907f9d41
    1136/153: 563e7120a6e6b638
  sheet: ab1486d533d044b4
  solvedBy: [model-19a]
  item: 65a25af99518cb56
  readBy: model-19a
  readOn: 2027-01-08
15-018:
  articles:
    1136/136: 1a28e1d9dc42fa5d
    1136/135: 1fa8c024907f9d41
  sheet: 3f5e0c82f169386c
  solvedBy: [model-19a]
  fault: The why of option A and basis.text state the one-step recurrence rule without 136/2, under which an earlier suspension leads straight to disbarment.
15-019:
  articles:
    1136/96: cd6707ca13c0e1fc
    1136/90: e3923edc94ccca0f
  sheet: c28eedd62d0ad85b
  solvedBy: [model-19a]
  item: b6e0ef1fc76b5713
  readBy: model-19a
  readOn: 2027-01-08
15-020:
  articles:
    1136/142: ae4149f782f640cd
    1136/157: cbb831f039fab8e3
  sheet: a7a6303c17b8671b
  solvedBy: [model-19a]
  item: cf6fbb272c24a85e
  readBy: model-19a
  readOn: 2027-01-08
15-021:
  articles:
    1136/155: 6116d6b0af38c6dc
    1136/153: 563e7120a6e6b638
  sheet: 6b22d686b86bbf30
  solvedBy: [model-19a]
  item: 106e8eec3ed08a05
  readBy: model-19a
  readOn: 2027-01-08
