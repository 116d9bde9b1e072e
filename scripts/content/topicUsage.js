const { citationsOf, keyIndexOf } = require('./items');

const byNumber = new Intl.Collator('en', { numeric: true }).compare;

const sourceOf = ({ law, article, paragraphs, doctrine, locus }, laws) =>
  doctrine
    ? `${doctrine}: ${locus}`
    : `${laws.get(law)?.short ?? law} ${article}${paragraphs ? `/${paragraphs.join(',')}` : ''}`;

const pointOf = (item, laws) => {
  const { basis, options } = item.fields;
  return `${item.id}  ${sourceOf(basis[0], laws)}  ${basis[0].text}  Key: ${options[keyIndexOf(item)].text}`;
};

/**
 * What a writer must not ask again: the point of each of a topic's questions, and the articles of the topic's
 * laws that any question cites, since a neighbouring topic may have taken one.
 */
const topicUsage = (topicId, { questions, laws }) => {
  const own = questions.filter(({ group }) => group === topicId);
  const articleLines = [...new Set(own.flatMap(citationsOf).map(({ law }) => law))].flatMap((lawId) => {
    const articlesIn = (citations) =>
      [...new Set(citations.filter(({ law }) => law === lawId).map(({ article }) => article))].sort(byNumber);
    const deciding = articlesIn(questions.map(({ fields }) => fields.basis[0]));
    const others = articlesIn(questions.flatMap(citationsOf)).filter(
      (article) => !deciding.includes(article),
    );
    const name = laws.get(lawId)?.short ?? lawId;
    return [
      deciding.length > 0 && `${name}, deciding: ${deciding.join(', ')}`,
      others.length > 0 && `${name}, supporting: ${others.join(', ')}`,
    ].filter(Boolean);
  });
  return [
    `\nPoints used in ${topicId}:`,
    ...own.map((item) => pointOf(item, laws)),
    '\nArticles of its laws used anywhere in the bank:',
    ...articleLines,
  ].join('\n');
};

module.exports = { topicUsage };
