import * as fc from 'fast-check';
import { forecastTrial } from '../../../scripts/bench/forecastTrial';
import { forecastOf, outlookOf } from '../../../src/domain/forecast';
import { topicGains } from '../../../src/domain/gains';
import { sumOf } from '../../../src/domain/lists';
import { answersTo, bank, mocksWorth, studyAfter, TODAY } from '../../support/study';

const forecastAfter = (...lists) => forecastOf(bank.subjects, studyAfter(lists).progress, TODAY);
const gainsAfter = (...lists) => topicGains(bank.subjects, studyAfter(lists).progress, TODAY);
const half = (index) => index % 2 === 0;

describe('the forecast', () => {
  test('needs 60 first attempts, and neither repeats nor profession topics count', () => {
    const first = answersTo(bank.examQuestions.slice(0, 59), true);
    const professional = bank.questions.filter(({ topicId }) => !bank.topic(topicId).examEligible);
    expect(forecastAfter()).toEqual({ needed: 60 });
    expect(forecastAfter(first, first, answersTo(professional, true))).toEqual({ needed: 1 });
    expect(forecastAfter(answersTo(bank.examQuestions.slice(0, 60), true)).expected).toBeGreaterThan(100);
  });

  test('ignores a question solved again within 30 days, and counts one solved after them', () => {
    const withRetestAfter = (gap) => [
      answersTo(mocksWorth(2), half, { daysAgo: gap }),
      answersTo(mocksWorth(2), true),
    ];
    const [early, again] = withRetestAfter(29);
    expect(forecastAfter(early, again)).toEqual(forecastAfter(early));
    expect(forecastAfter(...withRetestAfter(30)).expected).toBeGreaterThan(90);
  });

  test('counts recent answers more', () => {
    const after = (improves) =>
      forecastAfter(
        answersTo(mocksWorth(1), !improves, { daysAgo: 45 }),
        answersTo(mocksWorth(1, 1), improves),
      );
    expect(after(true).expected - after(false).expected).toBeGreaterThan(30);
  });

  test('weights subjects as the exam does, not as they were practised', () => {
    const everyFavourite = answersTo(bank.subject('civil').questions.slice(45), true);
    const even = answersTo(mocksWorth(3), half);
    expect(forecastAfter(even, everyFavourite).expected - forecastAfter(even).expected).toBeLessThan(8);
  });

  test('stays within 0 and 120, inside its own range, whatever was answered and however long ago', () => {
    const histories = fc.tuple(
      fc.subarray(bank.examQuestions, { minLength: 60 }),
      fc.nat(10),
      fc.integer({ min: -9, max: 9000 }),
    );
    fc.assert(
      fc.property(histories, ([questions, tenths, daysAgo]) => {
        const { low, expected, high } = forecastAfter(
          answersTo(questions, (index) => index % 10 < tenths, { daysAgo }),
        );
        expect(low >= 0 && low <= expected && expected <= high && high <= 120).toBe(true);
      }),
      { seed: 84, numRuns: 60 },
    );
  });

  test('is near the truth for simulated candidates, where plain accuracy is not', () => {
    const { error, plainError, coverage } = forecastTrial(bank, {
      candidates: 300,
      seed: 7,
      firstAttempts: 300,
      leaning: 1,
    });
    expect(error).toBeLessThan(Math.min(4.5, plainError / 2));
    expect(Math.abs(coverage - 0.8)).toBeLessThan(0.08);
  });

  test.each([
    [83, 80, 'below'],
    [84, 83, 'borderline'],
    [88, 84, 'above'],
  ])('%i, with a range from %i, is %s', (expected, low, outlook) => {
    expect(outlookOf({ expected, low })).toBe(outlook);
  });
});

describe('points to gain', () => {
  const wills = bank.topic('civil.wills');
  const gainOfWills = (...lists) => gainsAfter(...lists).find(({ topic }) => topic === wills).gain;

  test('put a failed topic first, and shrink as its mistakes are mended', () => {
    const others = answersTo(
      bank.examQuestions.filter(({ topicId }) => topicId !== wills.id),
      true,
    );
    const failed = answersTo(wills.questions, false);
    expect(gainsAfter(others, failed)[0].topic).toBe(wills);
    expect(gainOfWills(others, failed, answersTo(wills.questions, true))).toBeLessThan(
      0.6 * gainOfWills(others, failed),
    );
  });

  test('add up to about what the forecast lacks, over exam topics alone', () => {
    const answers = answersTo(
      bank.examQuestions.filter((_, index) => index % 3 === 0),
      (index) => index % 3 > 0,
    );
    const gains = gainsAfter(answers);
    expect(Math.abs(sumOf(gains, ({ gain }) => gain) + forecastAfter(answers).expected - 120)).toBeLessThan(
      2,
    );
    expect(gains.filter(({ topic }) => !topic.examEligible)).toEqual([]);
  });
});
