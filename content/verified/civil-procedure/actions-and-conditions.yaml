08-027:
  articles:
    6100/111: 0a56cb99f5f1c7a7
    6100/110: f0826a3492640343
    6100/112: dbccfca280426eca
  sheet: a9625d89d173e61e
  solvedBy: [model-11a]
  item: 86f2fb6c42d255db
  readBy: model-11a
  readOn: 2027-01-08
08-028:
  articles:
    6100/109: 4fa1dc7661b84b57
  amended:
    6100/109: 2026-07-16
  sheet: f2236c0270da86f6
  solvedBy: [model-11a]
  item: 8cc8bd8953210cbc
  readBy: model-m4
  readOn: 2027-01-09
08-029:
  articles:
    6100/116: da060949cdbf71d0
    6100/117: 04617e3fb95a33f3
    6100/114: c50f1cb1e12e1c11
    6100/115: cea619b1a500b4dd
  sheet: beb2485717411453
  solvedBy: [model-11a]
  item: 584251e64b1e7286
  readBy: model-11a
  readOn: 2027-01-08
08-030:
  articles:
    6100/115: cea619b1a500b4dd
    6100/114: c50f1cb1e12e1c11
    6100/51: 8514cfac493403fb
    4721/11: 0c36c0425aa3d240
  sheet: 9f3a7eb94ef36109
  solvedBy: [model-11a]
  item: 48f287cf8dd6db86
  readBy: model-11a
  readOn: 2027-01-08
08-031:
  articles:
    6100/109: 4fa1dc7661b84b57
    6100/108: 1eb58f1b5c862d47
    6100/112: dbccfca280426eca
    6100/113: 68ecd1cbea8074de
  amended:
    6100/109: 2026-07-16
  sheet: 61706badbf5445d7
  solvedBy: [model-audit-a4]
  item: 92c0e2ba1669e430
  readBy: model-audit-a4
  readOn: 2027-01-09
08-032:
  articles:
    6100/117: 04617e3fb95a33f3
    6100/142: 78d7f5295f0921ea
    6100/138: 16c013f188587757
    6100/114: c50f1cb1e12e1c11
    6100/116: da060949cdbf71d0
  sheet: 435b3531626cd231
  solvedBy: [model-11a]
  item: b1faf8801443e300
  readBy: model-11a
  readOn: 2027-01-08
08-100:
  articles:
    6100/105: ef0c7905f6c0cab1
    6100/108: 1eb58f1b5c862d47
  sheet: 65c34b0d0a9a7516
  solvedBy: [model-r11]
  item: d003c3b860d9db7b
  readBy: model-r11
  readOn: 2027-01-09
08-101:
  articles:
    6100/106: 3008369db1623a54
  sheet: aaa83f0e12360cda
  solvedBy: [model-audit-b4]
  item: 5a534d6d54d76205
  readBy: model-audit-b4
  readOn: 2027-01-09
08-102:
  articles:
    6100/110: f0826a3492640343
    6100/12: 032ec760ad8281fe
    6100/10: bb381b50a379151e
    6100/111: 0a56cb99f5f1c7a7
  sheet: 3b09ac3aadd0b7c4
  solvedBy: [model-audit-b4]
  item: 72ca1ef176a29d72
  readBy: model-audit-b4
  readOn: 2027-01-09
08-103:
  articles:
    6100/112: dbccfca280426eca
  sheet: bb3728917cd441f7
  solvedBy: [model-r11]
  item: 6f61057161db1805
  readBy: model-r11
  readOn: 2027-01-09
08-104:
  articles:
    6100/113: 68ecd1cbea8074de
  sheet: 39d2258347ec9411
  solvedBy: [model-audit-c5]
  item: 3447e95cc355d669
  readBy: model-audit-c5
  readOn: 2027-01-09
08-q13:
  articles:
    6100/109: 4fa1dc7661b84b57
    6100/141: 87d2c97bea84103e
  amended:
    6100/109: 2026-07-16
  item: a8a120db992066a3
  readBy: model-11b
  readOn: 2027-01-08
08-q14:
  articles:
    6100/114: c50f1cb1e12e1c11
    6100/115: cea619b1a500b4dd
    6100/116: da060949cdbf71d0
    6100/117: 04617e3fb95a33f3
  item: 81dc34d63fcc3036
  readBy: model-11b
  readOn: 2027-01-08
08-q31:
  articles:
    6100/109: 4fa1dc7661b84b57
    6100/107: 3dee62460988fd21
    6100/141: 87d2c97bea84103e
  amended:
    6100/109: 2026-07-16
    6100/107: 2026-07-16
  item: 620796336a16e032
  readBy: model-ch1
  readOn: 2027-01-09
