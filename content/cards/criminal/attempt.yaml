topic: criminal.attempt
cards:
  - id: 10-q07
    kind: quick
    front: Suça teşebbüs
    conditions:
      - Fail suçu işlemeyi kastetmelidir; taksirli suça teşebbüs olmaz.
      - Hareketler, kastedilen suçu gerçekleştirmeye elverişli olmalıdır.
      - Doğrudan doğruya icraya başlanmalıdır; hazırlık hareketi teşebbüs için yetmez.
      - Suç, failin elinde olmayan bir nedenle tamamlanamamış olmalıdır.
    deadlines: []
    notes:
      - Teşebbüste ceza, doğan zarar veya tehlikenin ağırlığına göre belirlenir.
      - Teşebbüste ağırlaştırılmış müebbet yerine 14-21 yıl, müebbet yerine 10-18 yıl hapis verilir.
      - Süreli hapis ve adli para cezasında teşebbüs indirimi dörtte birden dörtte üçe kadardır.
      - Teşebbüste dava zamanaşımı kural olarak son hareketin yapıldığı günden başlar.
    basis:
      - { law: '5237', article: '35' }
      - { law: '5237', article: '66' }

  - id: 10-q08
    kind: quick
    front: Gönüllü vazgeçme
    conditions:
      - Tek başına hareket eden fail icraya başlamış, fakat suçu henüz tamamlamamış olmalıdır.
      - Fail icrayı kendi isteğiyle bırakmalı ya da suçun tamamlanmasını veya neticeyi kendi çabasıyla engellemelidir.
    deadlines: []
    notes:
      - Gönüllü vazgeçen teşebbüsten ceza almaz; o ana dek yaptıkları başlı başına suçsa yalnızca bunun cezasını alır.
      - İcranın dış bir engel yüzünden bırakılması gönüllü vazgeçme değil, teşebbüstür.
      - İştirakte gönüllü vazgeçme yalnızca vazgeçen ortağa yarar sağlar.
      - Suç, vazgeçen ortağın bütün gayretine karşın işlenmiş olsa da o ortak gönüllü vazgeçmeden yararlanır.
      - Suç, vazgeçen ortağın gayretiyle değil başka bir nedenle işlenmemiş olsa da o ortak gönüllü vazgeçmeden yararlanır.
    basis:
      - { law: '5237', article: '36' }
      - { law: '5237', article: '35' }
      - { law: '5237', article: '41' }

  - id: 10-q27
    kind: quick
    front: Müebbet hapis gerektiren suçlara teşebbüste cezaların artırılması
    changed: 2025-06-04
    before: Teşebbüste ağırlaştırılmış müebbet yerine 13-20 yıl, müebbet yerine 9-15 yıl hapis veriliyordu.
    conditions: []
    deadlines: []
    notes:
      - Ağırlaştırılmış müebbet hapis gerektiren suç teşebbüste kalırsa ceza 14 ile 21 yıl arasında hapistir.
      - Müebbet hapis gerektiren suç teşebbüste kalırsa ceza 10 ile 18 yıl arasında hapistir.
      - Süreli hapiste ve adli para cezasında teşebbüs indirimi değişmemiştir; dörtte bir ile dörtte üç arasındadır.
    basis:
      - { law: '5237', article: '35', paragraphs: [2] }
