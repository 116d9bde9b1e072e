13-018:
  articles:
    6183/35: 7918e1d15e53366e
  sheet: 40540e53911745ba
  solvedBy: [model-18a]
  item: 29d1ec653b0f508d
  readBy: model-18a
  readOn: 2027-01-08
13-019:
  articles:
    6183/58: 1830a1105628ba59
  sheet: 11d127932570785a
  solvedBy: [model-18a]
  item: 4b6fca10c426e330
  readBy: model-18a
  readOn: 2027-01-08
13-020:
  articles:
    6183/103: 950394352f3019b0
    6183/102: 4b503184e565b3dd
  sheet: 0cfd3d0c4dec94eb
  solvedBy: [model-18a]
  item: 3f4b13d03314651d
  readBy: model-18a
  readOn: 2027-01-08
13-021:
  articles:
    6183/10: 1cd13e5b62f46d38
  sheet: 3ee532c71c3c8318
  solvedBy: [model-18a]
  item: 37255b23bbc7fdaa
  readBy: model-18a
  readOn: 2027-01-08
