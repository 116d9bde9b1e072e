06-051:
  articles:
    6098/207: 6d3c6de9526af733
    6098/211: b22fa87f22627574
    6098/232: 664d85e1e4c034d0
  sheet: 0cb9e88a383819e2
  solvedBy: [model-08a]
  item: a7c773b3ca8173cb
  readBy: model-08a
  readOn: 2027-01-08
06-052:
  articles:
    6098/208: cad56bbfae460baf
  sheet: 238e93ecb26a6ece
  solvedBy: [model-audit-c3]
  item: 715f337e449df5a9
  readBy: model-audit-c3
  readOn: 2027-01-09
06-053:
  articles:
    6098/219: 71fca352bda8d9e8
    6098/223: 39910182342b417d
    6098/231: d3e910fc63f92844
    6098/222: 722853f379fd0ab4
    6098/227: e4d6d44eb4bd9a6f
  sheet: e3afeb31c6fa77da
  solvedBy: [model-e2]
  item: 3f348f2f7badf7bc
  readBy: model-e2
  readOn: 2027-01-08
06-054:
  articles:
    6098/217: cc937aee172b0baa
    6098/214: ea64052270f4fa79
  sheet: 0429973bbd1ae38e
  solvedBy: [model-08a]
  item: b3e6573bbb45f22a
  readBy: model-08a
  readOn: 2027-01-08
06-055:
  articles:
    6502/11: a15f5179fa1b5328
    6502/56: 9b1a264fb2078523
  sheet: a4ea013a0356e1bc
  solvedBy: [model-08a]
  item: 7f14014e3f3f84cb
  readBy: model-08b
  readOn: 2027-01-08
06-056:
  articles:
    6098/239: e167fdd44fb4a59e
    4721/736: 8490fc9ce430d469
  sheet: 3966215ba13826ec
  solvedBy: [model-e2]
  item: 4c47cd3483ddd362
  readBy: model-e2
  readOn: 2027-01-08
06-057:
  articles:
    6098/288: c395a4da933033a3
    1512/90: e0110110dd885cb3
  sheet: 453eb56e8de96f64
  solvedBy: [model-08a]
  item: 562badfdea877772
  readBy: model-08a
  readOn: 2027-01-08
06-058:
  articles:
    6098/297: e12e190cba2b521f
    6098/295: eb5ee9d0294e3f05
  sheet: 8072adbfa1cef072
  solvedBy: [model-08a]
  item: a65c3366d56c8063
  readBy: model-08a
  readOn: 2027-01-08
06-123:
  articles:
    6502/10: 531fd9bdd643e7b9
    6502/12: 9cbb71bedd99b722
  sheet: 424277c821ad0001
  solvedBy: [model-r08]
  item: d38f5802fe90d7d1
  readBy: model-r08
  readOn: 2027-01-09
06-124:
  articles:
    6098/225: f5ea78e371d4eb95
    6098/221: fe7897eb65797226
    6098/231: d3e910fc63f92844
  sheet: 11a80309b45361be
  solvedBy: [model-r08]
  item: bae2cb5e0627469f
  readBy: model-r08
  readOn: 2027-01-09
06-125:
  articles:
    6098/228: a3997d43803ca4d9
    6098/223: 39910182342b417d
    6098/219: 71fca352bda8d9e8
  sheet: 4aa5341b7bf2a06b
  solvedBy: [model-audit-b2]
  item: 737aa9e411f0bb7f
  readBy: model-m8
  readOn: 2027-01-09
06-126:
  articles:
    6098/235: ddbd994e614066c9
  sheet: 995b34903da643af
  solvedBy: [model-r08]
  item: 61e6360fce0aabd8
  readBy: model-r08
  readOn: 2027-01-09
06-127:
  articles:
    6098/242: 2dcea8d6671f3a5f
    6098/237: 6e5487038e040189
  sheet: f0deb71c166116c9
  solvedBy: [model-r08]
  item: a5186ebb9e18ba06
  readBy: model-r08
  readOn: 2027-01-09
06-128:
  articles:
    6098/296: 096490e02ba903e7
    6098/295: eb5ee9d0294e3f05
  sheet: fe3f9d1daca818b4
  solvedBy: [model-r08]
  item: 9c34c90ec8e505ac
  readBy: model-r08
  readOn: 2027-01-09
06-129:
  articles:
    6098/252: 11de605d1089d503
    6098/250: 983374ff3a4db8a3
  sheet: 97546f85f818eeee
  solvedBy: [model-audit-b2]
  item: f0b12148352e8eb7
  readBy: model-audit-b2
  readOn: 2027-01-09
06-d14:
  articles:
    6098/231: d3e910fc63f92844
  item: 88e2dda09918c970
  readBy: model-08b
  readOn: 2027-01-08
06-d15:
  articles:
    6098/244: 3c9fe7a2cf99a4f4
    6098/478: 3fc4460fdae85412
  item: e50fc2af5c9f08ab
  readBy: model-08b
  readOn: 2027-01-08
06-d16:
  articles:
    6502/12: 9cbb71bedd99b722
  item: 5a19b02c5e2f1db3
  readBy: model-08b
  readOn: 2027-01-08
06-d17:
  articles:
    6502/10: 531fd9bdd643e7b9
  item: 7a38477039cd91de
  readBy: model-08b
  readOn: 2027-01-08
06-d18:
  articles:
    6502/11: a15f5179fa1b5328
  item: e9b31b8aefaa208c
  readBy: model-08b
  readOn: 2027-01-08
06-d19:
  articles:
    6098/238: a3225ca7a6ccc641
    6098/239: e167fdd44fb4a59e
  item: edab80a1adb5a571
  readBy: model-08b
  readOn: 2027-01-08
06-d20:
  articles:
    6098/242: 2dcea8d6671f3a5f
    6098/241: 5b66e0181ba033bd
    4721/733: a38e9dcd216b2a4a
  amended:
    4721/733: 2025-12-24
  item: 30b009d643f8410f
  readBy: model-c2
  readOn: 2027-01-08
06-d21:
  articles:
    6098/297: e12e190cba2b521f
  item: ca34107ec10a47fa
  readBy: model-audit-c3
  readOn: 2027-01-09
06-q23:
  articles:
    6098/219: 71fca352bda8d9e8
    6098/221: fe7897eb65797226
    6098/222: 722853f379fd0ab4
    6098/223: 39910182342b417d
    6098/225: f5ea78e371d4eb95
    6098/227: e4d6d44eb4bd9a6f
    6098/231: d3e910fc63f92844
    6098/244: 3c9fe7a2cf99a4f4
  item: 2e851eac8a7525e4
  readBy: model-m3
  readOn: 2027-01-09
06-q24:
  articles:
    6098/288: c395a4da933033a3
    6098/289: 3a215a16374f4dc4
    6098/295: eb5ee9d0294e3f05
    6098/297: e12e190cba2b521f
  item: 98e75b4d49cb94de
  readBy: model-audit-c3
  readOn: 2027-01-09
