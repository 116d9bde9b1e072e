07-017:
  articles:
    6102/56: 00d26c59e6274949
  sheet: b3124e7d50171d62
  solvedBy: [model-09a]
  item: 2a2e8a482e87424c
  readBy: model-09a
  readOn: 2027-01-08
07-018:
  articles:
    6102/56: 00d26c59e6274949
    6102/55: 8dab049960ee68a9
    6098/58: 987f7e5892b7c866
  sheet: f6d6f0756c10ef12
  solvedBy: [model-09a]
  item: d7c91ddb270378dd
  readBy: model-09a
  readOn: 2027-01-08
07-019:
  articles:
    6102/57: 7ee355897501c700
    6098/66: a12998603bad2ab1
    6102/56: 00d26c59e6274949
    6102/55: 8dab049960ee68a9
  sheet: 965b9566a70c9ac9
  solvedBy: [model-09a]
  fault: The employee still spreads the lie after mediation, so the employer knows and does not stop it. That is his own fault (see TTK 62/1-d) and undercuts the full dismissal of damages; the claim must be confined to loss before he knew.
07-020:
  articles:
    6102/60: 76b72648ef3758e8
    6098/72: 02cab1c5efd7c0af
  sheet: a513503b36afdc9d
  solvedBy: [model-09a]
  item: 1146155366a5ab6e
  readBy: model-09a
  readOn: 2027-01-08
