topic: civil-procedure.principles
cards:
  - id: 08-q03
    kind: quick
    front: Hukuk davasında hâkimin ve tarafların rolünü belirleyen ilkeler
    conditions: []
    deadlines: []
    notes:
      - 'Tasarruf: Hâkim bir davaya ancak taraflardan birinin istemiyle bakar.'
      - 'Tasarruf: Açık bir kanun hükmü yoksa kimse kendi yararına dava açmaya veya hakkını istemeye mecbur tutulamaz.'
      - 'Taraflarca getirilme: Kanuni istisnalar dışında hâkim, ileri sürülmeyen vakıayı gözetemez ve taraflara hatırlatamaz.'
      - 'Taraflarca getirilme: Hâkim ancak kanunun öngördüğü hâllerde resen delil toplar.'
      - 'Taleple bağlılık: Kanuni istisnalar dışında istenenden fazlasına veya başka şeye hükmedilemez; daha azına hükmedilebilir.'
      - 'Davayı aydınlatma ödevi: Zorunluysa hâkim, belirsiz veya çelişkili noktalarda taraflardan açıklama ve delil isteyebilir.'
      - 'Hukukun resen uygulanması: Türk hukukunun kurallarını hâkim, taraflar göstermese de uygular.'
    basis:
      - { law: '6100', article: '24' }
      - { law: '6100', article: '25' }
      - { law: '6100', article: '26' }
      - { law: '6100', article: '31' }
      - { law: '6100', article: '33' }

  - id: 08-q04
    kind: quick
    front: Hukuki dinlenilme hakkı
    conditions:
      - Taraflar yanında müdahillere ve yargılamanın öteki ilgililerine de tanınır.
      - Kişi bu haktan, kendi haklarıyla bağlantılı olduğu ölçüde yararlanır.
    deadlines: []
    notes:
      - 'Bilgilenme: Hak sahibi, yargılamada olup bitenleri öğrenebilmelidir.'
      - 'Açıklama ve ispat: Hak sahibine iddia ve savunmasını anlatma ve kanıtlama imkânı verilmelidir.'
      - 'Dikkate alınma: Mahkeme, yapılan açıklamaları göz önünde tutup değerlendirmelidir.'
      - Kararın somut ve açık bir gerekçe taşıması da bu hakkın gereğidir.
    basis:
      - { law: '6100', article: '27' }
