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
