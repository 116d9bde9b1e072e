const { DateTime } = require('luxon');
const { stringify } = require('yaml');
const { OPTION_LETTERS } = require('../../src/constants/exam');
const { ContentError } = require('./ContentError');
const { citationKey, citationsOf, keyIndexOf } = require('./items');
const { loadContent, loadSoundContent } = require('./load');
const { answersFile, verdictsFile } = require('./schemas');
const { readYamlFile } = require('./yamlFile');

const UNREAD = { readBy: undefined, readOn: undefined };

const sheet = ({ folders, args, print }) => {
  const { questions, records } = loadSoundContent(folders, args);
  const unsolved = questions.filter((item) => !records.standing(item).isSolved);
  unsolved.forEach(({ id, fields }) => {
    const options = fields.options.map(({ text }, index) => `${OPTION_LETTERS[index]}) ${text}`);
    print([`## ${id}`, fields.stem, ...options, ''].join('\n'));
  });
  print(`${unsolved.length} questions to solve blind.`);
};

// A question is held back until someone has tried it blind, so that this list gives away no key.
const pending = ({ folders, args, print }) => {
  const { items, records } = loadSoundContent(folders, args);
  const unread = items
    .map((item) => ({ item, ...records.standing(item) }))
    .filter(
      ({ readBy, isSolved, solvedBy, missedBy }) => !readBy && (isSolved || solvedBy[0] || missedBy[0]),
    );
  unread.forEach(({ item, fault }) => {
    print(`## ${item.where()}${fault ? `\n# Last fault: ${fault}` : ''}`);
    print(stringify(item.fields, (_, value) => (value === false ? undefined : value), { lineWidth: 0 }));
  });
  print(`${unread.length} items to read through.`);
};

const BLIND_SOLVE = {
  schema: answersFile,
  listKey: 'answers',
  refusal: ({ item, standing, reader }) => {
    if (item.type !== 'question') return 'only questions are solved blind';
    return standing.missedBy.includes(reader) && `${reader} has already missed it; it takes a fresh reader`;
  },
  judge: ({ item, standing, reader, entry }) => {
    const fault =
      (entry.letter !== OPTION_LETTERS[keyIndexOf(item)] &&
        `the blind solve gave ${entry.letter} (${entry.basis})`) ||
      (entry.alsoDefensible && `the blind solve could also defend ${entry.alsoDefensible}`);
    return fault
      ? { ...UNREAD, fault, solvedBy: [], missedBy: [...standing.missedBy, reader] }
      : { solvedBy: [...new Set([...standing.solvedBy, reader])] };
  },
};

const READ_THROUGH = {
  schema: verdictsFile,
  listKey: 'verdicts',
  refusal: ({ item, standing, entry }) =>
    entry === 'pass' &&
    item.type === 'question' &&
    standing.solvedBy.length === 0 &&
    'it cannot pass before it has passed a blind solve',
  judge: ({ reader, entry }) =>
    entry === 'pass'
      ? { readBy: reader, readOn: DateTime.now().toISODate(), fault: undefined }
      : { ...UNREAD, fault: entry.fault },
};

/** Records a reader's file whole, or not at all. */
const recording =
  (step) =>
  ({ folders, args, print }) => {
    if (args.length !== 1) throw new ContentError(`Name one file of ${step.listKey}.`);
    const { data, locate, validate } = readYamlFile(args[0]);
    const { reader, [step.listKey]: entries } = validate(step.schema, data);
    const { items, records, corpus } = loadContent(folders);
    const itemWith = new Map(items.map((item) => [item.id, item]));

    const reviews = Object.entries(entries).map(([id, entry]) => {
      const item = itemWith.get(id);
      return { id, item, entry, reader, standing: item && records.standing(item) };
    });
    const refusalOf = (review) => {
      if (!review.item) return 'no readable item has this id';
      const absent = citationsOf(review.item).find((citation) => !corpus.article(citation));
      return absent ? `the statutes folder lacks ${citationKey(absent)}` : step.refusal(review);
    };
    const refusals = reviews
      .filter(refusalOf)
      .map((review) => `${locate([step.listKey, review.id])}: ${review.id}: ${refusalOf(review)}`);
    if (refusals.length > 0) throw new ContentError([...refusals, 'Nothing was recorded.'].join('\n'));

    const outcomes = reviews.map((review) => ({ ...review, changes: step.judge(review) }));
    outcomes.forEach(({ item, changes }) => records.update(item, changes));
    records.save();

    const faulted = outcomes.filter(({ changes }) => changes.fault);
    faulted.forEach(({ id, changes }) => print(`${id}: ${changes.fault}`));
    print(`${step.listKey} recorded: ${outcomes.length - faulted.length} agree, ${faulted.length} faulted.`);
  };

const STEPS = { sheet, answers: recording(BLIND_SOLVE), pending, verdicts: recording(READ_THROUGH) };

const review = ({ args: [step, ...args], ...context }) => {
  if (!Object.hasOwn(STEPS, step))
    throw new ContentError(`review takes one of: ${Object.keys(STEPS).join(', ')}`);
  return STEPS[step]({ ...context, args });
};

module.exports = { review };
