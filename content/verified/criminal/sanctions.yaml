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
  solvedBy: [model-audit-c6]
  item: 556c1e0cd3db9e73
  readBy: model-audit-c6
  readOn: 2027-01-09
10-035:
  articles:
    5237/61: 1e00c1a587b95c29
  sheet: 039117c09dc551d1
  solvedBy: [model-14a]
  item: e1505836d0802d82
  readBy: model-14a
  readOn: 2027-01-08
10-084:
  articles:
    5237/52: 79061dd8c7cee9e7
  amended:
    5237/52: 2024-03-02
  sheet: 3514fcdf0fb847f3
  solvedBy: [model-r14]
  item: 5be5983e1e360691
  readBy: model-r14
  readOn: 2027-01-09
10-085:
  articles:
    5237/53: e45c718ce2f16854
    5237/49: fe43e96e89bf0016
  sheet: 887ae43c3f4ba9f3
  solvedBy: [model-r14]
  item: a6f44b5f9a637098
  readBy: model-r14
  readOn: 2027-01-09
10-086:
  articles:
    5237/55: d9591b6894f06fcf
    5237/54: b4eabc2e540efe5a
  sheet: 7b1b7d7a110c33f0
  solvedBy: [model-r14]
  item: 2d6fd7c71b9eb54b
  readBy: model-r14
  readOn: 2027-01-09
10-087:
  articles:
    5237/49: fe43e96e89bf0016
    5237/62: b20fd929293a46ab
    5237/63: 816833bfd68cf7f7
  amended:
    5237/63: 2024-03-02
  sheet: 42d4fdd89da323f1
  solvedBy: [model-s14]
  item: 0d200240744bf0b2
  readBy: model-s14
  readOn: 2027-01-09
10-088:
  articles:
    5326/27: b32221e653a111a9
    5326/17: 9d9d708b23279be4
  sheet: dfa80e99564f1175
  solvedBy: [model-audit-c6]
  item: 7f1011e214dafd86
  readBy: model-audit-c6
  readOn: 2027-01-09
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
  item: 68c2e94c2bf0a905
  readBy: model-m5
  readOn: 2027-01-09
