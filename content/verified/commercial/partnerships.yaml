07-033:
  articles:
    6098/629: bafd75ea5405f1d4
    6102/219: 565f86106ee888f9
  sheet: 6d5335d3ec4ea051
  solvedBy: [model-09a]
  item: c95864ae06f5530e
  readBy: model-09a
  readOn: 2027-01-08
07-034:
  articles:
    6102/237: 317c1ce2cc23df8d
    6102/236: 26fa8fefb550c34e
  sheet: 5621cd6cfe7fdd5e
  solvedBy: [model-e3]
  item: 042a2b36d4f2baba
  readBy: model-e3
  readOn: 2027-01-08
07-035:
  articles:
    6102/304: 74dbd58b9cf4d0cb
    6102/211: 99cfc4e5ad8d5f14
  sheet: 90ef92e32f260c17
  solvedBy: [model-09a]
  item: 862593b9ad3f3c9a
  readBy: model-09a
  readOn: 2027-01-08
07-036:
  articles:
    6102/311: 655bd2ffc84e9cfb
    6102/231: ba515bdeda794ddb
    6102/309: 93bae7f90af9b7c8
  sheet: 6885086ac0cddc9e
  solvedBy: [model-e3]
  item: b2bd8cb586310335
  readBy: model-e3
  readOn: 2027-01-08
07-037:
  articles:
    6102/322: 550757202e2e33a2
    6102/321: bd7bc8ff688f5732
  sheet: f37e63f09df255f4
  solvedBy: [model-09a]
  item: 9a90edc7072a4e4e
  readBy: model-09a
  readOn: 2027-01-08
07-105:
  articles:
    6098/623: 487852e312086b98
  sheet: 4395b2e5bbfb3ea9
  solvedBy: [model-r09]
  item: 13ae0e4695afacbe
  readBy: model-r09
  readOn: 2027-01-09
07-106:
  articles:
    6102/223: e33c5a1c1f9fa3f5
  sheet: 3a712b22520a0adf
  solvedBy: [model-r09]
  item: f35a1a26c0468399
  readBy: model-r09
  readOn: 2027-01-09
07-107:
  articles:
    6102/230: 53cb87cc5a43ad7d
    6102/304: 74dbd58b9cf4d0cb
  sheet: 3c0c10c5036a4834
  solvedBy: [model-r09]
  item: 7df14f6990f9e524
  readBy: model-r09
  readOn: 2027-01-09
07-108:
  articles:
    6102/328: d49b6f18325d5edf
    6102/316: 303637b75ad9daba
    6102/304: 74dbd58b9cf4d0cb
  sheet: 9a7e2302485ec12b
  solvedBy: [model-r09]
  item: 5eab730407ae977e
  readBy: model-r09
  readOn: 2027-01-09
07-d19:
  articles:
    6102/264: baa8860811ab1c95
    6102/265: 6296f56c5810a69a
  item: aeb28911521ab5b3
  readBy: model-c2
  readOn: 2027-01-08
07-q15:
  articles:
    6098/620: 4d4470e9d5f5c911
    6098/623: 487852e312086b98
    6098/624: 476dc805baf8474f
    6098/629: bafd75ea5405f1d4
    6098/638: 683a6c068291d197
    6098/640: 7b740d37e7af197e
  item: fd65e588548ae352
  readBy: model-09b
  readOn: 2027-01-08
07-q16:
  articles:
    6102/236: 26fa8fefb550c34e
    6102/237: 317c1ce2cc23df8d
    6102/317: 0b04092ff27bbb6c
    6102/320: 2d29333dd00a40b9
    6102/321: bd7bc8ff688f5732
    6102/322: 550757202e2e33a2
  item: 034957af7c5e4d48
  readBy: model-09b
  readOn: 2027-01-08
