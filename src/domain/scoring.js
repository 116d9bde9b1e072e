import { EXAM_QUESTIONS, PASS_MARK, SECONDS_PER_QUESTION } from '../constants/exam';
import { DAY_MS } from './days';
import { groupBy } from './lists';

const ON_PACE_WITHIN_MINUTES = 2;

export const PASSING_ACCURACY = PASS_MARK / EXAM_QUESTIONS;

export const outcomeOf = (answer, key) => {
  if (answer === null) return 'blank';
  return answer === key ? 'correct' : 'wrong';
};

/** The outcome of one question of a session or a result. */
export const outcomeAt = ({ answers, keys }, index) => outcomeOf(answers[index], keys[index]);

export const tally = (result, indexes) => {
  const counts = { correct: 0, wrong: 0, blank: 0 };
  indexes.forEach((index) => {
    counts[outcomeAt(result, index)] += 1;
  });
  return counts;
};

/** How many more correct answers a score needs to pass; 0 if it passes. */
export const shortfall = (score) => Math.max(0, PASS_MARK - score);

// Rounded down, so that a rate under the pass mark is never shown as reaching it.
export const projectedScore = (correct, total) =>
  total > 0 ? Math.floor((correct * EXAM_QUESTIONS) / total) : 0;

/** The questions that a test's rate is taken over: a skipped one counts, and one never reached does not. */
export const reachedCount = ({ answers }) => answers.findLastIndex((answer) => answer !== null) + 1;

export const subjectBreakdown = (result, subjectOf) =>
  [...groupBy([...result.questionIds.keys()], (index) => subjectOf(result.questionIds[index]))]
    .filter(([subject]) => subject)
    .map(([subject, indexes]) => ({ subject, indexes, total: indexes.length, ...tally(result, indexes) }))
    .sort((a, b) => a.subject.order - b.subject.order);

/** The day on which each question was first left blank in some results. Blanks are not in the answer log. */
export const blankDaysIn = (results) => {
  const days = new Map();
  results.forEach(({ questionIds, answers, finishedAt }) => {
    for (let index = answers.indexOf(null); index >= 0; index = answers.indexOf(null, index + 1)) {
      if (!days.has(questionIds[index])) days.set(questionIds[index], Math.floor(finishedAt / DAY_MS));
    }
  });
  return days;
};

/** Whole minutes ahead of an even pace (behind, if negative), or 0 when it is too close to mention. */
export const paceMinutes = (answered, elapsedSec) => {
  const minutes = Math.trunc((answered * SECONDS_PER_QUESTION - elapsedSec) / 60);
  return Math.abs(minutes) < ON_PACE_WITHIN_MINUTES ? 0 : minutes;
};

const hasOutcome = (outcome) => (result, index) => outcomeAt(result, index) === outcome;

export const REVIEW_FILTERS = {
  all: () => true,
  wrong: hasOutcome('wrong'),
  blank: hasOutcome('blank'),
  flagged: (result, index) => result.flagged.includes(index),
  guessed: (result, index) => result.guessed.includes(index),
};
