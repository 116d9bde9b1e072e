import { MAX_BACKUP_MB } from '../constants/study';

export default {
  en: {
    title: 'Your data',
    backUp: 'Back up',
    backUpDetail: 'Your progress is on this device only. Save it as one file.',
    backUpFailed: 'The backup could not be made',
    restore: 'Restore',
    restoreDetail: 'Open a backup file.',
    restoreQuestion: 'Restore this backup?',
    restoreSummary: (date, { answers, exams, favourites, reviews }) =>
      `It replaces the progress and settings on this device.\n\nMade on ${date}\nAnswers: ${answers}\nMock exams: ${exams}\nFavourites: ${favourites}\nCard reviews: ${reviews}`,
    restored: 'Backup restored.',
    restoreFailed: 'The backup was not restored',
    causes: {
      tooLarge: `The file is over ${MAX_BACKUP_MB} MB.`,
      foreign: 'The file is not a backup of this app.',
      cutShort: 'The file is cut short or broken. Copy or download it again.',
      newer: 'The file is from a newer version. Update the app first.',
      damaged: 'Some records in the file are damaged.',
      noSpace: 'The file is too large for the space left on this device.',
    },
    otherCause: 'The device would not read or write it. Free some space and try again.',
    nothingChanged: 'Nothing has changed.',
    reset: 'Reset progress',
    resetQuestion: 'Reset progress?',
    resetWarning:
      'This cannot be undone. Every answer, mock exam, mistake, favourite and card review will be deleted. Your settings stay.',
    wasReset: 'Progress reset.',
    resetFailed: 'Progress was not reset',
  },
  tr: {
    title: 'Verileriniz',
    backUp: 'Yedekle',
    backUpDetail: 'İlerlemeniz yalnızca bu cihazda. Tek bir dosyaya kaydedin.',
    backUpFailed: 'Yedek alınamadı',
    restore: 'Geri yükle',
    restoreDetail: 'Bir yedek dosyası açın.',
    restoreQuestion: 'Bu yedek geri yüklensin mi?',
    restoreSummary: (date, { answers, exams, favourites, reviews }) =>
      `Bu cihazdaki ilerlemenin ve ayarların yerini alır.\n\nYedek tarihi: ${date}\nCevap: ${answers}\nDeneme: ${exams}\nFavori: ${favourites}\nKart tekrarı: ${reviews}`,
    restored: 'Yedek geri yüklendi.',
    restoreFailed: 'Yedek geri yüklenmedi',
    causes: {
      tooLarge: `Dosya ${MAX_BACKUP_MB} MB sınırını aşıyor.`,
      foreign: 'Dosya bu uygulamanın yedeği değil.',
      cutShort: 'Dosya eksik ya da bozuk. Yeniden kopyalayın ya da indirin.',
      newer: 'Dosya daha yeni bir sürümden. Önce uygulamayı güncelleyin.',
      damaged: 'Dosyadaki bazı kayıtlar bozuk.',
      noSpace: 'Dosya, cihazda kalan yere sığmıyor.',
    },
    otherCause: 'Cihaz okuma ya da yazma yapamadı. Yer açıp yeniden deneyin.',
    nothingChanged: 'Hiçbir şey değişmedi.',
    reset: 'İlerlemeyi sıfırla',
    resetQuestion: 'İlerleme sıfırlansın mı?',
    resetWarning:
      'Bu işlem geri alınamaz. Bütün cevaplar, denemeler, yanlışlar, favoriler ve kart tekrarları silinir. Ayarlarınız korunur.',
    wasReset: 'İlerleme sıfırlandı.',
    resetFailed: 'İlerleme sıfırlanmadı',
  },
};
