12-008:
  articles:
    4857/32: d8c6a1fff5f55c81
  sheet: c78125dce66ec619
  solvedBy: [model-17a]
  fault: Option C is ruled out only by a head-count for compulsory bank payment that a regulation outside the corpus sets and changes; the explanation does not name that exception.
12-009:
  articles:
    4857/34: 6d954fb8ef73bf68
  sheet: 49843a336884f814
  solvedBy: [model-17a]
  item: 7694e4175404695e
  readBy: model-17a
  readOn: 2027-01-08
12-010:
  articles:
    4857/38: 1edd3229929b73f9
  sheet: b0095501b7c26c69
  solvedBy: [model-17a]
  item: a372ffbe0b32ae71
  readBy: model-17a
  readOn: 2027-01-08
