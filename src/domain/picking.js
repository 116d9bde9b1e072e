import { HARD_DIFFICULTY } from '../constants/exam';
import { shuffled, sortBy } from './lists';
import { practiceDealer } from './reserve';
import { blankDaysIn } from './scoring';

const DIFFICULT_PER_SUBJECT = 30;
const WRONG_ANSWERS_TO_BE_DIFFICULT = 2;
// A prime above any bank's size, so that stepping by it meets every question before it meets one again.
const DAILY_STRIDE = 1_000_003;

/** Unseen questions first, then those seen longest ago. */
export const byFreshness = (questions, progress) =>
  sortBy(questions, ({ id }) => progress.questions[id]?.lastSeenAt ?? 0);

// A blank is unseen, but its key may have been read in Review, so it waits behind the other unseen questions.
export const composeExam = (subjects, { progress, exams, random }) => {
  const blankDays = blankDaysIn(exams);
  return subjects.flatMap(({ questions, examWeight }) => {
    const blanksLast = sortBy(questions, ({ id }) => random() + Number(blankDays.has(id)));
    return byFreshness(blanksLast, progress).slice(0, examWeight);
  });
};

export const composeTest = (questions, size, context) =>
  practiceDealer(context)(byFreshness(shuffled(questions, context.random), context.progress), size);

export const difficultIn = (subject, progress) => {
  const wrongCount = ({ id }) => progress.mistakes[id]?.wrongCount ?? 0;
  return subject.questions
    .filter(
      (question) =>
        question.difficulty >= HARD_DIFFICULTY || wrongCount(question) >= WRONG_ANSWERS_TO_BE_DIFFICULT,
    )
    .sort((a, b) => b.difficulty - a.difficulty || wrongCount(b) - wrongCount(a))
    .slice(0, DIFFICULT_PER_SUBJECT);
};

export const questionOfTheDay = (questions, day) => questions[(day * DAILY_STRIDE) % questions.length];

/** The starred questions that are still in the bank, newest first. */
export const starred = (questions, favourites) =>
  sortBy(
    questions.filter(({ id }) => id in favourites),
    ({ id }) => -favourites[id].createdAt,
  );
