topic: civil.introductory-rules
cards:
  - id: 05-q01
    kind: quick
    front: Hâkimin hukuk yaratması
    conditions:
      - Kanunda, sözüyle veya özüyle olaya uygulanabilecek bir hüküm bulunmamalıdır.
      - Örf ve âdet hukukunda da olayı çözecek bir kural bulunmamalıdır.
    deadlines: []
    notes:
      - Hâkim kendini kanun koyucunun yerine koyarak bir kural oluşturur ve olayı bu kuralla çözer.
      - Öğreti ve yargı kararları, hâkimin karar verirken yararlandığı kaynaklardır.
      - Takdir yetkisi hukuk yaratma değildir; takdirde, hâkime değerlendirme alanı bırakan bir hüküm vardır.
      - Takdir yetkisini kullanan hâkimin ölçüsü hukuk ve hakkaniyettir.
    basis:
      - { law: '4721', article: '1' }
      - { law: '4721', article: '4' }

  - id: 05-q02
    kind: quick
    front: İyiniyetin korunması
    conditions:
      - Kanun, o durumda iyiniyete bir hukuki sonuç bağlamış olmalıdır.
      - Kişi, hukuki sonucun doğmasına engel olan durumu bilmemelidir.
      - Kişi, koşulların gerektirdiği özeni göstermiş olmalıdır.
    deadlines: []
    notes:
      - Kanunun iyiniyeti koruduğu yerde kişinin iyiniyetli olduğu varsayılır; bunun aksi ispatlanabilir.
      - Emin sıfatıyla zilyetten iyiniyetle taşınır edinen kişi, zilyedin tasarruf yetkisi bulunmasa da korunur.
      - Tapudaki tescile iyiniyetle güvenip ayni hak edinen üçüncü kişi korunur.
      - Dürüstlük kuralı iyiniyetten farklıdır; hakların nasıl kullanılacağını ve borçların nasıl ifa edileceğini belirler.
    basis:
      - { law: '4721', article: '3' }
      - { law: '4721', article: '2' }
      - { law: '4721', article: '988' }
      - { law: '4721', article: '1023' }
