profession: prosecutor
steps:
  - id: prosecutor-01
    title: HMGS
    text: >-
      Hâkim ve savcı yardımcılığı sınavına girmek için HMGS'de 100 üzerinden en az 70 puan gerekir. Hukuk fakültesine
      24.10.2019'a kadar kaydolan veya 31.3.2024'ten önce mezun olan HMGS'den muaftır.
    basis:
      - { law: '2547', article: 'Ek 41' }
      - { law: '2547', article: 'Geçici 80' }

  - id: prosecutor-02
    contentVersion: 2
    title: Yardımcılık şartları
    text: >-
      Başlıca: Türk vatandaşlığı; mesleğe engel mahkûmiyet, soruşturma veya kovuşturma olmaması; yardımcılık sınavı
      yılının ilk günü 35 yaşını doldurmamış olmak. Fiilen en az üç yıl çalışmış avukatların ayrı sınavında yaş
      sınırı 45'tir.
    basis:
      - { law: '2802', article: '8' }

  - id: prosecutor-03
    title: Adli yargı yarışma sınavı
    text: >-
      Yazılıda en az 70 alanlardan, puan sırasıyla kadronun iki katı aday mülakata çağrılır. Mülakatta da en az 70
      gerekir; atama başarı sırasıyla, kadro kadar yapılır. Hukuk doktorası olan yazılıya girmez.
    basis:
      - { law: '2802', article: '9/A' }
      - { law: '2802', article: '9', paragraphs: [2, 3] }

  - id: prosecutor-04
    title: Savcı yardımcılığı
    text: >-
      Yardımcılık üç yıldır. Adalet Bakanlığı hâkim-savcı ayrımını temel eğitimde, ihtiyaca göre yapar; yardımcının
      isteği imkân ölçüsünde gözetilir.
    basis:
      - { law: '2802', article: '10', paragraphs: [1, 3] }

  - id: prosecutor-05
    title: Akademi sınavları
    text: >-
      Her eğitimin sonunda yazılı, en sonda sözlü sınav vardır. Sözlüye, son yazılısı da yazılı nihai puanı da en az 70
      olan girer. Değerlendirme puanlarıyla birlikte ağırlıklı toplam da en az 70 olmalıdır.
    basis:
      - { law: '2802', article: '10', paragraphs: [5, 9, 10, 11, 14] }
      - { law: '2802', article: '11', paragraphs: [1] }

  - id: prosecutor-06
    title: Mesleğe kabul ve atama
    text: >-
      Başarılı olan, engeli ve (erkekse) askerlik borcu bulunmayan yardımcıyı HSK mesleğe kabul edip atar. Görev yeri ad
      çekmeyle belirlenir; ilk üçe girenler listeden seçer.
    basis:
      - { law: '2802', article: '13', paragraphs: [1, 2, 3, 4] }
      - { law: '2709', article: '159', paragraphs: [8] }
      - { law: '6087', article: '9', paragraphs: [1, 2] }
