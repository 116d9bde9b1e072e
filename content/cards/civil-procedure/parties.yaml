topic: civil-procedure.parties
cards:
  - id: 08-q07
    kind: quick
    front: İhtiyari ve mecburi dava arkadaşlığı
    conditions:
      - Hak veya borç, elbirliği mülkiyeti dışında bir sebeple ortaksa ihtiyari dava arkadaşlığı kurulabilir.
      - Ortak bir işlemle hak kazanan veya yükümlülük üstlenen kişiler ihtiyari dava arkadaşı olabilir.
      - Vakıaları ve hukuki sebepleri aynı ya da benzer olan davalarda da ihtiyari dava arkadaşlığı mümkündür.
      - Maddi hukuk, hakkın birlikte kullanılmasını veya birkaç kişiye birlikte yöneltilmesini ve tek hükmü gerektiriyorsa dava arkadaşlığı mecburidir.
    deadlines: []
    notes:
      - İhtiyari dava arkadaşlarının davaları bağımsızdır; her biri ötekine bağlı olmadan işlem yapar.
      - Mecburi dava arkadaşları davayı birlikte açar, birlikte dava edilir ve kural olarak birlikte hareket eder.
      - Duruşmaya gelen mecburi dava arkadaşının usul işlemleri, usulünce çağrılıp gelmeyen için de sonuç doğurur.
    basis:
      - { law: '6100', article: '57' }
      - { law: '6100', article: '58' }
      - { law: '6100', article: '59' }
      - { law: '6100', article: '60' }

  - id: 08-q08
    kind: quick
    front: Asli ve fer'î müdahale
    conditions:
      - Asli müdahil, dava konusu üzerinde kısmen veya tamamen hak iddia eder ve iki tarafa karşı aynı mahkemede dava açar.
      - Fer'î müdahil, kazanmasında hukuki yararı olan tarafa yardım için dilekçeyle başvurur; talebi mahkeme karara bağlar.
    deadlines:
      - Asli müdahale hüküm verilene kadar mümkündür.
      - Fer'î müdahale tahkikat bitene kadar mümkündür.
    notes:
      - Asli müdahale davası, asıl davayla beraber görülüp sonuçlandırılır.
      - Fer'î müdahil davayı katıldığı noktadan izler; yanında yer aldığı tarafın işlem ve açıklamalarıyla çelişen işlem yapamaz.
      - Asıl davada hüküm fer'î müdahil hakkında değil, taraflar hakkında kurulur.
      - Fer'î müdahil rücu ilişkisinde hükmün yanlışlığını savunamaz; kanundaki hâllerde davanın hatalı yürütüldüğünü ileri sürebilir.
    basis:
      - { law: '6100', article: '65' }
      - { law: '6100', article: '66' }
      - { law: '6100', article: '67' }
      - { law: '6100', article: '68' }
      - { law: '6100', article: '69' }
