05-082:
  articles:
    4721/705: 02498b98415cd188
    1512/61/A: bafc0633a68b43e7
    4721/599: eac9b8cea89cc4bd
  sheet: f451c4951068313f
  solvedBy: [model-06a]
  item: 6b8b2d480becbff9
  readBy: model-06a
  readOn: 2027-01-08
05-083:
  articles:
    4721/713: e21c9967f6e57dc2
    4721/712: 6a0d8ceb3e731523
  sheet: 5e084e160670b75a
  solvedBy: [model-06a]
  item: dc5a680dd94640ad
  readBy: model-06a
  readOn: 2027-01-08
05-084:
  articles:
    4721/733: a38e9dcd216b2a4a
    4721/734: 573e1251d1c67148
    4721/732: a3527c8d6c1f0b73
    4721/Geçici 1: 22adfe0008b162c7
  sheet: 78fdf374ad150699
  solvedBy: [model-06a]
  fault: The explanation, the why of E and two basis texts state the one-year limit and the defendant for pre-emption at large, and call two years the old rule. TBK 242 still gives contractual pre-emption two years, and at times the seller as defendant; the sentences need "yasal".
05-085:
  articles:
    4721/725: 1b3e52b74991bf41
  sheet: 989a2bfbce027ec3
  solvedBy: [model-06a]
  item: 663270a5e7c18a13
  readBy: model-06a
  readOn: 2027-01-08
