11-020:
  articles:
    5271/139: bb23e722cb003b65
    5271/119: 462d77137aea841f
    5271/118: 0841da34be2e2cce
    5271/127: 6afbbf8e7ec7a121
    5271/135: c5aa53259bb5c531
  sheet: ab14bf96153a6148
  solvedBy: [model-16a]
  item: f1ed01a61134c764
  readBy: model-16a
  readOn: 2027-01-08
11-021:
  articles:
    5271/127: 6afbbf8e7ec7a121
  sheet: b4c5fe7cd885d3ad
  solvedBy: [model-audit-c6]
  item: 09490fe4a1ca2b61
  readBy: model-audit-c6
  readOn: 2027-01-09
11-022:
  articles:
    5271/130: 861c75e563dc7105
  sheet: 8aa0da4ff59e7ee0
  solvedBy: [model-e4]
  item: ca33b30f3207d469
  readBy: model-e4
  readOn: 2027-01-08
11-023:
  articles:
    5271/138: a5c7b4f651136c9b
    5271/135: c5aa53259bb5c531
    5271/45: e23e95c1c15acdd3
  sheet: 3a7394264c2f4d0a
  solvedBy: [model-16a]
  item: 0818b55820356266
  readBy: model-16a
  readOn: 2027-01-08
11-055:
  articles:
    5271/126: d5c69d79a3627724
    5271/45: e23e95c1c15acdd3
    4721/17: 49a859457c1687a6
  sheet: 16bc458e0169ce5d
  solvedBy: [model-r16]
  item: 8e273302c0ed9321
  readBy: model-r16
  readOn: 2027-01-09
11-056:
  articles:
    5271/140: daa0722350fee7ea
    5271/139: bb23e722cb003b65
  sheet: 51686e8b0c5bfbc4
  solvedBy: [model-r16]
  item: 2b5c6bfc951dba03
  readBy: model-s16
  readOn: 2027-01-09
11-057:
  articles:
    5271/128/A: dbb06b1245745403
  amended:
    5271/128/A: 2025-12-24
  sheet: e14c34967de6fd20
  solvedBy: [model-r16]
  item: 6d6ce2a99cf402f1
  readBy: model-s16
  readOn: 2027-01-09
11-d15:
  articles:
    5271/127: 6afbbf8e7ec7a121
  item: bc11ea0381cb3c04
  readBy: model-16b
  readOn: 2027-01-08
11-d16:
  articles:
    5271/135: c5aa53259bb5c531
  item: 9a4cbc0e4dbd07fd
  readBy: model-16b
  readOn: 2027-01-08
11-d17:
  articles:
    5271/140: daa0722350fee7ea
  item: 003a9a57582c21e6
  readBy: model-16b
  readOn: 2027-01-08
11-d18:
  articles:
    5271/137: 6985b8ffb9bec37e
  item: a5100e7cb0e87730
  readBy: model-16b
  readOn: 2027-01-08
11-q09:
  articles:
    5271/116: 1551232e1db8cff7
    5271/118: 0841da34be2e2cce
    5271/119: 462d77137aea841f
    5271/122: 7f1dee0c95d3de78
    5271/130: 861c75e563dc7105
  item: 2e778355dca54d92
  readBy: model-16b
  readOn: 2027-01-08
11-q10:
  articles:
    5271/135: c5aa53259bb5c531
    5271/136: f4cd0d568c5da55a
    5271/138: a5c7b4f651136c9b
  item: 02300b5d4cebb064
  readBy: model-16b
  readOn: 2027-01-08
11-q25:
  articles:
    5271/128/A: dbb06b1245745403
  amended:
    5271/128/A: 2025-12-24
  item: 419b82f0b7220577
  readBy: model-audit-c6
  readOn: 2027-01-09
