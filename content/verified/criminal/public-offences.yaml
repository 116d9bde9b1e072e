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
  item: 7dab9ea05c0f983b
  readBy: model-15a
  readOn: 2027-01-08
10-055:
  articles:
    5237/271: 58cc39538f9e4232
    5237/267: d02b6ae365bfca34
    5237/270: 0c15fed4cbca7315
  sheet: 727d239f82233347
  solvedBy: [model-15a]
  item: 0e6eadb39ecbd9e9
  readBy: model-15a
  readOn: 2027-01-08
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
  item: 571ac12fd72dbcb5
  readBy: model-15b
  readOn: 2027-01-08
