topic: criminal.public-offences
cards:
  - id: 10-q23
    kind: quick
    front: TCK'da zimmet
    conditions:
      - Fail, görevi nedeniyle malın zilyedi olan ya da onu koruyup gözetmekle yükümlü bulunan kamu görevlisidir.
      - Mal, failin kendisinin veya bir başkasının zimmetine geçirilmelidir.
    deadlines:
      - Soruşturma başlamadan önceki aynen iade veya tam tazmin, cezada üçte iki indirim sağlar.
      - Gönüllü aynen iade veya tam tazmin soruşturma sırasında olursa cezanın yarısı, kovuşturmada hükümden önce olursa üçte biri indirilir.
    notes:
      - Zimmetin ortaya çıkmasını önlemeye yönelik hile, cezayı yarı oranında artırır.
      - Mal geçici olarak kullanılıp geri verilmek üzere alınmışsa ceza yarısına kadar indirilebilir.
      - Malın değeri azsa cezada üçte birden yarıya kadar indirim yapılır.
      - Zimmete bilerek göz yuman denetim yükümlüsü kamu görevlisi, müşterek fail olarak sorumludur.
    basis:
      - { law: '5237', article: '247' }
      - { law: '5237', article: '248' }
      - { law: '5237', article: '249' }
      - { law: '5237', article: '251' }

  - id: 10-q24
    contentVersion: 2
    kind: quick
    front: Rüşvet
    conditions:
      - Menfaat, kamu görevlisinin ya da kooperatif gibi kanunda sayılan bir kuruluş adına davrananın, görevine ilişkin bir işi yapması veya yapmaması için olmalıdır.
      - Taraflar anlaşmışsa, menfaat henüz sağlanmasa da tamamlanmış suçun cezası verilir.
    deadlines:
      - Cezayı kaldıran etkin pişmanlık, resmî makamlar durumu öğrenmeden önce gösterilmelidir.
    notes:
      - Rüşvet veren ile alanın temel cezası aynıdır; dört yıldan on iki yıla kadar hapistir.
      - Rüşvet talebi, teklifi veya vaadi karşı tarafça kabul edilmezse failin cezası yarıya iner.
      - Rüşvete aracılık eden kişi, kamu görevlisi olmasa da müşterek faildir.
      - Rüşvet alan; yargı görevi yapan, hakem, bilirkişi, noter veya yeminli mali müşavir ise cezası üçte birden yarıya kadar artar.
      - Yabancı kamu görevlisine rüşvet veren, etkin pişmanlıktan yararlanamaz.
    basis:
      - { law: '5237', article: '252' }
      - { law: '5237', article: '254' }
