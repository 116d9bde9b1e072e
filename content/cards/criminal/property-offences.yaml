topic: criminal.property-offences
cards:
  - id: 10-q21
    kind: quick
    front: Hırsızlık
    conditions:
      - Başkasının taşınır malı, zilyedi razı olmadığı hâlde bulunduğu yerden alınmalıdır.
      - Fail, kendisine veya başkasına yarar sağlamayı amaçlamalıdır.
    deadlines:
      - Etkin pişmanlık indirimi kovuşturmadan önce en çok üçte iki, kovuşturmada hükümden önce en çok yarıdır.
    notes:
      - Suç gece işlenirse ceza yarı oranında artar.
      - Hırsızlık için işlenen konut dokunulmazlığının ihlali ve mala zarar verme, şikâyet beklenmeden ayrıca takip edilir.
      - Malın değeri azsa ceza indirilebilir; suçun işleniş şekli ve özelliklerine göre hiç ceza verilmeyebilir.
      - Paydaşı olunan malda veya hukuki ilişkiden doğan alacağı tahsil için hırsızlık şikâyete bağlıdır ve cezası daha azdır.
      - >-
        Eşe (ayrılık kararı yoksa), kan veya kayın üstsoy ve altsoya, evlat edinene, evlatlığa ya da aynı konutta
        yaşayan kardeşe karşı hırsızlık cezalandırılmaz.
    basis:
      - { law: '5237', article: '141' }
      - { law: '5237', article: '142' }
      - { law: '5237', article: '143' }
      - { law: '5237', article: '144' }
      - { law: '5237', article: '145' }
      - { law: '5237', article: '167' }
      - { law: '5237', article: '168' }

  - id: 10-q22
    kind: quick
    front: Yağma
    conditions:
      - Mağdur, cebir veya tehditle malı vermeye ya da alınmasına direnmemeye zorlanmalıdır.
      - Tehdit, mağdurun veya yakınının hayatına, vücut ya da cinsel dokunulmazlığına yahut büyük bir malvarlığı zararına ilişkin olmalıdır.
      - Hangi araçla olursa olsun mağduru kendini bilemez ve savunamaz duruma sokmak da cebirdir.
    deadlines:
      - Etkin pişmanlık indirimi kovuşturmadan önce en çok yarı, kovuşturmada hükümden önce en çok üçte birdir.
    notes:
      - Silahla, gece, yol keserek, konutta, işyerinde veya birden çok kişi tarafından birlikte işlenmesi nitelikli hâllerdendir.
      - Hukuki ilişkiden doğan alacağını tahsil için cebir veya tehdit kullanana yalnız kasten yaralama veya tehdit hükümleri uygulanır.
      - Malın değeri azsa ceza üçte birden yarıya kadar indirilebilir; ceza vermekten vazgeçilemez.
      - Malvarlığı suçlarında akrabalığa tanınan cezasızlık ve indirim yağmada uygulanmaz.
    basis:
      - { law: '5237', article: '148' }
      - { law: '5237', article: '149' }
      - { law: '5237', article: '150' }
      - { law: '5237', article: '167' }
      - { law: '5237', article: '168' }

  - id: 10-q31
    kind: quick
    front: Güveni kötüye kullanmada motorlu taşıt için yeni nitelikli hâl
    changed: 2025-12-24
    before: Suç konusunun motorlu taşıt olması ayrı bir artırım nedeni değildi.
    conditions: []
    deadlines: []
    notes:
      - Güveni kötüye kullanma motorlu bir kara, deniz veya hava taşıtı üzerinde işlenirse ceza bir kat artırılır.
      - Taşıt artırımı, suçun temel şekline de meslek, ticaret veya hizmet ilişkisi gibi bir nedene dayanan nitelikli şekline de uygulanır.
    basis:
      - { law: '5237', article: '155' }

  - id: 10-q32
    kind: quick
    front: Dolandırıcılıkta yalnızca kart veya hesap kullandırana indirim
    changed: 2026-07-16
    before: Dolandırıcılığa kart veya hesap kullandırarak katılanlara özgü bir indirim yoktu.
    conditions:
      - İndirim için iştirak, kart gibi bir ödeme aracını ya da hesabı kullanmak için zorunlu bilgi veya araçları başkasına vermekle sınırlı kalmalıdır.
    deadlines: []
    notes:
      - Dolandırıcılığa iştiraki, kendisine veya başkasına haksız menfaat için kart ya da hesap kullandırmaktan ibaret olanın cezası yarı oranında indirilir.
      - Kart veya hesap kullandırma indirimi hem basit hem nitelikli dolandırıcılıkta uygulanır; kart veya hesap başkasına ait de olabilir.
      - İndirim; banka, aracı kurum, ödeme hizmeti sağlayıcısı ve kripto varlık hizmet sağlayıcısındaki hesapları kapsar.
    basis:
      - { law: '5237', article: '158', paragraphs: [4] }
