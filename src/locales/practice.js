import { counted } from './common';

export default {
  en: {
    weight: (count) => `${count} in the exam`,
    inTheExam: 'In the exam',
    solved: 'Solved',
    test: (size) => `${size}-question test`,
    topics: 'Topics',
    ownTopics: 'On the profession itself',
    topic: 'Topic',
    solveTopic: 'Solve this topic',
    reserved: (reserved, spare) =>
      `Tests leave ${counted(reserved, 'unseen question')} for your mock exams${spare > 0 ? '' : ', so they now repeat ones that you have seen'}.`,
    release: 'Release them for this subject',
    released: 'Tests may use every unseen question, so your mock exams will repeat some sooner.',
    reserveAgain: 'Keep some for mocks',

    noMistakes: 'No mistakes yet — solve some questions',
    mistakesRule: 'A question leaves this list when you answer it correctly here twice in a row.',
    mistakes: (count) => counted(count, 'open mistake'),
    difficultRule: 'The hardest questions of each subject, with any that you have got wrong twice.',
    noFavourites: 'Tap ☆ on a question to save it',
    solveAll: 'Solve all',

    tracksIntro:
      'The exam opens four professions. Decide cases in each role, and see the road that leads to it.',
    roles: {
      judge: 'Rule on the case from the bench',
      prosecutor: 'Lead the investigation and the prosecution',
      lawyer: 'Advise the client and meet the deadline',
      notary: 'Draw up and certify the deed',
    },
    road: 'The road',
    roadTo: (profession) => `${profession}: the road`,
    roadDetail: 'From this exam to the profession, step by step',
  },
  tr: {
    weight: (count) => `Sınavda ${count} soru`,
    inTheExam: 'Sınavdaki payı',
    solved: 'Çözülen',
    test: (size) => `${size} soruluk test`,
    topics: 'Konular',
    ownTopics: 'Mesleğin kendi konuları',
    topic: 'Konu',
    solveTopic: 'Bu konuyu çöz',
    reserved: (reserved, spare) =>
      `Görmediğiniz ${reserved} soru denemeler için saklanıyor${spare > 0 ? '' : '; bu yüzden testlerde önceden çözdüğünüz sorular çıkıyor'}.`,
    release: 'Bu derste testlere aç',
    released: 'Görmediğiniz bütün sorular testlere açık; denemelerde sorular daha erken tekrarlanır.',
    reserveAgain: 'Denemeler için sakla',

    noMistakes: 'Henüz yanlışınız yok — biraz soru çözün',
    mistakesRule: 'Bir soruyu burada üst üste iki kez doğru cevapladığınızda soru listeden çıkar.',
    mistakes: (count) => `${count} yanlış`,
    difficultRule: 'Her dersin en zor soruları ve en az iki kez yanlış cevapladıklarınız.',
    noFavourites: 'Bir soruyu kaydetmek için ☆ simgesine dokunun',
    solveAll: 'Tümünü çöz',

    tracksIntro:
      'Bu sınav dört mesleğin kapısını açar. Her birinin yerine geçip karar verin, mesleğe giden yolu görün.',
    roles: {
      judge: 'Kürsüden uyuşmazlığı karara bağlayın',
      prosecutor: 'Soruşturmayı yürütün, davayı açın',
      lawyer: 'Müvekkile yol gösterin, süreyi kaçırmayın',
      notary: 'İşlemi düzenleyin ve onaylayın',
    },
    road: 'Mesleğe giden yol',
    roadTo: (profession) => `${profession} yolu`,
    roadDetail: 'Bu sınavdan mesleğe, adım adım',
  },
};
