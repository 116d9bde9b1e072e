11-015:
  articles:
    5271/98: ff7551dd03f8782e
    5271/94: 1d828815c88a14cc
  sheet: 67a26e1d40e17233
  solvedBy: [model-e4]
  item: b6dde08a341c1b63
  readBy: model-e4
  readOn: 2027-01-08
11-016:
  articles:
    5271/102: fc944fbea4b155b9
    5235/12: 93587254c6d84fc6
  amended:
    5235/12: 2025-12-24
  sheet: 11a9c96461678706
  solvedBy: [model-16a]
  item: 8dfa238762111963
  readBy: model-16a
  readOn: 2027-01-08
11-017:
  articles:
    5271/103: a486713fe9cb61d8
    5271/108: d71c8d2c0381118e
    5271/127: 6afbbf8e7ec7a121
  sheet: 90f3fe6cd4828af5
  solvedBy: [model-audit-c6]
  item: 94c08226ce5c085b
  readBy: model-audit-c6
  readOn: 2027-01-09
11-018:
  articles:
    5271/100: 70e571070c83cc96
    5271/109: b61b374fc83f3a7a
  amended:
    5271/100: 2024-10-10
  sheet: 00cf39fa54befc91
  solvedBy: [model-e4]
  item: f0d9ffeaad64303e
  readBy: model-m5
  readOn: 2027-01-09
11-019:
  articles:
    5271/142: c6857318cfd8867f
    5271/141: 93fea056efc52f07
  amended:
    5271/142: 2024-03-02
    5271/141: 2024-03-02
  sheet: 6a612a76fc5b8cf5
  solvedBy: [model-16a]
  item: e30e823ecc3439b8
  readBy: model-16a
  readOn: 2027-01-08
11-051:
  articles:
    5271/90: 5bda2448080200d3
  sheet: da071227463f869a
  solvedBy: [model-r16]
  item: 9e3e41f546db694b
  readBy: model-r16
  readOn: 2027-01-09
11-052:
  articles:
    5271/101: ea65c813abcae339
  sheet: 399b3e7f9ea8d905
  solvedBy: [model-r16]
  item: f0736ac1b8d48eb2
  readBy: model-r16
  readOn: 2027-01-09
11-053:
  articles:
    5271/110/A: a7436dc64ab1c5de
  sheet: da90014d2ca71971
  solvedBy: [model-r16]
  item: 2816b26c30b25936
  readBy: model-r16
  readOn: 2027-01-09
11-054:
  articles:
    5271/144: cacc98e698aae52d
    5271/141: 93fea056efc52f07
  amended:
    5271/144: 2024-03-02
    5271/141: 2024-03-02
  sheet: 46d8211bbd0e85ce
  solvedBy: [model-r16]
  item: 49b290fbae6f325c
  readBy: model-r16
  readOn: 2027-01-09
11-d07:
  articles:
    5271/91: 5801a7b9bb57d9f5
  item: 1c578ed05b995431
  readBy: model-16b
  readOn: 2027-01-08
11-d08:
  articles:
    5271/91: 5801a7b9bb57d9f5
  item: 2387ff869cf2a910
  readBy: model-audit-c6
  readOn: 2027-01-09
11-d09:
  articles:
    5271/102: fc944fbea4b155b9
  item: 519f1d9c4ea543dc
  readBy: model-16b
  readOn: 2027-01-08
11-d10:
  articles:
    5271/102: fc944fbea4b155b9
  item: 7595364bed119364
  readBy: model-audit-a5
  readOn: 2027-01-09
11-d11:
  articles:
    5271/102: fc944fbea4b155b9
  item: 2b2f4ad83570a99d
  readBy: model-16b
  readOn: 2027-01-08
11-d12:
  articles:
    5271/108: d71c8d2c0381118e
  item: 0179dbcf9839525b
  readBy: model-16b
  readOn: 2027-01-08
11-d13:
  articles:
    5271/105: 239c1e4310fea839
  item: f52dd410edad1613
  readBy: model-16b
  readOn: 2027-01-08
11-d14:
  articles:
    5271/142: c6857318cfd8867f
    5271/141: 93fea056efc52f07
  amended:
    5271/142: 2024-03-02
    5271/141: 2024-03-02
  item: e3f0abdc665d3804
  readBy: model-d1
  readOn: 2027-01-08
11-q07:
  articles:
    5271/100: 70e571070c83cc96
    5271/101: ea65c813abcae339
    5271/102: fc944fbea4b155b9
    5271/112: b8b42ca890007500
    5395/21: bbd911d08d425079
  amended:
    5271/100: 2024-10-10
  item: 4f3d5f5ab9a2f8ea
  readBy: model-m5
  readOn: 2027-01-09
11-q08:
  articles:
    5271/109: b61b374fc83f3a7a
    5271/110: 7471e0873ed3ad08
    5271/110/A: a7436dc64ab1c5de
    5271/112: b8b42ca890007500
  item: 2d5ac0fd107038da
  readBy: model-audit-a5
  readOn: 2027-01-09
11-q29:
  articles:
    5271/141: 93fea056efc52f07
    5271/142: c6857318cfd8867f
    5271/144: cacc98e698aae52d
    5271/Geçici 6: 23608043259674d7
  amended:
    5271/141: 2024-03-02
    5271/142: 2024-03-02
    5271/144: 2024-03-02
    5271/Geçici 6: 2024-03-02
  item: 04c06eb26d065fb1
  readBy: model-m5
  readOn: 2027-01-09
