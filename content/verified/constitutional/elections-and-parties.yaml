01-017:
  articles:
    2709/67: 97a9fc0f16f4c8a9
    298/7: fc53ef0e64ebd19e
  sheet: 2ddbd00d4a13535a
  solvedBy: [model-01a]
  item: 99939aadaf4e9dcf
  readBy: model-01a
  readOn: 2027-01-08
01-018:
  articles:
    2839/18: 14b19a776f5a3893
  sheet: 30c1e42aaee7c37e
  solvedBy: [model-01a]
  item: 4b08e6b3e954ad85
  readBy: model-01a
  readOn: 2027-01-08
01-019:
  articles:
    2709/78: 75553cc854ddb718
  sheet: 9f864bad327bfde2
  solvedBy: [model-01a]
  item: bae457985b22324a
  readBy: model-01a
  readOn: 2027-01-08
01-020:
  articles:
    2839/33: 27a6efc827346b93
    2839/34: bf39c06fa676f391
  sheet: e3d3697d4189fe1a
  solvedBy: [model-01a]
  item: 15d240faa5cce043
  readBy: model-01a
  readOn: 2027-01-08
