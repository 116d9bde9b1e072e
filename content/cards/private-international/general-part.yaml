topic: private-international.general-part
cards:
  - id: 19-q01
    kind: quick
    front: Yabancı hukukun uygulanması, atıf ve kamu düzeni
    conditions:
      - Atıf, kural olarak yalnızca kişinin hukuku ve aile hukuku uyuşmazlıklarında dikkate alınır.
      - Kamu düzeni müdahalesi için, olaya uygulanan yabancı hükmün Türk kamu düzenine açıkça aykırı olması gerekir.
    deadlines: []
    notes:
      - Hâkim bağlama kurallarını ve yetkili yabancı hukuku resen uygular; içeriğini belirlerken taraflardan yardım isteyebilir.
      - Yabancı hukukun ilgili hükümleri bütün araştırmalara karşın belirlenemezse Türk hukuku uygulanır.
      - Atıf izlendiğinde, gönderme yapılan hukukun bağlama kuralları değil maddi hükümleri uygulanır.
      - Hukuk seçimi, taraflar açıkça aksini kararlaştırmadıkça seçilen hukukun yalnızca maddi hükümlerini kapsar.
      - Kamu düzenine açıkça aykırı yabancı hüküm uygulanmaz; gerekli görülürse Türk hukukuna başvurulur.
      - Türk hukukunun doğrudan uygulanan kuralları, kapsamlarına giren olayda yabancı hukuk yetkili olsa da uygulanır.
    basis:
      - { law: '5718', article: '2' }
      - { law: '5718', article: '5' }
      - { law: '5718', article: '6' }

  - id: 19-q02
    kind: quick
    front: Vatansızlık, mültecilik ve çok vatandaşlıkta yetkili hukuk
    conditions:
      - Bu kurallar, yetkili hukuk vatandaşlığa göre belirleniyorsa ve 5718 sayılı Kanun'da aksi öngörülmemişse uygulanır.
    deadlines: []
    notes:
      - Vatansızlarda ve mültecilerde millî hukukun yerini yerleşim yeri hukuku, yerleşim yeri yoksa mutad mesken hukuku alır.
      - Yerleşim yeri de mutad meskeni de olmayan vatansız ya da mülteci için dava tarihinde bulunduğu ülkeye bakılır.
      - Birden çok vatandaşlıktan biri Türk vatandaşlığıysa millî hukuk olarak Türk hukuku esas alınır.
      - Türk olmayan çok vatandaşlıklı kişinin millî hukuku, vatandaşı olduğu devletlerden daha sıkı ilişkili olanın hukukudur.
      - Aksine hüküm yoksa vatandaşlık, yerleşim yeri ve mutad mesken dava tarihine göre belirlenir.
    basis:
      - { law: '5718', article: '4' }
      - { law: '5718', article: '3' }
