07-011:
  articles:
    6102/46: fc41a1399fd2a88f
  sheet: 455e7e43416923bb
  solvedBy: [model-09a]
  item: 0a4681bca3556060
  readBy: model-09a
  readOn: 2027-01-08
07-012:
  articles:
    6102/53: 7030a4fb761bf50d
    6102/55: 8dab049960ee68a9
  sheet: 3101aca237a6fe97
  solvedBy: [model-e3]
  item: 55480b68e5bbfa37
  readBy: model-e3
  readOn: 2027-01-08
07-013:
  articles:
    6102/40: e2df2c292f0512a2
    6102/48: e173a0a0c4676c00
  sheet: 79e1c66b2f60438d
  solvedBy: [model-09a]
  item: 6747afa4c2015fe0
  readBy: model-09a
  readOn: 2027-01-08
07-014:
  articles:
    6102/37: fec3d21e0eb17d6b
    6098/549: b1585604290c877d
  sheet: 3948fea28351072a
  solvedBy: [model-e3]
  item: b95ce9e80613df36
  readBy: model-e3
  readOn: 2027-01-08
07-015:
  articles:
    6102/34: 75cadc3e89babd65
    6102/30: eccb386a421293c5
  sheet: f89124919920d5cf
  solvedBy: [model-audit-c4]
  item: 6aa34e45067828e3
  readBy: model-audit-c4
  readOn: 2027-01-09
07-016:
  articles:
    6102/51: b5bf75fd446e6092
    6102/46: fc41a1399fd2a88f
  sheet: 3f95a46a01bc77ed
  solvedBy: [model-09a]
  item: b33b96d08645157e
  readBy: model-09a
  readOn: 2027-01-08
07-086:
  articles:
    6102/36: 6a05b1601fb0629f
  sheet: f84d55f06fa8345c
  solvedBy: [model-r09]
  item: 97f8b122be4969a3
  readBy: model-s09
  readOn: 2027-01-09
07-087:
  articles:
    6102/32: 6e9c20f4c9f3fb11
  sheet: 2529fb54c5ef8f60
  solvedBy: [model-r09]
  item: 9783bdf4f695befc
  readBy: model-r09
  readOn: 2027-01-09
07-088:
  articles:
    6102/43: 8721fdae2d2e9e49
    6102/42: 19255f29fcc39128
    6102/41: 142945985fd3d339
    6102/46: fc41a1399fd2a88f
  sheet: 1633aa355e7abf77
  solvedBy: [model-audit-b3]
  item: a123489aa679b2d7
  readBy: model-audit-b3
  readOn: 2027-01-09
07-089:
  articles:
    6102/47: d2016edf9e196970
  sheet: b4979ee03193b5d6
  solvedBy: [model-r09]
  item: 97e1bd84b5ba8e84
  readBy: model-r09
  readOn: 2027-01-09
07-090:
  articles:
    6102/52: e4ed0334b022af1e
    6102/45: a4e9a38e3ae5218c
    6102/50: a80a7de41193809d
  sheet: 20e8319a7bc320cb
  solvedBy: [model-s09]
  item: 5f058ef62fedf20e
  readBy: model-s09
  readOn: 2027-01-09
07-d06:
  articles:
    6102/30: eccb386a421293c5
  item: 09aa544e67db8dfb
  readBy: model-09b
  readOn: 2027-01-08
07-d07:
  articles:
    6102/34: 75cadc3e89babd65
  item: 7b52a0b9d02bdaa3
  readBy: model-audit-c4
  readOn: 2027-01-09
07-d08:
  articles:
    6102/32: 6e9c20f4c9f3fb11
  item: 46afb3e6d9bd6b80
  readBy: model-09b
  readOn: 2027-01-08
07-q05:
  articles:
    6102/36: 6a05b1601fb0629f
    6102/37: fec3d21e0eb17d6b
    6102/35: a48c7ce16b823cad
  item: 8760e54db4ca5242
  readBy: model-09b
  readOn: 2027-01-08
07-q06:
  articles:
    6102/40: e2df2c292f0512a2
    6102/41: 142945985fd3d339
    6102/43: 8721fdae2d2e9e49
    6102/46: fc41a1399fd2a88f
    6102/48: e173a0a0c4676c00
    6102/49: c4233eeeb587d2b4
    6102/50: a80a7de41193809d
  item: 8152d4945a991c84
  readBy: model-audit-c4
  readOn: 2027-01-09
