import { createBank } from '../../src/bank/createBank';
import * as content from '../../src/bank/generated/content';
import { foldAnswers, NO_PROGRESS } from '../../src/domain/progress';

export const bank = createBank(content);

export const TODAY = 20_826;

/** Log rows for `questions`. `isRight` is a value, or a function of the question's place. */
export const answersTo = (questions, isRight, { daysAgo = 0, ...more } = {}) =>
  questions.map(({ id, correctIndex }, index) => {
    const isCorrect = typeof isRight === 'function' ? isRight(index) : isRight;
    const day = TODAY - daysAgo;
    const chosenIndex = (correctIndex + Number(!isCorrect)) % 5;
    return { questionId: id, isCorrect, chosenIndex, day, answeredAt: day, mode: 'practice', ...more };
  });

/** A study context after the given lists of answers. */
export const studyAfter = (answerLists, changes) => ({
  bank,
  progress: foldAnswers(NO_PROGRESS, answerLists.flat()),
  cards: {},
  exams: [],
  today: TODAY,
  dailyGoal: 30,
  releasedSubjects: [],
  ...changes,
});

/** The same `mocks` mocks' worth of questions every time, after skipping as many as `skipped`. */
export const mocksWorth = (mocks, skipped = 0) =>
  bank.subjects.flatMap(({ questions, examWeight }) =>
    questions.slice(skipped * examWeight, (skipped + mocks) * examWeight),
  );
