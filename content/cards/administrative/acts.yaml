topic: administrative.acts
cards:
  - id: 03-q07
    kind: quick
    front: İdari işlemin unsurları
    conditions:
      - 'Yetki: İşlemi kişi, konu, yer ve zaman bakımından yetkili makam yapmalıdır.'
      - 'Şekil: Öngörülen biçime ve zorunlu savunma, görüş alma gibi usul kurallarına uyulmalıdır.'
      - 'Sebep: İşlemin dayandığı maddi veya hukuki olgu gerçek olmalı ve doğru nitelendirilmelidir.'
      - 'Konu: İşlemin doğuracağı hukuki sonuç mümkün ve hukuka uygun olmalıdır.'
      - 'Amaç (maksat): İşlem kamu yararına ve varsa kanunun özel amacına yönelmelidir.'
    deadlines: []
    notes:
      - İdarenin yasama ya da yargı yerine geçmesi fonksiyon gaspıdır; bu ağır yetki sakatlığı işlemi yok hükmünde kılar.
      - Ölmüş bir memurun emekliye sevk edilmesi gibi sonucu imkânsız olan işlem, konu yönünden sakattır.
      - Yetkinin kişisel çıkar, husumet ya da siyasi saikle kullanılması yetki saptırmasıdır ve amaç unsurunu sakatlar.
    basis:
      - { doctrine: İdare hukuku genel öğretisi, locus: İdari işlemin unsurları ve sakatlık hâlleri }
      - { law: '2577', article: '2', paragraphs: [1] }

  - id: 03-q08
    kind: quick
    front: İdari işlemin geri alınması ve kaldırılması
    conditions:
      - Hak doğuran bireysel işlemin geri alınabilmesi için kural olarak hukuka aykırı olması gerekir.
      - Aksine hüküm yoksa işlemi geri almaya veya kaldırmaya, onu yapan makam yetkilidir (yetkide paralellik).
    deadlines:
      - Hukuka aykırı olmakla birlikte hak doğurmuş işlem, kural olarak dava açma süresi içinde geri alınabilir.
      - Yokluk, açık hata, ilgilinin hilesi veya gerçek dışı beyanı varsa geri alma süreye bağlı değildir.
    notes:
      - Geri alma geçmişe etkilidir; işlemi yapıldığı tarihten başlayarak ortadan kaldırır.
      - Kaldırma ileriye etkilidir; işlemin o güne kadar doğurduğu sonuçlara dokunmaz.
      - Düzenleyici işlemler, kazanılmış haklar korunarak ileriye etkili biçimde kaldırılabilir veya değiştirilebilir.
    basis:
      - { doctrine: İdare hukuku genel öğretisi, locus: İdari işlemin geri alınması ve kaldırılması }
