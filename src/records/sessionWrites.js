import {
  closeSession,
  heldAnswers,
  isOpen,
  resultOf,
  sessionRef,
  withLoggedAnswers,
} from '../domain/session';
import { answers, exams, sessions, sessionSlot, tests } from './collections';

// A kill can fall between any two writes. Each step here can be run again and changes nothing the second time:
// since writes are ordered, whatever an interrupted step did write is still at the end of its log.

const appendOnce = async (shelf, log, records, isOneOfThem) => {
  const last = await log.tail(shelf);
  if (!last.records.some(isOneOfThem)) await log.append(shelf, records);
};

const archive = async (shelf, closed) => {
  await appendOnce(shelf, answers, heldAnswers(closed), (answer) => answer.sessionRef === sessionRef(closed));
  await appendOnce(
    shelf,
    closed.mode === 'exam' ? exams : tests,
    [resultOf(closed)],
    ({ id }) => id === closed.id,
  );
  await sessionSlot(closed.mode).remove(shelf);
};

/** Saves a session. A closed one is first saved as closed, so that a later launch can finish archiving it. */
export const saveSession = async (shelf, session) => {
  const slot = sessionSlot(session.mode);
  const [earlier] = await slot.readAll(shelf);
  // It could not be read at launch, so the candidate began another. Its answers still count.
  if (earlier && earlier.id !== session.id) {
    await saveSession(
      shelf,
      closeSession(earlier, 'abandoned', session.startedAt, () => true),
    );
  }
  await slot.update(shelf, () => [session]);
  if (!isOpen(session)) await archive(shelf, session);
};

const withTheLog = async (shelf) => {
  const stored = await sessions.readAll(shelf);
  const logged = stored.length > 0 ? (await answers.tail(shelf)).records : [];
  return stored.map((session) => ({ session, mended: withLoggedAnswers(session, logged) }));
};

export const readOpenSessions = async (shelf) =>
  (await withTheLog(shelf)).map(({ mended }) => mended).filter(isOpen);

/** Completes what a kill interrupted. It must come before any other write to the logs. */
export const recoverSessions = async (shelf) => {
  for (const { session, mended } of await withTheLog(shelf)) {
    if (!isOpen(session)) await archive(shelf, session);
    else if (mended !== session) await saveSession(shelf, mended);
  }
};
