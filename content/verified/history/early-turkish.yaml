17-001:
  sheet: cb5a9659a8702a81
  solvedBy: [model-22a, model-22b]
  item: edaa05ed180c9e41
  readBy: model-22a
  readOn: 2027-01-08
17-002:
  sheet: 24fa9e418e892ddd
  solvedBy: [model-audit-c5, model-m9]
  item: 52a7dde891e91970
  readBy: model-audit-c5
  readOn: 2027-01-09
17-003:
  sheet: 582c5adad59ade6b
  solvedBy: [model-22a, model-22b]
  item: 7ce5eb7d38ab3dfb
  readBy: model-22a
  readOn: 2027-01-08
17-004:
  sheet: 41ba250d62ec6422
  solvedBy: [model-audit-a5, model-s20]
  item: 4eaacd0b999ad8a7
  readBy: model-audit-a5
  readOn: 2027-01-09
17-022:
  sheet: 78dd977bb5115f0e
  solvedBy: [model-audit-b3, model-m8]
  item: fbe5c23d330e9db6
  readBy: model-audit-b3
  readOn: 2027-01-09
17-023:
  sheet: da7168fe4ff27c51
  solvedBy: [model-r21, model-s20]
  item: f8bb1d4904ea96c5
  readBy: model-r21
  readOn: 2027-01-09
17-024:
  sheet: fbc1fdcce82dfffd
  solvedBy: [model-r21, model-s20]
  item: 709d5b15d5d42f12
  readBy: model-r21
  readOn: 2027-01-09
17-q01:
  item: d13f2697f455b136
  readBy: model-22b
  readOn: 2027-01-08
17-q02:
  item: 4160d24f26a0df73
  readBy: model-22b
  readOn: 2027-01-08
