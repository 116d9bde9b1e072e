08-023:
  articles:
    7201/7/a: 9f5b14cc8b92426b
    7201/11: d54669d7e02d8287
    6100/345: 4776dc15e58d5a3b
    6100/92: f1eafc8ec71a2a90
    6100/93: 5ad331276a71e088
  sheet: d2395d3c0c54f219
  solvedBy: [model-audit-c5]
  item: e780762a1e7bf02f
  readBy: model-audit-c5
  readOn: 2027-01-09
08-024:
  articles:
    6100/104: e5f1e01cd7fa601f
    6100/103: 8dc69d1d4dff20d9
    6100/102: 00501cb6d231029d
    6100/127: 1c89df321d8dcdc1
    6100/316: a48a96b6f218010b
    6100/317: 007232eb19442d9e
  sheet: 0f83dc730f793a17
  solvedBy: [model-11a]
  item: 497e044faef52c10
  readBy: model-11a
  readOn: 2027-01-08
08-025:
  articles:
    6100/96: 8c9cda6f5c0643ac
    6100/97: 198991e899e8db05
    6100/98: c7b7832e577f760c
    6100/95: da0167ec8603be47
  sheet: 5ab975be76348713
  solvedBy: [model-11a]
  item: aa8a1c09e36fe0fe
  readBy: model-m4
  readOn: 2027-01-09
08-026:
  articles:
    7201/32: dbfa6f272698e845
    7201/39: 332509e95529a1d5
    7201/16: 696f4d63092bf275
  sheet: 60d0405e6501eb04
  solvedBy: [model-11a]
  item: dcfb8b7c6c616d70
  readBy: model-11a
  readOn: 2027-01-08
08-097:
  articles:
    7201/21: 367d4136027ef542
    7201/10: cd3e84bf8819287f
    7201/20: 4909204ffe5b0755
    7201/28: 119180cadc9e0801
  sheet: eb9dbbfbca035a69
  solvedBy: [model-audit-b4]
  item: 68ee4920bcfe2fec
  readBy: model-audit-b4
  readOn: 2027-01-09
08-098:
  articles:
    7201/31: d1365a0fc870eeb9
    6100/127: 1c89df321d8dcdc1
    6100/92: f1eafc8ec71a2a90
  sheet: 59b0b6bc19fe3cc3
  solvedBy: [model-r11]
  item: 367e24e5adf12610
  readBy: model-r11
  readOn: 2027-01-09
08-099:
  articles:
    6100/99: 008dc0b37b3dcbb2
    6100/100: 5d02ab1d2ca6728d
    6100/101: 2d750b323d52a014
  sheet: 9ea9c918b560fa54
  solvedBy: [model-r11]
  item: 232ef74feee0e0e1
  readBy: model-r11
  readOn: 2027-01-09
08-d06:
  articles:
    6100/96: 8c9cda6f5c0643ac
    6100/97: 198991e899e8db05
  item: 839b82f6a8401fa9
  readBy: model-c2
  readOn: 2027-01-08
08-d07:
  articles:
    6100/104: e5f1e01cd7fa601f
    6100/102: 00501cb6d231029d
    6100/103: 8dc69d1d4dff20d9
  item: 8f6609c28d96e64a
  readBy: model-11b
  readOn: 2027-01-08
08-d08:
  articles:
    7201/7/a: 9f5b14cc8b92426b
  item: 28b794f68f2842d8
  readBy: model-audit-c5
  readOn: 2027-01-09
08-d09:
  articles:
    7201/31: d1365a0fc870eeb9
  item: 236b1f26c45812e7
  readBy: model-11b
  readOn: 2027-01-08
08-q11:
  articles:
    6100/95: da0167ec8603be47
    6100/96: 8c9cda6f5c0643ac
    6100/97: 198991e899e8db05
    6100/98: c7b7832e577f760c
    6100/99: 008dc0b37b3dcbb2
    6100/101: 2d750b323d52a014
  item: 545a139c6f85434a
  readBy: model-m4
  readOn: 2027-01-09
08-q12:
  articles:
    6100/102: 00501cb6d231029d
    6100/103: 8dc69d1d4dff20d9
    6100/104: e5f1e01cd7fa601f
  item: 6a83545aa4272147
  readBy: model-11b
  readOn: 2027-01-08
08-q37:
  articles:
    6100/43: cc312f35f5703d97
    6100/44: 1d991eb07ded1479
    6100/337: 2a22b81e9c68fc74
    6100/346: 29468d8433dce3e8
    6100/398: b5bafb53834ba05f
  amended:
    6100/43: 2024-03-02
    6100/44: 2024-03-02
    6100/337: 2024-03-02
    6100/346: 2024-03-02
    6100/398: 2024-03-02
  item: 464272e4a22685eb
  readBy: model-ch1
  readOn: 2027-01-09
