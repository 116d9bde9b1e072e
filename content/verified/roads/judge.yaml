judge-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  fault: 'A rule without its exception: "kural olarak" does not tell those enrolled by 24.10.2019 or graduated before 31.3.2024 that they need no HMGS (2547 Geçici 80).'
judge-02:
  articles:
    2802/8: 46b3b303775ee284
  fault: The limit of 45 is given to any lawyer, but needs three years of actual practice and the separate exam (8/k). A pending investigation or prosecution bars too, not only a conviction (8/h).
judge-03:
  articles:
    2802/9/A: 98a0af994b2a4153
    2802/9: c5c6847658a042a2
  fault: 'Omits the deciding gate: 70 in the written exam does not earn an interview, since only twice the number of posts are called (9/A/5).'
judge-04:
  articles:
    2802/10: b2bf66e44aa91ef1
  item: 11bd5a0928e9cb1b
  readBy: model-20b
  readOn: 2027-01-08
judge-05:
  articles:
    2802/10: b2bf66e44aa91ef1
    2802/11: 7f9fc61ca3c9a015
  fault: Gives the weighted total as the only threshold; the last written exam and the written aggregate must each reach 70 before the oral (10/10).
judge-06:
  articles:
    2802/13: f45ca273937ed6fe
    2709/159: c7058b8f50228ba6
    6087/9: 83445de490cabc6e
  fault: States admission as following from success and no impediment, without the separate military service condition for men (13/1).
