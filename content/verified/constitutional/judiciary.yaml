01-036:
  articles:
    2709/152: 5075ca28e0068c5a
  sheet: 89423cbf1bc33be7
  solvedBy: [model-audit-c1]
  item: 58a5ed6efbe5b110
  readBy: model-audit-c1
  readOn: 2027-01-09
01-037:
  articles:
    2709/152: 5075ca28e0068c5a
    2709/148: 9034fdb2757ef343
  sheet: 08097b80a496510b
  solvedBy: [model-01a]
  item: 8a044da367aeff09
  readBy: model-01a
  readOn: 2027-01-08
01-038:
  articles:
    2709/155: ddb4cf32bc5cbb0d
    2709/154: c8c9a34c79245a98
    2709/159: c7058b8f50228ba6
  sheet: f01269016f90b04b
  solvedBy: [model-01a]
  item: 8c5e4ceeaf6fe29f
  readBy: model-01b
  readOn: 2027-01-08
01-039:
  articles:
    2709/160: 6c2526b2e8bed713
  sheet: 7816ffcf9791f994
  solvedBy: [model-01a]
  item: 7cb613143f39047e
  readBy: model-m1
  readOn: 2027-01-09
01-070:
  articles:
    2709/138: 42b7221bd53d9188
  sheet: 536d30b1c4d20c8e
  solvedBy: [model-r01]
  item: 15f7e96fd26ab4dc
  readBy: model-r01
  readOn: 2027-01-09
01-071:
  articles:
    2709/159: c7058b8f50228ba6
    2709/75: 10b63d95f1090a71
  sheet: e4c2a8e72ee769cf
  solvedBy: [model-s01]
  item: 5a3b12a9908c3f5c
  readBy: model-s01
  readOn: 2027-01-09
01-072:
  articles:
    2709/142: a0d4649031a1cd03
  sheet: 3bcac087258571aa
  solvedBy: [model-r01]
  item: b519cfc78bb40a95
  readBy: model-r01
  readOn: 2027-01-09
01-d21:
  articles:
    2709/160: 6c2526b2e8bed713
    6085/57: 7b0a8e6bd52fa740
  item: 1bf2679853b2229d
  readBy: model-audit-c1
  readOn: 2027-01-09
01-q15:
  articles:
    2709/159: c7058b8f50228ba6
    2709/154: c8c9a34c79245a98
    2709/155: ddb4cf32bc5cbb0d
    6087/Geçici 8: 6b01d4817f94784f
  amended:
    6087/Geçici 8: 2025-05-08
  item: f2c4f7618e87de3b
  readBy: model-m1
  readOn: 2027-01-09
01-q16:
  articles:
    2709/138: 42b7221bd53d9188
    2709/139: 21ad01559b5b92d1
    2709/140: 02fb91ed6ec06427
  item: 75d87892cb2de90d
  readBy: model-01b
  readOn: 2027-01-08
