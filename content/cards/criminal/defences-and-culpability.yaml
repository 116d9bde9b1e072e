topic: criminal.defences-and-culpability
cards:
  - id: 10-q05
    kind: quick
    front: Ceza hukukunda meşru savunma
    conditions:
      - Savunanın ya da bir başkasının hakkına yönelen haksız bir saldırı bulunmalıdır.
      - Saldırı sürüyor olmalı ya da başlaması veya yinelenmesi muhakkak olmalıdır.
      - Savunma, saldırıyı savuşturmak için zorunlu ve o anki koşullara göre saldırıyla orantılı olmalıdır.
    deadlines: []
    notes:
      - Meşru savunma hukuka uygunluk nedenidir; sanık hakkında beraat kararı verilir.
      - Savunma sınırını kastı olmadan aşan, fiilin taksirli şekli suçsa onun cezasını altıda birden üçte bire kadar indirimli alır.
      - Savunma sınırı mazur görülebilir heyecan, korku veya telaşla aşılmışsa ceza verilmesine yer olmadığına karar verilir.
      - Meşru savunmadan farklı olarak zorunluluk hâli kusuru kaldırır; hüküm beraat değil, ceza verilmesine yer olmadığıdır.
    basis:
      - { law: '5237', article: '25' }
      - { law: '5237', article: '27' }
      - { law: '5271', article: '223' }

  - id: 10-q06
    kind: quick
    front: Ceza sorumluluğunda yaş küçüklüğü
    conditions:
      - Fiil sırasında 12 yaşını doldurmamış çocuk sorumlu değildir ve kovuşturulamaz; çocuklara özgü güvenlik tedbiri uygulanabilir.
      - 12'sini doldurup 15'ini doldurmayan, algılama ve yönlendirme yeteneği varsa ceza alır; yoksa çocuklara özgü güvenlik tedbiri uygulanır.
    deadlines: []
    notes:
      - Sorumlu 12-15 yaş grubunda kural olarak ağırlaştırılmış müebbet 13-18 yıla, müebbet 10-12 yıla iner.
      - Sorumlu 12-15 yaş grubunda süreli hapis kural olarak yarıya iner ve her fiil için 9 yılı aşamaz.
      - 15-18 yaş grubunda kural olarak ağırlaştırılmış müebbet 19-27 yıla, müebbet 15-18 yıla iner.
      - 15-18 yaş grubunda süreli hapis kural olarak üçte bir oranında azalır ve her fiil için 15 yılı aşamaz.
      - Kasten öldürme ile TCK 87/2 ve 87/4'te hâkim, kanundaki ölçütlere göre 15-18 yaş grubuna yaş indirimi yapmayabilir.
      - Kasten öldürme ile TCK 87/2 ve 87/4'te hâkim, kanundaki ölçütlere göre sorumlu 12-15 yaş grubuna 15-18 yaş indirimini uygulayabilir.
    basis:
      - { law: '5237', article: '31' }

  - id: 10-q25
    kind: quick
    front: Yaş küçüklüğü indiriminin daraltılması
    changed: 2026-08-08
    before: Yaş indirimi her suçta zorunluydu; süreli hapis gerektiren fiilde ceza 12-15 yaşta 7, 15-18 yaşta 12 yılı aşamazdı.
    conditions: []
    deadlines: []
    notes:
      - 12-15 yaşındaki sorumlu çocukta kural olarak ağırlaştırılmış müebbet 13-18, müebbet 10-12 yıl olur; diğer cezalar yarıya iner ve fiil başına 9 yılı aşamaz.
      - 15-18 yaşta kural olarak ağırlaştırılmış müebbet 19-27, müebbet 15-18 yıl olur; diğer cezalar üçte bir azalır ve fiil başına 15 yılı aşamaz.
      - Kasten öldürmede ve TCK 87/2 ile 87/4'teki ağırlaşmış yaralamada, 15-18 yaş grubuna yaş indirimi uygulanmayabilir.
      - Kasten öldürmede ve TCK 87/2 ile 87/4'teki yaralamada, ceza sorumluluğu olan 12-15 yaş grubuna 15-18 yaş grubunun indirimi uygulanabilir.
      - Yaş indiriminden ayrılmada kasta dayalı kusurun ağırlığı, amaç ve saik, işleniş şekli ve kasıtlı suçtan önceki hapis mahkûmiyetinden en az biri gözetilir.
    basis:
      - { law: '5237', article: '31', paragraphs: [2, 3, 4] }

  - id: 10-q26
    kind: quick
    front: Akıl hastalığında cezaya ek tedbir ve kurumda asgari kalış süresi
    changed: 2025-12-24
    before: Kısmi akıl hastasının cezası güvenlik tedbiri olarak uygulanabiliyordu; kurumda kalış için asgari süre yoktu.
    conditions: []
    deadlines:
      - Ceza verilmeyen akıl hastası, ağırlaştırılmış müebbet veya müebbet hapis gerektiren suçta sağlık kurumunda en az 1 yıl kalır.
      - Ceza verilmeyen akıl hastası, üst sınırı 10 yılı aşan süreli hapis gerektiren suçta sağlık kurumunda en az 6 ay kalır.
    notes:
      - Kısmi akıl hastasına (TCK 32/2) hem ceza verilir hem akıl hastalarına özgü güvenlik tedbiri uygulanır.
    basis:
      - { law: '5237', article: '32' }
      - { law: '5237', article: '57', paragraphs: [2] }
