topic: criminal.concurrence
cards:
  - id: 10-q11
    kind: quick
    front: Zincirleme suç
    conditions:
      - Aynı suç, tek bir suç işleme kararıyla ve farklı zamanlarda birden çok kez işlenmelidir.
      - Yinelenen suçların mağduru aynı kişi olmalı ya da suç, mağduru belli bir kişi olmayan suçlardan olmalıdır.
    deadlines: []
    notes:
      - Bir suçun temel şekli ile cezayı artıran veya azaltan nitelikli şekilleri aynı suç kabul edilir.
      - Zincirleme suçta tek ceza verilir ve bu ceza dörtte birden dörtte üçe kadar artırılır.
      - Tek fiille birden çok kişiye karşı aynı suç işlenirse de (aynı neviden fikri içtima) kural olarak artırılmış tek ceza verilir.
      - Yağma, işkence, kasten yaralama ve kasten öldürmede zincirleme suç da aynı neviden fikri içtima da uygulanmaz.
      - Zincirleme suçta dava zamanaşımı kural olarak son suçun işlendiği günden başlar.
    basis:
      - { law: '5237', article: '43' }
      - { law: '5237', article: '66' }

  - id: 10-q12
    kind: quick
    front: Farklı neviden fikri içtima ve bileşik suç
    conditions:
      - Farklı neviden fikri içtimada tek bir fiil, birbirinden farklı birden çok suç oluşturur.
      - Bileşik suçta bir suç, ötekinin unsuru ya da ağırlaştırıcı nedenidir.
    deadlines: []
    notes:
      - Farklı neviden fikri içtimada fail yalnızca cezası en ağır olan suçtan cezalandırılır; içtima nedeniyle artırım yapılmaz.
      - Bileşik suç tek fiil sayılır; onu oluşturan suçlardan ayrı ayrı ceza verilmez.
      - Yağma bileşik suçtur; malı almak için yapılan tehdit ayrıca cezalandırılmaz.
      - Hem suç hem kabahat olan fiile kural olarak yalnızca suçun yaptırımı uygulanır; bu mümkün olmazsa kabahatinki uygulanır.
    basis:
      - { law: '5237', article: '44' }
      - { law: '5237', article: '42' }
      - { law: '5237', article: '148' }
      - { law: '5326', article: '15' }
