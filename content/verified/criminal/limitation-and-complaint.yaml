10-036:
  articles:
    5237/67: c7548ba33361fa61
    5237/66: 8dbb78950f1b5611
  sheet: 9637a5f370c9a677
  solvedBy: [model-15a]
  fault: Simple theft must go to mediation (CMK 253/1), which suspends limitation (253/21), so on these facts the period need not end in March 2025. The offence should lie outside mediation.
10-037:
  articles:
    5237/73: 80b01efd5d83168a
  sheet: eb61377783c39cbd
  solvedBy: [model-15a]
  item: 1a92885e06d855b7
  readBy: model-15a
  readOn: 2027-01-08
10-038:
  articles:
    5237/75: d9f1208192333854
    5237/73: 80b01efd5d83168a
    5271/253: d48f3d241f00f1e3
    5237/125: 6f459c3d915341d2
  sheet: 52442082eee60d0f
  solvedBy: [model-15a]
  item: f37f58c53888a3f1
  readBy: model-15a
  readOn: 2027-01-08
