16-001:
  sheet: b15100267f6c9810
  solvedBy: [model-22a]
  item: 61885c351c655b73
  readBy: model-22a
  readOn: 2027-01-08
16-002:
  sheet: ccb8771c6ce6f5e9
  solvedBy: [model-22a]
  item: f67183ac57e55f40
  readBy: model-22a
  readOn: 2027-01-08
16-003:
  sheet: 404bd15ff386edd1
  solvedBy: [model-22a]
  item: 940d233ae5df3874
  readBy: model-22a
  readOn: 2027-01-08
16-004:
  sheet: b68518330a1d5933
  solvedBy: [model-22a]
  item: cb68fccce4e883e9
  readBy: model-22a
  readOn: 2027-01-08
16-005:
  sheet: 79cf98c630af3f4d
  solvedBy: [model-22a]
  fault: In the stem, "küçük esnafa benzer kazançlı diğer mesleklerden" reads as one phrase (trades resembling small tradesmen), so the sentence loses who bears the fee. It needs a comma after "esnafa".
16-006:
  sheet: c20c3160d59abd09
  solvedBy: [model-22a]
  item: 0cd080ee943063fd
  readBy: model-22a
  readOn: 2027-01-08
16-007:
  sheet: 6edc522d346c7bb2
  solvedBy: [model-22a]
  item: 41d66f7fbe112127
  readBy: model-22a
  readOn: 2027-01-08
