notary-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  amended:
    2547/Ek 41: 2024-11-07
  item: 8cb11a1b8d7ca2a3
  readBy: model-c3
  readOn: 2027-01-08
notary-02:
  articles:
    1512/7: 0421cb00acd34929
  item: a9beaed838d0b55c
  readBy: model-20b
  readOn: 2027-01-08
notary-03:
  articles:
    1512/15: 36cea1c1d2c1027e
    1512/14: f5c6e1582aff6ec2
    1512/6: c7b64578996bb4aa
  item: e3096d335898eae0
  readBy: model-c3
  readOn: 2027-01-08
notary-04:
  articles:
    1512/17: e7afb0431d228929
    1512/6: c7b64578996bb4aa
    1512/5: f625c623e55867c0
  item: 35d7f61d292cb8d8
  readBy: model-20b
  readOn: 2027-01-08
notary-05:
  articles:
    1512/24: 739abd6de464c7d3
    1512/27: b9a964d06d4dc9b6
    1512/18: 9a7627e0a2c0208f
    1512/23: 6f1964f0ccd6871b
  item: 979ca2477485f103
  readBy: model-c3
  readOn: 2027-01-08
notary-06:
  articles:
    1512/30: 11234d1879f6b051
    1512/37: 61cf685da17e2bb7
  item: 1d892210524fe2c3
  readBy: model-20b
  readOn: 2027-01-08
