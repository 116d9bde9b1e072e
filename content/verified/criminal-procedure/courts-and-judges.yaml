11-001:
  articles:
    5235/12: 93587254c6d84fc6
    5235/14: c15e4b79053e6700
    5235/11: a3d7f1c1fcfaf8e2
    5237/204: d939bdc9777c7aa2
  amended:
    5235/12: 2025-12-24
  sheet: 1b609aaee4e09b36
  solvedBy: [model-15a]
  item: 9133b2a2085ea3f3
  readBy: model-m5
  readOn: 2027-01-09
11-002:
  articles:
    5271/18: 1923166000f8b9e6
    5271/4: 249a59cbc986b4ad
    5271/17: c73bbae92a087048
  sheet: 44d39ec181eb7d9b
  solvedBy: [model-15a]
  item: c0935f643bf22278
  readBy: model-15a
  readOn: 2027-01-08
11-003:
  articles:
    5271/31: c6a2b899f2924c22
    5271/25: d475417c5de90f80
    5271/22: 4f905d95d6a17bd9
    5235/9: 3e04660cb22b8df3
  sheet: f11fe7459fde324c
  solvedBy: [model-15a]
  item: f751d5c222f0a616
  readBy: model-15b
  readOn: 2027-01-08
11-004:
  articles:
    5271/42: c79211f9a1bc7ef4
    5271/41: 44c22164cacc96ac
    5271/40: 299f71660786997e
  amended:
    5271/41: 2024-03-02
  sheet: c41ba5dde78efbdc
  solvedBy: [model-15a]
  item: 6be15eced8199dd1
  readBy: model-m5
  readOn: 2027-01-09
11-040:
  articles:
    5271/12: 9fcb718314087bfb
    5271/13: aa6c86e0b0e9dee5
  sheet: 377ed2bfab117ccd
  solvedBy: [model-audit-c6]
  item: 9d3417e3f7df6ec6
  readBy: model-audit-c6
  readOn: 2027-01-09
11-041:
  articles:
    5271/6: 472a8e2c3cf7734d
    5271/5: ca742a05d8875553
    5271/4: 249a59cbc986b4ad
    5271/10: 4e9dde610cb5d5dd
  sheet: 8a6dd2d5905fb95f
  solvedBy: [model-r16]
  item: 633d25afb8fb4c06
  readBy: model-s16
  readOn: 2027-01-09
11-042:
  articles:
    5271/29: 5e7d899acfef5a2f
    5271/27: 80a0ea3cd8aeb917
    5271/28: d215995981e082bc
  sheet: 069b99f2fc4e3cbc
  solvedBy: [model-r16]
  item: f5526035fdf61e17
  readBy: model-r16
  readOn: 2027-01-09
11-d01:
  articles:
    5271/25: d475417c5de90f80
    5271/31: c6a2b899f2924c22
  item: 70f04af8376c40de
  readBy: model-15b
  readOn: 2027-01-08
11-d02:
  articles:
    5271/41: 44c22164cacc96ac
    5271/42: c79211f9a1bc7ef4
    5271/198: fe8c20d56689eb64
  amended:
    5271/41: 2024-03-02
  item: f063487316cd015b
  readBy: model-m5
  readOn: 2027-01-09
11-d03:
  articles:
    5271/331: 8e5c5b2592dba061
  item: 3543b1805f0a940a
  readBy: model-audit-a5
  readOn: 2027-01-09
11-q01:
  articles:
    5271/12: 9fcb718314087bfb
    5271/13: aa6c86e0b0e9dee5
    5271/17: c73bbae92a087048
    5271/18: 1923166000f8b9e6
    5271/20: a45aa75bd6f33e81
  item: fc9f7a2abcda115b
  readBy: model-c2
  readOn: 2027-01-08
11-q02:
  articles:
    5271/24: 2eced2a97c221f93
    5271/25: d475417c5de90f80
    5271/27: 80a0ea3cd8aeb917
    5271/28: d215995981e082bc
    5271/31: c6a2b899f2924c22
  item: ff7cf0e03beee88a
  readBy: model-15b
  readOn: 2027-01-08
11-q24:
  articles:
    5235/12: 93587254c6d84fc6
    5235/11: a3d7f1c1fcfaf8e2
    5235/14: c15e4b79053e6700
    5235/Geçici 7: 7f51f99b757d6266
    5237/158: d292aa82b6c64004
  amended:
    5235/12: 2025-12-24
    5235/Geçici 7: 2025-12-24
    5237/158: 2026-07-16
  item: 8e886b191f51643f
  readBy: model-ch2
  readOn: 2027-01-09
