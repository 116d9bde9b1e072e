topic: administrative.liability
cards:
  - id: 03-q15
    kind: quick
    front: Hizmet kusuruna dayanan sorumluluk
    conditions:
      - Hizmet kötü işlemiş, geç işlemiş ya da hiç işlememiş olmalıdır.
      - Bir zarar doğmuş ve bu zararla hizmetteki aksaklık arasında nedensellik bağı kurulmuş olmalıdır.
    deadlines: []
    notes:
      - Hizmet kusurunun kabulü için kusurlu görevlinin kim olduğunun belirlenmesi gerekmez.
      - Görevlinin yetkisini kullanırken işlediği kusurda tazminat davası yalnızca idareye karşı açılır; idare görevliye rücu eder.
      - Görevden tamamen ayrılabilen kişisel kusurda dava, adli yargıda görevliye karşı açılır.
      - Zarar görenin veya üçüncü kişinin kusuru nedensellik bağını keserse sorumluluğu kaldırır; kesmezse tazminatı azaltabilir.
      - Zarar yalnızca mücbir sebepten doğmuşsa idareye hizmet kusuru yüklenemez.
    basis:
      - { doctrine: İdare hukuku genel öğretisi, locus: 'Hizmet kusuru, kişisel kusur ve sorumluluğu etkileyen hâller' }
      - { law: '2709', article: '129', paragraphs: [5] }

  - id: 03-q16
    kind: quick
    front: İdarenin kusursuz sorumluluğu
    conditions:
      - Kusur aranmaz; fakat zarar ve kural olarak zararla idari faaliyet arasında nedensellik bağı bulunmalıdır.
    deadlines: []
    notes:
      - Önce hizmet kusuru araştırılır; kusur yoksa kusursuz sorumluluk ilkelerinin uygulanıp uygulanamayacağına bakılır.
      - Risk ilkesi, idarenin tehlikeli faaliyet ve araçlarından doğan zararları kapsar; cephanelik patlaması bunun örneğidir.
      - Mesleki risk, kamu hizmetinde çalışanların görevlerinin taşıdığı tehlike yüzünden uğradıkları zararları kapsar.
      - Kamu külfetleri karşısında eşitlik, hukuka uygun faaliyetin belirli kişilere verdiği özel ve olağan dışı zararın tazminini gerektirir.
      - Sosyal risk ilkesinde, terör olayları gibi toplumsal tehlikelerden doğan zararla idari faaliyet arasında nedensellik bağı aranmaz.
    basis:
      - { doctrine: İdare hukuku genel öğretisi, locus: Kusursuz sorumluluk ilkeleri }
      - { law: '2709', article: '125', paragraphs: [7] }
