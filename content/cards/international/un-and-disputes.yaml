topic: international.un-and-disputes
cards:
  - id: 18-q07
    contentVersion: 2
    kind: quick
    front: BM Güvenlik Konseyi
    conditions:
      - Konseyde usul konularında dokuz olumlu oy, Uluslararası Adalet Divanına yargıç seçiminde salt çoğunluk aranır; ikisinde de veto işlemez.
      - Usul dışı konularda kural olarak dokuz olumlu oy ve hiçbir daimî üyenin ret oyu vermemesi gerekir; çekimserlik uygulamada veto sayılmaz.
      - Zorlama önlemi için Konsey, barışın tehdit edildiğini, bozulduğunu veya bir saldırı eylemi bulunduğunu saptamalıdır.
    deadlines:
      - On geçici üyeyi Genel Kurul iki yıl için seçer; süresi biten üye ara vermeden yeniden seçilemez.
    notes:
      - On beş üyeli Konseyin daimî üyeleri ABD, Birleşik Krallık, Çin, Fransa ve Rusya'dır.
      - Ekonomik ve diplomatik ilişkilerin, ulaşımın ve haberleşmenin kesilmesi, silahlı kuvvet içermeyen zorlama önlemlerindendir.
      - Konsey, silahsız önlemlerin yetmeyeceği veya yetmediği kanısındaysa abluka dâhil askerî önlemlere başvurabilir.
      - Silahlı saldırıya uğrayan devlet, Konsey gerekli önlemleri alana dek izin almadan meşru müdafaada bulunabilir; önlemlerini derhâl Konseye bildirir.
    basis:
      - { law: un-charter, article: '23' }
      - { law: un-charter, article: '27' }
      - { law: un-charter, article: '39' }
      - { law: un-charter, article: '41' }
      - { law: un-charter, article: '42' }
      - { law: un-charter, article: '51' }
      - { law: icj-statute, article: '10', paragraphs: [1, 2] }
      - { doctrine: BM Güvenlik Konseyinin yerleşik uygulaması, locus: "Daimî üyenin çekimserliği ve SSCB'nin üyeliğini Rusya'nın sürdürmesi" }
  - id: 18-q08
    kind: quick
    front: Uluslararası Adalet Divanı
    conditions:
      - Divandaki çekişmeli davalarda yalnızca devletler taraf olabilir.
      - Yargı yetkisi rızaya dayanır; rızanın başlıca yolları özel anlaşma, andlaşma hükmü ve karşılıklı zorunlu yetki bildirimleridir.
      - Danışma görüşünü Genel Kurul, Güvenlik Konseyi ve kendi alanlarında, Genel Kurulca yetkili kılınan organ ve uzmanlık kuruluşları ister.
    deadlines:
      - Yargıçları Genel Kurul ile Güvenlik Konseyi dokuz yıl için seçer; yeniden seçilmek mümkündür.
      - Yargılamanın yenilenmesi, belirleyici yeni olgunun öğrenilmesinden itibaren altı ay, her hâlde karardan itibaren on yıl içinde istenir.
    notes:
      - Divan, her biri ayrı devletin vatandaşı olan on beş üyeden oluşur.
      - Heyette vatandaşı bulunmayan taraf ad hoc yargıç seçebilir; çıkarı aynı olan devletler bu bakımdan tek taraf sayılır.
      - Divanın hükmü kesindir; yalnızca tarafları ve yalnızca o dava bakımından bağlar.
    basis:
      - { law: icj-statute, article: '34', paragraphs: [1] }
      - { law: icj-statute, article: '36' }
      - { law: icj-statute, article: '3', paragraphs: [1] }
      - { law: icj-statute, article: '4', paragraphs: [1] }
      - { law: icj-statute, article: '13', paragraphs: [1] }
      - { law: icj-statute, article: '31' }
      - { law: icj-statute, article: '59' }
      - { law: icj-statute, article: '60' }
      - { law: icj-statute, article: '61' }
      - { law: un-charter, article: '96' }
