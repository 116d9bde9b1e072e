18-011:
  articles:
    unclos/77: 77849e3258c89e5b
    unclos/76: 95653255f5fc4c9b
    unclos/87: 9b99c4b0ba3d896d
  sheet: 77e3f826d894f540
  solvedBy: [model-23a, model-23b]
  item: b2714e2cc62c5bbf
  readBy: model-23a
  readOn: 2027-01-08
18-012:
  articles:
    unclos/111: 2880795d3bbb7b75
    unclos/33: 7e8010152ab91828
  sheet: f456112304a190e2
  solvedBy: [model-23a]
  item: f6cd62d61797b8a8
  readBy: model-23a
  readOn: 2027-01-08
18-013:
  sheet: bfb48c598463132a
  solvedBy: [model-audit-c2, model-m9]
  item: 697bb698a0419a41
  readBy: model-audit-c2
  readOn: 2027-01-09
18-014:
  articles:
    unclos/18: 12e10808ada5e645
    unclos/19: 37fc0553e4af7aad
  sheet: 53415b9caa4b44d5
  solvedBy: [model-23a]
  item: c6d8fb158fd39560
  readBy: model-23a
  readOn: 2027-01-08
18-030:
  articles:
    unclos/58: e1845186e3865398
    unclos/79: f51a36e5dcdcfb4a
    unclos/56: d6bc7d1446f9a78a
    unclos/60: 6931c29794c37a55
    unclos/246: 795c11446056159f
  sheet: 8763b476b0d0ef32
  solvedBy: [model-r19]
  item: 66f60b0389ccff1f
  readBy: model-s19
  readOn: 2027-01-09
18-031:
  articles:
    unclos/38: f325c15429e9e52e
    unclos/37: d0615269a466b90d
    unclos/44: be195c75c73a771f
  sheet: c0258a7ff7ccd26c
  solvedBy: [model-audit-b4]
  item: 3985e55b69586430
  readBy: model-audit-b4
  readOn: 2027-01-09
18-032:
  articles:
    2674/1: 9a2c8b3611a1c8e3
    2674/3: c3f7c965f7cdaecf
    2674/4: 8877b4a62c454303
  sheet: 31fea761d3171b67
  solvedBy: [model-r19]
  item: f6ae4bc62e2de736
  readBy: model-r19
  readOn: 2027-01-09
18-q05:
  articles:
    unclos/2: 2f9dc98f0b749db6
    unclos/3: 418eb14670bb2ffc
    unclos/17: cfee31edda346e41
    unclos/33: 7e8010152ab91828
    unclos/56: d6bc7d1446f9a78a
    unclos/57: 92cf51345adab035
    unclos/76: 95653255f5fc4c9b
    unclos/77: 77849e3258c89e5b
    2674/1: 9a2c8b3611a1c8e3
  item: e1c883f54ea5b3b2
  readBy: model-23b
  readOn: 2027-01-08
18-q06:
  item: c7b2296db06d63e6
  readBy: model-23b
  readOn: 2027-01-08
