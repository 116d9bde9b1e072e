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
  amended:
    5941/Geçici 3: 2025-12-04
  sheet: d43f2db7256c830a
  solvedBy: [model-e3]
  item: da3e16354510c23a
  readBy: model-m3
  readOn: 2027-01-09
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
07-141:
  articles:
    6102/814: 41cf52a1d8a45652
    6102/796: 9ebfd56a52bc03b9
  sheet: 565ffa1b23a5b2f0
  solvedBy: [model-r10]
  item: 1c02aeecc5c5fdc1
  readBy: model-r10
  readOn: 2027-01-09
07-142:
  articles:
    6102/783: 376f23df5a4cb623
    6102/810: 0430731cc16300be
    6102/808: 8e083b6cba90ea55
  sheet: 4202f7521d82d579
  solvedBy: [model-r10]
  item: 1fe19cf255256682
  readBy: model-r10
  readOn: 2027-01-09
07-143:
  articles:
    6102/812: bf4cc3b101ffdc93
  sheet: 31bd7a4050577907
  solvedBy: [model-audit-b3]
  item: 542609b2eb2ec077
  readBy: model-audit-b3
  readOn: 2027-01-09
07-144:
  articles:
    5941/5: 47d7fe01f78126ac
    5941/6: 902ea0b2b8eac0ee
  sheet: 683180949c830477
  solvedBy: [model-r10]
  item: f38ba699fa3279c3
  readBy: model-r10
  readOn: 2027-01-09
07-d37:
  articles:
    6102/796: 9ebfd56a52bc03b9
    6102/816: d1a4b11477b83916
  item: ab5df5c64eeec23a
  readBy: model-audit-c4
  readOn: 2027-01-09
07-d38:
  articles:
    6102/796: 9ebfd56a52bc03b9
  item: 5be02316c78e57ac
  readBy: model-10b
  readOn: 2027-01-08
07-d39:
  articles:
    6102/814: 41cf52a1d8a45652
  item: b1c68c8535d75304
  readBy: model-10b
  readOn: 2027-01-08
07-d40:
  articles:
    6102/732: 510636511ea2b72e
    6102/818: d53a344716577771
  item: a3194128a700736a
  readBy: model-10b
  readOn: 2027-01-08
07-q29:
  articles:
    6102/780: 8d291c51180b9d74
    6102/781: da3e50a22f5c7cbe
    6102/782: 158ef00dbf3d9941
    6102/784: b1f3555fd0c6caca
    6102/785: 24c470aa507534e7
    6102/786: 56c6b415e8af0814
    6102/789: b2081d5759c58463
    6102/794: fa7216a07666fd42
    6102/795: 090e85e8b67d8cee
    6102/799: 6c1479807f6f82a5
    6102/800: 4ce8e1b46cd4ffae
    5941/Geçici 3: a0fbfbed3c383b36
  amended:
    5941/Geçici 3: 2025-12-04
  item: 6c60bf62052907cc
  readBy: model-10b
  readOn: 2027-01-08
07-q30:
  articles:
    5941/5: 47d7fe01f78126ac
    5941/6: 902ea0b2b8eac0ee
    2004/347: 3862c1eae7cb0144
    6102/783: 376f23df5a4cb623
  item: edd95866ee212794
  readBy: model-10b
  readOn: 2027-01-08
