topic: public-law.classical-thought
cards:
  - id: 20-q03
    kind: quick
    front: Platon ve Aristoteles'te devlet ve yönetim biçimleri
    conditions: []
    deadlines: []
    notes:
      - Platon'un ideal devleti filozof yöneticiler, koruyucular ve üreticilerden oluşur; adalet, her sınıfın kendi işini yapmasıdır.
      - Platon'un Devlet'inde ideal düzen bozularak sırasıyla timokrasiye, oligarşiye, demokrasiye ve tiranlığa dönüşür.
      - Platon, Yasalar'da ikinci en iyi düzen olarak yasalara bağlı, karma bir yönetim önerir.
      - Aristoteles'e göre insan doğası gereği siyasal bir canlıdır; polis, aile ve köyden gelişen doğal bir topluluktur.
      - Aristoteles yönetimleri, yönetenlerin sayısına ve ortak yararın gözetilip gözetilmediğine göre ayırır.
      - Aristoteles'te doğru biçimler monarşi, aristokrasi ve politeia; bunların bozulmuşları sırasıyla tiranlık, oligarşi ve demokrasidir.
      - Aristoteles'e göre çoğu devlet için uygulanabilir en iyi yönetim, orta sınıfa dayanan yönetimdir.
    basis:
      - { doctrine: 'Platon, Devlet ve Yasalar', locus: 'İdeal devlet, yönetimlerin bozulması ve ikinci en iyi düzen' }
      - { doctrine: 'Aristoteles, Politika', locus: Polisin doğallığı ve yönetim biçimleri }
  - id: 20-q04
    kind: quick
    front: Orta Çağ Hristiyan ve İslam düşüncesinde devlet
    conditions: []
    deadlines: []
    notes:
      - Augustinus, Tanrı devleti ile yeryüzü devletini ayırır; zorlayıcı iktidarı ilk günahın sonucu sayar.
      - Aquinolu Thomas siyasal toplumu doğal sayar; yasaları ebedî, doğal, tanrısal ve insani yasa olarak dörde ayırır.
      - İki kılıç kuramının papalık yanlısı yorumunda hükümdar dünyevi kılıcı kiliseden alır; ruhani iktidar üstündür.
      - Padovalı Marsilius papanın dünyevi iktidarını reddeder; yasa koyucu, yurttaşlar bütünü veya onun ağırlıklı kısmıdır.
      - Farabi'nin erdemli şehri, bilge bir başkanın yönetiminde gerçek mutluluk için yardımlaşanların şehridir.
      - İbn Haldun, Mukaddime'de devletin kuruluşunu asabiyetle, yani topluluk içi dayanışmayla açıklar.
      - İbn Haldun'a göre devletler de canlılar gibi doğar, gelişir ve çöker; ömürleri kural olarak üç kuşaktır.
    basis:
      - { doctrine: Siyasal düşünceler tarihi, locus: 'Augustinus, Aquinolu Thomas, Marsilius ve iki kılıç kuramı' }
      - { doctrine: 'Farabi, Erdemli Şehir', locus: Erdemli şehir ve başkanı }
      - { doctrine: 'İbn Haldun, Mukaddime', locus: Asabiyet ve devletin ömrü }
