08-073:
  articles:
    6325/18/B: 6ab5f05d2e152b78
    4721/737: fe9d790264856ed7
  amended:
    6325/18/B: 2024-11-07
  sheet: d792ca2a1639f841
  solvedBy: [model-12b]
  item: 887fee6740327c46
  readBy: model-m4
  readOn: 2027-01-09
08-074:
  articles:
    6325/18/B: 6ab5f05d2e152b78
    6325/18: b34b910a491f49bf
  amended:
    6325/18/B: 2024-11-07
  sheet: 7b5c7e9124b4c635
  solvedBy: [model-12a]
  item: 8a514fe18a562197
  readBy: model-12a
  readOn: 2027-01-08
08-075:
  articles:
    6100/439: d5f155fe26a0b721
  sheet: 1a36d7510edbcd01
  solvedBy: [model-12a]
  item: c5d2e43ade1ec15b
  readBy: model-12a
  readOn: 2027-01-08
08-142:
  articles:
    6325/18/A: bbd957a53d91034d
    6325/18/B: 6ab5f05d2e152b78
    6502/73/A: b7d32a5e2e1cd46b
  amended:
    6325/18/A: 2024-11-07
    6325/18/B: 2024-11-07
  sheet: '4567e58206314221'
  solvedBy: [model-r12]
  item: 38bfe90d95b8e995
  readBy: model-s12
  readOn: 2027-01-09
08-143:
  articles:
    6325/5: 04c6e85287a9c80a
  sheet: ed4261dee2f9d520
  solvedBy: [model-s12]
  item: 3bb55c59521dbca3
  readBy: model-s12
  readOn: 2027-01-09
08-144:
  articles:
    6100/422: 8e98f8d23499a7b0
    6100/408: 0024383d7b0dda66
    6100/413: 29624a834887ea96
    6100/415: 29bd4550f134469f
    6100/427: 13aad40f958c0c28
  sheet: b29671c0f6f96c5a
  solvedBy: [model-r12]
  item: 83f9dd972b76788e
  readBy: model-r12
  readOn: 2027-01-09
08-d34:
  articles:
    6325/18/A: bbd957a53d91034d
  amended:
    6325/18/A: 2024-11-07
  item: 872eafcea2d4ffc7
  readBy: model-12b
  readOn: 2027-01-08
08-d35:
  articles:
    6100/427: 13aad40f958c0c28
    6100/439: d5f155fe26a0b721
  item: fa7c903aec861a14
  readBy: model-12b
  readOn: 2027-01-08
08-d36:
  articles:
    6100/439: d5f155fe26a0b721
  item: ec54bba39315bedc
  readBy: model-12b
  readOn: 2027-01-08
08-q29:
  articles:
    6325/18/A: bbd957a53d91034d
    6325/18/B: 6ab5f05d2e152b78
    6502/73/A: b7d32a5e2e1cd46b
  amended:
    6325/18/A: 2024-11-07
    6325/18/B: 2024-11-07
  item: b5d7982c4eda2510
  readBy: model-c2
  readOn: 2027-01-08
08-q30:
  articles:
    6100/407: 849519821043f0a1
    6100/408: 0024383d7b0dda66
    6100/412: 6bc61488aaa552da
    6100/413: 29624a834887ea96
    6100/415: 29bd4550f134469f
    6100/422: 8e98f8d23499a7b0
    6100/427: 13aad40f958c0c28
    6100/439: d5f155fe26a0b721
  item: 7d6f46944dc3b7ee
  readBy: model-12b
  readOn: 2027-01-08
08-q38:
  articles:
    6325/18/A: bbd957a53d91034d
    7036/3: a9367f047181768c
    6502/73/A: b7d32a5e2e1cd46b
  amended:
    6325/18/A: 2024-11-07
    7036/3: 2025-06-03
  item: 54bfed6c21f9bf85
  readBy: model-ch1
  readOn: 2027-01-09
08-q39:
  articles:
    6325/17/B: 2314605a155c95d0
    6325/18/B: 6ab5f05d2e152b78
  amended:
    6325/17/B: 2024-11-07
    6325/18/B: 2024-11-07
  item: 6b06b151357b331c
  readBy: model-ch1
  readOn: 2027-01-09
