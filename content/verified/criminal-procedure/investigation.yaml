11-024:
  articles:
    5271/158: 3f0a29dd677849df
    5271/172: 8f64f396c677b780
    5271/173: 4594cfa43b95d6bd
  amended:
    5271/173: 2024-03-02
  sheet: 6f1e4360e5833d99
  solvedBy: [model-16a]
  item: 3340bde5afb5f492
  readBy: model-16a
  readOn: 2027-01-08
11-025:
  articles:
    5271/172: 8f64f396c677b780
  sheet: 2acaeb5f6029a524
  solvedBy: [model-16a]
  item: 8742498f3ff081f2
  readBy: model-16a
  readOn: 2027-01-08
11-026:
  articles:
    5271/171: a1ca0f020d63711c
    5271/253: d48f3d241f00f1e3
    5271/250: bf4531bd7ddf69c0
    5237/203: d5862045f0fb4e95
    5237/75: d9f1208192333854
  amended:
    5271/253: 2026-08-08
    5271/250: 2025-12-24
    5237/75: 2025-12-24
  sheet: b2d21d021459ba98
  solvedBy: [model-16a]
  item: 1352e2eb5dce4e16
  readBy: model-m5
  readOn: 2027-01-09
11-027:
  articles:
    5271/174: 7c80f868a963548a
    5271/170: e88bbdb10097b9de
  amended:
    5271/174: 2026-08-08
  sheet: b0db1942ce415bd0
  solvedBy: [model-16a]
  item: beddb1d074057a7a
  readBy: model-16a
  readOn: 2027-01-08
11-058:
  articles:
    5271/161: 92d90fee8b459a62
  sheet: e5a025dd3c2df352
  solvedBy: [model-audit-b4]
  item: c6e4a273bae3017f
  readBy: model-audit-b4
  readOn: 2027-01-09
11-059:
  articles:
    5271/160: 0b7d2441adaa91e4
  sheet: ff942d2e35134abb
  solvedBy: [model-audit-c6]
  item: ac3c9814cbc9281e
  readBy: model-audit-c6
  readOn: 2027-01-09
11-060:
  articles:
    5271/163: 025b8b2c950e263b
  sheet: c64cb5f20d19c849
  solvedBy: [model-r16]
  item: a758e6a9101681b1
  readBy: model-s16
  readOn: 2027-01-09
11-061:
  articles:
    5271/159: 741f36b463857bb8
  sheet: edbf23a386b4f677
  solvedBy: [model-audit-b4]
  item: aedd1879e6366441
  readBy: model-audit-b4
  readOn: 2027-01-09
11-d19:
  articles:
    5271/173: 4594cfa43b95d6bd
  amended:
    5271/173: 2024-03-02
  item: 0aaed6ed6c1fc483
  readBy: model-audit-a5
  readOn: 2027-01-09
11-d20:
  articles:
    5271/174: 7c80f868a963548a
  amended:
    5271/174: 2026-08-08
  item: 207a156f33bdcc57
  readBy: model-16b
  readOn: 2027-01-08
11-d21:
  articles:
    5271/171: a1ca0f020d63711c
    5395/19: 297644e01c69c4e1
  item: 98238edd6ec50471
  readBy: model-d1
  readOn: 2027-01-08
11-d22:
  articles:
    5271/172: 8f64f396c677b780
  item: 36515362a80b9cb7
  readBy: model-16b
  readOn: 2027-01-08
11-q11:
  articles:
    5271/172: 8f64f396c677b780
    5271/173: 4594cfa43b95d6bd
    5271/171: a1ca0f020d63711c
  amended:
    5271/173: 2024-03-02
  item: a44d39a762a7836e
  readBy: model-16b
  readOn: 2027-01-08
11-q12:
  articles:
    5271/174: 7c80f868a963548a
    5271/170: e88bbdb10097b9de
  amended:
    5271/174: 2026-08-08
  item: dde3dacc9bc95f62
  readBy: model-16b
  readOn: 2027-01-08
11-q26:
  articles:
    5271/174: 7c80f868a963548a
    5395/35: 56edcbb952890a50
    5395/3: f1c8ac21818b0cf8
  amended:
    5271/174: 2026-08-08
    5395/35: 2026-08-08
    5395/3: 2026-08-08
  item: d38a322cf1656ea1
  readBy: model-s16
  readOn: 2027-01-09
