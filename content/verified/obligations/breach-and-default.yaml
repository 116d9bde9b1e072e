06-031:
  articles:
    6098/122: fd685cd3c16548f4
    3095/2: 1eeeff678665ef46
    6098/117: d83d4e6e0efea44d
    6098/118: ff58b7f471ec30b8
  sheet: 469cf75c4a31b733
  solvedBy: [model-07a]
  item: c9fe53b125df4b61
  readBy: model-07a
  readOn: 2027-01-08
06-032:
  articles:
    6098/117: d83d4e6e0efea44d
  sheet: 6783aea5b67db47a
  solvedBy: [model-07a]
  item: e7b3e49464566fc6
  readBy: model-07a
  readOn: 2027-01-08
06-033:
  articles:
    6098/124: f6aff8eb15483ab7
    6098/125: e54c3de98ec57de9
    6098/117: d83d4e6e0efea44d
  sheet: cb23d92f4365be7e
  solvedBy: [model-07a]
  item: ac23a5b91636e462
  readBy: model-07b
  readOn: 2027-01-08
06-034:
  articles:
    6098/116: fe6bf67e02bdf1e9
    6098/115: be85e0f9c9a53c55
    6098/66: a12998603bad2ab1
  sheet: 7a574a3d4de24e76
  solvedBy: [model-e2]
  item: d4c918275d86856c
  readBy: model-e2
  readOn: 2027-01-08
06-035:
  articles:
    6098/125: e54c3de98ec57de9
    6098/212: bdc6cc7730237a3f
  sheet: cb25c6c148c3ea8f
  solvedBy: [model-audit-c3]
  item: 2bf32f58465e4583
  readBy: model-audit-c3
  readOn: 2027-01-09
06-104:
  articles:
    6098/113: 45d31ec017275929
  sheet: 76b52149c980bafe
  solvedBy: [model-r07]
  item: d20d67ff77bcf19e
  readBy: model-r07
  readOn: 2027-01-09
06-105:
  articles:
    6098/119: 7c90278203efd9c8
    6098/117: d83d4e6e0efea44d
    6098/114: 41b6972e7447f69a
  sheet: a75190db4c1ebf5c
  solvedBy: [model-r07]
  item: fc86fd3b6b065f9e
  readBy: model-r07
  readOn: 2027-01-09
06-106:
  articles:
    6098/120: a7085f3b752d1758
    6098/88: 22c76f54b4c25bab
    6102/8: 444593d9d19e2105
  sheet: a04fcd5b6e2f7ccd
  solvedBy: [model-r07]
  item: 6315623aa24ef211
  readBy: model-s07
  readOn: 2027-01-09
06-107:
  articles:
    6098/121: 89d4557f91607895
  sheet: 7e5ba74ae1dde720
  solvedBy: [model-audit-b2]
  item: 716244ee17ee132d
  readBy: model-audit-b2
  readOn: 2027-01-09
06-108:
  articles:
    6098/126: 3acd3577c52ca6da
  sheet: 14b89d37745f8389
  solvedBy: [model-r07]
  item: 7225466ff879cd64
  readBy: model-r07
  readOn: 2027-01-09
06-q15:
  articles:
    6098/117: d83d4e6e0efea44d
    6098/118: ff58b7f471ec30b8
    6098/119: 7c90278203efd9c8
    6098/122: fd685cd3c16548f4
    3095/2: 1eeeff678665ef46
  item: 4c3f3d2cc283ab89
  readBy: model-07b
  readOn: 2027-01-08
06-q16:
  articles:
    6098/123: 20a4d93e86d6f1a2
    6098/124: f6aff8eb15483ab7
    6098/125: e54c3de98ec57de9
    6098/126: 3acd3577c52ca6da
    6098/112: 98b1b6488210f498
    6098/118: ff58b7f471ec30b8
  item: 4630ec15b4b853c8
  readBy: model-07b
  readOn: 2027-01-08
