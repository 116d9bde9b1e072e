topic: obligations.breach-and-default
cards:
  - id: 06-q15
    kind: quick
    front: Borçlunun temerrüdü
    conditions:
      - Borç muaccel olmalı, kural olarak alacaklı da ihtarda bulunmalıdır; temerrüt için kusur aranmaz.
      - İfa günü birlikte ya da sözleşmedeki hakka dayanan usulüne uygun bildirimle belirlenmişse ihtar gerekmez.
    deadlines:
      - Haksız fiilde temerrüt, fiilin işlendiği tarihte başlar.
      - Sebepsiz zenginleşmede temerrüt zenginleşme tarihinde başlar; zenginleşen iyiniyetliyse bildirim gerekir.
    notes:
      - Para borcunda temerrüt faizi, borçlunun kusuruna bağlı değildir.
      - Kusursuzluğunu ispatlayan borçlu, gecikme tazminatından ve temerrüt faizini aşan zarardan sorumlu olmaz.
      - Temerrütteki borçlu beklenmedik hâlden sorumludur; kusursuz geciktiğini veya zamanında ifanın zararı önlemeyeceğini ispatlarsa kurtulur.
    basis:
      - { law: '6098', article: '117' }
      - { law: '6098', article: '118' }
      - { law: '6098', article: '119' }
      - { law: '6098', article: '122' }
      - { law: '3095', article: '2' }

  - id: 06-q16
    kind: quick
    front: Borçlu temerrüdünde alacaklının seçimlik hakları
    conditions:
      - Karşılıklı borç yükleyen sözleşmede borçlu temerrüde düşmeli, kural olarak verilen uygun ek süre de sonuçsuz kalmalıdır.
      - Süre etkisiz kalacaksa, ifa alacaklıya yararsızlaşmışsa veya geç ifanın reddedileceği sözleşmeden anlaşılıyorsa ek süre gerekmez.
    deadlines:
      - İfa yerine tazminat veya dönme için, ifadan ve gecikme tazminatından vazgeçildiği kural olarak hemen bildirilmelidir.
    notes:
      - 'Birinci seçenek: borcun aynen ifası ile gecikme tazminatı.'
      - 'İkinci seçenek: ifadan vazgeçip ifa edilmemeden doğan (olumlu) zararın tazmini.'
      - 'Üçüncü seçenek: sözleşmeden dönme, verilenlerin iadesi ve olumsuz zararın tazmini.'
      - Borçlunun kusursuzluğunu ispatlaması tazminatı engeller; ifanın istenmesini veya dönmeyi engellemez.
      - İfasına başlanmış sürekli edimli sözleşmede dönmenin yerini fesih alır; erken sona ermeden doğan zarar istenebilir.
    basis:
      - { law: '6098', article: '123' }
      - { law: '6098', article: '124' }
      - { law: '6098', article: '125' }
      - { law: '6098', article: '126' }
      - { law: '6098', article: '112' }
      - { law: '6098', article: '118' }
