09-021:
  articles:
    2004/106: e4d15038464593e5
    2004/110: 5eaf35c00e377897
  sheet: 43f4157db746ae20
  solvedBy: [model-e4]
  item: f92ed8c3e26adf89
  readBy: model-e4
  readOn: 2027-01-08
09-022:
  articles:
    2004/115: d41093c4dffdb77a
    2004/129: ffeb69d3f61eefc2
  sheet: dac58a67fa502aa1
  solvedBy: [model-13a]
  item: d6ead1b07e36f19a
  readBy: model-m4
  readOn: 2027-01-09
09-023:
  articles:
    2004/134: 1bc4d47e2b309c4f
  amended:
    2004/134: 2025-12-24
  sheet: e7a3b9d9610925fb
  solvedBy: [model-13a]
  item: 49e9396fb4c3951f
  readBy: model-13a
  readOn: 2027-01-08
09-056:
  articles:
    2004/111: 0102a1f804e68fda
    2004/111/a: 0a688bd6efc03177
    2004/113: fccf643a5ee2c4bc
  sheet: ef3bb74f7d001c95
  solvedBy: [model-audit-b3]
  item: f5ea921a9a46fa17
  readBy: model-audit-b3
  readOn: 2027-01-09
09-057:
  articles:
    2004/142: 9052958ac1c641ce
    2004/16: 39fc2d4c9353b974
  sheet: 1247ae163fdb9591
  solvedBy: [model-r13]
  item: ff6a947233798716
  readBy: model-r13
  readOn: 2027-01-09
09-058:
  articles:
    2004/143: 876e7a62535fcb23
  sheet: 8537f60667a587b2
  solvedBy: [model-r13]
  item: bd9b221c1d9bd58c
  readBy: model-r13
  readOn: 2027-01-09
09-d24:
  articles:
    2004/106: e4d15038464593e5
    2004/110: 5eaf35c00e377897
  item: 5d2420a5db54b0d7
  readBy: model-13b
  readOn: 2027-01-08
09-d25:
  articles:
    2004/111/a: 0a688bd6efc03177
  item: 3475e4185be9a78c
  readBy: model-13b
  readOn: 2027-01-08
09-d26:
  articles:
    2004/134: 1bc4d47e2b309c4f
  amended:
    2004/134: 2025-12-24
  item: 8a49e1b9a5f92bc2
  readBy: model-m9
  readOn: 2027-01-09
09-d27:
  articles:
    2004/142: 9052958ac1c641ce
  item: 220b7f7bcb3fbcfd
  readBy: model-13b
  readOn: 2027-01-08
09-q09:
  articles:
    2004/134: 1bc4d47e2b309c4f
  amended:
    2004/134: 2025-12-24
  item: c92ce205852b1c48
  readBy: model-m9
  readOn: 2027-01-09
09-q10:
  articles:
    2004/143: 876e7a62535fcb23
    2004/105: 624da8d059aa82ab
    2004/277: e748839dc84ea21c
  item: 6b6e4117bec17530
  readBy: model-13b
  readOn: 2027-01-08
09-q20:
  articles:
    2004/114: 3f05d59c9a493b48
  amended:
    2004/114: 2026-07-16
  item: a260f38b53268e3b
  readBy: model-s13
  readOn: 2027-01-09
09-q21:
  articles:
    2004/114: 3f05d59c9a493b48
  amended:
    2004/114: 2026-07-16
  item: 582123ba85644f04
  readBy: model-s13
  readOn: 2027-01-09
09-q22:
  articles:
    2004/134: 1bc4d47e2b309c4f
  amended:
    2004/134: 2025-12-24
  item: fbe1c6df8c304584
  readBy: model-ch1
  readOn: 2027-01-09
