08-033:
  articles:
    6100/119: a1a4640a54fbb13f
    6100/94: 047a21b4a8e8b6fd
  sheet: a86067a6876ee2f2
  solvedBy: [model-11a]
  item: 8335f87a054b6571
  readBy: model-11a
  readOn: 2027-01-08
08-034:
  articles:
    6100/127: 1c89df321d8dcdc1
    6100/92: f1eafc8ec71a2a90
    6100/317: 007232eb19442d9e
  sheet: 2d289141cd9e9506
  solvedBy: [model-11a]
  item: 4a07e3dbc7fff7b6
  readBy: model-11a
  readOn: 2027-01-08
08-035:
  articles:
    6100/123: 612f17c2116facc9
    6100/307: e79b0a7f0f757e34
  sheet: 16d92794804f5e66
  solvedBy: [model-11a]
  item: 0710b9f07ecef9e5
  readBy: model-11a
  readOn: 2027-01-08
08-036:
  articles:
    6100/133: add239bdef974b40
  sheet: 17af8f7d562e3857
  solvedBy: [model-11a]
  item: 4a529fb32fe35b66
  readBy: model-11a
  readOn: 2027-01-08
08-037:
  articles:
    6100/141: 87d2c97bea84103e
    6100/109: 4fa1dc7661b84b57
  sheet: 518e5eddccea53e6
  solvedBy: [model-11a]
  fault: The new fact is that the debt is not yet due. Under the unifying ruling of 18.02.2022 (2019/5, 2022/1) that is lack of legal interest, a condition of action that can be raised at any time (HMK 115/1), so the key is unsafe on these facts.
08-038:
  articles:
    6100/140: e8a3ba146981de7e
    6100/139: 3bdd45f7cfa64784
    6100/90: dd729ab6ab00beb2
    6100/137: 2b83daa44609eeac
  sheet: 4976a01bd8bc5490
  solvedBy: [model-11a]
  item: 06e045c26bf6a016
  readBy: model-11a
  readOn: 2027-01-08
