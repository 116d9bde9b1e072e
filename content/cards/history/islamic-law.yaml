topic: history.islamic-law
cards:
  - id: 17-q03
    kind: quick
    front: İslam hukukunun kaynakları
    conditions: []
    deadlines: []
    notes:
      - Yaygın sınıflandırmada asli deliller Kitap (Kur'an), sünnet, icma ve kıyastır.
      - İcma, Hz. Peygamber'den sonraki bir dönemde müçtehitlerin şer'î bir hükümde birleşmesidir.
      - Kıyas, hükmü belli bir meselenin hükmünü ortak illet nedeniyle yeni bir meseleye uygulamaktır.
      - İstihsan, ıstıslah, istishab, örf, sahabe görüşü ve sedd-i zerâi fer'î delillerdendir; kabulleri mezhebe göre değişir.
      - İstihsan, daha güçlü bir gerekçeyle genel kuraldan ya da açık kıyastan ayrılmaktır.
      - Istıslah, hakkında nas ve icma bulunmayan bir konuda kamu yararına (maslahat) göre hüküm vermektir.
      - İstishab, değiştiği kanıtlanmayan bir durumun sürdüğünü kabul etmektir.
      - Sedd-i zerâi, aslında serbest olan bir davranışı kötülüğe yol açacağı için yasaklamaktır.
    basis:
      - { doctrine: İslam hukuku, locus: "Asli ve fer'î deliller" }
  - id: 17-q04
    kind: quick
    front: İslam hukukunda mehir ve boşanma türleri
    conditions: []
    deadlines: []
    notes:
      - Mehir, kadının ailesinin değil kendisinin hakkıdır; peşin olanına muaccel, ertelenenine müeccel denir.
      - Hanefilerde geçerli bir nikâhta belirlenen mehrin tamamı zifaf, sahih halvet ya da eşlerden birinin ölümüyle kesinleşir.
      - Hanefilerde koca, zifaf ve sahih halvetten önce boşarsa kadın nikâhta belirlenen mehrin yarısına hak kazanır.
      - Talak, kocanın tek taraflı iradesiyle boşamasıdır; bu yetkinin kadına da verilmesine tefviz-i talak denir.
      - Ric'î talakta koca iddet içinde yeni nikâh olmadan eşine dönebilir; bâin talakta yeni nikâh olmadan dönemez.
      - Üç talakla boşanan kadın, başkasıyla yaptığı zifaflı evlilik sona erip iddeti bitmedikçe eski kocasıyla evlenemez.
      - Muhalaa, kadının ödeyeceği ya da vazgeçeceği bir bedel karşılığında eşlerin anlaşarak boşanmasıdır.
      - Tefrik, evliliğin belirli sebeplerle hâkim kararıyla sona erdirilmesidir.
    basis:
      - { doctrine: İslam aile hukuku, locus: 'Mehir, talak, muhalaa ve tefrik' }
