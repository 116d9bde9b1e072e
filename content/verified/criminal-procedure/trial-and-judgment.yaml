11-028:
  articles:
    5271/196: 6480a08878630058
  sheet: cfdbfa9b25bd627a
  solvedBy: [model-audit-a5]
  item: 181dee857130e106
  readBy: model-audit-a5
  readOn: 2027-01-09
11-029:
  articles:
    5271/227: e5af8ccd685be194
  sheet: 906e32c23e8b8c41
  solvedBy: [model-16a]
  item: 3386276520f44abd
  readBy: model-16a
  readOn: 2027-01-08
11-030:
  articles:
    5271/226: d29e46dff45f70ae
    5271/225: 2550aff0af04cd81
    5271/174: 7c80f868a963548a
  amended:
    5271/226: 2026-03-26
    5271/174: 2026-08-08
  sheet: b72233459315c9db
  solvedBy: [model-e4]
  item: 05fab8171aa0797a
  readBy: model-e4
  readOn: 2027-01-08
11-031:
  articles:
    5271/231: 696e4e097db69819
  amended:
    5271/231: 2026-07-16
  sheet: a167e080329b9558
  solvedBy: [model-16a]
  item: 5cc2b22b8af32de9
  readBy: model-16a
  readOn: 2027-01-08
11-032:
  articles:
    5271/193: 6efcae21be41c780
    5271/223: ef97f5f46b68c069
    5237/167: 7f4e53a53d79085d
  sheet: 7b7019f4989e8216
  solvedBy: [model-16a]
  item: aed5df470cdb25c1
  readBy: model-16a
  readOn: 2027-01-08
11-062:
  articles:
    5271/201: 0a2ee53209e5594b
  sheet: 4ef73cc6e7ba93d8
  solvedBy: [model-audit-b4]
  item: 79b11c306962e4ac
  readBy: model-audit-b4
  readOn: 2027-01-09
11-063:
  articles:
    5271/229: 6e152118bd3e8631
  sheet: 4ced137b1cb86323
  solvedBy: [model-r16]
  item: 515ff958c46a0abc
  readBy: model-r16
  readOn: 2027-01-09
11-064:
  articles:
    5271/185: 64f5f7e514680066
    5271/187: e9116fd4aca2ef0c
    5271/182: 16b1fa0c70521e87
  sheet: 171312fabbfbca5a
  solvedBy: [model-audit-c6]
  item: 1dfbda54bb536c3d
  readBy: model-audit-c6
  readOn: 2027-01-09
11-065:
  articles:
    5271/247: 8b4bf0ad4707517a
    5271/248: a9007ebc3082ce9d
    5271/246: 845deec8c9d77cb0
  amended:
    5271/247: 2026-07-16
  sheet: 0601ab1639ada651
  solvedBy: [model-r16]
  item: 83a57bdea1684fa3
  readBy: model-s16
  readOn: 2027-01-09
11-066:
  articles:
    5271/218: 9207fa7b729ccc6d
  sheet: 0dc711465dc71000
  solvedBy: [model-r16]
  item: f0248a7e4b1c56fc
  readBy: model-r16
  readOn: 2027-01-09
11-d23:
  articles:
    5271/176: 50c075b5b30a0b2e
    5271/190: aa716d2e0c9d91af
  item: 25677ed2d63be312
  readBy: model-16b
  readOn: 2027-01-08
11-d24:
  articles:
    5271/231: 696e4e097db69819
    5395/23: e99007ba49eee6c5
  amended:
    5271/231: 2026-07-16
    5395/23: 2026-08-08
  item: 539a929e8102f441
  readBy: model-16b
  readOn: 2027-01-08
11-d25:
  articles:
    5271/232: 8ae5c5db487a7c88
  item: 151095341800c6a3
  readBy: model-16b
  readOn: 2027-01-08
11-q13:
  articles:
    5271/231: 696e4e097db69819
    5395/23: e99007ba49eee6c5
  amended:
    5271/231: 2026-07-16
    5395/23: 2026-08-08
  item: 63ca8a7f67a14361
  readBy: model-c2
  readOn: 2027-01-08
11-q14:
  articles:
    5271/223: ef97f5f46b68c069
  item: 0c8545334323e8c9
  readBy: model-16b
  readOn: 2027-01-08
11-q22:
  articles:
    5271/231: 696e4e097db69819
    5271/251: e37ae481e3acd1ce
    5271/Geçici 6: 23608043259674d7
  amended:
    5271/231: 2026-07-16
    5271/251: 2024-11-05
    5271/Geçici 6: 2024-03-02
  item: 1511dfa26794e175
  readBy: model-ch2
  readOn: 2027-01-09
11-q23:
  articles:
    5271/231: 696e4e097db69819
  amended:
    5271/231: 2026-07-16
  item: 4779786366b94b83
  readBy: model-ch2
  readOn: 2027-01-09
