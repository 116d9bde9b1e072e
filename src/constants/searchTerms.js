// All in folded spelling: lower case, no accents.

/** What students call things, and what the statutes call them. */
export const SYNONYMS = {
  aihm: 'avrupa insan haklari mahkeme',
  aym: 'anayasa mahkeme',
  bam: 'bolge adliye',
  bim: 'bolge idare',
  cbk: 'cumhurbaskanligi kararname',
  hagb: 'aciklanmasinin geri birak',
  hsk: 'hakimler ve savcilar kurul',
  istira: 'alim hakki',
  kdv: 'katma deger',
  kyok: 'kovusturmaya yer olmadig',
  ohal: 'olaganustu hal',
  sgk: 'sosyal guvenlik',
  sufa: 'onalim',
  takipsizlik: 'kovusturmaya yer olmadig',
  tbmm: 'buyuk millet meclis',
  ysk: 'yuksek secim',
};

/** Words that make a query a question, and say nothing of its subject. */
export const QUESTION_WORDS = ['ne', 'nedir', 'nelerdir', 'kac', 'kadar', 'kadardir', 'nasil', 'mi', 'midir'];
