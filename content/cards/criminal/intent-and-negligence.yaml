topic: criminal.intent-and-negligence
cards:
  - id: 10-q03
    kind: quick
    front: Kast ve olası kast
    conditions:
      - Doğrudan kastta fail, suç tanımındaki unsurları bilir ve ister.
      - Olası kastta fail, unsurların gerçekleşebileceğini öngörür ve bunu kabullenerek hareket eder.
    deadlines: []
    notes:
      - Olası kastı bilinçli taksirden ayıran kabullenmedir; bilinçli taksirde fail neticenin doğmayacağına güvenir.
      - Olası kastta ağırlaştırılmış müebbet yerine müebbet, müebbet yerine 20-25 yıl hapis verilir.
      - Müebbet veya ağırlaştırılmış müebbet gerektirmeyen suçlarda olası kast, temel cezayı üçte birden yarısına kadar azaltır.
      - Kastedilenden ağır ya da farklı bir netice, faile ancak o netice yönünden en azından taksiri varsa yüklenir.
    basis:
      - { law: '5237', article: '21' }
      - { law: '5237', article: '22' }
      - { law: '5237', article: '23' }
      - { doctrine: Ceza hukuku genel hükümler öğretisi, locus: Olası kast ile bilinçli taksir ayrımında kabullenme ölçütü }

  - id: 10-q04
    kind: quick
    front: Taksir ve bilinçli taksir
    conditions:
      - Taksirli fiile ancak kanunda bunu öngören açık hüküm varsa ceza verilir.
      - Basit taksirde fail, dikkat ve özen yükümlülüğüne aykırı davrandığı için neticeyi öngörmez.
      - Bilinçli taksirde fail neticeyi öngörür, fakat gerçekleşmesini istemez.
    deadlines: []
    notes:
      - Bilinçli taksir, taksirli suçun cezasını üçte birden yarısına kadar artırır.
      - Taksirli suçta iştirak olmaz; birden çok fail varsa her biri kendi kusuruna göre ceza alır.
      - Basit taksirde netice, faili salt kişisel ve ailevi yönden cezayı gereksiz kılacak kadar mağdur etmişse ceza verilmez.
      - Bilinçli taksirde failin kişisel ve ailevi ağır mağduriyeti cezayı kaldırmaz; yarıdan altıda bire kadar indirim sağlayabilir.
    basis:
      - { law: '5237', article: '22' }
      - { law: '5237', article: '40' }
