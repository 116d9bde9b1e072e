07-074:
  articles:
    6102/786: 56c6b415e8af0814
    6102/784: b1f3555fd0c6caca
    6102/785: 24c470aa507534e7
    6102/803: 283b6e778ee4b953
    6102/804: 8aa260ddeb527cfd
  sheet: 974a8f66b62d90f2
  solvedBy: [model-10a]
  item: 683ba839d65a6a4a
  readBy: model-10a
  readOn: 2027-01-08
07-075:
  articles:
    6102/809: 51c72f2356355ede
    6102/796: 9ebfd56a52bc03b9
    6102/816: d1a4b11477b83916
  sheet: 73584bdfe36617a7
  solvedBy: [model-10a]
  item: 29f7645a9709351a
  readBy: model-10a
  readOn: 2027-01-08
07-076:
  articles:
    5941/3: 4b51449e396ae266
    5941/Geçici 3: a0fbfbed3c383b36
    6102/795: 090e85e8b67d8cee
  sheet: ea971316283620f4
  solvedBy: [model-10a]
  item: 54a847cd58164d30
  readBy: model-10a
  readOn: 2027-01-08
07-077:
  articles:
    6102/799: 6c1479807f6f82a5
    6102/796: 9ebfd56a52bc03b9
    6102/800: 4ce8e1b46cd4ffae
    6102/801: 813f0db38cfe444c
  sheet: 19be47780ac33144
  solvedBy: [model-10a]
  item: 6f801b25a186d6bb
  readBy: model-10a
  readOn: 2027-01-08
