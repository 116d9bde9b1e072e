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
16-q03:
  item: 47dbe02ad61782c5
  readBy: model-22b
  readOn: 2027-01-08
16-q04:
  item: ac8844e932c5268b
  readBy: model-22b
  readOn: 2027-01-08
