19-005:
  articles:
    5718/9: a2257e5f7c8e1335
    5718/20: 2ac78ed24dfe7fa9
    4721/11: 0c36c0425aa3d240
  sheet: cfb7e187c870f3ca
  solvedBy: [model-19a]
  item: 29db9f261eab509e
  readBy: model-19a
  readOn: 2027-01-08
19-006:
  articles:
    5718/14: 4312fe45059f15d4
    5718/15: 6589f1b8e7fbd23b
    5718/3: '6142655400769236'
  sheet: 1e063b324b7e804d
  solvedBy: [model-19a]
  item: 336e2b2523a84b07
  readBy: model-19a
  readOn: 2027-01-08
19-007:
  articles:
    5718/20: 2ac78ed24dfe7fa9
  sheet: 39ee91766accc29a
  solvedBy: [model-19a]
  fault: The whole estate lies in Turkey, yet neither explanation nor basis names 20/2 (opening, acquisition and partition follow the place of the estate), the exception that the facts steer around and that makes option A tempting.
19-008:
  articles:
    5718/24: fe81dec6962bf098
  sheet: da507db47d46a835
  solvedBy: [model-19a]
  item: d420533043b66730
  readBy: model-19a
  readOn: 2027-01-08
19-009:
  articles:
    5718/27: ef1b65e05533b28a
  sheet: a244396f222fe07f
  solvedBy: [model-19a]
  fault: Options A and B both denote Turkish law, so they cancel each other and do not match the other three; the explanation also omits the closer-connection exception of 27/4, which now reaches a chosen law.
19-010:
  articles:
    5718/34: 64a2b32596d6e673
  sheet: f2331301b487e7ca
  solvedBy: [model-19a]
  item: e81fb3b22b15242d
  readBy: model-19a
  readOn: 2027-01-08
19-011:
  articles:
    5718/22: 01bef64e1f63cba1
    5718/21: d0a96ed3398525f8
  sheet: 2febed283bd95559
  solvedBy: [model-19a]
  item: 75246a26c4f2923a
  readBy: model-19a
  readOn: 2027-01-08
