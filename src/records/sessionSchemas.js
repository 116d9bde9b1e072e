import { z } from 'zod/v3';
import { PROFESSIONS } from '../constants/exam';
import { MODES } from '../domain/modes';
import { isOpen, NO_MARKS } from '../domain/session';
import {
  choices,
  count,
  counts,
  day,
  field,
  flag,
  nullable,
  oneOf,
  option,
  questionIds,
  row,
  text,
  time,
} from './fields';
import { mode } from './schemas';

/** A row of an earlier format, whose records have null for the fields that were `added` after it. */
const rowBefore = (added, fields) => {
  const { schema, pack, unpack } = row(fields);
  const nulls = Object.fromEntries(Object.keys(added).map((name) => [name, null]));
  return field(schema, pack, (values) => ({ ...unpack(values), ...nulls }));
};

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

const listsAgree = (stored) =>
  [stored.keys, stored.answers, stored.seconds, stored.firstChoices].every(
    (list) => !list || list.length === stored.questionIds.length,
  );

const resultFields = {
  ...sessionFields,
  finishedAt: time,
  flagged: counts,
  guessed: counts,
  usedSec: nullable(count),
  correct: count,
  wrong: count,
  blank: count,
};

const mockDetails = { newCount: nullable(count), seconds: nullable(counts), firstChoices: nullable(choices) };

export const result = {
  ...row({ ...resultFields, ...mockDetails }),
  holds: listsAgree,
  earlier: { 1: { ...rowBefore(mockDetails, resultFields), holds: listsAgree } },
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

const openFields = {
  ...sessionFields,
  currentIndex: count,
  durationSec: nullable(count),
  remainingSec: nullable(count),
  withdrawn: nullable(questionIds),
  guessed: counts,
  marks: field(z.array(marks.schema)),
};

// A revealed answer's marks are in the log already. Leaving them out keeps a long session's writes small.
const storedMarks = (open) =>
  MODES[open.mode].reveals
    ? []
    : open.marks.flatMap((own, index) => (own === NO_MARKS ? [] : [marks.pack({ ...own, index })]));

const canBeLogged = ({ firstChoice, answeredAt, day: answeredOn }) =>
  ![firstChoice, answeredAt, answeredOn].includes(null);

const sessionStoredAs = (openSession) => ({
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
});

const { newCount } = mockDetails;

export const session = {
  ...sessionStoredAs(row({ ...openFields, newCount })),
  earlier: { 1: sessionStoredAs(rowBefore({ newCount }, openFields)) },
};
