15-052:
  articles:
    2802/8: 46b3b303775ee284
  sheet: c839ca2744d20529
  solvedBy: [model-audit-c6]
  item: 92efdc5334ad2ca9
  readBy: model-audit-c6
  readOn: 2027-01-09
15-053:
  articles:
    2802/10/A: 77d9fea0d9d5cc02
  sheet: 2c5a097c1e6ddff1
  solvedBy: [model-21a]
  item: 1d65b3367ba5eb4e
  readBy: model-21a
  readOn: 2027-01-08
15-054:
  articles:
    2802/32: 2ec51d94fbbf7c88
  sheet: 8ee631b46adfd410
  solvedBy: [model-c3]
  item: de3669bd130f28d5
  readBy: model-c3
  readOn: 2027-01-08
15-055:
  articles:
    2802/43: 1572343836d6c7ae
  sheet: 9fbb9d12631b63c6
  solvedBy: [model-audit-a6]
  item: 98a5c19e09ffaad0
  readBy: model-audit-a6
  readOn: 2027-01-09
15-056:
  articles:
    2802/45: 76d4734139a4ddc0
    2802/44: fa935c82be95a9f3
  sheet: 17fab36203a69f91
  solvedBy: [model-e5]
  item: 7b6093ef0cefc7e7
  readBy: model-e5
  readOn: 2027-01-08
15-057:
  articles:
    2802/48: a8e8592cc2edd175
  sheet: 8ab8b2a3b7ad9e92
  solvedBy: [model-audit-a6]
  item: b63ee19843a5238f
  readBy: model-audit-a6
  readOn: 2027-01-09
15-058:
  articles:
    2802/51: f61fdb33e333d98c
  sheet: 893676de407289b1
  solvedBy: [model-e5]
  item: d12c8db20c7e0747
  readBy: model-e5
  readOn: 2027-01-08
15-059:
  articles:
    2802/47: b2aef2cd43aa84ad
  sheet: cc248d193d47abe8
  solvedBy: [model-21a]
  item: 49c9e72e717bb7dc
  readBy: model-21a
  readOn: 2027-01-08
15-060:
  articles:
    2802/46: cd6f8399af34a7aa
    4721/18: 851bc3e7e103e763
    4721/17: 49a859457c1687a6
  sheet: 0c5963e6419bc35e
  solvedBy: [model-audit-a6]
  item: 604fe1a3acb03bf6
  readBy: model-audit-a6
  readOn: 2027-01-09
15-d14:
  articles:
    2802/42: 435b2b947f58b39e
    2802/43: 1572343836d6c7ae
  item: 6ab7e973ffdf37e6
  readBy: model-audit-a6
  readOn: 2027-01-09
15-q15:
  articles:
    2802/7: 25013fb1f5a420da
    2802/8: 46b3b303775ee284
    2802/9: c5c6847658a042a2
    2802/9/A: 98a0af994b2a4153
    2802/10: b2bf66e44aa91ef1
    2802/10/A: 77d9fea0d9d5cc02
    2802/13: f45ca273937ed6fe
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  amended:
    2802/9/A: 2025-02-13
    2802/10: 2026-07-16
    2547/Ek 41: 2024-11-07
  item: bd446b91fd64a2dd
  readBy: model-c3
  readOn: 2027-01-08
15-q16:
  articles:
    2802/32: 2ec51d94fbbf7c88
    2802/15: d519a09f675d3ecf
    2802/Geçici 22: cc6eae3f4f3b6adc
  item: 6b7300875d82549d
  readBy: model-c3
  readOn: 2027-01-08
