04-012:
  articles:
    2577/14: 6e2ed518621f07cd
    2577/15: cf526d1c18e36073
    2577/34: 217cb163067ee12e
    2577/32: 33baff81f50c30b4
  sheet: 57d3fe770bce27b5
  solvedBy: [model-02a]
  item: 60e0a6e9d194d965
  readBy: model-02a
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
