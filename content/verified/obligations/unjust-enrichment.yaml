06-023:
  articles:
    6098/78: 067824e55def088a
    6098/81: 46c1ffc301d948b4
  sheet: 7f750fde36b78be3
  solvedBy: [model-audit-a2]
  item: 3e49abaf8d880192
  readBy: model-audit-a2
  readOn: 2027-01-09
06-024:
  articles:
    6098/80: 03f7b87f64a0ed22
  sheet: 3c71d6a815d7b2ef
  solvedBy: [model-audit-c3]
  item: 3db2578283e22cb3
  readBy: model-audit-c3
  readOn: 2027-01-09
06-025:
  articles:
    6098/530: 04e53141b3f8753a
  sheet: c2da4abbaed17242
  solvedBy: [model-07a]
  item: d2a0406346dd91af
  readBy: model-07a
  readOn: 2027-01-08
06-096:
  articles:
    6098/79: 17f4d16e7a95e887
  sheet: cf7f398a61c97a38
  solvedBy: [model-r07]
  item: de8aab45e31664af
  readBy: model-r07
  readOn: 2027-01-09
06-097:
  articles:
    6098/82: 92e0f97b586e0190
    6098/77: 46efdcc688e9d319
  sheet: 270405559821644c
  solvedBy: [model-audit-c3]
  item: f7c20692c9b8e15e
  readBy: model-audit-c3
  readOn: 2027-01-09
06-098:
  articles:
    6098/529: b5a64c389123bfef
    6098/527: a0ababa20344aa5d
    6098/530: 04e53141b3f8753a
  sheet: a08f1bddc994a579
  solvedBy: [model-audit-b2]
  item: 39a5ce1d0e18e7df
  readBy: model-audit-b2
  readOn: 2027-01-09
06-d07:
  articles:
    6098/82: 92e0f97b586e0190
  item: 3d826263a2cc6f05
  readBy: model-c1
  readOn: 2027-01-08
06-q11:
  articles:
    6098/77: 46efdcc688e9d319
    6098/78: 067824e55def088a
    6098/79: 17f4d16e7a95e887
    6098/81: 46c1ffc301d948b4
    6098/82: 92e0f97b586e0190
  item: ce64a5eebd666790
  readBy: model-07b
  readOn: 2027-01-08
06-q12:
  articles:
    6098/526: 75f6c663e30c10f0
    6098/527: a0ababa20344aa5d
    6098/529: b5a64c389123bfef
    6098/530: 04e53141b3f8753a
    6098/531: 4f8a1aac825e43f1
  item: eeb9a57078a329c3
  readBy: model-07b
  readOn: 2027-01-08
