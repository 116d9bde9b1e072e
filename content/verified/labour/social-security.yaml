12-032:
  articles:
    5510/4: 9327346d08c090f6
  sheet: 6477e64053fb3263
  solvedBy: [model-17a]
  item: 2df77fd755d32ba4
  readBy: model-m2
  readOn: 2027-01-09
12-033:
  articles:
    5510/13: 2fc3a969eab2bcd1
    5510/11: fb25d32da31a36f4
  sheet: 5655aec7406e3f22
  solvedBy: [model-audit-a4]
  item: e5955679ee38a9e9
  readBy: model-audit-a4
  readOn: 2027-01-09
12-034:
  articles:
    5510/21: 956e7c529ff76d5e
    5510/13: 2fc3a969eab2bcd1
    5510/18: 7b7f9a438d1a0400
  amended:
    5510/18: 2026-04-22
  sheet: 6baa5a12fd4913ff
  solvedBy: [model-e4]
  item: d2bc3b89a96edb57
  readBy: model-e4
  readOn: 2027-01-08
12-035:
  articles:
    5510/3: c30d5174321746eb
    5510/16: 00f86792c6735258
    5510/26: d7f7c21a9004cdd7
  sheet: ca46395846c30dd3
  solvedBy: [model-17a]
  item: 5cac88125378bb37
  readBy: model-17a
  readOn: 2027-01-08
12-036:
  articles:
    5510/26: d7f7c21a9004cdd7
    5510/25: d3143b97ae916acf
    5510/19: 67fc10c7973da2ce
  sheet: 34e098d043c10e06
  solvedBy: [model-17a]
  item: 5df7785a84a85adb
  readBy: model-17a
  readOn: 2027-01-08
12-037:
  articles:
    4447/50: e89f10ba947fa7d3
    4447/51: 3e20bdeff6642227
  sheet: a74eb40a58a3a817
  solvedBy: [model-audit-a4]
  item: 990d3a2a2d98fbf2
  readBy: model-audit-a4
  readOn: 2027-01-09
12-067:
  articles:
    5510/8: 4c2f7f85fbde5ae5
    5510/7: fedc7593d796724e
  sheet: 17c808921cc17e50
  solvedBy: [model-r17]
  item: a22315dc18776091
  readBy: model-r17
  readOn: 2027-01-09
12-068:
  articles:
    5510/5: 6131ca8e104a1d57
  sheet: 24a01d0d8acd098b
  solvedBy: [model-s17]
  item: 7f9829c231c81ed1
  readBy: model-s17
  readOn: 2027-01-09
12-069:
  articles:
    5510/32: 26bc6fe98936f172
  sheet: 93085683a542d663
  solvedBy: [model-r17]
  item: a69adef756ad6481
  readBy: model-r17
  readOn: 2027-01-09
12-070:
  articles:
    5510/34: 05fd0155999164c6
  sheet: 1b2a9e55a399b3c8
  solvedBy: [model-audit-b3]
  item: 77510a2006b9a7b9
  readBy: model-audit-b3
  readOn: 2027-01-09
12-071:
  articles:
    5510/60: d9c9641dd9dacd3a
  amended:
    5510/60: 2025-01-09
  sheet: 5440a36632507f10
  solvedBy: [model-r17]
  item: c89c20a7cc225510
  readBy: model-s17
  readOn: 2027-01-09
12-072:
  articles:
    4447/52: 0cd7c57ff8bb788e
  sheet: 76f0881f0f651943
  solvedBy: [model-r17]
  item: 6dd7870d3718db5b
  readBy: model-r17
  readOn: 2027-01-09
12-d24:
  articles:
    5510/13: 2fc3a969eab2bcd1
    5510/21: 956e7c529ff76d5e
  item: 052a4cc5a9c079a4
  readBy: model-17b
  readOn: 2027-01-08
12-d25:
  articles:
    4447/48: c68dc077e59332ef
  item: 1b933250ca0fdc6d
  readBy: model-17b
  readOn: 2027-01-08
12-d26:
  articles:
    5510/86: c58b06f5b04a9372
  item: 5d38ea127fb1cbd1
  readBy: model-m2
  readOn: 2027-01-09
12-d27:
  articles:
    5510/93: 9249cb2a44f928ac
  item: 3bea20e0290535ac
  readBy: model-17b
  readOn: 2027-01-08
12-q15:
  articles:
    5510/13: 2fc3a969eab2bcd1
    5510/18: 7b7f9a438d1a0400
    5510/19: 67fc10c7973da2ce
  amended:
    5510/18: 2026-04-22
  item: 56cdb55588d6f769
  readBy: model-c3
  readOn: 2027-01-08
12-q16:
  articles:
    5510/25: d3143b97ae916acf
    5510/26: d7f7c21a9004cdd7
  item: 7af494aa7aae6c4f
  readBy: model-17b
  readOn: 2027-01-08
