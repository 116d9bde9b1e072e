06-023:
  articles:
    6098/78: 067824e55def088a
    6098/81: 46c1ffc301d948b4
  sheet: 10d9578ed747e156
  solvedBy: [model-07a]
  fault: In a numbered question, "ikincisini" in the explanation reads as item II, so it seems to forfeit the payment of a time-barred debt to the State. Item III does not say who was paid to steal.
06-024:
  articles:
    6098/80: 03f7b87f64a0ed22
  sheet: 3c71d6a815d7b2ef
  solvedBy: [model-07a]
  item: 3db2578283e22cb3
  readBy: model-07a
  readOn: 2027-01-08
06-025:
  articles:
    6098/530: 04e53141b3f8753a
  sheet: c2da4abbaed17242
  solvedBy: [model-07a]
  item: d2a0406346dd91af
  readBy: model-07a
  readOn: 2027-01-08
