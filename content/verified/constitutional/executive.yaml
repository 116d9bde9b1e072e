01-029:
  articles:
    2709/116: ca5ea0ea02d87ff3
    2709/106: a936a597012417db
    2709/101: 9ea5791e6972b1ed
    2709/75: 10b63d95f1090a71
  sheet: 85da038c715bf75b
  solvedBy: [model-01a]
  item: bed16bed366fff21
  readBy: model-01a
  readOn: 2027-01-08
01-030:
  articles:
    2709/104: 71c1e7a649e336e0
    2709/21: 70f94b992ba9f702
    2709/59: 4b6327d0ab7a6af8
    2709/148: 9034fdb2757ef343
    2709/119: f02aae5eb83c8ff6
  sheet: 77d0054d42275114
  solvedBy: [model-01a]
  item: bcf14617ded58094
  readBy: model-01b
  readOn: 2027-01-08
01-031:
  articles:
    2709/106: a936a597012417db
    2709/75: 10b63d95f1090a71
  sheet: 5b6a133a234adefb
  solvedBy: [model-audit-c1]
  item: d300f027a48116a2
  readBy: model-audit-c1
  readOn: 2027-01-09
01-032:
  articles:
    2709/118: a452ae032195d233
  sheet: baf7b952957bab5a
  solvedBy: [model-audit-a1]
  item: 81456a1caefc6daa
  readBy: model-audit-a1
  readOn: 2027-01-09
01-033:
  articles:
    2709/118: a452ae032195d233
  sheet: ac5ef5ec5e11a8c4
  solvedBy: [model-01a]
  item: aecbc98c51586371
  readBy: model-01a
  readOn: 2027-01-08
01-034:
  articles:
    2709/108: 28635e33aa71412f
  sheet: b3ece138a8c4b906
  solvedBy: [model-audit-c1]
  item: 554f45f6eb9c5047
  readBy: model-m9
  readOn: 2027-01-09
01-035:
  articles:
    2709/119: f02aae5eb83c8ff6
    2709/104: 71c1e7a649e336e0
  sheet: 9d587b8f15f5ff90
  solvedBy: [model-e1]
  item: f836d93365378909
  readBy: model-e1
  readOn: 2027-01-08
01-064:
  articles:
    2709/105: 7b5e3f5697323a48
    2709/75: 10b63d95f1090a71
  sheet: 2366893cc46695f7
  solvedBy: [model-audit-b1]
  item: bddb5b3d3ef75443
  readBy: model-audit-b1
  readOn: 2027-01-09
01-065:
  articles:
    2709/117: 967ff7babbfacccf
  sheet: 64921c1fe50a3eb0
  solvedBy: [model-r01]
  item: d278996fb864812c
  readBy: model-r01
  readOn: 2027-01-09
01-066:
  articles:
    6271/3: 8826155e36ce1356
  sheet: 5c44403d79e7d201
  solvedBy: [model-r01]
  item: 4ad1d3c08a5ab50f
  readBy: model-r01
  readOn: 2027-01-09
01-067:
  articles:
    6271/4: 98ec9f34384c810a
  sheet: 1f855bf5fb9279e3
  solvedBy: [model-r01]
  item: 81542d3fdf52f8fa
  readBy: model-r01
  readOn: 2027-01-09
01-068:
  articles:
    6271/6: 3ed8756ef604d285
  sheet: 6c8c1dc828876fff
  solvedBy: [model-r01]
  item: c6cf48e62b9b7c4b
  readBy: model-s01
  readOn: 2027-01-09
01-069:
  articles:
    6271/7: dab594210878bbcb
  sheet: f704900bceeb367d
  solvedBy: [model-r01]
  item: 284b90668c2f5eb0
  readBy: model-r01
  readOn: 2027-01-09
01-d14:
  articles:
    2709/106: a936a597012417db
    6271/3: 8826155e36ce1356
  item: e9c132cbb72a3ca6
  readBy: model-01b
  readOn: 2027-01-08
01-d15:
  articles:
    2709/119: f02aae5eb83c8ff6
  item: 7bda7c8cac8dc532
  readBy: model-01b
  readOn: 2027-01-08
01-d16:
  articles:
    2709/119: f02aae5eb83c8ff6
  item: c414ae41622d7a70
  readBy: model-01b
  readOn: 2027-01-08
01-d17:
  articles:
    2709/119: f02aae5eb83c8ff6
  item: fd1ecf148c00cec4
  readBy: model-01b
  readOn: 2027-01-08
01-d18:
  articles:
    2709/105: 7b5e3f5697323a48
    2709/106: a936a597012417db
  item: f85d14f9437bcd2e
  readBy: model-01b
  readOn: 2027-01-08
01-d19:
  articles:
    2709/105: 7b5e3f5697323a48
    2709/106: a936a597012417db
  item: 2d4ecbc31bbe6709
  readBy: model-01b
  readOn: 2027-01-08
01-d20:
  articles:
    2709/105: 7b5e3f5697323a48
    2709/106: a936a597012417db
  item: 9c0584fa35786d61
  readBy: model-audit-a1
  readOn: 2027-01-09
01-q13:
  articles:
    2709/104: 71c1e7a649e336e0
    2709/13: a0e8c221f3113307
    2709/148: 9034fdb2757ef343
  item: a0edf9db1506746c
  readBy: model-01b
  readOn: 2027-01-08
01-q14:
  articles:
    2709/118: a452ae032195d233
  item: 489c7294f7b99f0d
  readBy: model-01b
  readOn: 2027-01-08
