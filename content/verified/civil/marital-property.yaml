05-034:
  articles:
    4721/194: 0e16ddff9636c141
  sheet: a39171f40ee3bbb4
  solvedBy: [model-05a]
  item: 511cb3044092efbe
  readBy: model-05a
  readOn: 2027-01-08
05-035:
  articles:
    4721/220: 1eb0bff6843e7552
    4721/219: 5241fc9bf4e1ddbb
    4721/221: 3f7594675ff449fd
    4721/202: 3b1fd715b61a0863
  sheet: b60b266b406c43c4
  solvedBy: [model-05a]
  item: 19cce8b7105f633a
  readBy: model-05a
  readOn: 2027-01-08
05-036:
  articles:
    4721/227: ad6da35aaa3ce76b
    4721/231: 36cda31f9c01663b
    4721/236: 9f79ee4c1911cadd
    4721/235: 66d48d151d4ee1b3
    4721/219: 5241fc9bf4e1ddbb
    4721/220: 1eb0bff6843e7552
  sheet: d93cdbfe772f273a
  solvedBy: [model-05a]
  item: 2563377b31474aae
  readBy: model-05a
  readOn: 2027-01-08
05-037:
  articles:
    4721/205: 43812f8fe879c803
    4721/204: 330c27aa42caf230
    4721/203: 78811cb1639e2307
    4721/462: 86470195c971484b
  sheet: 15043a456a9f19cb
  solvedBy: [model-05a]
  fault: The why of option B says without exception that the supervisory court need not consent. It must where the guardian is the other spouse (TMK 463, bent 7); the facts steer around this, and 463 is not cited.
05-038:
  articles:
    4721/209: caca19bcb18ffb08
    4721/211: ed0bf453b94bccb1
  sheet: ee5bd539a70161e9
  solvedBy: [model-05a]
  item: c8df9bfcd19d0c9c
  readBy: model-05a
  readOn: 2027-01-08
