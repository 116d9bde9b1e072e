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
  sheet: 219c218e9d685172
  solvedBy: [model-e1]
  item: fa2d11baa570e4db
  readBy: model-e1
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
13-034:
  articles:
    6183/18: 4df685fdd36bd63d
    6183/13: 1c7a60d5303ddcd2
  sheet: 36e781cef25af756
  solvedBy: [model-r18]
  item: f50d39d0cfb290e0
  readBy: model-r18
  readOn: 2027-01-09
13-035:
  articles:
    6183/48: c1b3c4992fa2617c
  amended:
    6183/48: 2026-05-21
  sheet: 9768d2d67ffcb79e
  solvedBy: [model-r18]
  item: dc8b52c1b0561dc9
  readBy: model-r18
  readOn: 2027-01-09
13-036:
  articles:
    6183/Mükerrer 35: ca5da56588fdfe00
    6183/35: 7918e1d15e53366e
    6102/329: f5e897c89ef78fe6
  sheet: 337d60a75f487458
  solvedBy: [model-r18]
  item: 3a956f76a2d67278
  readBy: model-s18
  readOn: 2027-01-09
13-d04:
  articles:
    6183/58: 1830a1105628ba59
    2576/13: de53e55642ae3d84
    2577/27: afb3111c8ae13e9c
  item: a36490e0255757b2
  readBy: model-18b
  readOn: 2027-01-08
13-d05:
  articles:
    6183/55: b177fa2c922ed9d4
    6183/60: 51a0d0e15b62c1bb
    6183/58: 1830a1105628ba59
  item: 07fbf0250bbfcc10
  readBy: model-c3
  readOn: 2027-01-08
13-d06:
  articles:
    6183/15: 2cfab93140e9f661
    2576/13: de53e55642ae3d84
    2577/7: 9e0151d649d9c94f
  item: 99ca4ae857cadec5
  readBy: model-18b
  readOn: 2027-01-08
13-d07:
  articles:
    6183/102: 4b503184e565b3dd
    6183/103: 950394352f3019b0
  item: f580ac433d9d5809
  readBy: model-18b
  readOn: 2027-01-08
13-q09:
  articles:
    6183/35: 7918e1d15e53366e
    6183/Mükerrer 35: ca5da56588fdfe00
    213/10: b5e0e2780512e7e8
  item: e35976c226016e4e
  readBy: model-m1
  readOn: 2027-01-09
13-q10:
  articles:
    6183/13: 1c7a60d5303ddcd2
    6183/15: 2cfab93140e9f661
    6183/16: 483bbd0a72412707
    6183/10: 1cd13e5b62f46d38
  item: 39fe96ddbfffb915
  readBy: model-c3
  readOn: 2027-01-08
13-q11:
  articles:
    6183/48: c1b3c4992fa2617c
  amended:
    6183/48: 2026-05-21
  item: e77c50461e19536e
  readBy: model-audit-c3
  readOn: 2027-01-09
