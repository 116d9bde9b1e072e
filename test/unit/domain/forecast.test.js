import * as fc from 'fast-check';
import { forecastTrial } from '../../../scripts/bench/forecastTrial';
import { DAY_MS } from '../../../src/domain/days';
import { forecastOf, outlookOf } from '../../../src/domain/forecast';
import { topicGains } from '../../../src/domain/gains';
import { idsOf, sumOf } from '../../../src/domain/lists';
import { answersTo, bank, mocksWorth, studyAfter, TODAY } from '../../support/study';

const forecastAfter = (...lists) => forecastOf(studyAfter(lists));
const gainsAfter = (...lists) => topicGains(studyAfter(lists));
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

  test('counts a mock’s blanks as misses, unless the mock was given up', () => {
    const afterMockWith = (isBlank) => {
      const answers = mocksWorth(1).map((_, index) => (isBlank(index) ? null : 0));
      const given = mocksWorth(1).filter((_, index) => !isBlank(index));
      const exams = [
        { questionIds: idsOf(mocksWorth(1)), answers, blank: 120 - given.length, finishedAt: TODAY * DAY_MS },
      ];
      const others = given.length < 60 ? mocksWorth(1, 1) : [];
      return forecastOf(studyAfter([answersTo([...given, ...others], true)], { exams })).expected;
    };
    expect(Math.abs(afterMockWith((index) => index % 3 === 0) - 80)).toBeLessThan(4);
    expect(afterMockWith((index) => index > 5)).toBeGreaterThan(110);
  });

  test('grows less sure with time away, and hardly moves', () => {
    const [now, later] = [0, 400].map((daysAgo) =>
      forecastAfter(answersTo(mocksWorth(3), (index) => index % 3 === 0, { daysAgo })),
    );
    expect(Math.abs(later.expected - now.expected)).toBeLessThan(6);
    expect(later.high - later.low).toBeGreaterThan(1.5 * (now.high - now.low));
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
