03-025:
  sheet: 8fd99396c7b83341
  solvedBy: [model-03a]
  item: 93df5184dfaaf90f
  readBy: model-03a
  readOn: 2027-01-08
03-026:
  sheet: 771c518d81ad41c8
  solvedBy: [model-03a]
  item: 118c914e4193e9af
  readBy: model-03a
  readOn: 2027-01-08
03-027:
  articles:
    2559/9: a033713b3f74c64a
    5271/119: 462d77137aea841f
  sheet: 31a5d1a20af26cf2
  solvedBy: [model-03a]
  item: 9aea953ed21efef0
  readBy: model-03a
  readOn: 2027-01-08
03-028:
  articles:
    4734/55: ac2cd808ca6a97c1
    4734/21: 6ba310c26681b4b4
    4734/54: f234c5719f53d63e
  sheet: 01d5cbcb2148fec2
  solvedBy: [model-03a]
  item: cf23d6d21371df25
  readBy: model-03a
  readOn: 2027-01-08
03-029:
  sheet: 34aacb0d0bfdbf2b
  solvedBy: [model-03a]
  item: 5706ad92e971ec15
  readBy: model-03a
  readOn: 2027-01-08
