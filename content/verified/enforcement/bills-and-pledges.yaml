09-024:
  articles:
    2004/168: 0d9445e3371156eb
    2004/169: 82734c42b54149ac
    2004/169/a: d22184af9ee2d184
    2004/62: 997bd00b28505014
    2004/66: 2428c1f5b99e6823
  sheet: e2d7d3a8eb70ba60
  solvedBy: [model-13a]
  item: 79cee6f04906350e
  readBy: model-13a
  readOn: 2027-01-08
09-025:
  articles:
    2004/170/a: 60015e6a62b65268
    2004/169/a: d22184af9ee2d184
    2004/168: 0d9445e3371156eb
    6102/776: fa8720e454b125d8
    6102/777: 7a5097a90783d476
  sheet: 6fa4aebe47d4161a
  solvedBy: [model-audit-a3]
  item: b0cd697eb63511ba
  readBy: model-audit-a3
  readOn: 2027-01-09
09-026:
  articles:
    2004/45: 0d2b9b01ee4c47c4
    2004/167: 8d33aa796d2dd26b
  sheet: b6b4aa547874432f
  solvedBy: [model-13a]
  item: 99c9a06f3fa167d5
  readBy: model-13a
  readOn: 2027-01-08
09-027:
  articles:
    2004/149: 88a2e4569ab4afaf
    2004/149/b: b6410382c87fe5b7
    2004/32: 0508ab60afc510d1
  sheet: b5a2d709abfdb34f
  solvedBy: [model-13a]
  item: 53a8496ed5e88000
  readBy: model-m4
  readOn: 2027-01-09
09-059:
  articles:
    2004/170: 52381b7ef3df2492
  sheet: 28b851ad29bfc3ef
  solvedBy: [model-r13]
  item: 2ea63228bf3db424
  readBy: model-r13
  readOn: 2027-01-09
09-060:
  articles:
    2004/172: 0ca17d356776a45d
    2004/174: 1d4265cf3d81e79a
  sheet: db8427b8ceb4e2a9
  solvedBy: [model-r13]
  item: 7fbcb4daa0b714d7
  readBy: model-r13
  readOn: 2027-01-09
09-061:
  articles:
    2004/150/e: 5e198f34b02ae7cc
  sheet: bbebc1a435c1a61a
  solvedBy: [model-r13]
  item: 0638485d0463be8a
  readBy: model-r13
  readOn: 2027-01-09
09-062:
  articles:
    2004/150/f: 9ba1d4c39a1f049b
    2004/152: 978ec102d80b23da
  sheet: 461549bb41dfc7e1
  solvedBy: [model-r13]
  item: bd9670870dacc197
  readBy: model-r13
  readOn: 2027-01-09
09-d28:
  articles:
    2004/168: 0d9445e3371156eb
    2004/169: 82734c42b54149ac
    2004/170: 52381b7ef3df2492
  item: 9b6a3b177abb97dc
  readBy: model-13b
  readOn: 2027-01-08
09-d29:
  articles:
    2004/168: 0d9445e3371156eb
    2004/171: ba507cc87225b33c
  item: 81b0c6a63c95a5a0
  readBy: model-13b
  readOn: 2027-01-08
09-d30:
  articles:
    2004/146: dd291a6aa9bf4a13
    2004/147: ff7a615878ff0729
  item: a64221b0f8094880
  readBy: model-13b
  readOn: 2027-01-08
09-d31:
  articles:
    2004/149: 88a2e4569ab4afaf
    2004/149/b: b6410382c87fe5b7
    2004/150: 67a5b78346d6a390
  item: dc21c9a157cba08f
  readBy: model-13b
  readOn: 2027-01-08
09-d32:
  articles:
    2004/150/e: 5e198f34b02ae7cc
    2004/153/a: 28cc993651ce54cf
  item: 52dd884854cda066
  readBy: model-13b
  readOn: 2027-01-08
09-q11:
  articles:
    2004/167: 8d33aa796d2dd26b
    2004/168: 0d9445e3371156eb
    2004/169: 82734c42b54149ac
    2004/169/a: d22184af9ee2d184
    2004/170: 52381b7ef3df2492
    2004/170/a: 60015e6a62b65268
  item: da0196cd915bb591
  readBy: model-audit-c4
  readOn: 2027-01-09
09-q12:
  articles:
    2004/45: 0d2b9b01ee4c47c4
    2004/152: 978ec102d80b23da
    2004/167: 8d33aa796d2dd26b
  item: 015879cc4ea0d40a
  readBy: model-13b
  readOn: 2027-01-08
