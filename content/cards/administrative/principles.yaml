topic: administrative.principles
cards:
  - id: 03-q01
    kind: quick
    front: İdari vesayet
    conditions:
      - Denetlenen idare, denetleyenden ayrı bir kamu tüzel kişisidir.
      - Yetki kanunla tanınmış olmalı ve kanunun çizdiği sınırlar içinde kullanılmalıdır.
    deadlines: []
    notes:
      - Yerinden yönetim kuruluşları bakımından idarenin bütünlüğünü sağlayan araçtır.
      - Vesayet istisnai bir yetkidir; hiyerarşi ise aynı tüzel kişilik içinde üstün ast üzerindeki genel yetkisidir.
      - Vesayet makamı kural olarak emir veremez, işlemi değiştiremez ve denetlediği idarenin yerine karar alamaz.
      - Seçilmiş mahallî idare organının bu sıfatı kaybetmesi konusundaki denetim yargıya aittir.
      - İçişleri Bakanı, görev suçundan soruşturulan veya kovuşturulan mahallî idare organını kesin hükme kadar uzaklaştırabilir.
    basis:
      - { law: '2709', article: '127', paragraphs: [1, 4, 5] }
      - { doctrine: İdare hukuku genel öğretisi, locus: İdari vesayet ve hiyerarşi }

  - id: 03-q02
    kind: quick
    front: İdarenin yargısal denetimi ve sınırları
    conditions: []
    deadlines: []
    notes:
      - Anayasa'daki istisnalar dışında idarenin bütün işlem ve eylemleri yargı denetimine tabidir.
      - Mahkeme yalnızca hukuka uygunluğu inceler; yerindelik denetimi yapamaz.
      - Mahkeme idarenin yerine geçip idari işlem ya da eylem niteliğinde hüküm kuramaz.
      - Yargı kararı, yürütme görevinin kanuna uygun biçimde yapılmasını kısıtlayamaz.
      - Takdir yetkisine dayanan işlem de denetlenir; yasak olan, bu yetkiyi ortadan kaldıracak biçimde karar vermektir.
      - Disiplin kararlarına karşı yargı yolu kapatılamaz; Silahlı Kuvvetler mensupları ile hâkim ve savcılara ilişkin hükümler saklıdır.
    basis:
      - { law: '2709', article: '125', paragraphs: [1, 2, 4] }
      - { law: '2709', article: '129', paragraphs: [3, 4] }
