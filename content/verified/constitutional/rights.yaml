01-011:
  articles:
    2709/15: 34968dddf14c6592
    2709/19: 9733d8ca7d5f21b2
    2709/18: dcc0b0abdb4c961e
  sheet: e93a8e35cc0ee145
  solvedBy: [model-01a]
  item: 8458646087eb625e
  readBy: model-01a
  readOn: 2027-01-08
01-012:
  articles:
    2709/23: c2714b1b11b17334
  sheet: 71aac76aad8970cd
  solvedBy: [model-01a]
  item: d0863d32e69f16a9
  readBy: model-01a
  readOn: 2027-01-08
01-013:
  articles:
    2709/19: 9733d8ca7d5f21b2
    5271/2: c56859b7bcedf368
  sheet: 9c1f284628ad55e4
  solvedBy: [model-01a]
  fault: The why of option E adds whatever travel time is needed, without the twelve-hour cap of CMK 91/1, which is uncited; the explanation does not say that custody past 24 hours needs an extension.
01-014:
  articles:
    2709/21: 70f94b992ba9f702
  sheet: c2a572bdabf3005f
  solvedBy: [model-01a]
  item: 498cb25cc8e82872
  readBy: model-01a
  readOn: 2027-01-08
01-015:
  articles:
    2709/13: a0e8c221f3113307
    2709/34: f0ff53bbccb4aab3
  sheet: c4c26076f33b0b49
  solvedBy: [model-01a]
  item: c6006f67e2b265bd
  readBy: model-01a
  readOn: 2027-01-08
01-016:
  articles:
    2709/35: b32aa2d8ccd6e4a7
    2709/42: d088fb488dd8e4b2
    2709/48: 788f2eded5285d2b
    2709/51: 9a3adb50f9dcc14e
    2709/57: ab33a32cd704d04d
  sheet: a63e1d93a0727373
  solvedBy: [model-01a]
  item: 9667d7610fc6178a
  readBy: model-01a
  readOn: 2027-01-08
