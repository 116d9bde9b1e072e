16-008:
  sheet: 5a32990762751cc9
  solvedBy: [model-22a]
  item: f10acca98e33edb3
  readBy: model-22a
  readOn: 2027-01-08
16-009:
  sheet: f4ff8ab9478b27d4
  solvedBy: [model-22a]
  fault: Marked as a case, but the key (the basic norm is not the constitution) holds whatever the facts are. It is a rule question.
16-010:
  sheet: d8f6e98462f0a184
  solvedBy: [model-22a]
  item: bc31ab35f0684fc0
  readBy: model-22a
  readOn: 2027-01-08
16-011:
  sheet: a89f0fddd2ec87b5
  solvedBy: [model-22a]
  item: 7fa4ccbca23eabf1
  readBy: model-22a
  readOn: 2027-01-08
