topic: private-international.applicable-law
cards:
  - id: 19-q03
    kind: quick
    front: Evlenme, boşanma ve evlilik mallarına uygulanacak hukuk
    conditions: []
    deadlines: []
    notes:
      - Evlenme ehliyetini ve şartlarını, her taraf için evlenme anındaki kendi millî hukuku belirler.
      - Evlenmenin şekli, yapıldığı ülkenin hukukuna bağlıdır.
      - Boşanmada ve evliliğin genel hükümlerinde sırasıyla müşterek millî hukuka, müşterek mutad mesken hukukuna, Türk hukukuna bakılır.
      - Boşanmada velayet, boşanmaya uygulanan hukuka tabidir.
      - Boşanma davasındaki geçici tedbir istemleri Türk hukukuna tabidir.
      - Eşler, malları için evlenme anındaki millî hukuklarından ya da mutad mesken hukuklarından birini açıkça seçebilir.
      - Seçim yoksa mallara evlenme anındaki müşterek millî hukuk, yoksa o andaki müşterek mutad mesken hukuku, o da yoksa Türk hukuku uygulanır.
      - Evlilik mallarının tasfiyesinde taşınmazlar, bulundukları ülkenin hukukuna tabidir.
    basis:
      - { law: '5718', article: '13' }
      - { law: '5718', article: '14' }
      - { law: '5718', article: '15' }

  - id: 19-q04
    contentVersion: 2
    kind: quick
    front: Sözleşmeye uygulanacak hukuk
    conditions:
      - Hukuk seçimi açık olmalı ya da sözleşmeden veya hâlin şartlarından tereddütsüz anlaşılmalıdır.
    deadlines:
      - Hukuk seçimi kural olarak her zaman yapılabilir; sonraki seçim, üçüncü kişilerin hakları saklı kalarak geriye etkilidir.
    notes:
      - Seçim yoksa en sıkı ilişkili hukuk uygulanır; bu, kural olarak karakteristik edim borçlusunun sözleşme kurulduğu sıradaki mutad meskeni hukukudur.
      - Hukuk seçilmemiş ticari ya da mesleki sözleşmede kural, karakteristik edim borçlusunun işyeri, yoksa yerleşim yeri hukukudur.
      - Taşınmaza ya da kullanımına ilişkin sözleşmeyi, taşınmazın bulunduğu ülkenin hukuku yönetir.
      - Tüketici sözleşmesinde hukuk seçimi, kural olarak tüketicinin mutad meskeni hukukundaki emredici asgari korumayı kaldıramaz.
      - İş sözleşmesinde hukuk seçimi, işçinin mutad işyeri hukukundaki emredici asgari korumayı kaldıramaz.
    basis:
      - { law: '5718', article: '24' }
      - { law: '5718', article: '25' }
      - { law: '5718', article: '26' }
      - { law: '5718', article: '27' }

  - id: 19-q09
    kind: quick
    front: İş sözleşmesinde daha sıkı ilişkili hukukun seçilen hukukun önüne geçebilmesi
    changed: 2025-06-04
    before: Daha sıkı ilişkili hukuk, yalnız taraflar hukuk seçimi yapmamışsa uygulanabilirdi.
    conditions: []
    deadlines: []
    notes:
      - Taraflar iş sözleşmesine uygulanacak hukuku sözleşmeyle seçebilir; mutad işyeri hukukunun emredici hükümlerinin sağladığı asgari koruma saklıdır.
      - Hâlin bütün şartları iş sözleşmesini başka bir hukuka daha sıkı bağlıyorsa, hukuk seçimi yapılmış olsa bile o hukuk uygulanabilir.
      - Daha sıkı ilişkili hukuk, işin yapıldığı yer hukukunun iş görülürken uygulanması zorunlu hükümlerinin yerini alamaz.
    basis:
      - { law: '5718', article: '27', paragraphs: [1, 4] }
