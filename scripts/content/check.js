const { citationsOf } = require('./items');
const { describeVoided, voidedByLaw } = require('./lawChanges');
const { loadContent } = require('./load');

const RULES = [
  ...require('./rules/identity'),
  ...require('./rules/citations'),
  ...require('./rules/relevance'),
  ...require('./rules/cards'),
  ...require('./rules/copying'),
  ...require('./rules/nearDuplicates'),
  ...require('./rules/style'),
  ...require('./rules/balance'),
  (content) => voidedByLaw(content).map(describeVoided),
];

const uncheckedNote = ({ items, corpus, laws }) => {
  if (!corpus.folder) return ['No statutes folder: articles, periods and copying were not checked.'];
  const cited = new Set(items.flatMap(citationsOf).map(({ law }) => law));
  const lacking = [...cited].filter((id) => laws.has(id) && !corpus.law(id));
  return lacking.length > 0 ? [`Not in the statutes folder, so not checked: ${lacking.join(', ')}.`] : [];
};

const check = ({ folders, args, print }) => {
  const content = loadContent(folders, args);
  const problems = [...content.problems, ...RULES.flatMap((rule) => rule(content))];
  const waiting = content.items.filter((item) => !content.records.standing(item).isVerified);

  [...problems, ...uncheckedNote(content)].forEach((line) => print(line));
  print(
    `${content.items.length} items checked: ${problems.length} problems, ${waiting.length} await review.`,
  );
  return problems.length === 0 ? 0 : 1;
};

module.exports = { check };
