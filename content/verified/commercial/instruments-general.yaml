07-057:
  articles:
    2004/167: 8d33aa796d2dd26b
    6102/831: 1ebbaf562f64c334
  sheet: f4e6c926545f989d
  solvedBy: [model-e3]
  item: b3883dc105d928f7
  readBy: model-e3
  readOn: 2027-01-08
07-058:
  articles:
    6102/647: 4d66c66350f1ae6e
    6102/654: 643966ebef42d446
  sheet: e6f67c2c3eca675d
  solvedBy: [model-10a]
  item: 7db782e0e1aba863
  readBy: model-10a
  readOn: 2027-01-08
07-059:
  articles:
    6102/687: d706f3c4361272fa
    6102/778: 4bd9123294173f5c
    6102/779: 7181edc121492062
  sheet: 43745605d72679d1
  solvedBy: [model-e3]
  item: a9644f3a34826a80
  readBy: model-m3
  readOn: 2027-01-09
07-060:
  articles:
    6102/763: 4b09b25ac896a096
    6102/764: b9f439559ce802eb
  sheet: 993e6ac1d25fe92a
  solvedBy: [model-10a]
  item: ae3b1ee94ee1f557
  readBy: model-10a
  readOn: 2027-01-08
07-127:
  articles:
    6102/659: 0d4b97396df4f2e5
  sheet: 914216958f4a8416
  solvedBy: [model-r10]
  item: 80e4d1ac35e72c4e
  readBy: model-r10
  readOn: 2027-01-09
07-128:
  articles:
    6102/652: 0a9ebd016703f9f8
    6102/651: 3edf89e6739490ec
    6102/646: cf357065e133bf39
  sheet: 065e9eaccb8f35de
  solvedBy: [model-audit-b3]
  item: 14d8e98cf8485a70
  readBy: model-audit-b3
  readOn: 2027-01-09
07-129:
  articles:
    6102/830: f81d6ed7441df9e3
    6102/776: fa8720e454b125d8
    6102/826: 8816e56cccf4a99b
  sheet: 639cbe879b0da915
  solvedBy: [model-r10]
  item: c581afda775c6c9c
  readBy: model-s10
  readOn: 2027-01-09
07-d30:
  articles:
    6102/761: 18dc3057cd20c4ad
    6102/764: b9f439559ce802eb
  item: eebe5662fe25c1a4
  readBy: model-10b
  readOn: 2027-01-08
07-q23:
  articles:
    6102/647: 4d66c66350f1ae6e
    6102/654: 643966ebef42d446
    6102/658: 78179e8fcad8e459
    6102/659: 0d4b97396df4f2e5
    6102/825: 140b31b83721cc83
  item: 25f99d2e4c2918f0
  readBy: model-m3
  readOn: 2027-01-09
07-q24:
  articles:
    6102/757: 335d868b05527f0e
    6102/758: 32bde8277d076544
    6102/759: efa48c51397a9a67
    6102/761: 18dc3057cd20c4ad
    6102/762: 27aec2c59a30f9bf
    6102/763: 4b09b25ac896a096
    6102/764: b9f439559ce802eb
    6102/652: 0a9ebd016703f9f8
  item: 8b1e9857b8e07c1f
  readBy: model-10b
  readOn: 2027-01-08
