judge-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  amended:
    2547/Ek 41: 2024-11-07
  item: 7b923fa19c20d176
  readBy: model-c3
  readOn: 2027-01-08
judge-02:
  articles:
    2802/8: 46b3b303775ee284
  item: 3195904ac1668b2e
  readBy: model-m6
  readOn: 2027-01-09
judge-03:
  articles:
    2802/9/A: 98a0af994b2a4153
    2802/9: c5c6847658a042a2
  amended:
    2802/9/A: 2025-02-13
  item: 4408cc7c4042d1a3
  readBy: model-c3
  readOn: 2027-01-08
judge-04:
  articles:
    2802/10: b2bf66e44aa91ef1
  amended:
    2802/10: 2026-07-16
  item: 11bd5a0928e9cb1b
  readBy: model-20b
  readOn: 2027-01-08
judge-05:
  articles:
    2802/10: b2bf66e44aa91ef1
    2802/11: 7f9fc61ca3c9a015
  amended:
    2802/10: 2026-07-16
  item: b0815f8bd9707651
  readBy: model-c3
  readOn: 2027-01-08
judge-06:
  articles:
    2802/13: f45ca273937ed6fe
    2709/159: c7058b8f50228ba6
    6087/9: 83445de490cabc6e
  item: b1eac144d19d4b43
  readBy: model-c3
  readOn: 2027-01-08
