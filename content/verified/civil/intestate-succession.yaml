05-048:
  articles:
    4721/495: 2a4fd6db83dd6bac
    4721/499: 7e6e0a4268635d74
    4721/498: 988520c5309dc4e5
  sheet: f2836debc78ed49b
  solvedBy: [model-05a]
  item: a35847f6b122d2b4
  readBy: model-05a
  readOn: 2027-01-08
05-049:
  articles:
    4721/496: 8cadecfe347ad0ea
    4721/499: 7e6e0a4268635d74
  sheet: eb98a5fcec946561
  solvedBy: [model-audit-a2]
  item: f9cc2b40c51f8a85
  readBy: model-m2
  readOn: 2027-01-09
05-050:
  articles:
    4721/497: c833956e793c9245
    4721/499: 7e6e0a4268635d74
  sheet: 4484129e4c3657f1
  solvedBy: [model-05a]
  item: bb9b503c847909d4
  readBy: model-m2
  readOn: 2027-01-09
05-051:
  articles:
    4721/500: c951e81268f17008
    4721/495: 2a4fd6db83dd6bac
    4721/496: 8cadecfe347ad0ea
  sheet: 1fe569eec39170f0
  solvedBy: [model-05a]
  item: df8cdb2223326845
  readBy: model-05a
  readOn: 2027-01-08
05-052:
  articles:
    4721/501: 72be35534aa6175c
    4721/497: c833956e793c9245
    4721/499: 7e6e0a4268635d74
    4721/500: c951e81268f17008
  sheet: 7258fe98a6ccafc9
  solvedBy: [model-audit-c2]
  item: 0cc8d9b9ad41bbe3
  readBy: model-audit-c2
  readOn: 2027-01-09
05-138:
  articles:
    4721/499: 7e6e0a4268635d74
    4721/495: 2a4fd6db83dd6bac
    4721/496: 8cadecfe347ad0ea
    4721/497: c833956e793c9245
  sheet: b25e88b4c5e5caad
  solvedBy: [model-r05]
  item: 9afd273af049c9a6
  readBy: model-s05
  readOn: 2027-01-09
05-139:
  articles:
    4721/498: 988520c5309dc4e5
    4721/495: 2a4fd6db83dd6bac
  sheet: 50646d397ec57587
  solvedBy: [model-r05]
  item: 18d59f479a927e57
  readBy: model-r05
  readOn: 2027-01-09
05-140:
  articles:
    4721/496: 8cadecfe347ad0ea
    4721/499: 7e6e0a4268635d74
    4721/497: c833956e793c9245
  sheet: 2ee91137780bf95f
  solvedBy: [model-r05]
  item: 94aea1c48a69aa93
  readBy: model-s05
  readOn: 2027-01-09
05-141:
  articles:
    4721/497: c833956e793c9245
  sheet: 10fb7a495111a591
  solvedBy: [model-r05]
  item: f74853b4b2d158df
  readBy: model-m2
  readOn: 2027-01-09
05-q19:
  articles:
    4721/495: 2a4fd6db83dd6bac
    4721/496: 8cadecfe347ad0ea
    4721/497: c833956e793c9245
    4721/498: 988520c5309dc4e5
    4721/499: 7e6e0a4268635d74
    4721/500: c951e81268f17008
    4721/501: 72be35534aa6175c
  item: 56c39b61a28a24ff
  readBy: model-05b
  readOn: 2027-01-08
05-q20:
  articles:
    4721/499: 7e6e0a4268635d74
    4721/580: f7dd1145c25b654d
    4721/181: 41b75ccb4699ca72
    4721/613: ad4e6966a39e4715
  item: 8f0787fd717478fb
  readBy: model-05b
  readOn: 2027-01-08
