18-011:
  articles:
    unclos/77: 77849e3258c89e5b
    unclos/76: 95653255f5fc4c9b
    unclos/87: 9b99c4b0ba3d896d
  sheet: 77e3f826d894f540
  solvedBy: [model-23a]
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
  solvedBy: [model-23a]
  item: 697bb698a0419a41
  readBy: model-23a
  readOn: 2027-01-08
18-014:
  articles:
    unclos/18: 12e10808ada5e645
    unclos/19: 37fc0553e4af7aad
  sheet: 53415b9caa4b44d5
  solvedBy: [model-23a]
  item: c6d8fb158fd39560
  readBy: model-23a
  readOn: 2027-01-08
