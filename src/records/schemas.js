import { z } from 'zod/v3';
import { DAILY_GOAL, LANGUAGES, TEXT_SCALES, THEMES } from '../constants/study';
import { DAY_MS } from '../domain/days';
import { count, day, field, flag, itemId, oneOf, option, row, text, time } from './fields';

// Released data depends on every order in this file and in sessionSchemas.js. docs/storage.md describes it.
export const FORMAT_VERSION = 2;

/** A kind of row as a format stored it, or null for an unknown format. A kind lists its `earlier` shapes. */
export const inFormat = (kind, version) =>
  Number.isInteger(version) && version >= 1 && version <= FORMAT_VERSION
    ? (kind.earlier?.[version] ?? kind)
    : null;

export const mode = oneOf(['practice', 'exam', 'mistakes', 'favourites', 'difficult', 'daily', 'plan']);

const answerFields = {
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
};

// Answers are most of what is stored, and a time counted from its own day is half as long.
const answerInItsDay = row({
  ...answerFields,
  answeredAt: field(z.number().int().safe(), time.pack, time.unpack),
});

export const answer = {
  schema: answerInItsDay.schema,
  pack: (given) => answerInItsDay.pack({ ...given, answeredAt: given.answeredAt - given.day * DAY_MS }),
  unpack: (values) => {
    const given = answerInItsDay.unpack(values);
    given.answeredAt += given.day * DAY_MS;
    return given;
  },
  holds: ({ answeredAt }) => answeredAt >= 0,
  earlier: { 1: row(answerFields) },
};

export const review = row({ cardId: itemId, knewIt: flag, reviewedAt: time, day });

export const favourite = row({ id: itemId, createdAt: time });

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
  releasedSubjects: z.array(text.schema),
};

/** One `[name, value]` row a setting, so that a bad one costs none of the others. */
export const setting = field(
  z
    .tuple([z.enum(Object.keys(SETTINGS)), z.unknown()])
    .refine(([name, value]) => SETTINGS[name].safeParse(value).success),
);

export const generation = count;

export const stamp = row({ chunk: count, rows: count });
