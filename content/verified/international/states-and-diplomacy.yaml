18-007:
  sheet: d9dd60f81c43f1f1
  solvedBy: [model-23a, model-23b]
  item: 11360929ef5e99dd
  readBy: model-23a
  readOn: 2027-01-08
18-008:
  sheet: 0bae8a4e7ed91a9d
  solvedBy: [model-23a, model-23b]
  item: 8d416f136e7351f1
  readBy: model-23a
  readOn: 2027-01-08
18-009:
  articles:
    vcdr/37: d07dc03c6e48a7a0
    vcdr/31: 6f99406b5511b581
    vcdr/32: 3e5aed44106e652c
  sheet: 93b150f00dfafac7
  solvedBy: [model-audit-a6]
  item: 3c1cbe0f99e1786b
  readBy: model-m6
  readOn: 2027-01-09
18-010:
  articles:
    vcdr/39: 0fe34600a2ee0677
    vcdr/29: 754361f1527411f0
    vcdr/9: 609eebe84a37ff1d
    vcdr/1: 4baf7f424c68a8ca
  sheet: 5fc493e41fdfd3d4
  solvedBy: [model-23a]
  item: 371272be2d095b0c
  readBy: model-23b
  readOn: 2027-01-08
18-026:
  articles:
    vcdr/7: c36b7f75b9e551b3
    vcdr/4: 8aa5fbb83da18200
    vcdr/5: 6fb746f39ebf9f75
  sheet: a9e916d7ba31bebf
  solvedBy: [model-r19]
  item: dfffeaede7f24899
  readBy: model-s19
  readOn: 2027-01-09
18-027:
  articles:
    vcdr/22: b49fd0a9aec57337
    vcdr/1: 4baf7f424c68a8ca
    vcdr/45: e18ffbe3e3d3b257
  sheet: 90e51d61b6aeabd5
  solvedBy: [model-r19]
  item: '5120436985142551'
  readBy: model-r19
  readOn: 2027-01-09
18-028:
  articles:
    vcdr/27: a0067cbcf30e4b77
    vcdr/36: b83cf733e5790978
    vcdr/1: 4baf7f424c68a8ca
  sheet: 52097afb8ffa7fd9
  solvedBy: [model-audit-c2]
  item: f8d5061680f1d9ea
  readBy: model-audit-c2
  readOn: 2027-01-09
18-029:
  articles:
    vcdr/16: 970020be31e0872e
    vcdr/14: 420de88626760aa4
  sheet: 9d8bf7c7089dcd7c
  solvedBy: [model-r19]
  item: ff23e8ed630fc4b7
  readBy: model-r19
  readOn: 2027-01-09
18-q03:
  item: 768ba544715eeb27
  readBy: model-23b
  readOn: 2027-01-08
18-q04:
  articles:
    vcdr/31: 6f99406b5511b581
    vcdr/29: 754361f1527411f0
    vcdr/1: 4baf7f424c68a8ca
    vcdr/32: 3e5aed44106e652c
    vcdr/38: e2e25e567fb68067
    vcdr/39: 0fe34600a2ee0677
  item: 1cfce57571ae8663
  readBy: model-audit-c2
  readOn: 2027-01-09
