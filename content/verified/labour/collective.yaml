12-027:
  articles:
    6356/17: e3084e5255bbc634
  sheet: 746a43dfefddbce8
  solvedBy: [model-e4]
  item: d37d9428e1552a27
  readBy: model-e4
  readOn: 2027-01-08
12-028:
  articles:
    6356/25: 26523698043aafcd
    4857/18: f111f515cd5a62d9
    4857/5: 8fdd364bc5f6234c
  sheet: e2ce6a6d8c43fa7f
  solvedBy: [model-17a]
  item: bec920cf7c74ed58
  readBy: model-17a
  readOn: 2027-01-08
12-029:
  articles:
    6356/41: 4f0ee7eec9ee6bee
    6356/34: 14f361a4ec667c8a
  sheet: 62db6de817cf162c
  solvedBy: [model-17a]
  item: 27e90f471386df32
  readBy: model-17a
  readOn: 2027-01-08
12-030:
  articles:
    6356/39: 774bbe7e525322df
  sheet: 510e2cd013c0d96f
  solvedBy: [model-17a]
  item: 5300b0c8733b02b4
  readBy: model-17a
  readOn: 2027-01-08
12-031:
  articles:
    6356/61: ad4a54160963fb15
    6356/51: 79e7cb223050aafb
  sheet: b2fd9ea37179a592
  solvedBy: [model-e4]
  item: cd2e40abd685c121
  readBy: model-e4
  readOn: 2027-01-08
12-062:
  articles:
    6356/7: 8352d4868fbdd8b6
    6356/3: 7ab531b8aeaa02a4
  sheet: 84fa3ddcbb0dec20
  solvedBy: [model-audit-b3]
  item: 3d590668f22e5821
  readBy: model-audit-b3
  readOn: 2027-01-09
12-063:
  articles:
    6356/19: e59983f7bf4bce79
  sheet: 9383f10456b1ec5e
  solvedBy: [model-audit-c3]
  item: a974cb0cb2a3c78e
  readBy: model-audit-c3
  readOn: 2027-01-09
12-064:
  articles:
    6356/35: 4d19238887722ea5
    6356/37: 3223d77afb8ac56a
    6356/36: 03922208f67933c4
  sheet: da227b418b7dda55
  solvedBy: [model-r17]
  item: e58c746f8e438677
  readBy: model-r17
  readOn: 2027-01-09
12-065:
  articles:
    6356/62: 6dadc36890f38e48
  sheet: 1cfcfc6590dd3fd7
  solvedBy: [model-r17]
  item: 6661337aed739046
  readBy: model-r17
  readOn: 2027-01-09
12-066:
  articles:
    6356/63: 40a1bae79591adea
  sheet: 63eebbf632e46ad3
  solvedBy: [model-r17]
  item: 87c4edabd3133352
  readBy: model-r17
  readOn: 2027-01-09
12-d20:
  articles:
    6356/19: e59983f7bf4bce79
  item: 7995eb0594153eed
  readBy: model-audit-a4
  readOn: 2027-01-09
12-d21:
  articles:
    6356/43: 99c434f7542473f9
  item: 84b5eb91c8e132ea
  readBy: model-17b
  readOn: 2027-01-08
12-d22:
  articles:
    6356/60: 4dccc6fe8b4e5d44
  item: cbef6f41d5d4655f
  readBy: model-17b
  readOn: 2027-01-08
12-d23:
  articles:
    6356/63: 40a1bae79591adea
  item: 372acc0123f87d08
  readBy: model-17b
  readOn: 2027-01-08
12-q13:
  articles:
    6356/41: 4f0ee7eec9ee6bee
    6356/43: 99c434f7542473f9
    6356/46: 737a90d2922b973a
    6356/35: 4d19238887722ea5
  item: 3d41d79ffcd3fd49
  readBy: model-17b
  readOn: 2027-01-08
12-q14:
  articles:
    6356/58: e5441ce7569629d5
    6356/60: 4dccc6fe8b4e5d44
    6356/61: ad4a54160963fb15
    6356/62: 6dadc36890f38e48
    6356/67: 24174c3171c1a745
  item: 2b6f8e598fce385a
  readBy: model-c3
  readOn: 2027-01-08
