const { TURKISH_UNITS } = require('../../src/constants/study');
const { keyIndexOf } = require('./items');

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

/** A question, card or road step as the app reads it. */
const builtItem = (item, content) => BUILDERS[item.type](item, content);

module.exports = { builtItem };
