const { z } = require('zod/v3');
const { EXAM_QUESTIONS, OPTION_LETTERS, PROFESSIONS } = require('../../src/constants/exam');

// Editors differ in line ends, spaces and how they compose "ş"; none of that may change an item's hash.
const tidy = (value) =>
  value
    .normalize('NFC')
    .replace(/\s*[\r\n]\s*/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .trim();

const text = z.string().transform(tidy).pipe(z.string().min(1, 'must not be empty'));
const matching = (pattern, example) => text.pipe(z.string().regex(pattern, `must look like ${example}`));
const whole = (min, max) =>
  matching(/^\d+$/, 'a whole number').pipe(
    z.coerce
      .number()
      .min(min)
      .max(max ?? Infinity),
  );
const flag = matching(/^(true|false)$/i, 'true or false').transform((value) => /^true$/i.test(value));
const date = text.pipe(z.string().date('must be a date like 2027-01-31'));
const letter = text.transform((value) => value.toUpperCase()).pipe(z.enum(OPTION_LETTERS));
const lines = z.preprocess((value) => value || [], z.array(text));
const strict = (shape) => z.object(shape).strict();

/** Unlike a union, reports what is wrong with the shape that the editor meant. */
const chosenBy = (choose) =>
  z.unknown().transform((value, context) => {
    const result = choose(value).safeParse(value);
    result.error?.issues.forEach((issue) => context.addIssue({ ...issue, fatal: true }));
    return result.data;
  });

const basisWith = (statement) => {
  const law = strict({ law: text, article: text, paragraphs: z.array(whole(1)).optional(), text: statement });
  const doctrine = strict({ doctrine: text, locus: text, text: statement });
  return z.array(chosenBy((entry) => (entry?.doctrine === undefined ? law : doctrine))).min(1);
};

const itemFields = { contentVersion: whole(1).default('1'), withdrawn: text.optional() };

const option = strict({ text, why: text.optional(), correct: flag.default('false') }).refine(
  ({ why, correct }) => correct !== Boolean(why),
  'an option has either "correct: true" or a "why"',
);

const question = strict({
  id: matching(/^\d\d-\d{3,}$/, '08-014'),
  form: z.enum(['case', 'rule']),
  difficulty: whole(1, 5),
  professions: z.array(z.enum(PROFESSIONS)).default([]),
  stem: text,
  options: z
    .array(option)
    .length(OPTION_LETTERS.length)
    .refine(
      (all) => all.filter(({ correct }) => correct === true).length === 1,
      'exactly one must be correct',
    ),
  explanation: text,
  basis: basisWith(text),
  ...itemFields,
});

const period = strict({
  amount: whole(1),
  unit: z.enum(['hour', 'day', 'workday', 'week', 'month', 'year']),
  from: text,
});

const card = z.discriminatedUnion('kind', [
  strict({
    id: matching(/^\d\d-d\d{2,}$/, '09-d07'),
    kind: z.literal('deadline'),
    front: text,
    periods: z.array(period).min(1),
    note: text.optional(),
    basis: basisWith(text),
    ...itemFields,
  }),
  strict({
    id: matching(/^\d\d-q\d{2,}$/, '09-q03'),
    kind: z.literal('quick'),
    front: text,
    changed: date.optional(),
    before: text.optional(),
    conditions: lines,
    deadlines: lines,
    notes: lines,
    basis: basisWith(text.optional()),
    ...itemFields,
  }),
]);

const roadStep = strict({
  id: matching(/^[a-z]+-\d\d$/, 'judge-01'),
  title: text,
  text,
  basis: basisWith(text.optional()),
  ...itemFields,
});

const topic = strict({
  id: matching(/^[a-z-]+\.[a-z-]+$/, 'civil.wills'),
  name: text,
  examEligible: flag.default('true'),
});

const subjectsFile = z
  .array(
    strict({
      id: matching(/^[a-z-]+$/, 'civil'),
      name: strict({ tr: text, en: text }),
      aliases: lines,
      examWeight: whole(1),
      topics: z.array(topic).min(1),
    }),
  )
  .refine(
    (subjects) => subjects.reduce((sum, { examWeight }) => sum + examWeight, 0) === EXAM_QUESTIONS,
    `the exam weights must sum to ${EXAM_QUESTIONS}`,
  );

const lawsFile = z.array(
  strict({
    id: matching(/^[a-z0-9-]+$/, '6100'),
    name: text,
    short: text,
    url: matching(/^https:\/\//, 'https://…'),
    asOf: date,
    treaty: flag.default('false'),
    notices: z.record(text).default({}),
  }),
);

const recordsFile = z.record(
  strict({
    articles: z.record(text).default({}),
    amended: z.record(date).default({}),
    sheet: text.optional(),
    solvedBy: lines,
    missedBy: lines,
    item: text.optional(),
    readBy: text.optional(),
    readOn: date.optional(),
    fault: text.optional(),
  }),
);

const answersFile = strict({
  reader: text,
  answers: z.record(strict({ letter, basis: text, alsoDefensible: letter.optional() })),
});

const verdictsFile = strict({
  reader: text,
  verdicts: z.record(
    chosenBy((verdict) => (typeof verdict === 'string' ? z.literal('pass') : strict({ fault: text }))),
  ),
});

const itemsFile = (groupKey, listKey) => strict({ [groupKey]: text, [listKey]: z.array(z.unknown()) });

module.exports = {
  question,
  card,
  roadStep,
  itemsFile,
  subjectsFile,
  lawsFile,
  recordsFile,
  answersFile,
  verdictsFile,
};
