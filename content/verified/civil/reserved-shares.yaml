05-059:
  articles:
    4721/506: 48ab7b65febb988d
    4721/505: e077e048cad38390
    4721/499: 7e6e0a4268635d74
    4721/496: 8cadecfe347ad0ea
  sheet: 5ec1f513dc92f379
  solvedBy: [model-05a]
  item: 4d9f8e1103eacd8c
  readBy: model-05a
  readOn: 2027-01-08
05-060:
  articles:
    4721/512: 991286c3f46630c8
    4721/506: 48ab7b65febb988d
    4721/499: 7e6e0a4268635d74
    4721/495: 2a4fd6db83dd6bac
  sheet: 0b717930f1860240
  solvedBy: [model-05a]
  item: 9b9ee3fe482d4a6a
  readBy: model-05a
  readOn: 2027-01-08
05-061:
  articles:
    4721/570: 3f79eee691b57d81
    4721/565: 4df7bd36f7914dd5
    4721/508: 994338794dea80f4
    4721/506: 48ab7b65febb988d
  sheet: 6dc0ca3c3e83d2ef
  solvedBy: [model-audit-a2]
  item: 3bcfd359de5a15cd
  readBy: model-audit-a2
  readOn: 2027-01-09
05-148:
  articles:
    4721/507: f5c612f96b3581fc
    4721/509: a7fdc32ba0965420
    4721/506: 48ab7b65febb988d
    4721/505: e077e048cad38390
  sheet: a36b7409727df2ef
  solvedBy: [model-r05]
  item: 7c49e320cc619653
  readBy: model-r05
  readOn: 2027-01-09
05-149:
  articles:
    4721/511: 8655137dce4e4238
    4721/510: c7c8c8d0afb0312b
    4721/506: 48ab7b65febb988d
    4721/495: 2a4fd6db83dd6bac
    4721/560: 9ed9369a491fe0f0
  sheet: 599136c1dbbfbb83
  solvedBy: [model-r05]
  item: 25ee895dfa51b2d5
  readBy: model-s05
  readOn: 2027-01-09
05-150:
  articles:
    4721/571: 6c77862a2688c04e
    4721/557: 9f2d3f2f02f02995
  sheet: 248ae8a214be6acd
  solvedBy: [model-audit-c2]
  item: a6c5627d3a5dab8f
  readBy: model-audit-c2
  readOn: 2027-01-09
05-d30:
  articles:
    4721/571: 6c77862a2688c04e
  item: af0f848b20671920
  readBy: model-audit-a2
  readOn: 2027-01-09
05-d31:
  articles:
    4721/565: 4df7bd36f7914dd5
  item: 01f915898b708deb
  readBy: model-05b
  readOn: 2027-01-08
05-q23:
  articles:
    4721/505: e077e048cad38390
    4721/506: 48ab7b65febb988d
    4721/560: 9ed9369a491fe0f0
    4721/570: 3f79eee691b57d81
    4721/571: 6c77862a2688c04e
  item: fbb2cf66644d7d6e
  readBy: model-05b
  readOn: 2027-01-08
05-q24:
  articles:
    4721/510: c7c8c8d0afb0312b
    4721/511: 8655137dce4e4238
    4721/512: 991286c3f46630c8
  item: 3aea16531a29df27
  readBy: model-05b
  readOn: 2027-01-08
