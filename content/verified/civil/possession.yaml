05-068:
  articles:
    4721/979: 75433745b486151c
    4721/766: 3bf675dc1157f501
  sheet: c004be3f54e8bb2b
  solvedBy: [model-06a]
  item: f74866d160134991
  readBy: model-06a
  readOn: 2027-01-08
05-069:
  articles:
    4721/989: 252d104fa4af5261
    4721/988: 72954c9b236f0cb8
  sheet: 09219b87819793da
  solvedBy: [model-06a]
  item: 852e828d66dc6e66
  readBy: model-06a
  readOn: 2027-01-08
05-070:
  articles:
    4721/771: 3897f2786ec74fc8
    4721/769: fb5c2cca45870590
    4721/770: b210f80bb25d0f85
  sheet: fe986108a3f1f44d
  solvedBy: [model-06a]
  item: 203eb5d4080347e1
  readBy: model-m2
  readOn: 2027-01-09
05-071:
  articles:
    4721/984: b43f41280c3a3677
    4721/982: 8411d210e882d366
    4721/992: c7ff13ca7a2b8969
  sheet: 44be60a74a1e454f
  solvedBy: [model-e2]
  item: 7b67f601a6e5ecbc
  readBy: model-e2
  readOn: 2027-01-08
05-072:
  articles:
    4721/974: 2ae0acf138a1b08d
    4721/975: 5432136eb60a5da9
    4721/766: 3bf675dc1157f501
  sheet: 74d39c693e38fcff
  solvedBy: [model-06a]
  item: 393d6f9c3c54d979
  readBy: model-06a
  readOn: 2027-01-08
05-073:
  articles:
    4721/777: 20d2bd36fd498195
    4721/996: 6a98280842acd088
  sheet: a48750f15fb60935
  solvedBy: [model-06a]
  item: 53c1a5284c77fd1c
  readBy: model-m2
  readOn: 2027-01-09
05-156:
  articles:
    4721/994: 7ea4154f98a5f1a2
  sheet: a0007517b8a2cc59
  solvedBy: [model-r06]
  item: 8c54e120a54ce0e3
  readBy: model-r06
  readOn: 2027-01-09
05-157:
  articles:
    4721/991: 4ed552dbaf59d658
    4721/990: 6daba1cd5c2adb9f
    4721/989: 252d104fa4af5261
  sheet: 7a8ca145bb53b59f
  solvedBy: [model-r06]
  item: 43a4caae389b6df8
  readBy: model-r06
  readOn: 2027-01-09
05-158:
  articles:
    4721/775: '5503680858712e70'
    4721/776: 7cafe4502d37122b
    4721/772: 8a9b08df60ea7403
  sheet: d058ca9240dae38d
  solvedBy: [model-s06]
  item: 25e61285768d1890
  readBy: model-s06
  readOn: 2027-01-09
05-159:
  articles:
    4721/764: 7a1912402c8f6773
  sheet: 3a05a4292bd4ab33
  solvedBy: [model-r06]
  item: aa3fbdc1cfbd1527
  readBy: model-r06
  readOn: 2027-01-09
05-160:
  articles:
    4721/983: 143ee60cb7e00a50
    4721/981: bf325cf38202f153
    4721/992: c7ff13ca7a2b8969
  sheet: 0713539f6df59f03
  solvedBy: [model-s06]
  item: d49de015a935747f
  readBy: model-s06
  readOn: 2027-01-09
05-d38:
  articles:
    4721/984: b43f41280c3a3677
  item: bbdc1c025408298d
  readBy: model-06b
  readOn: 2027-01-08
05-d39:
  articles:
    4721/989: 252d104fa4af5261
    4721/990: 6daba1cd5c2adb9f
    4721/991: 4ed552dbaf59d658
  item: 21d22fdf2174618e
  readBy: model-c1
  readOn: 2027-01-08
05-d40:
  articles:
    4721/777: 20d2bd36fd498195
  item: 7359c307f2fe1cf6
  readBy: model-06b
  readOn: 2027-01-08
05-d41:
  articles:
    4721/771: 3897f2786ec74fc8
  item: 1aad5ae2f7599b7b
  readBy: model-06b
  readOn: 2027-01-08
05-q27:
  articles:
    4721/988: 72954c9b236f0cb8
    4721/763: 19583dad84920ea3
    4721/989: 252d104fa4af5261
    4721/990: 6daba1cd5c2adb9f
    4721/3: b32451b0c6f35814
  item: a0a22df6ad13f98f
  readBy: model-c2
  readOn: 2027-01-08
05-q28:
  articles:
    4721/979: 75433745b486151c
    4721/766: 3bf675dc1157f501
  item: e8f54d8b66d19fb6
  readBy: model-06b
  readOn: 2027-01-08
