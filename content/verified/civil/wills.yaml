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
    4721/502: 5538fea7f27e9c9d
    4721/539: e2d477fd595744b0
  sheet: cb45e5fd314d57e3
  solvedBy: [model-05a]
  item: 9dfab1e0381df5de
  readBy: model-05b
  readOn: 2027-01-08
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
