11-011:
  articles:
    5271/46: 582364c89e9973af
    5271/45: e23e95c1c15acdd3
    4721/17: 49a859457c1687a6
    4721/18: 851bc3e7e103e763
  sheet: a5e90ded835ff938
  solvedBy: [model-15a]
  item: c19dbcded206212c
  readBy: model-15a
  readOn: 2027-01-08
11-012:
  articles:
    5271/79: be25498e326f2425
    5271/75: 6c240724e27b1810
  sheet: 8e7ff78dd55bc552
  solvedBy: [model-15a]
  item: 4882fd86bdac6c0c
  readBy: model-15a
  readOn: 2027-01-08
11-013:
  articles:
    5271/211: 7f668ff935dac976
    5271/210: 9bdf5a826456e78d
    5271/213: 3799d18a1ddccd6c
    5271/148: 1d120ff796dea5af
  sheet: 9c8f8f571a778a8f
  solvedBy: [model-15a]
  item: 42937905d4a850df
  readBy: model-15a
  readOn: 2027-01-08
11-014:
  articles:
    5271/74: 52efe8933e2d81ab
  sheet: 27f7581ff6a489d9
  solvedBy: [model-e4]
  item: c13c3e36fc106177
  readBy: model-e4
  readOn: 2027-01-08
11-048:
  articles:
    5271/50: c1827954b8316394
    5271/51: e90dcdfa5908fa59
    5271/45: e23e95c1c15acdd3
  sheet: e8cc7d21c01962e9
  solvedBy: [model-r16]
  item: 7821b21433846d3e
  readBy: model-s16
  readOn: 2027-01-09
11-049:
  articles:
    5271/80: f061fc182a29f622
  amended:
    5271/80: 2026-07-16
  sheet: 30ca5627337adb17
  solvedBy: [model-r16]
  item: 25a74e5abd48c099
  readBy: model-r16
  readOn: 2027-01-09
11-050:
  articles:
    5271/206: 48c6b462f3fa9126
    5271/207: 139edcc6735d1e71
    5271/135: c5aa53259bb5c531
  sheet: e92433adef85bd70
  solvedBy: [model-r16]
  item: aea3f36cce3c28ac
  readBy: model-r16
  readOn: 2027-01-09
11-d05:
  articles:
    5271/74: 52efe8933e2d81ab
  item: 5d0d0fc8067b1ba5
  readBy: model-15b
  readOn: 2027-01-08
11-d06:
  articles:
    5271/75: 6c240724e27b1810
    5271/76: 9a2c92e59e8329e6
  item: 065c60794b330f58
  readBy: model-audit-c6
  readOn: 2027-01-09
11-q05:
  articles:
    5271/45: e23e95c1c15acdd3
    5271/46: 582364c89e9973af
    5271/48: 09725a1a7c632faf
    5271/210: 9bdf5a826456e78d
  item: 071b506a12d25a82
  readBy: model-d1
  readOn: 2027-01-08
11-q06:
  articles:
    5271/75: 6c240724e27b1810
    5271/78: 92b0e5b013c8fdb7
    5271/79: be25498e326f2425
  item: 0320be6167f93126
  readBy: model-15b
  readOn: 2027-01-08
11-q30:
  articles:
    5271/80: f061fc182a29f622
  amended:
    5271/80: 2026-07-16
  item: 824542f10044d4e3
  readBy: model-ch2
  readOn: 2027-01-09
