const { citationsOf, problemIn } = require('../items');
const { mentionsPeriod } = require('../periods');

const MAX_QUICK_LINES = 8;
const MAX_QUICK_LINE_LENGTH = 160;

const periodsOccurInTheirArticle = ({ items, corpus }) =>
  items.flatMap((item) => {
    const articles = citationsOf(item).map(corpus.article);
    if (!item.fields.periods || articles.includes(undefined)) return [];
    return item.fields.periods.flatMap((period, index) =>
      articles.some((article) => mentionsPeriod(article, period))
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

// The corpus dates only an article's last change, so a card may be about an earlier one.
const changesAreDatedByTheirArticle = ({ items, corpus }) =>
  items.flatMap((item) => {
    const { changed, before } = item.fields;
    if (!changed) return before ? problemIn(item, ['before'], '"before" needs a "changed" date') : [];
    const articles = citationsOf(item).map(corpus.article);
    return articles.includes(undefined) || articles.some(({ amended }) => amended >= changed)
      ? []
      : problemIn(item, ['changed'], `no cited article was amended on or after ${changed}`);
  });

module.exports = [periodsOccurInTheirArticle, quickCardsFitOneScreen, changesAreDatedByTheirArticle];
