08-039:
  articles:
    6100/150: 70c118cff6f48b7d
  sheet: a2cf142036d80908
  solvedBy: [model-12a]
  item: 1f94e6985151e883
  readBy: model-12a
  readOn: 2027-01-08
08-040:
  articles:
    6100/173: 3ad2031d449ccaa5
    6100/169: f11f81099bc4d377
    6100/170: f0aaf73e6c7dde29
  sheet: 1e36f906131a364c
  solvedBy: [model-audit-a4]
  item: 63e8fd0a90ed2f89
  readBy: model-audit-a4
  readOn: 2027-01-09
08-041:
  articles:
    6100/157: 39d998ae29c25008
  sheet: d8cbb1811b844370
  solvedBy: [model-e3]
  item: 5183b27a83d5d348
  readBy: model-e3
  readOn: 2027-01-08
08-042:
  articles:
    6100/165: b923a45b8256034b
  sheet: bf27cf13ea5334ae
  solvedBy: [model-audit-c5]
  item: 4920c36d4e0bd635
  readBy: model-audit-c5
  readOn: 2027-01-09
08-043:
  articles:
    6100/168: 076252d842ff4c7a
    6100/166: 20280607ce78d007
  amended:
    6100/168: 2026-07-16
    6100/166: 2026-07-16
  sheet: 5539d201a8680541
  solvedBy: [model-audit-a4]
  item: 19dff956e10fd65d
  readBy: model-audit-a4
  readOn: 2027-01-09
08-044:
  articles:
    6100/180: ebf2dd937f053422
    6100/176: 68e2669fc42cfe4a
  sheet: 089566403d2765fb
  solvedBy: [model-audit-a4]
  item: 8c39085daa246725
  readBy: model-audit-a4
  readOn: 2027-01-09
08-045:
  articles:
    6100/179: 6432c99668387655
  sheet: bc062f3a07c2ad32
  solvedBy: [model-e3]
  item: 6f2a9fb33d2da4ff
  readBy: model-e3
  readOn: 2027-01-08
08-111:
  articles:
    6100/177: c26a7e3cea2f8c10
  sheet: d3a38eeae0c2e2a1
  solvedBy: [model-r12]
  item: 96a508469f179e81
  readBy: model-r12
  readOn: 2027-01-09
08-112:
  articles:
    6100/186: 13b653113264f260
  sheet: 4c1c9307d9ad5992
  solvedBy: [model-r12]
  item: 4151081d8afe5da6
  readBy: model-r12
  readOn: 2027-01-09
08-113:
  articles:
    6100/151: 81edef1106ebfaee
    6100/153: 11a47c88ea3e88b2
    6100/79: b709c000c2927d82
  sheet: 178b1b5e8435625f
  solvedBy: [model-r12]
  item: 780ae6219ec4066b
  readBy: model-r12
  readOn: 2027-01-09
08-114:
  articles:
    6100/171: 617da8c5b93bcb0d
  sheet: 403f08214945b283
  solvedBy: [model-r12]
  item: 5329df0369a3b1e7
  readBy: model-r12
  readOn: 2027-01-09
08-115:
  articles:
    6100/149: 3d2d52e3ce34119b
    6100/154: f4842a9120b267e7
    6100/174: ff9f19f04de20b7c
  amended:
    6100/149: 2026-07-16
  sheet: 2f295baeb351bc3e
  solvedBy: [model-audit-c5]
  item: d99fea5f08dabee7
  readBy: model-audit-c5
  readOn: 2027-01-09
08-116:
  articles:
    6100/164: bb96e4763ea0ef54
    6100/163: 87a76cab52209517
    6100/165: b923a45b8256034b
  sheet: 886f1af968ecb63a
  solvedBy: [model-r12]
  item: ec44546718a0b9de
  readBy: model-r12
  readOn: 2027-01-09
08-d15:
  articles:
    6100/150: 70c118cff6f48b7d
  item: 5e73012cfccbed3b
  readBy: model-c2
  readOn: 2027-01-08
08-d16:
  articles:
    6100/180: ebf2dd937f053422
  item: 99067ffcace64543
  readBy: model-12b
  readOn: 2027-01-08
08-d17:
  articles:
    6100/181: 93163adbdebdc689
  item: 2e8325aac92d5703
  readBy: model-12b
  readOn: 2027-01-08
08-d18:
  articles:
    6100/147: e69dddcb7e4c03d6
  amended:
    6100/147: 2026-07-16
  item: 1bbcbcf1a869fa1d
  readBy: model-12b
  readOn: 2027-01-08
08-q17:
  articles:
    6100/176: 68e2669fc42cfe4a
    6100/177: c26a7e3cea2f8c10
    6100/178: bd29ff769ae7b57a
    6100/179: 6432c99668387655
  item: 799b2b0077da08eb
  readBy: model-c2
  readOn: 2027-01-08
08-q18:
  articles:
    6100/169: f11f81099bc4d377
    6100/170: f0aaf73e6c7dde29
    6100/171: 617da8c5b93bcb0d
    6100/173: 3ad2031d449ccaa5
  item: 946581016d252fe4
  readBy: model-c2
  readOn: 2027-01-08
08-q32:
  articles:
    6100/147: e69dddcb7e4c03d6
  amended:
    6100/147: 2026-07-16
  item: 307777a5c46891e6
  readBy: model-ch1
  readOn: 2027-01-09
08-q33:
  articles:
    6100/168: 076252d842ff4c7a
    6100/166: 20280607ce78d007
  amended:
    6100/168: 2026-07-16
    6100/166: 2026-07-16
  item: dbb3f4e1e6394003
  readBy: model-s12
  readOn: 2027-01-09
