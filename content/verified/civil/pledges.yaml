05-090:
  articles:
    4721/873: c683a0785988e240
    1512/53: bcfce743c07b8f69
    6098/19: 2e7f38ae2e3cb817
  sheet: c29b8013869abbe8
  solvedBy: [model-06a]
  item: e7ea60fa4af73c84
  readBy: model-m2
  readOn: 2027-01-09
05-091:
  articles:
    4721/875: cc940e125351af4b
    4721/876: 60fd0b1d58dfd853
  sheet: 5bfb2908188237a3
  solvedBy: [model-06b]
  item: 26123c29b07c3d27
  readBy: model-06b
  readOn: 2027-01-08
05-092:
  articles:
    4721/871: 155ebc8f0dcca74b
    4721/872: 110f5a5e53d4ddc1
    4721/874: dfe8b44576630104
  sheet: b21df8e0a1d7a170
  solvedBy: [model-06a]
  item: 013c3b1bad65e941
  readBy: model-06a
  readOn: 2027-01-08
05-093:
  articles:
    4721/893: aefff034656a3528
    4721/895: a185305246584300
  sheet: 6315bbf2d6aec056
  solvedBy: [model-06a]
  item: ca6a8952dbaa4393
  readBy: model-06a
  readOn: 2027-01-08
05-094:
  articles:
    4721/950: 2abd871faa68dcee
    4721/952: 10d7bf2d9b3b956b
  sheet: 71333310f46ace1d
  solvedBy: [model-06a]
  item: a808ac23e7f5a754
  readBy: model-06a
  readOn: 2027-01-08
05-177:
  articles:
    4721/888: b1924301be617486
    4721/890: 5cadc824b7323340
  sheet: 02dcf92b69771607
  solvedBy: [model-audit-b2]
  item: 8502478a1f30ec4d
  readBy: model-audit-b2
  readOn: 2027-01-09
05-178:
  articles:
    4721/939: e71458450ff9b812
    4721/940: 0bf3304286f0eea4
  sheet: 5381b1ae82bd53a3
  solvedBy: [model-r06]
  item: 5bf1f888d875177f
  readBy: model-r06
  readOn: 2027-01-09
05-179:
  articles:
    4721/961: cf929208033abe67
    4721/955: 8881e8fc217edb10
  sheet: f280c510379ae2ee
  solvedBy: [model-audit-b2]
  item: da513c72d78e76ce
  readBy: model-audit-b2
  readOn: 2027-01-09
05-180:
  articles:
    4721/864: 8f04e066e7031e98
    4721/881: 2cc1ddf495e7e114
    4721/891: 7f1f4072598d93b6
    4721/884: 633ce0177547c85e
  sheet: d0dc6d3072985377
  solvedBy: [model-r06]
  item: e05cc7d311ecc771
  readBy: model-r06
  readOn: 2027-01-09
05-d51:
  articles:
    4721/895: a185305246584300
  item: d56e19405704dbb6
  readBy: model-06b
  readOn: 2027-01-08
05-q37:
  articles:
    4721/881: 2cc1ddf495e7e114
    4721/853: 90f6fcf94e47ab5e
    4721/856: c22f27ac3e7b3cce
    4721/875: cc940e125351af4b
    4721/873: c683a0785988e240
    4721/871: 155ebc8f0dcca74b
    4721/864: 8f04e066e7031e98
  item: 36d9e67d00e1727e
  readBy: model-m2
  readOn: 2027-01-09
05-q38:
  articles:
    4721/950: 2abd871faa68dcee
    4721/951: acf50c6cd575b378
    4721/952: 10d7bf2d9b3b956b
    4721/953: 3c7cae5d244e4964
  item: b338f06945ad677c
  readBy: model-06b
  readOn: 2027-01-08
