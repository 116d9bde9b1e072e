import { sortBy } from './lists';
import { MODES } from './modes';
import { withUngradedAnswers } from './progress';
import { tally } from './scoring';

/** What a session keeps about a question beside its answer. `struck` has one bit an option. */
export const NO_MARKS = {
  firstChoice: null,
  answeredAt: null,
  day: null,
  seconds: 0,
  struck: 0,
  flagged: false,
  guessed: false,
};

// The keys are copied in, so that a session can be scored whatever a later bank holds.
export const createSession = ({ id, mode, scope, questions, progress, now }) => ({
  id,
  mode,
  subjectId: scope.subjectId ?? null,
  topicId: scope.topicId ?? null,
  profession: scope.profession ?? null,
  questionIds: questions.map((question) => question.id),
  keys: questions.map(({ correctIndex }) => correctIndex),
  answers: questions.map(() => null),
  marks: questions.map(() => NO_MARKS),
  newCount: questions.filter((question) => !progress.questions[question.id]).length,
  currentIndex: 0,
  durationSec: MODES[mode].durationSec,
  remainingSec: MODES[mode].durationSec,
  state: 'active',
  startedAt: now,
  finishedAt: null,
});

/** Enough of a session's id to find its answers at the end of the log. */
export const sessionRef = (session) => session.id.slice(0, 8);

const replaced = (entries, index, entry) => entries.map((other, place) => (place === index ? entry : other));

export const withMarks = (session, index, changes) => ({
  ...session,
  marks: replaced(session.marks, index, { ...session.marks[index], ...changes }),
});

export const isStruck = (struck, option) => Boolean(struck & (1 << option));

/** Whether a question's answer has been revealed and logged. */
export const isFinal = (session, index) => MODES[session.mode].reveals && session.answers[index] !== null;

export const canAnswer = (session, index, choice) =>
  session.answers[index] !== choice && !isFinal(session, index);

/** A guess can be owned up to after its answer is revealed, until another answer is logged. */
export const canMark = (session, lastAnswer) =>
  !isFinal(session, session.currentIndex) ||
  (lastAnswer?.sessionId === session.id && lastAnswer.index === session.currentIndex);

/** Gives, changes or (with a null `choice`) clears an answer. */
export const withAnswer = (session, index, choice, { answeredAt, day }) => {
  const { firstChoice, struck } = session.marks[index];
  return withMarks(
    { ...session, answers: replaced(session.answers, index, choice) },
    index,
    choice === null
      ? { answeredAt: null, day: null }
      : { answeredAt, day, firstChoice: firstChoice ?? choice, struck: struck & ~(1 << choice) },
  );
};

/** Striking out the chosen option also clears the answer. */
export const withStrikeToggled = (session, index, option) => {
  const cleared = session.answers[index] === option ? withAnswer(session, index, null, {}) : session;
  return withMarks(cleared, index, { struck: session.marks[index].struck ^ (1 << option) });
};

/** The log's row for one answered question. */
export const answerAt = (session, index) => {
  const { firstChoice, answeredAt, day, seconds, guessed } = session.marks[index];
  return {
    questionId: session.questionIds[index],
    chosenIndex: session.answers[index],
    isCorrect: session.answers[index] === session.keys[index],
    answeredAt,
    day,
    seconds,
    mode: session.mode,
    firstChoice,
    guessed,
    sessionRef: sessionRef(session),
  };
};

/** The answers that wait for the session's end to be logged. A revealed answer is final, and never waits. */
export const heldAnswers = (session) =>
  !session || MODES[session.mode].reveals
    ? []
    : session.answers.flatMap((answer, index) => (answer === null ? [] : answerAt(session, index)));

/** The fold of the answer log, with the open exam, if there is one, laid over it. */
export const withOpenExam = (progress, exam) =>
  exam
    ? { ...withUngradedAnswers(progress, heldAnswers(exam)), inOpenExam: new Set(exam.questionIds) }
    : progress;

/** Adds any answer or guess mark that reached the log just before the app was killed, and not the session. */
export const withLoggedAnswers = (session, logged) =>
  logged
    .filter((answer) => answer.sessionRef === sessionRef(session))
    .reduce((mended, answer) => {
      const index = mended.questionIds.indexOf(answer.questionId);
      const answered =
        mended.answers[index] === null ? withAnswer(mended, index, answer.chosenIndex, answer) : mended;
      const { guessed } = answer;
      return index < 0 || answered.marks[index].guessed === guessed
        ? answered
        : withMarks(answered, index, { guessed });
    }, session);

/** The places of the session's questions that are still in the bank. */
export const liveIndexes = ({ questionIds }, isInBank) =>
  questionIds.flatMap((id, index) => (isInBank(id) ? index : []));

export const answeredOf = (session, isInBank) => {
  const indexes = liveIndexes(session, isInBank);
  return { answered: indexes.length - tally(session, indexes).blank, total: indexes.length };
};

export const isOpen = ({ state }) => state === 'active' || state === 'paused';

export const isFinished = ({ state }) => state === 'finished';

/** The open sessions worth offering again, the latest first. */
export const resumable = (open) =>
  sortBy(
    Object.values(open).filter(({ mode }) => MODES[mode].hasResult),
    ({ startedAt }) => -startedAt,
  );

/** Ends a session as `finished` or `abandoned`. A withdrawn question gets no outcome. */
export const closeSession = (session, state, now, isInBank) => ({
  ...session,
  state,
  finishedAt: now,
  withdrawn: session.questionIds.filter((id) => !isInBank(id)),
});

/** What is kept for good of a closed session. */
export const resultOf = (closed) => {
  const { id, mode, subjectId, topicId, profession, state, startedAt, finishedAt } = closed;
  const indexes = liveIndexes(closed, (questionId) => !closed.withdrawn.includes(questionId));
  const kept = (entries) => indexes.map((index) => entries[index]);
  const marked = (mark) => kept(closed.marks).flatMap((marks, index) => (marks[mark] ? index : []));
  const ofExam = (detail) => (MODES[mode].reveals ? null : detail);
  return {
    ...{ id, mode, subjectId, topicId, profession, state, startedAt, finishedAt },
    questionIds: kept(closed.questionIds),
    keys: kept(closed.keys),
    answers: kept(closed.answers),
    flagged: marked('flagged'),
    guessed: marked('guessed'),
    usedSec: closed.durationSec && closed.durationSec - closed.remainingSec,
    ...tally(closed, indexes),
    newCount: ofExam(closed.newCount),
    seconds: ofExam(kept(closed.marks).map(({ seconds }) => seconds)),
    firstChoices: ofExam(kept(closed.marks).map(({ firstChoice }) => firstChoice)),
  };
};
