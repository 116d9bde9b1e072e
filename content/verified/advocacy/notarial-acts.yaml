15-031:
  articles:
    1512/82: ccc410c042e773b4
    1512/90: e0110110dd885cb3
  sheet: b1a7ef53660f2a62
  solvedBy: [model-20a]
  item: 0f38ada76e1c99cf
  readBy: model-20a
  readOn: 2027-01-08
15-032:
  articles:
    1512/89: 981a1a49acc33736
    4721/856: c22f27ac3e7b3cce
  sheet: c2b2681a030ff797
  solvedBy: [model-audit-a6]
  item: 79bbf20e74ee87f3
  readBy: model-audit-a6
  readOn: 2027-01-09
15-033:
  articles:
    1512/84: 7470445a9075b3a4
    1512/90: e0110110dd885cb3
    1512/89: 981a1a49acc33736
    1512/94: 7f89073f7b6b1699
  sheet: 34dfa1e187d8606f
  solvedBy: [model-20a]
  item: 6f2c0a0fc103dc30
  readBy: model-20a
  readOn: 2027-01-08
15-034:
  articles:
    1512/91: d788cda54b44571c
    1512/92: 8b9b32adc43d5706
  sheet: eafd7b169a8409a8
  solvedBy: [model-e5]
  item: 55f8e2af5bbb7519
  readBy: model-e5
  readOn: 2027-01-08
15-035:
  articles:
    1512/73: fe748cf15e189712
    1512/87: e3992d23ea9550d1
  sheet: ccbba3c3672351de
  solvedBy: [model-audit-c6]
  item: 4eae2ebe82f78ca6
  readBy: model-audit-c6
  readOn: 2027-01-09
15-036:
  articles:
    1512/76: a690747500da9eff
    4721/17: 49a859457c1687a6
    4721/18: 851bc3e7e103e763
  sheet: 41f1f08e8116fad2
  solvedBy: [model-20a]
  item: 728a09eb8a8e1066
  readBy: model-20a
  readOn: 2027-01-08
15-037:
  articles:
    1512/77: 1e7832fef8cec631
    1512/76: a690747500da9eff
    4721/17: 49a859457c1687a6
  sheet: 388bd70d71abed1a
  solvedBy: [model-audit-c6]
  item: 2ecbdafd8a5d34d9
  readBy: model-audit-c6
  readOn: 2027-01-09
15-038:
  articles:
    1512/71/B: 48fa5b5b324e24f5
    1512/71/A: 9ce701002772b7e9
    1512/61/A: bafc0633a68b43e7
  sheet: d5e9c0ac38e80b27
  solvedBy: [model-audit-a6]
  item: 0c072769e09eb8ca
  readBy: model-audit-a6
  readOn: 2027-01-09
15-039:
  articles:
    1512/71/C: 5e283b7481081b2c
  sheet: 5b448a9f450e5571
  solvedBy: [model-20a]
  item: e5bf91224f2e8500
  readBy: model-20b
  readOn: 2027-01-08
15-040:
  articles:
    1512/65: e093553d157979be
    1512/66: df0e5f833d356910
  sheet: 32e87d7a9e0525f2
  solvedBy: [model-20a]
  item: 93a85fdb120942e3
  readBy: model-20a
  readOn: 2027-01-08
15-041:
  articles:
    1512/81: 786785287976563e
  sheet: c61481c87b8a3839
  solvedBy: [model-audit-a6]
  item: 4f1cf7a4880b8511
  readBy: model-audit-a6
  readOn: 2027-01-09
15-042:
  articles:
    1512/94: 7f89073f7b6b1699
  sheet: 52c96b5e2406a79d
  solvedBy: [model-audit-a6]
  item: 1e439f65361860ef
  readBy: model-audit-a6
  readOn: 2027-01-09
15-043:
  articles:
    1512/198/A: 3d8b0e6ae2d335e1
    1512/89: 981a1a49acc33736
  amended:
    1512/198/A: 2024-11-14
  sheet: 2132e115571cb9ad
  solvedBy: [model-20a]
  item: aa2239f6c5f0bc00
  readBy: model-20a
  readOn: 2027-01-08
15-044:
  articles:
    1512/70: c9accf95171f3b03
    1512/106: 13b2997a3a43a421
  sheet: 52a7f6965c8b16dc
  solvedBy: [model-audit-a6]
  item: c8fa225998ca9629
  readBy: model-audit-a6
  readOn: 2027-01-09
15-d12:
  articles:
    1512/65: e093553d157979be
    1512/66: df0e5f833d356910
  item: 974b483f5fb84f0a
  readBy: model-20b
  readOn: 2027-01-08
15-q11:
  articles:
    1512/82: ccc410c042e773b4
    1512/84: 7470445a9075b3a4
    1512/87: e3992d23ea9550d1
    1512/89: 981a1a49acc33736
    1512/90: e0110110dd885cb3
    1512/91: d788cda54b44571c
    1512/92: 8b9b32adc43d5706
  item: 8908cd885b153d6d
  readBy: model-20b
  readOn: 2027-01-08
15-q12:
  articles:
    1512/71/A: 9ce701002772b7e9
    1512/71/B: 48fa5b5b324e24f5
    1512/71/C: 5e283b7481081b2c
    4721/598: c38f9d2796277fa5
  item: 3dccf9eafcc35ba9
  readBy: model-20b
  readOn: 2027-01-08
