16-008:
  sheet: 5a32990762751cc9
  solvedBy: [model-22a, model-22b]
  item: f10acca98e33edb3
  readBy: model-22a
  readOn: 2027-01-08
16-009:
  sheet: f4ff8ab9478b27d4
  solvedBy: [model-22a, model-22b]
  item: fa945ff66639943e
  readBy: model-22b
  readOn: 2027-01-08
16-010:
  sheet: d8f6e98462f0a184
  solvedBy: [model-22a, model-22b]
  item: bc31ab35f0684fc0
  readBy: model-22a
  readOn: 2027-01-08
16-011:
  sheet: a89f0fddd2ec87b5
  solvedBy: [model-22a, model-22b]
  item: 7fa4ccbca23eabf1
  readBy: model-22a
  readOn: 2027-01-08
16-026:
  sheet: a08b2218f48a5940
  solvedBy: [model-audit-b3, model-m8]
  item: 428e25f586720aaf
  readBy: model-audit-b3
  readOn: 2027-01-09
16-027:
  sheet: a917c57624e15124
  solvedBy: [model-r20, model-s20]
  item: fbfd4f32b7bee1bb
  readBy: model-r20
  readOn: 2027-01-09
16-028:
  sheet: 2309b5a85e7667d3
  solvedBy: [model-r20, model-s20]
  item: dd5fee8605d93d59
  readBy: model-r20
  readOn: 2027-01-09
16-029:
  sheet: 78ecd6ccf02052f3
  solvedBy: [model-r20, model-s20]
  item: d3f48c5a10c74170
  readBy: model-r20
  readOn: 2027-01-09
16-q03:
  item: 47dbe02ad61782c5
  readBy: model-22b
  readOn: 2027-01-08
16-q04:
  item: ac8844e932c5268b
  readBy: model-22b
  readOn: 2027-01-08
