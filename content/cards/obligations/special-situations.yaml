topic: obligations.special-situations
cards:
  - id: 06-q19
    kind: quick
    front: Müteselsil borçluluk
    conditions:
      - Teselsül, her borçlunun borcun tümünü üstlendiğini alacaklıya bildirmesinden ya da kanundan doğar.
    deadlines: []
    notes:
      - Alacaklı, borcun tümünü veya bir bölümünü seçtiği borçludan ya da hepsinden isteyebilir.
      - Borçlu, ortak savunmaları ve kendi kişisel savunmalarını ileri sürebilir; diğer borçlunun kişisel savunmasına dayanamaz.
      - Bir borçlunun ifası veya takası, borcu sona erdirdiği ölçüde diğer borçluları da kurtarır.
      - Bir borçlunun ibrası, diğer borçluları onun iç ilişkideki payı oranında kurtarır.
      - Anlaşmadan veya aralarındaki ilişkinin niteliğinden aksi çıkmıyorsa borçluların iç ilişkideki payları eşittir.
      - Payından fazlasını ödeyen borçlu alacaklıya halef olur; diğer borçlulara yalnız payları oranında rücu eder.
      - Rücuda bir borçludan alınamayan tutar, ödeyen dâhil kalan borçlular arasında eşit bölünür.
    basis:
      - { law: '6098', article: '162' }
      - { law: '6098', article: '163' }
      - { law: '6098', article: '164' }
      - { law: '6098', article: '166' }
      - { law: '6098', article: '167' }
      - { law: '6098', article: '168' }

  - id: 06-q20
    kind: quick
    front: Ceza koşulu
    conditions:
      - Cezanın istenebilmesi için asıl borç geçerli olmalıdır; alacaklının zarara uğraması gerekmez.
      - Asıl borç, borçlunun sorumlu olmadığı bir sebeple sonradan imkânsızlaşırsa, aksi kararlaştırılmadıkça ceza istenemez.
    deadlines: []
    notes:
      - 'Seçimlik ceza: hiç veya gereği gibi ifa etmeme içindir; sözleşmeden aksi çıkmıyorsa ya ifa ya ceza istenir.'
      - 'İfaya eklenen ceza: zamanında veya yerinde ifa etmeme içindir; açık feragat ya da çekincesiz kabul yoksa ifayla birlikte istenir.'
      - 'Dönme cezası: borçlu, böyle bir yetkisi olduğunu ispatlarsa cezayı ödeyerek sözleşmeyi sona erdirebilir.'
      - Cezayı aşan zararını isteyen alacaklı, borçlunun kusurunu ispatlamalıdır.
      - Aşırı ceza hâkimce istem aranmadan indirilir; ancak tacir olan borçlu, aşırılık gerekçesiyle indirim isteyemez.
      - Ceza koşulunun geçersizliği asıl borcu geçersiz kılmaz.
    basis:
      - { law: '6098', article: '179' }
      - { law: '6098', article: '180' }
      - { law: '6098', article: '182' }
      - { law: '6102', article: '22' }
