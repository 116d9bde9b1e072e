topic: administrative.central-organisation
cards:
  - id: 03-q03
    kind: quick
    front: Vali ve kaymakam
    conditions: []
    deadlines: []
    notes:
      - İl genel idaresinin başında vali, ilçe genel idaresinin başında kaymakam bulunur.
      - Vali hem Cumhurbaşkanını ilde temsil eder hem de onun idari yürütme vasıtasıdır.
      - İl İdaresi Kanunu kaymakamı Cumhurbaşkanının temsilcisi olarak değil, yalnızca idari yürütme vasıtası olarak tanımlar.
      - Anayasa yetki genişliğini illerin idaresi için öngörür; ilçeler için böyle bir hüküm içermez.
      - Vali, mevzuattan doğan yetki ve ödevleri için genel emir çıkarabilir.
      - Cumhurbaşkanı yardımcıları ile bakanlar, kendi görev alanlarında valiye emir ve talimat verebilir.
      - Kaymakam ilçenin işleri için valiyle yazışır; olağanüstü hâllerde bakanlıklarla da yazışabilir ve valiye bilgi verir.
      - Adli ve askerî teşkilat, vali ile kaymakamın genel denetim ve teftiş yetkisinin dışındadır.
    basis:
      - { law: '5442', article: '9' }
      - { law: '5442', article: '4' }
      - { law: '5442', article: '27' }
      - { law: '5442', article: '31' }
      - { law: '2709', article: '126', paragraphs: [2] }

  - id: 03-q04
    kind: quick
    front: Kamu kurumu niteliğindeki meslek kuruluşları
    conditions:
      - Kanunla kurulurlar ve kamu tüzel kişiliğine sahiptirler.
      - Organlarını üyeleri, yargı gözetiminde gizli oyla seçer; siyasi partiler aday gösteremez.
    deadlines:
      - Faaliyetten men kararı 24 saat içinde hâkim onayına sunulur; hâkim 48 saat içinde karar açıklamazsa men kendiliğinden kalkar.
    notes:
      - Kuruluş amaçlarının dışına çıkamazlar; Devletin idari ve mali denetimine tabidirler.
      - Amaç dışı faaliyette sorumlu organın görevine, Cumhuriyet savcısının veya kanundaki merciin istemiyle mahkeme son verir.
      - Kanunla yetkili merci, ancak millî güvenlik ve kamu düzeni gibi sayılı sebeplerle ve gecikmede sakınca varsa faaliyetten men edebilir.
      - Kamu kurumlarında ve kamu iktisadi teşebbüslerinde asli ve sürekli görev yapanlar için üyelik zorunlu değildir.
    basis:
      - { law: '2709', article: '135' }
