09-036:
  articles:
    2004/287: 8c66d2559ad5b867
    2004/289: f1d47bf59e7b230f
  amended:
    2004/287: 2026-06-25
  sheet: aedd1923094cb1c8
  solvedBy: [model-audit-a3]
  item: 65a71f953a38adee
  readBy: model-audit-a3
  readOn: 2027-01-09
09-037:
  articles:
    2004/294: 2f8302df53e3ccc8
    6183/1: 614a7fe60bb16d60
    2004/295: 0c63b70cdde4f3eb
    2004/290: 92ade44d1f752cd7
    2004/206: 69eaab8199767620
  sheet: d9e028066908e6ed
  solvedBy: [model-13a]
  item: 66cf00acf45ab3ca
  readBy: model-m4
  readOn: 2027-01-09
09-038:
  articles:
    2004/302: 9af484e26cad4fe3
  sheet: 2ebda4ad886decde
  solvedBy: [model-13a]
  item: d8d822ff318cfd15
  readBy: model-13a
  readOn: 2027-01-08
09-070:
  articles:
    2004/297: 85590b4a3d7f93fb
    2004/296: d963cedeb077f347
    2004/288: 57d5ce270c0fc6d2
  amended:
    2004/297: 2024-04-04
  sheet: 4fe6f3cc5ef56750
  solvedBy: [model-r13]
  item: 81d3c812da886e76
  readBy: model-r13
  readOn: 2027-01-09
09-071:
  articles:
    2004/308/c: bff4ecc2e846b910
  sheet: adc10bfb05b426ed
  solvedBy: [model-r13]
  item: 6d34fb946041c732
  readBy: model-r13
  readOn: 2027-01-09
09-072:
  articles:
    2004/308/e: d084cd460b4eb6e8
    2004/308/f: 01ac9e1344a5af66
  amended:
    2004/308/e: 2024-03-02
  sheet: 59487e4e71a4634c
  solvedBy: [model-r13]
  item: f082900999bbf4e4
  readBy: model-r13
  readOn: 2027-01-09
09-d42:
  articles:
    2004/287: 8c66d2559ad5b867
  amended:
    2004/287: 2026-06-25
  item: 9d1329505200b09e
  readBy: model-13b
  readOn: 2027-01-08
09-d43:
  articles:
    2004/289: f1d47bf59e7b230f
  item: 92b45398ed429cd3
  readBy: model-13b
  readOn: 2027-01-08
09-d44:
  articles:
    2004/288: 57d5ce270c0fc6d2
    2004/289: f1d47bf59e7b230f
  item: 1ef56a8b6d2f25ee
  readBy: model-13b
  readOn: 2027-01-08
09-d45:
  articles:
    2004/299: dbb8edb4caf0f99d
  item: 2b3c4ef9b9c26145
  readBy: model-13b
  readOn: 2027-01-08
09-q17:
  articles:
    2004/288: 57d5ce270c0fc6d2
    2004/294: 2f8302df53e3ccc8
    2004/295: 0c63b70cdde4f3eb
    2004/296: d963cedeb077f347
    2004/297: 85590b4a3d7f93fb
  amended:
    2004/297: 2024-04-04
  item: 61eecc9276da7c42
  readBy: model-m4
  readOn: 2027-01-09
09-q18:
  articles:
    2004/302: 9af484e26cad4fe3
    2004/305: 978d823509430897
    2004/308/b: c6931df0f2c8a250
    2004/308/c: bff4ecc2e846b910
  item: c5e7a6e7112b990b
  readBy: model-audit-c4
  readOn: 2027-01-09
09-q24:
  articles:
    2004/297: 85590b4a3d7f93fb
  amended:
    2004/297: 2024-04-04
  item: 4282d581e3edbb9d
  readBy: model-ch1
  readOn: 2027-01-09
