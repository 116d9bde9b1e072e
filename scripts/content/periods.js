const { wordsOf } = require('./items');

const ONES = ['', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['', 'on', 'yirmi', 'otuz', 'kırk', 'elli', 'altmış', 'yetmiş', 'seksen', 'doksan'];
const NUMERAL = [...ONES, ...TENS, 'yüz', 'bin'].filter(Boolean).join('|');

const UNIT_WORDS = {
  hour: 'saat',
  workday: 'iş ?gün',
  day: 'gün',
  week: 'hafta',
  month: 'ay(?=$| |[dlı]|a(?: |$))',
  year: '(?:takvim )?(?:yıl|sene)',
};

// Reads "15 (onbeş) gün", "on beşinci günü", "altışar ay" and "bir tam yıl" alike.
const AMOUNT = `(\\d+|(?:${NUMERAL})(?: ?(?:${NUMERAL}))*)(?: ?[ıiuü]?nc[ıiuü]|ş?[ae]r)?`;
// In "üç veya altı ay" the first amount borrows the unit of the second.
const SECOND_AMOUNT = `(?: (?:ve|veya|ila)(?: \\S+){0,10} ${AMOUNT})?`;
const periodPattern = (unit) =>
  new RegExp(`(?<=^| )${AMOUNT}(?=${SECOND_AMOUNT} ?(?:tam )?${UNIT_WORDS[unit]})`, 'g');

const valueOf = (spelled) =>
  Number(spelled) ||
  spelled.match(new RegExp(NUMERAL, 'g'))?.reduce((sum, word) => {
    if (word === 'bin') return (sum || 1) * 1000;
    if (word === 'yüz') return sum - (sum % 10) + (sum % 10 || 1) * 100;
    return sum + Math.max(ONES.indexOf(word), TENS.indexOf(word) * 10);
  }, 0);

// The treaties are in English, and their periods are short.
const ENGLISH = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Whether an article names a period, however it spells it. */
const mentionsPeriod = (article, { amount, unit }) => {
  const text = wordsOf(article.paragraphs.join(' ')).join(' ').replaceAll('dörd', 'dört');
  return (
    [...text.matchAll(periodPattern(unit))].some(([, spelled]) => valueOf(spelled) === amount) ||
    [amount, ENGLISH[amount]].some((number) => text.includes(` ${number} ${unit}`))
  );
};

module.exports = { mentionsPeriod };
