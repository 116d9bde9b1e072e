export default {
  en: {
    title: 'Report a mistake',
    item: ({ id, contentVersion }) => `${id} · content version ${contentVersion}`,
    note: 'What is wrong?',
    hint: 'Name the article or the decision, if you know it.',
    share: 'Share the report',
    copy: 'Copy the report',
    copied: 'The report is on your clipboard. Paste it into a message.',
    failed: 'The report could not be shared. Your note is still here; try again.',
    whatIsSent:
      'The report holds this id, the versions and your note, and nothing else. The app sends nothing itself: mail it to the support address on the page that you got the app from.',
  },
  tr: {
    title: 'Hata bildir',
    item: ({ id, contentVersion }) => `${id} · içerik sürümü ${contentVersion}`,
    note: 'Yanlış olan nedir?',
    hint: 'Biliyorsanız ilgili maddeyi ya da kararı da yazın.',
    share: 'Hata notunu paylaş',
    copy: 'Hata notunu kopyala',
    copied: 'Hata notu panoya kopyalandı. Bir iletiye yapıştırabilirsiniz.',
    failed: 'Hata notu aktarılamadı. Yazdıklarınız burada duruyor; yeniden deneyin.',
    whatIsSent:
      'Hata notunda yalnızca bu numara, sürümler ve yazdıklarınız yer alır. Uygulama kendiliğinden hiçbir şey göndermez; notu, uygulamayı edindiğiniz sayfadaki destek adresine iletebilirsiniz.',
  },
};
