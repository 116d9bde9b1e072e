import { OPTION_LETTERS, PROFESSIONS } from '../src/constants/exam';
import { PRACTICE_SIZES } from '../src/constants/study';
import { DAY_MS, isoOfDay, localDay } from '../src/domain/days';
import { MODES } from '../src/domain/modes';
import { foldAnswers, NO_PROGRESS } from '../src/domain/progress';
import {
  answerAt,
  closeSession,
  createSession,
  resultOf,
  withAnswer,
  withMarks,
} from '../src/domain/session';
import { seededIds, seededRandom } from './seededRandom';

const TESTS_BETWEEN_MOCKS = 12;
const ACCURACY = { first: 0.55, last: 0.75 };
const DAYS_TO_EXAM = 107;

/** A made-up candidate's records, in the shape that a restore takes: by default, five weeks of getting better. */
export const sampleCandidate = (bank, { now, zone, days = 35, answerCount = 960, seed = 84 }) => {
  const random = seededRandom(seed);
  const newId = seededIds(random);
  const oneOf = (entries) => entries[Math.floor(random() * entries.length)];
  const records = { answers: [], exams: [], tests: [] };
  let progress = NO_PROGRESS;

  const play = (mode, scope, startedAt, accuracy, shareAnswered = 1) => {
    const moment = { answeredAt: startedAt, day: localDay(startedAt, zone) };
    const questions = MODES[mode].pick(scope, {
      bank,
      progress,
      random,
      today: moment.day,
      exams: [],
      releasedSubjects: [],
    });
    let session = createSession({ id: newId(), mode, scope, questions, progress, now: startedAt });
    questions.slice(0, questions.length * shareAnswered).forEach(({ correctIndex }, index) => {
      const miss = random() < accuracy ? 0 : oneOf([1, 2, 3, 4]);
      const seconds = 40 + Math.floor(random() * 60);
      const hesitates = mode === 'exam' && random() < 0.1;
      if (hesitates) session = withAnswer(session, index, oneOf([...OPTION_LETTERS.keys()]), moment);
      session = withAnswer(session, index, (correctIndex + miss) % OPTION_LETTERS.length, moment);
      session = withMarks(session, index, {
        seconds,
        guessed: random() < 0.06,
        flagged: mode === 'exam' && random() < 0.06,
      });
      session = {
        ...session,
        currentIndex: index,
        remainingSec: session.remainingSec && session.remainingSec - seconds,
      };
    });
    return session;
  };

  const finish = (session, results) => {
    const answers = session.answers.flatMap((answer, index) =>
      answer === null ? [] : answerAt(session, index),
    );
    records.answers.push(...answers);
    progress = foldAnswers(progress, answers);
    results.push(resultOf(closeSession(session, 'finished', session.startedAt, bank.has)));
  };

  const sessionCount = answerCount / 25;
  for (let number = 1; records.answers.length < answerCount; number += 1) {
    const done = Math.min(1, number / (sessionCount * 0.95));
    const daysAgo = Math.round((1 - done) * days);
    const isDayOff = daysAgo % 13 === 12;
    const startedAt = now - (daysAgo + Number(isDayOff)) * DAY_MS;
    const accuracy = ACCURACY.first + done * (ACCURACY.last - ACCURACY.first);
    const scope =
      random() < 0.1
        ? { profession: oneOf(PROFESSIONS) }
        : { subjectId: oneOf(bank.examQuestions).subjectId };
    if (number % TESTS_BETWEEN_MOCKS === 0)
      finish(play('exam', {}, startedAt, accuracy, 0.97), records.exams);
    else if (number % 3 > 0)
      finish(play('plan', { size: PRACTICE_SIZES[1] }, startedAt, accuracy), records.tests);
    else finish(play('practice', { ...scope, size: PRACTICE_SIZES[0] }, startedAt, accuracy), records.tests);
  }

  const today = localDay(now, zone);
  const some = (entries, share) => entries.filter(() => random() < share);
  return {
    ...records,
    sessions: [play('exam', {}, now - DAY_MS, ACCURACY.last, 0.35)],
    settings: Object.entries({ onboarded: true, dailyGoal: 40, examDate: isoOfDay(today + DAYS_TO_EXAM) }),
    favourites: some(bank.questions, 0.03).map(({ id }) => ({ id, createdAt: now })),
    reviews: some(bank.cards, 0.15).map(({ id }) => {
      const daysAgo = oneOf([1, 2, 3, 4]);
      return { cardId: id, knewIt: random() < 0.8, reviewedAt: now - daysAgo * DAY_MS, day: today - daysAgo };
    }),
  };
};
