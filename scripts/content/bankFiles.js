const { TURKISH_UNITS } = require('../../src/constants/study');
const { citationKey, citationsOf, keyIndexOf } = require('./items');

const builtQuestion = (item, { laws }) => {
  const { id, stem, options, explanation, basis, difficulty, contentVersion } = item.fields;
  const [deciding] = basis;
  return {
    id,
    subjectId: item.subjectId,
    topicId: item.group,
    stem,
    options: options.map(({ text }) => text),
    reasons: options.map(({ why }) => why ?? null),
    correctIndex: keyIndexOf(item),
    explanation,
    basisLaw: deciding.doctrine ?? laws.get(deciding.law).name,
    basisArticle: deciding.locus ?? deciding.article,
    basisText: deciding.text,
    basis,
    difficulty,
    contentVersion,
  };
};

const backOf = ({ kind, periods, note, conditions, deadlines, notes }) => {
  const lines =
    kind === 'deadline'
      ? [...periods.map(({ amount, unit, from }) => `${amount} ${TURKISH_UNITS[unit]}: ${from}`), note]
      : [...conditions, ...deadlines, ...notes];
  return lines.filter(Boolean).join('\n');
};

const builtCard = ({ fields, subjectId, group }) => ({
  ...fields,
  subjectId,
  topicId: group,
  back: backOf(fields),
});

const builtStep = ({ fields, group }) => ({ ...fields, profession: group.split('.')[1] });

const BUILDERS = { question: builtQuestion, card: builtCard, step: builtStep };

const byArticle = (items, describe) =>
  Object.fromEntries(
    items
      .flatMap((item) =>
        citationsOf(item).map((citation) => [citationKey(citation), describe(citation, item)]),
      )
      .filter(([, description]) => description),
  );

const wordingIn = (corpus) => (citation) => {
  if (!corpus.article(citation)) return null;
  const { heading, paragraphs, amended } = corpus.article(citation);
  const { language, asOf } = corpus.law(citation.law);
  return { heading, paragraphs, amended, language, asOf };
};

/** What an older book would not tell of an article. It comes from this repository, so every build has it. */
const alertsIn =
  ({ laws, records }) =>
  (citation, item) => {
    const amended = records.recentAmendments(item)[citationKey(citation)];
    const notice = laws.get(citation.law).notices[citation.article];
    return (amended || notice) && { amended, notice };
  };

/** All that lists, counts and scoring need, with no question text, since it is part of the first load. */
const catalogueOf = (items, { subjects, laws }) => {
  const inTopic = (topicId, type) => items.filter((item) => item.group === topicId && item.type === type);
  const cited = new Set(items.flatMap(citationsOf).map(({ law }) => law));
  return {
    subjects: subjects.map((subject, index) => ({
      ...subject,
      order: index + 1,
      topics: subject.topics.map((topic) => ({
        ...topic,
        questions: inTopic(topic.id, 'question').map((item) => {
          const { difficulty, professions } = item.fields;
          return [item.id, keyIndexOf(item), difficulty, ...professions];
        }),
        cards: inTopic(topic.id, 'card').map(({ id, fields }) =>
          [id, fields.kind, fields.changed].filter(Boolean),
        ),
      })),
    })),
    steps: items.filter(({ type }) => type === 'step').map(({ id }) => id),
    laws: [...laws.values()].filter(({ id }) => cited.has(id)).map(({ notices, ...law }) => law),
  };
};

// The bundler only follows imports that are spelled out, so the list of parts is written as code.
const loaderSource = (partNames) =>
  [
    "export { default as catalogue } from './catalogue.json';",
    'export const parts = {',
    ...partNames.map((name) => `  '${name}': () => import('./${name}.json'),`),
    '};',
    '',
  ].join('\n');

/** The app's bank, as file names and their text. */
const bankFiles = (items, content) => {
  const partNames = [...content.subjects.map(({ id }) => id), 'roads'];
  const partOf = (name) => {
    const own = items.filter(({ subjectId }) => subjectId === name);
    return {
      items: own.map((item) => BUILDERS[item.type](item, content)),
      articles: byArticle(own, wordingIn(content.corpus)),
      alerts: byArticle(own, alertsIn(content)),
    };
  };
  return [
    ['catalogue.json', JSON.stringify(catalogueOf(items, content))],
    ...partNames.map((name) => [`${name}.json`, JSON.stringify(partOf(name))]),
    ['content.js', loaderSource(partNames)],
  ];
};

module.exports = { bankFiles };
