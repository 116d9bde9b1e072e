topic: obligations.strict-liability
cards:
  - id: 06-q09
    kind: quick
    front: Adam çalıştıranın sorumluluğu
    conditions:
      - Sorumlu tutulan kişi ile zararı veren arasında bir çalıştırma ilişkisi bulunmalıdır.
      - Çalışan, zararı kendisine verilmiş işi görürken bir başkasına vermiş olmalıdır.
    deadlines:
      - Zamanaşımı kural olarak zarar ve sorumlunun öğrenilmesinden itibaren 2, her hâlde fiilden itibaren 10 yıldır.
    notes:
      - Adam çalıştıranın kusuru aranmaz; ancak kanun ona kurtuluş kanıtı getirme imkânı tanır.
      - İşletme faaliyeti dışındaki zararda; seçimde, talimatta, gözetim ve denetimde gereken özeni ispatlayan çalıştıran kurtulur.
      - İşletme faaliyetinden doğan zararda kurtuluş için çalışma düzeninin zararı önlemeye elverişli olduğu da ispatlanmalıdır.
      - Tazminatı ödeyen adam çalıştıranın çalışana rücuu, çalışanın kendi sorumluluğuyla sınırlıdır.
    basis:
      - { law: '6098', article: '66' }
      - { law: '6098', article: '72' }

  - id: 06-q10
    kind: quick
    front: Yapı malikinin sorumluluğu
    conditions:
      - Zarar, bir binadan veya başka bir yapı eserinden kaynaklanmalıdır.
      - Zararın sebebi, yapım bozukluğu veya bakım eksikliği olmalıdır.
    deadlines: []
    notes:
      - Malikin kusuru aranmaz; gerekli özeni gösterdiğini ispatlaması onu kurtarmaz.
      - İntifa veya oturma hakkı sahibi, binanın yapım bozukluğundan değil, bakım eksikliğinden malikle müteselsilen sorumludur.
      - Zararı ödeyen, bozukluk veya eksiklik yüzünden kendisine karşı sorumlu olanlara rücu edebilir.
      - Başkasının yapısı yüzünden tehlike altında olan kişi, zarar doğmadan da hak sahiplerinden önlem almalarını isteyebilir.
    basis:
      - { law: '6098', article: '69' }
      - { law: '6098', article: '70' }
