10-021:
  articles:
    5237/40: f1d4529a1b679713
    5237/247: e04fb39fd29b5a6b
    5237/39: 18ab96c4f7800fca
    5237/38: faffe566fdb52ddd
  sheet: c214f8d897042f0e
  solvedBy: [model-audit-c6]
  item: 20861327237b7f45
  readBy: model-audit-c6
  readOn: 2027-01-09
10-022:
  articles:
    5237/38: faffe566fdb52ddd
    5237/6: 82378c13bb74caab
  sheet: db55a2700cdebcde
  solvedBy: [model-14a]
  item: b448ce12550107cf
  readBy: model-14a
  readOn: 2027-01-08
10-023:
  articles:
    5237/37: fabfb6ce97a47f6b
    5237/30: a6b66f2552c003c1
    5237/40: f1d4529a1b679713
  sheet: 4b1e6b547bff1ca9
  solvedBy: [model-14a]
  item: 2930244394b4e75a
  readBy: model-14a
  readOn: 2027-01-08
10-024:
  articles:
    5237/41: 3add239afb9527ef
    5237/36: 95a68e9abecbd67b
    5237/168: 6ff6f7956468cb75
  sheet: 15e7f03bbf81f124
  solvedBy: [model-e4]
  item: 111d1fa4d8ab4f61
  readBy: model-m5
  readOn: 2027-01-09
10-025:
  articles:
    5237/40: f1d4529a1b679713
    5237/39: 18ab96c4f7800fca
    5237/167: 7f4e53a53d79085d
    5237/165: 8550a38a94e3e8fb
  sheet: 954b7e7b28ac269e
  solvedBy: [model-14a]
  item: e8a33444c21755be
  readBy: model-14a
  readOn: 2027-01-08
10-075:
  articles:
    5237/39: 18ab96c4f7800fca
  sheet: b745b31141d09144
  solvedBy: [model-r14]
  item: e5e9cf2823f8f2ef
  readBy: model-s14
  readOn: 2027-01-09
10-076:
  articles:
    5237/40: f1d4529a1b679713
    5237/35: 1ff56df5688a62fa
  amended:
    5237/35: 2025-06-04
  sheet: 1f82d79da0db34c8
  solvedBy: [model-r14]
  item: f920f034d2b0b6e9
  readBy: model-r14
  readOn: 2027-01-09
10-077:
  articles:
    5326/14: 9f783141f781c77a
  sheet: cc444485fce0ee50
  solvedBy: [model-r14]
  item: cd3dee9051f2ca97
  readBy: model-r14
  readOn: 2027-01-09
10-078:
  articles:
    5237/38: faffe566fdb52ddd
    5237/37: fabfb6ce97a47f6b
    5237/39: 18ab96c4f7800fca
  sheet: 5abb6800dc1cd8fa
  solvedBy: [model-r14]
  item: 362013ac1615c472
  readBy: model-r14
  readOn: 2027-01-09
10-q09:
  articles:
    5237/38: faffe566fdb52ddd
    5237/39: 18ab96c4f7800fca
    5237/40: f1d4529a1b679713
    5237/94: 20af0d0960adc0f1
  item: f457866abb403230
  readBy: model-m5
  readOn: 2027-01-09
10-q10:
  articles:
    5237/39: 18ab96c4f7800fca
    5237/40: f1d4529a1b679713
  item: 6d4f5dfdc40c9db1
  readBy: model-c2
  readOn: 2027-01-08
