prosecutor-01:
  articles:
    2547/Ek 41: 68d8cee5f3dbae08
    2547/Geçici 80: a0ceb4171bf3cf3e
  amended:
    2547/Ek 41: 2024-11-07
  item: 87b8c02d98e9ca21
  readBy: model-c3
  readOn: 2027-01-08
prosecutor-02:
  articles:
    2802/8: 46b3b303775ee284
  item: 18929acc48983e7d
  readBy: model-m6
  readOn: 2027-01-09
prosecutor-03:
  articles:
    2802/9/A: 98a0af994b2a4153
    2802/9: c5c6847658a042a2
  amended:
    2802/9/A: 2025-02-13
  item: f64a9ec883dac287
  readBy: model-c3
  readOn: 2027-01-08
prosecutor-04:
  articles:
    2802/10: b2bf66e44aa91ef1
  amended:
    2802/10: 2026-07-16
  item: 9cbe4f378266aff0
  readBy: model-c3
  readOn: 2027-01-08
prosecutor-05:
  articles:
    2802/10: b2bf66e44aa91ef1
    2802/11: 7f9fc61ca3c9a015
  amended:
    2802/10: 2026-07-16
  item: 8caded88331cfa18
  readBy: model-c3
  readOn: 2027-01-08
prosecutor-06:
  articles:
    2802/13: f45ca273937ed6fe
    2709/159: c7058b8f50228ba6
    6087/9: 83445de490cabc6e
  item: eaa56917f48dc686
  readBy: model-c3
  readOn: 2027-01-08
