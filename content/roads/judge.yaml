profession: judge
steps:
  - id: judge-01
    title: HMGS
    text: >-
      Hâkim ve savcı yardımcılığı sınavına girecek hukuk mezunu, kural olarak önce HMGS'de 100 üzerinden en az 70 puan
      almalıdır.
    basis:
      - { law: '2547', article: 'Ek 41' }
      - { law: '2547', article: 'Geçici 80' }

  - id: judge-02
    title: Yardımcılık şartları
    text: >-
      Başlıca: Türk vatandaşlığı, engel mahkûmiyet olmaması, yardımcılık sınavı yılının ilk günü 35 (avukatlıktan
      geçişte 45) yaşını doldurmamış olmak.
    basis:
      - { law: '2802', article: '8' }

  - id: judge-03
    title: Yarışma sınavı ve mülakat
    text: >-
      Yazılıda ve mülakatta en az 70'er puan gerekir; yardımcılığa başarı sırasıyla, kadro kadar atama yapılır. Hukuk
      doktorası olan yazılıya girmez.
    basis:
      - { law: '2802', article: '9/A' }
      - { law: '2802', article: '9', paragraphs: [2, 3] }

  - id: judge-04
    title: Hâkim yardımcılığı
    text: >-
      Yardımcılık üç yıldır: temel eğitim, yargı mercilerinde görev, son eğitim. Adli yargıda hâkim-savcı ayrımını
      temel eğitimde Adalet Bakanlığı yapar.
    basis:
      - { law: '2802', article: '10', paragraphs: [1, 2, 3] }

  - id: judge-05
    title: Akademi sınavları
    text: >-
      Yardımcılıkta her eğitimin sonunda yazılı, en sonda sözlü sınav vardır. Değerlendirme puanlarıyla birlikte
      ağırlıklı toplam en az 70 olmalıdır.
    basis:
      - { law: '2802', article: '10', paragraphs: [5, 9, 10, 14] }
      - { law: '2802', article: '11', paragraphs: [1] }

  - id: judge-06
    title: Mesleğe kabul ve atama
    text: >-
      Başarılı olan ve engeli bulunmayan yardımcıyı HSK mesleğe kabul edip atar. Görev yeri ad çekmeyle belirlenir; ilk
      üçe girenler listeden seçer.
    basis:
      - { law: '2802', article: '13', paragraphs: [1, 2, 3, 4] }
      - { law: '2709', article: '159', paragraphs: [8] }
      - { law: '6087', article: '9', paragraphs: [1, 2] }
