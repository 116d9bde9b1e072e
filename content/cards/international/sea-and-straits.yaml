topic: international.sea-and-straits
cards:
  - id: 18-q05
    kind: quick
    front: Deniz yetki alanları
    conditions: []
    deadlines: []
    notes:
      - Türkiye'nin taraf olmadığı BM Deniz Hukuku Sözleşmesi'ne göre karasuları, esas hatlardan en çok 12 deniz miline uzanır.
      - Türk karasuları kural olarak 6 deniz milidir; Cumhurbaşkanı belirli denizler için hakkaniyete uygun olarak daha genişini belirleyebilir.
      - Kıyı devleti karasularında egemendir; yabancı gemilerin ise zararsız geçiş hakkı vardır.
      - Bitişik bölge esas hatlardan en çok 24 deniz miline uzanır; burada gümrük, maliye, göç ve sağlık denetimi yapılabilir.
      - Münhasır ekonomik bölge ilanla kurulur ve esas hatlardan en çok 200 deniz miline uzanır.
      - Münhasır ekonomik bölgede kıyı devletinin sulardaki, deniz yatağındaki ve toprak altındaki doğal kaynaklar üzerinde egemen hakları vardır.
      - Kıta sahanlığı kural olarak kıta kenarının dış sınırına, bu sınır daha yakınsa esas hatlardan 200 deniz miline uzanır.
      - Kıta sahanlığı hakları deniz yatağı ile toprak altına ilişkindir; ilana veya işgale bağlı değildir.
    basis:
      - { law: unclos, article: '2' }
      - { law: unclos, article: '3' }
      - { law: unclos, article: '17' }
      - { law: unclos, article: '33' }
      - { law: unclos, article: '56', paragraphs: [1] }
      - { law: unclos, article: '57' }
      - { law: unclos, article: '76' }
      - { law: unclos, article: '77' }
      - { law: '2674', article: '1' }
      - { doctrine: Uluslararası deniz hukuku, locus: "Münhasır ekonomik bölgenin ilanı ve Türkiye'nin Sözleşme karşısındaki durumu" }
  - id: 18-q06
    kind: quick
    front: Montrö Sözleşmesi'nde Türk Boğazlarından geçiş
    conditions:
      - Türkiye savaşansa onunla savaşta olmayan devletlerin ticaret gemileri, düşmana yardım etmemek şartıyla gündüz girip gösterilen yoldan geçer.
    deadlines:
      - Savaş gemilerinin geçişi Türkiye'ye kural olarak 8 gün önce bildirilir; Karadeniz'e kıyısı olmayanlar için 15 gün olması arzu edilir.
      - Karadeniz'e kıyısı olmayan devletlerin savaş gemileri, barış zamanında bu denizde en çok 21 gün kalabilir.
    notes:
      - Barış zamanında ticaret gemileri, bayrağı ve yükü ne olursa olsun gece gündüz geçiş serbestisinden yararlanır.
      - Türkiye'nin girmediği savaşta savaşanların savaş gemileri kural olarak geçemez; bağlama limanından ayrı düşenler oraya dönebilir.
      - Türkiye savaşansa savaş gemilerinin geçişi tümüyle onun takdirindedir.
      - Türkiye kendisini pek yakın savaş tehlikesi altında sayarsa savaş gemilerinin geçişi kural olarak onun takdirine kalır.
      - 1936 tarihli Sözleşme, Lozan'da kurulan Boğazlar Komisyonunun yetkilerini Türkiye'ye devretmiştir.
    basis:
      - { doctrine: Montrö Boğazlar Sözleşmesi (1936), locus: 'Ticaret ve savaş gemilerinin geçişi (m. 2, 5, 13, 18-21, 24)' }
