topic: criminal.life-and-body
cards:
  - id: 10-q17
    kind: quick
    front: Kasten öldürmenin nitelikli hâlleri
    conditions:
      - 'İşleniş biçimine göre: tasarlama, canavarca his veya eziyet çektirme.'
      - 'Araca göre: yangın, su baskını, tahrip, batırma, bombalama; nükleer, biyolojik veya kimyasal silah.'
      - 'Yakınlığa göre: mağdurun üstsoy, altsoy, eş, boşanılan eş veya kardeş olması.'
      - 'Mağdura göre: çocuk, kadın ya da bedenen veya ruhen kendini savunamayacak durumdaki kişi.'
      - 'Amaca göre: bir suçu gizleme, kolaylaştırma, delillerini yok etme veya yakalanmama.'
      - 'Saike göre: mağdurun kamu görevi, bir suçu işleyememenin infiali, kan gütme veya töre.'
    deadlines: []
    notes:
      - Temel hâlin cezası müebbet hapistir; nitelikli hâllerden biri varsa ceza ağırlaştırılmış müebbet hapistir.
    basis:
      - { law: '5237', article: '82' }
      - { law: '5237', article: '81' }

  - id: 10-q18
    kind: quick
    front: İşkence ve eziyet
    conditions:
      - İşkencenin faili kamu görevlisidir; eziyeti ise herkes işleyebilir.
      - İşkence, insan onuruna aykırı olup acı çektiren, algıyı veya iradeyi etkileyen ya da aşağılayan davranışlarla işlenir.
    deadlines:
      - İşkence zamanaşımına uğramaz; eziyet için böyle bir istisna yoktur.
    notes:
      - İşkenceye katılan sivil kişi de kamu görevlisi gibi ceza alır.
      - İşkencenin ihmali davranışla işlenmesi indirim nedeni değildir.
      - Mağdur kadınsa alt sınır işkencede en az beş yıl, eziyette en az iki yıl altı aydır.
      - Mağdurun çocuk, gebe kadın veya kendini savunamayacak durumda olması iki suçta da nitelikli hâldir.
      - İşkence ölüme yol açarsa ceza ağırlaştırılmış müebbet hapistir.
    basis:
      - { law: '5237', article: '94' }
      - { law: '5237', article: '95' }
      - { law: '5237', article: '96' }

  - id: 10-q30
    kind: quick
    front: Kasten yaralamada cezaların artırılması
    changed: 2025-06-04
    before: Hapis cezası temel şekilde 1-3 yıl, basit tıbbi müdahaleyle giderilebilen yaralamada 4 ay ile 1 yıl arasındaydı.
    conditions: []
    deadlines: []
    notes:
      - Kasten yaralamanın temel şeklinde ceza 1 yıl 6 ay ile 3 yıl arasında hapistir.
      - Basit tıbbi müdahaleyle giderilebilen kasten yaralamada ceza 6 ay ile 1 yıl 6 ay arasında hapis veya adli para cezasıdır.
      - Basit tıbbi müdahaleyle giderilebilen kasten yaralama kadına karşı işlenirse cezanın alt sınırı 9 aydır.
      - Kasten yaralama ölümle sonuçlanırsa temel şekilde (TCK 86/1) 10-14 yıl, nitelikli hâllerde (TCK 86/3) 14-18 yıl hapis verilir.
    basis:
      - { law: '5237', article: '86' }
      - { law: '5237', article: '87', paragraphs: [4] }
