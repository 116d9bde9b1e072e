01-036:
  articles:
    2709/152: 5075ca28e0068c5a
  sheet: 89423cbf1bc33be7
  solvedBy: [model-01a]
  item: 58a5ed6efbe5b110
  readBy: model-01a
  readOn: 2027-01-08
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
  fault: The why of option E ties the first-class condition to the three ordinary-court members only; AY 159/3 requires it of the administrative-court member too.
01-039:
  articles:
    2709/160: 6c2526b2e8bed713
  sheet: 7816ffcf9791f994
  solvedBy: [model-01a]
  fault: The explanation sends Rıza straight to karar düzeltme, but under Law 6085 arts. 55 and 57 a chamber ruling goes to the Temyiz Kurulu and only its decision is open to karar düzeltme. The why of option B relies on AY 160/2, uncited.
