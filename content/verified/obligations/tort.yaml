06-015:
  articles:
    6098/52: 081afa5d0113a3d5
  sheet: 86c24ccc986b4d2b
  solvedBy: [model-audit-a2]
  item: 43518237d64b7c0b
  readBy: model-audit-a2
  readOn: 2027-01-09
06-016:
  articles:
    6098/55: 5fde8f053ab2233f
  amended:
    6098/55: 2026-07-16
  sheet: 63f6ded3a10e2142
  solvedBy: [model-07a]
  item: 274123fb023903d6
  readBy: model-07a
  readOn: 2027-01-08
06-017:
  articles:
    6098/64: 4525d98e077c8bdb
    6098/63: a7bfb8889879c66d
  sheet: f23a8a876f8d7d98
  solvedBy: [model-07a]
  item: f7f78988cd0b773b
  readBy: model-07a
  readOn: 2027-01-08
06-018:
  articles:
    6098/72: 02cab1c5efd7c0af
    5237/66: 8dbb78950f1b5611
  sheet: 269e96ec69f2631b
  solvedBy: [model-07a]
  item: 725d2776e16e1efe
  readBy: model-07b
  readOn: 2027-01-08
06-019:
  articles:
    6098/74: 52a720709b8957f8
    6098/61: 70b3e5b63b3627d0
    6098/163: 70d555ee2c42a9cb
    6098/62: 3366e048eb75f885
  sheet: 5e04798a0102ac19
  solvedBy: [model-07a]
  item: 0311c79b0be96dc7
  readBy: model-07a
  readOn: 2027-01-08
06-088:
  articles:
    6098/56: 10b0d5ab332b83f3
    6098/54: 821926528e775f5c
    6098/49: 35c2b64be465bd32
  sheet: f046a2be248185fd
  solvedBy: [model-r07]
  item: c015f04d1eb3aaef
  readBy: model-r07
  readOn: 2027-01-09
06-089:
  articles:
    6098/59: df9581b9de5c1df1
  sheet: 5543ab5336cffe7d
  solvedBy: [model-r07]
  item: 693e4217e34026f6
  readBy: model-r07
  readOn: 2027-01-09
06-090:
  articles:
    6098/73: d9e475b5524a502c
  sheet: aff6fb36e568b8b8
  solvedBy: [model-audit-c3]
  item: 8981fbf51c79af1c
  readBy: model-audit-c3
  readOn: 2027-01-09
06-091:
  articles:
    6098/76: 6030278b96af7949
    6098/75: b83a9365422862a0
    6098/51: 15a2af41959609cd
  sheet: 8d02005fe4a5f71f
  solvedBy: [model-audit-b2]
  item: ddb7fcdcf3f87fc4
  readBy: model-audit-b2
  readOn: 2027-01-09
06-092:
  articles:
    6098/53: b102f79a68938d7a
    4721/599: eac9b8cea89cc4bd
  sheet: c495f4f6c1807d51
  solvedBy: [model-s07]
  item: c0b3bdac092c5e76
  readBy: model-s07
  readOn: 2027-01-09
06-d04:
  articles:
    6098/72: 02cab1c5efd7c0af
  item: 8f60f2417ead70ff
  readBy: model-c1
  readOn: 2027-01-08
06-d05:
  articles:
    6098/73: d9e475b5524a502c
  item: a373e9d730a530b1
  readBy: model-c1
  readOn: 2027-01-08
06-d06:
  articles:
    6098/75: b83a9365422862a0
  item: c6e78559174d6682
  readBy: model-07b
  readOn: 2027-01-08
06-q07:
  articles:
    6098/49: 35c2b64be465bd32
    6098/50: 1cbe90db1f8c1a82
    6098/52: 081afa5d0113a3d5
    6098/72: 02cab1c5efd7c0af
    6098/74: 52a720709b8957f8
  item: febcd728d9833641
  readBy: model-07b
  readOn: 2027-01-08
06-q08:
  articles:
    6098/53: b102f79a68938d7a
    6098/54: 821926528e775f5c
    6098/55: 5fde8f053ab2233f
    6098/56: 10b0d5ab332b83f3
  amended:
    6098/55: 2026-07-16
  item: c10532cb5144c584
  readBy: model-audit-a2
  readOn: 2027-01-09
06-q31:
  articles:
    6098/55: 5fde8f053ab2233f
  amended:
    6098/55: 2026-07-16
  item: 900c62b5d60d2ad0
  readBy: model-s07
  readOn: 2027-01-09
