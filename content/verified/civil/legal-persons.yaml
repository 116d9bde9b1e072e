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
  solvedBy: [model-audit-c2]
  item: 5e6588254fae2cd9
  readBy: model-audit-c2
  readOn: 2027-01-09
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
05-106:
  articles:
    4721/50: 4ae4694b2d117dc9
    4721/85: b6b54fbedd6c4ebe
  sheet: a68caef9b8b73e3b
  solvedBy: [model-audit-c2]
  item: c4f08329b14eef6f
  readBy: model-audit-c2
  readOn: 2027-01-09
05-107:
  articles:
    4721/75: 892b2975239f5410
  sheet: cdbe8627eb8a25dd
  solvedBy: [model-r04]
  item: 499861befae3484d
  readBy: model-r04
  readOn: 2027-01-09
05-108:
  articles:
    4721/82: 030e5878833151f6
    4721/69: 00f2b732b53e47d0
  sheet: 8a1a97a6f21c764d
  solvedBy: [model-s04]
  item: 7cd0f2fbdbb0929b
  readBy: model-s04
  readOn: 2027-01-09
05-109:
  articles:
    4721/83: 674339fcf9c192fc
  sheet: bb27e0fcda00725d
  solvedBy: [model-r04]
  item: 462233f2d5112715
  readBy: model-r04
  readOn: 2027-01-09
05-110:
  articles:
    4721/107: e2ba2f125b2d188b
  sheet: 5ce4804bf267f838
  solvedBy: [model-r04]
  item: 7967be4437c3df66
  readBy: model-r04
  readOn: 2027-01-09
05-111:
  articles:
    4721/67: 0816a4c0c6b6b6b3
    4721/70: 6ab118229a8d0d17
    4721/68: cc9358986470d4a4
    4721/80: 3967de24e955adad
    4721/63: 3d1b337745dd658c
  sheet: 7ad3a3b8403cf953
  solvedBy: [model-r04]
  item: 28f4aa726a8726d9
  readBy: model-r04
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
    4721/78: 49c316b9a270c9e3
  item: c17181fe98e66928
  readBy: model-audit-c2
  readOn: 2027-01-09
05-q08:
  articles:
    4721/101: 74644c066d88cd7b
    4721/102: 199c31362b6e9685
    4721/104: 151485b2f9ab7aa4
    4721/105: 3514f5f63f8a56bd
  item: 48dc5176126a7c2a
  readBy: model-m2
  readOn: 2027-01-09
