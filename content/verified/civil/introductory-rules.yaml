05-001:
  articles:
    4721/1: 401c6a89c69bd739
  sheet: c982a0b11483bdb4
  solvedBy: [model-04a]
  item: 79928de270c1e457
  readBy: model-04a
  readOn: 2027-01-08
05-002:
  articles:
    4721/4: c7557f8665bbb0a6
    4721/27: 65eb71c2cc2da437
    4721/1: 401c6a89c69bd739
  amended:
    4721/27: 2025-12-25
  sheet: 53fc9373858df9c8
  solvedBy: [model-04a]
  item: 71a701fce1736e6a
  readBy: model-04a
  readOn: 2027-01-08
05-003:
  articles:
    4721/2: 07a77dc7a3ba74b6
    4721/1023: e7c72d34e6ac6500
  sheet: 9b6ea24b3ef07cfa
  solvedBy: [model-04a]
  item: 6b563aae34dc4cc2
  readBy: model-04a
  readOn: 2027-01-08
05-004:
  articles:
    4721/3: b32451b0c6f35814
    4721/988: 72954c9b236f0cb8
    4721/6: 9089b60a817b8b91
  sheet: 494fe34ce4bfd476
  solvedBy: [model-04a]
  item: bf3c32f7291414ec
  readBy: model-04a
  readOn: 2027-01-08
05-095:
  articles:
    4721/5: 1bd39dbf117e1f57
    6098/36: a8e1fc5afa71ebe1
  sheet: 3a057f8d8aa231ce
  solvedBy: [model-r04]
  item: b959aa9513d1a44c
  readBy: model-r04
  readOn: 2027-01-09
05-096:
  articles:
    4721/7: 8a766bf6300539db
  sheet: 428d3c4c4e2f4aba
  solvedBy: [model-r04]
  item: 1fa9bdd05ee2a80b
  readBy: model-r04
  readOn: 2027-01-09
05-097:
  articles:
    4721/6: 9089b60a817b8b91
  sheet: c22b093cdc29b771
  solvedBy: [model-r04]
  item: bca39a3d5345756b
  readBy: model-r04
  readOn: 2027-01-09
05-q01:
  articles:
    4721/1: 401c6a89c69bd739
    4721/4: c7557f8665bbb0a6
  item: 8af6de0302e9885b
  readBy: model-04b
  readOn: 2027-01-08
05-q02:
  articles:
    4721/3: b32451b0c6f35814
    4721/2: 07a77dc7a3ba74b6
    4721/988: 72954c9b236f0cb8
    4721/1023: e7c72d34e6ac6500
  item: 4ab22d42433b49e7
  readBy: model-04b
  readOn: 2027-01-08
