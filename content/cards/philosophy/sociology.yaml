topic: philosophy.sociology
cards:
  - id: 16-q07
    kind: quick
    front: Durkheim ve Weber'de hukuk tipleri
    conditions: []
    deadlines: []
    notes:
      - Durkheim'a göre benzerliğe dayanan mekanik dayanışmada kolektif bilinç güçlüdür ve bastırıcı hukuk ağır basar.
      - Durkheim'a göre iş bölümüne dayanan organik dayanışmada onarıcı hukuk öne geçer.
      - Weber'de şeklî irrasyonel hukuk, kehanet gibi akılla denetlenemeyen törensel araçlara dayanır.
      - Weber'de maddi irrasyonel hukuk, genel kurallara değil, her olaya özgü ahlaki, duygusal ya da siyasal değerlendirmeye dayanır.
      - Weber'de maddi rasyonel hukuk; ahlak, din ya da siyasetten alınan genel ilkeleri uygular.
      - Weber'de şeklî rasyonel hukuk, kararı hukuka özgü genel ve soyut kurallardan mantık yoluyla çıkarır.
      - Weber meşru otoriteyi geleneksel, karizmatik ve yasal-ussal olarak üçe ayırır; modern bürokrasi sonuncusuna dayanır.
    basis:
      - { doctrine: 'Émile Durkheim, Toplumsal İşbölümü', locus: Mekanik ve organik dayanışma }
      - { doctrine: 'Max Weber, Ekonomi ve Toplum', locus: Hukuk ve meşru otorite tipleri }
  - id: 16-q08
    kind: quick
    front: Hukuk sosyolojisinin temel kavramları
    conditions: []
    deadlines: []
    notes:
      - İbn Haldun'da asabiyet, grubu egemenliğe taşıyan dayanışma bağıdır; bedevilerde güçlüdür, şehir hayatında zayıflar.
      - Ehrlich'te yaşayan hukuk, resmî metinlere geçmemiş olsa bile toplumsal hayatı fiilen düzenleyen kurallardır.
      - Gurvitch'te sosyal hukuk, grupların "biz" bilinci içinde ürettiği hukuktur; hukukun tek kaynağı devlet değildir.
      - Pound'da hukuk; bireysel, kamusal ve toplumsal menfaatleri en az kayıpla uzlaştıran bir toplum mühendisliğidir.
      - Resmî toplumsal kontrolü, mahkeme ve kolluk gibi yetkili kurumlar önceden belirlenmiş kurallara göre yürütür.
      - Gayriresmî toplumsal kontrol, çevrenin övgü, ayıplama, dedikodu ve dışlama gibi tepkileriyle işler.
      - Merton sapmayı, kültürel hedefler ile bunlara ulaştıran meşru araçlar arasındaki gerilimle açıklar.
    basis:
      - { doctrine: 'İbn Haldun, Mukaddime', locus: Asabiyet }
      - { doctrine: Hukuk sosyolojisi, locus: 'Ehrlich, Gurvitch ve Pound' }
      - { doctrine: Hukuk sosyolojisi, locus: Toplumsal kontrol ve yaptırım türleri }
      - { doctrine: 'Robert K. Merton, Toplumsal Yapı ve Anomi', locus: Gerilim kuramı }
