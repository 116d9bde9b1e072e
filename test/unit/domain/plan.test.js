import * as fc from 'fast-check';
import { cardStatus, foldReviews, NO_CARD_PROGRESS } from '../../../src/domain/cards';
import { dueDay } from '../../../src/domain/due';
import { todaysPlan } from '../../../src/domain/plan';
import { answersTo, bank, mocksWorth, studyAfter, TODAY } from '../../support/study';

const planAfter = (lists, changes) => todaysPlan(studyAfter(lists, changes));
const countsOf = ({ parts }) => Object.values(parts).map(({ length }) => length);
const [question] = bank.examQuestions;
const knownAfter = (...lists) => studyAfter(lists).progress.questions[question.id];

describe('reviews', () => {
  test('a guess returns exactly like a wrong answer, and is no mistake', () => {
    const { progress } = studyAfter([answersTo([question], true, { guessed: true })]);
    const { stability, difficulty, interval } = knownAfter(answersTo([question], false));
    expect(progress.questions[question.id]).toMatchObject({ stability, difficulty, interval, correct: 1 });
    expect([interval, progress.mistakes]).toEqual([1, {}]);
  });

  test('intervals grow with each recall, and are over a month for a question known at first sight', () => {
    const history = [false, true, true].map((isRight, index) =>
      answersTo([question], isRight, { daysAgo: [9, 8, 0][index] }),
    );
    expect([1, 2, 3].map((count) => knownAfter(...history.slice(0, count)).interval)).toEqual([1, 8, 48]);
    expect(knownAfter(answersTo([question], true)).interval).toBe(34);
  });

  test('an answer given under a clock set years ahead does not hold up the next one', () => {
    expect(
      dueDay(knownAfter(answersTo([question], true, { daysAgo: -900 }), answersTo([question], false)), {}),
    ).toBe(TODAY + 1);
  });

  test('what would be due after the exam is spread over its last two weeks', () => {
    const examDay = TODAY + 30;
    const days = Array.from({ length: 50 }, (_, daysAgo) =>
      dueDay({ reviewedDay: TODAY - daysAgo, interval: 200 }, { today: TODAY, examDay }),
    );
    expect([new Set(days).size, Math.min(...days), Math.max(...days)]).toEqual([
      14,
      examDay - 14,
      examDay - 1,
    ]);
  });

  test('nothing is due after a coming exam, and a past one changes nothing', () => {
    const reviews = fc.array(fc.tuple(fc.boolean(), fc.integer({ min: 1, max: 400 })), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(reviews, fc.nat(200), (history, daysToExam) => {
        const known = knownAfter(
          ...history.map(([isRight, daysAgo]) => answersTo([question], isRight, { daysAgo })),
        );
        const dueWith = (examDay) => dueDay(known, { today: TODAY, examDay });
        expect(dueWith(TODAY + daysToExam)).toBeLessThanOrEqual(TODAY + daysToExam);
        expect(dueWith(TODAY + daysToExam)).toBeGreaterThan(known.reviewedDay);
        expect(dueWith(TODAY - 1)).toBe(dueWith(undefined));
      }),
      { seed: 84 },
    );
  });
});

describe('today’s plan', () => {
  test('on the first day is the goal’s worth of new ground, from as many topics', () => {
    const plan = planAfter([]);
    expect(countsOf(plan)).toEqual([0, 0, 30, 0]);
    expect(new Set(plan.parts.fresh.map(({ topicId }) => topicId)).size).toBe(30);
  });

  test('has due questions, then weak topics, then new ground', () => {
    const failed = bank.topic('civil.wills').questions.slice(0, 3);
    const { parts } = planAfter([answersTo(failed, false, { daysAgo: 1 })]);
    expect(Object.keys(parts)).toEqual(['due', 'weak', 'fresh', 'refresher']);
    expect(parts.due).toEqual(failed);
    expect(parts.weak.map(({ topicId }) => topicId)).toEqual(Array(3).fill('civil.wills'));
    expect(parts.fresh).toHaveLength(24);
  });

  test('spreads a week’s backlog over the next days, beside new work', () => {
    const history = [answersTo(mocksWorth(1).slice(0, 50), false, { daysAgo: 8 })];
    const days = [0, 1, 2, 3].map((offset) => {
      const { parts, waiting } = planAfter(history, { today: TODAY + offset });
      history.push(answersTo(Object.values(parts).flat(), true, { daysAgo: -offset }));
      return { due: parts.due.length, fresh: parts.fresh.length, waiting };
    });
    expect(days.filter(({ due, fresh }) => due > 15 || fresh < 8)).toEqual([]);
    expect([days[0].waiting, days.at(-1).waiting]).toEqual([35, 0]);
  });

  test('always fills what is left of the goal, with no question twice', () => {
    const histories = fc.tuple(
      fc.subarray(bank.examQuestions),
      fc.integer({ min: 1, max: 60 }),
      fc.nat(220),
      fc.integer({ min: 10, max: 200 }),
    );
    fc.assert(
      fc.property(histories, ([seen, daysAgo, doneToday, dailyGoal]) => {
        const earlier = answersTo(seen, (index) => index % 9 > 0, { daysAgo });
        const { parts } = planAfter([earlier, answersTo(bank.examQuestions.slice(0, doneToday), true)], {
          dailyGoal,
        });
        const all = Object.values(parts).flat();
        expect([all.length, new Set(all).size]).toEqual(Array(2).fill(Math.max(0, dailyGoal - doneToday)));
      }),
      { seed: 84, numRuns: 40 },
    );
  });

  test('ends with due cards, half as many a day as the goal', () => {
    const reviewed = (cards, day) =>
      cards.map(({ id }) => ({ cardId: id, knewIt: true, reviewedAt: day, day }));
    const weekAgo = foldReviews(NO_CARD_PROGRESS, reviewed(bank.cards.slice(0, 40), TODAY - 7));
    const { cards } = planAfter([], weekAgo);
    const now = foldReviews(weekAgo, reviewed(cards, TODAY));
    expect([cards.length, planAfter([], now).cards.length]).toEqual([15, 0]);
    expect(planAfter([], { ...now, today: TODAY + 1 }).cards).toHaveLength(15);
    expect([weekAgo, now].map((known) => cardStatus(cards[0], { ...known, today: TODAY }))).toEqual([
      'due',
      'known',
    ]);
  });
});
