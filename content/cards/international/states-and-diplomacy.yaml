topic: international.states-and-diplomacy
cards:
  - id: 18-q03
    kind: quick
    front: Devletlerin ve hükûmetlerin tanınması
    conditions: []
    deadlines: []
    notes:
      - Açıklayıcı teoriye göre devlet, unsurları tamamlanınca doğar; tanıma yalnızca bu durumu saptar.
      - Kurucu teoriye göre devlet, uluslararası hukuk kişiliğini tanınmakla kazanır.
      - Tanıma açık bir beyanla ya da diplomatik ilişki kurmak gibi bir davranışla örtülü olarak yapılabilir.
      - De jure tanıma tam ve kesindir; de facto tanıma geçici ve sınırlıdır, geri alınabilir.
      - Tobar doktrini, anayasa dışı yolla gelen hükûmetin halkça onaylanana kadar tanınmamasını savunur.
      - Estrada doktrini, yabancı hükûmetler hakkında tanıma açıklaması yapılmasını iç işlerine karışma sayarak reddeder.
      - Stimson doktrini, hukuka aykırı kuvvet kullanımıyla yaratılan durumların tanınmamasını öngörür.
    basis:
      - { doctrine: Uluslararası hukukun genel esasları, locus: 'Tanımanın niteliği, türleri ve tanıma doktrinleri' }
  - id: 18-q04
    kind: quick
    front: Diplomatik ajanın dokunulmazlığı ve yargı bağışıklığı
    conditions:
      - Diplomatik ajan, misyon şefi veya misyonun diplomatik rütbe taşıyan bir görevlisidir.
      - Kabul eden devletin vatandaşı veya daimî mukimi olan ajan, fazlası tanınmadıkça yalnızca resmî görev işlemleri için korunur.
    deadlines:
      - Görevi biten ajanın korunması, ülkeden ayrılana veya makul ayrılma süresi dolana dek sürer; görev işlemlerinde bağışıklık kalıcıdır.
    notes:
      - Tam korumadan yararlanan ajan, kabul eden devlette yakalanamaz, tutuklanamaz ve o devletin ceza yargısından bağışıktır.
      - Ajan kural olarak hukuk ve idare yargısından da bağışıktır; tanıklık etmek zorunda değildir.
      - Ajan, kabul eden devletteki özel taşınmazı kendi devleti adına misyon için tutmuyorsa buna ilişkin ayni davada bağışık değildir.
      - Ajan, özel sıfatla miras davasında ve kabul eden devletteki görev dışı mesleki veya ticari işine ilişkin davada bağışık değildir.
      - Yargı bağışıklığından ajan değil gönderen devlet açıkça feragat eder; hukuk veya idare davasında bu feragat hükmün icrasını kapsamaz.
    basis:
      - { law: vcdr, article: '31' }
      - { law: vcdr, article: '29' }
      - { law: vcdr, article: '1' }
      - { law: vcdr, article: '32' }
      - { law: vcdr, article: '38', paragraphs: [1] }
      - { law: vcdr, article: '39', paragraphs: [2] }
