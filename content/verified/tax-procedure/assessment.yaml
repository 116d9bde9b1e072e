14-005:
  articles:
    213/22: 6e8109b6f73895d9
    213/Mükerrer 30: 35ef8c97230aa4a2
    213/19: f028b1373d9af3d7
    213/20: 0428d3ea813e4345
    213/21: aa8c7f95cac7fb5c
    213/23: c6233ca297155e8b
  sheet: cfc6acbe916ae3e6
  solvedBy: [model-18a]
  item: e75338d94707a9b5
  readBy: model-18b
  readOn: 2027-01-08
14-006:
  articles:
    213/29: 714a40f6b3a15ab2
    213/34: 9950505574f72707
    213/30: 78f15f68f9f45a66
    213/Mükerrer 30: 35ef8c97230aa4a2
    213/25: 3daf38e67682de0d
  sheet: cdc64d0b92e1cabb
  solvedBy: [model-18a]
  item: 44355d99520b93bf
  readBy: model-18a
  readOn: 2027-01-08
14-007:
  articles:
    213/30: 78f15f68f9f45a66
    6183/55: b177fa2c922ed9d4
  sheet: 6e43c73610446b6a
  solvedBy: [model-18a]
  item: 9b793916443d0d6d
  readBy: model-18b
  readOn: 2027-01-08
14-008:
  articles:
    213/108: c81b51c7dd65fd17
    213/35: a0c84461a01efe47
  sheet: b6a0af6d1ff91c6b
  solvedBy: [model-18a]
  item: 88988afac1821733
  readBy: model-18a
  readOn: 2027-01-08
14-009:
  articles:
    213/107/A: b32af74223d3c176
    2577/7: 9e0151d649d9c94f
  amended:
    213/107/A: 2026-06-24
  sheet: ab28d5124a62d581
  solvedBy: [model-18a]
  item: abe33ad34e3941f2
  readBy: model-18a
  readOn: 2027-01-08
14-010:
  articles:
    213/102: 7408a27a40851080
    213/101: 2ad76320995d0772
    213/18: 3aa4ef59f5b82971
    213/106: 0f88190d0c4c365c
  sheet: 3f4a036211724e51
  solvedBy: [model-18a]
  item: 9608772f454a10a1
  readBy: model-m1
  readOn: 2027-01-09
14-025:
  articles:
    213/103: c7a2d2d4c2136ebf
    213/101: 2ad76320995d0772
  sheet: fb3bb02a1200b533
  solvedBy: [model-r18]
  item: 22143ed7312279ce
  readBy: model-s18
  readOn: 2027-01-09
14-026:
  articles:
    213/112: efa8cb494711f499
  amended:
    213/112: 2024-07-28
  sheet: 0472a01d67f2969f
  solvedBy: [model-r18]
  item: 094dec25ce6995b0
  readBy: model-r18
  readOn: 2027-01-09
14-027:
  articles:
    213/28: 085283c8f4beabef
    213/25: 3daf38e67682de0d
  sheet: 11959d5d170ca117
  solvedBy: [model-r18]
  item: 5e256c2b7458e132
  readBy: model-r18
  readOn: 2027-01-09
14-d03:
  articles:
    213/107/A: b32af74223d3c176
  amended:
    213/107/A: 2026-06-24
  item: d67a64756a4e7869
  readBy: model-18b
  readOn: 2027-01-08
14-d04:
  articles:
    213/106: 0f88190d0c4c365c
  item: c927be3df560b1cd
  readBy: model-audit-c3
  readOn: 2027-01-09
14-d05:
  articles:
    213/112: efa8cb494711f499
  amended:
    213/112: 2024-07-28
  item: e1ee39dfde2b19e6
  readBy: model-18b
  readOn: 2027-01-08
14-q03:
  articles:
    213/20: 0428d3ea813e4345
    213/25: 3daf38e67682de0d
    213/29: 714a40f6b3a15ab2
    213/30: 78f15f68f9f45a66
    213/Mükerrer 30: 35ef8c97230aa4a2
    213/34: 9950505574f72707
  item: 9e3b62ffe6c5fc60
  readBy: model-18b
  readOn: 2027-01-08
14-q04:
  articles:
    213/93: 857be43c7c83603a
    213/94: d6cced6ffadfe6b6
    213/101: 2ad76320995d0772
    213/102: 7408a27a40851080
    213/103: c7a2d2d4c2136ebf
  item: 0c37360b466aa796
  readBy: model-18b
  readOn: 2027-01-08
14-q13:
  articles:
    213/107/A: b32af74223d3c176
  amended:
    213/107/A: 2026-06-24
  item: 2459341c38d0e721
  readBy: model-ch2
  readOn: 2027-01-09
