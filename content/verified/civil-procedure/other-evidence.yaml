08-053:
  articles:
    6100/227: ad9aad9d33ccff21
  sheet: 5e4eb9d19a3e119c
  solvedBy: [model-e3]
  item: 36460a3f519b4e10
  readBy: model-e3
  readOn: 2027-01-08
08-054:
  articles:
    6100/229: 41d5d93878514e96
    6100/230: 39152e92aded299d
    6100/231: ffb1ec5e6276d3db
    6100/253: 82597d753a7cf2e4
  sheet: e83f7fd8d472f651
  solvedBy: [model-12a]
  item: 04d7d0ac09158c88
  readBy: model-12b
  readOn: 2027-01-08
08-055:
  articles:
    6100/257: ae73e48071a02b8a
  sheet: 32ae36deb2819e86
  solvedBy: [model-12a]
  item: 65e298df34312f34
  readBy: model-12a
  readOn: 2027-01-08
08-056:
  articles:
    6100/251: a8b495e54411993b
    6100/248: ba99c6483e154d24
    4721/17: 49a859457c1687a6
    4721/18: 851bc3e7e103e763
  sheet: 38e60064f6b5aadd
  solvedBy: [model-12b]
  item: 5e4a3b4c483fdbb4
  readBy: model-m4
  readOn: 2027-01-09
08-057:
  articles:
    6100/272: e210e87739488942
    6100/36: 17fd850a0bd3df72
    6100/34: a0be22ca57d83014
    4721/17: 49a859457c1687a6
  sheet: 9a6c271af980eb37
  solvedBy: [model-12a]
  item: a5582167c1ea66c0
  readBy: model-12a
  readOn: 2027-01-08
08-058:
  articles:
    6100/293: d04d483d709c8641
    6100/245: 07d5e8c6d60b0900
    6100/269: 96c72f1f29301932
  sheet: 0f41412374a0fa6f
  solvedBy: [model-12a]
  item: af24512adf5f076d
  readBy: model-12a
  readOn: 2027-01-08
08-059:
  articles:
    6100/243: 4f9b9a55e4c30548
    6100/240: dca03b29dcffae99
  sheet: 2ea93cd00fd40aaf
  solvedBy: [model-12a]
  item: bd161e66566eaf44
  readBy: model-12a
  readOn: 2027-01-08
08-123:
  articles:
    6100/225: 1de2cdd2aec1ab32
    6100/226: 1cb305632b2d9bf4
    6100/187: d9fac1b8d3fadc49
    4721/184: fc0b5c4f2497a6c8
    6098/237: 6e5487038e040189
  sheet: d0c5e8629eb3e14b
  solvedBy: [model-audit-b4]
  item: 0a86df903509dfe7
  readBy: model-audit-b4
  readOn: 2027-01-09
08-124:
  articles:
    6100/281: ef90ae8cf6c36f1a
    6100/92: f1eafc8ec71a2a90
  sheet: 1a321ea303bda574
  solvedBy: [model-audit-b4]
  item: 004d9990f69a4fab
  readBy: model-audit-b4
  readOn: 2027-01-09
08-125:
  articles:
    6100/291: 6bb1eb8bbfdf4cea
    6100/190: 044a9d231b4d12e7
  sheet: 2da2f1c9efbe3259
  solvedBy: [model-r12]
  item: 9212a37b7593a220
  readBy: model-r12
  readOn: 2027-01-09
08-126:
  articles:
    6100/286: 5d06a72bc474d608
    6100/285: 7ff7fc4be3843439
  sheet: cc2424922fb3cba7
  solvedBy: [model-r12]
  item: 947a475e635c4604
  readBy: model-r12
  readOn: 2027-01-09
08-127:
  articles:
    6100/266: 954528e153e08e46
    6100/267: 8358a57ddcf34338
    6100/268: cba42c7d9e9d4ef3
  sheet: 919458e03c702401
  solvedBy: [model-r12]
  item: 69906c9669df20db
  readBy: model-r12
  readOn: 2027-01-09
08-128:
  articles:
    6100/292: 17cbbe72221cb2dd
  sheet: 964c33fbde90339f
  solvedBy: [model-audit-b4]
  item: e295c23b0943d44b
  readBy: model-audit-b4
  readOn: 2027-01-09
08-d20:
  articles:
    6100/281: ef90ae8cf6c36f1a
  item: 0737503e9338a611
  readBy: model-audit-c5
  readOn: 2027-01-09
08-d21:
  articles:
    6100/272: e210e87739488942
  item: 7e68d52e489442f4
  readBy: model-12b
  readOn: 2027-01-08
08-d22:
  articles:
    6100/274: d24a1a1cd4b02ed1
  item: cbd2329d6a424a4c
  readBy: model-12b
  readOn: 2027-01-08
08-q21:
  articles:
    6100/225: 1de2cdd2aec1ab32
    6100/226: 1cb305632b2d9bf4
    6100/227: ad9aad9d33ccff21
    6100/228: 8652f365be27f700
    6100/229: 41d5d93878514e96
  item: f03c3ef273ea84dd
  readBy: model-12b
  readOn: 2027-01-08
08-q22:
  articles:
    6100/240: dca03b29dcffae99
    6100/243: 4f9b9a55e4c30548
    6100/245: 07d5e8c6d60b0900
    6100/248: ba99c6483e154d24
    6100/251: a8b495e54411993b
    6100/257: ae73e48071a02b8a
  item: 94b8d00db7970ba9
  readBy: model-12b
  readOn: 2027-01-08
