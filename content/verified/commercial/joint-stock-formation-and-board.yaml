07-038:
  articles:
    6102/338: 5295e10252145b00
    6102/573: 0a89ee3057f404e0
    6102/568: 7873b5ab630e2999
  sheet: 0937de3d7a908897
  solvedBy: [model-10a]
  item: 8e6c026dffbaf10c
  readBy: model-10a
  readOn: 2027-01-08
07-039:
  articles:
    6102/339: bc9c396402458edf
    6102/575: e1b5703eaa6286df
  sheet: 465ef5309afe87a4
  solvedBy: [model-10a]
  item: a9cdb4a655b45fd8
  readBy: model-10b
  readOn: 2027-01-08
07-040:
  articles:
    6102/390: a8d98fde3b566498
  sheet: c68c1b5c9f0fa3ca
  solvedBy: [model-10a]
  item: aef2b39adbb242eb
  readBy: model-10a
  readOn: 2027-01-08
07-041:
  articles:
    6102/376: c42a7de3b96fb7ff
  sheet: c442fcf08e6db576
  solvedBy: [model-10a]
  item: 55519d251a8c8d08
  readBy: model-10a
  readOn: 2027-01-08
07-042:
  articles:
    6102/355: 6f874ef905e2a720
  sheet: 2d2cf625abbd014f
  solvedBy: [model-10a]
  item: 762ae130e4f5b5c4
  readBy: model-10a
  readOn: 2027-01-08
07-043:
  articles:
    6102/396: aeb9ff74b3a7e480
  sheet: 7b4ce3764d2791bd
  solvedBy: [model-audit-c4]
  item: e5f95e35c2c1b503
  readBy: model-audit-c4
  readOn: 2027-01-09
07-109:
  articles:
    6102/344: 2ddaaa8d5b29df1e
  sheet: 64a9c61cdc89aa48
  solvedBy: [model-r10]
  item: 9d6c15494448973c
  readBy: model-r10
  readOn: 2027-01-09
07-110:
  articles:
    6102/363: 117bb8cf2e015228
  sheet: af546016572c69b2
  solvedBy: [model-r10]
  item: 16ae3ef95c567917
  readBy: model-r10
  readOn: 2027-01-09
07-111:
  articles:
    6102/371: 501bd162d9c02b7c
  sheet: b9cd6488ab6dc7d2
  solvedBy: [model-s10]
  item: da7ae1c9d90150a3
  readBy: model-s10
  readOn: 2027-01-09
07-112:
  articles:
    6102/393: 75547c7775642778
    4721/17: 49a859457c1687a6
    4721/18: 851bc3e7e103e763
  sheet: 67c7643358b895eb
  solvedBy: [model-r10]
  item: a97a4b50bbf4e5d5
  readBy: model-r10
  readOn: 2027-01-09
07-113:
  articles:
    6102/391: b09ee1ca81b69dd4
    6102/408: bcc7b6859a3c2f3d
  sheet: 9c31dc70a1982fba
  solvedBy: [model-audit-b3]
  item: 150f5440e2ff53d6
  readBy: model-audit-b3
  readOn: 2027-01-09
07-114:
  articles:
    6102/558: 265e7aeb9a28d4a3
    6102/555: 24f970b576341658
  sheet: 56bc8e1a6bb867fe
  solvedBy: [model-r10]
  item: fc9ac54d2cd08c79
  readBy: model-r10
  readOn: 2027-01-09
07-d20:
  articles:
    6102/344: 2ddaaa8d5b29df1e
  item: 6c0043727b4d26fc
  readBy: model-10b
  readOn: 2027-01-08
07-d21:
  articles:
    6102/353: 662f73bd047a4f7b
  item: a792e3e53ef04fbc
  readBy: model-10b
  readOn: 2027-01-08
07-d22:
  articles:
    6102/396: aeb9ff74b3a7e480
  item: 7acdaceaa24c7447
  readBy: model-audit-a3
  readOn: 2027-01-09
07-d41:
  articles:
    6102/560: ae47eafb7ab98610
    6102/553: d00b298939b64843
  item: 3d891fffde178ab8
  readBy: model-d1
  readOn: 2027-01-08
07-q17:
  articles:
    6102/335: a602719ee4f33088
    6102/337: 7abc677af63887a4
    6102/338: 5295e10252145b00
    6102/339: bc9c396402458edf
    6102/342: 200610a9501f3ad0
    6102/354: 5586b0d35942e09c
    6102/355: 6f874ef905e2a720
  item: b20cfb3a090eadcd
  readBy: model-m3
  readOn: 2027-01-09
07-q18:
  articles:
    6102/390: a8d98fde3b566498
    6102/391: b09ee1ca81b69dd4
  item: 7200481f59c06bbf
  readBy: model-10b
  readOn: 2027-01-08
07-q31:
  articles:
    6102/366: abfb488ab1660a82
  amended:
    6102/366: 2024-05-23
  item: 4acc876071ba6525
  readBy: model-ch1
  readOn: 2027-01-09
07-q32:
  articles:
    6102/375: 0b8a449109959fbf
  amended:
    6102/375: 2024-05-23
  item: 9c6090c69e16190d
  readBy: model-ch1
  readOn: 2027-01-09
07-q33:
  articles:
    6102/392: e812904abf3294fa
  amended:
    6102/392: 2024-05-23
  item: 32292a342cb3d7e8
  readBy: model-s10
  readOn: 2027-01-09
