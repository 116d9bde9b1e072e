profession: lawyer
steps:
  - id: lawyer-01
    title: HMGS
    text: >-
      Avukatlık stajına başlamak için HMGS'de 100 üzerinden en az 70 puan gerekir. Hukuk fakültesine 24.10.2019'a kadar
      kaydolan veya 31.3.2024'ten önce mezun olan HMGS'den muaftır.
    basis:
      - { law: '2547', article: 'Ek 41' }
      - { law: '2547', article: 'Geçici 80' }

  - id: lawyer-02
    title: Staj şartları
    text: >-
      Staj için baroya başvurulur. Başlıca şartlar: Türk vatandaşlığı, hukuk mezuniyeti, avukatlığa engel mahkûmiyetin
      ve staja engel bir işin olmaması.
    basis:
      - { law: '1136', article: '16' }
      - { law: '1136', article: '3' }
      - { law: '1136', article: '5', paragraphs: [1] }

  - id: lawyer-03
    title: Avukatlık stajı
    text: >-
      Staj bir yıl sürer: ilk altı ay mahkemelerde, son altı ay aynı baroya kayıtlı, en az beş yıl kıdemli bir avukatın
      yanında geçer.
    basis:
      - { law: '1136', article: '15', paragraphs: [1] }

  - id: lawyer-04
    title: Staj bitim belgesi
    text: >-
      Baro yönetim kurulu staj bitim belgesi verir ya da stajı altı aya kadar uzatabilir. Kanun, staj sonunda ayrıca
      bir avukatlık sınavı aramaz.
    basis:
      - { law: '1136', article: '25', paragraphs: [1] }
      - { law: '1136', article: '3' }

  - id: lawyer-05
    title: Baro levhasına yazılma
    text: >-
      Aday, bölgesinde ikamet ettiği baronun levhasına yazılmayı ister. Yönetim kurulu bir ay içinde karar vermezse
      istem reddedilmiş sayılır.
    basis:
      - { law: '1136', article: '7' }
      - { law: '1136', article: '3' }

  - id: lawyer-06
    title: Ant ve ruhsatname
    text: >-
      Mesleğe kabul edilen aday, baro yönetim kurulu önünde ant içip ruhsatnamesini alır. Avukat unvanını ruhsatname
      verildiği andan itibaren kullanabilir.
    basis:
      - { law: '1136', article: '9', paragraphs: [1, 2, 3, 5] }
