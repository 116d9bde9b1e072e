# In booklet order. A subject's place is the first part of its items' ids, so the order never changes.
- id: constitutional
  name:
    tr: Anayasa Hukuku
    en: Constitutional Law
  aliases: [Türk Anayasa Hukuku]
  examWeight: 6
  topics:
    - id: constitutional.theory
      name: Anayasa teorisi ve hükûmet sistemleri
    - id: constitutional.history
      name: Türk anayasal gelişmeleri
    - id: constitutional.principles-and-amendment
      name: Genel esaslar ve Anayasa'nın değiştirilmesi
    - id: constitutional.rights
      name: Temel hak ve hürriyetler
    - id: constitutional.elections-and-parties
      name: Seçimler ve siyasi partiler
    - id: constitutional.legislature
      name: Yasama
    - id: constitutional.executive
      name: Yürütme
    - id: constitutional.judiciary
      name: Yargı
- id: constitutional-judiciary
  name:
    tr: Anayasa Yargısı
    en: Constitutional Judiciary
  aliases: [Anayasa Mahkemesi hukuku]
  examWeight: 3
  topics:
    - id: constitutional-judiciary.court
      name: Anayasa Mahkemesinin kuruluşu ve çalışma usulü
    - id: constitutional-judiciary.norm-review
      name: 'Norm denetimi: iptal davası ve itiraz yolu'
    - id: constitutional-judiciary.individual-application
      name: Bireysel başvuru
    - id: constitutional-judiciary.other-powers
      name: Yüce Divan, parti davaları ve diğer görevler
- id: administrative
  name:
    tr: İdare Hukuku
    en: Administrative Law
  examWeight: 6
  topics:
    - id: administrative.principles
      name: İdare hukukunun temel ilkeleri
    - id: administrative.central-organisation
      name: Merkezî idare ve kamu kurumları
    - id: administrative.local-government
      name: Mahallî idareler
    - id: administrative.acts
      name: İdari işlemler
    - id: administrative.civil-servants
      name: Kamu görevlileri
    - id: administrative.services-police-contracts
      name: Kamu hizmeti, kolluk ve idari sözleşmeler
    - id: administrative.property-and-expropriation
      name: Kamu malları ve kamulaştırma
    - id: administrative.liability
      name: İdarenin mali sorumluluğu
    - id: administrative.oversight
      name: İdarenin yargı dışı denetimi
- id: administrative-judiciary
  name:
    tr: İdari Yargılama Usulü
    en: Administrative Judiciary
  aliases: [İdari Yargılama Hukuku, İYUK]
  examWeight: 3
  topics:
    - id: administrative-judiciary.courts-and-jurisdiction
      name: İdari yargı teşkilatı, görev ve yetki
    - id: administrative-judiciary.actions-and-time-limits
      name: İdari dava türleri ve dava açma süreleri
    - id: administrative-judiciary.petition-and-first-review
      name: Dava dilekçesi ve ilk inceleme
    - id: administrative-judiciary.trial-and-stay
      name: Yargılama, yürütmenin durdurulması ve ivedi yargılama
    - id: administrative-judiciary.appeals
      name: İdari yargıda kanun yolları
- id: civil
  name:
    tr: Medeni Hukuk
    en: Civil Law
  aliases: [Kişiler Hukuku, Aile Hukuku, Miras Hukuku, Eşya Hukuku, TMK]
  examWeight: 15
  topics:
    - id: civil.introductory-rules
      name: Başlangıç hükümleri
    - id: civil.persons-and-capacity
      name: Gerçek kişiler ve ehliyet
    - id: civil.personality-rights
      name: Kişiliğin korunması ve ad
    - id: civil.legal-persons
      name: 'Tüzel kişiler: dernekler ve vakıflar'
    - id: civil.engagement-and-marriage
      name: Nişanlanma, evlenme ve butlan
    - id: civil.divorce
      name: Boşanma ve sonuçları
    - id: civil.marital-property
      name: Evliliğin genel hükümleri ve mal rejimleri
    - id: civil.parentage
      name: Soybağı ve evlat edinme
    - id: civil.custody-and-guardianship
      name: Velayet, yardım nafakası ve vesayet
    - id: civil.intestate-succession
      name: Yasal mirasçılar ve miras payları
    - id: civil.wills
      name: Ölüme bağlı tasarruflar ve iptali
    - id: civil.reserved-shares
      name: Saklı pay, mirasçılıktan çıkarma ve tenkis
    - id: civil.estate
      name: Mirasın geçmesi ve paylaşılması
    - id: civil.possession
      name: Zilyetlik ve taşınır mülkiyeti
    - id: civil.land-register
      name: Tapu sicili
    - id: civil.ownership
      name: Mülkiyet, birlikte mülkiyet ve kat mülkiyeti
    - id: civil.immovable-property
      name: Taşınmaz mülkiyeti
    - id: civil.servitudes
      name: İrtifak hakları ve taşınmaz yükü
    - id: civil.pledges
      name: Taşınmaz ve taşınır rehni
- id: obligations
  name:
    tr: Borçlar Hukuku
    en: Law of Obligations
  aliases: [Borçlar Genel Hükümler, Borçlar Özel Hükümler, TBK]
  examWeight: 12
  topics:
    - id: obligations.formation
      name: Borç ilişkisi ve sözleşmenin kurulması
    - id: obligations.invalidity-and-consent
      name: Geçersizlik, muvazaa ve irade bozuklukları
    - id: obligations.representation
      name: Temsil
    - id: obligations.tort
      name: Haksız fiil sorumluluğu
    - id: obligations.strict-liability
      name: Kusursuz sorumluluk
    - id: obligations.unjust-enrichment
      name: Sebepsiz zenginleşme ve vekâletsiz iş görme
    - id: obligations.performance
      name: Borçların ifası ve alacaklı temerrüdü
    - id: obligations.breach-and-default
      name: Borca aykırılık ve borçlu temerrüdü
    - id: obligations.discharge-and-limitation
      name: Borcun sona ermesi ve zamanaşımı
    - id: obligations.special-situations
      name: Teselsül, koşul ve ceza koşulu
    - id: obligations.change-of-parties
      name: Taraf değişiklikleri ve üçüncü kişilere etki
    - id: obligations.sale-and-gift
      name: Satış ve bağışlama
    - id: obligations.lease
      name: Kira sözleşmesi
    - id: obligations.work-and-mandate
      name: Eser, vekâlet ve hizmet sözleşmeleri
    - id: obligations.suretyship-and-loans
      name: Kefalet, ödünç ve saklama sözleşmeleri
- id: commercial
  name:
    tr: Ticaret Hukuku
    en: Commercial Law
  aliases: [Ticari İşletme, Şirketler Hukuku, Kıymetli Evrak, TTK]
  examWeight: 12
  topics:
    - id: commercial.enterprise
      name: Ticari işletme, ticari iş ve ticari davalar
    - id: commercial.merchant
      name: Tacir ve tacir olmanın hükümleri
    - id: commercial.register-and-trade-name
      name: Ticaret sicili, ticaret unvanı ve işletme adı
    - id: commercial.unfair-competition
      name: Haksız rekabet
    - id: commercial.books-and-current-account
      name: Ticari defterler ve cari hesap
    - id: commercial.agents
      name: Acente ve diğer tacir yardımcıları
    - id: commercial.companies-general
      name: Ticaret şirketlerinde genel hükümler ve yapı değişiklikleri
    - id: commercial.partnerships
      name: Adi ortaklık, kollektif ve komandit şirket
    - id: commercial.joint-stock-formation-and-board
      name: 'Anonim şirket: kuruluş ve yönetim kurulu'
    - id: commercial.joint-stock-meeting-and-shares
      name: 'Anonim şirket: genel kurul, pay ve pay sahipliği'
    - id: commercial.limited-company
      name: Limited şirket
    - id: commercial.instruments-general
      name: Kıymetli evrak genel hükümleri
    - id: commercial.bill-and-note-form
      name: 'Poliçe ve bono: unsurlar, kayıtlar, kabul ve vade'
    - id: commercial.endorsement-and-recourse
      name: Ciro, aval, ödeme ve başvurma hakkı
    - id: commercial.cheque
      name: Çek
- id: civil-procedure
  name:
    tr: Hukuk Yargılama Usulü
    en: Civil Procedure
  aliases: [Medeni Usul Hukuku, Hukuk Muhakemeleri, HMK]
  examWeight: 12
  topics:
    - id: civil-procedure.jurisdiction-and-venue
      name: Görev ve yetki
    - id: civil-procedure.principles
      name: Yargılamaya hâkim olan ilkeler
    - id: civil-procedure.judges
      name: Hâkimin yasaklılığı, reddi ve sorumluluğu
    - id: civil-procedure.parties
      name: Taraflar, dava arkadaşlığı, ihbar ve müdahale
    - id: civil-procedure.counsel-security-costs
      name: Davaya vekâlet, teminat, giderler ve adli yardım
    - id: civil-procedure.time-and-service
      name: Süreler, eski hâle getirme, adli tatil ve tebligat
    - id: civil-procedure.actions-and-conditions
      name: Dava çeşitleri, dava şartları ve ilk itirazlar
    - id: civil-procedure.pleadings
      name: Davanın açılması, dilekçeler ve ön inceleme
    - id: civil-procedure.trial
      name: Tahkikat, duruşma, isticvap ve ıslah
    - id: civil-procedure.proof-and-documents
      name: İspat, ikrar ve senet
    - id: civil-procedure.other-evidence
      name: Yemin, tanık, bilirkişi ve keşif
    - id: civil-procedure.judgment-and-settlement
      name: Hüküm, kesin hüküm, feragat, kabul ve sulh
    - id: civil-procedure.simple-procedure-and-interim-relief
      name: Basit yargılama, çekişmesiz yargı ve geçici korumalar
    - id: civil-procedure.appeals
      name: İstinaf, temyiz ve yargılamanın iadesi
    - id: civil-procedure.mediation-and-arbitration
      name: Arabuluculuk ve tahkim
- id: enforcement
  name:
    tr: İcra ve İflas Hukuku
    en: Enforcement and Bankruptcy
  aliases: [Takip Hukuku, İİK]
  examWeight: 6
  topics:
    - id: enforcement.organs-and-complaint
      name: İcra teşkilatı, şikâyet ve genel hükümler
    - id: enforcement.ordinary-proceedings
      name: 'Genel haciz yolu: ödeme emri ve itiraz'
    - id: enforcement.judgments-and-eviction
      name: İlamlı icra ve kiralananın tahliyesi
    - id: enforcement.attachment
      name: Haciz, istihkak ve hacze iştirak
    - id: enforcement.sale-and-distribution
      name: Satış ve paraların paylaştırılması
    - id: enforcement.bills-and-pledges
      name: Kambiyo senetlerine özgü takip ve rehnin paraya çevrilmesi
    - id: enforcement.provisional-attachment-and-avoidance
      name: İhtiyati haciz ve tasarrufun iptali
    - id: enforcement.bankruptcy
      name: İflas
    - id: enforcement.composition
      name: Konkordato
- id: criminal
  name:
    tr: Ceza Hukuku
    en: Criminal Law
  aliases: [Ceza Genel Hükümler, Ceza Özel Hükümler, TCK]
  examWeight: 9
  topics:
    - id: criminal.principles-and-scope
      name: Temel ilkeler ve ceza kanununun uygulama alanı
    - id: criminal.intent-and-negligence
      name: 'Suçun unsurları: kast ve taksir'
    - id: criminal.defences-and-culpability
      name: Hukuka uygunluk nedenleri ve kusurluluk
    - id: criminal.attempt
      name: Teşebbüs ve gönüllü vazgeçme
    - id: criminal.participation
      name: İştirak
    - id: criminal.concurrence
      name: Suçların içtimaı
    - id: criminal.sanctions
      name: Cezalar ve güvenlik tedbirleri
    - id: criminal.limitation-and-complaint
      name: Zamanaşımı, şikâyet, af ve önödeme
    - id: criminal.life-and-body
      name: Hayata ve vücut dokunulmazlığına karşı suçlar
    - id: criminal.liberty-and-honour
      name: Cinsel dokunulmazlığa, hürriyete, şerefe ve özel hayata karşı suçlar
    - id: criminal.property-offences
      name: Malvarlığına karşı suçlar
    - id: criminal.public-offences
      name: Topluma, kamu idaresine ve adliyeye karşı suçlar
- id: criminal-procedure
  name:
    tr: Ceza Yargılama Usulü
    en: Criminal Procedure
  aliases: [Ceza Muhakemesi Hukuku, CMK]
  examWeight: 6
  topics:
    - id: criminal-procedure.courts-and-judges
      name: Görev, yetki, hâkimin reddi ve süreler
    - id: criminal-procedure.defence-and-victim
      name: İfade, sorgu, müdafi, mağdur ve katılan
    - id: criminal-procedure.evidence
      name: Tanık, bilirkişi, muayene ve deliller
    - id: criminal-procedure.arrest-and-detention
      name: Yakalama, gözaltı, tutuklama ve adli kontrol
    - id: criminal-procedure.search-and-surveillance
      name: Arama, elkoyma ve gizli tedbirler
    - id: criminal-procedure.investigation
      name: Soruşturma ve iddianame
    - id: criminal-procedure.trial-and-judgment
      name: Kovuşturma, duruşma ve hüküm
    - id: criminal-procedure.special-procedures
      name: Uzlaştırma, seri muhakeme ve basit yargılama
    - id: criminal-procedure.appeals
      name: Ceza muhakemesinde kanun yolları
- id: labour
  name:
    tr: İş ve Sosyal Güvenlik Hukuku
    en: Labour and Social Security
  aliases: [Bireysel İş Hukuku, Toplu İş Hukuku]
  examWeight: 6
  topics:
    - id: labour.scope-and-concepts
      name: Temel kavramlar ve İş Kanunu'nun kapsamı
    - id: labour.contracts
      name: İş sözleşmesinin türleri ve tarafların borçları
    - id: labour.wages
      name: Ücret
    - id: labour.hours-and-leave
      name: Çalışma süreleri, tatiller ve izinler
    - id: labour.termination
      name: İş sözleşmesinin feshi ve kıdem tazminatı
    - id: labour.job-security
      name: İş güvencesi ve iş yargısı
    - id: labour.collective
      name: Sendikalar, toplu iş sözleşmesi, grev ve lokavt
    - id: labour.social-security
      name: Sosyal güvenlik hukuku
- id: tax
  name:
    tr: Vergi Hukuku
    en: Tax Law
  aliases: [Türk Vergi Sistemi]
  examWeight: 3
  topics:
    - id: tax.principles
      name: Vergi hukukunun kaynakları ve ilkeleri
    - id: tax.income-taxes
      name: Gelir ve kurumlar vergisi
    - id: tax.spending-taxes
      name: Harcamalar üzerinden alınan vergiler
    - id: tax.wealth-taxes
      name: Servet üzerinden alınan vergiler
    - id: tax.collection
      name: Kamu alacaklarının tahsili
- id: tax-procedure
  name:
    tr: Vergi Usul Hukuku
    en: Tax Procedure
  aliases: [VUK]
  examWeight: 3
  topics:
    - id: tax-procedure.taxpayer-and-time
      name: Mükellef, vergi sorumlusu ve süreler
    - id: tax-procedure.assessment
      name: Tarh, tebliğ, tahakkuk ve tahsil
    - id: tax-procedure.duties-and-audit
      name: Mükellefin ödevleri ve vergi denetimi
    - id: tax-procedure.penalties
      name: Vergi kabahatleri, suçları ve cezaları
    - id: tax-procedure.limitation-and-disputes
      name: Zamanaşımı, hata düzeltme ve uzlaşma
- id: advocacy
  name:
    tr: Avukatlık Hukuku
    en: Advocacy
  examWeight: 3
  topics:
    - id: advocacy.admission
      name: Avukatlığa kabul, staj ve levha
    - id: advocacy.rights-and-duties
      name: Avukatın hak ve ödevleri
    - id: advocacy.contract-and-fees
      name: Avukatlık sözleşmesi, ücret ve adli yardım
    - id: advocacy.bars-and-discipline
      name: Barolar, Türkiye Barolar Birliği ve disiplin
    - id: advocacy.notary-profession
      name: 'Noterlik mesleği: kabul, atama ve yükümlülükler'
      examEligible: false
    - id: advocacy.notarial-acts
      name: Noterlik işlemleri
      examEligible: false
    - id: advocacy.notary-liability
      name: Noterlerin sorumluluğu, disiplini ve meslek örgütü
      examEligible: false
    - id: advocacy.judicial-career
      name: Hâkimlik ve savcılık mesleği
      examEligible: false
    - id: advocacy.judicial-discipline
      name: Hâkim ve savcıların disiplini ve yargılanması
      examEligible: false
    - id: advocacy.judicial-council
      name: Hâkimler ve Savcılar Kurulu
      examEligible: false
    - id: advocacy.court-organisation
      name: Adli yargı mahkemelerinin kuruluşu
      examEligible: false
    - id: advocacy.prosecution-service
      name: Cumhuriyet başsavcılığı ve savcının görevleri
      examEligible: false
- id: philosophy
  name:
    tr: Hukuk Felsefesi ve Sosyolojisi
    en: Philosophy of Law
  examWeight: 3
  topics:
    - id: philosophy.natural-law
      name: Doğal hukuk ve adalet kuramları
    - id: philosophy.positivism
      name: Hukuki pozitivizm ve hukuk kavramı
    - id: philosophy.modern-schools
      name: Tarihçi okul, realizm ve çağdaş yaklaşımlar
    - id: philosophy.sociology
      name: Hukuk sosyolojisi
- id: history
  name:
    tr: Türk Hukuk Tarihi
    en: History of Law
  examWeight: 3
  topics:
    - id: history.early-turkish
      name: İslamiyet öncesi Türk hukuku
    - id: history.islamic-law
      name: 'İslam hukuku: kaynaklar ve kurumlar'
    - id: history.ottoman-classical
      name: Klasik dönem Osmanlı hukuku
    - id: history.tanzimat-and-republic
      name: Tanzimat'tan Cumhuriyet'e kanunlaştırma
- id: international
  name:
    tr: Milletlerarası Hukuk
    en: International Law
  aliases: [Uluslararası Hukuk, Devletler Umumi, Devletler Genel]
  examWeight: 3
  topics:
    - id: international.sources-and-treaties
      name: Kaynaklar ve andlaşmalar hukuku
    - id: international.states-and-diplomacy
      name: Devlet, tanıma, sorumluluk ve diplomasi
    - id: international.sea-and-straits
      name: Deniz hukuku ve Türk Boğazları
    - id: international.un-and-disputes
      name: Birleşmiş Milletler, kuvvet kullanma ve uyuşmazlıkların çözümü
- id: private-international
  name:
    tr: Milletlerarası Özel Hukuk
    en: Private International Law
  aliases: [Uluslararası Özel Hukuk, Devletler Özel, Devletler Hususi, MÖHUK]
  examWeight: 3
  topics:
    - id: private-international.general-part
      name: Kanunlar ihtilafının genel esasları
    - id: private-international.applicable-law
      name: Bağlama kuralları
    - id: private-international.procedure
      name: Milletlerarası yetki, tanıma, tenfiz ve tahkim
    - id: private-international.nationality-and-aliens
      name: Vatandaşlık ve yabancılar hukuku
- id: public-law
  name:
    tr: Genel Kamu Hukuku
    en: General Public Law
  aliases: [Devlet Teorisi, İnsan Hakları]
  examWeight: 3
  topics:
    - id: public-law.state-theory
      name: 'Devlet teorisi: unsurlar, egemenlik ve devlet biçimleri'
    - id: public-law.classical-thought
      name: İlk ve Orta Çağ'da devlet düşüncesi
    - id: public-law.modern-thought
      name: Modern devlet düşüncesi
    - id: public-law.human-rights
      name: İnsan hakları teorisi ve korunması
