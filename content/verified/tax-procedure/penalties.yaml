14-015:
  articles:
    213/344: 73d0765f687d0c93
    213/359: e11958d20e3b2a84
    213/341: ddee6552de6bd00b
  sheet: fc9c2818ede11f4e
  solvedBy: [model-18a]
  item: 8bc9d118c022f4bb
  readBy: model-18a
  readOn: 2027-01-08
14-016:
  articles:
    213/339: f22cd2c365438026
    213/344: 73d0765f687d0c93
  sheet: 7d568dac89cfd5ff
  solvedBy: [model-18a]
  item: 2083e79527e3c3a7
  readBy: model-18a
  readOn: 2027-01-08
14-017:
  articles:
    213/371: 626b372ca8dbdc71
  sheet: dcaaed2d2da7c662
  solvedBy: [model-18a]
  fault: The basis text gives the conditions of VUK 371 as complete, but omits that the petition must precede any finding of an evasion offence, which also limits the why of option A.
14-018:
  articles:
    213/367: 443a90ed19c8c1ca
    213/359: e11958d20e3b2a84
  sheet: 223bd54a20ddd195
  solvedBy: [model-18a]
  item: 47b851b6bd131d40
  readBy: model-18a
  readOn: 2027-01-08
