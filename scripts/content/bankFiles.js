const { builtItem } = require('./builtItem');
const { lawCitedBy } = require('./citedLaw');
const { citationsOf, keyIndexOf } = require('./items');

// An id's first part is its subject's place, so it is left out.
const questionRow = (item) => [
  item.id.slice(3),
  keyIndexOf(item),
  item.fields.difficulty,
  ...item.fields.professions,
];

const cardRow = ({ id, fields }) => [id.slice(3), fields.kind, fields.changed].filter(Boolean);

/** All that lists, counts and scoring need, with no question text, since it is part of the first load. */
const catalogueOf = (items, { subjects }) => {
  const inTopic = (topicId, type) => items.filter((item) => item.group === topicId && item.type === type);
  return {
    subjects: subjects.map((subject, index) => ({
      ...subject,
      order: index + 1,
      topics: subject.topics.map((topic) => ({
        ...topic,
        questions: inTopic(topic.id, 'question').map(questionRow),
        cards: inTopic(topic.id, 'card').map(cardRow),
      })),
    })),
    steps: items.filter(({ type }) => type === 'step').map(({ id }) => id),
  };
};

const lawsOf = (items, { laws }) => {
  const cited = new Set(items.flatMap(citationsOf).map(({ law }) => law));
  return [...laws.values()].filter(({ id }) => cited.has(id)).map(({ notices, ...law }) => law);
};

// The bundler only follows imports that are spelled out, so the list of parts is written as code.
const loaderSource = (partNames) =>
  [
    "export { default as catalogue } from './catalogue.json';",
    "export const loadLaws = () => import('./laws.json');",
    'export const parts = {',
    ...partNames.map((name) => `  '${name}': () => import('./${name}.js'),`),
    '};',
    '',
  ].join('\n');

// A mock needs only the questions, so the cards and the law are not parsed until something reads them.
const partSource = (name) =>
  [
    `export const readQuestions = () => require('./${name}.questions.json');`,
    `export const readOthers = () => require('./${name}.others.json');`,
    `export const readLaw = () => require('./${name}.law.json');`,
    '',
  ].join('\n');

/** The app's bank, as file names and their text. */
const bankFiles = (items, content) => {
  const partNames = [...content.subjects.map(({ id }) => id), 'roads'];
  const listOf = (some) => JSON.stringify(some.map((item) => builtItem(item, content)));
  const filesOf = (name) => {
    const own = items.filter(({ subjectId }) => subjectId === name);
    return [
      [`${name}.js`, partSource(name)],
      [`${name}.questions.json`, listOf(own.filter(({ type }) => type === 'question'))],
      [`${name}.others.json`, listOf(own.filter(({ type }) => type !== 'question'))],
      [`${name}.law.json`, JSON.stringify(lawCitedBy(own, content))],
    ];
  };
  return [
    ['catalogue.json', JSON.stringify(catalogueOf(items, content))],
    ['laws.json', JSON.stringify({ laws: lawsOf(items, content) })],
    ...partNames.flatMap(filesOf),
    ['content.js', loaderSource(partNames)],
  ];
};

module.exports = { bankFiles };
