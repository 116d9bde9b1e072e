01-001:
  sheet: 9a86559f2d693a56
  solvedBy: [model-01a, model-01b]
  item: 3385aa3dd8ea0448
  readBy: model-01a
  readOn: 2027-01-08
01-002:
  sheet: bb0f6f39d8cc3583
  solvedBy: [model-01a, model-01b]
  item: 179027e6a267261c
  readBy: model-01a
  readOn: 2027-01-08
01-003:
  sheet: 04b44792da8a57b7
  solvedBy: [model-01a, model-01b]
  item: 88c2d29802a2c407
  readBy: model-01a
  readOn: 2027-01-08
01-004:
  articles:
    2839/34: bf39c06fa676f391
  sheet: 0c76d6905b0fbe06
  solvedBy: [model-01a]
  item: 75bda1126bbf2af6
  readBy: model-01a
  readOn: 2027-01-08
01-040:
  sheet: 5257e320a3a4de0b
  solvedBy: [model-r01, model-s01]
  item: 2524c0f6b6bee4d9
  readBy: model-r01
  readOn: 2027-01-09
01-041:
  sheet: c5fb6dc9b8ab77f6
  solvedBy: [model-r01, model-s01]
  item: 0a79d17cd8d4a1a6
  readBy: model-r01
  readOn: 2027-01-09
01-042:
  sheet: d4a57cdf1f45ffb6
  solvedBy: [model-r01, model-s01]
  item: a18d5ffd9f070b81
  readBy: model-r01
  readOn: 2027-01-09
01-q01:
  item: 0c1d734f140a4a6c
  readBy: model-01b
  readOn: 2027-01-08
01-q02:
  item: 2f9199f0a09f8ef5
  readBy: model-01b
  readOn: 2027-01-08
