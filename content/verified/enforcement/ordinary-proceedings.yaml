09-005:
  articles:
    2004/62: 997bd00b28505014
    2004/68: 354ffee3422e171d
    2004/68/a: e261268e4d467c46
  sheet: 83b29cface5e9e12
  solvedBy: [model-13a]
  item: a186fb60b6aeb690
  readBy: model-13a
  readOn: 2027-01-08
09-006:
  articles:
    2004/65: 3cdd8db85dc89ca3
    2004/62: 997bd00b28505014
    2004/168: 0d9445e3371156eb
  sheet: 2dac3cac1ea518c1
  solvedBy: [model-13a]
  item: b0ee8f4a3e5ac699
  readBy: model-13a
  readOn: 2027-01-08
09-007:
  articles:
    2004/67: 7aa15497c476ea50
  sheet: 8977b3ad52223005
  solvedBy: [model-13a]
  item: fba0eb5592b809ea
  readBy: model-13a
  readOn: 2027-01-08
09-008:
  articles:
    2004/72: 4dada7a03a98ce95
  sheet: f5c777122d201197
  solvedBy: [model-13a]
  item: ba827e058ef2cfdc
  readBy: model-13a
  readOn: 2027-01-08
09-009:
  articles:
    2004/69: 2bfffa3cca2b0479
  sheet: e9319e9515b00b5e
  solvedBy: [model-13a]
  item: 3368617b25abb06b
  readBy: model-13a
  readOn: 2027-01-08
09-010:
  articles:
    2004/67: 7aa15497c476ea50
    2004/68: 354ffee3422e171d
  sheet: 9b058d425cfd4687
  solvedBy: [model-13a]
  item: f055257801cac2c7
  readBy: model-13a
  readOn: 2027-01-08
