05-086:
  articles:
    4721/826: 57ddc9712ec2e050
    4721/828: 846d342cc34f61a2
    4721/829: ce181ef02bcb7e52
  sheet: 32185aabaccfedec
  solvedBy: [model-06a]
  item: 1dc3866f1705edf6
  readBy: model-06a
  readOn: 2027-01-08
05-087:
  articles:
    4721/823: 7d3757f13397d21b
    4721/824: 6e157aababee919c
    4721/825: 207c316550659ee3
  sheet: feb1961b70f6f754
  solvedBy: [model-audit-c2]
  item: ef5a21a5201f5c3c
  readBy: model-audit-c2
  readOn: 2027-01-09
05-088:
  articles:
    4721/797: e056f76e43edea17
    4721/796: be6f5c9a4d90516f
    4721/806: c8079fbe8b7ba8fd
  sheet: bb001eb09271dad2
  solvedBy: [model-06a]
  item: b76d996444a7f94a
  readBy: model-06a
  readOn: 2027-01-08
05-089:
  articles:
    4721/791: 9d0a7113e5be270b
    4721/785: 126803f5d3e332d0
  sheet: 2b6eb5a6d5ea9ed7
  solvedBy: [model-e2]
  item: 1cb1c7c6960f3087
  readBy: model-m2
  readOn: 2027-01-09
05-173:
  articles:
    4721/836: f8d8941ae0739c33
  sheet: 31b477c91f67616b
  solvedBy: [model-r06]
  item: eeec72c6e46fff41
  readBy: model-r06
  readOn: 2027-01-09
05-174:
  articles:
    4721/813: 75c0cf95fa491515
    4721/812: 4c741d0eef25dd00
    4721/815: 603391ac15c06728
  sheet: 4e0ea401c157add8
  solvedBy: [model-r06]
  item: d1167c94a9f4861c
  readBy: model-r06
  readOn: 2027-01-09
05-175:
  articles:
    4721/838: 3ae76bd7eafc24cc
    4721/837: d4a43eca68d14e8c
    4721/779: b40be42a0b8602e1
  sheet: fcadc207e4bae182
  solvedBy: [model-r06]
  item: 0af07e01399e3c88
  readBy: model-r06
  readOn: 2027-01-09
05-176:
  articles:
    4721/848: d652a80c1f2449ba
    4721/849: ddb39dedc2065a67
  sheet: eb821241df02feab
  solvedBy: [model-audit-c2]
  item: d6eb6d1885fce2bf
  readBy: model-audit-c2
  readOn: 2027-01-09
05-d49:
  articles:
    4721/797: e056f76e43edea17
  item: 7ed2b65baa23432f
  readBy: model-06b
  readOn: 2027-01-08
05-d50:
  articles:
    4721/826: 57ddc9712ec2e050
    4721/836: f8d8941ae0739c33
  item: 293a56cc610be21d
  readBy: model-06b
  readOn: 2027-01-08
05-q35:
  articles:
    4721/794: 4da9ec68cec0ff0b
    4721/795: 3963627ce26045f4
    4721/797: e056f76e43edea17
    4721/806: c8079fbe8b7ba8fd
    4721/823: 7d3757f13397d21b
    4721/824: 6e157aababee919c
  item: d84027d4bb4eb1b7
  readBy: model-06b
  readOn: 2027-01-08
05-q36:
  articles:
    4721/826: 57ddc9712ec2e050
    4721/828: 846d342cc34f61a2
    4721/829: ce181ef02bcb7e52
    4721/836: f8d8941ae0739c33
    4721/726: e4561791f26bc44c
    4721/729: 7e592007acff6a70
    4721/780: 1bbb6c626f773470
    4721/781: 555dd2f0923773d3
  item: e2546a2c5f2ba770
  readBy: model-06b
  readOn: 2027-01-08
