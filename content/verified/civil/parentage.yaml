05-039:
  articles:
    4721/295: 802a2e0d346921e0
    4721/285: b5ecdd32513b9b43
    4721/286: 0edc790c5bdb0b37
  sheet: 435295da056bd729
  solvedBy: [model-05a]
  fault: The facts steer around remarriage (TMK 290), but the explanation and basis state the 300-day presumption without that exception.
05-040:
  articles:
    4721/286: 0edc790c5bdb0b37
    4721/289: 95335cb1043a4b1d
  sheet: 3db6aebb39fceeb8
  solvedBy: [model-05a]
  item: b84cf1e02f8d721a
  readBy: model-05a
  readOn: 2027-01-08
05-041:
  articles:
    4721/306: 06191af765470620
    4721/305: b386bb47ea5f9578
    4721/308: 69ed320329da9a00
    4721/307: d023b737b1196ce9
  sheet: 65908d724c684806
  solvedBy: [model-05a]
  item: c586b9c4cce5c601
  readBy: model-05a
  readOn: 2027-01-08
05-042:
  articles:
    4721/303: 11075bd43dadb910
    4721/301: 99441a94bdeebbab
    4721/304: 7cb19d75be5f9ec4
  sheet: 1b693c4eaf2b702e
  solvedBy: [model-05a]
  item: 25edaf5021201591
  readBy: model-05a
  readOn: 2027-01-08
