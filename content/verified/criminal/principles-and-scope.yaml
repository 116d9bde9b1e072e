10-001:
  articles:
    2709/104: 71c1e7a649e336e0
    2709/38: 338e32107cfe724f
    5237/2: 241115832ad41a0e
  sheet: cd8fa9ce1fea9f03
  solvedBy: [model-audit-a5]
  item: 28c8d1c5501b1a4d
  readBy: model-m5
  readOn: 2027-01-09
10-002:
  articles:
    5237/7: f0e3de804e3ce19a
  sheet: 22996f53461184a7
  solvedBy: [model-14a]
  item: 7bcd5a17c0a45b2b
  readBy: model-14a
  readOn: 2027-01-08
10-003:
  articles:
    5237/12: be01cf6b6f8398b7
    5237/19: 40247b94fe3e4f67
  sheet: 05a0100ca1215dd1
  solvedBy: [model-14a]
  item: 4f96890d897f0989
  readBy: model-14a
  readOn: 2027-01-08
10-004:
  articles:
    5237/8: 7b4981f29813798e
  sheet: 1f8d048398b7bc0d
  solvedBy: [model-14a]
  item: 4947a116e7c62a3d
  readBy: model-m5
  readOn: 2027-01-09
10-057:
  articles:
    5237/11: 33596ededd031c98
    5237/14: e5fe93c700eeaea4
  sheet: 8119cf02b8eaff51
  solvedBy: [model-r14]
  item: a45d3f205491d2be
  readBy: model-r14
  readOn: 2027-01-09
10-058:
  articles:
    5237/13: 6f74a79d099fc53e
    5237/12: be01cf6b6f8398b7
  sheet: 6debb67b2c56daeb
  solvedBy: [model-r14]
  item: 1ae6849299a2c1da
  readBy: model-r14
  readOn: 2027-01-09
10-059:
  articles:
    5237/10: 626b6a892d0e80bf
    5237/16: 89b4eb330b1af8e0
  sheet: 7a64e1afd395d9b7
  solvedBy: [model-audit-c6]
  item: 033fd1a2edf48606
  readBy: model-audit-c6
  readOn: 2027-01-09
10-060:
  articles:
    5237/20: fedaa9bf20d9b2fa
    5237/4: ecfa63aadd083c9f
    5237/5: d09baad91248d857
    5237/30: a6b66f2552c003c1
  sheet: b92b6d310ef9be36
  solvedBy: [model-r14]
  item: e3bb92fd42757875
  readBy: model-r14
  readOn: 2027-01-09
10-q01:
  articles:
    5237/2: 241115832ad41a0e
    5237/7: f0e3de804e3ce19a
  item: b914c52d9ad7ec36
  readBy: model-14b
  readOn: 2027-01-08
10-q02:
  articles:
    5237/8: 7b4981f29813798e
    5237/9: bd83770d0f94d27b
    5237/16: 89b4eb330b1af8e0
  item: 1860132a19389e75
  readBy: model-audit-a5
  readOn: 2027-01-09
