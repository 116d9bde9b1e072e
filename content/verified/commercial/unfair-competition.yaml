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
  solvedBy: [model-audit-c4]
  item: d7c91ddb270378dd
  readBy: model-audit-c4
  readOn: 2027-01-09
07-019:
  articles:
    6102/57: 7ee355897501c700
    6098/66: a12998603bad2ab1
    6102/56: 00d26c59e6274949
    6102/55: 8dab049960ee68a9
  sheet: ec158e1f7c398b8a
  solvedBy: [model-09b]
  item: 99ac8792b874f7d9
  readBy: model-09b
  readOn: 2027-01-08
07-020:
  articles:
    6102/60: 76b72648ef3758e8
    6098/72: 02cab1c5efd7c0af
  sheet: a513503b36afdc9d
  solvedBy: [model-09a]
  item: 1146155366a5ab6e
  readBy: model-09a
  readOn: 2027-01-08
07-091:
  articles:
    6102/54: 0ea84bafb762d6f0
    6102/55: 8dab049960ee68a9
  sheet: 930b2014017b39d0
  solvedBy: [model-r09]
  item: 3a03225494b2dfbf
  readBy: model-r09
  readOn: 2027-01-09
07-092:
  articles:
    6102/58: 65bf24db85acf3de
  sheet: c5ecfc358b1e6d4f
  solvedBy: [model-r09]
  item: 897278e837ac93bd
  readBy: model-s09
  readOn: 2027-01-09
07-093:
  articles:
    6102/62: f976ffd585943bd8
    6102/56: 00d26c59e6274949
    6102/63: e7d569958ee731ea
    6102/55: 8dab049960ee68a9
  sheet: c955354bf7ac3c25
  solvedBy: [model-r09]
  item: 2e85c0f30a0e5971
  readBy: model-r09
  readOn: 2027-01-09
07-d09:
  articles:
    6102/60: 76b72648ef3758e8
  item: 25a1a2f60588482e
  readBy: model-d1
  readOn: 2027-01-08
07-d10:
  articles:
    6102/61: 2262c3996507afc7
  item: ad9f9fa5ced96fb3
  readBy: model-09b
  readOn: 2027-01-08
07-q07:
  articles:
    6102/54: 0ea84bafb762d6f0
    6102/55: 8dab049960ee68a9
  item: 76490104031a9dd8
  readBy: model-09b
  readOn: 2027-01-08
07-q08:
  articles:
    6102/56: 00d26c59e6274949
    6102/57: 7ee355897501c700
    6102/60: 76b72648ef3758e8
    6098/58: 987f7e5892b7c866
  item: 7bfff8118135aad5
  readBy: model-09b
  readOn: 2027-01-08
