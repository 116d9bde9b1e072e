import { PASS_MARK } from '../constants/exam';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const calendar = (monthNames, weekdayNames) => {
  const months = monthNames.split(' ');
  return {
    months,
    weekdays: weekdayNames.split(' '),
    date: ({ day, month, year }) => `${day} ${months[month - 1]} ${year}`,
  };
};

// Rounded down, like a projected score, so that 69.6% is not shown as the 70% that passes.
const whole = (share) => Math.floor(share * 100 + 1e-9);

const appName = `Hedef ${PASS_MARK}`;

export default {
  en: {
    appName,
    ...calendar(
      'January February March April May June July August September October November December',
      'Mon Tue Wed Thu Fri Sat Sun',
    ),
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    percent: (share) => (share === null ? '–' : `${whole(share)}%`),
    questions: (count) => counted(count, 'question'),
    cards: (count) => counted(count, 'card'),
    solvedOf: ({ solved, total }) => `${solved}/${total} solved`,
    accuracy: 'Accuracy',
    threshold: (missing) => (missing === 0 ? 'Passed' : `${missing} more correct needed`),

    tabs: {
      Home: 'Home',
      Subjects: 'Subjects',
      Exams: 'Mock Exams',
      Cards: 'Cards',
      Statistics: 'Statistics',
    },
    modes: {
      practice: 'Practice test',
      exam: 'Mock exam',
      mistakes: 'My Mistakes',
      favourites: 'Favourites',
      difficult: 'Difficult',
      daily: 'Question of the day',
      plan: 'Today’s plan',
    },
    decks: { deadline: 'Deadline Cards', quick: 'Quick Review', changes: 'What changed in the law' },
    professions: { judge: 'Judge', prosecutor: 'Prosecutor', lawyer: 'Lawyer', notary: 'Notary' },
    tracks: 'Professions',
    deadlineTable: 'Deadline Table',
    search: 'Search',
    settings: 'Settings',
    about: 'About',
    privacy: 'Privacy',
    subject: 'Subject',
    allSubjects: 'All subjects',
    chooseSubject: 'Choose a subject',

    back: 'Back',
    backToHome: 'Back to Home',
    close: 'Close',
    cancel: 'Cancel',
    done: 'Done',
    showMore: 'Show more',
    tryAgain: 'Try again',
    lower: (label) => `${label}: lower`,
    raise: (label) => `${label}: raise`,

    cannotOpen: 'That could not be opened on this device.',
    loading: 'Loading',
    loadFailed: 'This part has not been downloaded yet. Check your connection.',
    cannotSave:
      'Your progress cannot be saved. Free some space and keep the app open: nothing is lost meanwhile.',
    cannotRead:
      'Some saved progress cannot be read just now. It is untouched, and new answers are kept while the app stays open.',
    crashed: 'This screen could not be shown. Your answers and your session are safe.',
    inAnotherTab: `${appName} is open in another tab. Close that tab and you will carry on here.`,
    reminder: { title: 'Time to study', body: `A few questions today bring you closer to ${PASS_MARK}.` },
  },
  tr: {
    appName,
    ...calendar(
      'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık',
      'Pzt Sal Çar Per Cum Cmt Paz',
    ),
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    percent: (share) => (share === null ? '–' : `%${whole(share)}`),
    questions: (count) => `${count} soru`,
    cards: (count) => `${count} kart`,
    solvedOf: ({ solved, total }) => `${solved}/${total} çözüldü`,
    accuracy: 'Başarı',
    threshold: (missing) => (missing === 0 ? 'Geçtiniz' : `${missing} doğru daha gerekli`),

    tabs: {
      Home: 'Ana Sayfa',
      Subjects: 'Dersler',
      Exams: 'Denemeler',
      Cards: 'Kartlar',
      Statistics: 'İstatistik',
    },
    modes: {
      practice: 'Test',
      exam: 'Deneme sınavı',
      mistakes: 'Yanlışlarım',
      favourites: 'Favoriler',
      difficult: 'Zor Sorular',
      daily: 'Günün sorusu',
      plan: 'Bugünün planı',
    },
    decks: { deadline: 'Süre Kartları', quick: 'Hızlı Tekrar', changes: 'Kanunda Ne Değişti?' },
    professions: { judge: 'Hâkimlik', prosecutor: 'Savcılık', lawyer: 'Avukatlık', notary: 'Noterlik' },
    tracks: 'Meslekler',
    deadlineTable: 'Süre Tablosu',
    search: 'Arama',
    settings: 'Ayarlar',
    about: 'Hakkında',
    privacy: 'Gizlilik',
    subject: 'Ders',
    allSubjects: 'Tüm dersler',
    chooseSubject: 'Ders seç',

    back: 'Geri',
    backToHome: 'Ana sayfaya dön',
    close: 'Kapat',
    cancel: 'Vazgeç',
    done: 'Tamam',
    showMore: 'Daha fazla göster',
    tryAgain: 'Yeniden dene',
    lower: (label) => `${label}: azalt`,
    raise: (label) => `${label}: artır`,

    cannotOpen: 'Bağlantı bu cihazda açılamadı.',
    loading: 'Yükleniyor',
    loadFailed: 'Bu bölüm henüz indirilmedi. Bağlantınızı kontrol edin.',
    cannotSave:
      'İlerlemeniz kaydedilemiyor. Cihazda yer açın ve uygulamayı kapatmayın; bu sırada hiçbir şey kaybolmaz.',
    cannotRead:
      'Kayıtlarınızın bir kısmı şu an okunamıyor. Kayıtlar yerinde duruyor; yeni cevaplar uygulama açık kaldıkça korunur.',
    crashed: 'Bu ekran gösterilemedi. Cevaplarınız ve oturumunuz güvende.',
    inAnotherTab: `${appName} başka bir sekmede açık. O sekmeyi kapattığınızda buradan devam edersiniz.`,
    reminder: {
      title: 'Çalışma vakti',
      body: `Bugün çözeceğiniz birkaç soru sizi ${PASS_MARK} doğruya yaklaştırır.`,
    },
  },
};
