08-013:
  articles:
    6100/50: ee660fcbc792dcf9
    6100/51: 8514cfac493403fb
    6100/52: f8cc8090aba258bd
    4721/8: b6dbb66065e2f4b1
    4721/10: 5f1616b98e5bc8c2
    4721/11: 0c36c0425aa3d240
    4721/16: 60284484eae16c6f
  sheet: a84b24957c37a306
  solvedBy: [model-audit-c5]
  item: 7b831b12bdfdcc53
  readBy: model-audit-c5
  readOn: 2027-01-09
08-014:
  articles:
    6100/60: 5fe657ec1b06b2ac
    6100/58: 127eee858ec1618c
    6100/59: 78d4085518ed0cf4
    6098/638: 683a6c068291d197
    6098/163: 70d555ee2c42a9cb
  sheet: c51b412fba49206e
  solvedBy: [model-audit-a4]
  item: 4c821f54b9734c31
  readBy: model-audit-a4
  readOn: 2027-01-09
08-015:
  articles:
    6100/61: 6e84d2d474cc2145
    6100/62: d49528f4d899de6d
    6100/66: ae24d58e5f68c8af
    6100/69: 9e693aa50cb99cdf
  sheet: a0fc85272ef3d116
  solvedBy: [model-11a]
  item: 196ab47fc05e1982
  readBy: model-11a
  readOn: 2027-01-08
08-016:
  articles:
    6100/65: d691595375fe1f4e
    6100/66: ae24d58e5f68c8af
    6100/61: 6e84d2d474cc2145
  sheet: 7eb02a3340d6d3cb
  solvedBy: [model-e3]
  item: 1bfbbbe56e0cb8ed
  readBy: model-e3
  readOn: 2027-01-08
08-017:
  articles:
    6100/125: b03c3b53a2245f3c
    6100/124: 8761f078b58d21c5
  sheet: ec8ca3bb89e0cbd3
  solvedBy: [model-11a]
  item: d656cf92b95fb780
  readBy: model-11b
  readOn: 2027-01-08
08-088:
  articles:
    6100/59: 78d4085518ed0cf4
    6100/57: ca23ec7338b8c9fb
    4721/640: dfdb607b06ca3e23
    6098/61: 70b3e5b63b3627d0
    6098/587: fac4dcea5a4a555a
  sheet: b8f9d42d58daf3c9
  solvedBy: [model-audit-b4]
  item: ed1b2849de445e90
  readBy: model-audit-b4
  readOn: 2027-01-09
08-089:
  articles:
    6100/55: 98fae17e2c44aeed
  sheet: 88720665a3d20b80
  solvedBy: [model-r11]
  item: 6e152807bf400e39
  readBy: model-r11
  readOn: 2027-01-09
08-090:
  articles:
    6100/68: fbcbf726c0314b69
  sheet: 16239cedd9f6dbf3
  solvedBy: [model-r11]
  item: 6907aff48656b31c
  readBy: model-r11
  readOn: 2027-01-09
08-091:
  articles:
    6100/64: 65721b3856c24098
    6100/69: 9e693aa50cb99cdf
  sheet: 26cddfe3f5fcd0b2
  solvedBy: [model-r11]
  item: fc45c5cf6482c782
  readBy: model-r11
  readOn: 2027-01-09
08-092:
  articles:
    6100/70: 493810028e1397db
    6100/308: 29ac75689219f875
    4721/146: 481290e50c19b7c2
  sheet: a42030e43c1a4d93
  solvedBy: [model-r11]
  item: 6c8fd54607bd87ae
  readBy: model-s11
  readOn: 2027-01-09
08-q07:
  articles:
    6100/57: ca23ec7338b8c9fb
    6100/58: 127eee858ec1618c
    6100/59: 78d4085518ed0cf4
    6100/60: 5fe657ec1b06b2ac
  item: 4cc8e673f6b40d9c
  readBy: model-c2
  readOn: 2027-01-08
08-q08:
  articles:
    6100/65: d691595375fe1f4e
    6100/66: ae24d58e5f68c8af
    6100/67: 478b112c50660b02
    6100/68: fbcbf726c0314b69
    6100/69: 9e693aa50cb99cdf
  item: 5b617846141357df
  readBy: model-11b
  readOn: 2027-01-08
