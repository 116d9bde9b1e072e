10-005:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/21: e037906b62604afd
  sheet: 01bf80b300cf75d5
  solvedBy: [model-14a]
  item: 967d1c4ddd1453af
  readBy: model-14b
  readOn: 2027-01-08
10-006:
  articles:
    5237/21: e037906b62604afd
    5237/81: 8c577368ab7ffebf
    5237/22: 60a3ba639e3efe5a
  sheet: 1f0fd48473901fe0
  solvedBy: [model-14a]
  item: 6e16f7b190e7c47d
  readBy: model-14b
  readOn: 2027-01-08
10-007:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/89: adb3401daa090c71
    5237/151: 6bb43a2f3e653db8
    5237/109: 205990b4730b730b
  amended:
    5237/89: 2025-12-24
  sheet: 8abf65c0065e5880
  solvedBy: [model-audit-a5]
  item: 38f6f1284b950656
  readBy: model-m5
  readOn: 2027-01-09
10-008:
  articles:
    5237/23: b4617e6ed80e9a6c
    5237/22: 60a3ba639e3efe5a
    5237/87: 7fba589356269e78
    5237/86: 2b09ca0c03ca89dd
  amended:
    5237/87: 2025-06-04
    5237/86: 2025-06-04
  sheet: 276a82147ff737a4
  solvedBy: [model-14a]
  item: 01d8e2fafa6eaf31
  readBy: model-c2
  readOn: 2027-01-08
10-009:
  articles:
    5237/88: 1d1ebf5e5096d3e3
    5237/83: 27765aeab1220d0b
    5237/86: 2b09ca0c03ca89dd
  amended:
    5237/86: 2025-06-04
  sheet: 429bb8bfa231b075
  solvedBy: [model-14a]
  item: 338003c57ca8d991
  readBy: model-14a
  readOn: 2027-01-08
10-061:
  articles:
    5237/22: 60a3ba639e3efe5a
  sheet: 4be1ebffd1c14f8a
  solvedBy: [model-r14]
  item: ea217eb0411b803e
  readBy: model-s14
  readOn: 2027-01-09
10-062:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/40: f1d4529a1b679713
  sheet: fcaeb120b987aff9
  solvedBy: [model-r14]
  item: 8623ddec12af0527
  readBy: model-r14
  readOn: 2027-01-09
10-063:
  articles:
    5237/21: e037906b62604afd
    5237/22: 60a3ba639e3efe5a
  sheet: ce7d2208d52754e7
  solvedBy: [model-r14]
  item: 916bf695db119056
  readBy: model-r14
  readOn: 2027-01-09
10-064:
  articles:
    5237/83: 27765aeab1220d0b
  sheet: 909c89aff454ba7d
  solvedBy: [model-r14]
  item: 9f10e8b6bc393181
  readBy: model-r14
  readOn: 2027-01-09
10-065:
  articles:
    5326/9: 7dcb001b03f846a9
    5237/22: 60a3ba639e3efe5a
  sheet: 4d9813be126e8b6d
  solvedBy: [model-r14]
  item: d4aee50c498723ad
  readBy: model-r14
  readOn: 2027-01-09
10-q03:
  articles:
    5237/21: e037906b62604afd
    5237/22: 60a3ba639e3efe5a
    5237/23: b4617e6ed80e9a6c
  item: ffc2e31683841cb4
  readBy: model-14b
  readOn: 2027-01-08
10-q04:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/40: f1d4529a1b679713
  item: 3d3828af3c114a38
  readBy: model-14b
  readOn: 2027-01-08
