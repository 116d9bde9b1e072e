11-033:
  articles:
    5271/253: d48f3d241f00f1e3
    5237/75: d9f1208192333854
  amended:
    5271/253: 2026-08-08
    5237/75: 2025-12-24
  sheet: 1cc53d3330434d94
  solvedBy: [model-16a]
  item: b263120ad4cd39ed
  readBy: model-16b
  readOn: 2027-01-08
11-034:
  articles:
    5271/250: bf4531bd7ddf69c0
  amended:
    5271/250: 2025-12-24
  sheet: 626964b9284d78e8
  solvedBy: [model-16a]
  item: 8f7119c733be3b24
  readBy: model-m5
  readOn: 2027-01-09
11-035:
  articles:
    5271/252: c7ed7a752c89b11c
    5271/251: e37ae481e3acd1ce
  amended:
    5271/252: 2024-03-02
    5271/251: 2024-11-05
  sheet: 9d26df480313c1e8
  solvedBy: [model-16a]
  item: 685ea1526c03ee37
  readBy: model-16a
  readOn: 2027-01-08
11-067:
  articles:
    5271/254: 7093720b873415e5
  amended:
    5271/254: 2024-11-07
  sheet: c12ddae0dbe73215
  solvedBy: [model-r16]
  item: 6f52930442ff6dc3
  readBy: model-r16
  readOn: 2027-01-09
11-068:
  articles:
    5271/255: 185f816d970d7070
    5271/253: d48f3d241f00f1e3
  amended:
    5271/253: 2026-08-08
  sheet: 78dfdc26926594b9
  solvedBy: [model-r16]
  item: a4ec905e131b6350
  readBy: model-r16
  readOn: 2027-01-09
11-d26:
  articles:
    5271/253: d48f3d241f00f1e3
  amended:
    5271/253: 2026-08-08
  item: 7ffb998c035bd7ae
  readBy: model-16b
  readOn: 2027-01-08
11-d27:
  articles:
    5271/253: d48f3d241f00f1e3
  amended:
    5271/253: 2026-08-08
  item: e38ebb85a752fb52
  readBy: model-16b
  readOn: 2027-01-08
11-d28:
  articles:
    5271/251: e37ae481e3acd1ce
  amended:
    5271/251: 2024-11-05
  item: 7a0c1f4bb0deaa4f
  readBy: model-16b
  readOn: 2027-01-08
11-q15:
  articles:
    5271/253: d48f3d241f00f1e3
    5271/254: 7093720b873415e5
    5271/255: 185f816d970d7070
  amended:
    5271/253: 2026-08-08
    5271/254: 2024-11-07
  item: 10137e1f5171d8a8
  readBy: model-16b
  readOn: 2027-01-08
11-q16:
  articles:
    5271/250: bf4531bd7ddf69c0
  amended:
    5271/250: 2025-12-24
  item: e00c2ea19fdd5355
  readBy: model-16b
  readOn: 2027-01-08
11-q27:
  articles:
    5271/254: 7093720b873415e5
    5271/253: d48f3d241f00f1e3
  amended:
    5271/254: 2024-11-07
    5271/253: 2026-08-08
  item: 6194bdaf20259b5f
  readBy: model-ch2
  readOn: 2027-01-09
11-q28:
  articles:
    5271/251: e37ae481e3acd1ce
    5271/250: bf4531bd7ddf69c0
  amended:
    5271/251: 2024-11-05
    5271/250: 2025-12-24
  item: 25e423b4de89b048
  readBy: model-audit-c6
  readOn: 2027-01-09
