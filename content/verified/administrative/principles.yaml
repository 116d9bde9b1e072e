03-001:
  articles:
    2709/123: 6297a9b4c7578d58
  sheet: be40bd37721891d6
  solvedBy: [model-03a]
  item: 42d3e3327859ace7
  readBy: model-03a
  readOn: 2027-01-08
03-002:
  articles:
    2709/127: 5c5014cd6f5ecf45
    2709/126: fdd3651b1d8e149f
    2942/6: 1bed265c9ed03255
  sheet: c8bda3997e5156d1
  solvedBy: [model-audit-a1]
  item: 58a4417536c968cc
  readBy: model-audit-a1
  readOn: 2027-01-09
03-003:
  articles:
    2709/125: 5b2417ded0680ed4
  sheet: 5a547b91b367e483
  solvedBy: [model-audit-a1]
  item: 6f391edf0bad5281
  readBy: model-audit-a1
  readOn: 2027-01-09
03-004:
  articles:
    2709/123: 6297a9b4c7578d58
    2709/124: 5d7df329e6af9996
  sheet: bb987f6a01ead071
  solvedBy: [model-audit-a1]
  item: 485266a0775252d1
  readBy: model-audit-a1
  readOn: 2027-01-09
03-039:
  articles:
    2709/125: 5b2417ded0680ed4
  sheet: 0384abf3d7378bf9
  solvedBy: [model-r03]
  item: 13cc75ab8b451e61
  readBy: model-r03
  readOn: 2027-01-09
03-040:
  sheet: 27d3397721052d7f
  solvedBy: [model-audit-c1, model-m9]
  item: c7b8b146db72c474
  readBy: model-audit-c1
  readOn: 2027-01-09
03-041:
  articles:
    5442/3: 730e3b4addaa8f00
  sheet: 9838393b995cd29b
  solvedBy: [model-audit-b1, model-m8]
  item: b71360fce0a26dfe
  readBy: model-audit-b1
  readOn: 2027-01-09
03-q01:
  articles:
    2709/127: 5c5014cd6f5ecf45
  item: 6aa24ce4a5adc3cf
  readBy: model-03b
  readOn: 2027-01-08
03-q02:
  articles:
    2709/125: 5b2417ded0680ed4
    2709/129: a2facc7b357c2621
  item: 3168843f10bd1f0b
  readBy: model-audit-a1
  readOn: 2027-01-09
