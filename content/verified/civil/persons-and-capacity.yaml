05-005:
  articles:
    4721/10: 5f1616b98e5bc8c2
    4721/11: 0c36c0425aa3d240
    4721/15: b57148879d6830d9
    4721/16: 60284484eae16c6f
  sheet: 256a2d1dca023cd6
  solvedBy: [model-04a]
  item: cc4d82bc1b77d6c1
  readBy: model-04a
  readOn: 2027-01-08
05-006:
  articles:
    4721/16: 60284484eae16c6f
    4721/449: 5a31d3fa7ec373bf
    4721/451: 0f0a87abde5b4412
    4721/342: 8e7ceed48640c62a
    4721/343: 6e47f48d2f712dc9
  sheet: 316333e0434fd176
  solvedBy: [model-04b]
  item: 6dbf11ee62de1793
  readBy: model-m2
  readOn: 2027-01-09
05-007:
  articles:
    4721/18: 851bc3e7e103e763
    4721/17: 49a859457c1687a6
  sheet: 288f4a330d347d4f
  solvedBy: [model-04a]
  item: 6b51b4a4bc914801
  readBy: model-04a
  readOn: 2027-01-08
05-008:
  articles:
    4721/20: 8d0cb514068a1a47
    4721/19: 62183797d62b3944
    4721/22: ceb26670ae005b55
  sheet: bada1f228bde0c90
  solvedBy: [model-04a]
  item: 70abc382db770c72
  readBy: model-04a
  readOn: 2027-01-08
05-009:
  articles:
    4721/44: d4efa3867ec6afa1
    4721/31: b345bb964c8234bd
    4721/32: c53ed21b08528e09
    4721/33: 8e6e57143acf2426
    4721/35: 5b3e8de6bc135cd8
  sheet: a7287c3f02678b9d
  solvedBy: [model-04a]
  item: feb92a50698c62ac
  readBy: model-04a
  readOn: 2027-01-08
05-010:
  articles:
    4721/15: b57148879d6830d9
    4721/13: 289f1510a6e28ea9
    4721/451: 0f0a87abde5b4412
  sheet: 3fab14e921f50446
  solvedBy: [model-04a]
  item: 1838c68443d67c46
  readBy: model-m2
  readOn: 2027-01-09
05-098:
  articles:
    4721/21: 45af77450c01cc84
    4721/22: ceb26670ae005b55
  sheet: b518460beea3e72e
  solvedBy: [model-r04]
  item: 8e06e442fb3a99b3
  readBy: model-r04
  readOn: 2027-01-09
05-099:
  articles:
    4721/28: 506fc7dbec467e56
  sheet: 4eb860c79cb13447
  solvedBy: [model-r04]
  item: 091349fa0cfade2d
  readBy: model-r04
  readOn: 2027-01-09
05-100:
  articles:
    4721/29: a3a69965ff61de11
    4721/580: f7dd1145c25b654d
    4721/496: 8cadecfe347ad0ea
  sheet: 2cac00fc1188dfc0
  solvedBy: [model-audit-c2]
  item: b018772505037afa
  readBy: model-audit-c2
  readOn: 2027-01-09
05-101:
  articles:
    4721/30: 19c61b10feb3f08f
  sheet: c5362d7674c4248f
  solvedBy: [model-r04]
  item: 3784320a61531dce
  readBy: model-r04
  readOn: 2027-01-09
05-102:
  articles:
    4721/34: e4f1969229af7e7b
    4721/35: 5b3e8de6bc135cd8
  sheet: b0ddc4e8add16070
  solvedBy: [model-r04]
  item: abfaf620477f3675
  readBy: model-r04
  readOn: 2027-01-09
05-103:
  articles:
    4721/15: b57148879d6830d9
    4721/9: 990476a558293c13
    4721/8: b6dbb66065e2f4b1
    4721/13: 289f1510a6e28ea9
    4721/599: eac9b8cea89cc4bd
    4721/342: 8e7ceed48640c62a
  sheet: 087c9434d2ac0a37
  solvedBy: [model-r04]
  item: 165684fd5e45fc19
  readBy: model-s04
  readOn: 2027-01-09
05-d01:
  articles:
    4721/33: 8e6e57143acf2426
    4721/35: 5b3e8de6bc135cd8
  item: 22cc53f02fe43838
  readBy: model-04b
  readOn: 2027-01-08
05-d02:
  articles:
    4721/33: 8e6e57143acf2426
    4721/32: c53ed21b08528e09
  item: 5d943ac798b0f279
  readBy: model-04b
  readOn: 2027-01-08
05-d03:
  articles:
    4721/33: 8e6e57143acf2426
    4721/34: e4f1969229af7e7b
  item: 6b64061ec0bea3a2
  readBy: model-04b
  readOn: 2027-01-08
05-q03:
  articles:
    4721/16: 60284484eae16c6f
    4721/451: 0f0a87abde5b4412
    4721/449: 5a31d3fa7ec373bf
    4721/342: 8e7ceed48640c62a
    4721/343: 6e47f48d2f712dc9
    4721/124: fcb53cbe3f7cb49c
    4721/126: 7e5aa0e9f5058589
    4721/127: 3ed2b3dc00c4990e
    4721/128: a7210d8b12252d5a
  item: 3cd4e5d945d16f8e
  readBy: model-m2
  readOn: 2027-01-09
05-q04:
  articles:
    4721/32: c53ed21b08528e09
    4721/33: 8e6e57143acf2426
    4721/35: 5b3e8de6bc135cd8
    4721/131: a195e69ef7eca9a0
  item: 5646f1a0253e400e
  readBy: model-04b
  readOn: 2027-01-08
