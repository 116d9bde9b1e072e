export default {
  en: {
    placeholder: 'Word or article',
    hint: 'Find a subject, a topic, a test, a past mock exam, a question or a card. An article works too: HMK 345, tck m. 53, 6100/345.',
    clear: 'Clear the search',
    noMatches: 'No matches',
    groups: {
      subjects: 'Subjects',
      topics: 'Topics',
      tests: 'Practice tests',
      decks: 'Card decks',
      exams: 'Past mock exams',
      pastTests: 'Finished tests',
      questions: 'Questions',
      cards: 'Cards',
    },
  },
  tr: {
    placeholder: 'Kelime, madde',
    hint: 'Ders, konu, test, geçmiş deneme, soru ya da kart arayın. Madde de yazabilirsiniz: HMK 345, tck m. 53, 6100/345.',
    clear: 'Aramayı temizle',
    noMatches: 'Sonuç bulunamadı',
    groups: {
      subjects: 'Dersler',
      topics: 'Konular',
      tests: 'Testler',
      decks: 'Kart desteleri',
      exams: 'Geçmiş denemeler',
      pastTests: 'Biten testler',
      questions: 'Sorular',
      cards: 'Kartlar',
    },
  },
};
