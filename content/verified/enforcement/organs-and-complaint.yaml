09-001:
  articles:
    2004/16: 39fc2d4c9353b974
  sheet: a50d8609002691fc
  solvedBy: [model-13a]
  item: 92c78f029f46e2ae
  readBy: model-13a
  readOn: 2027-01-08
09-002:
  articles:
    2004/18: d734422444bcb839
    6100/150: 70c118cff6f48b7d
  sheet: 66c61b7938974267
  solvedBy: [model-13a]
  item: f72fe921a67ca54e
  readBy: model-13a
  readOn: 2027-01-08
09-003:
  articles:
    2004/5: 27efd4b0b4de73a6
  sheet: 5f295b82c3c59517
  solvedBy: [model-13a]
  item: e68d25e43919e25f
  readBy: model-13a
  readOn: 2027-01-08
09-004:
  articles:
    2004/51: 18b8b9fed1be6ed0
  sheet: 612f4a9d7ea6da83
  solvedBy: [model-13a]
  item: 6a8fa318d7cd31bf
  readBy: model-13a
  readOn: 2027-01-08
