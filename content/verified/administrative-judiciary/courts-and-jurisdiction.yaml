04-001:
  articles:
    2575/3: 333140a61d891a79
    2575/14: 16573f1d71bb9ea4
    2575/9: 6b9fc0c3351f24e2
    2575/10: d95659974cb49717
  sheet: d3b3cf81c660f070
  solvedBy: [model-02a]
  item: 09e7d05b703cceb1
  readBy: model-02a
  readOn: 2027-01-08
04-002:
  articles:
    2575/24: e60300a7c59dd912
  sheet: 6eb3d0b4e69dab3a
  solvedBy: [model-e1]
  item: 7cc5546553a74839
  readBy: model-m1
  readOn: 2027-01-09
04-003:
  articles:
    2576/7: e4d8ef153e1fc4c6
  amended:
    2576/7: 2026-07-16
  sheet: 5fe38852944c642b
  solvedBy: [model-audit-c1]
  item: 5dca5d461e732d88
  readBy: model-audit-c1
  readOn: 2027-01-09
04-004:
  articles:
    2577/36: fe54b8a1465e5fa9
    2577/33: e7994b4c78d3df59
    2577/32: 33baff81f50c30b4
  sheet: 8d4eda22b0eecca3
  solvedBy: [model-02a]
  item: e47a3f354be11530
  readBy: model-02a
  readOn: 2027-01-08
04-005:
  articles:
    2577/38: 061dc2275f245b9e
    2577/39: 36d2cdb1fc1ed9ff
    2575/27: 948fca300614db89
  sheet: 18170e022fe38623
  solvedBy: [model-02a]
  item: c53f33fa24ca3496
  readBy: model-m1
  readOn: 2027-01-09
04-006:
  articles:
    2247/19: 4b61e986d990f656
    2247/10: f8e8088ed36de9fd
  sheet: a150351051f862c9
  solvedBy: [model-e1]
  item: 867e8ecdfab57fe9
  readBy: model-e1
  readOn: 2027-01-08
04-022:
  articles:
    2577/43: 4d7408a1f5db5f6e
  sheet: d75c2d2e5941d268
  solvedBy: [model-s02]
  item: 3c2955fedf222eed
  readBy: model-s02
  readOn: 2027-01-09
04-023:
  articles:
    2247/24: ae32f8f09ec3e7b2
    2247/25: c920e72e2973a949
    2247/14: e576082a47eb8ae7
    2247/17: 7f63b3a8272f01a8
  sheet: 941dcac9aeed2aa2
  solvedBy: [model-audit-c1]
  item: 7bf31eca135b134e
  readBy: model-m9
  readOn: 2027-01-09
04-024:
  articles:
    2577/37: 070918f338e47a3a
    2576/6: 24d28bc14804329e
    6183/58: 1830a1105628ba59
    2576/13: de53e55642ae3d84
  sheet: a1ce807159807f59
  solvedBy: [model-r02]
  item: 9a269449624ee0e4
  readBy: model-s02
  readOn: 2027-01-09
04-d01:
  articles:
    2247/12: 1272353e4b1ca993
  item: 08c95aefd9948526
  readBy: model-02b
  readOn: 2027-01-08
04-d02:
  articles:
    2577/41: a4b044d2f519f2e8
    2577/42: 2ad9fdecb54e88d0
  item: d8f0e23c55bf1da0
  readBy: model-02b
  readOn: 2027-01-08
04-q01:
  articles:
    2575/24: e60300a7c59dd912
    2575/38: d5e5ac3a5b05a3ba
    2577/7: 9e0151d649d9c94f
  item: c2b6d225e9ce4e0f
  readBy: model-02b
  readOn: 2027-01-08
04-q02:
  articles:
    2577/32: 33baff81f50c30b4
    2577/33: e7994b4c78d3df59
    2577/34: 217cb163067ee12e
    2577/36: fe54b8a1465e5fa9
    2577/14: 6e2ed518621f07cd
    2577/15: cf526d1c18e36073
  item: c1eb1e32513f52ad
  readBy: model-02b
  readOn: 2027-01-08
04-q14:
  articles:
    2576/7: e4d8ef153e1fc4c6
  amended:
    2576/7: 2026-07-16
  item: 4c1030ec713188d9
  readBy: model-audit-c1
  readOn: 2027-01-09
