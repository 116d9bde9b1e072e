09-031:
  articles:
    2004/156: 69c29013faf2809c
    2004/154: c8c11bba0f81b184
  sheet: ff982358b1e43a04
  solvedBy: [model-13a]
  item: 1b1c20d5b5c933b9
  readBy: model-13a
  readOn: 2027-01-08
09-032:
  articles:
    2004/223: 8f6c43a98ddedcb7
    2004/156: 69c29013faf2809c
  sheet: fbefed1990acaed6
  solvedBy: [model-13a]
  item: 4105776fa716ec47
  readBy: model-13a
  readOn: 2027-01-08
09-033:
  articles:
    2004/193: 16bd78f8fd7072f2
    2004/194: 6169078dd62762d7
  sheet: 1659cceed485751e
  solvedBy: [model-13a]
  item: a2299bf80d8a7bcd
  readBy: model-13a
  readOn: 2027-01-08
09-034:
  articles:
    2004/206: 69eaab8199767620
    2004/207: cf75eccfd5290776
  sheet: b87e419fe33563fa
  solvedBy: [model-13a]
  item: 68aa0918d3ac7167
  readBy: model-13a
  readOn: 2027-01-08
09-035:
  articles:
    2004/182: e8f798434f3f9b11
    2004/254: e5c5749e0e8d68b9
  sheet: d22619f3f63e10a7
  solvedBy: [model-13a]
  item: ff6c0edb77d52df9
  readBy: model-13a
  readOn: 2027-01-08
