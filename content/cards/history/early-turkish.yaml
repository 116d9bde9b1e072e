topic: history.early-turkish
cards:
  - id: 17-q01
    kind: quick
    front: Kut, töre ve kurultay
    conditions: []
    deadlines: []
    notes:
      - Kut, eski Türklerde Tanrı'nın kağana verdiğine ve geri alabileceğine inanılan yönetme yetkisidir.
      - Eski Türklerde kutun hanedanın erkek üyelerine kan yoluyla geçtiğine inanılır; tahta geçişin kesin bir kuralı yoktur.
      - Töre; geleneklerden (yosun), kağanın koyduğu kurallardan ve kurultay kararlarından oluşur.
      - Töre yalnız halkı değil kağanı da bağlar ve onun iktidarını sınırlar.
      - Kurultay, ileri gelenlerin savaş, barış ve kağanın belirlenmesi gibi devlet işlerini görüştüğü meclistir.
      - Eski Türklerin ikili teşkilatında ülke, kağanın üstünlüğü altında iki kanat hâlinde yönetilir.
      - II. Göktürk Devleti'nden kalan Orhun Yazıtları (8. yüzyıl) kanun metni değildir; kut, töre ve kağanın ödevleri hakkında bilgi verir.
    basis:
      - { doctrine: Türk hukuk tarihi, locus: 'Kut, töre, kurultay ve ikili teşkilat' }
      - { doctrine: Türk hukuk tarihi, locus: İslamiyet öncesi dönemin bilgi kaynakları }
  - id: 17-q02
    kind: quick
    front: İslamiyet öncesi Türklerde özel hukuk
    conditions: []
    deadlines: []
    notes:
      - Kalın, eski Türklerde erkek tarafının evlilik için kızın ailesine verdiği maldır.
      - Çeyiz, gelinin evlenirken baba evinden getirdiği maldır.
      - Levirat, dul kadının ölen kocasının kardeşiyle evlenmesidir; Hunlarda ve Göktürklerde görülür.
      - Eski Türk miras geleneğinde baba ocağı kural olarak en küçük oğula kalır.
      - Turfan'da bulunan Uygur belgeleri arasında satış, kira, faizli ödünç, rehin ve evlat edinme senetleri ile vasiyetnameler vardır.
      - Yerleşik Uygurlarda tarla ve bağ gibi taşınmazlar özel mülkiyete konu olur ve satılabilirdi.
      - Uygur sözleşmeleri tanıklar önünde yazılır, mühür ya da işaretle doğrulanırdı.
    basis:
      - { doctrine: Türk hukuk tarihi, locus: Eski Türklerde aile ve miras hukuku }
      - { doctrine: Türk hukuk tarihi, locus: Uygur hukuk belgeleri }
