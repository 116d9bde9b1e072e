topic: history.ottoman-classical
cards:
  - id: 17-q05
    contentVersion: 2
    kind: quick
    front: Klasik dönemde Osmanlı yargı örgütü ve Divan-ı Hümayun
    conditions: []
    deadlines: []
    notes:
      - Osmanlı kadısı hem şer'î hem örfi hukuku uygular; yargının yanında noterlik ve yerel yönetim işleri de görür.
      - Klasik dönemde kadı mahkemesi kural olarak tek hâkimli ve tek derecelidir; kararı Divan-ı Hümayun'a şikâyet edilebilir.
      - Divan-ı Hümayun üyesi olan kazaskerler dava dinler, kaza kadılarının ve alt derecedeki müderrislerin atamalarıyla ilgilenir.
      - Büyük kadılıklara (mevleviyet) aday gösterme yetkisi, 16. yüzyılın ikinci yarısında şeyhülislama geçmiştir.
      - Nişancı örfi hukukun uzmanıdır; ferman ve beratlara tuğra çeker, kanunnamelerin hazırlanmasında başlıca rolü üstlenir.
      - Şeyhülislam en yüksek fetva makamıdır; klasik dönemde Divan-ı Hümayun'un asli üyesi değildir.
      - Fetva, olayın doğruluğu araştırılmadan verilen hukuki görüştür; kadı hükmü gibi bağlayıcı değildir.
      - Şer'iye sicillerinde ilam kadının hükmünü içerir; hüccet ise kural olarak hüküm içermez, bir hukuki işlemi saptar.
    basis:
      - { doctrine: Osmanlı hukuk tarihi, locus: 'Kadı, Divan-ı Hümayun ve fetva' }
      - { doctrine: Osmanlı hukuk tarihi, locus: "Şer'iye sicillerindeki belge türleri" }
  - id: 17-q06
    kind: quick
    front: Mirî arazi ve tımar sistemi
    conditions: []
    deadlines:
      - Özürsüz olarak üst üste üç yıl ekilmeyen mirî arazi, köylüden alınıp tapuyla başkasına verilebilir.
    notes:
      - Mirî arazinin çıplak mülkiyeti (rakabe) devlete aittir; köylü tapu resmi ödeyerek tasarruf hakkı kazanır.
      - Klasik dönemde köylü mirî araziyi vakfedemez; tasarruf hakkını sipahinin izniyle başkasına devredebilir (ferağ).
      - Sipahi tımar toprağının maliki değildir; askerî hizmeti karşılığında kendisine ayrılan vergileri toplar.
      - Dirlikler, yıllık gelirlerine göre küçükten büyüğe tımar, zeamet ve has olarak ayrılır.
      - Tımar düzeninde öşür üründen pay olarak, çift resmi ise çiftlik tasarruf eden Müslüman köylüden yıllık olarak alınır.
      - Çiftbozan resmi, tımar toprağını işlemeyi bırakıp başka yere giden ya da başka iş tutan köylüden alınır.
    basis:
      - { doctrine: Osmanlı hukuk tarihi, locus: 'Mirî arazi, tımar ve toprağa bağlı vergiler' }
