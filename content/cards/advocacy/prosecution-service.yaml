topic: advocacy.prosecution-service
cards:
  - id: 15-q23
    kind: quick
    front: Cumhuriyet başsavcılığı ve başsavcının görevleri
    conditions:
      - Mahkemesi olan her il merkezinde ve ilçede, o yerin adını taşıyan bir Cumhuriyet başsavcılığı bulunur.
      - İl ve ilçe başsavcılıklarına, gerekirse Adalet Bakanlığının önerisiyle Hâkimler ve Savcılar Kurulu başsavcıvekili atar.
    deadlines: []
    notes:
      - Başsavcılık suçu soruşturur, yargılamaya kamu adına katılır, kanun yoluna başvurur ve kesinleşen kararların infazını izler.
      - Başsavcılığın temsili ve savcılar arasındaki iş bölümü başsavcıya aittir.
      - Başsavcı, savcıların soruşturmayı bitiren kararlarının kanuna uygunluğunu denetler ve aralarındaki farklılıkları giderir.
      - Ağır ceza başsavcısı, o mahkemenin çevresindeki başsavcıları, başsavcıvekillerini ve savcıları gözetir ve denetler.
      - Başsavcıya başsavcıvekili vekâlet eder; başsavcıvekili yoksa veya birden çoksa vekâlet edecek kişiyi başsavcı seçer.
      - Savcılığın görev yaptığı mahkemelerde, gerekirse aynı duruşmada birden çok savcı bulunabilir.
    basis:
      - { law: '5235', article: '16' }
      - { law: '5235', article: '17' }
      - { law: '5235', article: '18' }
      - { law: '5235', article: '19' }
      - { law: '5235', article: '20' }
      - { law: '5235', article: '22' }

  - id: 15-q24
    kind: quick
    front: Cumhuriyet savcısının yer bakımından yetkisi
    conditions: []
    deadlines: []
    notes:
      - Savcı, kural olarak görev yaptığı il merkezi veya ilçede ve oraya adli yönden bağlı ilçelerde yetkilidir.
      - Ağır ceza mahkemesi olmayan yerin başsavcılığı, kendi yetki alanındaki ağır cezalık suçları da kural olarak soruşturur.
      - Bağlı ilçe savcısı, ağır cezalık suçta ivedi ve zorunlu işleri bitirip evrakı düşünce yazısıyla ağır ceza başsavcılığına yollar.
      - Terör suçlarını, kural olarak suç yerinin bağlı olduğu ilin adını taşıyan başsavcılık soruşturur.
      - Terör suçunda il savcısı, soruşturmanın bir bölümünü ya da tümünü suç yeri savcısının yapmasını isteyebilir.
      - Terör suçunda gecikme sakıncalıysa suç yeri savcısı zorunlu delilleri toplar, gereken kararı o yerin sulh ceza hâkimliğinden ister.
      - Yargı çevresi dışında bir işleme ihtiyaç duyan savcı, bunun yapılmasını o yerin savcısından ister.
    basis:
      - { law: '5235', article: '21' }
      - { law: '5271', article: '161' }
