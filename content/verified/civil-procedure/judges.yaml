08-010:
  articles:
    6100/34: a0be22ca57d83014
    6100/36: 17fd850a0bd3df72
    6100/37: 895089a6e04c1a2e
    4721/17: 49a859457c1687a6
    4721/18: 851bc3e7e103e763
  sheet: e18e68ea06bdabaa
  solvedBy: [model-11a]
  item: ce6eff62d14b9d99
  readBy: model-11a
  readOn: 2027-01-08
08-011:
  articles:
    6100/41: 33f32685291041ef
    6100/38: 8456d3241ad930dc
    6100/36: 17fd850a0bd3df72
    6100/42: 87d71ac2ae7a5e36
  sheet: 674e7faf6174d73b
  solvedBy: [model-11a]
  fault: The why of option C says that any first-instance judge turns a late challenge down alone; HMK 41/2 says so only for single-judge courts.
08-012:
  articles:
    6100/48: f4f2c4ad3118f5a9
    6100/46: 63218ef1b80b3c1e
    6100/47: 142e5ccd5a3d6ee1
  sheet: f2f9dd8b09fbef9f
  solvedBy: [model-11a]
  item: 53da058dac287e82
  readBy: model-11a
  readOn: 2027-01-08
