10-043:
  articles:
    5237/102: 78d8a29ded88fb21
    5237/106: 19973dcaf19a0cf3
    5237/96: 170c83deacf2b0aa
    5237/86: 2b09ca0c03ca89dd
    5237/94: 20af0d0960adc0f1
  amended:
    5237/106: 2025-06-04
    5237/86: 2025-06-04
  sheet: ca9c1638a3907e4f
  solvedBy: [model-15a]
  item: b6eae2cbe4459dfe
  readBy: model-15a
  readOn: 2027-01-08
10-044:
  articles:
    5237/102: 78d8a29ded88fb21
    5237/105: 156647af7e9fda43
    5237/103: 9d3279c70718243e
    5237/123/A: 78c720f07e7f34d4
  sheet: 3564aab8f266024f
  solvedBy: [model-15a]
  item: 79e965afbba29267
  readBy: model-15a
  readOn: 2027-01-08
10-045:
  articles:
    5237/107: ea4425628a5a0782
    5237/148: 386a75b481707693
    5237/157: 1f7c5e8af20f63ea
    5237/250: 0ebba592f7025f38
  sheet: f60e84c4f43a472c
  solvedBy: [model-15a]
  item: fe83439060c61674
  readBy: model-m5
  readOn: 2027-01-09
10-046:
  articles:
    5237/109: 205990b4730b730b
    5237/110: e94382f3b8bc73c5
  sheet: 7079effe146f03a6
  solvedBy: [model-audit-c6]
  item: aa951e10e2f3cdcc
  readBy: model-audit-c6
  readOn: 2027-01-09
10-096:
  articles:
    5237/129: 0cc7014b0ec57a52
    5237/128: 25c02fd9f5491392
  sheet: a67a322876790457
  solvedBy: [model-audit-b4]
  item: a4de4ed2dff14775
  readBy: model-audit-b4
  readOn: 2027-01-09
10-097:
  articles:
    5237/131: 4061f02dd60bcf29
    4721/17: 49a859457c1687a6
    5237/130: 14a05cd7785e8382
  sheet: 6f286531a7b7f243
  solvedBy: [model-audit-b4]
  item: fc14c539ad9b1f8f
  readBy: model-m8
  readOn: 2027-01-09
10-098:
  articles:
    5237/139: 6da9208d345bd9f2
    5237/136: 75e98b2416b26062
    5237/132: c22d19b49b903611
    5237/133: c50a9219468cead2
    5237/134: 4ddff3f2aa8a6988
    5237/123: daedb5df94e304c8
  sheet: 79045d032f3dfeb1
  solvedBy: [model-r15]
  item: 30792810f4b1547c
  readBy: model-r15
  readOn: 2027-01-09
10-099:
  articles:
    5237/104: 3ea83bbfff6671a2
    5237/103: 9d3279c70718243e
  sheet: dff915578379c071
  solvedBy: [model-r15]
  item: c9f8d4d34065088c
  readBy: model-s15
  readOn: 2027-01-09
10-q19:
  articles:
    5237/102: 78d8a29ded88fb21
    5237/103: 9d3279c70718243e
    5237/105: 156647af7e9fda43
  item: 9db3b8ca59dcd070
  readBy: model-c2
  readOn: 2027-01-08
10-q20:
  articles:
    5237/125: 6f459c3d915341d2
    5237/129: 0cc7014b0ec57a52
    5237/131: 4061f02dd60bcf29
    5237/73: 80b01efd5d83168a
    5237/75: d9f1208192333854
    5271/253: d48f3d241f00f1e3
  amended:
    5237/73: 2024-11-07
    5237/75: 2025-12-24
    5271/253: 2026-08-08
  item: a81a0a188b89e815
  readBy: model-m5
  readOn: 2027-01-09
