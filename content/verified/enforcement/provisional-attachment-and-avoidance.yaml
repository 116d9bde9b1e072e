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
  sheet: 27763a345d4122f9
  solvedBy: [model-13a]
  item: 8aa89b2e72e95d2e
  readBy: model-13a
  readOn: 2027-01-08
09-030:
  articles:
    2004/283: 6b8a6fe473df9a1e
  sheet: 8945cdb843e5580d
  solvedBy: [model-13a]
  item: 9ccab21daf89fbcb
  readBy: model-13a
  readOn: 2027-01-08
