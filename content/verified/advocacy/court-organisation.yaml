15-074:
  articles:
    5235/25: 6cc72c52067f9893
    5235/7: db5e431b36e1f29d
    5235/15: fbfe883fec297e3c
  sheet: 5d56851fb5c6b356
  solvedBy: [model-21a]
  item: 06ecb68b4e9dc36a
  readBy: model-m6
  readOn: 2027-01-09
15-075:
  articles:
    5235/35/A: d1c5065ab1f6d9fe
    5235/35: c9b2afdabf84201e
  amended:
    5235/35/A: 2024-11-07
  sheet: b31577867b978955
  solvedBy: [model-21a]
  item: 0b59164022692bb1
  readBy: model-21a
  readOn: 2027-01-08
15-076:
  articles:
    5235/35: c9b2afdabf84201e
  sheet: 90a48329dfb1a021
  solvedBy: [model-21a]
  item: 8a37be000e681383
  readBy: model-21a
  readOn: 2027-01-08
15-077:
  articles:
    5235/46: 593e9d89f2bd4f21
  sheet: db2e98a18a13f59a
  solvedBy: [model-21a]
  item: 150803b2ffbe4267
  readBy: model-21a
  readOn: 2027-01-08
15-q21:
  articles:
    5235/5: d05aefda5f729432
    5235/7: db5e431b36e1f29d
    5235/9: 3e04660cb22b8df3
    5235/15: fbfe883fec297e3c
  item: 3defb408a1df5e92
  readBy: model-21b
  readOn: 2027-01-08
15-q22:
  articles:
    5235/28: 4eaff8c4cfa9bdec
    5235/29: 638337bc67407eac
    5235/35: c9b2afdabf84201e
    5235/46: 593e9d89f2bd4f21
  item: 3bfcea02278244ba
  readBy: model-21b
  readOn: 2027-01-08
