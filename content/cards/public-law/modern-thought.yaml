topic: public-law.modern-thought
cards:
  - id: 20-q05
    kind: quick
    front: Hobbes, Locke ve Rousseau'da toplum sözleşmesi
    conditions: []
    deadlines: []
    notes:
      - Hobbes'un Leviathan'ında doğa durumu herkesin herkesle savaşıdır; devlet güvenlik için kurulur.
      - Hobbes'ta kurucu sözleşmeyi bireyler birbiriyle yapar; sözleşmeye taraf olmayan egemenin iktidarı mutlak ve bölünmezdir.
      - Locke'ta yaşam, özgürlük ve mülkiyet hakları doğa durumunda da vardır; devlet bunları korumak için kurulur.
      - Locke'ta bireyler, doğa yasasını uygulama ve cezalandırma yetkisini siyasal topluma bırakır; iktidar sınırlıdır.
      - Locke, güveni kötüye kullanıp doğal hakları çiğneyen yönetime karşı halka direnme hakkı tanır.
      - Rousseau'da insan doğa durumunda özgür ve eşittir; toplumsal eşitsizlik özel mülkiyetle yerleşir.
      - Rousseau'nun Toplum Sözleşmesi'nde herkes kendini bütün haklarıyla topluluğa verir ve genel iradeye uyarak özgür kalır.
      - Rousseau'da egemenlik halka aittir; devredilemez, bölünemez ve temsil edilemez.
    basis:
      - { doctrine: 'Thomas Hobbes, Leviathan', locus: Doğa durumu ve egemenin hakları }
      - { doctrine: 'John Locke, Yönetim Üzerine İkinci İnceleme', locus: 'Doğal haklar, siyasal toplum ve direnme' }
      - { doctrine: 'Jean-Jacques Rousseau, İnsanlar Arasındaki Eşitsizliğin Kaynağı', locus: Doğa durumu ve mülkiyet }
      - { doctrine: 'Jean-Jacques Rousseau, Toplum Sözleşmesi', locus: Genel irade ve egemenlik }
  - id: 20-q06
    kind: quick
    front: Bodin'de egemenlik, Montesquieu'de kuvvetler ayrılığı
    conditions: []
    deadlines: []
    notes:
      - Bodin, Devletin Altı Kitabı'nda egemenliği mutlak, sürekli ve bölünmez bir güç olarak sistemleştirir.
      - Bodin'de egemenliğin başlıca belirtisi, kimsenin onayını almadan yasa koymak ve kaldırmaktır.
      - Bodin'de egemen; tanrısal ve doğal yasalarla, krallığın temel yasalarıyla ve yaptığı adil sözleşmelerle bağlıdır.
      - Montesquieu, Kanunların Ruhu'nda siyasal özgürlük için yasama, yürütme ve yargının aynı elde toplanmamasını ister.
      - Montesquieu'ye göre kötüye kullanılmaması için iktidarı iktidar durdurmalıdır; örnek aldığı düzen İngiltere'dir.
      - Montesquieu yönetimleri cumhuriyet (demokrasi veya aristokrasi), monarşi ve despotizm olarak üçe ayırır.
      - Montesquieu'de demokrasinin ilkesi erdem, aristokrasinin ılımlılık, monarşinin onur, despotizmin korkudur.
    basis:
      - { doctrine: 'Jean Bodin, Devletin Altı Kitabı', locus: Egemenliğin nitelikleri ve sınırları }
      - { doctrine: 'Montesquieu, Kanunların Ruhu', locus: 'Kuvvetler ayrılığı, yönetimlerin doğası ve ilkesi' }
