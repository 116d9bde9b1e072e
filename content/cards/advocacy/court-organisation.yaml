topic: advocacy.court-organisation
cards:
  - id: 15-q21
    kind: quick
    front: Adli yargı ilk derece mahkemelerinin kuruluşu
    conditions:
      - Hukuk ve ceza mahkemelerini Adalet Bakanlığı kurar; bunun için Hâkimler ve Savcılar Kurulunun olumlu görüşü gerekir.
      - Mahkeme kaldırmada ve yargı çevresi değişikliğinde Adalet Bakanlığı önerir, Hâkimler ve Savcılar Kurulu karar verir.
    deadlines: []
    notes:
      - Hukuk ve ceza mahkemeleri bütün il merkezlerinde, ayrıca coğrafi duruma ve iş yoğunluğuna göre seçilen ilçelerde kurulur.
      - Yargı çevresi, kural olarak mahkemenin bulunduğu il merkezi veya ilçeyi ve oraya adli yönden bağlı ilçeleri kapsar.
      - Hâkimler ve Savcılar Kurulu, Bakanlığın önerisiyle hukuk mahkemesinin çevresini il ve ilçe sınırlarından bağımsız çizebilir.
      - Sulh hukuk, asliye hukuk ve asliye ceza tek hâkimle; ağır ceza mahkemesi bir başkan ve iki üyeli heyetle çalışır.
      - Özel kanunda aksi yoksa Hâkimler ve Savcılar Kurulu, uzmanlaşma için bir mahkemenin daireleri arasında iş dağılımı yapabilir.
    basis:
      - { law: '5235', article: '5' }
      - { law: '5235', article: '7' }
      - { law: '5235', article: '9' }
      - { law: '5235', article: '15' }

  - id: 15-q22
    kind: quick
    front: Bölge adliye mahkemesinde daireler ve başkanlar kurulları
    conditions:
      - Bir bölge adliye mahkemesinde hukuk dairesi sayısı üçten, ceza dairesi sayısı ikiden az olamaz.
      - Daire heyeti bir başkan ile iki üyeden oluşur; gizli görüşür ve çoğunlukla karar alır.
      - Başkanlar kurulunun toplanması için tam katılım gerekir; karar için çoğunluk yeter.
    deadlines: []
    notes:
      - Hukuk ve ceza dairelerinin ayrı başkanlar kurulu vardır; her birinde mahkeme başkanı ile ilgili daire başkanları yer alır.
      - Dairelerin iş bölümünü Hâkimler ve Savcılar Kurulu belirler; iş bölümü uyuşmazlığını ilgili başkanlar kurulu çözer.
      - Benzer olaylardaki kesin daire kararları çelişirse başkanlar kurulu, resen ya da gerekçeli istem üzerine Yargıtaya başvurur.
      - Karar uyuşmazlığının giderilmesi istemi hukukta Yargıtayın ilgili hukuk dairesine, cezada Yargıtay Cumhuriyet Başsavcılığına gider.
      - Çelişen kesin kararlar arasındaki uyuşmazlığı, hukukta da cezada da Yargıtayın ilgili dairesi kesin olarak giderir.
    basis:
      - { law: '5235', article: '28' }
      - { law: '5235', article: '29' }
      - { law: '5235', article: '35' }
      - { law: '5235', article: '46' }
