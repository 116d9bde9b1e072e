01-021:
  articles:
    2709/96: 3dda7baa4a04a09e
    2709/75: 10b63d95f1090a71
  sheet: 83734d4ea0f55d0d
  solvedBy: [model-01a]
  item: 3b774bf4337a2fc3
  readBy: model-01b
  readOn: 2027-01-08
01-022:
  articles:
    2709/88: c856e8e47845a7a7
    2709/161: e4c9739b59c66d63
  sheet: 9514b008eac4acfc
  solvedBy: [model-01a]
  item: 7b4f0a8f29fb2aec
  readBy: model-01a
  readOn: 2027-01-08
01-023:
  articles:
    2709/89: 6e6e70d9aa23bd2b
    2709/104: 71c1e7a649e336e0
  sheet: 305e86c634d9de33
  solvedBy: [model-audit-a1]
  item: 427837e36d183bba
  readBy: model-audit-a1
  readOn: 2027-01-09
01-024:
  articles:
    2709/83: e1a9eef79b5a3134
  sheet: 03620412837d2abd
  solvedBy: [model-01a]
  item: 1ebb0d45dc4c6d9a
  readBy: model-01a
  readOn: 2027-01-08
01-025:
  articles:
    2709/85: dd2fa5a6de03cbe0
    2709/84: 6397d52aaedacf98
  sheet: 773c881782413392
  solvedBy: [model-01b]
  item: e4d625c13d81de34
  readBy: model-01b
  readOn: 2027-01-08
01-026:
  articles:
    2709/85: dd2fa5a6de03cbe0
    2709/84: 6397d52aaedacf98
  sheet: 7875acb0abd8c735
  solvedBy: [model-01a]
  item: c090bb50a1dcc531
  readBy: model-01a
  readOn: 2027-01-08
01-027:
  articles:
    2709/98: a01765f2949c283e
    2709/106: a936a597012417db
  sheet: 3f1ed09e2487c49a
  solvedBy: [model-01a]
  item: 411e449c4a871fcb
  readBy: model-01a
  readOn: 2027-01-08
01-028:
  articles:
    2709/161: e4c9739b59c66d63
  sheet: b7ad39e9f2b0520c
  solvedBy: [model-e1]
  item: 74769c64c86c3181
  readBy: model-e1
  readOn: 2027-01-08
01-057:
  articles:
    2709/82: 11c9dffaf5345e0d
  sheet: 0a03c066172ba350
  solvedBy: [model-r01]
  item: b18c96c02b8b9714
  readBy: model-r01
  readOn: 2027-01-09
01-058:
  articles:
    2709/87: afe8c7e5680b4bdb
    2709/96: 3dda7baa4a04a09e
    2709/75: 10b63d95f1090a71
  sheet: 79881a772f21c73f
  solvedBy: [model-r01]
  item: 0376719bb4648b43
  readBy: model-r01
  readOn: 2027-01-09
01-059:
  articles:
    2709/92: 358e3a509559a52b
  sheet: 433b4fd17a856020
  solvedBy: [model-audit-c1]
  item: 8ee150b0f695e3f8
  readBy: model-audit-c1
  readOn: 2027-01-09
01-060:
  articles:
    2709/93: b1766f5c8d2ff774
    2709/75: 10b63d95f1090a71
  sheet: da9c0f1e5f742d17
  solvedBy: [model-audit-b1]
  item: e6301928f3c46d07
  readBy: model-audit-b1
  readOn: 2027-01-09
01-061:
  articles:
    2709/94: 5fb50fb80c936741
    2709/75: 10b63d95f1090a71
  sheet: 6880c4d63ed7521a
  solvedBy: [model-audit-b1]
  item: 060bf1f28baedc00
  readBy: model-audit-b1
  readOn: 2027-01-09
01-062:
  articles:
    2709/95: b6b8a610d43377a6
  sheet: 191e972111179afe
  solvedBy: [model-r01]
  item: 889a9a5bbf3e0715
  readBy: model-r01
  readOn: 2027-01-09
01-063:
  articles:
    2709/97: 364daa1914c1828f
  sheet: 8f7e59191f3de136
  solvedBy: [model-r01]
  item: 1593a438c3f7770c
  readBy: model-r01
  readOn: 2027-01-09
01-d08:
  articles:
    2709/89: 6e6e70d9aa23bd2b
  item: 72c511df18abcbb2
  readBy: model-01b
  readOn: 2027-01-08
01-d09:
  articles:
    2709/85: dd2fa5a6de03cbe0
    2709/84: 6397d52aaedacf98
  item: 11d254d0a55d5aad
  readBy: model-01b
  readOn: 2027-01-08
01-d10:
  articles:
    2709/85: dd2fa5a6de03cbe0
  item: 401efb79cce51bfd
  readBy: model-01b
  readOn: 2027-01-08
01-d11:
  articles:
    2709/98: a01765f2949c283e
  item: b87e2f5d6344bfa7
  readBy: model-01b
  readOn: 2027-01-08
01-d12:
  articles:
    2709/161: e4c9739b59c66d63
  item: 3ae04e3d2d1907f1
  readBy: model-01b
  readOn: 2027-01-08
01-d13:
  articles:
    2709/161: e4c9739b59c66d63
  item: 4d247d990a7dde01
  readBy: model-01b
  readOn: 2027-01-08
01-q11:
  articles:
    2709/83: e1a9eef79b5a3134
  item: ff4823fdd3c9361e
  readBy: model-m1
  readOn: 2027-01-09
01-q12:
  articles:
    2709/96: 3dda7baa4a04a09e
    2709/75: 10b63d95f1090a71
    2709/84: 6397d52aaedacf98
    2709/87: afe8c7e5680b4bdb
    2709/89: 6e6e70d9aa23bd2b
    2709/105: 7b5e3f5697323a48
    2709/106: a936a597012417db
    2709/116: ca5ea0ea02d87ff3
  item: 2e93a56f4b340591
  readBy: model-m1
  readOn: 2027-01-09
