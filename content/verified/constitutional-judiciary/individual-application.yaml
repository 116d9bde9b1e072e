02-013:
  articles:
    6216/46: 01d8a1deca826b35
    2709/35: b32aa2d8ccd6e4a7
  sheet: ccb535d253ea183f
  solvedBy: [model-02a]
  item: 7c4ad4e5768d89a9
  readBy: model-02a
  readOn: 2027-01-08
02-014:
  articles:
    6216/47: aa2aef56f03f7e06
  sheet: b00a2a93b8a117e4
  solvedBy: [model-02a]
  item: bcf6f47a724da54d
  readBy: model-02a
  readOn: 2027-01-08
02-015:
  articles:
    6216/48: df0f070a38097ed7
  sheet: 4cf599790f35ba11
  solvedBy: [model-02a]
  item: 015926aa42daafbe
  readBy: model-02a
  readOn: 2027-01-08
02-016:
  articles:
    6216/49: 9f191065c1f563de
  sheet: adc48c4479877e0c
  solvedBy: [model-e1]
  item: 51dc5ab51c81cbe2
  readBy: model-e1
  readOn: 2027-01-08
02-017:
  articles:
    6216/50: 5de9aa595e9589e2
  sheet: c2bed30237223e2c
  solvedBy: [model-02a]
  item: 0c938227bb745b67
  readBy: model-02a
  readOn: 2027-01-08
02-018:
  articles:
    6216/45: d46dd11114ad0b10
    2709/148: 9034fdb2757ef343
  sheet: 85015d3798ab7b75
  solvedBy: [model-e1]
  item: 58def6ea4de06b82
  readBy: model-e1
  readOn: 2027-01-08
02-031:
  articles:
    6216/51: 7ba4e2bca7cdaf7c
    6216/60: 851a1b5e8be51980
  sheet: 2eaa5128fa84215a
  solvedBy: [model-r02]
  item: 0bb0de04e0e266c0
  readBy: model-r02
  readOn: 2027-01-09
02-032:
  articles:
    6216/45: d46dd11114ad0b10
    echr-p1/1: 22aa3fc3b27d72b5
    echr-p1/2: 05271b5534cac14e
    echr/11: 7b6c6ddada7e64a0
    echr/6: 5bc4f04a230fa0d1
  sheet: 3594c2896a327e41
  solvedBy: [model-r02]
  item: b4bbdbf6129ff77b
  readBy: model-r02
  readOn: 2027-01-09
02-033:
  articles:
    6216/47: aa2aef56f03f7e06
  sheet: d9d5180c722994fb
  solvedBy: [model-r02]
  item: dea3403d3283bdaf
  readBy: model-r02
  readOn: 2027-01-09
02-034:
  articles:
    6216/50: 5de9aa595e9589e2
  sheet: 6b615858313f264e
  solvedBy: [model-r02]
  item: 49713caec09564b6
  readBy: model-r02
  readOn: 2027-01-09
02-d08:
  articles:
    6216/47: aa2aef56f03f7e06
    6216/48: df0f070a38097ed7
  item: 35ad6a799cbd92ba
  readBy: model-02b
  readOn: 2027-01-08
02-d09:
  articles:
    6216/47: aa2aef56f03f7e06
  item: 95088086b245a2c6
  readBy: model-02b
  readOn: 2027-01-08
02-d10:
  articles:
    6216/47: aa2aef56f03f7e06
  item: f87b213649553fba
  readBy: model-02b
  readOn: 2027-01-08
02-d11:
  articles:
    6216/49: 9f191065c1f563de
  item: 105c8da41cb7ab29
  readBy: model-02b
  readOn: 2027-01-08
02-q05:
  articles:
    6216/45: d46dd11114ad0b10
    6216/46: 01d8a1deca826b35
    6216/47: aa2aef56f03f7e06
  item: f54cfdf9e65c23a6
  readBy: model-02b
  readOn: 2027-01-08
02-q06:
  articles:
    6216/48: df0f070a38097ed7
    6216/49: 9f191065c1f563de
    6216/50: 5de9aa595e9589e2
  item: 63480fdb69aaf4c1
  readBy: model-02b
  readOn: 2027-01-08
