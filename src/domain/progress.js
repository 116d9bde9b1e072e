import { RETEST_DAYS } from '../constants/study';
import { rememberQuestion } from './memory';

const RIGHT_ANSWERS_TO_RESOLVE = 2;
const UNSEEN = { attempts: 0, correct: 0, lastSeenAt: 0, reviewedDay: 0, retestDay: 0, retestRight: false };
const EMPTY_DAY = { answered: 0, correct: 0 };

export const NO_PROGRESS = { questions: {}, mistakes: {}, days: {} };

// An exam's answers are logged when it ends, so a later row can have an earlier time.
const seen = (known = UNSEEN, { answeredAt }) => ({
  ...known,
  lastSeenAt: Math.max(known.lastSeenAt, answeredAt),
});

const nextMistake = (mistake, { isCorrect, mode, answeredAt }) => {
  if (!isCorrect) {
    const lastWrongAt = Math.max(mistake?.lastWrongAt ?? 0, answeredAt);
    return { wrongCount: (mistake?.wrongCount ?? 0) + 1, lastWrongAt, rightInARow: 0, resolved: false };
  }
  if (!mistake || mode !== 'mistakes') return mistake;
  const rightInARow = mistake.rightInARow + 1;
  return { ...mistake, rightInARow, resolved: rightInARow >= RIGHT_ANSWERS_TO_RESOLVE };
};

/** What the forecast may use: a first attempt, and the latest answer that came after a long gap. */
const unaided = (known, { day, isCorrect }) => {
  if (known.attempts === 0) return { firstDay: day, firstRight: isCorrect };
  return day - known.reviewedDay >= RETEST_DAYS && { retestDay: day, retestRight: isCorrect };
};

/** The one fold over the answer log: mistakes, day statistics and what is known of each question. */
export const foldAnswers = (progress, answers) => {
  if (answers.length === 0) return progress;
  const questions = { ...progress.questions };
  const mistakes = { ...progress.mistakes };
  const days = { ...progress.days };

  answers.forEach((answer) => {
    const { questionId, day, isCorrect, guessed } = answer;
    const known = seen(questions[questionId], answer);
    const reviewDay = answer.mode === 'exam' ? Math.max(day, known.reviewedDay) : day;
    questions[questionId] = {
      ...known,
      attempts: known.attempts + 1,
      correct: known.correct + Number(isCorrect),
      ...(day === reviewDay && { lastChoice: answer.chosenIndex }),
      ...unaided(known, answer),
      ...rememberQuestion(known, { day: reviewDay, recalled: isCorrect && !guessed }),
    };

    const { answered, correct } = days[day] ?? EMPTY_DAY;
    days[day] = { answered: answered + 1, correct: correct + Number(isCorrect) };

    const mistake = nextMistake(mistakes[questionId], answer);
    if (mistake) mistakes[questionId] = mistake;
  });
  return { questions, mistakes, days };
};

/** Counts an open exam's `answers` as given and seen, without telling whether they are right. */
export const withUngradedAnswers = (progress, answers) => {
  const questions = { ...progress.questions };
  const days = { ...progress.days };
  answers.forEach((answer) => {
    questions[answer.questionId] = seen(questions[answer.questionId], answer);
    const { answered, correct } = days[answer.day] ?? EMPTY_DAY;
    days[answer.day] = { answered: answered + 1, correct };
  });
  return { ...progress, questions, days, ungraded: answers.length };
};

/** How the candidate stands on some questions. `accuracy` is null until one is answered. */
export const standingOn = (questions, progress) => {
  const standing = { total: questions.length, solved: 0, attempts: 0, correct: 0 };
  questions.forEach(({ id }) => {
    const { attempts, correct } = progress.questions[id] ?? UNSEEN;
    standing.solved += Number(attempts > 0);
    standing.attempts += attempts;
    standing.correct += correct;
  });
  return { ...standing, accuracy: standing.attempts > 0 ? standing.correct / standing.attempts : null };
};

export const totalAnswers = (questions, progress) =>
  standingOn(questions, progress).attempts + (progress.ungraded ?? 0);

export const openMistakes = (questions, progress) =>
  questions.filter(({ id }) => progress.mistakes[id]?.resolved === false);
