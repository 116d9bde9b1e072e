export default {
  en: {
    sections: [
      [
        'Nothing is collected',
        'The app has no account, no server, no analytics and no ads. It makes no network request.',
      ],
      [
        'What stays on the device',
        'Your answers, results, favourites and settings. If your phone backs itself up to iCloud or Google, they are part of that backup. In a browser they stay in its storage, and the site’s host sees that the page was fetched, as with any page.',
      ],
      [
        'What leaves it, when you ask',
        'A backup file or a mistake report goes only where you send it. A link to an official text opens in your browser, under that site’s own terms.',
      ],
      [
        'Permissions',
        'The app asks only to show notifications, for the daily reminder, which is scheduled on the device. You may refuse.',
      ],
      [
        'Deleting',
        '“Reset progress” in Settings deletes everything but your settings. Deleting the app deletes it all, so back up now and then.',
      ],
    ],
  },
  tr: {
    sections: [
      [
        'Hiçbir veri toplanmaz',
        'Uygulamada hesap, sunucu, kullanım ölçümü ve reklam yoktur. Uygulama ağa istek göndermez.',
      ],
      [
        'Cihazda ne kalır?',
        'Cevaplarınız, sonuçlarınız, favorileriniz ve ayarlarınız. Telefonunuz iCloud’a ya da Google’a yedekleniyorsa bunlar da o yedeğe girer. Tarayıcıda ise tarayıcının deposunda kalır; siteyi barındıran, her sayfada olduğu gibi yalnızca sayfanın açıldığını görür.',
      ],
      [
        'Cihazdan hangi veriler çıkar?',
        'Yedek dosyası ve hata bildirimi yalnızca sizin gönderdiğiniz yere gider. Resmî metin bağlantıları tarayıcınızda, o sitenin koşullarıyla açılır.',
      ],
      [
        'İzinler',
        'Uygulama yalnızca günlük hatırlatma için bildirim izni ister; hatırlatma cihazda kurulur. İzin vermek zorunda değilsiniz.',
      ],
      [
        'Silme',
        'Ayarlar’daki “İlerlemeyi sıfırla”, ayarlarınız dışındaki her şeyi siler. Uygulama silinirse hepsi silinir; arada bir yedek alın.',
      ],
    ],
  },
};
