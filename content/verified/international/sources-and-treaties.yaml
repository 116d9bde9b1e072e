18-001:
  articles:
    icj-statute/38: 149428cd3f4b72fa
  sheet: 96e2a5bbf316c828
  solvedBy: [model-23a]
  item: e499db90cb32e4cc
  readBy: model-23a
  readOn: 2027-01-08
18-002:
  articles:
    vclt/21: b5d9b59bb269bf70
    vclt/20: a06a1bed44fc5858
    vclt/19: 6acad343876e2eeb
  sheet: 33c23cdc094f90d6
  solvedBy: [model-e5]
  item: fd098cc0f7ec3817
  readBy: model-e5
  readOn: 2027-01-08
18-003:
  articles:
    vclt/45: 616faae57c4e554c
    vclt/50: 5a9df6e22e7c33a6
    vclt/51: c2d202918b5c4432
    vclt/52: d3a84b02521ef460
  sheet: 72333213c372deb8
  solvedBy: [model-23a]
  item: 9beeb893c843bc89
  readBy: model-23a
  readOn: 2027-01-08
18-004:
  articles:
    vclt/62: 29b49590237c662e
  sheet: b4485d027661c3c5
  solvedBy: [model-e5]
  item: 17e25199ae27ece3
  readBy: model-e5
  readOn: 2027-01-08
18-005:
  articles:
    2709/90: 55eae3758e1f86f3
  sheet: d1f33edd6fd08b14
  solvedBy: [model-e5]
  item: 7f7943d6fc30e88b
  readBy: model-e5
  readOn: 2027-01-08
18-006:
  articles:
    icj-statute/38: 149428cd3f4b72fa
  sheet: b3c99df1761168fc
  solvedBy: [model-23a]
  item: fb9371ffd4d4b5f5
  readBy: model-23a
  readOn: 2027-01-08
18-022:
  articles:
    vclt/7: f735da35bff35c24
    vclt/8: 9ae0c6a3d8e350ca
  sheet: cf4f7fc72908de21
  solvedBy: [model-r19]
  item: e1a91712b967b01a
  readBy: model-r19
  readOn: 2027-01-09
18-023:
  articles:
    vclt/31: b2f49a03d005ca26
    vclt/32: 9943f8acb2a73d2b
  sheet: d4cc442b7a8c98ac
  solvedBy: [model-audit-b4]
  item: 56bb4bec28255ddc
  readBy: model-audit-b4
  readOn: 2027-01-09
18-024:
  articles:
    vclt/53: 77736b2d6729984c
    vclt/44: b647c4ee4ee1e9cf
    vclt/64: 3e5caf2852276339
  sheet: 7903da9334250954
  solvedBy: [model-audit-b4, model-m8]
  item: 1b7657cedc7255ad
  readBy: model-audit-b4
  readOn: 2027-01-09
18-025:
  articles:
    vclt/35: 62c1245ec0d5fbcd
    vclt/36: ca0d18662d145395
  sheet: ca729eed5d3a29cf
  solvedBy: [model-r19]
  item: 3988a5ad64389935
  readBy: model-r19
  readOn: 2027-01-09
18-q01:
  articles:
    icj-statute/38: 149428cd3f4b72fa
    vclt/53: 77736b2d6729984c
    vclt/64: 3e5caf2852276339
    vclt/71: 52444ef5d2eeae6d
  item: fac4a7db4a28114c
  readBy: model-23b
  readOn: 2027-01-08
18-q02:
  articles:
    vclt/19: 6acad343876e2eeb
    vclt/20: a06a1bed44fc5858
    vclt/21: b5d9b59bb269bf70
    vclt/22: eac0740893db4ce1
    vclt/23: 7e9b7df9267c3764
  item: 14064e0478f914f5
  readBy: model-c3
  readOn: 2027-01-08
