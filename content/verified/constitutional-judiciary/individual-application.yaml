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
