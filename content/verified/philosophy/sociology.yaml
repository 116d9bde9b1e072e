16-015:
  sheet: b1a7b5cb6ed558b5
  solvedBy: [model-22a, model-22b]
  item: d3a22aa986f675ea
  readBy: model-22a
  readOn: 2027-01-08
16-016:
  sheet: a3fc28d07fa94689
  solvedBy: [model-22a, model-22b]
  item: a75e22c80e290702
  readBy: model-22a
  readOn: 2027-01-08
16-017:
  sheet: bb26fccca535c04f
  solvedBy: [model-22a, model-22b]
  item: 4e8adba001d1e796
  readBy: model-22a
  readOn: 2027-01-08
16-018:
  sheet: 8b7dd2b8d0b946bf
  solvedBy: [model-audit-c5, model-m9]
  item: 6962a4829bf5e430
  readBy: model-audit-c5
  readOn: 2027-01-09
16-019:
  sheet: 42afafc936b7a356
  solvedBy: [model-22a, model-22b]
  item: d5b5c1bd7fe9bfa5
  readBy: model-22a
  readOn: 2027-01-08
16-020:
  sheet: 27944addb516028a
  solvedBy: [model-22a, model-22b]
  item: 33e71f26c284c3d2
  readBy: model-22a
  readOn: 2027-01-08
16-021:
  sheet: 5ab09e26a9b0bb3e
  solvedBy: [model-22a, model-22b]
  item: eef47d24bad6b9fe
  readBy: model-22a
  readOn: 2027-01-08
16-033:
  sheet: 5f20e3bc8cc715cd
  solvedBy: [model-r20, model-s20]
  item: ce438234b8d7fe24
  readBy: model-r20
  readOn: 2027-01-09
16-034:
  sheet: c6179498b9110289
  solvedBy: [model-r20, model-s20]
  item: 53039f9c6682329f
  readBy: model-r20
  readOn: 2027-01-09
16-035:
  sheet: 96db67a03c1251cd
  solvedBy: [model-r20, model-s20]
  item: a32d2f8f013c74fa
  readBy: model-s20
  readOn: 2027-01-09
16-036:
  sheet: 84177c87e7862c27
  solvedBy: [model-r20, model-s20]
  item: be7b9cdabe2305eb
  readBy: model-r20
  readOn: 2027-01-09
16-q07:
  item: 63a43fa131f01801
  readBy: model-22b
  readOn: 2027-01-08
16-q08:
  item: 67fab35648551e37
  readBy: model-audit-c5
  readOn: 2027-01-09
