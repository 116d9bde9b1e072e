08-073:
  articles:
    6325/18/B: 6ab5f05d2e152b78
  sheet: bdc22d1a87352539
  solvedBy: [model-12a]
  fault: 'Option A is ungrammatical: "Kendisi oturmak istediği evdeki" lacks the genitive. The law is sound.'
08-074:
  articles:
    6325/18/B: 6ab5f05d2e152b78
    6325/18: b34b910a491f49bf
  sheet: 7b5c7e9124b4c635
  solvedBy: [model-12a]
  item: 8a514fe18a562197
  readBy: model-12a
  readOn: 2027-01-08
08-075:
  articles:
    6100/439: d5f155fe26a0b721
  sheet: 1a36d7510edbcd01
  solvedBy: [model-12a]
  item: c5d2e43ade1ec15b
  readBy: model-12a
  readOn: 2027-01-08
