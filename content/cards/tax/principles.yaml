topic: tax.principles
cards:
  - id: 13-q01
    kind: quick
    front: Verginin kanuniliği ve vergi hukukunun kaynakları
    conditions:
      - Vergi, resim, harç ve benzeri mali yükümlülükleri koymak da değiştirmek ve kaldırmak da kanun gerektirir.
      - Cumhurbaşkanı; muaflık, istisna, indirim ve oranları, kanun yetki vermişse ve kanundaki alt ve üst sınırlar içinde değiştirebilir.
    deadlines: []
    notes:
      - Danıştayın içtihadı birleştirme kararları bağlayıcı kaynaktır; Danıştayı, idari mahkemeleri ve idareyi bağlar.
      - Özelge, sirküler, yalnızca açıklama içeren genel tebliğ ve öğreti yardımcı kaynaktır; mahkemeleri bağlamaz.
      - Özelge bir mükellefin yazılı sorusunu cevaplar; sirküler aynı durumdaki bütün mükelleflere yol gösterir.
      - Yetkili makamın kendisine verdiği yanlış yazılı izahata uyan mükellefe vergi cezası ve gecikme faizi uygulanmaz.
    basis:
      - { law: '2709', article: '73' }
      - { law: '2575', article: '40' }
      - { law: '213', article: '413' }
      - { law: '213', article: '369' }
      - { doctrine: Vergi hukuku öğretisi, locus: Bağlayıcı ve yardımcı kaynaklar }

  - id: 13-q02
    kind: quick
    front: Vergi hukukunda yorum, ekonomik yaklaşım ve ispat
    conditions: []
    deadlines: []
    notes:
      - Vergi kanunu hem lafzıyla hem ruhuyla uygulanır.
      - Lafız açık değilse hükmün konuluş amacına, kanun içindeki yerine ve öteki maddelerle bağlantısına bakılır.
      - Ekonomik yaklaşım gereği vergi, olayın ve işlemlerin görünüşüne göre değil, gerçek mahiyetine göre alınır.
      - Kanunilik ilkesi gereği, kanunun vergilendirmediği bir olay kıyas yoluyla vergilendirilemez.
      - Vergiyi doğuran olayın ispatında kural delil serbestisidir; ancak yemin delil olamaz.
      - Tanık ifadesi, ancak vergiyi doğuran olayla ilgisi tabii ve açıksa delil olur.
      - İktisadi, ticari ve teknik gereklere aykırı ya da olayın özelliğine göre olağan dışı bir durumu, onu ileri süren ispatlar.
    basis:
      - { law: '213', article: '3' }
      - { law: '2709', article: '73' }
      - { doctrine: Vergi hukuku öğretisi, locus: Ekonomik yaklaşım ilkesi ve kıyas yasağı }
