03-008:
  articles:
    5393/18: 6a100f79a90d1a8d
    5393/34: ba0cf770ea761f53
    5393/38: 8033c88bf98b6486
  sheet: 7ac1470d83070043
  solvedBy: [model-03a]
  item: 140c86d69b007d43
  readBy: model-03a
  readOn: 2027-01-08
03-009:
  articles:
    5393/23: 247ee4c10048d52f
  sheet: 311b5d89da09254f
  solvedBy: [model-audit-a1]
  item: 9516d200f79092df
  readBy: model-audit-a1
  readOn: 2027-01-09
03-010:
  articles:
    5393/44: 1b226b549d90a120
    5393/26: 6f2fda57f27b5ae1
  sheet: 47ad3e372794d78a
  solvedBy: [model-e1]
  item: 96cf9999f34c8796
  readBy: model-e1
  readOn: 2027-01-08
03-011:
  articles:
    5302/11: fac4c27852d4c2af
    5302/25: 530221958e86ef3b
    5302/29: eac284a551a02ed4
    5302/15: c0f40cee64ce68c8
  sheet: 5ff47b60c32a6d7a
  solvedBy: [model-audit-c1]
  item: e14f9d51d6d1f55e
  readBy: model-audit-c1
  readOn: 2027-01-09
03-045:
  articles:
    5393/45: 694863ce8bfda928
    5393/46: 163e02dc561b5cb5
    5393/40: e6d57786c15362a6
  sheet: 648d769b90138391
  solvedBy: [model-r03]
  item: 6c68d4e9c7bc0347
  readBy: model-r03
  readOn: 2027-01-09
03-046:
  articles:
    5393/30: 9cfa0ef1cc5de846
    5393/31: 9ac6ed0dfffd4c10
  sheet: fb54b2cb27afaa7f
  solvedBy: [model-audit-b1]
  item: 8b71fa5def35e31e
  readBy: model-m8
  readOn: 2027-01-09
03-047:
  articles:
    5393/4: 6f5c5ddfdebe5fe2
  amended:
    5393/4: 2025-06-18
  sheet: f4ecdfa062b370c0
  solvedBy: [model-r03]
  item: 903cd5c30c503d04
  readBy: model-r03
  readOn: 2027-01-09
03-048:
  articles:
    5216/5: 2951bcd91a09ca7a
    5216/4: 289e8bf6f361c081
    5216/12: 6c0ce91f63057064
    5216/17: 78814c32302d5460
  sheet: 38735ee1a0de332c
  solvedBy: [model-r03]
  item: 543a178095856234
  readBy: model-r03
  readOn: 2027-01-09
03-d01:
  articles:
    5393/23: 247ee4c10048d52f
    5216/14: 8e177dc04fa74512
  item: 727e71a097c06038
  readBy: model-03b
  readOn: 2027-01-08
03-d02:
  articles:
    5393/23: 247ee4c10048d52f
    5216/14: 8e177dc04fa74512
  item: c5357b4db39ca292
  readBy: model-03b
  readOn: 2027-01-08
03-d03:
  articles:
    5393/23: 247ee4c10048d52f
  item: c88698cd81862888
  readBy: model-03b
  readOn: 2027-01-08
03-q05:
  articles:
    5393/4: 6f5c5ddfdebe5fe2
    5393/3: 7961a027aef7f7a0
    5393/17: f3d74374d58401fe
    5393/18: 6a100f79a90d1a8d
    5393/34: ba0cf770ea761f53
    5393/38: 8033c88bf98b6486
    5216/4: 289e8bf6f361c081
  amended:
    5393/4: 2025-06-18
  item: b07cb3cb96b91fd9
  readBy: model-audit-c1
  readOn: 2027-01-09
03-q06:
  articles:
    5393/44: 1b226b549d90a120
    5393/26: 6f2fda57f27b5ae1
    5393/47: 741d2b43e94f3b53
  item: aee973c784c18180
  readBy: model-03b
  readOn: 2027-01-08
