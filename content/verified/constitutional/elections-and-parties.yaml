01-017:
  articles:
    2709/67: 97a9fc0f16f4c8a9
  sheet: 1cabfeff639f2cb4
  solvedBy: [model-e1]
  item: ed84df9d4215608e
  readBy: model-m1
  readOn: 2027-01-09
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
01-053:
  articles:
    2709/68: 8c1c67357e4b3a05
    2820/11: c01bb373633907f5
  sheet: 6917c058f8e0e685
  solvedBy: [model-r01]
  item: 677f9d1f4d1b68d7
  readBy: model-r01
  readOn: 2027-01-09
01-054:
  articles:
    2709/76: 1314f8f7caaba421
  sheet: e09b33fb61c14386
  solvedBy: [model-audit-b1]
  item: 9b122280cd126c7f
  readBy: model-audit-b1
  readOn: 2027-01-09
01-055:
  articles:
    2709/79: a588636748236c0a
    6216/45: d46dd11114ad0b10
    2709/85: dd2fa5a6de03cbe0
  sheet: 639e13c03327d0f8
  solvedBy: [model-r01]
  item: 0afe189d3b5beb24
  readBy: model-r01
  readOn: 2027-01-09
01-056:
  articles:
    2709/69: 9da74912d6be8c10
    2709/84: 6397d52aaedacf98
  sheet: 9b2110dffb507ff8
  solvedBy: [model-r01]
  item: fa3eadc6c8328fbd
  readBy: model-r01
  readOn: 2027-01-09
01-d05:
  articles:
    2709/78: 75553cc854ddb718
  item: 619b5c18bd071ecf
  readBy: model-01b
  readOn: 2027-01-08
01-d06:
  articles:
    2709/78: 75553cc854ddb718
  item: 4c2f5268f7b00075
  readBy: model-audit-c1
  readOn: 2027-01-09
01-d07:
  articles:
    2709/67: 97a9fc0f16f4c8a9
  item: baf1a2c2fdd8f0c8
  readBy: model-01b
  readOn: 2027-01-08
01-q09:
  articles:
    2709/76: 1314f8f7caaba421
    2839/11: 89f409bde40a612d
    2839/18: 14b19a776f5a3893
  item: ba701e3a7cec2cf0
  readBy: model-01b
  readOn: 2027-01-08
01-q10:
  articles:
    2709/68: 8c1c67357e4b3a05
    2709/69: 9da74912d6be8c10
    2820/8: 7071ca212e1b156c
    2820/11: c01bb373633907f5
  item: c38aeb18463707db
  readBy: model-m1
  readOn: 2027-01-09
