12-032:
  articles:
    5510/4: 9327346d08c090f6
  sheet: 6477e64053fb3263
  solvedBy: [model-17a]
  fault: The explanation says that being a limited company member suffices, without the exceptions of article 6 (minors, old-age pensioners) that the facts steer around.
12-033:
  articles:
    5510/13: 2fc3a969eab2bcd1
  sheet: 5655aec7406e3f22
  solvedBy: [model-17a]
  fault: Ruling out Fatma needs article 11/2, which counts the yard as workplace; it is not cited.
12-034:
  articles:
    5510/21: 956e7c529ff76d5e
    5510/13: 2fc3a969eab2bcd1
    5510/18: 7b7f9a438d1a0400
  sheet: 9430286f6b62df85
  solvedBy: [model-17a]
  item: 713c9f5043673be2
  readBy: model-17a
  readOn: 2027-01-08
12-035:
  articles:
    5510/3: c30d5174321746eb
    5510/16: 00f86792c6735258
    5510/26: d7f7c21a9004cdd7
  sheet: ca46395846c30dd3
  solvedBy: [model-17a]
  item: 5cac88125378bb37
  readBy: model-17a
  readOn: 2027-01-08
12-036:
  articles:
    5510/26: d7f7c21a9004cdd7
    5510/25: d3143b97ae916acf
    5510/19: 67fc10c7973da2ce
  sheet: 34e098d043c10e06
  solvedBy: [model-17a]
  item: 5df7785a84a85adb
  readBy: model-17a
  readOn: 2027-01-08
12-037:
  articles:
    4447/50: e89f10ba947fa7d3
    4447/51: 3e20bdeff6642227
  sheet: a74eb40a58a3a817
  solvedBy: [model-17a]
  item: 990d3a2a2d98fbf2
  readBy: model-17a
  readOn: 2027-01-08
