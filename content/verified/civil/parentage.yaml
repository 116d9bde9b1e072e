05-039:
  articles:
    4721/295: 802a2e0d346921e0
    4721/285: b5ecdd32513b9b43
    4721/286: 0edc790c5bdb0b37
  amended:
    4721/286: 2024-11-07
  sheet: f345256f4091e863
  solvedBy: [model-e2]
  item: 63506e01af9df569
  readBy: model-m2
  readOn: 2027-01-09
05-040:
  articles:
    4721/286: 0edc790c5bdb0b37
    4721/289: 95335cb1043a4b1d
  amended:
    4721/286: 2024-11-07
    4721/289: 2024-11-07
  sheet: 3db6aebb39fceeb8
  solvedBy: [model-05a]
  item: b84cf1e02f8d721a
  readBy: model-05a
  readOn: 2027-01-08
05-041:
  articles:
    4721/306: 06191af765470620
    4721/305: b386bb47ea5f9578
    4721/308: 69ed320329da9a00
    4721/307: d023b737b1196ce9
  sheet: 65908d724c684806
  solvedBy: [model-05a]
  item: c586b9c4cce5c601
  readBy: model-05a
  readOn: 2027-01-08
05-042:
  articles:
    4721/303: 11075bd43dadb910
    4721/301: 99441a94bdeebbab
    4721/304: 7cb19d75be5f9ec4
  sheet: 1b693c4eaf2b702e
  solvedBy: [model-05a]
  item: 25edaf5021201591
  readBy: model-05a
  readOn: 2027-01-08
05-130:
  articles:
    4721/291: 11b6eff8aad4b4de
    4721/289: 95335cb1043a4b1d
  amended:
    4721/291: 2024-11-07
    4721/289: 2024-11-07
  sheet: 8433ef2c7b609d1c
  solvedBy: [model-r05]
  item: f4a593f901f27f02
  readBy: model-r05
  readOn: 2027-01-09
05-131:
  articles:
    4721/300: daa6972c2f1be669
    4721/297: fb67bebe8fd9a879
  sheet: d5738ace1c8e8f26
  solvedBy: [model-r05]
  item: 003d4ed97f49ca3e
  readBy: model-r05
  readOn: 2027-01-09
05-132:
  articles:
    4721/310: 63aa95bf760598f8
    4721/309: 442aac864dc1c9d9
  sheet: c2fc35cb860dc85a
  solvedBy: [model-audit-b2]
  item: fbf8dad293bde325
  readBy: model-audit-b2
  readOn: 2027-01-09
05-133:
  articles:
    4721/328: c441a4383094600e
    4721/364: 3acfd0945eee1532
  sheet: 0e1a7b9ead35fd78
  solvedBy: [model-r05]
  item: 64faceb1a7e09b40
  readBy: model-s05
  readOn: 2027-01-09
05-d21:
  articles:
    4721/289: 95335cb1043a4b1d
  amended:
    4721/289: 2024-11-07
  item: 7c050657170e0b29
  readBy: model-05b
  readOn: 2027-01-08
05-d22:
  articles:
    4721/289: 95335cb1043a4b1d
    4721/291: 11b6eff8aad4b4de
  amended:
    4721/289: 2024-11-07
    4721/291: 2024-11-07
  item: b4e0a972915964e7
  readBy: model-audit-c2
  readOn: 2027-01-09
05-d23:
  articles:
    4721/300: daa6972c2f1be669
    4721/297: fb67bebe8fd9a879
  item: d41691043d57d38e
  readBy: model-c1
  readOn: 2027-01-08
05-d24:
  articles:
    4721/303: 11075bd43dadb910
  item: 138e7ab197b288b4
  readBy: model-05b
  readOn: 2027-01-08
05-q15:
  articles:
    4721/285: b5ecdd32513b9b43
    4721/286: 0edc790c5bdb0b37
    4721/289: 95335cb1043a4b1d
    4721/290: c8bb157e1e42a219
    4721/291: 11b6eff8aad4b4de
  amended:
    4721/286: 2024-11-07
    4721/289: 2024-11-07
    4721/291: 2024-11-07
  item: 79a5b5f6bcf51693
  readBy: model-05b
  readOn: 2027-01-08
05-q16:
  articles:
    4721/305: b386bb47ea5f9578
    4721/306: 06191af765470620
    4721/307: d023b737b1196ce9
    4721/308: 69ed320329da9a00
    4721/309: 442aac864dc1c9d9
    4721/310: 63aa95bf760598f8
    4721/311: ce6e0501945183a5
    4721/315: bdedb1a9f6811578
  item: 16fbe8ff1387baa1
  readBy: model-m2
  readOn: 2027-01-09
05-q41:
  articles:
    4721/286: 0edc790c5bdb0b37
    4721/289: 95335cb1043a4b1d
  amended:
    4721/286: 2024-11-07
    4721/289: 2024-11-07
  item: 54fdf0072282caee
  readBy: model-ch1
  readOn: 2027-01-09
05-q42:
  articles:
    4721/314: d6fb14edb83179a4
  amended:
    4721/314: 2024-11-07
  item: e8a03283f1040410
  readBy: model-ch1
  readOn: 2027-01-09
