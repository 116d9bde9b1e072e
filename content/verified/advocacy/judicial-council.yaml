15-068:
  articles:
    6087/18: 190eb8483eee4114
  sheet: c97d1a132a72e065
  solvedBy: [model-21a]
  item: d582f94352a778a5
  readBy: model-21a
  readOn: 2027-01-08
15-069:
  articles:
    6087/6: 4bc231ff89a1a326
    6087/7: 59b853ee3dc6d428
  sheet: 93d2de719f5e8176
  solvedBy: [model-21a]
  item: 86a3f7174793c16e
  readBy: model-21a
  readOn: 2027-01-08
15-070:
  articles:
    6087/9: 83445de490cabc6e
    6087/14: f5ad909780124f78
  sheet: 29cf9dfce23368e9
  solvedBy: [model-21a]
  item: d5a42ad4891316f5
  readBy: model-21a
  readOn: 2027-01-08
15-071:
  articles:
    6087/31: 45b7234443c24d9d
    6087/30: d43ef33186b5c85d
    6087/8: b2eb87ef4daa1dde
    2802/62: 74ae95b869e3a3d0
  amended:
    6087/8: 2025-05-08
  sheet: c131808e3e152838
  solvedBy: [model-21a]
  item: 203069906845777c
  readBy: model-21a
  readOn: 2027-01-08
15-072:
  articles:
    6087/33: 2e143bb079213314
  sheet: a956d843a12857cd
  solvedBy: [model-21a]
  item: 7d79ac429745f7ae
  readBy: model-21a
  readOn: 2027-01-08
15-073:
  articles:
    6087/33: 2e143bb079213314
  sheet: f568293009826dd8
  solvedBy: [model-21a]
  item: 689c998edb4aebe0
  readBy: model-21a
  readOn: 2027-01-08
15-d17:
  articles:
    6087/33: 2e143bb079213314
  item: d95c04b16e52740b
  readBy: model-21b
  readOn: 2027-01-08
15-q19:
  articles:
    6087/3: f3cf1cd4155a3e81
    6087/6: 4bc231ff89a1a326
    6087/7: 59b853ee3dc6d428
    6087/29: f475f021476b4208
  amended:
    6087/3: 2025-05-08
  item: 5555e9e736d9957d
  readBy: model-21b
  readOn: 2027-01-08
15-q20:
  articles:
    6087/8: b2eb87ef4daa1dde
    6087/9: 83445de490cabc6e
    6087/30: d43ef33186b5c85d
  amended:
    6087/8: 2025-05-08
  item: 5f557dde7eedb95a
  readBy: model-21b
  readOn: 2027-01-08
