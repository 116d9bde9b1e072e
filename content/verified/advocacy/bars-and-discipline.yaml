15-017:
  articles:
    1136/135: 1fa8c024907f9d41
    1136/153: 563e7120a6e6b638
  amended:
    1136/135: 2025-12-24
  sheet: ab1486d533d044b4
  solvedBy: [model-19a]
  item: 65a25af99518cb56
  readBy: model-19a
  readOn: 2027-01-08
15-018:
  articles:
    1136/136: 1a28e1d9dc42fa5d
    1136/135: 1fa8c024907f9d41
  amended:
    1136/136: 2025-12-24
    1136/135: 2025-12-24
  sheet: 3f5e0c82f169386c
  solvedBy: [model-audit-a6]
  item: e7a58532f186f4d9
  readBy: model-audit-a6
  readOn: 2027-01-09
15-019:
  articles:
    1136/96: cd6707ca13c0e1fc
    1136/90: e3923edc94ccca0f
  sheet: c28eedd62d0ad85b
  solvedBy: [model-19a]
  item: b6e0ef1fc76b5713
  readBy: model-19a
  readOn: 2027-01-08
15-020:
  articles:
    1136/142: ae4149f782f640cd
    1136/157: cbb831f039fab8e3
  sheet: a7a6303c17b8671b
  solvedBy: [model-19a]
  item: cf6fbb272c24a85e
  readBy: model-19a
  readOn: 2027-01-08
15-021:
  articles:
    1136/155: 6116d6b0af38c6dc
    1136/153: 563e7120a6e6b638
  amended:
    1136/155: 2025-12-24
  sheet: 6b22d686b86bbf30
  solvedBy: [model-audit-a6]
  item: 106e8eec3ed08a05
  readBy: model-audit-a6
  readOn: 2027-01-09
15-093:
  articles:
    1136/159: d9b11906da7015cc
  amended:
    1136/159: 2025-12-24
  sheet: b78d7f3d601811b6
  solvedBy: [model-r15]
  item: ee34b94b52554c3e
  readBy: model-s15
  readOn: 2027-01-09
15-094:
  articles:
    1136/139: c666e97dc11b3392
    1136/141: ed5a423c9eedb466
  sheet: 8539cae70e1868c2
  solvedBy: [model-r15]
  item: 2c9f3956fd1371f5
  readBy: model-r15
  readOn: 2027-01-09
15-095:
  articles:
    1136/95: 9ef48db46807990c
    1136/81: 145b3677e35ce437
  sheet: eb75b94fd29a9a66
  solvedBy: [model-r15]
  item: d7fa355619793126
  readBy: model-s15
  readOn: 2027-01-09
15-096:
  articles:
    1136/140: a05ae12b90761c9d
    1136/153: 563e7120a6e6b638
  sheet: a096b11d08ceed05
  solvedBy: [model-r15]
  item: 85bcf46f820e5d00
  readBy: model-r15
  readOn: 2027-01-09
15-d08:
  articles:
    1136/157: cbb831f039fab8e3
  item: e50fc6987e3710a2
  readBy: model-19b
  readOn: 2027-01-08
15-d09:
  articles:
    1136/142: ae4149f782f640cd
  item: dec5bb95c329e3fa
  readBy: model-audit-a6
  readOn: 2027-01-09
15-d10:
  articles:
    1136/159: d9b11906da7015cc
  amended:
    1136/159: 2025-12-24
  item: b0c1d9f21e689d8d
  readBy: model-m6
  readOn: 2027-01-09
15-q07:
  articles:
    1136/135: 1fa8c024907f9d41
    1136/136: 1a28e1d9dc42fa5d
    1136/107: a9b3e8b24ffb9738
    1136/141: ed5a423c9eedb466
    1136/153: 563e7120a6e6b638
    1136/160: f14618c5b93b3887
  amended:
    1136/135: 2025-12-24
    1136/136: 2025-12-24
    1136/160: 2025-12-24
  item: 561923325b47dad9
  readBy: model-19b
  readOn: 2027-01-08
15-q08:
  articles:
    1136/77: 3135564d3db0460a
    1136/76: dac77646be443cba
    1136/79: ffdb53ada15ecfc5
    1136/80: 0efd8af7e0bb2c5c
    1136/82: dec5418c0e77dd4e
    1136/90: e3923edc94ccca0f
    1136/91: c1296dd122d52bb7
    1136/96: cd6707ca13c0e1fc
    1136/105: e02e9d0bf688219f
    1136/108: 8f21d12f351f906c
  item: 91c07fa41569a6bf
  readBy: model-audit-a6
  readOn: 2027-01-09
15-q25:
  articles:
    1136/135: 1fa8c024907f9d41
    1136/160: f14618c5b93b3887
  amended:
    1136/135: 2025-12-24
    1136/160: 2025-12-24
  item: 698aaeddd3100659
  readBy: model-m6
  readOn: 2027-01-09
15-q26:
  articles:
    1136/136: 1a28e1d9dc42fa5d
  amended:
    1136/136: 2025-12-24
  item: 27a064dbadd92b12
  readBy: model-ch2
  readOn: 2027-01-09
15-q27:
  articles:
    1136/159: d9b11906da7015cc
  amended:
    1136/159: 2025-12-24
  item: 7f2219fbf38fb2db
  readBy: model-ch2
  readOn: 2027-01-09
