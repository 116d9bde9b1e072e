import { PASS_MARK } from '../constants/exam';

export default {
  en: {
    empty: 'Start your first test and your progress will show here.',
    startFirst: 'Start a first test',
    solved: 'Total questions solved',
    longestStreak: 'Longest streak',
    mockScores: 'Mock exam scores',
    noMocks: `Finish a mock exam to see how far you are from ${PASS_MARK}.`,
    scoresRead: (scores) =>
      `Mock exam scores, oldest first: ${scores.join(', ')}. The line is at ${PASS_MARK}.`,
    latest: (count) => `Your latest ${count} mock exams`,
    bySubject: 'Accuracy per subject',
    lineNote: (percent) => `The dashed line is ${percent}: the rate that makes ${PASS_MARK}.`,
    notStarted: 'not started',
    studyDays: 'Study days',
    goalMet: 'Goal met',
    studied: 'Studied',
  },
  tr: {
    empty: 'İlk testinizi çözün; ilerlemeniz burada görünsün.',
    startFirst: 'İlk teste başla',
    solved: 'Çözülen soru',
    longestStreak: 'En uzun seri',
    mockScores: 'Deneme sonuçları',
    noMocks: `${PASS_MARK} barajına ne kadar yakın olduğunuzu görmek için bir deneme bitirin.`,
    scoresRead: (scores) =>
      `Eskiden yeniye deneme sonuçları: ${scores.join(', ')}. Baraj çizgisi: ${PASS_MARK}.`,
    latest: (count) => `Son ${count} denemeniz`,
    bySubject: 'Derslere göre başarı',
    lineNote: (percent) => `Kesikli çizgi, ${PASS_MARK} doğru için gereken orandır: ${percent}.`,
    notStarted: 'başlanmadı',
    studyDays: 'Çalışma günleri',
    goalMet: 'Hedefe ulaşıldı',
    studied: 'Çalışıldı',
  },
};
