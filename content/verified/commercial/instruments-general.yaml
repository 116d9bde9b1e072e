07-057:
  articles:
    2004/167: 8d33aa796d2dd26b
    6102/831: 1ebbaf562f64c334
  sheet: 2c30d0d21aed8ad1
  solvedBy: [model-10a]
  item: fe10fb2014e2fa41
  readBy: model-10a
  readOn: 2027-01-08
07-058:
  articles:
    6102/647: 4d66c66350f1ae6e
    6102/654: 643966ebef42d446
  sheet: e6f67c2c3eca675d
  solvedBy: [model-10a]
  item: 7db782e0e1aba863
  readBy: model-10a
  readOn: 2027-01-08
07-059:
  articles:
    6102/687: d706f3c4361272fa
    6102/778: 4bd9123294173f5c
    6102/779: 7181edc121492062
  sheet: aa1e566e3052150d
  solvedBy: [model-10a]
  fault: A person buying furniture reads as a consumer, and TKHK 4/5 makes an order note void as to the consumer, even against an endorsee. The facts must exclude a consumer sale.
07-060:
  articles:
    6102/763: 4b09b25ac896a096
    6102/764: b9f439559ce802eb
  sheet: 993e6ac1d25fe92a
  solvedBy: [model-10a]
  item: ae3b1ee94ee1f557
  readBy: model-10a
  readOn: 2027-01-08
