15-061:
  articles:
    2802/63: 90696f541802bf3c
    2802/64: e2fbb9800a884188
    2802/65: f528c79eaa9ead55
    2802/66: 0bf8a646b8720075
    2802/67: 88c8103374b3d607
  amended:
    2802/63: 2026-07-16
  sheet: e1978b6bd5014ab2
  solvedBy: [model-audit-a6]
  item: 28b31c7d9306e36d
  readBy: model-audit-a6
  readOn: 2027-01-09
15-062:
  articles:
    2802/70: 6a46114f0ebe3fca
    2802/65: f528c79eaa9ead55
    2802/75: 4997dd8b80b5fd0b
    2802/62: 74ae95b869e3a3d0
    2802/67: 88c8103374b3d607
  sheet: 0a7805bdfd732174
  solvedBy: [model-21a]
  item: 1e7f17888c1b886c
  readBy: model-21a
  readOn: 2027-01-08
15-063:
  articles:
    2802/72: 7cc39d4a44518fb7
    2802/68: 61c4381fa890e531
    2802/63: 90696f541802bf3c
    2802/65: f528c79eaa9ead55
  amended:
    2802/63: 2026-07-16
  sheet: 0814de089f939af4
  solvedBy: [model-21a]
  item: d0c6bb037d524126
  readBy: model-21a
  readOn: 2027-01-08
15-064:
  articles:
    2802/81: 1b1d7ae7905b16a8
  sheet: cf6755d69464f363
  solvedBy: [model-audit-a6]
  item: 3ad16a904beb0684
  readBy: model-audit-a6
  readOn: 2027-01-09
15-065:
  articles:
    2802/88: 4af891fc338224f5
    5235/12: 93587254c6d84fc6
    5237/86: 2b09ca0c03ca89dd
    2802/94: 58d0b5dad9bb7ab2
    2802/93: 110b8c6b962fd576
  amended:
    5235/12: 2025-12-24
    5237/86: 2025-06-04
  sheet: d46b888e5d325fea
  solvedBy: [model-21a]
  item: a926a463d23fcce4
  readBy: model-m6
  readOn: 2027-01-09
15-066:
  articles:
    2802/90: 7088b8e225698904
    2802/91: 0b515de6c402f852
    2802/89: 5e49bc60e27ecdfb
  sheet: a0bdeb6631ff77a4
  solvedBy: [model-21a]
  item: e7ce9dd34c0fd9ea
  readBy: model-21b
  readOn: 2027-01-08
15-067:
  articles:
    2802/93: 110b8c6b962fd576
    2802/90: 7088b8e225698904
  sheet: 0481a57bd599e1d1
  solvedBy: [model-21a]
  item: aa231b534f01bc10
  readBy: model-m6
  readOn: 2027-01-09
15-d15:
  articles:
    2802/72: 7cc39d4a44518fb7
  item: 2668506456a235df
  readBy: model-m6
  readOn: 2027-01-09
15-d16:
  articles:
    2802/81: 1b1d7ae7905b16a8
  item: 52f4443076744e4e
  readBy: model-21b
  readOn: 2027-01-08
15-q17:
  articles:
    2802/63: 90696f541802bf3c
    2802/64: e2fbb9800a884188
    2802/65: f528c79eaa9ead55
    2802/66: 0bf8a646b8720075
    2802/67: 88c8103374b3d607
    2802/68: 61c4381fa890e531
    2802/69: fc418f6c06b959c6
    2802/71: fd93b7be7e3a6f5b
  amended:
    2802/63: 2026-07-16
  item: cb9e11bb895458b7
  readBy: model-21b
  readOn: 2027-01-08
15-q18:
  articles:
    2802/88: 4af891fc338224f5
    2802/89: 5e49bc60e27ecdfb
    2802/90: 7088b8e225698904
    2802/91: 0b515de6c402f852
    2802/93: 110b8c6b962fd576
    2802/94: 58d0b5dad9bb7ab2
    5235/47: cb5c4c19169461da
  item: e07cbb69d97fc381
  readBy: model-21b
  readOn: 2027-01-08
15-q29:
  articles:
    2802/63: 90696f541802bf3c
  amended:
    2802/63: 2026-07-16
  item: a2578ce206b55e98
  readBy: model-ch2
  readOn: 2027-01-09
