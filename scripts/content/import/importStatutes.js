const path = require('node:path');
const { ContentError } = require('../ContentError');
const { describeVoided, voidedByLaw } = require('../lawChanges');
const { loadSoundContent } = require('../load');
const { openCheckout } = require('./checkout');
const { correctArticles } = require('./corrections');
const { findLaw } = require('./findLaw');
const { assertNoGaps } = require('./numbering');
const { parseLaw } = require('./parseLaw');
const { writeLaws } = require('./statutesFolder');

const convertLaw = ({ id, name, short, url }, checkout) => {
  const { text, pdfText, asOf } = findLaw({ id, name }, checkout);
  const { articles, lapsed } = correctArticles(id, parseLaw(text, pdfText));
  assertNoGaps(articles);
  return { law: { id, name, short, language: 'tr', asOf, url, articles }, lapsed };
};

/** Goes on past a law that fails, so that one run names them all. */
const convertLaws = (laws, checkout) => {
  const problems = [];
  const converted = laws.flatMap((law) => {
    try {
      return convertLaw(law, checkout);
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(`Law ${law.id} (${law.name}): ${error.message}`);
      return [];
    }
  });
  if (problems.length > 0) throw new ContentError([...problems, 'Nothing was imported.'].join('\n'));
  return converted;
};

const describeLapsed = (key) =>
  `${key}: its entry in corrections.js no longer fits; compare the article with the official text.`;

const describeChanges = (content) => {
  const voided = voidedByLaw(content);
  if (voided.length === 0) return ['No cited article has changed since its items were verified.'];
  const changed = [...new Set(voided.flatMap(({ changedArticles }) => changedArticles))];
  return [
    `Cited articles that changed: ${changed.sort(new Intl.Collator('en', { numeric: true }).compare).join(', ')}`,
    'Items to verify again:',
    ...voided.map(describeVoided),
  ];
};

const importStatutes = ({ folders, args, print }) => {
  if (args.length !== 1) throw new ContentError('import takes one folder: a clone of onurcan-b/acik-mevzuat');
  const checkout = openCheckout(path.resolve(args[0]));

  // The statutes folder may not exist yet.
  const { laws } = loadSoundContent({ ...folders, statutes: null });
  const turkishLaws = [...laws.values()].filter(({ treaty }) => !treaty);
  const converted = convertLaws(turkishLaws, checkout);
  const imported = converted.map(({ law }) => law);
  writeLaws(folders.importTarget, imported);

  const articles = imported.flatMap((law) => law.articles);
  print(`Imported ${imported.length} laws with ${articles.length} articles into ${folders.importTarget}.`);
  converted.flatMap(({ lapsed }) => lapsed).forEach((key) => print(describeLapsed(key)));
  describeChanges(loadSoundContent({ ...folders, statutes: folders.importTarget })).forEach((line) =>
    print(line),
  );
};

module.exports = { importStatutes };
