03-036:
  articles:
    6328/17: 950efea34c74e440
  sheet: 5a22d9b71d626722
  solvedBy: [model-03a]
  item: fdc08551153ba1d0
  readBy: model-03a
  readOn: 2027-01-08
03-037:
  articles:
    6328/21: c3ee5c4923451da5
    6328/17: 950efea34c74e440
    2577/11: ba517e8874888b78
    2577/7: 9e0151d649d9c94f
  sheet: 4b96bb40b922fc1f
  solvedBy: [model-03a]
  item: 661bd12b9d96ae7c
  readBy: model-m1
  readOn: 2027-01-09
03-038:
  articles:
    4982/8: 2da3be3933194e26
    4982/7: 7c8afc7ed328d5cf
    4982/9: 7acee77df5a03dbb
    4982/23: f396a89f17333616
  sheet: f79e74b9452acf88
  solvedBy: [model-03a]
  item: dddda807d6251e0b
  readBy: model-03a
  readOn: 2027-01-08
03-071:
  articles:
    6328/5: 4c51afb6abfc6570
    6328/3: 4125a5155ece751b
  sheet: cb82201877971a78
  solvedBy: [model-s03]
  item: 75d4630c6be56330
  readBy: model-s03
  readOn: 2027-01-09
03-072:
  articles:
    4982/13: de80f63237fb9801
    2577/7: 9e0151d649d9c94f
  sheet: 7cf322fae2e81488
  solvedBy: [model-r03]
  item: 308b371c3d1369c1
  readBy: model-r03
  readOn: 2027-01-09
03-d16:
  articles:
    6328/17: 950efea34c74e440
    2577/11: ba517e8874888b78
  item: a716a362bd2d7d1d
  readBy: model-03b
  readOn: 2027-01-08
03-d17:
  articles:
    4982/11: 778b634ddc9a34fa
  item: f09afecfcc44a754
  readBy: model-03b
  readOn: 2027-01-08
03-d18:
  articles:
    4982/13: de80f63237fb9801
  item: a69e5d67d9294f9d
  readBy: model-03b
  readOn: 2027-01-08
03-d19:
  articles:
    3071/7: 1f286212cd1fc512
    3071/8: 8d9906968136fa4b
  item: 7523cbe22eda36e9
  readBy: model-03b
  readOn: 2027-01-08
03-q17:
  articles:
    6328/17: 950efea34c74e440
    6328/4: 741baf2978848663
    6328/5: 4c51afb6abfc6570
    6328/20: 0f2bd4e06f779aa2
    6328/21: c3ee5c4923451da5
  item: 64cb50b496579ad2
  readBy: model-03b
  readOn: 2027-01-08
03-q18:
  articles:
    4982/4: bcd4d62e6053ba44
    4982/2: 828b3125ad60c831
    4982/7: 7c8afc7ed328d5cf
    4982/8: 2da3be3933194e26
    4982/9: 7acee77df5a03dbb
    4982/11: 778b634ddc9a34fa
    4982/13: de80f63237fb9801
    4982/14: c8f28e9a722a8986
  item: 6119cb3804a3ae50
  readBy: model-03b
  readOn: 2027-01-08
