06-066:
  articles:
    6098/478: 3fc4460fdae85412
  sheet: d2021af01e871c69
  solvedBy: [model-08a]
  item: 1e577406e8320ad8
  readBy: model-08a
  readOn: 2027-01-08
06-067:
  articles:
    6098/504: 87cd5f4f8f2a0f47
    1512/61/A: bafc0633a68b43e7
  sheet: 80a3fd8c62a7b814
  solvedBy: [model-08b]
  item: 397483c37939cb7b
  readBy: model-08b
  readOn: 2027-01-08
06-068:
  articles:
    6098/480: 723b22db562de68e
    6098/481: 0b4ea728701023f6
  sheet: f8bda7f5d1e30a5a
  solvedBy: [model-08a]
  item: 0b583719920a22cf
  readBy: model-08a
  readOn: 2027-01-08
06-069:
  articles:
    6098/447: 793e4c089c6efa68
    6098/444: 9c4648ebc7a66389
    6098/445: b6cb7309a259fc67
    6098/446: 9fabddbf22ed5cac
  sheet: 95fba10d0b6d4873
  solvedBy: [model-e2]
  item: a4a2f60fa0598875
  readBy: model-e2
  readOn: 2027-01-08
06-136:
  articles:
    6098/475: f862bac1a6ea8de1
  sheet: 73efa0e09c01e978
  solvedBy: [model-r08]
  item: 4056cd558b9f1697
  readBy: model-r08
  readOn: 2027-01-09
06-137:
  articles:
    6098/483: bdb06540a8fd02fd
  sheet: 495e79d11f4b611b
  solvedBy: [model-r08]
  item: 1af84d1007bbb209
  readBy: model-r08
  readOn: 2027-01-09
06-138:
  articles:
    6098/507: 1b82f71ba323c0bd
    6098/506: da6ef9e63ab3d8bb
  sheet: c5076564ce974423
  solvedBy: [model-r08]
  item: bb2488c49d797a0b
  readBy: model-r08
  readOn: 2027-01-09
06-139:
  articles:
    6098/514: e54b251ea3922111
    6098/510: d29361c54c50507e
    6098/513: e97c985b8442806a
    6098/512: 292bdde53f895a77
    6098/508: 165a88aec6dc7748
  sheet: fa5b040316de4126
  solvedBy: [model-r08]
  item: db75f909182ce188
  readBy: model-s08
  readOn: 2027-01-09
06-d31:
  articles:
    6098/478: 3fc4460fdae85412
    6098/477: 2c6893f20c9d3c19
  item: eafd731c2d360e09
  readBy: model-audit-a2
  readOn: 2027-01-09
06-d32:
  articles:
    6098/478: 3fc4460fdae85412
  item: 1ff77a6db0a05160
  readBy: model-08b
  readOn: 2027-01-08
06-d33:
  articles:
    6098/445: b6cb7309a259fc67
    6098/444: 9c4648ebc7a66389
  item: 303e4b49b23a3d46
  readBy: model-08b
  readOn: 2027-01-08
06-d34:
  articles:
    6098/420: 6167adaab73ab1ca
  item: efd3ed92f6cd3eac
  readBy: model-08b
  readOn: 2027-01-08
06-q27:
  articles:
    6098/474: b6f37114516e5f59
    6098/475: f862bac1a6ea8de1
    6098/477: 2c6893f20c9d3c19
    6098/478: 3fc4460fdae85412
    6098/480: 723b22db562de68e
  item: 322f0b8db6edb93b
  readBy: model-m3
  readOn: 2027-01-09
06-q28:
  articles:
    6098/502: b0fd9727eee1296c
    6098/504: 87cd5f4f8f2a0f47
    6098/506: da6ef9e63ab3d8bb
    6098/512: 292bdde53f895a77
    6098/513: e97c985b8442806a
    6098/147: 8d5113431999362f
    6098/149: cbeb5e94a13166b3
    1136/164: 2f14f2ba3da7b32b
    6102/20: 976865b7a330f8e0
  item: 7abb379e70bc9dae
  readBy: model-c1
  readOn: 2027-01-08
