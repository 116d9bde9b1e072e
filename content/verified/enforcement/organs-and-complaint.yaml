09-001:
  articles:
    2004/16: 39fc2d4c9353b974
  sheet: a50d8609002691fc
  solvedBy: [model-13a]
  item: 92c78f029f46e2ae
  readBy: model-13a
  readOn: 2027-01-08
09-002:
  articles:
    2004/18: d734422444bcb839
    6100/150: 70c118cff6f48b7d
  sheet: fb4bfd167b13b254
  solvedBy: [model-e4]
  item: 27d000cbbff6f817
  readBy: model-e4
  readOn: 2027-01-08
09-003:
  articles:
    2004/5: 27efd4b0b4de73a6
  sheet: 5f295b82c3c59517
  solvedBy: [model-13a]
  item: e68d25e43919e25f
  readBy: model-13a
  readOn: 2027-01-08
09-004:
  articles:
    2004/51: 18b8b9fed1be6ed0
  sheet: 612f4a9d7ea6da83
  solvedBy: [model-13a]
  item: 6a8fa318d7cd31bf
  readBy: model-13a
  readOn: 2027-01-08
09-039:
  articles:
    2004/9: d698f5ccb17f2d80
  sheet: 23c19d0c0e14dfba
  solvedBy: [model-r13]
  item: d65df0e96d5d1fec
  readBy: model-r13
  readOn: 2027-01-09
09-040:
  articles:
    2004/50: 83ade2b828ea75a0
    6100/10: bb381b50a379151e
  sheet: fcffb91ee0b7c70d
  solvedBy: [model-r13]
  item: b53c8ba37e030496
  readBy: model-r13
  readOn: 2027-01-09
09-041:
  articles:
    2004/56: f78dad7472889473
    2004/52: bdda1bbf03866dcc
    2004/62: 997bd00b28505014
    2004/19: 44adba9935bd71ad
  amended:
    2004/19: 2024-03-02
  sheet: ab67683db42155e1
  solvedBy: [model-r13]
  item: 0ade74a432661f8e
  readBy: model-r13
  readOn: 2027-01-09
09-042:
  articles:
    2004/363: c9a630a0b20abec4
    2004/22: 710cf6941c373803
  amended:
    2004/363: 2024-03-02
  sheet: 897b3d6dff92ce42
  solvedBy: [model-r13]
  item: 32e299abc387d5e6
  readBy: model-r13
  readOn: 2027-01-09
09-d01:
  articles:
    2004/16: 39fc2d4c9353b974
  item: a69c34ae0cdd80f8
  readBy: model-13b
  readOn: 2027-01-08
09-d02:
  articles:
    2004/363: c9a630a0b20abec4
  amended:
    2004/363: 2024-03-02
  item: a7be9e7d291df8af
  readBy: model-13b
  readOn: 2027-01-08
09-d03:
  articles:
    2004/7: b3c45559f5ac7531
    2004/5: 27efd4b0b4de73a6
  item: bafb85d1feca8820
  readBy: model-13b
  readOn: 2027-01-08
09-d04:
  articles:
    2004/52: bdda1bbf03866dcc
    2004/19: 44adba9935bd71ad
  amended:
    2004/19: 2024-03-02
  item: 5f221e0643bc01a1
  readBy: model-audit-c4
  readOn: 2027-01-09
09-q01:
  articles:
    2004/16: 39fc2d4c9353b974
    2004/17: d624a3e9ce1a054f
    2004/18: d734422444bcb839
    2004/22: 710cf6941c373803
  item: 82e06638a814b533
  readBy: model-audit-a3
  readOn: 2027-01-09
09-q02:
  articles:
    2004/5: 27efd4b0b4de73a6
    2004/6: 9f41e82e30d51afc
    2004/7: b3c45559f5ac7531
  item: e2afec436a098e32
  readBy: model-13b
  readOn: 2027-01-08
09-q19:
  articles:
    2004/363: c9a630a0b20abec4
    2004/364: 1544b7dfdc260660
    2004/353: 547ecfe22b174b0f
    2004/164: 2deb0a2c171ec6b2
    2004/182: e8f798434f3f9b11
    2004/254: e5c5749e0e8d68b9
    2004/308/a: eb69459e95d9dc2a
  amended:
    2004/363: 2024-03-02
    2004/364: 2024-03-02
    2004/353: 2024-03-02
    2004/164: 2024-03-02
    2004/182: 2024-03-02
    2004/254: 2024-03-02
    2004/308/a: 2024-03-02
  item: d3dfceff8e8b5607
  readBy: model-ch1
  readOn: 2027-01-09
