06-059:
  articles:
    6098/346: 5c9649f661b0d2eb
    6098/342: f2a5ac4f0fc13d0f
    6098/314: ad3c3e5dd39d138b
    6098/341: 5f40eae281927910
    6098/322: d8a1c07aef550d23
  sheet: 083a9a7a9e6fbcd4
  solvedBy: [model-08a]
  item: d59a500354e37c05
  readBy: model-08a
  readOn: 2027-01-08
06-060:
  articles:
    6098/332: 782fdbc7a20132f1
    6098/347: e5fc7df397d54783
    6098/329: 9e7ae146d9bbdc8f
  sheet: 1cb74adadef20afa
  solvedBy: [model-e2]
  item: 112c8c3ce1cc9096
  readBy: model-m3
  readOn: 2027-01-09
06-061:
  articles:
    6098/355: 838c27c8e6afd6e3
    6098/342: f2a5ac4f0fc13d0f
  sheet: e0d0f465e3a4cc29
  solvedBy: [model-08a]
  item: b23b4288abee6513
  readBy: model-08a
  readOn: 2027-01-08
06-062:
  articles:
    6098/347: e5fc7df397d54783
    6098/329: 9e7ae146d9bbdc8f
  sheet: 5eb0bd51bc3b8b62
  solvedBy: [model-08a]
  item: 01f6ddbc9281917f
  readBy: model-08b
  readOn: 2027-01-08
06-063:
  articles:
    6098/351: 8a1577cf793765f8
    6098/310: 16ef484880718b9e
    6098/347: e5fc7df397d54783
  sheet: 78e832621bc8df14
  solvedBy: [model-audit-a2]
  item: f2a61461817cbf2c
  readBy: model-m3
  readOn: 2027-01-09
06-064:
  articles:
    6098/352: 7b379b2549b3c686
    6098/315: 9d8c4a6b90fde5bd
  sheet: b0f4ad9d500dbed1
  solvedBy: [model-08a]
  item: ae22b3f39f74ef3c
  readBy: model-m3
  readOn: 2027-01-09
06-065:
  articles:
    6098/344: 23cd5649ea7ce356
    6098/345: eae87ca621592043
  sheet: 4bde8e66505b81b1
  solvedBy: [model-08a]
  item: 49d680d03b8d24da
  readBy: model-m3
  readOn: 2027-01-09
06-130:
  articles:
    6098/353: 545c8b1b18a86388
    6098/350: bf365e4694ce25f9
    6098/351: 8a1577cf793765f8
  sheet: 7376caf83c03ed2b
  solvedBy: [model-s08]
  item: 3020e04a9fec64ed
  readBy: model-s08
  readOn: 2027-01-09
06-131:
  articles:
    6098/328: adc1c381f53847e2
    6098/329: 9e7ae146d9bbdc8f
  sheet: d57cf9c39ca233e5
  solvedBy: [model-r08]
  item: 565cefa881107655
  readBy: model-r08
  readOn: 2027-01-09
06-132:
  articles:
    6098/316: 1ae9ee317b580bac
  sheet: c328f85bb6c3ca85
  solvedBy: [model-r08]
  item: 23dd194295d90113
  readBy: model-r08
  readOn: 2027-01-09
06-133:
  articles:
    6098/323: f8c1756ef03c86f7
  sheet: 1bd7b433e93cddb9
  solvedBy: [model-r08]
  item: 12ffca37f9f6b179
  readBy: model-r08
  readOn: 2027-01-09
06-134:
  articles:
    6098/325: 2c603faa225f025e
  sheet: 4e8925946ac153b1
  solvedBy: [model-r08]
  item: 8dadb5fd353f8ba1
  readBy: model-r08
  readOn: 2027-01-09
06-135:
  articles:
    6098/349: d375b7eafe95beb9
    6098/348: cac46b849ee259ab
    4721/194: 0e16ddff9636c141
  sheet: bf91a2ec82db2fdc
  solvedBy: [model-r08]
  item: 22aaf732b4a449ec
  readBy: model-r08
  readOn: 2027-01-09
06-d22:
  articles:
    6098/315: 9d8c4a6b90fde5bd
  item: d36bd8f35de6f5aa
  readBy: model-audit-c3
  readOn: 2027-01-09
06-d23:
  articles:
    6098/347: e5fc7df397d54783
    6098/348: cac46b849ee259ab
  item: eeb4a3e71007e87e
  readBy: model-08b
  readOn: 2027-01-08
06-d24:
  articles:
    6098/347: e5fc7df397d54783
    6098/348: cac46b849ee259ab
  item: db876611b6e114cb
  readBy: model-c1
  readOn: 2027-01-08
06-d25:
  articles:
    6098/329: 9e7ae146d9bbdc8f
    6098/328: adc1c381f53847e2
    6098/347: e5fc7df397d54783
  item: 512480df9d3d3688
  readBy: model-08b
  readOn: 2027-01-08
06-d26:
  articles:
    6098/345: eae87ca621592043
  item: 62fea8fe1345b452
  readBy: model-08b
  readOn: 2027-01-08
06-d27:
  articles:
    6098/350: bf365e4694ce25f9
    6098/353: 545c8b1b18a86388
  item: 4178d369941a24e9
  readBy: model-08b
  readOn: 2027-01-08
06-d28:
  articles:
    6098/351: 8a1577cf793765f8
  item: 2b19f74bbdd5b70e
  readBy: model-08b
  readOn: 2027-01-08
06-d29:
  articles:
    6098/352: 7b379b2549b3c686
  item: 3285abdabaff19d9
  readBy: model-c1
  readOn: 2027-01-08
06-d30:
  articles:
    6098/355: 838c27c8e6afd6e3
  item: 7bc4fe2dbe7b5a60
  readBy: model-08b
  readOn: 2027-01-08
06-q25:
  articles:
    6098/342: f2a5ac4f0fc13d0f
    6098/344: 23cd5649ea7ce356
    6098/345: eae87ca621592043
    6098/346: 5c9649f661b0d2eb
  item: 132b01060070307c
  readBy: model-c1
  readOn: 2027-01-08
06-q26:
  articles:
    6098/350: bf365e4694ce25f9
    6098/352: 7b379b2549b3c686
    6098/354: 457d295898e1ec9a
    6325/18/B: 6ab5f05d2e152b78
  amended:
    6325/18/B: 2024-11-07
  item: 252ce36efca596fd
  readBy: model-m7
  readOn: 2027-01-09
