10-047:
  articles:
    5237/142: 7c269e860d75ff7c
    5237/116: 2f59028ab3a5ad0e
    5237/151: 6bb43a2f3e653db8
    5271/253: d48f3d241f00f1e3
  amended:
    5271/253: 2026-08-08
  sheet: 766eac8b36319a67
  solvedBy: [model-15a]
  item: cb3db5523b3d4dc8
  readBy: model-15b
  readOn: 2027-01-08
10-048:
  articles:
    5237/148: 386a75b481707693
    5237/142: 7c269e860d75ff7c
    5237/157: 1f7c5e8af20f63ea
    5237/155: 28bfe7073bcf8257
  amended:
    5237/155: 2025-12-24
  sheet: 36e1b546d9ede2df
  solvedBy: [model-15a]
  item: 79c1a4c7db3766af
  readBy: model-m5
  readOn: 2027-01-09
10-049:
  articles:
    5237/167: 7f4e53a53d79085d
    4721/18: 851bc3e7e103e763
  sheet: a44bff1b20c1003f
  solvedBy: [model-15a]
  item: e72b8974981edfb8
  readBy: model-15a
  readOn: 2027-01-08
10-050:
  articles:
    5237/168: 6ff6f7956468cb75
    5271/2: c56859b7bcedf368
    5237/148: 386a75b481707693
  sheet: 413aba61c9ece46e
  solvedBy: [model-audit-a5]
  item: 4221128eb66e20af
  readBy: model-audit-a5
  readOn: 2027-01-09
10-051:
  articles:
    5237/155: 28bfe7073bcf8257
  amended:
    5237/155: 2025-12-24
  sheet: 5ee7b7213be7578a
  solvedBy: [model-15a]
  item: 9735dcd75a71df01
  readBy: model-15a
  readOn: 2027-01-08
10-100:
  articles:
    5237/150: 0b7f167115be3143
    5237/144: e1b158368e9d2e3e
    5237/159: 728de6658d2b98d4
  sheet: c2b45028feebc523
  solvedBy: [model-r15]
  item: 4d4e5c256f645527
  readBy: model-r15
  readOn: 2027-01-09
10-101:
  articles:
    5237/146: ee48f7e0b9e5b2c5
    5237/143: 5c9a622201f350c0
    5237/141: 672ebab247d275d7
    5237/6: 82378c13bb74caab
  sheet: 3d685f616db26d27
  solvedBy: [model-r15]
  item: aacf3d4ceed73733
  readBy: model-r15
  readOn: 2027-01-09
10-102:
  articles:
    5237/158: d292aa82b6c64004
    5237/245: 6001ca83f3e7aa4e
  amended:
    5237/158: 2026-07-16
  sheet: 2f9f0b4bd4e102c7
  solvedBy: [model-r15]
  item: cd33d918a9d8be40
  readBy: model-r15
  readOn: 2027-01-09
10-103:
  articles:
    5237/160: 279d9b1940ffa07a
    5237/141: 672ebab247d275d7
    5237/155: 28bfe7073bcf8257
    5237/157: 1f7c5e8af20f63ea
    5237/165: 8550a38a94e3e8fb
  amended:
    5237/155: 2025-12-24
  sheet: 348304dbf8551783
  solvedBy: [model-audit-c6]
  item: 2438e0ef36db7db9
  readBy: model-audit-c6
  readOn: 2027-01-09
10-104:
  articles:
    5237/163: dc022a85fde937b0
    5237/168: 6ff6f7956468cb75
  sheet: 5b003be5eced396b
  solvedBy: [model-r15]
  item: 8f3862ea097ea774
  readBy: model-r15
  readOn: 2027-01-09
10-q21:
  articles:
    5237/141: 672ebab247d275d7
    5237/142: 7c269e860d75ff7c
    5237/143: 5c9a622201f350c0
    5237/144: e1b158368e9d2e3e
    5237/145: a3f5030d45557625
    5237/167: 7f4e53a53d79085d
    5237/168: 6ff6f7956468cb75
  item: d8adc888a513eb45
  readBy: model-c2
  readOn: 2027-01-08
10-q22:
  articles:
    5237/148: 386a75b481707693
    5237/149: 5129369b23cd07d6
    5237/150: 0b7f167115be3143
    5237/167: 7f4e53a53d79085d
    5237/168: 6ff6f7956468cb75
  item: a9d4f888901adb55
  readBy: model-15b
  readOn: 2027-01-08
10-q31:
  articles:
    5237/155: 28bfe7073bcf8257
  amended:
    5237/155: 2025-12-24
  item: e696237d50a565d3
  readBy: model-audit-c6
  readOn: 2027-01-09
10-q32:
  articles:
    5237/158: d292aa82b6c64004
  amended:
    5237/158: 2026-07-16
  item: 6f5b180060c5f0f3
  readBy: model-audit-c6
  readOn: 2027-01-09
