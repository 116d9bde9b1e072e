09-011:
  articles:
    2004/36: d5d376d35947bf9b
  sheet: ed60fb520be122b3
  solvedBy: [model-13a]
  item: b580a3bc23540fd4
  readBy: model-13a
  readOn: 2027-01-08
09-012:
  articles:
    2004/38: c303f97cc271d633
    2004/68: 354ffee3422e171d
  sheet: bf24706c9f79b856
  solvedBy: [model-13a]
  item: b2008eb0cdf991ca
  readBy: model-13a
  readOn: 2027-01-08
09-013:
  articles:
    2004/40: 3ecbfa300742caa7
  sheet: 0a4e0c5488fb386b
  solvedBy: [model-13a]
  item: c003b76b0a479f87
  readBy: model-13a
  readOn: 2027-01-08
09-014:
  articles:
    2004/269/a: 1c4db765cc589220
    6098/315: 9d8c4a6b90fde5bd
    2004/269: 885242418a533604
  sheet: 18681c7b844c35c5
  solvedBy: [model-13a]
  item: f41617d764db3648
  readBy: model-13a
  readOn: 2027-01-08
