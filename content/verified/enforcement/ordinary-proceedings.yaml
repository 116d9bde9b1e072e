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
  solvedBy: [model-audit-a3]
  item: b0ee8f4a3e5ac699
  readBy: model-audit-a3
  readOn: 2027-01-09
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
09-043:
  articles:
    2004/63: b49224fe85607c97
  sheet: 51dc6edca7a37721
  solvedBy: [model-r13]
  item: a3bdd928acdec2ae
  readBy: model-r13
  readOn: 2027-01-09
09-044:
  articles:
    2004/71: c93e9ae57f35e4a9
  sheet: f7b4aca9f956a64c
  solvedBy: [model-audit-b3]
  item: 905115afaac1e4e8
  readBy: model-audit-b3
  readOn: 2027-01-09
09-045:
  articles:
    2004/75: 9eb1ef5aa646522e
    2004/74: 51600312f3b73c50
    2004/76: 4f7b25d15ec85378
  sheet: 66bcadb9bdb3f4b2
  solvedBy: [model-r13]
  item: 799189aff2bf2c72
  readBy: model-r13
  readOn: 2027-01-09
09-046:
  articles:
    2004/42: e68cec04d95a19c9
    2004/58: 30ece8fc45f664ed
    2577/2: ffcaf708b64d7c4b
  sheet: e85745421aa3852d
  solvedBy: [model-s13]
  item: 46f06a8b19ddd41a
  readBy: model-s13
  readOn: 2027-01-09
09-047:
  articles:
    2004/43: 413e5d07a1743a53
    2004/44: 95d039a29d5bb554
  sheet: eb7235db59b008cd
  solvedBy: [model-r13]
  item: 6f5167da53bf2551
  readBy: model-r13
  readOn: 2027-01-09
09-d05:
  articles:
    2004/60: 42ec7d1ef9a2b610
    2004/78: e59dccda39556c16
  item: 4c694e1303cc3e65
  readBy: model-13b
  readOn: 2027-01-08
09-d06:
  articles:
    2004/62: 997bd00b28505014
    2004/66: 2428c1f5b99e6823
  item: b612cebcd003c52e
  readBy: model-m4
  readOn: 2027-01-09
09-d07:
  articles:
    2004/65: 3cdd8db85dc89ca3
  item: 08bcdc7410b7be75
  readBy: model-13b
  readOn: 2027-01-08
09-d08:
  articles:
    2004/67: 7aa15497c476ea50
  item: 87fbea18454d5b93
  readBy: model-13b
  readOn: 2027-01-08
09-d09:
  articles:
    2004/68: 354ffee3422e171d
    2004/67: 7aa15497c476ea50
  item: 5e0acf45960a14d2
  readBy: model-13b
  readOn: 2027-01-08
09-d10:
  articles:
    2004/68/a: e261268e4d467c46
    2004/69: 2bfffa3cca2b0479
  item: 64cc48e73f8a0a2a
  readBy: model-audit-c4
  readOn: 2027-01-09
09-d11:
  articles:
    2004/69: 2bfffa3cca2b0479
  item: 60ec5d1d53a2eeb7
  readBy: model-audit-a3
  readOn: 2027-01-09
09-d12:
  articles:
    2004/72: 4dada7a03a98ce95
  item: 223440594b44bd5a
  readBy: model-13b
  readOn: 2027-01-08
09-d13:
  articles:
    2004/75: 9eb1ef5aa646522e
    2004/76: 4f7b25d15ec85378
  item: 1005c71cdea62458
  readBy: model-13b
  readOn: 2027-01-08
09-q03:
  articles:
    2004/67: 7aa15497c476ea50
    2004/66: 2428c1f5b99e6823
    6102/5/A: e690f1581ccf1479
  item: 43966d4ae1807614
  readBy: model-13b
  readOn: 2027-01-08
09-q04:
  articles:
    2004/72: 4dada7a03a98ce95
  item: e66b72d2fc9b34ba
  readBy: model-13b
  readOn: 2027-01-08
