05-043:
  articles:
    4721/337: a72983ab4c1233b2
    4721/336: 892467fc58d71c51
  sheet: 74de86d6be913568
  solvedBy: [model-05a]
  item: e1ff6d1abc32fcc7
  readBy: model-05a
  readOn: 2027-01-08
05-044:
  articles:
    4721/365: 01ddb88f7d50049d
    4721/364: 3acfd0945eee1532
    4721/495: 2a4fd6db83dd6bac
  sheet: 3347fe6d89764b9e
  solvedBy: [model-05a]
  item: a1b2992362545dd7
  readBy: model-05a
  readOn: 2027-01-08
05-045:
  articles:
    4721/463: 7a58c4c447fab3f6
    4721/462: 86470195c971484b
  sheet: c3e7eea055f288c9
  solvedBy: [model-05a]
  item: 7a21176fd135ff6c
  readBy: model-05a
  readOn: 2027-01-08
05-046:
  articles:
    4721/426: 921f261f395337a7
    4721/404: 562353cb1f50542d
    4721/427: c968e9c9f7fa6dc7
    4721/429: f521ae491671979a
    4721/640: dfdb607b06ca3e23
  sheet: a77935256818dea7
  solvedBy: [model-05a]
  fault: TMK 345, the special rule for a contract between parent and child, is not cited, and the explanation omits the approval of the judge that it requires besides the kayyım.
05-047:
  articles:
    6284/5: 8e2c425bf41d1cfa
    6284/3: a58019188838c9b9
  sheet: 06bb02ce698f9e19
  solvedBy: [model-05a]
  item: a67f5d3aefafb696
  readBy: model-05a
  readOn: 2027-01-08
