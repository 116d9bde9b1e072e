09-021:
  articles:
    2004/106: e4d15038464593e5
    2004/110: 5eaf35c00e377897
  sheet: 46958d55a083c660
  solvedBy: [model-13a]
  item: d7809c07a29333d6
  readBy: model-13a
  readOn: 2027-01-08
09-022:
  articles:
    2004/115: d41093c4dffdb77a
    2004/129: ffeb69d3f61eefc2
  sheet: dac58a67fa502aa1
  solvedBy: [model-13a]
  item: 08df61e9e9566fc4
  readBy: model-13a
  readOn: 2027-01-08
09-023:
  articles:
    2004/134: 1bc4d47e2b309c4f
  sheet: e7a3b9d9610925fb
  solvedBy: [model-13a]
  item: 49e9396fb4c3951f
  readBy: model-13a
  readOn: 2027-01-08
