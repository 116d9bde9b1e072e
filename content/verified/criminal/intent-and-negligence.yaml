10-005:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/21: e037906b62604afd
  sheet: 01bf80b300cf75d5
  solvedBy: [model-14a]
  fault: The basis text of TCK 21 defines olası kast by foresight alone, which fits Kemal and supports option D; the deciding test, acceptance of the result, is missing.
10-006:
  articles:
    5237/21: e037906b62604afd
    5237/81: 8c577368ab7ffebf
  sheet: 1f0fd48473901fe0
  solvedBy: [model-14a]
  fault: 'The basis omits the deciding step: it neither states acceptance of the result nor cites TCK 22/3, which separates the key from option A.'
10-007:
  articles:
    5237/22: 60a3ba639e3efe5a
    5237/89: adb3401daa090c71
    5237/151: 6bb43a2f3e653db8
    5237/109: 205990b4730b730b
  sheet: 8abf65c0065e5880
  solvedBy: [model-14a]
  item: 40fe237a35182ef5
  readBy: model-14a
  readOn: 2027-01-08
10-008:
  articles:
    5237/23: b4617e6ed80e9a6c
    5237/22: 60a3ba639e3efe5a
  sheet: 276a82147ff737a4
  solvedBy: [model-14a]
  fault: TCK 87/4 is uncited, and the why of option B implies that negligence would bring it in, although a slight injury under 86/2 is outside it.
10-009:
  articles:
    5237/88: 1d1ebf5e5096d3e3
    5237/83: 27765aeab1220d0b
    5237/86: 2b09ca0c03ca89dd
  sheet: 429bb8bfa231b075
  solvedBy: [model-14a]
  item: 338003c57ca8d991
  readBy: model-14a
  readOn: 2027-01-08
