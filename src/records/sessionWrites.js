import { heldAnswers, isOpen, resultOf, sessionRef, withLoggedAnswers } from '../domain/session';
import { answers, exams, sessions, storedSession, tests } from './collections';

// A kill or a full disk can stop a write anywhere, so each step here can be run again and adds nothing twice.

/** What a closed session has yet to add to each log, going by the records that `readLog` gives. */
const unarchived = async (closed, readLog) => {
  const results = closed.mode === 'exam' ? exams : tests;
  const hasAnswers = (await readLog(answers)).some((answer) => answer.sessionRef === sessionRef(closed));
  const hasResult = (await readLog(results)).some(({ id }) => id === closed.id);
  return [
    [answers, hasAnswers ? [] : heldAnswers(closed)],
    [results, hasResult ? [] : [resultOf(closed)]],
  ];
};

const archive = async (shelf, closed, additions) => {
  for (const [log, records] of additions) await log.append(shelf, records);
  await storedSession(closed.id).remove(shelf);
};

/** Saves a session. A closed one is first saved as closed, so that a later launch can finish archiving it. */
export const saveSession = async (shelf, session) => {
  await storedSession(session.id).update(shelf, () => [session]);
  // Writes are ordered, so whatever an earlier try did write is still at the end of its log.
  if (!isOpen(session)) await archive(shelf, session, await unarchived(session, (log) => log.latest(shelf)));
};

export const readOpenSessions = async (shelf) => {
  const open = (await sessions.readAll(shelf)).filter(isOpen);
  const logged = open.length > 0 ? await answers.latest(shelf) : [];
  return open.map((session) => withLoggedAnswers(session, logged));
};

/** Reads what one stored session needs, and gives the write that mends it, if it needs one. */
const repairOf = async (shelf, id) => {
  const [session] = await storedSession(id).readAll(shelf);
  if (!session) return null;
  if (isOpen(session)) {
    const mended = withLoggedAnswers(session, await answers.latest(shelf));
    return mended === session ? null : () => saveSession(shelf, mended);
  }
  const additions = await unarchived(session, (log) => log.readAll(shelf));
  return () => archive(shelf, session, additions);
};

/** Completes what a kill interrupted. What cannot be read waits for a later launch, and holds up nothing. */
export const recoverSessions = async (shelf) => {
  for (const id of sessions.ids(shelf)) {
    const repair = await repairOf(shelf, id).catch(() => null);
    await repair?.();
  }
};
