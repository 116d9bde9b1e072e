profession: notary
steps:
  - id: notary-01
    title: HMGS
    text: >-
      Noterlik stajına başlamak için HMGS'de 100 üzerinden en az 70 puan gerekir. Hukuk fakültesine 24.10.2019'a kadar
      kaydolan veya 31.3.2024'ten önce mezun olan HMGS'den muaftır.
    basis:
      - { law: '2547', article: 'Ek 41' }
      - { law: '2547', article: 'Geçici 80' }

  - id: notary-02
    title: Staj şartları
    text: >-
      Stajın başlıca şartları: Türk vatandaşlığı, hukuk mezuniyeti, engel mahkûmiyet olmaması, 21 yaşını bitirmiş ve 40
      yaşını doldurmamış olmak.
    basis:
      - { law: '1512', article: '7', paragraphs: [1] }

  - id: notary-03
    title: Noterlik stajı
    text: >-
      Staj, noter yanında bir yıl sürer; kontenjanı her yıl Adalet Bakanlığı belirler. Stajdan muaf olan başlıca
      kişiler, avukat unvanını kazananlar ile hukuk mezunu hâkim ve savcılardır.
    basis:
      - { law: '1512', article: '15', paragraphs: [1] }
      - { law: '1512', article: '14', paragraphs: [1, 2] }
      - { law: '1512', article: '6', paragraphs: [1] }

  - id: notary-04
    title: Noterlik belgesi
    text: >-
      Adalet Bakanlığı, stajı yeterli bulunana ve stajdan muaf olup engeli olmayan başvurucuya noterlik belgesi verir. Bunun
      için ayrı bir sınav yapılmaz.
    basis:
      - { law: '1512', article: '17', paragraphs: [1, 3] }
      - { law: '1512', article: '6', paragraphs: [2] }
      - { law: '1512', article: '5' }

  - id: notary-05
    title: Atama
    text: >-
      Askerlik borcu ve başka engeli olmayan belge sahibi, ilan edilen üçüncü sınıf noterliğe başvurur. İstekli noter
      yoksa belge defterinde sırası en önde olan başvurucu atanır; bekleme uzun yıllar sürebilir.
    basis:
      - { law: '1512', article: '24', paragraphs: [1, 2] }
      - { law: '1512', article: '27', paragraphs: [1] }
      - { law: '1512', article: '18', paragraphs: [1] }
      - { law: '1512', article: '23', paragraphs: [1] }

  - id: notary-06
    title: Ant ve göreve başlama
    text: >-
      İlk kez atanan kişi mahkemede ant içer ve atamanın ilanından itibaren bir ay içinde göreve başlar. Noter sıfatı
      fiilen işe başlamakla kazanılır.
    basis:
      - { law: '1512', article: '30', paragraphs: [1, 2] }
      - { law: '1512', article: '37' }
