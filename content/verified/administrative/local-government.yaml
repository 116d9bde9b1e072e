03-008:
  articles:
    5393/18: 6a100f79a90d1a8d
    5393/34: ba0cf770ea761f53
    5393/38: 8033c88bf98b6486
  sheet: 7ac1470d83070043
  solvedBy: [model-03a]
  item: 140c86d69b007d43
  readBy: model-03a
  readOn: 2027-01-08
03-009:
  articles:
    5393/23: 247ee4c10048d52f
  sheet: 311b5d89da09254f
  solvedBy: [model-03a]
  item: 9516d200f79092df
  readBy: model-03a
  readOn: 2027-01-08
03-010:
  articles:
    5393/44: 1b226b549d90a120
    5393/26: 6f2fda57f27b5ae1
  sheet: e18099dd06049f66
  solvedBy: [model-03a]
  item: 6ac5583fdfe884ed
  readBy: model-03a
  readOn: 2027-01-08
03-011:
  articles:
    5302/11: fac4c27852d4c2af
    5302/25: 530221958e86ef3b
    5302/29: eac284a551a02ed4
    5302/15: c0f40cee64ce68c8
  sheet: 5ff47b60c32a6d7a
  solvedBy: [model-03a]
  item: e14f9d51d6d1f55e
  readBy: model-03a
  readOn: 2027-01-08
