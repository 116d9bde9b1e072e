20-007:
  sheet: 31d48dca8277f958
  solvedBy: [model-23a, model-23b]
  item: 8153e32c2bf2ca8d
  readBy: model-23a
  readOn: 2027-01-08
20-008:
  sheet: a0bd22d19a58ac3b
  solvedBy: [model-23a, model-23b]
  item: 5af4406b6d06382c
  readBy: model-23a
  readOn: 2027-01-08
20-009:
  sheet: c436d42ccf54b10d
  solvedBy: [model-23a, model-23b]
  item: 8f8c91783a1afd94
  readBy: model-23a
  readOn: 2027-01-08
20-026:
  sheet: 7d81cd30ceab7754
  solvedBy: [model-r20, model-s20]
  item: 28877d51a101b113
  readBy: model-r20
  readOn: 2027-01-09
20-027:
  sheet: f8bfcbf7cd0ff14c
  solvedBy: [model-r20, model-s20]
  item: bafdffa82c39305c
  readBy: model-r20
  readOn: 2027-01-09
20-028:
  sheet: 465dfc9544da9210
  solvedBy: [model-r20, model-s20]
  item: 4957bb668829b12d
  readBy: model-r20
  readOn: 2027-01-09
20-q03:
  item: a403558891e58323
  readBy: model-audit-a5
  readOn: 2027-01-09
20-q04:
  item: 92b36f984937f984
  readBy: model-23b
  readOn: 2027-01-08
