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
  sheet: 08eef5b15bda8039
  solvedBy: [model-11b]
  item: 1f76f09577b41b50
  readBy: model-11b
  readOn: 2027-01-08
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
08-105:
  articles:
    6100/120: 65ad36ef61b2b40f
    6100/114: c50f1cb1e12e1c11
    6100/115: cea619b1a500b4dd
    6100/324: f72c5289cc9f6749
    6100/119: a1a4640a54fbb13f
  sheet: 5213e2df77565adf
  solvedBy: [model-r11]
  fault: 'misleading: a why says deemed waiver of evidence is peculiar to the evidence advance; HMK 140/5 attaches it to unfiled documents too.'
08-106:
  articles:
    6100/128: f73a945e0b4f5ebd
    6100/130: b7dd500f771803c5
  sheet: a001a89bfece6437
  solvedBy: [model-r11]
  item: c769621f315530b2
  readBy: model-r11
  readOn: 2027-01-09
08-107:
  articles:
    6100/130: b7dd500f771803c5
    6100/129: 663b4cf353a55b13
    6100/19: 5ac61c293e9408a3
    6100/128: f73a945e0b4f5ebd
  sheet: 48271a929fffcee2
  solvedBy: [model-r11]
  item: 66b9ec47552253f1
  readBy: model-r11
  readOn: 2027-01-09
08-108:
  articles:
    6100/131: f9ca4343c887f342
    6100/116: da060949cdbf71d0
    6100/114: c50f1cb1e12e1c11
    6100/115: cea619b1a500b4dd
  sheet: fec25de960c1b254
  solvedBy: [model-r11]
  fault: 'duplicate: same facts and point as 08-029 (an answer pleading only payment, then a later petition mixing a first objection with a condition of action); its rule alone gives this key.'
08-109:
  articles:
    6100/132: fc8d910a76e8617d
    6100/13: 97e2e75a8201d953
    6100/134: 0b98ee49d833e607
    6100/135: 23ed5391c5074ab2
    6100/120: 65ad36ef61b2b40f
  sheet: 9e4b2bf79f068685
  solvedBy: [model-r11]
  fault: 'citation: the fee on a counterclaim is derived from HMK 135 and 120, though Harçlar K. 6/1 decides it expressly and is uncited.'
08-110:
  articles:
    6100/136: 5d33f7ebcf4296e7
    6100/92: f1eafc8ec71a2a90
  sheet: fa1fe5b39bdd70e2
  solvedBy: [model-r11]
  item: bad14d8b18539666
  readBy: model-r11
  readOn: 2027-01-09
08-d10:
  articles:
    6100/119: a1a4640a54fbb13f
    6100/91: c39b9906376eedbe
  item: 1605328c133d61f7
  readBy: model-11b
  readOn: 2027-01-08
08-d11:
  articles:
    6100/127: 1c89df321d8dcdc1
    6100/128: f73a945e0b4f5ebd
    6100/117: 04617e3fb95a33f3
  item: 9ed7265f80307ee0
  readBy: model-11b
  readOn: 2027-01-08
08-d12:
  articles:
    6100/127: 1c89df321d8dcdc1
  item: 845c2860158aa709
  readBy: model-11b
  readOn: 2027-01-08
08-d13:
  articles:
    6100/136: 5d33f7ebcf4296e7
    6100/141: 87d2c97bea84103e
    6100/317: 007232eb19442d9e
  item: ed2c735eee900aca
  readBy: model-11b
  readOn: 2027-01-08
08-d14:
  articles:
    6100/139: 3bdd45f7cfa64784
    6100/140: e8a3ba146981de7e
  item: 024437cdfac70ff4
  readBy: model-11b
  readOn: 2027-01-08
08-q15:
  articles:
    6100/132: fc8d910a76e8617d
    6100/133: add239bdef974b40
    6100/134: 0b98ee49d833e607
    6100/13: 97e2e75a8201d953
  item: d88c722cdaa61d1b
  readBy: model-11b
  readOn: 2027-01-08
08-q16:
  articles:
    6100/137: 2b83daa44609eeac
    6100/138: 16c013f188587757
    6100/139: 3bdd45f7cfa64784
    6100/140: e8a3ba146981de7e
    6100/142: 78d7f5295f0921ea
  item: 17dc43cf327a0be1
  readBy: model-11b
  readOn: 2027-01-08
