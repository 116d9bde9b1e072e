05-082:
  articles:
    4721/705: 02498b98415cd188
    1512/61/A: bafc0633a68b43e7
    4721/599: eac9b8cea89cc4bd
  sheet: f451c4951068313f
  solvedBy: [model-06a]
  item: 6b8b2d480becbff9
  readBy: model-06a
  readOn: 2027-01-08
05-083:
  articles:
    4721/713: e21c9967f6e57dc2
    4721/712: 6a0d8ceb3e731523
  sheet: 5e084e160670b75a
  solvedBy: [model-06a]
  item: dc5a680dd94640ad
  readBy: model-06a
  readOn: 2027-01-08
05-084:
  articles:
    4721/733: a38e9dcd216b2a4a
    4721/734: 573e1251d1c67148
    4721/Geçici 1: 22adfe0008b162c7
  amended:
    4721/733: 2025-12-24
    4721/734: 2026-07-16
    4721/Geçici 1: 2026-07-16
  sheet: 78fdf374ad150699
  solvedBy: [model-06a]
  item: dd9c57555cab1ab3
  readBy: model-m2
  readOn: 2027-01-09
05-085:
  articles:
    4721/725: 1b3e52b74991bf41
  sheet: 989a2bfbce027ec3
  solvedBy: [model-06a]
  item: 663270a5e7c18a13
  readBy: model-06a
  readOn: 2027-01-08
05-169:
  articles:
    4721/747: 60d05284681498f1
  sheet: e70fe38e38266895
  solvedBy: [model-audit-b2]
  item: 9a648096e0169bdb
  readBy: model-audit-b2
  readOn: 2027-01-09
05-170:
  articles:
    4721/724: 829bbc5ae6ff0d82
    4721/722: 47c868cb073713c8
    4721/723: f4b2b32092d2b58d
  sheet: 299ce4beba93e29c
  solvedBy: [model-r06]
  item: fd6984fbf1672ebd
  readBy: model-r06
  readOn: 2027-01-09
05-171:
  articles:
    4721/740: 8c76d72fc18ff13b
  sheet: b113599dfc1ecc60
  solvedBy: [model-r06]
  item: 2f98f4cd7d3c9c81
  readBy: model-r06
  readOn: 2027-01-09
05-172:
  articles:
    4721/716: 14da7413effcdb4a
    4721/600: d6bfd51bf78afb56
    4721/1009: f33b2f6a0668808e
  sheet: 439773627cb7d1c0
  solvedBy: [model-s06]
  item: a0cc18f9d76e4098
  readBy: model-s06
  readOn: 2027-01-09
05-d45:
  articles:
    4721/712: 6a0d8ceb3e731523
  item: 835d56dac4c3bb56
  readBy: model-06b
  readOn: 2027-01-08
05-d46:
  articles:
    4721/713: e21c9967f6e57dc2
  item: fb57c731bca0b43a
  readBy: model-06b
  readOn: 2027-01-08
05-d47:
  articles:
    4721/733: a38e9dcd216b2a4a
    4721/Geçici 1: 22adfe0008b162c7
  amended:
    4721/733: 2025-12-24
    4721/Geçici 1: 2026-07-16
  item: 399c3770afaa1756
  readBy: model-06b
  readOn: 2027-01-08
05-d48:
  articles:
    4721/725: 1b3e52b74991bf41
  item: 5811e9a56f05deaf
  readBy: model-06b
  readOn: 2027-01-08
05-q33:
  articles:
    4721/732: a3527c8d6c1f0b73
    4721/733: a38e9dcd216b2a4a
    4721/734: 573e1251d1c67148
    4721/Geçici 1: 22adfe0008b162c7
  amended:
    4721/733: 2025-12-24
    4721/734: 2026-07-16
    4721/Geçici 1: 2026-07-16
  item: 670785ea3cbf3fa9
  readBy: model-06b
  readOn: 2027-01-08
05-q34:
  articles:
    4721/705: 02498b98415cd188
    4721/706: 898cc0181dfe44d2
    4721/707: 2d22371a2fc27852
    4721/716: 14da7413effcdb4a
    4721/1013: d505e051447b2e48
  item: 9e60867394ce2f5d
  readBy: model-06b
  readOn: 2027-01-08
05-q45:
  articles:
    4721/733: a38e9dcd216b2a4a
    4721/Geçici 1: 22adfe0008b162c7
  amended:
    4721/733: 2025-12-24
    4721/Geçici 1: 2026-07-16
  item: 540f664f43a835b9
  readBy: model-ch1
  readOn: 2027-01-09
