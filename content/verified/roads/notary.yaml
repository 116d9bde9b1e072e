notary-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  fault: 'A rule without its exception: "kural olarak" does not tell those enrolled by 24.10.2019 or graduated before 31.3.2024 that they need no HMGS (2547 Geçici 80).'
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
  fault: The traineeship reads as open to all who qualify, but the Ministry fixes each year how many may be admitted (14/1).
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
  fault: Omits the military service condition for applying (23/1), and gives no hint of the queue. The Ministry FAQ (higm.adalet.gov.tr/Home/SSSorularDetay/2) has certificate 54964 issued by June 2020, 11205 the highest appointed by May 2023, and 100 to 180 appointments a year.
notary-06:
  articles:
    1512/30: 11234d1879f6b051
    1512/37: 61cf685da17e2bb7
  item: 1d892210524fe2c3
  readBy: model-20b
  readOn: 2027-01-08
