import { EXAM_QUESTIONS, PASS_MARK } from '../constants/exam';
import { FORECAST_ATTEMPTS } from '../constants/study';
import { subjectChances } from './ability';
import { sumOf } from './lists';
import { standingOn } from './progress';

// 80% of a normal distribution lies within this many standard errors.
const RANGE_WIDTH = 1.2816;

const asScore = (value) => Math.min(EXAM_QUESTIONS, Math.max(0, Math.round(value)));

export const attemptsNeeded = ({ bank, progress }) =>
  Math.max(0, FORECAST_ATTEMPTS - standingOn(bank.examQuestions, progress).solved);

/**
 * The mean score to expect in this app's mocks, `{ expected, low, high }` with an 80% range for that mean;
 * or `{ needed }`, the first attempts that are still lacking.
 */
export const forecastOf = (study) => {
  const { subjects } = study.bank;
  const needed = attemptsNeeded(study);
  if (needed > 0) return { needed };

  const chances = subjectChances(study);
  const weighted = (figure) => subjects.map(({ examWeight }, index) => examWeight * chances[index][figure]);
  const total = (figure) => sumOf(weighted(figure), Number);
  const mean = total('chance');
  const margin =
    RANGE_WIDTH * Math.hypot(...weighted('ownError'), total('generalError'), total('leaningError'));
  return { expected: asScore(mean), low: asScore(mean - margin), high: asScore(mean + margin) };
};

/** Where a forecast lies against the pass mark: `below`, `borderline` (at it, but not safely) or `above`. */
export const outlookOf = ({ expected, low }) => {
  if (expected < PASS_MARK) return 'below';
  return low < PASS_MARK ? 'borderline' : 'above';
};
