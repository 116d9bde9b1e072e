05-014:
  articles:
    4721/60: 465ca9c0d99f31de
    4721/59: 6b57103f4f8e2db6
    4721/58: 73c86b4360e11f2e
  sheet: 2c3c816c67c78e9d
  solvedBy: [model-audit-a2]
  item: 0f19479bf895ef5b
  readBy: model-audit-a2
  readOn: 2027-01-09
05-015:
  articles:
    4721/89: fe377cfc6021394e
    4721/87: 9369f2f453812347
  sheet: 79fd3349b78119a9
  solvedBy: [model-04a]
  item: 1cb4652ca0284048
  readBy: model-04a
  readOn: 2027-01-08
05-016:
  articles:
    4721/78: 49c316b9a270c9e3
    4721/81: a6bf9827375a9ded
  sheet: 449e7b2a284b222c
  solvedBy: [model-04a]
  item: 5e6588254fae2cd9
  readBy: model-04a
  readOn: 2027-01-08
05-017:
  articles:
    4721/96: 8309a812f244c200
    4721/97: fa3017b9be128d04
    4721/56: 143e4040f9cb49d5
  sheet: 82780c8e3cb7521a
  solvedBy: [model-04a]
  item: cf950854dc49a4f5
  readBy: model-04b
  readOn: 2027-01-08
05-018:
  articles:
    4721/102: 199c31362b6e9685
    1512/53: bcfce743c07b8f69
    1512/89: 981a1a49acc33736
  sheet: e3f1755691020dee
  solvedBy: [model-e2]
  item: ad61d51b009dcbf6
  readBy: model-e2
  readOn: 2027-01-08
05-019:
  articles:
    4721/105: 3514f5f63f8a56bd
    4721/102: 199c31362b6e9685
  sheet: 07a77b6fb3ffb401
  solvedBy: [model-audit-a2]
  item: b4a9ea0d824c0973
  readBy: model-audit-a2
  readOn: 2027-01-09
05-d05:
  articles:
    4721/83: 674339fcf9c192fc
  item: d41d5b677dbfc4e0
  readBy: model-04b
  readOn: 2027-01-08
05-d06:
  articles:
    4721/62: b5623ebc46de07f1
    4721/60: 465ca9c0d99f31de
    4721/87: 9369f2f453812347
  item: 8a975ae907d7872b
  readBy: model-04b
  readOn: 2027-01-08
05-d07:
  articles:
    4721/60: 465ca9c0d99f31de
    4721/59: 6b57103f4f8e2db6
  item: c29f30cc60bb37c3
  readBy: model-04b
  readOn: 2027-01-08
05-q07:
  articles:
    4721/87: 9369f2f453812347
    4721/88: 703f330065ea9c62
    4721/89: fe377cfc6021394e
    4721/81: a6bf9827375a9ded
  item: 4b1236baca48cb45
  readBy: model-04b
  readOn: 2027-01-08
05-q08:
  articles:
    4721/101: 74644c066d88cd7b
    4721/102: 199c31362b6e9685
    4721/104: 151485b2f9ab7aa4
    4721/105: 3514f5f63f8a56bd
  item: 2da0a9b6fcd512a4
  readBy: model-04b
  readOn: 2027-01-08
