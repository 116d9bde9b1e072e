08-007:
  articles:
    6100/32: 43f93a9f876f83bc
    6100/94: 047a21b4a8e8b6fd
  sheet: 619ccf09fafb48bb
  solvedBy: [model-audit-a4]
  item: 3e9aa48dc4ffec67
  readBy: model-audit-a4
  readOn: 2027-01-09
08-008:
  articles:
    6100/25: e0835a4c2c7abe55
    6100/24: 8c31925df1b25662
    6100/26: 2e91460e2ee15bb0
    6100/33: 16cf0c6ebf322179
    6100/29: 053b2f45868f9696
  sheet: 9148c3d0c7f33cb7
  solvedBy: [model-11a]
  item: b64488a6a35f8d4c
  readBy: model-m4
  readOn: 2027-01-09
08-009:
  articles:
    6100/26: 2e91460e2ee15bb0
    6100/31: ca414256fee18445
    6100/33: 16cf0c6ebf322179
  sheet: c423d538922ce481
  solvedBy: [model-11a]
  item: 605d86b6813acba1
  readBy: model-11a
  readOn: 2027-01-08
08-082:
  articles:
    6100/24: 8c31925df1b25662
    6100/25: e0835a4c2c7abe55
    6100/28: 0ed3fdeb20e2ba69
    6100/29: 053b2f45868f9696
    6100/30: 1637864dc6af9072
  sheet: 621f7110b82c72a1
  solvedBy: [model-r11]
  item: '0212710423725e42'
  readBy: model-r11
  readOn: 2027-01-09
08-083:
  articles:
    6100/27: 80e5c3d3893a6b26
    6100/30: 1637864dc6af9072
  sheet: a2a3168f0c54941c
  solvedBy: [model-r11]
  item: a1d72bc1db1075a1
  readBy: model-r11
  readOn: 2027-01-09
08-084:
  articles:
    6100/28: 0ed3fdeb20e2ba69
  sheet: 0c6cad85df393741
  solvedBy: [model-r11]
  item: 32272e6bf0bd899a
  readBy: model-r11
  readOn: 2027-01-09
08-q03:
  articles:
    6100/24: 8c31925df1b25662
    6100/25: e0835a4c2c7abe55
    6100/26: 2e91460e2ee15bb0
    6100/31: ca414256fee18445
    6100/33: 16cf0c6ebf322179
  item: a08d09bb4f86d1a2
  readBy: model-audit-a4
  readOn: 2027-01-09
08-q04:
  articles:
    6100/27: 80e5c3d3893a6b26
  item: df0bba316b74aefa
  readBy: model-11b
  readOn: 2027-01-08
