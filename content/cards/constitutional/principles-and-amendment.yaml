topic: constitutional.principles-and-amendment
cards:
  - id: 01-q05
    kind: quick
    front: Anayasa'nın değiştirilemez hükümleri
    conditions: []
    deadlines: []
    notes:
      - Devlet şeklinin Cumhuriyet olması (m. 1) ve Cumhuriyetin nitelikleri (m. 2) değiştirilemez.
      - Demokratik, laik ve sosyal hukuk devleti olmak, Cumhuriyetin değiştirilemez niteliklerindendir.
      - İnsan haklarına saygı, Atatürk milliyetçiliğine bağlılık ve Başlangıç ilkelerine dayanma da değiştirilemez niteliklerdendir.
      - Bölünmez bütünlük, dilin Türkçe olması, bayrak, İstiklal Marşı ve başkentin Ankara olması (m. 3) değiştirilemez.
      - Değiştirilemez hükümler için, imza sayısı ne olursa olsun değişiklik teklifi de verilemez.
      - Değiştirme yasağını koyan hüküm 4. maddedir.
    basis:
      - { law: '2709', article: '4' }
      - { law: '2709', article: '1' }
      - { law: '2709', article: '2' }
      - { law: '2709', article: '3' }

  - id: 01-q06
    kind: quick
    front: Anayasa değişikliği usulü
    conditions:
      - Teklif yazılı olmalı ve üye tamsayısının en az üçte birinin (200) imzasını taşımalıdır.
      - Genel Kurulda iki görüşme yapılır; kabul için gizli oylamada üye tamsayısının en az beşte üçü (360) gerekir.
    deadlines: []
    notes:
      - 360-399 oyla kabul edilen değişikliği Cumhurbaşkanı Meclise geri göndermezse halkoylaması zorunludur.
      - İlk kabulde üçte ikiye (400) ulaşılmışsa Cumhurbaşkanı değişikliği yayımlayabilir, halkoyuna sunabilir veya geri gönderebilir.
      - Geri gönderilen değişiklik en az 400 oyla aynen kabul edilirse Cumhurbaşkanı onu ya yayımlar ya da halkoyuna sunar.
      - Halkoylamasına giden değişiklik, geçerli oyların yarısından fazlası kabul yönündeyse yürürlüğe girer.
      - Anayasa Mahkemesi değişikliği yalnızca şekilden (teklif ve oylama çoğunluğu, ivedilikle görüşme yasağı) denetler.
    basis:
      - { law: '2709', article: '175' }
      - { law: '2709', article: '148' }
      - { law: '2709', article: '75' }
