20-017:
  sheet: b8fc6a746f2bd05e
  solvedBy: [model-23a, model-23b]
  item: f6a8a15f9ca25332
  readBy: model-23a
  readOn: 2027-01-08
20-018:
  sheet: f16722663831db72
  solvedBy: [model-audit-a5, model-s20]
  item: 62a4c740ff300e9f
  readBy: model-audit-a5
  readOn: 2027-01-09
20-019:
  articles:
    echr/15: bdf8554004ced87d
    echr/7: 6d659fcdda173f29
    echr/4: dfa7fcc58a0db970
    echr/5: 9dab6f97175d1356
  sheet: 7b333d75261a1f5c
  solvedBy: [model-23a]
  item: 232711bff8d10b9a
  readBy: model-m1
  readOn: 2027-01-09
20-020:
  articles:
    echr/35: 9de3981fc57edf3b
    echr/43: 3367e70539fe5350
    6216/47: aa2aef56f03f7e06
  sheet: cd5af8d3c9d0b420
  solvedBy: [model-23a, model-23b]
  item: 9b9608a0e78fbb4b
  readBy: model-23a
  readOn: 2027-01-08
20-021:
  articles:
    echr/28: 52fcc5010681d982
    echr/26: e27b612408226790
    echr/43: 3367e70539fe5350
    echr/46: c5bb58a87f41a814
  sheet: fc1e3690ee381eb6
  solvedBy: [model-23a]
  item: c88d03a5037a041d
  readBy: model-23a
  readOn: 2027-01-08
20-033:
  articles:
    echr/34: fe935cd31b1b0041
    echr/1: 8b883fd58383c823
  sheet: 9892b4c1c04d890b
  solvedBy: [model-audit-b4, model-m8]
  item: f63dfa74f582076b
  readBy: model-audit-b4
  readOn: 2027-01-09
20-034:
  articles:
    echr/23: 45c41d1b8f7dd62f
    echr/21: 279fa3d202aba4c2
    echr/22: f069808761018363
  sheet: 9cc5b9ddc788ab24
  solvedBy: [model-r20]
  item: 6bedf666a9b1471d
  readBy: model-r20
  readOn: 2027-01-09
20-035:
  articles:
    echr/8: 6da4263b8697b3e7
  sheet: ad80e72d5e11a165
  solvedBy: [model-r20, model-s20]
  item: 2330f365085f6b3c
  readBy: model-r20
  readOn: 2027-01-09
20-036:
  articles:
    udhr/14: a60a339775eb4ac7
    udhr/13: 27a55c2fe696377e
    udhr/15: 4c4eaacd5ef98bd0
    udhr/24: 091c2fd6f5d8d8ea
    udhr/20: ca8d2c924cf0bf0a
  sheet: 3ed3f8ed39f09b42
  solvedBy: [model-audit-c5]
  item: bdeee3a4f9a5f452
  readBy: model-audit-c5
  readOn: 2027-01-09
20-d01:
  articles:
    echr/35: 9de3981fc57edf3b
  item: 51bf13378c039403
  readBy: model-23b
  readOn: 2027-01-08
20-d02:
  articles:
    echr/43: 3367e70539fe5350
    echr/44: ce97014b9ab931df
  item: cafde373e6a37356
  readBy: model-23b
  readOn: 2027-01-08
20-q07:
  item: 98093f719d06f073
  readBy: model-23b
  readOn: 2027-01-08
20-q08:
  articles:
    echr/34: fe935cd31b1b0041
    echr/35: 9de3981fc57edf3b
    echr/27: 50fdddfd7dbb9c2a
    echr/46: c5bb58a87f41a814
  item: c12b7e748d6e263e
  readBy: model-23b
  readOn: 2027-01-08
