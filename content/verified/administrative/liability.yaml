03-034:
  articles:
    2709/129: a2facc7b357c2621
    657/13: e9900391026a941a
  sheet: faa7055244587fb7
  solvedBy: [model-03a]
  fault: The explanation and the last why turn on personal fault that is separable from the service. Neither cited article states that exception, and no basis entry gives it.
03-035:
  articles:
    2709/125: 5b2417ded0680ed4
  sheet: 0be5e25486ce195d
  solvedBy: [model-03a]
  item: 129ff87945567602
  readBy: model-03a
  readOn: 2027-01-08
