topic: civil-procedure.actions-and-conditions
cards:
  - id: 08-q13
    kind: quick
    front: Kısmi dava
    conditions:
      - Talep konusu, niteliği bakımından bölünebilir olmalıdır.
    deadlines:
      - Kısmen dava edilen alacakta talep, tahkikat bitene kadar bir kez, iddiayı genişletme yasağına takılmadan artırılabilir.
    notes:
      - Bir defalık artırım için ıslaha veya davalının muvafakatine gerek yoktur.
      - Bir defalık artırım hakkı kullanılınca zamanaşımı, artırılan kısım için de dava tarihinde kesilmiş sayılır.
      - Davacı açıkça feragat etmedikçe, dava dışında bıraktığı kısımdan vazgeçmiş sayılmaz.
    basis:
      - { law: '6100', article: '109' }
      - { law: '6100', article: '141' }

  - id: 08-q14
    kind: quick
    front: Dava şartları ve ilk itirazlar
    conditions:
      - Yargı yolu, görev, kesin yetki, taraf ve dava ehliyeti ile dava takip yetkisi dava şartlarındandır.
      - Hukuki yarar, gider avansının yatırılması, derdestlik ve kesin hüküm bulunmaması da dava şartlarındandır.
      - İlk itirazlar yalnızca kesin olmayan yetkiye itiraz ile tahkim itirazıdır.
    deadlines:
      - Dava şartları her aşamada resen araştırılır; taraflar da eksikliği her zaman öne sürebilir.
      - Cevap dilekçesinde yer verilmeyen ilk itiraz sonradan dinlenmez.
    notes:
      - Dava şartı eksikse dava usulden reddedilir; eksiklik giderilebilir nitelikteyse önce kesin süre verilir.
      - Esasa girilmeden fark edilmeyen ve öne sürülmeyen dava şartı eksikliği, hüküm anında giderilmişse ret sebebi olmaz.
      - Mahkeme önce dava şartlarına, ardından ön sorun usulüyle ilk itirazlara bakar.
    basis:
      - { law: '6100', article: '114' }
      - { law: '6100', article: '115' }
      - { law: '6100', article: '116' }
      - { law: '6100', article: '117' }

  - id: 08-q31
    kind: quick
    front: Belirsiz alacak davasının kaldırılması ve kısmi davada talep artırımı
    changed: 2026-07-16
    before: Miktarı baştan belirlenemeyen alacak için, asgari bir tutar gösterilerek belirsiz alacak davası açılabilirdi.
    conditions: []
    deadlines:
      - Alacağın bir kısmını dava eden, talebini tahkikat sona erinceye kadar ve aynı davada yalnız bir kez, ıslaha gerek olmadan artırabilir.
    notes:
      - Kısmi davadaki bir defalık artırım, iddianın genişletilmesi yasağına girmez; davalının muvafakati aranmaz.
      - Kısmi davada bu artırım hakkı kullanılınca zamanaşımı, artırılan kısım için de dava tarihinde kesilmiş sayılır.
      - Değişikliğin yürürlüğe girdiği 31 Temmuz 2026'dan itibaren belirsiz alacak davası açılamaz.
    basis:
      - { law: '6100', article: '109', paragraphs: [4] }
      - { law: '6100', article: '107' }
      - { law: '6100', article: '141' }
