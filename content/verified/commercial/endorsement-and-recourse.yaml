07-068:
  articles:
    6102/685: eba60673a456dcec
    6102/778: 4bd9123294173f5c
    6102/779: 7181edc121492062
  sheet: 6220a23bcdfb4f02
  solvedBy: [model-10a]
  item: a6ea73ae01436315
  readBy: model-10a
  readOn: 2027-01-08
07-069:
  articles:
    6102/702: 8af1f522cb182451
    6102/701: 1c24e61ba8dbc61c
    6102/778: 4bd9123294173f5c
    6102/724: f9e400212a307a14
  sheet: f790b73630d19c5c
  solvedBy: [model-10a]
  item: 9479776c6c130fa2
  readBy: model-10a
  readOn: 2027-01-08
07-070:
  articles:
    6102/714: 8bee9b06a7436886
    6102/752: 807b35f84542b1bc
    6102/723: 7de0698948a5b0ff
  sheet: eb2704839976dbfa
  solvedBy: [model-10a]
  item: 56ff54551cd1cab0
  readBy: model-10a
  readOn: 2027-01-08
07-071:
  articles:
    6102/725: 69af8946f432023e
    6102/722: c95f2f14a2b64f0d
  sheet: 792274a333f0099d
  solvedBy: [model-10a]
  item: 5f1a73c63bd1389e
  readBy: model-10a
  readOn: 2027-01-08
07-072:
  articles:
    6102/734: 46ca4b6b69fd6b8d
    6102/753: 13548a63d6b37b6f
    6102/723: 7de0698948a5b0ff
  sheet: 122562e8ccdc3c81
  solvedBy: [model-10a]
  item: 7de75fa7ff338589
  readBy: model-10a
  readOn: 2027-01-08
07-073:
  articles:
    6102/730: 0b06b6ea18add15b
    6102/702: 8af1f522cb182451
    6102/714: 8bee9b06a7436886
    6102/749: 9379e88df1f016b1
  sheet: 3c4d2cf6755c7cb1
  solvedBy: [model-10a]
  item: e51f263af0e34af5
  readBy: model-m3
  readOn: 2027-01-09
07-136:
  articles:
    6102/682: 7b1116a67b59132d
    6102/778: 4bd9123294173f5c
  sheet: 1def219cc27ec3b7
  solvedBy: [model-audit-c4]
  item: 4ce42016970c02dd
  readBy: model-audit-c4
  readOn: 2027-01-09
07-137:
  articles:
    6102/688: 4a40281b4f4ee2f5
    6102/778: 4bd9123294173f5c
  sheet: a5927176823dd864
  solvedBy: [model-r10]
  item: 7324aad4be2bd1f8
  readBy: model-r10
  readOn: 2027-01-09
07-138:
  articles:
    6102/690: 4e4ae75102a2cd81
    6102/689: 659d31d3bcc8e9db
    6102/714: 8bee9b06a7436886
    6102/687: d706f3c4361272fa
    6098/188: 46e0b8c24ba4645c
    6102/778: 4bd9123294173f5c
  sheet: 5c807f1f7a483e3d
  solvedBy: [model-r10]
  item: 020afffcade8d460
  readBy: model-r10
  readOn: 2027-01-09
07-139:
  articles:
    6102/748: 6f20e6a0e16f37ca
    6102/778: 4bd9123294173f5c
  sheet: d88860faea0e41d6
  solvedBy: [model-r10]
  item: 7636f924c6190e14
  readBy: model-r10
  readOn: 2027-01-09
07-140:
  articles:
    6102/751: 13b506f1f2f962e6
    6102/750: 373cf375bca8c70a
    6102/749: 9379e88df1f016b1
    6102/778: 4bd9123294173f5c
  sheet: 7333f169e6a29d1f
  solvedBy: [model-audit-b3]
  item: fa0e41d7dd1baeb2
  readBy: model-audit-b3
  readOn: 2027-01-09
07-d33:
  articles:
    6102/714: 8bee9b06a7436886
    6102/730: 0b06b6ea18add15b
  item: 36cc3ddd2c5b8a73
  readBy: model-audit-a3
  readOn: 2027-01-09
07-d34:
  articles:
    6102/723: 7de0698948a5b0ff
  item: ee4ba820df2fd110
  readBy: model-10b
  readOn: 2027-01-08
07-d35:
  articles:
    6102/749: 9379e88df1f016b1
    6102/750: 373cf375bca8c70a
    6102/751: 13b506f1f2f962e6
    6102/778: 4bd9123294173f5c
    6102/779: 7181edc121492062
  item: 744d8c1260a1575f
  readBy: model-audit-a3
  readOn: 2027-01-09
07-d36:
  articles:
    6102/749: 9379e88df1f016b1
  item: 0a09f845b9081b6d
  readBy: model-audit-c4
  readOn: 2027-01-09
07-q27:
  articles:
    6102/682: 7b1116a67b59132d
    6102/683: d60387607996f49d
    6102/685: eba60673a456dcec
    6102/688: 4a40281b4f4ee2f5
    6102/689: 659d31d3bcc8e9db
    6102/690: 4e4ae75102a2cd81
    6102/778: 4bd9123294173f5c
  item: 927a545093d94cbc
  readBy: model-10b
  readOn: 2027-01-08
07-q28:
  articles:
    6102/700: faac3dbdd7559e45
    6102/701: 1c24e61ba8dbc61c
    6102/702: 8af1f522cb182451
    6102/724: f9e400212a307a14
    6102/778: 4bd9123294173f5c
  item: 0b0ee8a3c4623c4d
  readBy: model-10b
  readOn: 2027-01-08
