import { counted } from './common';

export default {
  en: {
    place: (number, total) => `${number} / ${total}`,
    question: (number) => `Question ${number}`,
    previous: 'Previous',
    next: 'Next',
    finish: 'Finish',
    navigator: 'Overview',
    favourite: 'Favourite',
    flag: 'Flag for a second look',
    guess: 'I guessed',
    guessNoted: 'A guess comes back in your plan, even if it is right.',
    strike: (letter) => `Strike out option ${letter}`,
    clear: 'Clear my answer',
    rightAnswer: 'Right answer',
    yourRightAnswer: 'Your answer: correct',
    yourWrongAnswer: 'Your answer: wrong',
    outcomes: { correct: 'Correct', wrong: 'Wrong', blank: 'Blank' },
    answered: 'Answered',
    flagged: 'Flagged',
    timeLeft: 'Time left',
    lastMinutes: 'Last minutes: fill the blanks',
    pace: (minutes) =>
      minutes === 0 ? 'On pace' : `${Math.abs(minutes)} min ${minutes > 0 ? 'ahead' : 'behind'}`,

    finishExam: 'Finish the exam?',
    finishTest: 'Finish the test?',
    blanksLeft: (count) =>
      `You have left ${counted(count, 'question')} blank. Wrong answers cost nothing, so a guess can only help.`,
    noBlanks: 'Every question is answered. You cannot change an answer after finishing.',
    flagsLeft: (count) => `${counted(count, 'question')} ${count === 1 ? 'is' : 'are'} still flagged.`,
    goToBlank: 'Go to the first blank',

    resumeOrDiscard: 'Resume or discard?',
    unfinished: (title, { answered, total }) =>
      `“${title}” is unfinished, with ${answered} of ${total} answered. If you discard it, those answers still count in your statistics.`,
    resume: 'Resume',
    discard: 'Discard and start new',
    noQuestions: 'There are no questions here yet.',
    keptForMocks: 'Kept for mock exams',
    allKept:
      'The questions left here are kept fresh for your mock exams. You can release this subject’s to tests.',
    releaseAndStart: 'Release and start',
    restKept: 'The other questions are kept for mock exams.',
    shorterTest: (count) =>
      `This test is shorter: there ${count === 1 ? 'is' : 'are'} only ${counted(count, 'question')}.`,

    lookup: 'Question',
    notCounted: 'An answer given here does not count in your statistics.',
  },
  tr: {
    place: (number, total) => `${number} / ${total}`,
    question: (number) => `Soru ${number}`,
    previous: 'Önceki',
    next: 'Sonraki',
    finish: 'Bitir',
    navigator: 'Sorular',
    favourite: 'Favori',
    flag: 'Sonra bakmak için bayrak koy',
    guess: 'Tahmin ettim',
    guessNoted: 'Tahmin ettiğiniz soru, doğru çıksa da planınızda yeniden sorulur.',
    strike: (letter) => `${letter} seçeneğini ele`,
    clear: 'Cevabımı sil',
    rightAnswer: 'Doğru cevap',
    yourRightAnswer: 'Cevabınız doğru',
    yourWrongAnswer: 'Cevabınız yanlış',
    outcomes: { correct: 'Doğru', wrong: 'Yanlış', blank: 'Boş' },
    answered: 'Cevaplı',
    flagged: 'Bayraklı',
    timeLeft: 'Kalan süre',
    lastMinutes: 'Süre az: boş bırakmayın',
    pace: (minutes) =>
      minutes === 0
        ? 'Tempo yerinde'
        : `${Math.abs(minutes)} dk ${minutes > 0 ? 'öndesiniz' : 'geridesiniz'}`,

    finishExam: 'Sınav bitirilsin mi?',
    finishTest: 'Test bitirilsin mi?',
    blanksLeft: (count) =>
      `${count} soruyu boş bıraktınız. Yanlışlar doğruyu götürmez; tahmin etmek size yalnızca kazandırır.`,
    noBlanks: 'Bütün soruları cevapladınız. Bitirdikten sonra cevaplar değiştirilemez.',
    flagsLeft: (count) => `${count} soru hâlâ bayraklı.`,
    goToBlank: 'İlk boş soruya git',

    resumeOrDiscard: 'Kaldığınız yerden devam edilsin mi?',
    unfinished: (title, { answered, total }) =>
      `“${title}” yarım kaldı (${answered}/${total} cevaplı). Bırakırsanız verdiğiniz cevaplar istatistiklerinizde kalır.`,
    resume: 'Devam et',
    discard: 'Bırak ve yenisine başla',
    noQuestions: 'Burada henüz soru yok.',
    keptForMocks: 'Denemeler için saklanıyor',
    allKept:
      'Burada kalan sorular, denemelerde ilk kez görmeniz için saklanıyor. Bu dersin sorularını testlere açabilirsiniz.',
    releaseAndStart: 'Aç ve başla',
    restKept: 'Diğer sorular denemeler için saklanıyor.',
    shorterTest: (count) => `Bu test daha kısa: yalnızca ${count} soru var.`,

    lookup: 'Soru',
    notCounted: 'Burada verdiğiniz cevap istatistiklerinize işlenmez.',
  },
};
