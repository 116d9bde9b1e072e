topic: philosophy.modern-schools
cards:
  - id: 16-q05
    kind: quick
    front: Tarihçi okul, Jhering ve hukuki realizm
    conditions: []
    deadlines: []
    notes:
      - Tarihçi okulun önderi Savigny'ye göre hukuk, dil gibi halkın ortak bilincinden (halk ruhu) kendiliğinden doğar.
      - Thibaut 1814'te Almanya için ortak bir medeni kanun istemiş, Savigny bunu vakitsiz bularak karşı çıkmıştır.
      - Jhering, tarihçi okulun kendiliğinden gelişme tezine karşı hukuku amaç ve mücadeleyle açıklar.
      - Amerikan realizminin öncüsü Holmes, hukuku kötü adamın gözünden, mahkemelerin ne yapacağına ilişkin öngörü olarak görür.
      - Amerikan realistlerinden Llewellyn kural şüpheciliğiyle, Frank olgu şüpheciliğiyle tanınır.
      - İskandinav realizmi, hak ve ödev gibi kavramları metafizikten arındırıp psikolojik ve toplumsal olgularla açıklar.
      - İskandinav realizminin kurucusu Hägerström, öteki başlıca temsilcileri Lundstedt, Olivecrona ve Ross'tur.
    basis:
      - { doctrine: Tarihçi hukuk okulu, locus: Halk ruhu ve kanunlaştırma tartışması }
      - { doctrine: 'Rudolf von Jhering, Hukuk Uğrunda Savaş ve Hukukta Amaç', locus: Amaç ve mücadele }
      - { doctrine: Amerikan hukuki realizmi, locus: 'Öngörü kuramı, kural ve olgu şüpheciliği' }
      - { doctrine: İskandinav hukuki realizmi, locus: Metafizik eleştirisi }
  - id: 16-q06
    kind: quick
    front: Marksist, eleştirel, feminist ve postmodern hukuk yaklaşımları
    conditions: []
    deadlines: []
    notes:
      - Marksist kuramda hukuk, ekonomik altyapının biçimlendirdiği ve egemen sınıfın çıkarlarını koruyan bir üstyapı kurumudur.
      - Marksist hukukçu Paşukanis, hukuk biçimini meta mübadelesine bağlar ve hukukun komünist toplumda sönümleneceğini savunur.
      - 1970'lerde ABD'de doğan Eleştirel Hukuk Çalışmaları, hukukun belirsiz ve siyasetle iç içe olduğunu savunur.
      - Roberto Unger ve Duncan Kennedy, Eleştirel Hukuk Çalışmaları'nın önde gelen adlarıdır.
      - Feminist hukuk kuramı, tarafsız görünen kuralların erkek bakışını ve ataerkil düzeni yansıttığını ileri sürer.
      - Aydınlanma'dan gelen modern hukuk anlayışı, hukuku akılcı, evrensel ve tutarlı bir sistem olarak görür.
      - Postmodern yaklaşım büyük anlatılara kuşkuyla bakar; yerelliği, farklılığı ve hukuki çoğulculuğu öne çıkarır.
      - Derrida'nın yapısökümü, metinlerin tek ve değişmez bir anlamı olduğu kabulünü sorgular.
    basis:
      - { doctrine: Marksist hukuk kuramı, locus: 'Altyapı, üstyapı ve meta mübadelesi' }
      - { doctrine: Eleştirel Hukuk Çalışmaları, locus: Belirsizlik tezi ve hukukun siyasal niteliği }
      - { doctrine: Feminist hukuk kuramı, locus: Tarafsızlık eleştirisi }
      - { doctrine: Postmodern hukuk kuramı, locus: Modern hukuk anlayışının eleştirisi }
