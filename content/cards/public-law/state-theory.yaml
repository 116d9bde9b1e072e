topic: public-law.state-theory
cards:
  - id: 20-q01
    kind: quick
    front: Millî egemenlik ve halk egemenliği teorileri
    conditions: []
    deadlines: []
    notes:
      - Millî egemenlik teorisi Sieyès ile, halk egemenliği teorisi Rousseau ile anılır.
      - Millî egemenlik teorisinde egemen, geçmiş ve gelecek kuşakları da kapsayan, bireylerden ayrı bir manevi kişi olan millettir.
      - Halk egemenliği teorisinde egemen, yaşayan yurttaşların toplamıdır; her yurttaşın egemenlikte payı vardır.
      - Oy vermek, millî egemenlik teorisinde bir görev, halk egemenliği teorisinde bir hak sayılır.
      - Millî egemenlik teorisi sınırlı oyla da bağdaşır; halk egemenliği teorisi genel oyu gerektirir.
      - Millî egemenlik teorisi temsilî yönetime götürür; temsilci bütün milleti temsil eder ve seçmen talimatıyla bağlı değildir.
      - Halk egemenliği teorisi, doğrudan ve yarı doğrudan demokrasiyle ve emredici vekâletle bağdaşır.
    basis:
      - { doctrine: Genel devlet teorisi, locus: Millî egemenlik ve halk egemenliği }
  - id: 20-q02
    kind: quick
    front: Üniter devlet, federal devlet ve konfederasyon
    conditions: []
    deadlines: []
    notes:
      - Üniter devlette tek egemenlik ve tek anayasa vardır; idari yerinden yönetim bu niteliği bozmaz.
      - Bölgeli devlette bölgeler yasama yetkisi kullanır; ancak devlet niteliği ve kurucu iktidar taşımaz.
      - Federal devlet anayasaya dayanır; federe devletlerin kural olarak kendi anayasaları ile yasama, yürütme ve yargı organları vardır.
      - Federal devlette yetki paylaşımı anayasayla güvence altındadır; merkez bunu olağan kanunla tek yanlı değiştiremez.
      - Federal devlette uluslararası kişilik kural olarak federasyona aittir; federal yasalar bireyleri doğrudan bağlar.
      - Konfederasyon andlaşmayla kurulur; üyeleri egemenliklerini ve uluslararası kişiliklerini korur.
      - Konfederasyonun kararları bireyleri doğrudan değil, üye devletlerin işlemleri aracılığıyla bağlar.
      - Konfederasyon üyeleri birlikten ayrılabilir; federe devletlerin kural olarak ayrılma hakkı yoktur.
    basis:
      - { doctrine: Genel devlet teorisi, locus: Yapılarına göre devlet biçimleri }
