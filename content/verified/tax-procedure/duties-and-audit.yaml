14-011:
  articles:
    213/155: 1d3d3be05d2cd484
  sheet: 467350d9971b1018
  solvedBy: [model-18a]
  item: 93ae99f8a5f96561
  readBy: model-18a
  readOn: 2027-01-08
14-012:
  articles:
    213/151: d5d2f803afc02b32
    213/148: 8d1cd9ba11ff8b76
  sheet: b6176e40c6a43583
  solvedBy: [model-18a]
  item: 4cf7ca7dbf0cef8f
  readBy: model-18a
  readOn: 2027-01-08
14-013:
  articles:
    213/142: 49327f9a50ded6d9
  sheet: 59221bddd63d4c10
  solvedBy: [model-18a]
  item: 6c640dcb02b0b9ea
  readBy: model-18a
  readOn: 2027-01-08
14-014:
  articles:
    213/231: 873ef166b238e4bd
    213/359: e11958d20e3b2a84
  sheet: ea7033d19b771b08
  solvedBy: [model-18a]
  item: 60f8a1d14aadc69e
  readBy: model-18a
  readOn: 2027-01-08
