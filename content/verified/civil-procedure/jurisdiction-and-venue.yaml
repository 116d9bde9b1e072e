08-001:
  articles:
    6100/4: d35f1f3ea835f534
    6100/2: 679d8666ff453753
  sheet: de4423af7bda2b17
  solvedBy: [model-audit-a4]
  item: 12788818fce08cd7
  readBy: model-audit-a4
  readOn: 2027-01-09
08-002:
  articles:
    6100/6: 18c79d4c89ee06b7
    6100/16: 3e4f6dc1160b98ba
  sheet: b58a82f04a341157
  solvedBy: [model-11a]
  item: 7ef0377e30388faf
  readBy: model-11a
  readOn: 2027-01-08
08-003:
  articles:
    6100/18: 19c036d3f33890ab
    6100/17: 48b6d310d0326262
    6102/16: 13e491f40ef3ffed
  sheet: d8d7e65d3beebd6a
  solvedBy: [model-11a]
  item: aad10715e37f34d7
  readBy: model-11a
  readOn: 2027-01-08
08-004:
  articles:
    6100/11: 5ede63a2317cad75
    6100/19: 5ac61c293e9408a3
  sheet: 8390dc58d33c18db
  solvedBy: [model-audit-a4]
  item: d3f9c26236613941
  readBy: model-audit-a4
  readOn: 2027-01-09
08-005:
  articles:
    6100/20: 7d7e84beb0da2bf3
    6100/92: f1eafc8ec71a2a90
  sheet: 30d3ff8567b2e83b
  solvedBy: [model-11a]
  item: 6e6eb46e5cdd6431
  readBy: model-11a
  readOn: 2027-01-08
08-006:
  articles:
    6100/19: 5ac61c293e9408a3
    6100/6: 18c79d4c89ee06b7
    6100/10: bb381b50a379151e
  sheet: 9d5d98c6a87f80e8
  solvedBy: [model-11a]
  item: b5af2744191fcc47
  readBy: model-11a
  readOn: 2027-01-08
08-076:
  articles:
    6100/12: 032ec760ad8281fe
  sheet: 90b54db51df5710c
  solvedBy: [model-r11]
  item: 6dc7b6338747cd8a
  readBy: model-r11
  readOn: 2027-01-09
08-077:
  articles:
    6100/7: 6a71976b5d2e2fd6
  sheet: 0a1aab1a71cfdc9f
  solvedBy: [model-r11]
  item: 28aa87e4513f627f
  readBy: model-r11
  readOn: 2027-01-09
08-078:
  articles:
    6100/14: 787002ee935e8853
  sheet: 3d103688933eb692
  solvedBy: [model-r11]
  item: d892a83ad2f49cd5
  readBy: model-r11
  readOn: 2027-01-09
08-079:
  articles:
    6100/15: b9b1d0737aee5086
    6100/6: 18c79d4c89ee06b7
    6100/14: 787002ee935e8853
    6100/10: bb381b50a379151e
  sheet: efeb98882d124c5f
  solvedBy: [model-audit-b4]
  item: cab089438a0ac4a8
  readBy: model-audit-b4
  readOn: 2027-01-09
08-080:
  articles:
    6100/23: 808a14548963f6d1
    6100/21: c5896c1ef4b338b7
    6100/22: 9bab01fb81f134d3
  sheet: 2a04abeb7c65d859
  solvedBy: [model-r11]
  item: 68fa25d7ec0be0cf
  readBy: model-r11
  readOn: 2027-01-09
08-081:
  articles:
    6100/8: 2a9dd4b461376c4d
    6100/6: 18c79d4c89ee06b7
  sheet: 058fa1d8e88c8d74
  solvedBy: [model-audit-c5]
  item: 1f589e3b0a8b0707
  readBy: model-audit-c5
  readOn: 2027-01-09
08-d01:
  articles:
    6100/20: 7d7e84beb0da2bf3
  item: 233a4360dbfbdb69
  readBy: model-11b
  readOn: 2027-01-08
08-q01:
  articles:
    6100/17: 48b6d310d0326262
    6100/18: 19c036d3f33890ab
  item: 12dc95f5642ea723
  readBy: model-11b
  readOn: 2027-01-08
08-q02:
  articles:
    6100/19: 5ac61c293e9408a3
    6100/11: 5ede63a2317cad75
    6100/12: 032ec760ad8281fe
    6100/14: 787002ee935e8853
  item: a4c338b0d595432f
  readBy: model-11b
  readOn: 2027-01-08
