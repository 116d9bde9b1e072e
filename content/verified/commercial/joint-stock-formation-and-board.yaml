07-038:
  articles:
    6102/338: 5295e10252145b00
    6102/573: 0a89ee3057f404e0
    6102/568: 7873b5ab630e2999
  sheet: 0937de3d7a908897
  solvedBy: [model-10a]
  item: 8e6c026dffbaf10c
  readBy: model-10a
  readOn: 2027-01-08
07-039:
  articles:
    6102/339: bc9c396402458edf
    6102/575: e1b5703eaa6286df
  sheet: 465ef5309afe87a4
  solvedBy: [model-10a]
  fault: Marked as a case, but the founders only ask the notary what the rule is; no fact has to be weighed. It is a rule question.
07-040:
  articles:
    6102/390: a8d98fde3b566498
  sheet: c68c1b5c9f0fa3ca
  solvedBy: [model-10a]
  item: aef2b39adbb242eb
  readBy: model-10a
  readOn: 2027-01-08
07-041:
  articles:
    6102/376: c42a7de3b96fb7ff
  sheet: c442fcf08e6db576
  solvedBy: [model-10a]
  item: 55519d251a8c8d08
  readBy: model-10a
  readOn: 2027-01-08
07-042:
  articles:
    6102/355: 6f874ef905e2a720
  sheet: 2d2cf625abbd014f
  solvedBy: [model-10a]
  item: 762ae130e4f5b5c4
  readBy: model-10a
  readOn: 2027-01-08
07-043:
  articles:
    6102/396: aeb9ff74b3a7e480
  sheet: 7b4ce3764d2791bd
  solvedBy: [model-10a]
  item: e5f95e35c2c1b503
  readBy: model-10a
  readOn: 2027-01-08
