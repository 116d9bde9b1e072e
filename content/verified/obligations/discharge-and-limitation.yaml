06-036:
  articles:
    6098/144: 01a5b04c295571f2
    6098/139: 625d025d4ac54a74
    6098/143: 5aeb97c16b55d61a
  sheet: 181481fb8e56aca5
  solvedBy: [model-08a]
  item: 7bbc723f85440118
  readBy: model-08a
  readOn: 2027-01-08
06-037:
  articles:
    6098/155: 87c533b43e30f18c
    6098/154: 74844c3930bff230
  sheet: d7bf4c25b7df7f7b
  solvedBy: [model-08a]
  item: 56c5f85d1931ce49
  readBy: model-08a
  readOn: 2027-01-08
06-038:
  articles:
    6098/153: c98898ee52e30a75
    6098/146: 487422584b8ed934
    6098/149: cbeb5e94a13166b3
    6098/154: 74844c3930bff230
  sheet: ab3cf9c30e8ab4b2
  solvedBy: [model-08a]
  item: 66bf4091f1b4584f
  readBy: model-08a
  readOn: 2027-01-08
06-039:
  articles:
    6098/156: fe0d87df7bb8b33d
    6098/154: 74844c3930bff230
    6098/147: 8d5113431999362f
  sheet: d85ccd60e0eb1b05
  solvedBy: [model-08a]
  item: d7c09fe2be824beb
  readBy: model-08a
  readOn: 2027-01-08
06-040:
  articles:
    6098/138: 3add7b5d78f049c6
    6098/136: 9fe0d3f6aaab7926
  sheet: f2f5fce3a9c8ea34
  solvedBy: [model-e2]
  item: d39a19a83ee2f560
  readBy: model-e2
  readOn: 2027-01-08
06-041:
  articles:
    6098/133: f6d3cb5966561668
    6098/132: 7dba74b5cca70736
    6098/131: d9678c31be80caf9
  sheet: 0b9a1656868c497f
  solvedBy: [model-08a]
  item: 8fe163d9da51b567
  readBy: model-08a
  readOn: 2027-01-08
06-109:
  articles:
    6098/137: 723755ac8b3e5021
    6098/136: 9fe0d3f6aaab7926
    6098/208: cad56bbfae460baf
  sheet: d0c095ce9d499fb2
  solvedBy: [model-r08]
  item: 3767386b1207586c
  readBy: model-r08
  readOn: 2027-01-09
06-110:
  articles:
    6098/158: f86455eeb043a81c
  sheet: a0713a5cb88cb1a1
  solvedBy: [model-r08]
  item: 6fafb16f7831d6bc
  readBy: model-s08
  readOn: 2027-01-09
06-111:
  articles:
    6098/160: de2a7320517905fa
    6098/148: 15e50d05d16e2d1b
    6098/146: 487422584b8ed934
    6098/149: cbeb5e94a13166b3
  sheet: 4c91c757394f71b1
  solvedBy: [model-r08]
  item: 2328195eebfe9e8b
  readBy: model-s08
  readOn: 2027-01-09
06-112:
  articles:
    6098/159: c5b9d29112231897
    6098/146: 487422584b8ed934
    6098/149: cbeb5e94a13166b3
    4721/864: 8f04e066e7031e98
  sheet: 6d0fad09cb2c0eb4
  solvedBy: [model-r08]
  item: f425be3e3993c51f
  readBy: model-s08
  readOn: 2027-01-09
06-113:
  articles:
    6098/142: 5ba737c9634fa999
    6098/141: edb6084cb7e3e8c7
    6098/145: 4aab133832a7df9a
    2004/200: 13e2293d8b2f20c0
  sheet: 65085b05b8c59450
  solvedBy: [model-r08]
  item: 054bdbeaf356e96b
  readBy: model-r08
  readOn: 2027-01-09
06-114:
  articles:
    6098/135: e416071fd351874e
  sheet: bfc1de1588ecf1f1
  solvedBy: [model-r08]
  item: dcfa874d2be14223
  readBy: model-r08
  readOn: 2027-01-09
06-d09:
  articles:
    6098/146: 487422584b8ed934
    6098/149: cbeb5e94a13166b3
    6098/148: 15e50d05d16e2d1b
    6098/161: bd3d8b1133c7d7f4
  item: 9fb5c882a0c26a13
  readBy: model-08b
  readOn: 2027-01-08
06-d10:
  articles:
    6098/147: 8d5113431999362f
    6098/149: cbeb5e94a13166b3
  item: b9017816dbf2367b
  readBy: model-08b
  readOn: 2027-01-08
06-d11:
  articles:
    6098/156: fe0d87df7bb8b33d
    6098/154: 74844c3930bff230
  item: 05998dd04ed8e748
  readBy: model-08b
  readOn: 2027-01-08
06-d12:
  articles:
    6098/158: f86455eeb043a81c
  item: bc077792d601806e
  readBy: model-08b
  readOn: 2027-01-08
06-q17:
  articles:
    6098/139: 625d025d4ac54a74
    6098/143: 5aeb97c16b55d61a
    6098/144: 01a5b04c295571f2
    6098/145: 4aab133832a7df9a
    6098/326: 0f3a569049f488a1
    6098/407: 96174b456cc5468b
  item: 0f28e564c38b64aa
  readBy: model-c1
  readOn: 2027-01-08
06-q18:
  articles:
    6098/153: c98898ee52e30a75
    6098/154: 74844c3930bff230
    6098/155: 87c533b43e30f18c
    6098/156: fe0d87df7bb8b33d
  item: 8a59dc6311b4127f
  readBy: model-08b
  readOn: 2027-01-08
