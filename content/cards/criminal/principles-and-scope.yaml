topic: criminal.principles-and-scope
cards:
  - id: 10-q01
    kind: quick
    front: Kanunilik ilkesi ve ceza kanununun zaman bakımından uygulanması
    conditions:
      - Ceza ve güvenlik tedbiri için fiil, işlendiği tarihteki kanunda açıkça suç olarak tanımlanmış olmalıdır.
    deadlines: []
    notes:
      - İdare, düzenleyici işlemle suç ve ceza yaratamaz.
      - Suç ve ceza hükümlerinde kıyas da kıyasa varan geniş yorum da yasaktır.
      - Suç tarihindeki kanunla sonraki kanun farklıysa kural olarak hükümde de infazda da lehe olan esas alınır.
      - Sonraki kanun fiili suç olmaktan çıkarırsa verilmiş cezanın infazı ve kanuni sonuçları kendiliğinden sona erer.
      - İnfaz rejimi kuralları derhal uygulanır; hapsin ertelenmesi, koşullu salıverilme ve tekerrür bunun dışındadır.
      - Geçici veya süreli kanun, kendi döneminde işlenen suçlara süresi dolduktan sonra da uygulanır.
    basis:
      - { law: '5237', article: '2' }
      - { law: '5237', article: '7' }

  - id: 10-q02
    kind: quick
    front: Ceza hukukunda mülkilik (ülkesellik) ilkesi
    conditions:
      - Hareketin en azından bir kısmı ya da netice Türkiye'de gerçekleşmişse suç Türkiye'de işlenmiş sayılır.
    deadlines: []
    notes:
      - Türk kara ve hava sahasında ya da karasularında işlenen suça, fail yabancı olsa da kural olarak Türk kanunu uygulanır.
      - Açık denizde ve üzerinde, Türk deniz ve hava araçlarında ya da bunlarla işlenen suç Türkiye'de işlenmiş sayılır.
      - Türk savaş gemisi veya uçağında işlenen suç, araç nerede olursa olsun Türkiye'de işlenmiş sayılır.
      - Türkiye'nin kıta sahanlığı veya münhasır ekonomik bölgesindeki sabit platformlar da ilkenin kapsamındadır.
      - Türkiye'de işlenen suç için yurt dışında hüküm verilmiş olması, Türkiye'de yeniden yargılamayı önlemez.
      - Aynı suç nedeniyle yurt dışında gözaltı, gözlem altı, tutukluluk veya hükümlülükte geçen süre cezadan düşülür.
    basis:
      - { law: '5237', article: '8' }
      - { law: '5237', article: '9' }
      - { law: '5237', article: '16' }
