02-001:
  articles:
    2709/146: dfe1b07d8bb126b2
  sheet: 04e9e769cf65920f
  solvedBy: [model-02a]
  item: b58d3c41ee672cda
  readBy: model-02a
  readOn: 2027-01-08
02-002:
  articles:
    6216/65: f36130278154dfdf
    2709/149: 4e1c1e9833bb7f06
  sheet: 7c1ba00a39c38b9c
  solvedBy: [model-audit-a1]
  item: ed9022c8134b7f82
  readBy: model-audit-a1
  readOn: 2027-01-09
02-003:
  articles:
    6216/19: 9af0ab98757b1191
    6216/11: ed85bfa71a184db9
  sheet: 986cd2529b864735
  solvedBy: [model-02a]
  item: 4b623c30c550c600
  readBy: model-02a
  readOn: 2027-01-08
02-004:
  articles:
    6216/13: 48fece0ebff9dbbe
    6216/21: c1b17cebbcfddef7
  sheet: 8ef6993273926953
  solvedBy: [model-02a]
  item: c4b1d8ddc7da5f0e
  readBy: model-02a
  readOn: 2027-01-08
02-005:
  articles:
    2709/147: 2cc9752d130186ff
    2709/146: dfe1b07d8bb126b2
  sheet: 2749fc49ebd93012
  solvedBy: [model-02a]
  item: b8e2b946b085b4e0
  readBy: model-02a
  readOn: 2027-01-08
02-022:
  articles:
    6216/7: c76d638bd77a78da
  sheet: e1d404cf4fb0c91f
  solvedBy: [model-audit-b1]
  item: 811febab241070f1
  readBy: model-audit-b1
  readOn: 2027-01-09
02-023:
  articles:
    6216/22: dc2be892d629b447
    6216/12: 56249121a2dcd9be
    6216/14: c7f48126354e8dd5
    6216/6: 309496178ff1c677
  sheet: 57ea74e7f52077d2
  solvedBy: [model-s02]
  item: bb696afa3ebc523e
  readBy: model-s02
  readOn: 2027-01-09
02-024:
  articles:
    6216/16: 733b7be2bdbf5c0e
  sheet: fdc194ec0eed921e
  solvedBy: [model-r02]
  item: 003d5f0e7ae964c2
  readBy: model-r02
  readOn: 2027-01-09
02-025:
  articles:
    6216/61: f07d4e200e572319
    6216/60: 851a1b5e8be51980
  sheet: c14a0b414695f7d4
  solvedBy: [model-r02]
  item: 38af15e808ac0900
  readBy: model-s02
  readOn: 2027-01-09
02-d01:
  articles:
    2709/147: 2cc9752d130186ff
    6216/11: ed85bfa71a184db9
  item: 37f07e17f7f167cd
  readBy: model-02b
  readOn: 2027-01-08
02-d02:
  articles:
    2709/146: dfe1b07d8bb126b2
  item: 85322879d9aa4891
  readBy: model-02b
  readOn: 2027-01-08
02-q01:
  articles:
    2709/146: dfe1b07d8bb126b2
    2709/147: 2cc9752d130186ff
  item: cbbd90dea006d7e7
  readBy: model-m7
  readOn: 2027-01-09
02-q02:
  articles:
    2709/149: 4e1c1e9833bb7f06
    6216/21: c1b17cebbcfddef7
    6216/48: df0f070a38097ed7
    6216/49: 9f191065c1f563de
    6216/65: f36130278154dfdf
  item: 41fc40444fc96000
  readBy: model-audit-a1
  readOn: 2027-01-09
