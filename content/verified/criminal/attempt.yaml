10-017:
  articles:
    5237/35: 1ff56df5688a62fa
  amended:
    5237/35: 2025-06-04
  sheet: 59695cbb4b5cbcba
  solvedBy: [model-14a]
  item: 445fb4bd568eb5f3
  readBy: model-14a
  readOn: 2027-01-08
10-018:
  articles:
    5237/36: 95a68e9abecbd67b
    5237/86: 2b09ca0c03ca89dd
    5237/87: 7fba589356269e78
  amended:
    5237/86: 2025-06-04
    5237/87: 2025-06-04
  sheet: fa25ad48c14faf4b
  solvedBy: [model-14a]
  item: ab38b44ebb57135f
  readBy: model-14a
  readOn: 2027-01-08
10-019:
  articles:
    5237/36: 95a68e9abecbd67b
    5237/35: 1ff56df5688a62fa
    5237/168: 6ff6f7956468cb75
  amended:
    5237/35: 2025-06-04
  sheet: 1cd594e3b6f01a64
  solvedBy: [model-audit-a5]
  item: 039b0f9de0434a08
  readBy: model-audit-a5
  readOn: 2027-01-09
10-020:
  articles:
    5237/35: 1ff56df5688a62fa
    5237/82: b14c3272cfff2513
  amended:
    5237/35: 2025-06-04
  sheet: c9814b81c6471d77
  solvedBy: [model-14a]
  item: e0270a5bbfcf735c
  readBy: model-14a
  readOn: 2027-01-08
10-072:
  articles:
    5326/13: 5e328ac208523eac
  sheet: 6127a5c4881e8985
  solvedBy: [model-r14]
  item: 23dd2db7a2c782ba
  readBy: model-r14
  readOn: 2027-01-09
10-073:
  articles:
    5237/35: 1ff56df5688a62fa
  amended:
    5237/35: 2025-06-04
  sheet: d7308aadc537171a
  solvedBy: [model-r14]
  item: e885e76eafb65430
  readBy: model-s14
  readOn: 2027-01-09
10-074:
  articles:
    5237/316: a63d983725c48894
    5237/309: 1d2370242c3e7721
    5237/35: 1ff56df5688a62fa
  amended:
    5237/35: 2025-06-04
  sheet: b449d666c9c53079
  solvedBy: [model-r14]
  item: 1a49ebdf2ce98ffb
  readBy: model-r14
  readOn: 2027-01-09
10-q07:
  articles:
    5237/35: 1ff56df5688a62fa
    5237/66: 8dbb78950f1b5611
  amended:
    5237/35: 2025-06-04
  item: 832e1323a3d20da1
  readBy: model-14b
  readOn: 2027-01-08
10-q08:
  articles:
    5237/36: 95a68e9abecbd67b
    5237/35: 1ff56df5688a62fa
    5237/41: 3add239afb9527ef
  amended:
    5237/35: 2025-06-04
  item: 2b06e664779fd84a
  readBy: model-14b
  readOn: 2027-01-08
10-q27:
  articles:
    5237/35: 1ff56df5688a62fa
  amended:
    5237/35: 2025-06-04
  item: 0cfbb1cbba91d225
  readBy: model-ch2
  readOn: 2027-01-09
