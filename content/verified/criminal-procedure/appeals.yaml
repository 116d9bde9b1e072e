11-036:
  articles:
    5271/268: 0e8cdddb434791e4
  sheet: 50693bc3ec01d264
  solvedBy: [model-16a]
  item: bad902af727e83bb
  readBy: model-16a
  readOn: 2027-01-08
11-037:
  articles:
    5271/308: ad1eb6f195f30980
  sheet: cdc26bc5fa185cd2
  solvedBy: [model-16a]
  fault: In the stem, "ceza dairelerinin hukuka aykırı bulduğu beş kararını" reads as if the chambers, not the chief prosecutor, found the rulings unlawful. The law and the key are sound.
11-038:
  articles:
    5271/309: 3276243876e50f27
  sheet: 68bf1e306a71d10d
  solvedBy: [model-16a]
  item: f6ea6b106c1b12e6
  readBy: model-16a
  readOn: 2027-01-08
11-039:
  articles:
    5271/286: b2f29b99f1d28340
    5237/125: 6f459c3d915341d2
    5237/81: 8c577368ab7ffebf
  sheet: fca872141596d3bd
  solvedBy: [model-16a]
  item: c8f9e1c8ba4f343b
  readBy: model-16a
  readOn: 2027-01-08
