import { z } from 'zod/v3';
import { PROFESSIONS } from '../constants/exam';
import { DAILY_GOAL, LANGUAGES, TEXT_SCALES, THEMES } from '../constants/study';
import { MODES } from '../domain/modes';
import { isOpen, NO_MARKS } from '../domain/session';
import {
  choices,
  count,
  day,
  field,
  flag,
  indexes,
  itemId,
  nullable,
  oneOf,
  option,
  questionIds,
  row,
  text,
  time,
} from './fields';

// Released data depends on every order in this file. docs/data-formats.md describes it.
export const FORMAT_VERSION = 1;

const mode = oneOf(['practice', 'exam', 'mistakes', 'favourites', 'difficult', 'daily']);

export const answer = row({
  questionId: itemId,
  chosenIndex: option,
  isCorrect: flag,
  answeredAt: time,
  day,
  seconds: count,
  mode,
  firstChoice: option,
  guessed: flag,
  sessionRef: text,
});

export const review = row({ cardId: itemId, knewIt: flag, reviewedAt: time, day });

export const favourite = row({ id: itemId, createdAt: time });

const sessionFields = {
  id: text,
  mode,
  state: oneOf(['active', 'paused', 'finished', 'abandoned']),
  subjectId: nullable(text),
  topicId: nullable(text),
  profession: nullable(oneOf(PROFESSIONS)),
  startedAt: time,
  finishedAt: nullable(time),
  questionIds,
  keys: choices,
  answers: choices,
};

const listsAgree = (session) =>
  session.keys.length === session.questionIds.length && session.answers.length === session.questionIds.length;

export const result = {
  ...row({
    ...sessionFields,
    finishedAt: time,
    flagged: indexes,
    guessed: indexes,
    usedSec: nullable(count),
    correct: count,
    wrong: count,
    blank: count,
  }),
  holds: listsAgree,
};

const marks = row({
  index: count,
  firstChoice: nullable(option),
  answeredAt: nullable(time),
  day: nullable(day),
  seconds: count,
  struck: count,
  flagged: flag,
});

const openSession = row({
  ...sessionFields,
  currentIndex: count,
  durationSec: nullable(count),
  remainingSec: nullable(count),
  withdrawn: nullable(questionIds),
  guessed: indexes,
  marks: field(z.array(marks.schema)),
});

// A revealed answer's marks are in the log already. Leaving them out keeps a long session's writes small.
const storedMarks = (open) =>
  MODES[open.mode].reveals
    ? []
    : open.marks.flatMap((own, index) => (own === NO_MARKS ? [] : [marks.pack({ ...own, index })]));

const canBeLogged = ({ firstChoice, answeredAt, day: answeredOn }) =>
  ![firstChoice, answeredAt, answeredOn].includes(null);

export const session = {
  schema: openSession.schema,
  pack: (open) =>
    openSession.pack({
      ...open,
      guessed: open.marks.flatMap(({ guessed }, index) => (guessed ? index : [])),
      marks: storedMarks(open),
    }),
  unpack: (values) => {
    const { guessed, ...open } = openSession.unpack(values);
    const all = open.questionIds.map(() => NO_MARKS);
    const mark = ({ index, ...changes }) => {
      if (index < all.length) all[index] = { ...all[index], ...changes };
    };
    open.marks.map(marks.unpack).forEach(mark);
    guessed.forEach((index) => mark({ index, guessed: true }));
    return { ...open, marks: all };
  },
  holds: (open) =>
    listsAgree(open) &&
    open.currentIndex < open.questionIds.length &&
    (isOpen(open) || (open.finishedAt !== null && open.withdrawn !== null)) &&
    (MODES[open.mode].reveals ||
      open.answers.every((given, index) => given === null || canBeLogged(open.marks[index]))),
};

const SETTINGS = {
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGES).nullable(),
  textScale: z.number().refine((scale) => TEXT_SCALES.includes(scale)),
  haptics: z.boolean(),
  examDate: z.string().date().nullable(),
  dailyGoal: z.number().int().min(DAILY_GOAL.min).max(DAILY_GOAL.max),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  reminderOn: z.boolean(),
  reminderAsked: z.boolean(),
  onboarded: z.boolean(),
};

/** One `[name, value]` row a setting, so that a bad one costs none of the others. */
export const setting = field(
  z
    .tuple([z.enum(Object.keys(SETTINGS)), z.unknown()])
    .refine(([name, value]) => SETTINGS[name].safeParse(value).success),
);

export const generation = count;

export const stamp = row({ chunk: count, rows: count });

// Launch reads thousands of these, so each gets one quick check: an id, then counts. They never come from a file.
const summaryRow = (fields) => {
  const { length } = Object.keys(fields);
  const isSound = (values) =>
    Array.isArray(values) &&
    values.length === length &&
    values.every((value, index) => index === 0 || (Number.isInteger(value) && value >= 0));
  return { ...row(fields), schema: z.custom(isSound) };
};

export const answerSummary = {
  questions: summaryRow({
    id: itemId,
    attempts: count,
    correct: count,
    lastSeenAt: time,
    lastGradedDay: day,
    lastChoice: option,
  }),
  mistakes: summaryRow({
    id: itemId,
    wrongCount: count,
    lastWrongAt: time,
    rightInARow: count,
    resolved: flag,
  }),
  days: summaryRow({ id: field(day.schema, Number, String), answered: count, correct: count }),
};

export const reviewSummary = {
  cards: summaryRow({ id: itemId, knownCount: count, lastSeenAt: time, due: flag }),
};
