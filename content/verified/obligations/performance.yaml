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
06-099:
  articles:
    6098/97: a08d2dfc0fbb7be1
  sheet: db41e867ec7c9b1e
  solvedBy: [model-r07]
  item: 66cef52a77739a9c
  readBy: model-r07
  readOn: 2027-01-09
06-100:
  articles:
    6098/98: 0f78ff855ba0dd34
  sheet: 8935a9fce25809f9
  solvedBy: [model-r07]
  item: 1711bcf31170093c
  readBy: model-r07
  readOn: 2027-01-09
06-101:
  articles:
    6098/83: d1ccdf8951bef5c9
    6098/84: e3cfae63d4b375ca
    6098/86: 896f864c80e6046c
  sheet: 96da58771c1a0241
  solvedBy: [model-r07]
  item: 6f83467b4c532442
  readBy: model-r07
  readOn: 2027-01-09
06-102:
  articles:
    6098/96: e16f96c58d239eaa
    6098/91: 573128b8829356a5
  sheet: 915b2e6bba0fa286
  solvedBy: [model-r07]
  item: 55d55fb24fc2ca2a
  readBy: model-r07
  readOn: 2027-01-09
06-103:
  articles:
    6098/103: 2aba4d5c38f9fdc2
    6098/104: ba6e9b1d68919da3
  sheet: 8fc8cf2b5f147f43
  solvedBy: [model-r07]
  item: 4f6c993a1a27458b
  readBy: model-r07
  readOn: 2027-01-09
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
  amended:
    3095/1: 2026-07-16
  item: 87736c0b9ef661ab
  readBy: model-ch1
  readOn: 2027-01-09
