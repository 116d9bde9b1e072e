topic: obligations.formation
cards:
  - id: 06-q01
    kind: quick
    front: Öneri ve kabul
    conditions:
      - Sözleşme için karşılıklı ve birbirine uygun irade açıklamaları gerekir; açıklama örtülü de olabilir.
      - Esaslı noktalarda uyuşma varsa ikinci derecedeki noktaların konuşulmamış olması kurulmayı engellemez.
    deadlines:
      - Süreli öneri süre sonuna kadar bağlar; kabul bu süre içinde önerene ulaşmalıdır.
      - Hazır olana (telefonla doğrudan görüşme dâhil) yapılan süresiz öneri, hemen kabul edilmezse bağlayıcılığını yitirir.
      - Hazır olmayana yapılan süresiz öneri, zamanında ve usulünce yollanan yanıtın varması beklenen ana kadar bağlar.
    notes:
      - Fiyatıyla mal sergilemek kural olarak öneridir; ısmarlanmamış bir şeyi göndermek ise öneri değildir.
      - Zamanında yollanıp geç varan kabulle bağlı olmak istemeyen öneren, bunu karşı tarafa hemen bildirmelidir.
      - Hazır olmayanlar arasında sözleşme kabulün gönderildiği, açık kabul gerekmiyorsa önerinin ulaştığı andan hüküm doğurur.
    basis:
      - { law: '6098', article: '1' }
      - { law: '6098', article: '2' }
      - { law: '6098', article: '3' }
      - { law: '6098', article: '4' }
      - { law: '6098', article: '5' }
      - { law: '6098', article: '7' }
      - { law: '6098', article: '8' }
      - { law: '6098', article: '11' }

  - id: 06-q02
    contentVersion: 2
    kind: quick
    front: Genel işlem koşulları
    conditions:
      - Düzenleyen, hükümleri çok sayıda benzer sözleşme için önceden ve tek başına hazırlayıp karşı tarafa sunmuş olmalıdır.
      - Karşı taraf aleyhine koşul için sözleşme yapılırken açık bilgilendirme, içeriği öğrenme imkânı ve kabul gerekir; yoksa koşul yazılmamış sayılır.
    deadlines: []
    notes:
      - Koşulların tartışılarak kabul edildiğinin yazılması, genel işlem koşulu niteliğini tek başına kaldırmaz.
      - Sözleşmenin niteliğine ve işin özelliğine yabancı (şaşırtıcı) koşul yazılmamış sayılır.
      - Düzenleyene sözleşmeyi karşı taraf aleyhine tek yanlı değiştirme yetkisi veren kayıt yazılmamış sayılır.
      - Bir koşul yazılmamış sayılsa da sözleşmenin kalanı geçerlidir; düzenleyen, o olmadan sözleşme yapmayacağını ileri süremez.
      - Belirsiz veya çok anlamlı koşul, düzenleyenin aleyhine yorumlanır.
      - Dürüstlük kuralına aykırı biçimde karşı tarafın aleyhine olan veya durumunu ağırlaştıran koşul konamaz.
    basis:
      - { law: '6098', article: '20' }
      - { law: '6098', article: '21' }
      - { law: '6098', article: '22' }
      - { law: '6098', article: '23' }
      - { law: '6098', article: '24' }
      - { law: '6098', article: '25' }
