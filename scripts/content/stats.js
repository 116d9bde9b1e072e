const { HARD_DIFFICULTY, OPTION_LETTERS, PROFESSIONS } = require('../../src/constants/exam');
const { formatTable } = require('../formatTable');
const { loadContent, loadSoundContent } = require('./load');
const { percent, sharesOf } = require('./shares');
const { topicUsage } = require('./topicUsage');

const COUNTS = {
  questions: ({ type }) => type === 'question',
  cases: ({ fields }) => fields.form === 'case',
  hard: ({ fields }) => fields.difficulty >= HARD_DIFFICULTY,
  deadline: ({ fields }) => fields.kind === 'deadline',
  quick: ({ fields }) => fields.kind === 'quick',
  steps: ({ type }) => type === 'step',
};

const stats = ({ folders, args, print }) => {
  const { items, subjects, topics, records } = loadSoundContent(folders, args);
  const verified = new Set(items.filter((item) => records.standing(item).isVerified));

  const rowOf = (name, holds) => {
    const some = items.filter(holds);
    if (some.length === 0) return [];
    const { letters, longestKey } = sharesOf(some.filter(COUNTS.questions));
    const counts = Object.values(COUNTS).map((counted) => some.filter(counted).length);
    const passed = `${some.filter((item) => verified.has(item)).length}/${some.length}`;
    return [[name, ...counts, passed, percent(longestKey), letters.map(percent).join(' ')]];
  };

  print(
    formatTable([
      ['', ...Object.keys(COUNTS), 'verified', 'longest', `keys ${OPTION_LETTERS.join(' ')}`],
      ...subjects.flatMap(({ id }) => rowOf(id, (item) => item.subjectId === id)),
      ...rowOf('TOTAL', () => true),
      ...PROFESSIONS.flatMap((id) =>
        rowOf(
          `track: ${id}`,
          ({ fields, group }) => fields.professions?.includes(id) || group === `roads.${id}`,
        ),
      ),
    ]),
  );

  const namedTopics = args.filter((selector) => topics.has(selector));
  const wholeBank = namedTopics.length > 0 && loadContent(folders);
  namedTopics.forEach((topicId) => print(topicUsage(topicId, wholeBank)));
};

module.exports = { stats };
