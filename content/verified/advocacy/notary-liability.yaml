15-045:
  articles:
    1512/162: c1eeb518e47451ff
  amended:
    1512/162: 2025-12-25
  sheet: cdb3254f991bdd16
  solvedBy: [model-e5]
  item: 9ad49c67fa7d6378
  readBy: model-e5
  readOn: 2027-01-08
15-046:
  articles:
    1512/127: 2ff7aef08d336fe5
    1512/126: ac8dcd2a67522445
  amended:
    1512/127: 2025-06-04
    1512/126: 2025-06-04
  sheet: 62fe15de6f299956
  solvedBy: [model-20a]
  item: 4e6b3485001276d2
  readBy: model-20a
  readOn: 2027-01-08
15-047:
  articles:
    1512/127: 2ff7aef08d336fe5
  amended:
    1512/127: 2025-06-04
  sheet: a0bd110ab025ad19
  solvedBy: [model-20a]
  item: e5b1e67395a6b422
  readBy: model-20a
  readOn: 2027-01-08
15-048:
  articles:
    1512/154: e323713563b91bb3
    1512/153: 215861ede7d0553d
    1512/156: b5c0db12a3389717
  sheet: 88a9d74ff4fd5c5b
  solvedBy: [model-20a]
  item: 0a71a8912422b0a8
  readBy: model-20b
  readOn: 2027-01-08
15-049:
  articles:
    1512/142: f8d9f723432f2e85
    1512/129: 2945ebd4712d9818
    1512/130: e2d085fca56ced7f
    1512/128: 533d05513b4f6613
  sheet: ec759679c9f42bd7
  solvedBy: [model-20a]
  item: 4aa36c379dad32b5
  readBy: model-20a
  readOn: 2027-01-08
15-050:
  articles:
    1512/123: 2968f2885669ca71
    1512/126: ac8dcd2a67522445
    1512/130: e2d085fca56ced7f
  amended:
    1512/126: 2025-06-04
  sheet: d20a5257be046359
  solvedBy: [model-20a]
  item: 695fb3db36a92d0b
  readBy: model-20b
  readOn: 2027-01-08
15-051:
  articles:
    1512/182: 85907f04176952be
    1512/167: 3800f7d35626db8f
  sheet: 7d0134a5070f00cf
  solvedBy: [model-20a]
  item: bca8cd8712857081
  readBy: model-m6
  readOn: 2027-01-09
15-d13:
  articles:
    1512/127: 2ff7aef08d336fe5
  amended:
    1512/127: 2025-06-04
  item: f84ebc39f28095bf
  readBy: model-m6
  readOn: 2027-01-09
15-q13:
  articles:
    1512/162: c1eeb518e47451ff
    1512/151: fe2420f0c53cc2fd
    1512/153: 215861ede7d0553d
    1512/154: e323713563b91bb3
    1512/156: b5c0db12a3389717
  amended:
    1512/162: 2025-12-25
  item: a222368ef9b0889b
  readBy: model-20b
  readOn: 2027-01-08
15-q14:
  articles:
    1512/126: ac8dcd2a67522445
    1512/127: 2ff7aef08d336fe5
    1512/128: 533d05513b4f6613
    1512/130: e2d085fca56ced7f
    1512/140: 594096d2ffec8309
    1512/141: e8e61f45164fa6ee
    1512/142: f8d9f723432f2e85
  amended:
    1512/126: 2025-06-04
    1512/127: 2025-06-04
  item: e28fd5667b1d2292
  readBy: model-audit-c6
  readOn: 2027-01-09
15-q28:
  articles:
    1512/127: 2ff7aef08d336fe5
  amended:
    1512/127: 2025-06-04
  item: 1f4116210451ae0d
  readBy: model-s22
  readOn: 2027-01-09
