09-028:
  articles:
    2004/264: 16c2bd4ee95a837d
    2004/261: 8421fdcc62fc1488
    2004/68: 354ffee3422e171d
    2004/67: 7aa15497c476ea50
  sheet: fba9ae69ec789c71
  solvedBy: [model-13a]
  item: 4f94e65f5134e45b
  readBy: model-13a
  readOn: 2027-01-08
09-029:
  articles:
    2004/279: 403d0a7f263e90cc
    2004/278: 36dbcb9ddff3ae4c
    2004/280: ae21d18c86ae62b4
  amended:
    2004/278: 2025-12-24
  sheet: 27763a345d4122f9
  solvedBy: [model-13a]
  item: 8aa89b2e72e95d2e
  readBy: model-13a
  readOn: 2027-01-08
09-030:
  articles:
    2004/283: 6b8a6fe473df9a1e
  sheet: f4e854082fc302db
  solvedBy: [model-e4]
  item: 9e0c3caeed887dd6
  readBy: model-m4
  readOn: 2027-01-09
09-063:
  articles:
    2004/257: a2145637172c7ab2
    2004/258: 3bb17bcb51edf04f
    2004/259: 451f82dc2193ac72
    2004/265: 03a9544d28148a69
    2004/266: 1487c6b2ddc5bd27
  sheet: 54f2f108d8d2065e
  solvedBy: [model-audit-b3]
  item: a82c31967d017b2d
  readBy: model-audit-b3
  readOn: 2027-01-09
09-064:
  articles:
    2004/277: e748839dc84ea21c
    2004/105: 624da8d059aa82ab
  sheet: f2e40004fc8da1c5
  solvedBy: [model-r13]
  item: 1473a8ed740e2cde
  readBy: model-r13
  readOn: 2027-01-09
09-d33:
  articles:
    2004/261: 8421fdcc62fc1488
  item: e430530fa204f034
  readBy: model-13b
  readOn: 2027-01-08
09-d34:
  articles:
    2004/264: 16c2bd4ee95a837d
  item: 6af85f76c9fcaf97
  readBy: model-13b
  readOn: 2027-01-08
09-d35:
  articles:
    2004/265: 03a9544d28148a69
  item: 2ce573396b901b91
  readBy: model-13b
  readOn: 2027-01-08
09-d36:
  articles:
    2004/284: 5accbf751d9d0fe4
  item: 157c8ffbd8e1fc7a
  readBy: model-13b
  readOn: 2027-01-08
09-q13:
  articles:
    2004/257: a2145637172c7ab2
    2004/259: 451f82dc2193ac72
    2004/261: 8421fdcc62fc1488
    2004/264: 16c2bd4ee95a837d
    2004/265: 03a9544d28148a69
  item: a2af23811eda8723
  readBy: model-c1
  readOn: 2027-01-08
09-q14:
  articles:
    2004/277: e748839dc84ea21c
    2004/278: 36dbcb9ddff3ae4c
    2004/279: 403d0a7f263e90cc
    2004/280: ae21d18c86ae62b4
    2004/282: 42a2ef8859c695aa
    2004/283: 6b8a6fe473df9a1e
    2004/284: 5accbf751d9d0fe4
  amended:
    2004/278: 2025-12-24
  item: f069febbb536ef9e
  readBy: model-m4
  readOn: 2027-01-09
09-q23:
  articles:
    2004/278: 36dbcb9ddff3ae4c
  amended:
    2004/278: 2025-12-24
  item: 908032f731229272
  readBy: model-ch1
  readOn: 2027-01-09
