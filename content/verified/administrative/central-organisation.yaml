03-005:
  articles:
    5442/2: afff9c07bd962506
  sheet: 4999f992649f16cf
  solvedBy: [model-03b]
  item: 7ad0ee430fe4865c
  readBy: model-03b
  readOn: 2027-01-08
03-006:
  articles:
    5442/9: 582eded8353c8871
    5442/4: 69fc10c6aace319c
  sheet: efd8188b6c9a7b53
  solvedBy: [model-03a]
  item: 4066f759b64f80c2
  readBy: model-03a
  readOn: 2027-01-08
03-007:
  articles:
    2709/135: eb4061644c127683
    2709/127: 5c5014cd6f5ecf45
  sheet: cc65ef3c45e7c85e
  solvedBy: [model-e1]
  item: e550cec6366cd2f9
  readBy: model-e1
  readOn: 2027-01-08
03-042:
  articles:
    2709/130: d20238362941e8f1
    2709/123: 6297a9b4c7578d58
  sheet: 0804cb1efbd16edc
  solvedBy: [model-audit-b1]
  item: 8f9be43ae769355c
  readBy: model-audit-b1
  readOn: 2027-01-09
03-043:
  articles:
    5442/31: f23517718ce25d50
    5442/32: b06c05564381693f
    5442/28: 1bae83c260c095c9
  sheet: 78263f604e768eb4
  solvedBy: [model-r03]
  item: e99aab992bb893a3
  readBy: model-s03
  readOn: 2027-01-09
03-044:
  articles:
    2709/136: fd725a4108b79c29
    2709/134: f2e8aefa887d2b3f
    2709/133: 7b9a607a113119b2
    2709/130: d20238362941e8f1
    2709/135: eb4061644c127683
  sheet: d51fb0118cb7ae7f
  solvedBy: [model-r03]
  item: c1a31138222af01c
  readBy: model-r03
  readOn: 2027-01-09
03-q03:
  articles:
    5442/9: 582eded8353c8871
    5442/4: 69fc10c6aace319c
    5442/27: 094aee35ca31c9f7
    5442/31: f23517718ce25d50
    2709/126: fdd3651b1d8e149f
  item: 8e18a56cd65f8e87
  readBy: model-03b
  readOn: 2027-01-08
03-q04:
  articles:
    2709/135: eb4061644c127683
  item: 46d1cbd4006213b3
  readBy: model-c1
  readOn: 2027-01-08
