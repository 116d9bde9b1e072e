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
    6100/127: 1c89df321d8dcdc1
  sheet: 17af8f7d562e3857
  solvedBy: [model-11a]
  item: 41fc6b69c39baae4
  readBy: model-m4
  readOn: 2027-01-09
08-037:
  articles:
    6100/141: 87d2c97bea84103e
    6100/109: 4fa1dc7661b84b57
  amended:
    6100/109: 2026-07-16
  sheet: 08eef5b15bda8039
  solvedBy: [model-11b]
  item: 79d04325ddb1ab81
  readBy: model-m7
  readOn: 2027-01-09
08-038:
  articles:
    6100/140: e8a3ba146981de7e
    6100/139: 3bdd45f7cfa64784
    6100/90: dd729ab6ab00beb2
    6100/137: 2b83daa44609eeac
  sheet: 4976a01bd8bc5490
  solvedBy: [model-11a]
  item: 1957c42a0568dd05
  readBy: model-m4
  readOn: 2027-01-09
08-105:
  articles:
    6100/120: 65ad36ef61b2b40f
    6100/114: c50f1cb1e12e1c11
    6100/115: cea619b1a500b4dd
    6100/324: f72c5289cc9f6749
    6100/119: a1a4640a54fbb13f
  sheet: 5213e2df77565adf
  solvedBy: [model-r11]
  item: 8738e3a73c8642f0
  readBy: model-s11
  readOn: 2027-01-09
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
    6100/118: 240b34027195f372
    6100/400: bc93bd0425d63d66
    6100/127: 1c89df321d8dcdc1
  sheet: 02391d0144e21673
  solvedBy: [model-s11]
  item: baaf588059d57d10
  readBy: model-s11
  readOn: 2027-01-09
08-109:
  articles:
    6100/132: fc8d910a76e8617d
    6100/13: 97e2e75a8201d953
    6100/134: 0b98ee49d833e607
    492/6: 565d0a839e1d9844
  sheet: 9e4b2bf79f068685
  solvedBy: [model-r11]
  item: 2f9b2f88cfa54418
  readBy: model-s11
  readOn: 2027-01-09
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
    6100/117: 04617e3fb95a33f3
    6100/317: 007232eb19442d9e
  item: ce2549d765e9ace2
  readBy: model-audit-c5
  readOn: 2027-01-09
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
  item: f182e93fe70e5f96
  readBy: model-m4
  readOn: 2027-01-09
