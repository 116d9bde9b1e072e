01-021:
  articles:
    2709/96: 3dda7baa4a04a09e
    2709/75: 10b63d95f1090a71
  sheet: 83734d4ea0f55d0d
  solvedBy: [model-01a]
  fault: The explanation states the decision quorum without its exception (special majorities in the Constitution), which the facts steer around.
01-022:
  articles:
    2709/88: c856e8e47845a7a7
    2709/161: e4c9739b59c66d63
  sheet: 9514b008eac4acfc
  solvedBy: [model-01a]
  item: 7b4f0a8f29fb2aec
  readBy: model-01a
  readOn: 2027-01-08
01-023:
  articles:
    2709/89: 6e6e70d9aa23bd2b
    2709/104: 71c1e7a649e336e0
  sheet: ec11460b345c873c
  solvedBy: [model-01a]
  item: 8354dbd17c302934
  readBy: model-01a
  readOn: 2027-01-08
01-024:
  articles:
    2709/83: e1a9eef79b5a3134
  sheet: 03620412837d2abd
  solvedBy: [model-01a]
  item: 1ebb0d45dc4c6d9a
  readBy: model-01a
  readOn: 2027-01-08
01-025:
  articles:
    2709/85: dd2fa5a6de03cbe0
    2709/84: 6397d52aaedacf98
  sheet: 4cbfffe289f3cf62
  solvedBy: [model-01a]
  fault: In the stem, "milletvekilliği istifası" reads as one noun phrase, so the following pronouns point to a resignation and the sentence misparses.
01-026:
  articles:
    2709/85: dd2fa5a6de03cbe0
    2709/84: 6397d52aaedacf98
  sheet: 7875acb0abd8c735
  solvedBy: [model-01a]
  item: c090bb50a1dcc531
  readBy: model-01a
  readOn: 2027-01-08
01-027:
  articles:
    2709/98: a01765f2949c283e
    2709/106: a936a597012417db
  sheet: 3f1ed09e2487c49a
  solvedBy: [model-01a]
  item: 411e449c4a871fcb
  readBy: model-01a
  readOn: 2027-01-08
01-028:
  articles:
    2709/161: e4c9739b59c66d63
  sheet: 5fb8b0f0fabc41f4
  solvedBy: [model-01a]
  item: 16bd3f3e91059389
  readBy: model-01a
  readOn: 2027-01-08
