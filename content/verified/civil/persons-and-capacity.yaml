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
  sheet: 8517970922a33e96
  solvedBy: [model-04a]
  fault: Item II is an instalment sale. TBK 254 requires the written consent of the legal representative no later than the contract, so approval the next day does not validate it and "Yalnız I" is right, not the key. My blind answer missed this too.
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
  fault: The half price steers around abuse of right (TMK 2), the settled limit on pleading incapacity, but the explanation neither names that exception nor says why the price matters.
