topic: international.sources-and-treaties
cards:
  - id: 18-q01
    kind: quick
    front: Uluslararası hukukun kaynakları
    conditions:
      - Teamül için genel bir uygulama (maddi unsur) ile bunun hukukun gereği olduğu inancı (opinio juris) birlikte aranır.
      - Uluslararası Adalet Divanı, ancak taraflar anlaşırsa hak ve nısfete göre (ex aequo et bono) karar verebilir.
    deadlines: []
    notes:
      - Asli kaynaklar andlaşmalar, uluslararası teamül ve hukukun genel ilkeleridir.
      - Yargı kararları ile en yetkin yazarların görüşleri, kuralların belirlenmesinde yardımcı araçtır.
      - Yapıldığı sırada bir emredici kuralla (jus cogens) çatışan andlaşma batıldır.
      - Sonradan doğan bir emredici kuralla çatışan andlaşma, ileriye etkili olarak geçersizleşir ve sona erer.
    basis:
      - { law: icj-statute, article: '38' }
      - { law: vclt, article: '53' }
      - { law: vclt, article: '64' }
      - { law: vclt, article: '71', paragraphs: [2] }
  - id: 18-q02
    kind: quick
    front: Andlaşmalara çekince (1969 Viyana Sözleşmesi)
    conditions:
      - Çekince; imza, onay, kabul, uygun bulma veya katılma sırasında ve yazılı olarak konur.
      - Andlaşma çekinceyi yasaklamamalı; yalnızca belirli çekincelere izin veriyorsa çekince bunlardan biri olmalıdır.
      - İzin verilen çekinceler sınırlı olarak sayılmamışsa, yasaklanmamış bir çekince de andlaşmanın konu ve amacıyla bağdaşmalıdır.
    deadlines:
      - Bildirimden sonra 12 ay içinde (daha geçse kendi bağlanma tarihine dek) itiraz etmeyen devlet, kural olarak çekinceyi kabul etmiş sayılır.
    notes:
      - Kabul edilen çekince, koyan ile kabul eden arasında karşılıklı işler; diğer tarafların birbirleriyle ilişkisini değiştirmez.
      - Çekinceye itiraz, itiraz eden aksini kesin biçimde belirtmedikçe andlaşmanın iki devlet arasında yürürlüğe girmesini önlemez.
      - İtiraz eden devlet yürürlüğe karşı çıkmamışsa çekince konusu hüküm, iki devlet arasında çekince ölçüsünde uygulanmaz.
      - Andlaşma aksini öngörmedikçe çekince, kabul edenlerin rızası aranmadan her zaman yazılı olarak geri alınabilir.
    basis:
      - { law: vclt, article: '19' }
      - { law: vclt, article: '20' }
      - { law: vclt, article: '21' }
      - { law: vclt, article: '22' }
      - { law: vclt, article: '23' }
