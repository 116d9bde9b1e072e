07-006:
  articles:
    6102/16: 13e491f40ef3ffed
    6102/14: df08377a75b057d6
    6102/12: 7419c7e28512b5a6
  sheet: 8cc54fe36d65a123
  solvedBy: [model-09a]
  item: c48dad63bcc5b672
  readBy: model-09a
  readOn: 2027-01-08
07-007:
  articles:
    6102/13: c45742dbe7989526
  sheet: a8a6566db6366ceb
  solvedBy: [model-09a]
  item: d56110dfccf6c918
  readBy: model-09b
  readOn: 2027-01-08
07-008:
  articles:
    6102/18: 033fe1b224e6d8df
    6102/16: 13e491f40ef3ffed
  sheet: 19c38f612ee8d090
  solvedBy: [model-09a]
  item: 4009826fd6b70bcc
  readBy: model-09a
  readOn: 2027-01-08
07-009:
  articles:
    6102/23: cc938fd8299f25a5
    6098/223: 39910182342b417d
  sheet: bb0d3d1bdb68a9d7
  solvedBy: [model-audit-a3]
  item: 13ce8454cecb7bec
  readBy: model-audit-a3
  readOn: 2027-01-09
07-010:
  articles:
    6102/21: bef1d6c51bdcfba4
    6102/94: e033331ee469246c
  sheet: 502607c8b46980c6
  solvedBy: [model-e3]
  item: dac204e13a6e7203
  readBy: model-e3
  readOn: 2027-01-08
07-082:
  articles:
    6102/15: 739668b4acb8a66b
    6102/22: 8d00c15c024aa27e
    6102/20: 976865b7a330f8e0
    6102/53: 7030a4fb761bf50d
    4721/950: 2abd871faa68dcee
  sheet: 9ec37e6e4af33193
  solvedBy: [model-r09]
  item: 5d1fe70d0930f7a7
  readBy: model-r09
  readOn: 2027-01-09
07-083:
  articles:
    6102/20: 976865b7a330f8e0
  sheet: ded4360e641992c4
  solvedBy: [model-r09]
  item: 99912e73e58ef1e8
  readBy: model-r09
  readOn: 2027-01-09
07-084:
  articles:
    6102/17: da1e41a91b0b6423
    6102/1064: c5f9010ddaf06aeb
    6102/124: a942152da0f67e94
  sheet: 9c367ae5d76756a0
  solvedBy: [model-s09]
  item: ea6a047eadc69c89
  readBy: model-s09
  readOn: 2027-01-09
07-085:
  articles:
    6102/12: 7419c7e28512b5a6
  sheet: dffaa867b790e435
  solvedBy: [model-r09]
  item: fa26cbbc086b590c
  readBy: model-r09
  readOn: 2027-01-09
07-d02:
  articles:
    6102/21: bef1d6c51bdcfba4
  item: 607814c84cd8ab8a
  readBy: model-09b
  readOn: 2027-01-08
07-d03:
  articles:
    6102/21: bef1d6c51bdcfba4
  item: ac9dce28e58a0d98
  readBy: model-audit-c4
  readOn: 2027-01-09
07-d04:
  articles:
    6102/23: cc938fd8299f25a5
    6098/223: 39910182342b417d
    6098/225: f5ea78e371d4eb95
  item: 8f680734ff62df3d
  readBy: model-c2
  readOn: 2027-01-08
07-d05:
  articles:
    6102/23: cc938fd8299f25a5
    6098/223: 39910182342b417d
  item: 1eeb7c5620e7e5f4
  readBy: model-09b
  readOn: 2027-01-08
07-q03:
  articles:
    6102/12: 7419c7e28512b5a6
    6102/13: c45742dbe7989526
    6102/14: df08377a75b057d6
    6102/16: 13e491f40ef3ffed
  item: 5c2df969a50958eb
  readBy: model-09b
  readOn: 2027-01-08
07-q04:
  articles:
    6102/18: 033fe1b224e6d8df
    6102/19: d33db9ecf9010ad9
    6102/20: 976865b7a330f8e0
    6102/22: 8d00c15c024aa27e
  item: 829fe7a412020c12
  readBy: model-09b
  readOn: 2027-01-08
