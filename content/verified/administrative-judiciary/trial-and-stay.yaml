04-015:
  articles:
    2577/17: 78dca0374cc74ec8
  sheet: 1073117ef6e557ae
  solvedBy: [model-02a]
  item: 253929dcffc35e37
  readBy: model-02a
  readOn: 2027-01-08
04-016:
  articles:
    2577/20/A: 3cd0e40a24476b77
    2577/16: 736666bf6126a898
    2577/27: afb3111c8ae13e9c
    2577/45: 39c391f2ed1c34b8
  sheet: a5143e41fce2bbdb
  solvedBy: [model-02a]
  fault: The why of option D and the text for İYUK 27 open every stay ruling in the general procedure to objection; those given during istinaf or temyiz are final (İYUK 52/4).
04-017:
  articles:
    2577/27: afb3111c8ae13e9c
  sheet: 8ff0591fabf902d1
  solvedBy: [model-02a]
  item: 47464b73f8f70a9a
  readBy: model-02a
  readOn: 2027-01-08
04-018:
  articles:
    2577/28: 4ab24628c1978185
    2577/52: aea1129745de37a7
  sheet: c2a2974759858b7f
  solvedBy: [model-02a]
  item: 79670f9797356f73
  readBy: model-02a
  readOn: 2027-01-08
