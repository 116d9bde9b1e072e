13-012:
  articles:
    3065/10: 456ac4120ca15c3b
  sheet: 50257aeae38c5329
  solvedBy: [model-18a]
  item: 3bf3e5ea5cd5650b
  readBy: model-18a
  readOn: 2027-01-08
13-013:
  articles:
    4760/4: f2f48afd0d23620a
    4760/1: 2c7c457366122ba6
    3065/1: f9c48bd413cb9619
  sheet: 76295dbbbb0ad12d
  solvedBy: [model-18a]
  item: b3ac9913ef05a539
  readBy: model-18a
  readOn: 2027-01-08
13-014:
  articles:
    488/27: 1434ac4dd6264782
    488/26: b3f451df0119f833
  sheet: 17f8c3db0826991a
  solvedBy: [model-e1]
  item: 2a6228e79a35efdf
  readBy: model-e1
  readOn: 2027-01-08
13-030:
  articles:
    3065/3: 0f66719405af5740
  sheet: abb95565c959c4b6
  solvedBy: [model-r18]
  item: 792605c13760975e
  readBy: model-r18
  readOn: 2027-01-09
13-031:
  articles:
    488/3: 8b5431d41646cff6
    488/5: 8b1f26d6b397399a
    488/6: 099a62b51eebd22c
    488/8: f3582ba4ad7bb1ba
  sheet: 5efe32970b723489
  solvedBy: [model-r18]
  item: 5856eb5801aae7f7
  readBy: model-r18
  readOn: 2027-01-09
13-q05:
  articles:
    3065/1: f9c48bd413cb9619
    3065/2: c149b287162600f0
    3065/3: 0f66719405af5740
    3065/8: 5563ff933862ba23
    3065/10: 456ac4120ca15c3b
    3065/20: f4628856158d1623
    3065/24: 57f72bf3dd82c12a
    3065/29: 6750c10494a1626b
  item: 1c84430b2e841fec
  readBy: model-18b
  readOn: 2027-01-08
13-q06:
  articles:
    488/1: c7a751a14a518189
    488/3: 8b5431d41646cff6
    488/5: 8b1f26d6b397399a
    488/6: 099a62b51eebd22c
    488/24: 8a5ab34c6fcd8215
    488/27: 1434ac4dd6264782
  item: bece0c60236f1476
  readBy: model-18b
  readOn: 2027-01-08
