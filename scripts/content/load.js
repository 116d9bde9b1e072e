const fs = require('node:fs');
const path = require('node:path');
const { PROFESSIONS } = require('../../src/constants/exam');
const { ContentError } = require('./ContentError');
const { openCorpus } = require('./corpus');
const { openRecords } = require('./records');
const schemas = require('./schemas');
const { scopeOf } = require('./scope');
const { readValidYaml, readYamlFile } = require('./yamlFile');

const ROADS = 'roads';

// An item's group is its topic, or "roads.judge" for a step of a road. Its file is named after the group.
const SOURCES = [
  {
    type: 'question',
    folder: 'questions',
    groupKey: 'topic',
    listKey: 'questions',
    schema: schemas.question,
  },
  { type: 'card', folder: 'cards', groupKey: 'topic', listKey: 'cards', schema: schemas.card },
  { type: 'step', folder: ROADS, groupKey: 'profession', listKey: 'steps', schema: schemas.roadStep },
];

const listFiles = (contentFolder, { type, folder }) => {
  const root = path.join(contentFolder, folder);
  const names = fs.existsSync(root) ? fs.readdirSync(root, { recursive: true }) : [];
  return names
    .filter((name) => /\.ya?ml$/i.test(name) && !path.basename(name).startsWith('.'))
    .sort()
    .map((name) => {
      const named = name.replace(/\.ya?ml$/i, '').replaceAll(path.sep, '.');
      return { file: path.join(root, name), named, group: type === 'step' ? `${ROADS}.${named}` : named };
    });
};

/** Runs `read`, and notes an editor's mistake instead of stopping at it, so that one run shows them all. */
const collecting = (problems, read) => {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    problems.push(...error.message.split('\n'));
    return [];
  }
};

const readItems = ({ type, groupKey, listKey, schema }, { file, named, group }, groups, problems) => {
  const { data, locate, validate } = readYamlFile(file);
  const listed = validate(schemas.itemsFile(groupKey, listKey), data);
  if (listed[groupKey] !== named) {
    throw new ContentError(`${locate([groupKey])}: the ${groupKey} must be "${named}", as the file is named`);
  }
  if (!groups.includes(group))
    throw new ContentError(`${locate([groupKey])}: unknown ${groupKey} "${named}"`);

  return listed[listKey].flatMap((entry, index) =>
    collecting(problems, () => {
      const fields = validate(schema, entry, [listKey, index]);
      const where = (...keys) => locate([listKey, index, ...keys]);
      return { type, group, id: fields.id, subjectId: group.split('.')[0], fields, where };
    }),
  );
};

/** Reads the content folder: all of it, or only what `selectors` name. */
const loadContent = (folders, selectors = []) => {
  const subjects = readValidYaml(path.join(folders.content, 'subjects.yaml'), schemas.subjectsFile);
  const laws = readValidYaml(path.join(folders.content, 'laws.yaml'), schemas.lawsFile);
  const topics = new Map(subjects.flatMap((subject) => subject.topics.map((topic) => [topic.id, topic])));
  const groups = [...topics.keys(), ...PROFESSIONS.map((profession) => `${ROADS}.${profession}`)];

  const scope = scopeOf(selectors, { subjects, groups });

  const problems = [];
  const everyItem = SOURCES.flatMap((source) =>
    listFiles(folders.content, source)
      .filter(({ group }) => scope.reads(group))
      .flatMap((found) => collecting(problems, () => readItems(source, found, groups, problems))),
  ).filter(scope.holds);
  problems.push(...scope.missingFrom(everyItem).map((id) => `${id}: no readable item has this id`));

  const corpus = openCorpus(folders.statutes);
  const items = everyItem.filter((item) => !item.fields.withdrawn);
  return {
    subjects,
    topics,
    laws: new Map(laws.map((law) => [law.id, law])),
    everyItem,
    items,
    questions: items.filter(({ type }) => type === 'question'),
    isWhole: scope.isWhole,
    problems,
    corpus,
    records: openRecords(path.join(folders.content, 'verified'), corpus),
  };
};

/** For the commands that would give a wrong result if a file were left out. */
const loadSoundContent = (folders, selectors) => {
  const content = loadContent(folders, selectors);
  if (content.problems.length > 0) throw new ContentError(content.problems.join('\n'));
  return content;
};

module.exports = { loadContent, loadSoundContent };
