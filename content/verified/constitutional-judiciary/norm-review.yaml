02-006:
  articles:
    6216/35: 20d7340cb1778480
    2709/148: 9034fdb2757ef343
    2709/75: 10b63d95f1090a71
  sheet: db150cba4d9802c1
  solvedBy: [model-e1]
  item: a13c7ee3cc7089bd
  readBy: model-e1
  readOn: 2027-01-08
02-007:
  articles:
    6216/37: 6d7e0bdd06a4d40c
    6216/36: 45b3297b42266eb7
  sheet: f03201ab8f612742
  solvedBy: [model-audit-c1]
  item: 49b63161aec6f76b
  readBy: model-audit-c1
  readOn: 2027-01-09
02-008:
  articles:
    6216/36: 45b3297b42266eb7
    2709/148: 9034fdb2757ef343
    6216/40: 3867990f4f948eb3
    6216/35: 20d7340cb1778480
  sheet: f860aab8fdaac25f
  solvedBy: [model-e1]
  item: 39fa349eec67835d
  readBy: model-e1
  readOn: 2027-01-08
02-009:
  articles:
    6216/41: d8c0e38936780e55
    6216/40: 3867990f4f948eb3
  sheet: 20798c0a26a3e6eb
  solvedBy: [model-02a]
  item: f82ff3c7571ce87f
  readBy: model-02a
  readOn: 2027-01-08
02-010:
  articles:
    6216/66: c4a5f4eedeab9131
  sheet: 6c9e12cbfe9f8e0f
  solvedBy: [model-02a]
  item: c9946e22dbbf4851
  readBy: model-02a
  readOn: 2027-01-08
02-011:
  articles:
    2709/90: 55eae3758e1f86f3
    2709/148: 9034fdb2757ef343
  sheet: 38ec554dbfa24a64
  solvedBy: [model-02a]
  item: b12b1b206d15c2bb
  readBy: model-02a
  readOn: 2027-01-08
02-012:
  articles:
    6216/43: ec0de6dbaccf0eb5
  sheet: 10fceea939876df0
  solvedBy: [model-02a]
  item: dacaa884d5ef85b7
  readBy: model-02a
  readOn: 2027-01-08
02-026:
  articles:
    6216/38: b6783d52b8890f4e
  sheet: f5d79b95989364e7
  solvedBy: [model-r02]
  item: 8273247850e230e4
  readBy: model-r02
  readOn: 2027-01-09
02-027:
  articles:
    6216/39: 94e6d0775613942a
    6216/38: b6783d52b8890f4e
  sheet: fa113dc5bc92a7e6
  solvedBy: [model-audit-b1]
  item: 063214ab2f8b0901
  readBy: model-audit-b1
  readOn: 2027-01-09
02-028:
  articles:
    6216/42: 07b8584aa318f430
  sheet: 1c9c5029b0b2cd67
  solvedBy: [model-s02]
  item: e1a527181d5006c7
  readBy: model-s02
  readOn: 2027-01-09
02-029:
  articles:
    2709/153: c7a2801149b852ab
  sheet: 8c570c70e85c8ba5
  solvedBy: [model-audit-b1]
  item: 75b8bfcf89ca7c80
  readBy: model-audit-b1
  readOn: 2027-01-09
02-030:
  articles:
    2709/150: ac99048f24d358d5
    2709/151: 86b1a24c0e5cf727
    2709/148: 9034fdb2757ef343
  sheet: 9314d10d6d683735
  solvedBy: [model-r02]
  item: bdf38a8485da6652
  readBy: model-s02
  readOn: 2027-01-09
02-d03:
  articles:
    6216/37: 6d7e0bdd06a4d40c
    2709/148: 9034fdb2757ef343
  item: 468a9f903b087109
  readBy: model-02b
  readOn: 2027-01-08
02-d04:
  articles:
    6216/37: 6d7e0bdd06a4d40c
    6216/35: 20d7340cb1778480
    6216/36: 45b3297b42266eb7
  item: aa864b4c4982d2a0
  readBy: model-audit-a1
  readOn: 2027-01-09
02-d05:
  articles:
    6216/40: 3867990f4f948eb3
  item: c18095b6ccdcfc3c
  readBy: model-audit-c1
  readOn: 2027-01-09
02-d06:
  articles:
    2709/152: 5075ca28e0068c5a
  item: 0451aec771de0400
  readBy: model-02b
  readOn: 2027-01-08
02-d07:
  articles:
    2709/153: c7a2801149b852ab
  item: 1e8a83e8d71958b6
  readBy: model-02b
  readOn: 2027-01-08
02-q03:
  articles:
    2709/148: 9034fdb2757ef343
    6216/35: 20d7340cb1778480
    6216/37: 6d7e0bdd06a4d40c
    6216/42: 07b8584aa318f430
  item: b31919e8a65f2b31
  readBy: model-02b
  readOn: 2027-01-08
02-q04:
  articles:
    2709/152: 5075ca28e0068c5a
    2709/148: 9034fdb2757ef343
    6216/36: 45b3297b42266eb7
    6216/40: 3867990f4f948eb3
    6216/41: d8c0e38936780e55
  item: 8b3fe3c2f4463355
  readBy: model-m1
  readOn: 2027-01-09
