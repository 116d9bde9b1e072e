16-001:
  sheet: b15100267f6c9810
  solvedBy: [model-audit-c5, model-m9]
  item: 61885c351c655b73
  readBy: model-audit-c5
  readOn: 2027-01-09
16-002:
  sheet: ccb8771c6ce6f5e9
  solvedBy: [model-22a, model-22b]
  item: f67183ac57e55f40
  readBy: model-22a
  readOn: 2027-01-08
16-003:
  sheet: 404bd15ff386edd1
  solvedBy: [model-22a, model-22b]
  item: 940d233ae5df3874
  readBy: model-22a
  readOn: 2027-01-08
16-004:
  sheet: b68518330a1d5933
  solvedBy: [model-22a, model-22b]
  item: cb68fccce4e883e9
  readBy: model-22a
  readOn: 2027-01-08
16-005:
  sheet: c041463667d87ad8
  solvedBy: [model-22b, model-c3]
  item: 740b1fbe374a6ae9
  readBy: model-22b
  readOn: 2027-01-08
16-006:
  sheet: c20c3160d59abd09
  solvedBy: [model-22a, model-22b]
  item: 0cd080ee943063fd
  readBy: model-22a
  readOn: 2027-01-08
16-007:
  sheet: 6edc522d346c7bb2
  solvedBy: [model-audit-c5, model-m9]
  item: 169dc5ea364ca2d8
  readBy: model-audit-c5
  readOn: 2027-01-09
16-022:
  sheet: a953fb3f5f4906a8
  solvedBy: [model-r20, model-s20]
  item: 07628100a53119f6
  readBy: model-r20
  readOn: 2027-01-09
16-023:
  sheet: 7004dad29eb103da
  solvedBy: [model-r20, model-s20]
  item: c010f6dacff07606
  readBy: model-r20
  readOn: 2027-01-09
16-024:
  sheet: e2feca40a5ae5e6e
  solvedBy: [model-r20, model-s20]
  item: 007ae5d38387caa1
  readBy: model-r20
  readOn: 2027-01-09
16-025:
  sheet: f38698fa41a255d2
  solvedBy: [model-r20, model-s20]
  item: 443d2f44e8f812fe
  readBy: model-r20
  readOn: 2027-01-09
16-q01:
  item: e9dd1de00e4c6564
  readBy: model-audit-a5
  readOn: 2027-01-09
16-q02:
  item: 49bde8195b3811c5
  readBy: model-22b
  readOn: 2027-01-08
