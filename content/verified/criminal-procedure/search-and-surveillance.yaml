11-020:
  articles:
    5271/139: bb23e722cb003b65
    5271/119: 462d77137aea841f
    5271/118: 0841da34be2e2cce
    5271/127: 6afbbf8e7ec7a121
    5271/135: c5aa53259bb5c531
  sheet: ab14bf96153a6148
  solvedBy: [model-16a]
  item: f1ed01a61134c764
  readBy: model-16a
  readOn: 2027-01-08
11-021:
  articles:
    5271/127: 6afbbf8e7ec7a121
  sheet: b4c5fe7cd885d3ad
  solvedBy: [model-16a]
  item: 09490fe4a1ca2b61
  readBy: model-16a
  readOn: 2027-01-08
11-022:
  articles:
    5271/130: 861c75e563dc7105
  sheet: 1c1f956336d3bc79
  solvedBy: [model-16a]
  item: 28cffb784c7fdb06
  readBy: model-16a
  readOn: 2027-01-08
11-023:
  articles:
    5271/138: a5c7b4f651136c9b
    5271/135: c5aa53259bb5c531
    5271/45: e23e95c1c15acdd3
  sheet: 3a7394264c2f4d0a
  solvedBy: [model-16a]
  item: 0818b55820356266
  readBy: model-16a
  readOn: 2027-01-08
