10-031:
  articles:
    5237/54: b4eabc2e540efe5a
  sheet: 63b126f8248648a3
  solvedBy: [model-14a]
  item: cbaecbcaf134b7c4
  readBy: model-14a
  readOn: 2027-01-08
10-032:
  articles:
    5237/50: fcf6637a1f19a3a2
  sheet: 6d109d9732080459
  solvedBy: [model-14a]
  item: bff546fc60a20463
  readBy: model-14a
  readOn: 2027-01-08
10-033:
  articles:
    5237/51: dd0f2be650a9a8a1
  sheet: 9e25c2ef19ac5ab9
  solvedBy: [model-audit-a5]
  item: 386a701f4fed01a3
  readBy: model-audit-a5
  readOn: 2027-01-09
10-034:
  articles:
    5237/58: 7695951458dc453a
  sheet: 326aee462be5a43a
  solvedBy: [model-14a]
  item: 335bc5bf07050830
  readBy: model-14a
  readOn: 2027-01-08
10-035:
  articles:
    5237/61: 1e00c1a587b95c29
  sheet: 039117c09dc551d1
  solvedBy: [model-14a]
  item: e1505836d0802d82
  readBy: model-14a
  readOn: 2027-01-08
10-d01:
  articles:
    5326/27: b32221e653a111a9
    5326/3: c1c3012283215215
  item: 08fa03f9014d1d32
  readBy: model-c2
  readOn: 2027-01-08
10-d02:
  articles:
    5237/58: 7695951458dc453a
  item: 3266884c398eda91
  readBy: model-14b
  readOn: 2027-01-08
10-d03:
  articles:
    5237/50: fcf6637a1f19a3a2
  item: 1639acdd0b497bed
  readBy: model-14b
  readOn: 2027-01-08
10-q13:
  articles:
    5237/51: dd0f2be650a9a8a1
  item: 4f8e8133b65b2d18
  readBy: model-14b
  readOn: 2027-01-08
10-q14:
  articles:
    5237/54: b4eabc2e540efe5a
    5237/55: d9591b6894f06fcf
  item: 1843d6b214a7401f
  readBy: model-14b
  readOn: 2027-01-08
