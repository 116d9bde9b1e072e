06-066:
  articles:
    6098/478: 3fc4460fdae85412
  sheet: d2021af01e871c69
  solvedBy: [model-08a]
  item: 1e577406e8320ad8
  readBy: model-08a
  readOn: 2027-01-08
06-067:
  articles:
    6098/504: 87cd5f4f8f2a0f47
    1512/61/A: bafc0633a68b43e7
  sheet: e7ea0c6795cf34e6
  solvedBy: [model-08a]
  fault: 'The first sentence of the stem is ungrammatical: the quoted datives ("... kiraya vermeye") cannot govern "yetkisi içeren".'
06-068:
  articles:
    6098/480: 723b22db562de68e
    6098/481: 0b4ea728701023f6
  sheet: f8bda7f5d1e30a5a
  solvedBy: [model-08a]
  item: 0b583719920a22cf
  readBy: model-08a
  readOn: 2027-01-08
06-069:
  articles:
    6098/447: 793e4c089c6efa68
    6098/444: 9c4648ebc7a66389
    6098/445: b6cb7309a259fc67
    6098/446: 9fabddbf22ed5cac
  sheet: 8f37cd8ba53bb7dc
  solvedBy: [model-08a]
  item: 7b7ab265ac01ab03
  readBy: model-08a
  readOn: 2027-01-08
