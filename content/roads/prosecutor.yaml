profession: prosecutor
steps:
  - id: prosecutor-01
    title: HMGS
    text: >-
      Savcı olmak isteyen hukuk mezunu, yardımcılık sınavına girebilmek için kural olarak önce HMGS'de 100 üzerinden en
      az 70 puan almalıdır.
    basis:
      - { law: '2547', article: 'Ek 41' }
      - { law: '2547', article: 'Geçici 80' }

  - id: prosecutor-02
    title: Yardımcılık şartları
    text: >-
      Başlıca: Türk vatandaşlığı, engel mahkûmiyet olmaması, yardımcılık sınavı yılının ilk günü 35 (avukatlıktan
      geçişte 45) yaşını doldurmamış olmak.
    basis:
      - { law: '2802', article: '8' }

  - id: prosecutor-03
    title: Adli yargı yarışma sınavı
    text: >-
      Yazılıda ve mülakatta en az 70'er puan gerekir; yardımcılığa başarı sırasıyla, kadro kadar atama yapılır. Hukuk
      doktorası olan yazılıya girmez.
    basis:
      - { law: '2802', article: '9/A' }
      - { law: '2802', article: '9', paragraphs: [2, 3] }

  - id: prosecutor-04
    title: Savcı yardımcılığı
    text: >-
      Yardımcılık üç yıldır. Savcılığa ayrılacakları Adalet Bakanlığı, temel eğitimde ihtiyacı ve imkân ölçüsünde
      isteklerini gözeterek belirler.
    basis:
      - { law: '2802', article: '10', paragraphs: [1, 3] }

  - id: prosecutor-05
    title: Akademi sınavları
    text: >-
      Yardımcılıkta her eğitimin sonunda yazılı, en sonda sözlü sınav vardır. Değerlendirme puanlarıyla birlikte
      ağırlıklı toplam en az 70 olmalıdır.
    basis:
      - { law: '2802', article: '10', paragraphs: [5, 9, 10, 14] }
      - { law: '2802', article: '11', paragraphs: [1] }

  - id: prosecutor-06
    title: Mesleğe kabul ve atama
    text: >-
      Başarılı olan ve engeli bulunmayan yardımcıyı HSK mesleğe kabul edip atar. Görev yeri ad çekmeyle belirlenir; ilk
      üçe girenler listeden seçer.
    basis:
      - { law: '2802', article: '13', paragraphs: [1, 2, 3, 4] }
      - { law: '2709', article: '159', paragraphs: [8] }
      - { law: '6087', article: '9', paragraphs: [1, 2] }
