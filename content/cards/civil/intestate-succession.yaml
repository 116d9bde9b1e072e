topic: civil.intestate-succession
cards:
  - id: 05-q19
    kind: quick
    front: Yasal mirasçılıkta zümre sistemi
    conditions:
      - Birinci zümre altsoydur; çocukların payı eşittir ve önce ölen çocuğun payı kendi altsoyuna geçer.
      - Altsoy yoksa ana ve baba eşit payla mirasçı olur; önce ölenin yerine onun altsoyu geçer.
      - İlk iki zümrede mirasçı yoksa sıra büyük ana ve büyük babaların zümresine gelir.
    deadlines: []
    notes:
      - Sağ kalan eş varken üçüncü zümrede halefiyet amca, hala, dayı ve teyzede durur; kuzenler mirasçı olamaz.
      - Soybağı tanıma ya da hükümle kurulan evlilik dışı çocuk, baba tarafına evlilik içi çocuk gibi mirasçı olur.
      - Evlatlık ile altsoyu, evlat edinenin yasal mirasçısıdır; evlatlık öz ailesine de mirasçı olmayı sürdürür.
      - Evlat edinme, evlat edineni ve onun hısımlarını evlatlığın yasal mirasçısı yapmaz.
      - Hiç mirasçı yoksa mirası Devlet alır.
    basis:
      - { law: '4721', article: '495' }
      - { law: '4721', article: '496' }
      - { law: '4721', article: '497' }
      - { law: '4721', article: '498' }
      - { law: '4721', article: '499' }
      - { law: '4721', article: '500' }
      - { law: '4721', article: '501' }
  - id: 05-q20
    kind: quick
    front: Sağ kalan eşin yasal mirasçılığı
    conditions:
      - Eş, mirasbırakan öldüğünde hayatta ve mirasa ehil olmalıdır.
      - Boşanmış kişi, eski eşine eş sıfatıyla yasal mirasçı olamaz.
    deadlines: []
    notes:
      - Altsoyla birlikte mirasçı olan eşin yasal payı 1/4'tür.
      - Ana ve baba zümresiyle birlikte mirasçı olan eşin yasal payı 1/2'dir.
      - Büyük ana ve büyük babalarla ya da onların çocuklarıyla birlikte mirasçı olan eşin yasal payı 3/4'tür.
      - İlk iki zümrede kimse yoksa, büyük ana ve büyük babalar ile çocukları da hayatta değilse bütün miras eşindir.
      - Altsoyun tümü mirası reddederse onların payını da eş alır.
    basis:
      - { law: '4721', article: '499' }
      - { law: '4721', article: '580' }
      - { law: '4721', article: '181' }
      - { law: '4721', article: '613' }
