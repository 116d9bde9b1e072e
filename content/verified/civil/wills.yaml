05-053:
  articles:
    4721/502: 5538fea7f27e9c9d
    4721/503: 55c32d436a1c7a3e
  sheet: 9ad10a0c25c81db0
  solvedBy: [model-05a]
  item: b22478a75097e44d
  readBy: model-05a
  readOn: 2027-01-08
05-054:
  articles:
    4721/536: e927b7c9296d0b76
    1512/76: a690747500da9eff
    4721/14: 018d16685653a25d
    4721/539: e2d477fd595744b0
  sheet: cb45e5fd314d57e3
  solvedBy: [model-05a]
  fault: The why of option D says that being fifteen suffices for a will; TMK 502 also requires discernment, and is not cited.
05-055:
  articles:
    4721/538: 57361b34af894a02
    4721/544: 047cb24e212a301f
    4721/542: 9cd33a3efc0958c8
  sheet: 8e8c04928677d439
  solvedBy: [model-05a]
  item: 03f1c8f01d848462
  readBy: model-05a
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
  fault: The why of option A reads as if the consideration were given to the descendants ("altsoya karşılık sağlanmışsa"), and omits the contrary-agreement exception of TMK 528/3.
05-058:
  articles:
    4721/535: 34dd2dcfd4589350
    4721/534: 57afd9072118dfae
    4721/539: e2d477fd595744b0
  sheet: 13d9b50b06944587
  solvedBy: [model-05a]
  item: f8beea2fab5f7912
  readBy: model-05a
  readOn: 2027-01-08
