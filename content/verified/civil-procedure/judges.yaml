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
  item: 18a6db833418ac64
  readBy: model-11b
  readOn: 2027-01-08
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
08-085:
  articles:
    6100/40: 15bf57986b5763ae
  sheet: 2d3bf25b14d41514
  solvedBy: [model-r11]
  item: 87a3807ed4d51797
  readBy: model-r11
  readOn: 2027-01-09
08-086:
  articles:
    6100/43: cc312f35f5703d97
  amended:
    6100/43: 2024-03-02
  sheet: 9f0dbcb68e3f2bb6
  solvedBy: [model-r11]
  item: 79bab787740b2d85
  readBy: model-r11
  readOn: 2027-01-09
08-087:
  articles:
    6100/45: 5c22036d06d972db
    6100/43: cc312f35f5703d97
  amended:
    6100/43: 2024-03-02
  sheet: b5051107bcd0be2a
  solvedBy: [model-r11]
  item: 91a682c3ec2c9372
  readBy: model-s11
  readOn: 2027-01-09
08-d02:
  articles:
    6100/43: cc312f35f5703d97
    6100/41: 33f32685291041ef
  amended:
    6100/43: 2024-03-02
  item: 925e390c16a7be6c
  readBy: model-11b
  readOn: 2027-01-08
08-d03:
  articles:
    6100/46: 63218ef1b80b3c1e
    6100/47: 142e5ccd5a3d6ee1
  item: 8fdab71ddfd4ef72
  readBy: model-11b
  readOn: 2027-01-08
08-q05:
  articles:
    6100/34: a0be22ca57d83014
    6100/36: 17fd850a0bd3df72
    6100/37: 895089a6e04c1a2e
    6100/38: 8456d3241ad930dc
    6100/41: 33f32685291041ef
  item: e5660a8d4894497c
  readBy: model-11b
  readOn: 2027-01-08
08-q06:
  articles:
    6100/46: 63218ef1b80b3c1e
    6100/47: 142e5ccd5a3d6ee1
    6100/48: f4f2c4ad3118f5a9
    6100/49: fa749a9e35e1e1ab
  item: a6bf8ae8d1f574e8
  readBy: model-11b
  readOn: 2027-01-08
