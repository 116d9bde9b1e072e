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
  item: 8f63085ce690cb3f
  readBy: model-03a
  readOn: 2027-01-08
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
