03-030:
  articles:
    2942/3: 0c157b25803a64bb
    2942/6: 1bed265c9ed03255
    2942/7: 18f2554a539a9f55
    2942/8: 1c79cbec860ae4bc
  sheet: 1fc39f8b98510585
  solvedBy: [model-audit-c1]
  item: 8c9cf6ccd6fc57ab
  readBy: model-audit-c1
  readOn: 2027-01-09
03-031:
  articles:
    2942/27: ba9f52b857136345
    2709/47: 09ca6a0f35cdacb2
  sheet: c1c25765e4b7eb92
  solvedBy: [model-03a, model-03b]
  item: 950fdb9753dc63c6
  readBy: model-03a
  readOn: 2027-01-08
03-032:
  articles:
    2942/14: 4f89a4c8c4bee000
    2942/10: a9077f96b08daa1b
  amended:
    2942/14: 2024-12-25
    2942/10: 2026-02-12
  sheet: d745c4f810783c0e
  solvedBy: [model-03a]
  item: 0ff8b80ec3ee3643
  readBy: model-03b
  readOn: 2027-01-08
03-033:
  articles:
    2942/23: 2a9113eda5701d20
    2942/3: 0c157b25803a64bb
  sheet: 3e7a1d62fc9bc240
  solvedBy: [model-audit-a1]
  item: 5dbb809e607bf366
  readBy: model-audit-a1
  readOn: 2027-01-09
03-065:
  articles:
    2942/30: 64471329a312084c
  sheet: f58da5e5ee21b20d
  solvedBy: [model-r03]
  item: 23fdb8a4716f88d5
  readBy: model-r03
  readOn: 2027-01-09
03-066:
  articles:
    2942/5: 7cd8545c83eff8a8
    2942/6: 1bed265c9ed03255
  sheet: 3d0b148a00f18bf1
  solvedBy: [model-r03]
  item: dd1fa2799e6a4303
  readBy: model-r03
  readOn: 2027-01-09
03-067:
  articles:
    2709/46: 1ea83a8a9c122033
  sheet: 144ca0fb114ffcf8
  solvedBy: [model-s03]
  item: 4e71d8ad33f33710
  readBy: model-s03
  readOn: 2027-01-09
03-068:
  articles:
    2709/43: 2bdb7b8f059facde
  sheet: 490f562fa98f7914
  solvedBy: [model-r03, model-s03]
  item: c93266b4287fda31
  readBy: model-r03
  readOn: 2027-01-09
03-d12:
  articles:
    2942/14: 4f89a4c8c4bee000
    2942/10: a9077f96b08daa1b
  amended:
    2942/14: 2024-12-25
    2942/10: 2026-02-12
  item: dbe494287328a8e2
  readBy: model-03b
  readOn: 2027-01-08
03-d13:
  articles:
    2942/23: 2a9113eda5701d20
    2942/3: 0c157b25803a64bb
  item: 5ec8618eccbe7251
  readBy: model-03b
  readOn: 2027-01-08
03-d14:
  articles:
    2942/8: 1c79cbec860ae4bc
    2942/10: a9077f96b08daa1b
  amended:
    2942/10: 2026-02-12
  item: a982884db1412050
  readBy: model-03b
  readOn: 2027-01-08
03-d15:
  articles:
    2942/7: 18f2554a539a9f55
  item: 3fad8b8e70365032
  readBy: model-03b
  readOn: 2027-01-08
03-q13:
  articles:
    2709/46: 1ea83a8a9c122033
    2942/3: 0c157b25803a64bb
    2942/5: 7cd8545c83eff8a8
    2942/6: 1bed265c9ed03255
    2942/8: 1c79cbec860ae4bc
    2942/10: a9077f96b08daa1b
    2942/14: 4f89a4c8c4bee000
    2942/27: ba9f52b857136345
  amended:
    2942/10: 2026-02-12
    2942/14: 2024-12-25
  item: 4a892a5ce4750e54
  readBy: model-audit-c1
  readOn: 2027-01-09
03-q14:
  articles:
    2709/47: 09ca6a0f35cdacb2
  item: e8baac5e0182126a
  readBy: model-03b
  readOn: 2027-01-08
03-q21:
  articles:
    2942/10: a9077f96b08daa1b
    2942/14: 4f89a4c8c4bee000
  amended:
    2942/10: 2026-02-12
    2942/14: 2024-12-25
  item: 127963d81a21bb60
  readBy: model-ch2
  readOn: 2027-01-09
