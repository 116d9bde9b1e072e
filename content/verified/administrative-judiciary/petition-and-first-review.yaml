04-012:
  articles:
    2577/14: 6e2ed518621f07cd
    2577/15: cf526d1c18e36073
    2577/34: 217cb163067ee12e
    2577/32: 33baff81f50c30b4
  sheet: 5eb10aa7acbe913d
  solvedBy: [model-e1]
  item: a51f1dfc566022c5
  readBy: model-e1
  readOn: 2027-01-08
04-013:
  articles:
    2577/15: cf526d1c18e36073
    2577/14: 6e2ed518621f07cd
  sheet: d9803569742f372b
  solvedBy: [model-02a]
  item: bff96e7bc20f11db
  readBy: model-02a
  readOn: 2027-01-08
04-014:
  articles:
    2577/16: 736666bf6126a898
  sheet: df18b4272d711732
  solvedBy: [model-02a]
  item: ae810fac70215691
  readBy: model-02a
  readOn: 2027-01-08
04-028:
  articles:
    2577/4: 198905c12db18a03
  sheet: fd6f152d018cb709
  solvedBy: [model-r02]
  item: c999bb88f2417df2
  readBy: model-r02
  readOn: 2027-01-09
04-029:
  articles:
    2577/5: 30344931e2e6b7c4
    2577/3: 9668d4935f24978d
    2577/15: cf526d1c18e36073
  sheet: bfcead32632cf003
  solvedBy: [model-audit-c1]
  item: c209227a142c4433
  readBy: model-audit-c1
  readOn: 2027-01-09
04-030:
  articles:
    2577/6: 9d71ed8f4892157c
  sheet: 67c26d57e6388621
  solvedBy: [model-r02]
  item: 723f0a00eb14f7b3
  readBy: model-r02
  readOn: 2027-01-09
04-d11:
  articles:
    2577/14: 6e2ed518621f07cd
    2577/20/A: 3cd0e40a24476b77
    2577/20/B: f54baa6089fc46a5
  item: 6386790d1811f45d
  readBy: model-02b
  readOn: 2027-01-08
04-d12:
  articles:
    2577/15: cf526d1c18e36073
    2577/8: b051455713dbe951
  item: 36781958b5e52f07
  readBy: model-02b
  readOn: 2027-01-08
04-d13:
  articles:
    2577/16: 736666bf6126a898
    2577/27: afb3111c8ae13e9c
  item: 0230a8d65660d37f
  readBy: model-audit-a1
  readOn: 2027-01-09
04-q05:
  articles:
    2577/14: 6e2ed518621f07cd
    2577/15: cf526d1c18e36073
    2577/3: 9668d4935f24978d
    2577/5: 30344931e2e6b7c4
  item: 234fb06491b66819
  readBy: model-02b
  readOn: 2027-01-08
04-q06:
  articles:
    2577/3: 9668d4935f24978d
    2577/4: 198905c12db18a03
    2577/5: 30344931e2e6b7c4
    2577/6: 9d71ed8f4892157c
  item: c9394065fbb28826
  readBy: model-02b
  readOn: 2027-01-08
