topic: constitutional.theory
cards:
  - id: 01-q01
    kind: quick
    front: Asli ve tali kurucu iktidar
    conditions:
      - Asli kurucu iktidar devrim, darbe veya yeni devlet kurulması gibi hukuk boşluğu hâllerinde ortaya çıkar ve yeni bir anayasa yapar.
      - Tali kurucu iktidar, yürürlükteki anayasayı yine o anayasanın gösterdiği usulle değiştirir.
    deadlines: []
    notes:
      - Asli kurucu iktidar, önceki anayasanın kurallarıyla bağlı değildir.
      - Tali (türev) kurucu iktidar yetkisini anayasadan alır; bu yüzden hukuken sınırlıdır.
      - Yasama, yürütme ve yargı, anayasanın yarattığı kurulmuş iktidarlardır.
      - 1961 ve 1982 anayasaları asli, 2017 Anayasa değişikliği tali kurucu iktidarın ürünüdür.
    basis:
      - { doctrine: Anayasa hukukunun genel esasları, locus: Asli ve tali kurucu iktidar }

  - id: 01-q02
    kind: quick
    front: Hükûmet sistemleri
    conditions:
      - Parlamenter sistemde yürütme iki başlıdır ve hükûmetin görevde kalması parlamentonun güvenine bağlıdır.
      - Başkanlık sisteminde yürütme tek başlıdır; halkın seçtiği başkan, yasamanın güvenine dayanmaz.
      - Yarı başkanlıkta halkın seçtiği güçlü bir cumhurbaşkanı ile parlamentoya karşı sorumlu bir hükûmet bir aradadır.
      - Meclis hükûmeti sisteminde yasama ve yürütme yetkileri mecliste birleşir; yürütme meclisi feshedemez.
    deadlines: []
    notes:
      - Kuvvetler ayrılığı parlamenter sistemde yumuşak, klasik başkanlık sisteminde serttir.
      - Klasik başkanlık sisteminde başkan yasamayı feshedemez; bakanlar da yasama üyesi olamaz.
      - Parlamenter sistemde devlet başkanı siyaseten sorumsuzdur; sorumluluğu karşı imzayla başbakan ve ilgili bakan üstlenir.
    basis:
      - { doctrine: Anayasa hukukunun genel esasları, locus: Hükûmet sistemleri ve karşı imza }
