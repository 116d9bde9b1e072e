03-018:
  articles:
    657/3: c763121a9223be7c
  sheet: db4097afb220c493
  solvedBy: [model-03a]
  item: 9a4ec414c7c45454
  readBy: model-03a
  readOn: 2027-01-08
03-019:
  articles:
    657/36: 50062d2532a18cf4
  sheet: 7c76dddeac39d01b
  solvedBy: [model-03a]
  item: 5e871cbb60c07862
  readBy: model-03a
  readOn: 2027-01-08
03-020:
  articles:
    657/56: a0b99d720ee8ee63
    657/126: 76371cb94f3dd4a8
  sheet: b0a1ead7b46f721c
  solvedBy: [model-03a]
  item: 98aef340afcdf7cd
  readBy: model-03a
  readOn: 2027-01-08
03-021:
  articles:
    657/127: 188f05f7eccc58ca
    657/128: 8b83956aa1ba5341
  sheet: ef2cdb76c28a8779
  solvedBy: [model-03a]
  item: c28aff6006864417
  readBy: model-03a
  readOn: 2027-01-08
03-022:
  articles:
    4483/9: 874fbb6228532e3f
    4483/3: 9d0d7395dbd58ba4
  sheet: f28f38d094015e7e
  solvedBy: [model-03a]
  item: 75c5aabb61bb9d95
  readBy: model-03a
  readOn: 2027-01-08
03-023:
  articles:
    657/145: 56b49037590de3e2
    657/138: e98822576ca88314
    657/139: 6e40b165baf65852
    657/141: 085e062b8e19303a
  sheet: 5dca7f4755fc3d72
  solvedBy: [model-03a]
  item: edf4656078d71b38
  readBy: model-03a
  readOn: 2027-01-08
03-024:
  articles:
    657/126: 76371cb94f3dd4a8
  sheet: 93edafe13fed5390
  solvedBy: [model-03a]
  item: 20fd10f6e5476857
  readBy: model-03a
  readOn: 2027-01-08
