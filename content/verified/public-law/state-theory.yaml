20-001:
  sheet: fb36d775c0e7ac9f
  solvedBy: [model-audit-a5, model-s20]
  item: b9e170d0b3e83740
  readBy: model-audit-a5
  readOn: 2027-01-09
20-002:
  sheet: 9716107b1236c5ca
  solvedBy: [model-23a, model-23b]
  item: 924f92edb70a2e28
  readBy: model-23a
  readOn: 2027-01-08
20-003:
  sheet: 616068a136cd3483
  solvedBy: [model-audit-a5, model-s20]
  item: f2aff2462f5541b0
  readBy: model-audit-a5
  readOn: 2027-01-09
20-004:
  sheet: 99dcee6122064f06
  solvedBy: [model-23a, model-23b]
  item: 5ac67b181c36554c
  readBy: model-23a
  readOn: 2027-01-08
20-005:
  sheet: 870c77b5cf68a7f0
  solvedBy: [model-audit-a5, model-s20]
  item: 3d8e269b74fa385e
  readBy: model-audit-a5
  readOn: 2027-01-09
20-006:
  sheet: 4139172e07665f17
  solvedBy: [model-23a, model-23b]
  item: f31b556ff5e2affe
  readBy: model-23a
  readOn: 2027-01-08
20-022:
  sheet: 9ce01331450273ea
  solvedBy: [model-r20, model-s20]
  item: d15ba6e6e9a9ee6b
  readBy: model-r20
  readOn: 2027-01-09
20-023:
  sheet: ec5907caed4c2daa
  solvedBy: [model-r20, model-s20]
  item: 38555d64bb3eb6a3
  readBy: model-r20
  readOn: 2027-01-09
20-024:
  sheet: 6b551874aa1df99a
  solvedBy: [model-r20, model-s20]
  item: 311595692dbebf7b
  readBy: model-r20
  readOn: 2027-01-09
20-025:
  sheet: a41d7113040ffc8f
  solvedBy: [model-r20, model-s20]
  item: 24ba866fc7177aa6
  readBy: model-r20
  readOn: 2027-01-09
20-q01:
  item: 65d0cd4347467568
  readBy: model-23b
  readOn: 2027-01-08
20-q02:
  item: 1ba5d2b18c3affe4
  readBy: model-23b
  readOn: 2027-01-08
