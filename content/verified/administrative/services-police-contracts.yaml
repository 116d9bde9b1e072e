03-025:
  sheet: 8fd99396c7b83341
  solvedBy: [model-03a, model-03b]
  item: 93df5184dfaaf90f
  readBy: model-03a
  readOn: 2027-01-08
03-026:
  sheet: 771c518d81ad41c8
  solvedBy: [model-03a, model-03b]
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
  solvedBy: [model-audit-a1]
  item: cad024f679a8b1aa
  readBy: model-m1
  readOn: 2027-01-09
03-029:
  sheet: 34aacb0d0bfdbf2b
  solvedBy: [model-audit-c1, model-m9]
  item: 5706ad92e971ec15
  readBy: model-audit-c1
  readOn: 2027-01-09
03-061:
  articles:
    2559/4/A: 923c45b17e2db0f5
  sheet: 44c01d6390350c21
  solvedBy: [model-r03]
  item: 7c7ac7523f37c77f
  readBy: model-r03
  readOn: 2027-01-09
03-062:
  articles:
    2559/2: 95dbf905af385f0f
  sheet: afdfa213d6c6dcac
  solvedBy: [model-r03, model-s03]
  item: c3f959c1a3e8ac2a
  readBy: model-r03
  readOn: 2027-01-09
03-063:
  articles:
    4734/22: a71a2e04dea4159a
    4734/18: c9ef0bd10f3efa60
  sheet: fa102d9cfefadbd2
  solvedBy: [model-s03]
  item: 9962637d89763ef0
  readBy: model-s03
  readOn: 2027-01-09
03-064:
  articles:
    2886/36: 07b057288600a953
    2886/1: b4ab2cd3cec8d0a3
    2886/45: f3d8da45ea6f5f61
    4734/18: c9ef0bd10f3efa60
  sheet: b7095919a6e3eff6
  solvedBy: [model-audit-b1]
  item: 0044683d3ad86846
  readBy: model-audit-b1
  readOn: 2027-01-09
03-d11:
  articles:
    4734/55: ac2cd808ca6a97c1
    4734/21: 6ba310c26681b4b4
  item: 4de20ccda8e5546f
  readBy: model-c1
  readOn: 2027-01-08
03-q11:
  articles:
    2577/2: ffcaf708b64d7c4b
    2709/125: 5b2417ded0680ed4
    2709/155: ddb4cf32bc5cbb0d
  item: 920dbe229696a981
  readBy: model-03b
  readOn: 2027-01-08
03-q12:
  articles:
    2559/9: a033713b3f74c64a
    2709/13: a0e8c221f3113307
  item: ed044bc692533cad
  readBy: model-audit-a1
  readOn: 2027-01-09
