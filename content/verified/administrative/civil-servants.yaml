03-018:
  articles:
    657/3: c763121a9223be7c
  sheet: db4097afb220c493
  solvedBy: [model-03a]
  item: 9a4ec414c7c45454
  readBy: model-03a
  readOn: 2027-01-08
03-019:
  articles:
    657/36: 50062d2532a18cf4
  sheet: 7c76dddeac39d01b
  solvedBy: [model-audit-a1]
  item: 5e871cbb60c07862
  readBy: model-audit-a1
  readOn: 2027-01-09
03-020:
  articles:
    657/56: a0b99d720ee8ee63
    657/126: 76371cb94f3dd4a8
  amended:
    657/56: 2026-01-23
  sheet: b0a1ead7b46f721c
  solvedBy: [model-03a]
  item: 98aef340afcdf7cd
  readBy: model-03a
  readOn: 2027-01-08
03-021:
  articles:
    657/127: 188f05f7eccc58ca
    657/128: 8b83956aa1ba5341
  amended:
    657/127: 2026-01-23
  sheet: ef2cdb76c28a8779
  solvedBy: [model-03a]
  item: c28aff6006864417
  readBy: model-03a
  readOn: 2027-01-08
03-022:
  articles:
    4483/9: 874fbb6228532e3f
    4483/3: 9d0d7395dbd58ba4
  amended:
    4483/3: 2025-05-08
  sheet: f28f38d094015e7e
  solvedBy: [model-03a]
  item: 75c5aabb61bb9d95
  readBy: model-03a
  readOn: 2027-01-08
03-023:
  articles:
    657/145: 56b49037590de3e2
    657/138: e98822576ca88314
    657/139: 6e40b165baf65852
    657/141: 085e062b8e19303a
  sheet: 5dca7f4755fc3d72
  solvedBy: [model-03a]
  item: edf4656078d71b38
  readBy: model-03a
  readOn: 2027-01-08
03-024:
  articles:
    657/126: 76371cb94f3dd4a8
  sheet: e8dad91795ef1c78
  solvedBy: [model-e1]
  item: 53b6678dfab9fa8b
  readBy: model-e1
  readOn: 2027-01-08
03-054:
  articles:
    657/11: 4d31e41ae4335ff4
  sheet: 5b236de85b0ae0e3
  solvedBy: [model-r03]
  item: 5be51e4154423b5f
  readBy: model-r03
  readOn: 2027-01-09
03-055:
  articles:
    657/97: fe60db05ac3cb7d4
    657/94: 510338c6541c3e19
    657/95: 2a8e1f82fabc68ff
  sheet: 2b5f7ab00c146062
  solvedBy: [model-r03]
  item: c13e3faaa346f856
  readBy: model-s03
  readOn: 2027-01-09
03-056:
  articles:
    657/135: 9502f42b395b4b48
  sheet: 8b0dc35740467d3a
  solvedBy: [model-r03]
  item: caca898b5092d2aa
  readBy: model-r03
  readOn: 2027-01-09
03-057:
  articles:
    657/28: 2869784034c4a399
  sheet: f93bd0d1527dcafb
  solvedBy: [model-s03]
  item: e790efb2a6743d4d
  readBy: model-s03
  readOn: 2027-01-09
03-058:
  articles:
    657/48: bb8ac46f69edebfb
  sheet: 82126ca9f651cb65
  solvedBy: [model-r03]
  item: 0388f558c87b42cf
  readBy: model-r03
  readOn: 2027-01-09
03-059:
  articles:
    4483/4: 308a6976cc57a3d9
    4483/2: 365f12613399482d
    4483/3: 9d0d7395dbd58ba4
    4483/5: 5dc0e7bb4d92ce84
    4483/6: 24b3ce9e81e48f90
    4483/7: 740163a2a3351d19
  amended:
    4483/3: 2025-05-08
  sheet: ebe67274bfe9ef01
  solvedBy: [model-r03]
  item: 9f5d410c4bc21640
  readBy: model-s03
  readOn: 2027-01-09
03-060:
  articles:
    657/131: feda9f272ca60c39
    657/130: 499752b0a8d4b7fb
    657/129: 7dfc200147b0d710
  sheet: fec631d1e2b1e0fd
  solvedBy: [model-r03]
  item: 498db2f186912f68
  readBy: model-r03
  readOn: 2027-01-09
03-d04:
  articles:
    657/54: b28c2b4e171d3061
    657/56: a0b99d720ee8ee63
  amended:
    657/56: 2026-01-23
  item: 3f16819b1b4c7280
  readBy: model-03b
  readOn: 2027-01-08
03-d05:
  articles:
    657/127: 188f05f7eccc58ca
  amended:
    657/127: 2026-01-23
  item: 7bc39fa21a7a2dd2
  readBy: model-03b
  readOn: 2027-01-08
03-d06:
  articles:
    657/127: 188f05f7eccc58ca
  amended:
    657/127: 2026-01-23
  item: 2a5e33ce83f7a1ab
  readBy: model-03b
  readOn: 2027-01-08
03-d07:
  articles:
    657/135: 9502f42b395b4b48
  item: b989b1db98d07622
  readBy: model-03b
  readOn: 2027-01-08
03-d08:
  articles:
    657/145: 56b49037590de3e2
  item: da820395e410c73f
  readBy: model-03b
  readOn: 2027-01-08
03-d09:
  articles:
    4483/7: 740163a2a3351d19
  item: 38dd922343687f9c
  readBy: model-m9
  readOn: 2027-01-09
03-d10:
  articles:
    4483/9: 874fbb6228532e3f
  item: 0d5f72cc0215704e
  readBy: model-c1
  readOn: 2027-01-08
03-q09:
  articles:
    657/125: eaa28d001272525f
    657/126: 76371cb94f3dd4a8
    657/128: 8b83956aa1ba5341
    657/130: 499752b0a8d4b7fb
    657/131: feda9f272ca60c39
  item: 839795e7a391dfc3
  readBy: model-audit-c1
  readOn: 2027-01-09
03-q10:
  articles:
    4483/2: 365f12613399482d
    4483/3: 9d0d7395dbd58ba4
    4483/4: 308a6976cc57a3d9
    4483/9: 874fbb6228532e3f
    5271/161: 92d90fee8b459a62
  amended:
    4483/3: 2025-05-08
  item: 705dd2feb8758622
  readBy: model-m7
  readOn: 2027-01-09
03-q19:
  articles:
    657/56: a0b99d720ee8ee63
  amended:
    657/56: 2026-01-23
  item: 3c512e045f8c29ff
  readBy: model-ch2
  readOn: 2027-01-09
03-q20:
  articles:
    657/127: 188f05f7eccc58ca
  amended:
    657/127: 2026-01-23
  item: bddf36fa5205f7b8
  readBy: model-ch2
  readOn: 2027-01-09
