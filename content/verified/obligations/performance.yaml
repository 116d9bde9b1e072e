06-026:
  articles:
    6098/89: 9ba6396dbfb4831a
  sheet: 31d1f3325dd05bf8
  solvedBy: [model-07a]
  item: 8b68998c3f6a63b5
  readBy: model-07a
  readOn: 2027-01-08
06-027:
  articles:
    6098/92: abef41c6acde997a
    6098/93: 426d32c2824f1646
  sheet: af0f0ec6e0b8ef90
  solvedBy: [model-07a]
  item: 27096b53c565450d
  readBy: model-07a
  readOn: 2027-01-08
06-028:
  articles:
    6098/102: 00d4b44d9a6131ce
  sheet: 5ee8dfbeef8e7093
  solvedBy: [model-07a]
  item: dbf2c8f1eb76b17b
  readBy: model-07a
  readOn: 2027-01-08
06-029:
  articles:
    6098/99: 01c87d1b7f9e1b40
  sheet: 01059586d3e1c0ea
  solvedBy: [model-07a]
  item: adf7298f5f46eda7
  readBy: model-07a
  readOn: 2027-01-08
06-030:
  articles:
    6098/107: 1575b8950cfd3100
    6098/106: d86c594a667ba8a0
    6098/109: c70f4ca128c53152
  sheet: 0fff4130c9124241
  solvedBy: [model-07b]
  item: 635ef7c205943394
  readBy: model-07b
  readOn: 2027-01-08
06-d08:
  articles:
    6098/92: abef41c6acde997a
  item: 107045206c0cb87e
  readBy: model-07b
  readOn: 2027-01-08
06-q13:
  articles:
    6098/89: 9ba6396dbfb4831a
  item: c9a173739c3e570c
  readBy: model-07b
  readOn: 2027-01-08
06-q14:
  articles:
    6098/106: d86c594a667ba8a0
    6098/107: 1575b8950cfd3100
    6098/108: e83fc7ed26ff2944
    6098/110: 09b709091a52b359
  item: e52767ed7ba91ba5
  readBy: model-07b
  readOn: 2027-01-08
06-q32:
  articles:
    3095/1: f69f9c26f3cbe0f1
  item: 87736c0b9ef661ab
  readBy: model-ch1
  readOn: 2027-01-09
