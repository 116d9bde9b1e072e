10-039:
  articles:
    5237/82: b14c3272cfff2513
  sheet: 185c04f3adfb37b0
  solvedBy: [model-15a]
  item: dc18e90755b871ec
  readBy: model-15a
  readOn: 2027-01-08
10-040:
  articles:
    5237/87: 7fba589356269e78
    5237/23: b4617e6ed80e9a6c
    5237/86: 2b09ca0c03ca89dd
    5237/21: e037906b62604afd
    5237/22: 60a3ba639e3efe5a
  amended:
    5237/87: 2025-06-04
    5237/86: 2025-06-04
  sheet: 3937d56dc784ef88
  solvedBy: [model-15a]
  item: 366de3c31d299290
  readBy: model-15a
  readOn: 2027-01-08
10-041:
  articles:
    5237/94: 20af0d0960adc0f1
  sheet: 482161034b62b73d
  solvedBy: [model-e4]
  item: 8eb52843dd35a913
  readBy: model-e4
  readOn: 2027-01-08
10-042:
  articles:
    5237/84: bb11e501948ec818
    5237/22: 60a3ba639e3efe5a
  sheet: c3c2f66d29a926d8
  solvedBy: [model-15a]
  item: 208373e82b9760a8
  readBy: model-m5
  readOn: 2027-01-09
10-092:
  articles:
    5237/85: 180dede096a7b922
    5237/22: 60a3ba639e3efe5a
  sheet: ed214e6267da1bfe
  solvedBy: [model-s15]
  item: 622f62523fe63a5d
  readBy: model-s15
  readOn: 2027-01-09
10-093:
  articles:
    5237/97: db1df57e33de04cd
    5237/98: b4e69a791cb7ab61
  sheet: d65a37d81c125989
  solvedBy: [model-audit-b4]
  item: 9ed52aec9e770acd
  readBy: model-audit-b4
  readOn: 2027-01-09
10-094:
  articles:
    5237/99: 03a0ea4589b86df8
    5237/100: 46c1a0eaa510ae9f
  sheet: 99dc0911e199eba1
  solvedBy: [model-r15]
  item: fc02dc33b205e31c
  readBy: model-s15
  readOn: 2027-01-09
10-095:
  articles:
    5237/93: 70d53b85d060dea3
    5237/92: 927e6d411832c338
    5237/91: 07da7f8685b8db0c
  sheet: d63fa87cf2488d24
  solvedBy: [model-r15]
  item: 5877ae23bcb392ba
  readBy: model-r15
  readOn: 2027-01-09
10-q17:
  articles:
    5237/82: b14c3272cfff2513
    5237/81: 8c577368ab7ffebf
  item: 4c6f454c65d657c6
  readBy: model-15b
  readOn: 2027-01-08
10-q18:
  articles:
    5237/94: 20af0d0960adc0f1
    5237/95: 4cd0e06907ec4b4e
    5237/96: 170c83deacf2b0aa
  item: bbd21cc2efd48b21
  readBy: model-15b
  readOn: 2027-01-08
10-q30:
  articles:
    5237/86: 2b09ca0c03ca89dd
    5237/87: 7fba589356269e78
  amended:
    5237/86: 2025-06-04
    5237/87: 2025-06-04
  item: 04d3694a3ba533c0
  readBy: model-ch2
  readOn: 2027-01-09
