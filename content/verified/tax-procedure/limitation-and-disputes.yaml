14-019:
  articles:
    213/114: 86a41463ed4caada
  sheet: c22bf831bd7bba77
  solvedBy: [model-18a]
  item: 1bcb33233b0a739a
  readBy: model-18a
  readOn: 2027-01-08
14-020:
  articles:
    213/124: da06d90dc20839b7
    213/117: 245724e83be95c23
    213/118: 37750613e06a682b
  sheet: cad03ef41be8d93b
  solvedBy: [model-18a]
  item: d3658c0dff346f2b
  readBy: model-18a
  readOn: 2027-01-08
14-021:
  articles:
    213/Ek 1: b2ada1cd2f39603b
    213/359: e11958d20e3b2a84
  sheet: f964a14ac3d06833
  solvedBy: [model-18a]
  item: 2fe8aa2f55ffa968
  readBy: model-18a
  readOn: 2027-01-08
