17-015:
  sheet: 8220145a65ee19bd
  solvedBy: [model-22a, model-22b]
  item: a302a1e021150a88
  readBy: model-22a
  readOn: 2027-01-08
17-016:
  sheet: ef80e5dacfaebbf0
  solvedBy: [model-22a, model-22b]
  item: 860f1b12466c3f28
  readBy: model-22a
  readOn: 2027-01-08
17-017:
  sheet: 660be1ef5e6aeb8b
  solvedBy: [model-22a, model-22b]
  item: 6fb103584f3f919b
  readBy: model-22a
  readOn: 2027-01-08
17-018:
  sheet: fae003eca7c59529
  solvedBy: [model-22a, model-22b]
  item: 0c7f4145ddbf2243
  readBy: model-22a
  readOn: 2027-01-08
17-019:
  sheet: 0fdfd01b04b62dbb
  solvedBy: [model-22a, model-22b]
  item: e23d42851b85717e
  readBy: model-22a
  readOn: 2027-01-08
17-020:
  sheet: f1139af533f556fe
  solvedBy: [model-22a, model-22b]
  item: 2214e690249fe6c4
  readBy: model-22a
  readOn: 2027-01-08
17-021:
  sheet: bdb04fcd0024bc76
  solvedBy: [model-audit-c5, model-m9]
  item: 6fe347c60a34ff82
  readBy: model-audit-c5
  readOn: 2027-01-09
17-033:
  sheet: 5034fb5c044f26c0
  solvedBy: [model-r21, model-s20]
  item: 60cdcf6775633da8
  readBy: model-s20
  readOn: 2027-01-09
17-034:
  sheet: 111413837ea49bcb
  solvedBy: [model-audit-c5, model-m9]
  item: 7fdb02f042a89089
  readBy: model-audit-c5
  readOn: 2027-01-09
17-035:
  sheet: 673116439104c5ee
  solvedBy: [model-r21, model-s20]
  item: aae1dc7f4de6f624
  readBy: model-r21
  readOn: 2027-01-09
17-036:
  sheet: 4d8613e1266d252b
  solvedBy: [model-r21, model-s20]
  item: cdc0bedda972ee30
  readBy: model-r21
  readOn: 2027-01-09
17-q07:
  item: 49aa4d96d6761b97
  readBy: model-22b
  readOn: 2027-01-08
17-q08:
  item: cd9722289358c489
  readBy: model-22b
  readOn: 2027-01-08
