topic: philosophy.natural-law
cards:
  - id: 16-q01
    kind: quick
    front: Doğal hukuk düşünürleri
    conditions: []
    deadlines: []
    notes:
      - Sofistler, doğadan gelen düzen (physis) ile insanların koyduğu yasayı (nomos) birbirinden ayırır.
      - Cicero'ya göre gerçek yasa, doğayla uyumlu doğru akıldır; her yerde ve her çağda aynıdır.
      - Aquinolu Thomas yasayı ebedî, doğal, ilahî ve beşerî olarak dörde ayırır; doğal yasa akılla, ilahî yasa vahiyle bilinir.
      - Grotius, Tanrı'nın yokluğu varsayılsa da geçerli saydığı doğal hukuku insanın akıl sahibi ve toplumsal doğasına dayandırır.
      - Kant'ta hukuk, herkesin dış özgürlüğünün genel bir yasaya göre bağdaşmasını sağlayan koşulların bütünüdür.
      - Radbruch formülünde adaletsiz yasa da kural olarak uygulanır; adaletsizliği katlanılmaz ölçüye varan yasa uygulanmaz.
      - Fuller'da hukukun iç ahlakı; genellik, ilan, açıklık ve çelişmezlik gibi usule ilişkin sekiz ilkeden oluşur.
    basis:
      - { doctrine: Hukuk felsefesi tarihi, locus: 'Sofistler, Cicero, Grotius ve Kant' }
      - { doctrine: 'Aquinolu Thomas, Summa Theologiae', locus: Yasa türleri }
      - { doctrine: 'Gustav Radbruch, Yasal Haksızlık ve Yasa Üstü Hukuk', locus: Radbruch formülü }
      - { doctrine: 'Lon L. Fuller, Hukukun Ahlakı', locus: Hukukun iç ahlakı }
  - id: 16-q02
    kind: quick
    front: Adalet kuramları ve adalet türleri
    conditions: []
    deadlines: []
    notes:
      - Platon, Devlet'te adaleti herkesin yaradılışına uygun işi yapmasından doğan uyum olarak açıklar.
      - Aristoteles'te dağıtıcı adalet, onur ve servet gibi ortak değerleri liyakate göre, geometrik orantıyla paylaştırır.
      - Aristoteles'te düzeltici (denkleştirici) adalet, kişilerin niteliğine bakmadan aritmetik eşitliği sağlar.
      - Aristoteles'te hakkaniyet, genelliği yüzünden somut olaya uymayan yasayı düzeltir.
      - Farabi'de (Muallim-i Sânî) adalet, ortak iyiliklerin liyakate göre paylaştırılması ve bu payların korunmasıdır.
      - Rawls'ta adalet ilkeleri, kimsenin toplumdaki yerini bilmediği bir bilgisizlik peçesi ardında seçilir.
      - Rawls'ta eşit temel özgürlükler adil fırsat eşitliğinden, adil fırsat eşitliği de fark ilkesinden önce gelir.
      - Rawls'un fark ilkesi, toplumsal ve ekonomik eşitsizliklerin en az avantajlılara en büyük yararı sağlamasını arar.
    basis:
      - { doctrine: 'Platon, Devlet', locus: Adalet }
      - { doctrine: "Aristoteles, Nikomakhos'a Etik", locus: 'Dağıtıcı adalet, düzeltici adalet ve hakkaniyet' }
      - { doctrine: "Farabi, Fusûlü'l-Medenî", locus: Adalet }
      - { doctrine: 'John Rawls, Bir Adalet Teorisi', locus: Başlangıç durumu ve adaletin iki ilkesi }
