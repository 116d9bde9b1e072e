import * as fc from 'fast-check';
import { seededRandom } from '../../../dev/seededRandom';
import { idsOf } from '../../../src/domain/lists';
import { composeExam, difficultIn, questionOfTheDay } from '../../../src/domain/picking';
import { NO_PROGRESS } from '../../../src/domain/progress';
import { projectedScore, shortfall } from '../../../src/domain/scoring';
import { closeSession, createSession, resultOf, withAnswer } from '../../../src/domain/session';
import { bank } from '../../support/study';

const SEEDED = { seed: 84, numRuns: 60 };

const seenInOrder = (ids) => ({
  ...NO_PROGRESS,
  questions: Object.fromEntries(ids.map((id, index) => [id, { lastSeenAt: index + 1 }])),
});
const compose = (progress, seed) =>
  composeExam(bank.subjects, { progress, exams: [], random: seededRandom(seed) });

describe('composition', () => {
  test('whatever was seen: the weights, booklet order, no repeat, and the least recently seen', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(idsOf(bank.questions), { minLength: 600 }), fc.nat(), (seen, seed) => {
        const exam = compose(seenInOrder(seen), seed);
        expect(exam.map(({ subjectId }) => subjectId)).toEqual(
          bank.subjects.flatMap(({ id, examWeight }) => Array(examWeight).fill(id)),
        );
        expect(new Set(exam).size).toBe(120);
        expect(exam.filter(({ topicId }) => !bank.topic(topicId).examEligible)).toEqual([]);
        bank.subjects.forEach(({ questions }) => {
          const ranks = (isDrawn) =>
            questions
              .filter((question) => exam.includes(question) === isDrawn)
              .map(({ id }) => seen.indexOf(id));
          expect(Math.max(...ranks(true))).toBeLessThanOrEqual(Math.min(...ranks(false)));
        });
      }),
      SEEDED,
    );
  });

  test('the draw is random', () => {
    expect(compose(NO_PROGRESS, 1)).not.toEqual(compose(NO_PROGRESS, 2));
  });
});

describe('scoring', () => {
  test('the score is the number of final answers that are right; wrong and blank ones cost nothing', () => {
    const questions = compose(NO_PROGRESS, 1);
    const taps = fc.array(fc.tuple(fc.nat(119), fc.option(fc.nat(4))), { maxLength: 400, size: 'max' });
    fc.assert(
      fc.property(taps, (given) => {
        const session = given.reduce(
          (open, [index, choice]) => withAnswer(open, index, choice, { answeredAt: 1, day: 1 }),
          createSession({ id: 'id', mode: 'exam', scope: {}, questions, progress: NO_PROGRESS, now: 0 }),
        );
        const final = [...new Map(given)].filter(([, choice]) => choice !== null);
        const correct = final.filter(([index, choice]) => questions[index].correctIndex === choice).length;
        expect(resultOf(closeSession(session, 'finished', 1, bank.has))).toMatchObject({
          correct,
          wrong: final.length - correct,
          blank: 120 - final.length,
        });
      }),
      SEEDED,
    );
  });

  test('84 passes', () => {
    expect([0, 83, 84, 120].map(shortfall)).toEqual([84, 1, 0, 0]);
  });

  test('a rate is shown as reaching 84 exactly when it is at least 70%', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 900 }), (total) => {
        const least = Math.ceil((total * 7) / 10);
        expect(projectedScore(least, total)).toBeGreaterThanOrEqual(84);
        expect(projectedScore(least - 1, total)).toBeLessThan(84);
      }),
      SEEDED,
    );
  });
});

test('Difficult ranks by difficulty, then by wrong answers, and stops at 30', () => {
  const graded = (id, difficulty) => ({ id, difficulty });
  const mistakes = {
    onceWrong: { wrongCount: 1 },
    twiceWrong: { wrongCount: 2 },
    hardAndWrong: { wrongCount: 1 },
  };
  const questions = [
    graded('onceWrong', 3),
    graded('twiceWrong', 1),
    graded('hard', 4),
    graded('hardAndWrong', 4),
    graded('hardest', 5),
  ];
  expect(idsOf(difficultIn({ questions }, { mistakes }))).toEqual([
    'hardest',
    'hardAndWrong',
    'hard',
    'twiceWrong',
  ]);
  expect(difficultIn({ questions: Array(40).fill(graded('hard', 4)) }, { mistakes })).toHaveLength(30);
});

test('the question of the day does not repeat until every question has had its day', () => {
  const days = bank.examQuestions.map((_, offset) => questionOfTheDay(bank.examQuestions, 20_826 + offset));
  expect(new Set(days).size).toBe(bank.examQuestions.length);
});
