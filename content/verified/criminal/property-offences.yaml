10-047:
  articles:
    5237/142: 7c269e860d75ff7c
    5237/116: 2f59028ab3a5ad0e
    5237/151: 6bb43a2f3e653db8
  sheet: 766eac8b36319a67
  solvedBy: [model-15a]
  fault: Trespass is subject to mediation whether or not a complaint is needed (CMK 253/1-b); the prosecutor may indict directly only through 253/3, a step neither explained nor cited.
10-048:
  articles:
    5237/148: 386a75b481707693
    5237/142: 7c269e860d75ff7c
  sheet: 36e1b546d9ede2df
  solvedBy: [model-15a]
  item: 069ea682e5680b80
  readBy: model-15a
  readOn: 2027-01-08
10-049:
  articles:
    5237/167: 7f4e53a53d79085d
    4721/18: 851bc3e7e103e763
  sheet: a44bff1b20c1003f
  solvedBy: [model-15a]
  item: e72b8974981edfb8
  readBy: model-15a
  readOn: 2027-01-08
10-050:
  articles:
    5237/168: 6ff6f7956468cb75
    5271/2: c56859b7bcedf368
    5237/148: 386a75b481707693
  sheet: 413aba61c9ece46e
  solvedBy: [model-15a]
  item: 4221128eb66e20af
  readBy: model-15a
  readOn: 2027-01-08
10-051:
  articles:
    5237/155: 28bfe7073bcf8257
  sheet: 5ee7b7213be7578a
  solvedBy: [model-15a]
  item: 9735dcd75a71df01
  readBy: model-15a
  readOn: 2027-01-08
