topic: obligations.representation
cards:
  - id: 06-q05
    kind: quick
    front: Doğrudan temsil ve temsil yetkisi
    conditions:
      - Temsilci yetkili olmalı, temsil olunanın adına ve hesabına davranmalı, kural olarak sıfatını da bildirmelidir.
      - Karşı taraf temsili durumdan anlıyor ya da anlaması gerekiyorsa veya kiminle işlem yaptığı farksızsa sıfatın bildirilmesi aranmaz.
    deadlines: []
    notes:
      - İşlemden doğan hak ve borçlar, ayrıca bir devir gerekmeden temsil olunana ait olur.
      - Hukuki işlemle verilen yetki her zaman daraltılabilir veya geri alınabilir; bu haktan önceden vazgeçilemez.
      - Üçüncü kişilere duyurulan yetkinin geri alındığı, kendilerine bildirilmedikçe iyiniyetli olanlara karşı ileri sürülemez.
      - İradi yetki, temsilcinin veya temsil olunanın ölümü, gaiplik kararı, fiil ehliyeti kaybı ya da iflasıyla kural olarak biter.
      - Yetkisinin bittiğini bilmeyen temsilcinin işlemi temsil olunanı veya haleflerini bağlar; üçüncü kişi bittiğini biliyorsa bağlamaz.
    basis:
      - { law: '6098', article: '40' }
      - { law: '6098', article: '42' }
      - { law: '6098', article: '43' }
      - { law: '6098', article: '45' }

  - id: 06-q06
    kind: quick
    front: Yetkisiz temsil
    conditions:
      - Bir kimse, temsil yetkisi bulunmadan başkası adına hukuki işlem yapmış olmalıdır.
    deadlines:
      - Karşı taraf, onama için temsil olunana uygun bir süre verebilir; süre onamasız geçerse işlemle bağlılığı biter.
    notes:
      - Temsil olunan, onamadığı işlemle kural olarak bağlı olmaz; onama açık da örtülü de olabilir.
      - İşlem onanmazsa yetkisiz temsilci, kusuru olmasa da geçersizlikten doğan (olumsuz) zararı kural olarak öder.
      - Karşı tarafın işlem anında yetkisizliği bildiğini veya bilmesi gerektiğini ispatlayan temsilci tazminat ödemez.
      - Tazminatla yükümlü temsilci kusurluysa ve hakkaniyet gerektiriyorsa olumsuz zarar dışındaki zararlar da istenebilir.
      - İşlemin onanmaması, sebepsiz zenginleşmeye dayanan istemleri ortadan kaldırmaz.
    basis:
      - { law: '6098', article: '46' }
      - { law: '6098', article: '47' }
