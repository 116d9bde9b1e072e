import { TURKISH_UNITS } from '../constants/study';
import { counted } from './common';

export default {
  en: {
    period: ({ amount, unit }) => counted(amount, unit === 'workday' ? 'working day' : unit),
    about: {
      deadline: 'How long you have, and from when.',
      quick: 'Each topic’s conditions, deadlines and critical notes.',
    },
    tableAbout: 'Periods of the same length side by side, so that you stop mixing them up.',
    statuses: { due: 'To review', new: 'New', known: 'Known' },
    study: 'Study',
    tapToFlip: 'Tap to flip',
    startsAt: 'Counted from',
    lists: { conditions: 'Conditions', deadlines: 'Deadlines', notes: 'Critical notes' },
    knewIt: 'Knew it',
    reviewAgain: 'Review again',
    knownTimes: (count) => `Known ${counted(count, 'time')}`,
    deckDone: ({ known, total }) => `End of the deck. You know ${known} of ${total}.`,
    goAgain: 'Go through it again',
    deadlines: (count) => counted(count, 'deadline'),
  },
  tr: {
    period: ({ amount, unit }) => `${amount} ${TURKISH_UNITS[unit]}`,
    about: {
      deadline: 'Süre ne kadar, ne zaman işlemeye başlar?',
      quick: 'Her konunun şartları, süreleri ve kritik notları.',
    },
    tableAbout: 'Aynı uzunluktaki süreler yan yana; birbirine karıştırmayın.',
    statuses: { due: 'Tekrar', new: 'Yeni', known: 'Bilinen' },
    study: 'Çalış',
    tapToFlip: 'Çevirmek için dokunun',
    startsAt: 'Başlangıç',
    lists: { conditions: 'Şartlar', deadlines: 'Süreler', notes: 'Kritik notlar' },
    knewIt: 'Bildim',
    reviewAgain: 'Tekrara ayır',
    knownTimes: (count) => `${count} kez bilindi`,
    deckDone: ({ known, total }) => `Deste bitti. ${total} karttan ${known} tanesini biliyorsunuz.`,
    goAgain: 'Desteyi yeniden çalış',
    deadlines: (count) => `${count} süre`,
  },
};
