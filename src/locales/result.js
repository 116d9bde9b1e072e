import { EXAM_QUESTIONS, PASS_MARK } from '../constants/exam';
import { counted } from './common';

export default {
  en: {
    title: 'Result',
    outOf: (total) => `of ${total} correct`,
    arc: (correct, total) =>
      `${correct} of ${total} correct. The pass mark is ${PASS_MARK} of ${EXAM_QUESTIONS}.`,
    atThisRate: (score) => `At this rate: ${score} of ${EXAM_QUESTIONS}`,
    rateGap: (missing) =>
      missing === 0 ? `That reaches ${PASS_MARK}.` : `That is ${missing} short of ${PASS_MARK}.`,
    timeUsed: (minutes) => `${minutes} min used`,
    timeRanOut: 'Time ran out',
    newQuestions: (count) => `${count} of ${EXAM_QUESTIONS} questions were new to you`,
    tooFewToTell: 'So few questions say little about the exam.',
    bySubject: 'By subject',
    review: 'Review',
    filter: 'Questions to show',
    filters: { all: 'All', wrong: 'Wrong', blank: 'Blank', flagged: 'Flagged', guessed: 'Guessed' },
    noneMatch: 'No question here is of this kind.',
    showAll: 'Show all',

    mockHeading: 'Sit it like the real one',
    mockRules: 'Subjects come in booklet order, by their official weights. Wrong answers cost nothing.',
    questions: 'questions',
    minutes: 'minutes',
    toPass: 'to pass',
    startNew: 'Start new',
    freshMocks: (count) =>
      count > 0
        ? `${counted(count, 'fresh mock')} left, with no question that you have answered.`
        : 'No fully fresh mock is left. A new one takes unseen questions first, then those seen longest ago.',
    pastAttempts: 'Past attempts',
    noAttempts: 'Your scores will be listed here.',
    attempt: (number) => `Mock exam ${number}`,
  },
  tr: {
    title: 'Sonuç',
    outOf: (total) => `doğru / ${total} soru`,
    arc: (correct, total) =>
      `${total} soruda ${correct} doğru. Baraj, ${EXAM_QUESTIONS} soruda ${PASS_MARK} doğrudur.`,
    atThisRate: (score) => `Bu oranla: ${EXAM_QUESTIONS} soruda ${score}`,
    rateGap: (missing) =>
      missing === 0
        ? `${PASS_MARK} barajı için yeterli.`
        : `${PASS_MARK} barajı için ${missing} doğru eksik.`,
    timeUsed: (minutes) => `${minutes} dakikada bitirdiniz`,
    timeRanOut: 'Süre doldu',
    newQuestions: (count) => `Daha önce çözmediğiniz soru: ${count}`,
    tooFewToTell: 'Bu kadar az soru, sınav için ölçü olmaz.',
    bySubject: 'Derslere göre',
    review: 'İncele',
    filter: 'Gösterilecek sorular',
    filters: { all: 'Tümü', wrong: 'Yanlış', blank: 'Boş', flagged: 'Bayraklı', guessed: 'Tahmin' },
    noneMatch: 'Burada bu türden soru yok.',
    showAll: 'Tümünü göster',

    mockHeading: 'Gerçek sınav düzeninde',
    mockRules: 'Dersler kitapçık sırasıyla ve resmî ağırlıklarıyla gelir. Yanlışlar doğruyu götürmez.',
    questions: 'soru',
    minutes: 'dakika',
    toPass: 'baraj',
    startNew: 'Yeni deneme başlat',
    freshMocks: (count) =>
      count > 0
        ? `Hiç çözmediğiniz sorulardan oluşan ${count} deneme kaldı.`
        : 'Tamamı yeni sorulardan oluşan deneme kalmadı. Önce görmediğiniz, sonra en eski çözdüğünüz sorular gelir.',
    pastAttempts: 'Geçmiş denemeler',
    noAttempts: 'Sonuçlarınız burada sıralanacak.',
    attempt: (number) => `Deneme ${number}`,
  },
};
