topic: history.tanzimat-and-republic
cards:
  - id: 17-q07
    kind: quick
    front: Osmanlı anayasal belgeleri
    conditions: []
    deadlines: []
    notes:
      - Sened-i İttifak (1808), II. Mahmud döneminde merkez ile âyan arasında karşılıklı güvenceler getirmiştir.
      - Tanzimat Fermanı (1839) bütün tebaaya can, mal ve ırz güvenliği tanımış, verginin mali güce göre alınmasını öngörmüştür.
      - Islahat Fermanı (1856), gayrimüslimlerin memurluğa ve devlet okullarına kabulünü öngörmüştür.
      - İlk Osmanlı anayasası olan Kanun-ı Esasi, 1876'da II. Abdülhamid tarafından ilan edilmiştir.
      - Kanun-ı Esasi'de Meclis-i Umumi, seçimle oluşan Heyet-i Mebusan ile padişahın atadığı Heyet-i Âyan'dan kuruludur.
      - 1909 değişiklikleriyle hükûmet Heyet-i Mebusan'a karşı sorumlu olmuş, padişahın vetosu üçte iki çoğunlukla aşılabilir hâle gelmiştir.
      - 1909'da padişahın sürgün yetkisi ve kanun teklifi için aranan padişah izni Kanun-ı Esasi'den çıkarılmıştır.
      - Toplanma ve dernek kurma hakları Kanun-ı Esasi'ye 1909'da eklenmiştir.
    basis:
      - { doctrine: Osmanlı hukuk tarihi, locus: "Sened-i İttifak'tan Kanun-ı Esasi'ye anayasal belgeler" }
      - { doctrine: Türk anayasa tarihi, locus: "Kanun-ı Esasi'de 1909 değişiklikleri" }
  - id: 17-q08
    kind: quick
    front: Mecelle-i Ahkâm-ı Adliye
    conditions: []
    deadlines: []
    notes:
      - Mecelle, Ahmet Cevdet Paşa başkanlığındaki bir heyetçe kitap kitap hazırlanmış ve 1876'da tamamlanmıştır.
      - Mecelle, Fransız Medeni Kanunu'nun alınması önerisine karşı Hanefi fıkhından derlenen yerli bir kanundur.
      - Mecelle, bir başlangıç (mukaddime) ile on altı kitaptan oluşur ve toplam 1851 maddedir.
      - Mecelle'nin başlangıcında fıkhı tanımlayan ilk madde ile 99 genel ilke (küllî kaide) yer alır.
      - Mecelle borçlar hukukunu, kısmen de eşya ve yargılama hukukunu meseleci (kazuistik) yöntemle düzenler.
      - Mecelle'de aile ve miras kitabı yoktur; evlenme ve boşanma 1917 Hukuk-ı Aile Kararnamesi ile kanunlaştırılmıştır.
      - Mecelle, İsviçre'den alınan Medeni Kanun ile Borçlar Kanunu'nun yürürlüğe girdiği 4 Ekim 1926'da Türkiye'de yürürlükten kalkmıştır.
    basis:
      - { doctrine: Osmanlı hukuk tarihi, locus: "Mecelle'nin hazırlanışı ve kapsamı" }
      - { doctrine: Türk hukuk tarihi, locus: Cumhuriyet döneminde iktibas edilen kanunlar }
