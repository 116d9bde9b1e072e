01-005:
  sheet: fe64a2776241ca6e
  solvedBy: [model-audit-a1, model-s01]
  item: 286c4eda5a036b72
  readBy: model-audit-a1
  readOn: 2027-01-09
01-006:
  sheet: ec6512756d87f96d
  solvedBy: [model-01a, model-01b]
  item: b7265dae06c731b2
  readBy: model-01a
  readOn: 2027-01-08
01-007:
  sheet: c4cc080350e753b7
  solvedBy: [model-audit-c1, model-m9]
  item: 47a55fbc98731ce1
  readBy: model-audit-c1
  readOn: 2027-01-09
01-043:
  sheet: bd25a384cef593a6
  solvedBy: [model-r01, model-s01]
  item: 2d489db9d78c01ae
  readBy: model-r01
  readOn: 2027-01-09
01-044:
  sheet: 5e616613554bf87c
  solvedBy: [model-r01, model-s01]
  item: 174d7b415c56fcab
  readBy: model-r01
  readOn: 2027-01-09
01-q03:
  item: fe9da3890ef76579
  readBy: model-01b
  readOn: 2027-01-08
01-q04:
  item: 5e43d2349b93a3ea
  readBy: model-01b
  readOn: 2027-01-08
