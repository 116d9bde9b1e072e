06-001:
  articles:
    6098/112: 98b1b6488210f498
    6098/207: 6d3c6de9526af733
    4721/763: 19583dad84920ea3
    6098/49: 35c2b64be465bd32
  sheet: 7ee1a21ac6f74aa0
  solvedBy: [model-06a]
  item: c600b3dbee227e95
  readBy: model-06a
  readOn: 2027-01-08
06-002:
  articles:
    6098/5: 8b037fc9447e0732
    6098/11: 356c04353a96cf32
    6098/4: c7ef8ef7cfce9112
  sheet: 2b86ac14a593fa18
  solvedBy: [model-06a]
  item: e8cc1b842757dd5e
  readBy: model-06a
  readOn: 2027-01-08
06-003:
  articles:
    6098/237: 6e5487038e040189
    6098/29: 4409e043a55e6f6f
    1512/90: e0110110dd885cb3
  sheet: fea6f6a134fa9d65
  solvedBy: [model-06a]
  item: 10b5b5ba22944e5a
  readBy: model-m3
  readOn: 2027-01-09
06-004:
  articles:
    6098/22: 076e96a0a63c5e38
    6098/24: 5b543beb2626e907
    6098/20: 3474bfb0f78d66af
    6098/23: 0382b62e747c4c96
  sheet: 61267b68a50f2661
  solvedBy: [model-audit-c3]
  item: 0a534f537d055b71
  readBy: model-audit-c3
  readOn: 2027-01-09
06-005:
  articles:
    6098/605: 652c53c9c965d7c6
    6098/604: 10108ddcc6940d85
  sheet: 7965c7e9029fd9dc
  solvedBy: [model-06a]
  item: 16c45ceca96699e1
  readBy: model-06a
  readOn: 2027-01-08
06-075:
  articles:
    6098/10: d9365d7788ce5aad
    6098/3: 9e50891955ff96e0
  sheet: efe8a1a8b237324c
  solvedBy: [model-audit-b2]
  item: 747c047538e7473f
  readBy: model-audit-b2
  readOn: 2027-01-09
06-076:
  articles:
    6098/8: e929c1565cbf3c2b
    6098/7: cc25fb7dd474d4be
  sheet: 5ad0ce61906e5e80
  solvedBy: [model-r07]
  item: 8eba0459d64f1c46
  readBy: model-r07
  readOn: 2027-01-09
06-077:
  articles:
    6098/9: aef62db98cdbce68
  sheet: 495e4d4b352f538a
  solvedBy: [model-r07]
  item: 32395a13ee747f7c
  readBy: model-r07
  readOn: 2027-01-09
06-078:
  articles:
    6098/14: 4a05f4d62e25cbfa
    6098/17: 0e93c31d6c958e76
    6098/15: fbe59d20fa6edf06
    6098/16: d308c263074e2696
  sheet: 34977ce0c6e3670c
  solvedBy: [model-r07]
  item: dd52360547f3effd
  readBy: model-r07
  readOn: 2027-01-09
06-079:
  articles:
    6098/21: 85cec28d7bb45a1f
    6098/22: 076e96a0a63c5e38
  sheet: dcf47b69dce0153f
  solvedBy: [model-r07]
  item: f8cdfcbf4de8fe64
  readBy: model-r07
  readOn: 2027-01-09
06-q01:
  articles:
    6098/1: df24b8345aad7a11
    6098/2: 3dd6cbe9a40a3d52
    6098/3: 9e50891955ff96e0
    6098/4: c7ef8ef7cfce9112
    6098/5: 8b037fc9447e0732
    6098/7: cc25fb7dd474d4be
    6098/8: e929c1565cbf3c2b
    6098/11: 356c04353a96cf32
  item: 34d26ec51a85e512
  readBy: model-06b
  readOn: 2027-01-08
06-q02:
  articles:
    6098/20: 3474bfb0f78d66af
    6098/21: 85cec28d7bb45a1f
    6098/22: 076e96a0a63c5e38
    6098/23: 0382b62e747c4c96
    6098/24: 5b543beb2626e907
    6098/25: 6e0c8a6734fec76e
  item: 97eef49056610bb0
  readBy: model-m3
  readOn: 2027-01-09
