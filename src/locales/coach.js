import { EXAM_QUESTIONS, PASS_MARK } from '../constants/exam';
import { RETEST_DAYS } from '../constants/study';
import { counted } from './common';

export default {
  en: {
    parts: {
      due: (count) => `${count} due again`,
      weak: (count) => `${count} from weak topics`,
      fresh: (count) => counted(count, 'new question'),
      refresher: (count) => `${count} to refresh`,
    },
    thenCards: (count) => `then ${counted(count, 'card')}`,
    waiting: 'More reviews will follow over the next days.',
    cardsLeft: (count) => `Your questions are done. ${counted(count, 'card')} to go.`,
    planDone: 'Today’s plan is done',
    oneMore: (count) => `Carry on with ${count} more questions`,

    forecast: 'Forecast for this app’s mocks',
    needed: (count) =>
      `Answer ${counted(count, 'more new question')} to see how far you are from ${PASS_MARK}.`,
    outOf: `of ${EXAM_QUESTIONS} correct`,
    outlooks: {
      below: (missing) => `${missing} short of ${PASS_MARK}`,
      borderline: () => 'Passing, but narrowly',
      above: () => `Above ${PASS_MARK}`,
    },
    range: ({ low, high }) => `Your average is 80% likely to lie between ${low} and ${high}.`,
    method: `It goes by first attempts, and by questions not seen for ${RETEST_DAYS} days; recent answers count more, and subjects weigh as in the exam. It lags when you improve quickly, and a single mock can fall outside the range. It has not been tested against the official exam.`,

    gains: 'Points to gain',
    gainsIntro: (topics, points) =>
      `Each figure shows how many correct answers mastering the topic would add to an average exam. The first ${topics} are worth about ${points} together. Tap one to drill it.`,
    gainsEarly: 'With so few answers, the order mostly follows the topics’ weight in the exam.',
    gain: (points) => `+${points.toFixed(1)}`,
    drill: (topic, gain) => `Drill ${topic}: ${gain} correct`,
  },
  tr: {
    parts: {
      due: (count) => `${count} tekrar`,
      weak: (count) => `${count} eksik konu sorusu`,
      fresh: (count) => `${count} yeni soru`,
      refresher: (count) => `${count} hatırlatma sorusu`,
    },
    thenCards: (count) => `ardından ${count} kart`,
    waiting: 'Diğer tekrarlar sonraki günlere yayıldı.',
    cardsLeft: (count) => `Sorular bitti. Sırada ${count} kart var.`,
    planDone: 'Bugünün planı tamam',
    oneMore: (count) => `${count} soruyla devam edin`,

    forecast: 'Beklenen deneme sonucunuz',
    needed: (count) => `${PASS_MARK} barajına uzaklığınızı görmek için ${count} yeni soru daha çözün.`,
    outOf: `doğru / ${EXAM_QUESTIONS} soru`,
    outlooks: {
      below: (missing) => `Baraja ${missing} doğru kaldı`,
      borderline: () => 'Barajı kıl payı geçiyorsunuz',
      above: () => 'Barajın üzerindesiniz',
    },
    range: ({ low, high }) =>
      `Bu uygulamanın denemelerinde ortalamanız %80 olasılıkla ${low} ile ${high} arasında.`,
    method: `Bu tahmin, ilk kez çözdüğünüz ya da ${RETEST_DAYS} gündür görmediğiniz sorulara dayanır; son cevaplarınız daha etkilidir, dersler de sınavdaki ağırlığıyla hesaplanır. Hızlı ilerliyorsanız tahmin geriden gelir; tek bir deneme de bu aralığın dışında kalabilir. Resmî sınav sonuçlarıyla sınanmamıştır.`,

    gains: 'Doğru Kazandıracak Konular',
    gainsIntro: (topics, points) =>
      `Sayılar, konuyu tam öğrenince bir sınavda kazanacağınız ortalama doğruyu gösterir. İlk ${topics} konu birlikte yaklaşık ${points} doğru eder. Çözmek için konuya dokunun.`,
    gainsEarly: 'Henüz az soru çözdüğünüz için sıralama daha çok konuların sınavdaki ağırlığını yansıtıyor.',
    gain: (points) => `+${points.toFixed(1).replace('.', ',')}`,
    drill: (topic, gain) => `${topic} konusunu çöz: ${gain} doğru`,
  },
};
