import { RESERVED_MOCKS } from '../constants/study';

/** Whether a question has been neither answered nor dealt into the open mock. */
const isFresh = ({ id }, progress) => !progress.questions[id] && !progress.inOpenExam?.has(id);

export const byCoverage = (a, b) => a.coverage - b.coverage;

/**
 * A subject's fresh questions as `{ question, coverage }`, in the order that keeps all its topics covered to
 * the same share. The last of them are therefore spread over the topics, as a mock's should be.
 */
export const freshQueue = (subject, progress) =>
  subject.examTopics
    .flatMap(({ questions }) => {
      const fresh = questions.filter((question) => isFresh(question, progress));
      const covered = questions.length - fresh.length;
      return fresh.map((question, place) => ({
        question,
        coverage: (covered + place + 0.5) / questions.length,
      }));
    })
    .sort(byCoverage);

/** The questions that a subject keeps for mocks unless it is released. */
export const reservedIn = (subject, progress) =>
  freshQueue(subject, progress)
    .slice(-RESERVED_MOCKS * subject.examWeight)
    .map(({ question }) => question);

export const freshCount = (questions, progress) =>
  questions.filter((question) => isFresh(question, progress)).length;

/** How many more mocks can be made of fresh questions alone. */
export const freshMocksLeft = (subjects, progress) =>
  Math.min(
    ...subjects.map(({ questions, examWeight }) => Math.floor(freshCount(questions, progress) / examWeight)),
  );

/** Gives `deal(questions, count)`, which takes the first that practice may use, and none twice. */
export const practiceDealer = ({ bank, progress, releasedSubjects }) => {
  const withheld = new Set(progress.inOpenExam);
  const settledSubjects = new Set(releasedSubjects);

  const mayUse = ({ id, subjectId }) => {
    if (!settledSubjects.has(subjectId)) {
      reservedIn(bank.subject(subjectId), progress).forEach((question) => withheld.add(question.id));
      settledSubjects.add(subjectId);
    }
    return !withheld.has(id);
  };

  return (questions, count = Infinity) => {
    const hand = [];
    for (const question of questions) {
      if (hand.length >= count) break;
      if (!mayUse(question)) continue;
      hand.push(question);
      withheld.add(question.id);
    }
    return hand;
  };
};
