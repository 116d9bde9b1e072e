import { PASS_MARK } from '../constants/exam';
import { counted } from './common';

const gain = (count) => `+${count}`;

export default {
  en: {
    gain,
    closeTheGap: 'Close the gap',
    widenTheLead: 'Widen your lead',
    worth: (lost, missing) => {
      const cost = `These topics cost you ${counted(lost, 'correct answer')}`;
      if (missing === 0) return `${cost}.`;
      return lost >= missing
        ? `${cost}: enough to reach ${PASS_MARK}.`
        : `${cost}, of the ${missing} that you needed.`;
    },
    time: 'Where the time went',
    inMinutes: (outcome) => `${outcome} (min)`,
    minutesByOutcome: 'Minutes, by how the questions ended.',
    seconds: (count) => `${count} s`,
    slowest: (allowed) => `Time per question in your slowest subjects. The exam allows ${allowed} seconds.`,
    changes: 'Changed answers',
    noChanges: 'You changed no answer.',
    changeKinds: { gained: 'Wrong to right', lost: 'Right to wrong', neither: 'No difference' },
    changesVerdict: (net) => {
      if (net === 0) return 'Changing your mind left your score as it was.';
      return `Changing your mind ${net > 0 ? 'gained' : 'cost'} you ${counted(Math.abs(net), 'correct answer')}.`;
    },
  },
  tr: {
    gain,
    closeTheGap: 'Açığı kapatın',
    widenTheLead: 'Farkı açın',
    worth: (lost, missing) => {
      const cost = `Bu konularda ${lost} soru kaçırdınız`;
      if (missing === 0) return `${cost}.`;
      return lost >= missing
        ? `${cost}; bunlar ${PASS_MARK} barajı için yeterdi.`
        : `${cost}; baraj için ${missing} doğru daha gerekiyordu.`;
    },
    time: 'Süre nereye gitti?',
    inMinutes: (outcome) => `${outcome} (dk)`,
    minutesByOutcome: 'Sorulara harcadığınız süre (dakika).',
    seconds: (count) => `${count} sn`,
    slowest: (allowed) =>
      `Soru başına en çok süre ayırdığınız dersler. Sınavda her soruya ${allowed} saniye düşer.`,
    changes: 'Değiştirilen cevaplar',
    noChanges: 'Hiçbir cevabınızı değiştirmediniz.',
    changeKinds: { gained: 'Yanlıştan doğruya', lost: 'Doğrudan yanlışa', neither: 'Etkisiz' },
    changesVerdict: (net) => {
      if (net === 0) return 'Cevap değiştirmek sonucunuzu etkilemedi.';
      return `Cevap değiştirmek size ${Math.abs(net)} doğru ${net > 0 ? 'kazandırdı' : 'kaybettirdi'}.`;
    },
  },
};
