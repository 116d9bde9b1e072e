20-017:
  sheet: b8fc6a746f2bd05e
  solvedBy: [model-23a]
  item: f6a8a15f9ca25332
  readBy: model-23a
  readOn: 2027-01-08
20-018:
  sheet: f16722663831db72
  solvedBy: [model-23a]
  item: 62a4c740ff300e9f
  readBy: model-23a
  readOn: 2027-01-08
20-019:
  articles:
    echr/15: bdf8554004ced87d
    echr/7: 6d659fcdda173f29
    echr/4: dfa7fcc58a0db970
    echr/5: 9dab6f97175d1356
  sheet: 7b333d75261a1f5c
  solvedBy: [model-23a]
  fault: Read alone, the why of option A says that the non-derogable right is the ban on slavery and servitude; that holds only within article 4, since articles 2, 3 and 7 are non-derogable too.
20-020:
  articles:
    echr/35: 9de3981fc57edf3b
    echr/43: 3367e70539fe5350
    6216/47: aa2aef56f03f7e06
  sheet: cd5af8d3c9d0b420
  solvedBy: [model-23a]
  item: 9b9608a0e78fbb4b
  readBy: model-23a
  readOn: 2027-01-08
20-021:
  articles:
    echr/28: 52fcc5010681d982
    echr/26: e27b612408226790
    echr/43: 3367e70539fe5350
    echr/46: c5bb58a87f41a814
  sheet: fc1e3690ee381eb6
  solvedBy: [model-23a]
  item: c88d03a5037a041d
  readBy: model-23a
  readOn: 2027-01-08
