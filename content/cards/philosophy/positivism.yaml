topic: philosophy.positivism
cards:
  - id: 16-q03
    kind: quick
    front: Emir kuramı ve saf hukuk kuramı
    conditions: []
    deadlines: []
    notes:
      - Faydacı Bentham, olan hukuku olması gereken hukuktan ayırır; doğal hakları reddeder, kanunlaştırmayı savunur.
      - Austin'de pozitif hukuk, egemenin kendisine tabi olanlara yönelttiği, yaptırımla desteklenen genel emirlerdir.
      - Austin'de egemen, toplumun çoğunluğundan alışkanlıkla itaat gören, kendisi ise bir üste alışkanlıkla itaat etmeyen kişi ya da kuruldur.
      - Austin, bir egemenin emri olmadığı için uluslararası hukuku pozitif ahlak sayar.
      - Kelsen'in saf hukuk kuramı, hukuk bilimini ahlaktan, siyasetten ve sosyolojiden arındırmayı amaçlar.
      - Kelsen'de her pozitif norm geçerliliğini bir üst normdan alır; bu zincir temel normda son bulur.
      - Kelsen'in temel normu anayasa metni değildir; bir organ tarafından konulmaz, varsayılır.
      - Kelsen'de hukuk düzeninin genel olarak etkin olması, geçerliliğin nedeni değil koşuludur.
    basis:
      - { doctrine: 'Jeremy Bentham, faydacı hukuk kuramı', locus: Olan ve olması gereken hukuk }
      - { doctrine: 'John Austin, Hukuk Biliminin Alanının Belirlenmesi', locus: 'Emir, egemen ve pozitif ahlak' }
      - { doctrine: 'Hans Kelsen, Saf Hukuk Kuramı', locus: 'Temel norm, geçerlilik ve etkinlik' }
  - id: 16-q04
    kind: quick
    front: Hart'ın kuralları ve Dworkin'in eleştirisi
    conditions: []
    deadlines: []
    notes:
      - Hart'a göre hukuk sistemi, yükümlülük yükleyen birincil kurallar ile bunlara ilişkin ikincil kuralların birliğidir.
      - Hart'ta ikincil kurallardan tanıma kuralı, geçerlilik ölçütlerini göstererek belirsizliği giderir.
      - Hart'ta ikincil kurallardan değiştirme kuralları durağanlığı, yargılama kuralları toplumsal baskının etkisizliğini giderir.
      - Hart'ta nihai tanıma kuralı varsayılmaz; varlığı mahkemelerin ve görevlilerin uygulamasında görülen bir olgudur.
      - Hart'a göre kurallar açık dokuludur; hâkim, kuralın belirsiz kaldığı olayda takdir yetkisi kullanır.
      - Dworkin'de ilkeler de hukukun parçasıdır; kurallar ya hep ya hiç biçiminde uygulanır, ilkeler ağırlıklarına göre tartılır.
      - Dworkin'de ilkeler bireysel haklara, politikalar kolektif hedeflere ilişkindir; hâkim zor davada ilkelere dayanmalıdır.
      - Dworkin, zor davalarda da doğru bir cevap bulunduğunu ideal hâkim Herkül üzerinden savunur.
    basis:
      - { doctrine: 'H. L. A. Hart, Hukuk Kavramı', locus: 'Birincil ve ikincil kurallar, açık doku' }
      - { doctrine: 'Ronald Dworkin, Hakları Ciddiye Almak', locus: 'Kurallar, ilkeler, politikalar ve zor davalar' }
