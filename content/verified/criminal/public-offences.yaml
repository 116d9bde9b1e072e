10-052:
  articles:
    5237/250: 0ebba592f7025f38
    5237/252: 69eb1fc69b1f4937
    5237/257: c6eaf64979b57578
  sheet: 33b75ee2918500ae
  solvedBy: [model-15a]
  item: e8a81ba35f5b3fee
  readBy: model-15a
  readOn: 2027-01-08
10-053:
  articles:
    5237/210: 1fd324d40153d5b9
    5237/212: 09653de57aa16547
    5237/157: 1f7c5e8af20f63ea
    5237/209: a7c2b091a171fcb4
  sheet: 218fa33b0d3b8691
  solvedBy: [model-c2]
  item: f86074fd8454b317
  readBy: model-c2
  readOn: 2027-01-08
10-054:
  articles:
    5237/252: 69eb1fc69b1f4937
    5237/254: ca15cd38672497c0
  sheet: 02017166d0409f98
  solvedBy: [model-15a]
  item: 40fb10d7f01b0972
  readBy: model-m5
  readOn: 2027-01-09
10-055:
  articles:
    5237/271: 58cc39538f9e4232
    5237/267: d02b6ae365bfca34
    5237/270: 0c15fed4cbca7315
    5237/272: 71527ff92ae1c777
    5237/283: 55ff8510686c3a04
  sheet: 727d239f82233347
  solvedBy: [model-15a]
  item: ae89006a20761f6f
  readBy: model-m5
  readOn: 2027-01-09
10-056:
  articles:
    5237/251: ca881dd026537d34
    5237/247: e04fb39fd29b5a6b
    5237/248: 60dfbf81bde2b22d
  sheet: e1ec9dd674a76153
  solvedBy: [model-e4]
  item: 7876318072a48c52
  readBy: model-e4
  readOn: 2027-01-08
10-105:
  articles:
    5237/170: b715b6ef143939e8
  amended:
    5237/170: 2025-12-24
  sheet: cb4ddbda3e981096
  solvedBy: [model-r15]
  item: aa01fdeb04e74835
  readBy: model-r15
  readOn: 2027-01-09
10-106:
  articles:
    5237/207: 372bbc864550c463
    5237/204: d939bdc9777c7aa2
    5237/208: a88fe5d8f5ac1259
  sheet: ec83c28234dd3eab
  solvedBy: [model-r15]
  item: e9be2594ac60d0e8
  readBy: model-r15
  readOn: 2027-01-09
10-107:
  articles:
    5237/245: 6001ca83f3e7aa4e
    5237/168: 6ff6f7956468cb75
  sheet: 4bfeb8d4198dc4ea
  solvedBy: [model-r15]
  item: 88701e86986cc65c
  readBy: model-r15
  readOn: 2027-01-09
10-108:
  articles:
    5237/273: a9a7cc889299a38b
    5237/272: 71527ff92ae1c777
    5237/274: 7e49f48e53584333
    5237/275: c0deabcdb73899c9
  sheet: d7e71f04384f986f
  solvedBy: [model-r15]
  item: 7f8f726c3ae4da20
  readBy: model-r15
  readOn: 2027-01-09
10-q23:
  articles:
    5237/247: e04fb39fd29b5a6b
    5237/248: 60dfbf81bde2b22d
    5237/249: 178f20d859889cc3
    5237/251: ca881dd026537d34
  item: 9cc01d872094b31d
  readBy: model-15b
  readOn: 2027-01-08
10-q24:
  articles:
    5237/252: 69eb1fc69b1f4937
    5237/254: ca15cd38672497c0
  item: 60529cae681cefaf
  readBy: model-m5
  readOn: 2027-01-09
