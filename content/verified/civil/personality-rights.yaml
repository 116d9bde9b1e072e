05-011:
  articles:
    4721/23: 394e513ca799bb45
  sheet: 4a582b59191892a4
  solvedBy: [model-04a]
  item: be69a8a6f11473cf
  readBy: model-04a
  readOn: 2027-01-08
05-012:
  articles:
    4721/25: 88c591f7cca65d50
    4721/24: 07b595a575bfcd48
  sheet: b057f5c78a5ea80b
  solvedBy: [model-04a]
  item: 6f6ac362f0bdb556
  readBy: model-04a
  readOn: 2027-01-08
05-013:
  articles:
    4721/25: 88c591f7cca65d50
  sheet: c4ca1836196033a2
  solvedBy: [model-e2]
  item: 1879114d97c1fca0
  readBy: model-e2
  readOn: 2027-01-08
05-104:
  articles:
    4721/26: 7341f385e9470777
  sheet: c63fece3e3a70142
  solvedBy: [model-r04]
  item: a57d697731a39dbd
  readBy: model-r04
  readOn: 2027-01-09
05-105:
  articles:
    4721/40: 38b9f17fbbc8b106
  sheet: 583018dc82bdd510
  solvedBy: [model-r04]
  item: 7b001609df226f24
  readBy: model-r04
  readOn: 2027-01-09
05-d04:
  articles:
    4721/27: 65eb71c2cc2da437
  amended:
    4721/27: 2025-12-25
  item: e883d23c21c5a9cf
  readBy: model-04b
  readOn: 2027-01-08
05-q05:
  articles:
    4721/25: 88c591f7cca65d50
    4721/24: 07b595a575bfcd48
  item: 00ae6b071cdc66ba
  readBy: model-04b
  readOn: 2027-01-08
05-q06:
  articles:
    4721/26: 7341f385e9470777
    4721/27: 65eb71c2cc2da437
  amended:
    4721/27: 2025-12-25
  item: a304b60160441dbf
  readBy: model-04b
  readOn: 2027-01-08
05-q39:
  articles:
    4721/27: 65eb71c2cc2da437
  amended:
    4721/27: 2025-12-25
  item: 22dbb211ffe90719
  readBy: model-ch1
  readOn: 2027-01-09
