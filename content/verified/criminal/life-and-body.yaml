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
  sheet: c3c2f66d29a926d8
  solvedBy: [model-15a]
  item: 95e3985576ec2eac
  readBy: model-15a
  readOn: 2027-01-08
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
