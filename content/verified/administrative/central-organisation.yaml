03-005:
  articles:
    5442/2: afff9c07bd962506
  sheet: 24975b690ca0bca0
  solvedBy: [model-03a]
  fault: Labelled a case, but the dam story decides nothing and the four items are the statute's own list with letters pasted in. Item I, "komşu ile bağlanması", also reads as "with the neighbour".
03-006:
  articles:
    5442/9: 582eded8353c8871
    5442/4: 69fc10c6aace319c
  sheet: efd8188b6c9a7b53
  solvedBy: [model-03a]
  item: 4066f759b64f80c2
  readBy: model-03a
  readOn: 2027-01-08
03-007:
  articles:
    2709/135: eb4061644c127683
    2709/127: 5c5014cd6f5ecf45
  sheet: aa4ab0e18a8ac1b3
  solvedBy: [model-03a]
  item: f882035941a46e17
  readBy: model-03a
  readOn: 2027-01-08
