const { citationsOf, problemIn, wordsOf } = require('../items');

const MAX_QUICK_LINES = 8;
const MAX_QUICK_LINE_LENGTH = 160;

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
const periodPattern = (unit) => new RegExp(`(?<=^| )${AMOUNT} ?(?:tam )?${UNIT_WORDS[unit]}`, 'g');

const valueOf = (spelled) =>
  Number(spelled) ||
  spelled.match(new RegExp(NUMERAL, 'g'))?.reduce((sum, word) => {
    if (word === 'bin') return (sum || 1) * 1000;
    if (word === 'yüz') return sum - (sum % 10) + (sum % 10 || 1) * 100;
    return sum + Math.max(ONES.indexOf(word), TENS.indexOf(word) * 10);
  }, 0);

const mentions = (article, { amount, unit }) => {
  const text = wordsOf(article.paragraphs.join(' ')).join(' ').replaceAll('dörd', 'dört');
  return [...text.matchAll(periodPattern(unit))].some(([, spelled]) => valueOf(spelled) === amount);
};

const periodsOccurInTheirArticle = ({ items, corpus }) =>
  items.flatMap((item) => {
    const articles = citationsOf(item).map(corpus.article);
    if (!item.fields.periods || articles.includes(undefined)) return [];
    return item.fields.periods.flatMap((period, index) =>
      articles.some((article) => mentions(article, period))
        ? []
        : problemIn(
            item,
            ['periods', index],
            `no cited article has a period of ${period.amount} ${period.unit}`,
          ),
    );
  });

const quickCardsFitOneScreen = ({ items }) =>
  items
    .filter(({ fields }) => fields.kind === 'quick')
    .flatMap((item) => {
      const lines = ['conditions', 'deadlines', 'notes'].flatMap((list) =>
        item.fields[list].map((text, index) => ({ text, keys: [list, index] })),
      );
      if (lines.length === 0 || lines.length > MAX_QUICK_LINES) {
        return problemIn(
          item,
          ['front'],
          `a quick card has 1 to ${MAX_QUICK_LINES} lines, not ${lines.length}`,
        );
      }
      return lines
        .filter(({ text }) => text.length > MAX_QUICK_LINE_LENGTH)
        .map(({ keys }) => problemIn(item, keys, `the line is over ${MAX_QUICK_LINE_LENGTH} characters`));
    });

module.exports = [periodsOccurInTheirArticle, quickCardsFitOneScreen];
