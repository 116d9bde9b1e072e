import { count, day, field, flag, isCount, itemId, option, row, time } from './fields';

// Launch reads thousands of these, so each gets one quick check: an id, then counts. They never come from a file.
const summaryRow = (fields) => {
  const { length } = Object.keys(fields);
  const isSound = (values) =>
    Array.isArray(values) &&
    values.length === length &&
    values.every((value, index) => index === 0 || isCount(value));
  return { ...row(fields), isSound };
};

const memory = { stability: count, difficulty: count, reviewedDay: day, interval: count };

export const answerSummary = {
  questions: summaryRow({
    id: itemId,
    attempts: count,
    correct: count,
    lastSeenAt: time,
    lastChoice: option,
    firstDay: day,
    firstRight: flag,
    retestDay: day,
    retestRight: flag,
    ...memory,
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
  cards: summaryRow({ id: itemId, knownCount: count, lastSeenAt: time, due: flag, ...memory }),
};
