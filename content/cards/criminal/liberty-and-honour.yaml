topic: criminal.liberty-and-honour
cards:
  - id: 10-q19
    kind: quick
    front: Cinsel saldırı
    conditions:
      - Vücut dokunulmazlığı cinsel bir davranışla ihlal edilmelidir; cinsel tacizde bu ihlal aranmaz.
      - Mağdurun cinsel davranışa geçerli bir rızası bulunmamalıdır.
      - Mağdur yetişkindir; çocukların cinsel istismarı ayrı bir suçtur.
    deadlines: []
    notes:
      - Temel hâl ile daha az ceza gerektiren sarkıntılık, nitelikli bir hâl yoksa şikâyete bağlıdır.
      - Vücuda organ veya cisim sokulması nitelikli hâldir; bu fiil eşe karşı işlenmişse şikâyet aranır.
      - Silahla, birden çok kişi tarafından birlikte veya kendini savunamayacak kişiye karşı işlenmesi, yarı oranında artırım nedenlerindendir.
      - Mağdurun kadın olması, cinsel saldırıda tek başına cezayı artırmaz.
      - Mağdur suç sonucunda ölür veya bitkisel hayata girerse ceza ağırlaştırılmış müebbet hapistir.
    basis:
      - { law: '5237', article: '102' }
      - { law: '5237', article: '103' }
      - { law: '5237', article: '105' }

  - id: 10-q20
    contentVersion: 2
    kind: quick
    front: Hakaret
    conditions:
      - Kişinin onur, şeref ve saygınlığına, somut bir fiil veya olgu yükleyerek ya da söverek saldırılmalıdır.
      - Gıyapta hakarette en az üç kişiyle ihtilat gerekir; mağduru muhatap alan sesli, yazılı veya görüntülü iletide ihtilat aranmaz.
    deadlines:
      - Şikâyet, fiil ve fail öğrenildikten sonra altı ay, her hâlde fiilden sonra iki yıl içinde yapılmalıdır.
    notes:
      - Kamu görevlisine görevinden dolayı hakaret resen takip edilir ve önödemeye tabi değildir.
      - Kamu görevinden dolayı işlenmeyen hakaret şikâyete ve kural olarak önödemeye tabidir; uzlaştırmaya gidilemez.
      - Aleniyet, cezayı altıda bir oranında artırır.
      - Haksız fiile tepki olan veya karşılıklı hakarette hâkim cezayı indirebilir ya da hiç ceza vermeyebilir.
      - Kasten yaralamaya tepki olarak hakaret eden kişi cezalandırılmaz.
    basis:
      - { law: '5237', article: '125' }
      - { law: '5237', article: '129' }
      - { law: '5237', article: '131' }
      - { law: '5237', article: '73' }
      - { law: '5237', article: '75' }
      - { law: '5271', article: '253' }
