05-043:
  articles:
    4721/337: a72983ab4c1233b2
    4721/336: 892467fc58d71c51
  sheet: f31247ea044fe9f2
  solvedBy: [model-audit-c2]
  item: 0f519357b502422b
  readBy: model-audit-c2
  readOn: 2027-01-09
05-044:
  articles:
    4721/365: 01ddb88f7d50049d
    4721/364: 3acfd0945eee1532
    4721/495: 2a4fd6db83dd6bac
  sheet: 3347fe6d89764b9e
  solvedBy: [model-05a]
  item: a1b2992362545dd7
  readBy: model-05a
  readOn: 2027-01-08
05-045:
  articles:
    4721/463: 7a58c4c447fab3f6
    4721/462: 86470195c971484b
  sheet: c3e7eea055f288c9
  solvedBy: [model-05a]
  item: 7a21176fd135ff6c
  readBy: model-05a
  readOn: 2027-01-08
05-046:
  articles:
    4721/426: 921f261f395337a7
    4721/345: 112501465441773f
    4721/404: 562353cb1f50542d
    4721/427: c968e9c9f7fa6dc7
    4721/429: f521ae491671979a
    4721/640: dfdb607b06ca3e23
  sheet: a77935256818dea7
  solvedBy: [model-05a]
  item: 0d28295c96ad7dfb
  readBy: model-05b
  readOn: 2027-01-08
05-047:
  articles:
    6284/5: 8e2c425bf41d1cfa
    6284/3: a58019188838c9b9
  sheet: 06bb02ce698f9e19
  solvedBy: [model-05a]
  item: a67f5d3aefafb696
  readBy: model-05a
  readOn: 2027-01-08
05-134:
  articles:
    4721/406: 16bc8a72b1324fc5
    4721/407: 87ccb53ee55bef84
    4721/409: eae7552e8c7c80a9
  amended:
    4721/407: 2024-03-02
    4721/409: 2024-03-02
  sheet: 3101b6905c10a35a
  solvedBy: [model-r05]
  item: 3838ed5ae5576f97
  readBy: model-s05
  readOn: 2027-01-09
05-135:
  articles:
    4721/348: 8711ba7f26c17705
    4721/350: 8a52a8105e244ca4
    4721/354: e8facad91375bc26
    4721/351: f1717989200bac3b
  sheet: 5f6fc78ab3507705
  solvedBy: [model-r05]
  item: ed8c8f7e259e9d62
  readBy: model-r05
  readOn: 2027-01-09
05-136:
  articles:
    4721/417: 30f636f5a5961214
    4721/416: 8508f8f3880226b6
  sheet: 61994dd430d85bcc
  solvedBy: [model-r05]
  item: c3b6fdac05df3a30
  readBy: model-r05
  readOn: 2027-01-09
05-137:
  articles:
    6284/8: 427432f7d81f6592
    6284/4: f6bdae0a2f96bd4d
    6284/9: c5d3ccfedb9ea24f
  sheet: b7d6a151c3536247
  solvedBy: [model-r05]
  item: 9fe1f624fb5149fb
  readBy: model-r05
  readOn: 2027-01-09
05-d25:
  articles:
    4721/461: e7b18a4c114903c0
    4721/397: 0346f1c09af8bbaa
  item: a47d06035f22fe21
  readBy: model-audit-a2
  readOn: 2027-01-09
05-d26:
  articles:
    6284/9: c5d3ccfedb9ea24f
  item: a1b836735ce57908
  readBy: model-05b
  readOn: 2027-01-08
05-q17:
  articles:
    4721/335: b1de2833776dcd6b
    4721/336: 892467fc58d71c51
    4721/337: a72983ab4c1233b2
    4721/345: 112501465441773f
    4721/348: 8711ba7f26c17705
    4721/350: 8a52a8105e244ca4
  item: a90c7027f89bbca5
  readBy: model-c1
  readOn: 2027-01-08
05-q18:
  articles:
    4721/405: 3c241e3eceac230d
    4721/406: 16bc8a72b1324fc5
    4721/407: 87ccb53ee55bef84
    4721/408: db79a56022d671b0
    4721/409: eae7552e8c7c80a9
    4721/410: ace60762d76ac300
  amended:
    4721/407: 2024-03-02
    4721/409: 2024-03-02
  item: ece17ee45ac382d8
  readBy: model-05b
  readOn: 2027-01-08
05-q43:
  articles:
    4721/407: 87ccb53ee55bef84
    4721/471: 8e217388668e6126
  amended:
    4721/407: 2024-03-02
    4721/471: 2024-03-02
  item: fe3b54cd37e47407
  readBy: model-ch1
  readOn: 2027-01-09
05-q44:
  articles:
    4721/444: 9b3f09daf6476d27
    4721/440: 8f5ed910f54c4698
  amended:
    4721/444: 2026-07-16
    4721/440: 2026-07-16
  item: 4df3d059ac30a643
  readBy: model-ch1
  readOn: 2027-01-09
