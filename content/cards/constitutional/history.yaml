topic: constitutional.history
cards:
  - id: 01-q03
    kind: quick
    front: 1921 ve 1924 anayasaları
    conditions: []
    deadlines: []
    notes:
      - 1921 Anayasası millî egemenlik ilkesini ve meclis hükûmeti sistemini benimsemiştir.
      - 1921 Anayasası'nda temel haklar bölümü ve özel bir değiştirme usulü yoktur; yumuşak bir anayasadır.
      - Cumhuriyet, Cumhurbaşkanlığı ve Devletin dini hükmü 1921 Anayasası'na 29 Ekim 1923'te girmiştir.
      - 1924 Anayasası katıdır; Devlet şeklinin Cumhuriyet olduğu hükmü için değişiklik teklifini yasaklamıştır.
      - 1924 Anayasası, meclis hükûmeti ile parlamenter sistem arasında karma bir sistem kurmuştur.
      - 1924 Anayasası kanunların kendisine aykırı olmasını yasaklamış, fakat bir anayasa mahkemesi kurmamıştır.
      - Devletin dini hükmü 1924 Anayasası'ndan 1928'de çıkarılmış, laiklik metne 1937'de girmiştir.
      - Kadınlar milletvekili seçme ve seçilme hakkını 1934 değişikliğiyle kazanmıştır.
    basis:
      - { doctrine: Türk anayasa tarihi, locus: 1921 ve 1924 anayasaları ile değişiklikleri }

  - id: 01-q04
    kind: quick
    front: 1961 Anayasası
    conditions: []
    deadlines: []
    notes:
      - Kurucu Meclisin hazırladığı 1961 Anayasası, halkoylamasıyla kabul edilen ilk Türk anayasasıdır.
      - 1961 Anayasası'nda TBMM, Millet Meclisi ile Cumhuriyet Senatosundan oluşur; hükûmet sistemi parlamenterdir.
      - Anayasa Mahkemesi, Yüksek Hâkimler Kurulu ve Millî Güvenlik Kurulu ilk kez 1961 Anayasası'nda yer almıştır.
      - Sosyal devlet ilkesi ile sendika, toplu sözleşme ve grev hakları anayasaya ilk kez 1961'de girmiştir.
      - 1971 değişikliği, Bakanlar Kuruluna kanun hükmünde kararname çıkarma yetkisi verilebilmesini öngörmüştür.
      - 1971 değişikliği TRT'nin özerkliğini kaldırmış, Askerî Yüksek İdare Mahkemesini getirmiştir.
      - Devlet güvenlik mahkemeleri 1961 Anayasası'na 1973 değişikliğiyle girmiştir.
    basis:
      - { doctrine: Türk anayasa tarihi, locus: 1961 Anayasası ile 1971 ve 1973 değişiklikleri }
