topic: criminal.participation
cards:
  - id: 10-q09
    contentVersion: 2
    kind: quick
    front: Azmettirme
    conditions:
      - Azmettiren, failde suç işleme kararını kasten doğurmalıdır; var olan kararı güçlendirmek yardım etmedir.
      - Failin fiili kasıtlı ve hukuka aykırı olmalı, en azından teşebbüs aşamasına ulaşmalıdır.
    deadlines: []
    notes:
      - Azmettiren, işlenen suç için öngörülen cezayı alır.
      - Üstsoy ve altsoy ilişkisinin verdiği nüfuzu kullanarak azmettirenin cezası üçte birden yarısına kadar artar.
      - Azmettirilen çocuksa üçte birden yarısına kadar artırım için üstsoy ve altsoy ilişkisi gerekmez.
      - Kim olduğu bilinmeyen azmettireni ortaya çıkaran failin veya öteki suç ortağının cezası indirilebilir.
      - Özgü suçta aranan sıfatı taşımayan ortak fail değil, azmettiren ya da yardım eden sayılır; işkenceye katılan ise kamu görevlisi gibi ceza alır.
    basis:
      - { law: '5237', article: '38' }
      - { law: '5237', article: '39' }
      - { law: '5237', article: '40' }
      - { law: '5237', article: '94', paragraphs: [4] }

  - id: 10-q10
    kind: quick
    front: Suça yardım etme
    conditions:
      - Manevi yardım; suça teşvik, kararı güçlendirme, fiilden sonrası için yardım vaadi ya da yol göstermedir.
      - Maddi yardım; suçta kullanılan aracı sağlama ya da suçtan önce veya suç sırasında icrayı kolaylaştırmadır.
      - Yardım eden kasten hareket etmelidir; bir suça bilmeden katkı sağlayan kişi yardım eden sayılmaz.
      - Yardım edilen fiil kasıtlı ve hukuka aykırı olmalı, en azından teşebbüs aşamasına ulaşmalıdır.
    deadlines: []
    notes:
      - Yardım edene ağırlaştırılmış müebbet yerine 15-20 yıl, müebbet yerine 10-15 yıl hapis verilir.
      - Süreli hapis gerektiren suçlarda yardım edenin cezası yarıya iner ve 8 yılı aşamaz.
      - Faili cezadan kurtaran kişisel neden yardım edeni kurtarmaz; her ortak kendi kusurlu fiilinden sorumludur.
    basis:
      - { law: '5237', article: '39' }
      - { law: '5237', article: '40' }
      - { doctrine: Ceza hukuku genel hükümler öğretisi, locus: Yardım kastı ile maddi ve manevi yardım ayrımı }
