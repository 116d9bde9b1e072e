05-053:
  articles:
    4721/502: 5538fea7f27e9c9d
    4721/503: 55c32d436a1c7a3e
    4721/12: 75d0f3bed3a0cf3a
  sheet: 5f24ed51bc83883c
  solvedBy: [model-e2]
  item: eeee1ed1e8cb01a3
  readBy: model-e2
  readOn: 2027-01-08
05-054:
  articles:
    4721/536: e927b7c9296d0b76
    1512/76: a690747500da9eff
    4721/14: 018d16685653a25d
  sheet: cb45e5fd314d57e3
  solvedBy: [model-05a]
  item: 568fca1498ba5463
  readBy: model-m2
  readOn: 2027-01-09
05-055:
  articles:
    4721/538: 57361b34af894a02
    4721/544: 047cb24e212a301f
    4721/542: 9cd33a3efc0958c8
  sheet: 38e9ea1d1955c1f2
  solvedBy: [model-e2]
  item: 61e5b38e14fd05f8
  readBy: model-e2
  readOn: 2027-01-08
05-056:
  articles:
    4721/557: 9f2d3f2f02f02995
    4721/560: 9ed9369a491fe0f0
  sheet: eb63056967eb913b
  solvedBy: [model-05a]
  item: 3cafd214857297a3
  readBy: model-05a
  readOn: 2027-01-08
05-057:
  articles:
    4721/528: 665d02fe17f14f16
    4721/495: 2a4fd6db83dd6bac
  sheet: 03f8735efdeb3a8f
  solvedBy: [model-05a]
  item: 2b4c0004c0d61349
  readBy: model-05b
  readOn: 2027-01-08
05-058:
  articles:
    4721/535: 34dd2dcfd4589350
    4721/534: 57afd9072118dfae
    4721/539: e2d477fd595744b0
  sheet: 67f8fdb52f1c7df4
  solvedBy: [model-e2]
  item: 01957ab4258df5aa
  readBy: model-e2
  readOn: 2027-01-08
05-142:
  articles:
    4721/541: 5ae1f5730387776d
  sheet: 559b4a81c626f602
  solvedBy: [model-r05]
  item: d4b79f99d24aa1b1
  readBy: model-r05
  readOn: 2027-01-09
05-143:
  articles:
    4721/517: 2947bae8dd1ee59a
    4721/516: 3d4fcfc402a9edeb
  sheet: 6e119b0162b3e79c
  solvedBy: [model-r05]
  item: 9d79536c424f9676
  readBy: model-r05
  readOn: 2027-01-09
05-144:
  articles:
    4721/515: e6a238f668affa31
    4721/557: 9f2d3f2f02f02995
  sheet: c93971e4530b8540
  solvedBy: [model-audit-b2]
  item: c6cb37096ddcf1ee
  readBy: model-audit-b2
  readOn: 2027-01-09
05-145:
  articles:
    4721/525: fd705c37e55c998b
    4721/522: 2616fb2aabeba9b0
    4721/521: 52685f24f73a20e0
  sheet: 57888a957c932b86
  solvedBy: [model-audit-b2]
  item: 8acd658b91ecbe44
  readBy: model-audit-b2
  readOn: 2027-01-09
05-146:
  articles:
    4721/546: 2e1a694b1afbed30
    4721/510: c7c8c8d0afb0312b
    4721/527: 71d48d8c0ff8e04a
    4721/548: 213cd7e2de1f79b4
  sheet: 980053f04744cff5
  solvedBy: [model-r05]
  item: 8eefd4bcaaa9b8f2
  readBy: model-r05
  readOn: 2027-01-09
05-147:
  articles:
    4721/558: 487fbbcb590752fb
    4721/536: e927b7c9296d0b76
  sheet: 34cf41c59d9f4265
  solvedBy: [model-r05]
  item: 11cd2dacc3bb95ea
  readBy: model-r05
  readOn: 2027-01-09
05-d27:
  articles:
    4721/559: baabf20187b2e5f0
  item: d7acd01c9b546557
  readBy: model-c2
  readOn: 2027-01-08
05-d28:
  articles:
    4721/541: 5ae1f5730387776d
  item: f1273c97eff02685
  readBy: model-audit-a2
  readOn: 2027-01-09
05-d29:
  articles:
    4721/504: c5a97e0d973aac74
    4721/559: baabf20187b2e5f0
  item: 859c167ae341ed54
  readBy: model-05b
  readOn: 2027-01-08
05-q21:
  articles:
    4721/502: 5538fea7f27e9c9d
    4721/532: 908eafbcc4ba466f
    4721/536: e927b7c9296d0b76
    4721/538: 57361b34af894a02
    4721/539: e2d477fd595744b0
    4721/541: 5ae1f5730387776d
    4721/542: 9cd33a3efc0958c8
  item: e09c3191a91d24cf
  readBy: model-05b
  readOn: 2027-01-08
05-q22:
  articles:
    4721/557: 9f2d3f2f02f02995
    4721/558: 487fbbcb590752fb
    4721/559: baabf20187b2e5f0
  item: b03e9157a20b21df
  readBy: model-05b
  readOn: 2027-01-08
