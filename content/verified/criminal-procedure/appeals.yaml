11-036:
  articles:
    5271/268: 0e8cdddb434791e4
  amended:
    5271/268: 2024-03-02
  sheet: 50693bc3ec01d264
  solvedBy: [model-16a]
  item: bad902af727e83bb
  readBy: model-16a
  readOn: 2027-01-08
11-037:
  articles:
    5271/308: ad1eb6f195f30980
  amended:
    5271/308: 2026-07-16
  sheet: 5826e70f5740bc00
  solvedBy: [model-16b]
  item: f9c1f0e84382b1d9
  readBy: model-16b
  readOn: 2027-01-08
11-038:
  articles:
    5271/309: 3276243876e50f27
  sheet: 4620611a9cd1ddf5
  solvedBy: [model-e4]
  item: d7295025ff013e1b
  readBy: model-e4
  readOn: 2027-01-08
11-039:
  articles:
    5271/286: b2f29b99f1d28340
    5237/125: 6f459c3d915341d2
    5237/81: 8c577368ab7ffebf
  sheet: fca872141596d3bd
  solvedBy: [model-16a]
  item: c8f9e1c8ba4f343b
  readBy: model-16a
  readOn: 2027-01-08
11-069:
  articles:
    5271/273: 9c8f86a911e8b687
    5271/39: 0887f1503cf9efe1
  amended:
    5271/273: 2024-03-02
  sheet: 85d7ff0d9a19037b
  solvedBy: [model-audit-b4]
  item: 7addb39ab083f964
  readBy: model-audit-b4
  readOn: 2027-01-09
11-070:
  articles:
    5271/283: 48d41923026c0969
    5271/265: 2b386846bf83f3c8
    5271/272: c3227ee028684193
    5271/262: 49040fec18eae7e7
  amended:
    5271/272: 2024-03-02
  sheet: e9d54d2e32f9aba5
  solvedBy: [model-r16]
  item: 5db6834b3898c1bb
  readBy: model-r16
  readOn: 2027-01-09
11-071:
  articles:
    5271/280: e9c5b0590e63a4cd
    5271/289: d372e60f4cd452be
    5271/303: 3c06f4bdc6cb1c16
  amended:
    5271/280: 2025-12-24
  sheet: 36353df814fbb732
  solvedBy: [model-audit-b4]
  item: 37d7c56b7bf55c90
  readBy: model-audit-b4
  readOn: 2027-01-09
11-072:
  articles:
    5271/314: a6e9f2c04a4cadc3
    5271/316: 38bfba885e1b5b5e
    5271/311: cefac967bdc4d0b2
  sheet: 947f49319badc3a1
  solvedBy: [model-r16]
  item: d52913844bd74776
  readBy: model-s16
  readOn: 2027-01-09
11-d29:
  articles:
    5271/268: 0e8cdddb434791e4
    5271/35: 1f8d385e50817c74
  amended:
    5271/268: 2024-03-02
  item: 0e1a709dd9f99a51
  readBy: model-16b
  readOn: 2027-01-08
11-d30:
  articles:
    5271/273: 9c8f86a911e8b687
    5271/275: 5bb20f53b5ab915e
  amended:
    5271/273: 2024-03-02
    5271/275: 2024-03-02
  item: 9b16910c80672245
  readBy: model-16b
  readOn: 2027-01-08
11-d31:
  articles:
    5271/291: 9e59b7c97eeee557
    5271/294: 5f4a0b45796db6f5
    5271/298: d4dc6188b078f0e9
  amended:
    5271/291: 2024-03-02
    5271/294: 2024-03-02
  item: 679fec337c74db79
  readBy: model-16b
  readOn: 2027-01-08
11-d32:
  articles:
    5271/308: ad1eb6f195f30980
  amended:
    5271/308: 2026-07-16
  item: 0494dd4d3faccfa3
  readBy: model-16b
  readOn: 2027-01-08
11-q17:
  articles:
    5271/272: c3227ee028684193
    5271/273: 9c8f86a911e8b687
    5271/280: e9c5b0590e63a4cd
    5271/283: 48d41923026c0969
    5271/284: 029347d97dda453e
  amended:
    5271/272: 2024-03-02
    5271/273: 2024-03-02
    5271/280: 2025-12-24
  item: f733a8018e082ce9
  readBy: model-16b
  readOn: 2027-01-08
11-q18:
  articles:
    5271/309: 3276243876e50f27
    5271/310: dcf5fc00d92ad75e
  item: 5843848599c72d51
  readBy: model-16b
  readOn: 2027-01-08
11-q19:
  articles:
    5271/273: 9c8f86a911e8b687
    5271/291: 9e59b7c97eeee557
    5271/268: 0e8cdddb434791e4
    5271/173: 4594cfa43b95d6bd
    5271/41: 44c22164cacc96ac
    5271/198: fe8c20d56689eb64
    5271/Geçici 6: 23608043259674d7
  amended:
    5271/273: 2024-03-02
    5271/291: 2024-03-02
    5271/268: 2024-03-02
    5271/173: 2024-03-02
    5271/41: 2024-03-02
    5271/Geçici 6: 2024-03-02
  item: 5ee65d6f7066ca1d
  readBy: model-m5
  readOn: 2027-01-09
11-q20:
  articles:
    5271/308: ad1eb6f195f30980
    5271/308/A: 652e2bc48b283810
  amended:
    5271/308: 2026-07-16
    5271/308/A: 2024-03-02
  item: cb312ba6df577d8c
  readBy: model-ch2
  readOn: 2027-01-09
11-q21:
  articles:
    5271/280: e9c5b0590e63a4cd
    5271/289: d372e60f4cd452be
  amended:
    5271/280: 2025-12-24
  item: 2cc9881b2a7966a3
  readBy: model-ch2
  readOn: 2027-01-09
