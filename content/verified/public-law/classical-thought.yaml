20-007:
  sheet: 31d48dca8277f958
  solvedBy: [model-23a]
  item: 8153e32c2bf2ca8d
  readBy: model-23a
  readOn: 2027-01-08
20-008:
  sheet: a0bd22d19a58ac3b
  solvedBy: [model-23a]
  item: 5af4406b6d06382c
  readBy: model-23a
  readOn: 2027-01-08
20-009:
  sheet: c436d42ccf54b10d
  solvedBy: [model-23a]
  item: 8f8c91783a1afd94
  readBy: model-23a
  readOn: 2027-01-08
