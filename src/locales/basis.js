import { RECENT_LAW_YEAR } from '../constants/study';

export default {
  en: {
    basis: 'Basis',
    doctrine: 'Öğreti (doctrine)',
    article: (number) => `Article ${number}`,
    officialText: (date) => `Official wording as of ${date}`,
    ourStatement: 'Our own statement of the rule, not the official wording',
    amended: (date) => `Last amended ${date}`,
    amendedRecently: (date) =>
      `Amended since ${RECENT_LAW_YEAR}, by a law or an annulment of ${date}. An older book may differ.`,
    deciding: (number) => `Paragraph ${number} · deciding`,
    unfold: 'Show the whole article',
    unfoldEnglish: 'Show the English text',
    fold: 'Show less',
    officialPage: 'Open the official page',
    sourcePage: 'Open the source text',
    watchAd: 'Watch an ad to see the explanation',
    adFailed: 'The ad could not be shown. The explanation is yours anyway.',
  },
  tr: {
    basis: 'Dayanak',
    doctrine: 'Öğreti',
    article: (number) => number.replace(/\d/, 'Madde $&'),
    officialText: (date) => `${date} itibarıyla resmî metin`,
    ourStatement: 'Bizim özetimizdir; resmî metin değildir',
    amended: (date) => `Son değişiklik: ${date}`,
    amendedRecently: (date) =>
      `Bu madde değişti (${date} tarihli kanun ya da iptal kararı). Eski kaynaklar farklı olabilir.`,
    deciding: (number) => `${number}. fıkra · belirleyici`,
    unfold: 'Maddenin tamamını göster',
    unfoldEnglish: 'İngilizce metni göster',
    fold: 'Daha az göster',
    officialPage: 'Resmî sayfayı aç',
    sourcePage: 'Kaynak metni aç',
    watchAd: 'Açıklama için reklam izle',
    adFailed: 'Reklam gösterilemedi. Açıklama yine de açıldı.',
  },
};
