topic: tax.spending-taxes
cards:
  - id: 13-q05
    kind: quick
    front: Katma değer vergisi (KDV)
    conditions:
      - Türkiye'de ticari, sınai, zirai faaliyet veya serbest meslek kapsamında yapılan teslim ve hizmetler KDV'nin konusuna girer.
      - Mal ve hizmet ithalatı, kim yaparsa yapsın KDV'nin konusuna girer.
    deadlines: []
    notes:
      - KDV'nin mükellefi kural olarak malı teslim eden veya hizmeti yapan, ithalatta ise ithal edendir.
      - KDV kural olarak malın teslimiyle veya hizmetin yapılmasıyla doğar.
      - Teslim veya hizmetten önce fatura verilirse KDV, faturadaki miktarla sınırlı olarak fatura düzenlendiğinde doğar.
      - Vergiye tabi malın kişisel kullanım için işletmeden çekilmesi teslim sayılır; trampa ise iki ayrı teslimdir.
      - Teslim ve hizmette matrah kural olarak bedeldir; vade farkı, kur farkı ve ambalaj gideri matraha dahildir.
      - Mükellef, faaliyetiyle ilgili alış faturalarındaki KDV'yi kural olarak, vergiye tabi işlemlerinde hesapladığı KDV'den indirir.
    basis:
      - { law: '3065', article: '1' }
      - { law: '3065', article: '2' }
      - { law: '3065', article: '3' }
      - { law: '3065', article: '8' }
      - { law: '3065', article: '10' }
      - { law: '3065', article: '20' }
      - { law: '3065', article: '24' }
      - { law: '3065', article: '29' }

  - id: 13-q06
    kind: quick
    front: Damga vergisi
    conditions:
      - Damga vergisi, Kanun'a ekli (1) sayılı tabloda yer alan kâğıtlardan alınır.
      - Kâğıt, imza veya onun yerini tutan bir işaret taşıyan ve bir hususu ispata ya da belli etmeye yarayan belgedir; e-imzalı da olabilir.
    deadlines: []
    notes:
      - Mükellef kâğıdı imzalayanlardır; resmî daire ile kişi arasındaki işlemin kâğıdında vergiyi kişi öder.
      - Kâğıdı birden çok kişi imzalamışsa bunlar vergi ve cezanın tamamından müteselsilen sorumludur.
      - Çok nüshalı kâğıtta maktu damga vergisi kural olarak her nüshadan, nispi damga vergisi tek nüshadan alınır.
      - Aynı kâğıtta yer alan, birbirinden tamamen bağımsız akitlerin her biri ayrı vergilendirilir.
      - Aynı kâğıttaki birbirine bağlı ve tek asıldan doğan akitlerde kural olarak en yüksek vergiyi gerektiren esas alınır.
      - Noter, damga vergisi eksik veya hiç ödenmemiş kâğıdı, vergi ve cezası ödenmeden onaylayamaz; suretini de veremez.
    basis:
      - { law: '488', article: '1' }
      - { law: '488', article: '3' }
      - { law: '488', article: '5' }
      - { law: '488', article: '6' }
      - { law: '488', article: '24' }
      - { law: '488', article: '27' }
