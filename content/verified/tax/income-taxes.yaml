13-005:
  articles:
    193/67: e04f4e89aee41fa7
    193/1: 0ca33f814849caae
  sheet: 1d8962ade839b805
  solvedBy: [model-audit-a2]
  item: 63b026e1c7b213b6
  readBy: model-audit-a2
  readOn: 2027-01-09
13-006:
  articles:
    193/3: 8057bbca47532a35
    193/5: b56bcac58e3417a3
    193/4: d806e9e6f8a53062
  sheet: b369c0dd4757040f
  solvedBy: [model-18a]
  item: 053430e25c70e43b
  readBy: model-18a
  readOn: 2027-01-08
13-007:
  articles:
    193/61: 8099485cf4637b72
    193/65: 24550308ee58651a
    193/70: 0eaa599fb68bb980
  sheet: 9c4f846ca5ee0a69
  solvedBy: [model-audit-a2]
  item: 2414ee2a6e3beac2
  readBy: model-audit-a2
  readOn: 2027-01-09
13-008:
  articles:
    5520/5: a1b052a0f849057d
    193/18: c9f7071584520065
    193/Mükerrer 20: 6959b71acfda8388
    193/21: 0ca0510e66c72f90
  amended:
    5520/5: 2024-07-28
  sheet: 2f5adacd9efa6a12
  solvedBy: [model-18a]
  item: c84cedc7cc97dedd
  readBy: model-18a
  readOn: 2027-01-08
13-009:
  articles:
    5520/1: e170535bdfed0ff2
    5520/2: c8d84427c479f122
  sheet: 8150a20aab31d144
  solvedBy: [model-audit-a2]
  item: 6efd5cf4c1eac971
  readBy: model-m1
  readOn: 2027-01-09
13-010:
  articles:
    5520/12: 2de2844045af588a
  sheet: 7b7d4cfbacf656f9
  solvedBy: [model-18a]
  item: 5531007530c6be9e
  readBy: model-18a
  readOn: 2027-01-08
13-011:
  articles:
    193/94: 8d04638ed733c9db
    193/61: 8099485cf4637b72
    193/23: e685c2f85b5ad474
    193/70: 0eaa599fb68bb980
  amended:
    193/94: 2024-07-28
    193/23: 2026-05-21
  sheet: 112b7b3293946700
  solvedBy: [model-e1]
  item: 1a8324120b499a68
  readBy: model-e1
  readOn: 2027-01-08
13-025:
  articles:
    193/Mükerrer 80: f6d38b4b82ad64b7
  sheet: baec928546babe26
  solvedBy: [model-r18]
  item: e3829a98e31677e7
  readBy: model-m9
  readOn: 2027-01-09
13-026:
  articles:
    193/41: 668b81b0b4cce1e8
    193/40: 64248dedf5a31406
  amended:
    193/41: 2026-04-02
    193/40: 2026-04-22
  sheet: b5560168f82eec90
  solvedBy: [model-r18]
  item: de54f0f20cd877e8
  readBy: model-r18
  readOn: 2027-01-09
13-027:
  articles:
    193/37: a77b2949da5acd8c
    193/75: 0014cdcbb982b5a9
  sheet: 4d3d3b377291340e
  solvedBy: [model-r18]
  item: 661d04ed35ad0058
  readBy: model-s18
  readOn: 2027-01-09
13-028:
  articles:
    5520/3: 948c0552011a575c
  sheet: f7f7ab1c7196dd37
  solvedBy: [model-r18]
  item: cb07af22b7fed597
  readBy: model-r18
  readOn: 2027-01-09
13-029:
  articles:
    5520/13: 28dd9852312ee93a
  sheet: d833e277d6057dff
  solvedBy: [model-audit-b1]
  item: 375493e87483fe2d
  readBy: model-audit-b1
  readOn: 2027-01-09
13-d01:
  articles:
    193/92: ff24a7d63a4cd1d6
    213/Mükerrer 28: c512d733f1c4aa8e
  item: 50553c7b144a2d34
  readBy: model-audit-c3
  readOn: 2027-01-09
13-d02:
  articles:
    193/Mükerrer 80: f6d38b4b82ad64b7
    193/37: a77b2949da5acd8c
  item: 9acc69b23d77b691
  readBy: model-m9
  readOn: 2027-01-09
13-q03:
  articles:
    193/1: 0ca33f814849caae
    193/2: 99cf638723e47cbf
    193/3: 8057bbca47532a35
    193/4: d806e9e6f8a53062
    193/5: b56bcac58e3417a3
    193/6: 731b812b158092fb
  item: 00e106686efaf697
  readBy: model-18b
  readOn: 2027-01-08
13-q04:
  articles:
    5520/1: e170535bdfed0ff2
    5520/2: c8d84427c479f122
    5520/3: 948c0552011a575c
  item: e744edca0de1daa7
  readBy: model-18b
  readOn: 2027-01-08
13-q12:
  articles:
    193/Mükerrer 120: ee149c20b15cd418
    5520/32: 631d42a610ba0161
    193/42: e1791f7d263fddaf
  amended:
    193/Mükerrer 120: 2025-12-04
    5520/32: 2026-12-03
  item: fc7f87c6dd24f425
  readBy: model-audit-c3
  readOn: 2027-01-09
