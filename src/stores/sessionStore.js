import { createStore } from 'zustand';
import { localDay } from '../domain/days';
import { sortBy } from '../domain/lists';
import { MODES } from '../domain/modes';
import * as rules from '../domain/session';
import { studyContext } from '../domain/studyContext';
import { createStopwatch } from './stopwatch';

const SAVE_CLOCK_EVERY_SEC = 5;

/** The unfinished sessions, one a mode, and the time spent in the one that is on screen. */
export const createSessionStore = ({ records, bank, clock, random, newId, progress, settings }) => {
  const stopwatch = createStopwatch(clock);
  // Until memory has caught up with storage, recovery may add to the log or summarise it at any moment.
  let mayAmendLog = false;

  return createStore((set, get) => {
    const keep = (session, more) => {
      set({ open: { ...get().open, [session.mode]: session }, ...more });
      records.saveSession(session);
    };

    const close = (session, state) => {
      const { [session.mode]: current, ...others } = get().open;
      const closed = rules.closeSession(session, state, clock.now(), bank.has);
      set({ lastAnswer: null });
      progress.getState().countAnswers(rules.heldAnswers(closed));
      if (state === 'finished') progress.getState().addResult(rules.resultOf(closed));
      records.saveSession(closed);
      if (current?.id !== session.id) return;
      stopwatch.stop(session);
      set({ open: others });
    };

    /** Makes an action on a mode's open session. Once time is up, the exam ends instead. */
    const action =
      (act) =>
      (mode, ...args) => {
        if (!get().open[mode]) return;
        const session = stopwatch.charge(get().open[mode]);
        if (session.remainingSec === 0) close(session, 'finished');
        else act(session, ...args);
      };

    const saveClock = action(keep);

    const skipWithdrawn = (session) => {
      const live = rules.liveIndexes(session, bank.has);
      const currentIndex = live.find((index) => index >= session.currentIndex) ?? live.at(-1);
      if (live.length === 0) close(session, 'abandoned');
      else if (currentIndex !== session.currentIndex) keep({ ...session, currentIndex });
    };

    return {
      open: {},
      // The answer at the end of the log, which can still be marked as a guess; and the progress before it.
      lastAnswer: null,

      // A mode has two sessions if the first could not be read when the second was begun. The later one stays.
      hydrate: ({ sessions }, isCurrent) => {
        mayAmendLog = isCurrent;
        const open = Object.fromEntries(
          sortBy(sessions, ({ startedAt }) => startedAt).map((session) => [session.mode, session]),
        );
        set({ open, lastAnswer: null });
        sessions.forEach((session) =>
          open[session.mode] === session ? skipWithdrawn(session) : close(session, 'abandoned'),
        );
      },

      /** Starts a session in place of the mode's open one, and gives it; or null if it would be empty. */
      start: (mode, scope = {}) => {
        const now = clock.now();
        const known = progress.getState();
        const study = studyContext({
          ...known,
          bank,
          progress: rules.withOpenExam(known.progress, get().open.exam),
          settings: settings.getState(),
          today: localDay(now, clock.zone()),
        });
        const questions = MODES[mode].pick(scope, { ...study, random });
        if (questions.length === 0) return null;
        get().discard(mode);
        keep(rules.createSession({ id: newId(), mode, scope, questions, progress: study.progress, now }));
        return get().open[mode];
      },

      enter: action((session) => {
        stopwatch.start(session);
        keep({ ...session, state: 'active' });
      }),

      leave: action((session) => {
        stopwatch.stop(session);
        keep({ ...session, state: 'paused' });
        records.flush();
      }),

      /** Gives the milliseconds left, saves the clock every few seconds, and ends the exam at zero. */
      tick: (mode) => {
        const uncharged = stopwatch.unchargedMs(mode);
        const remainingMs = Math.max(0, (get().open[mode]?.remainingSec ?? 0) * 1000 - uncharged);
        if (remainingMs === 0 || uncharged >= SAVE_CLOCK_EVERY_SEC * 1000) saveClock(mode);
        return remainingMs;
      },

      answer: action((session, choice) => {
        const index = session.currentIndex;
        if (!rules.canAnswer(session, index, choice)) return keep(session);
        const answeredAt = clock.now();
        const answered = rules.withAnswer(session, index, choice, {
          answeredAt,
          day: localDay(answeredAt, clock.zone()),
        });
        if (!MODES[session.mode].reveals) return keep(answered);
        const lastAnswer = { sessionId: session.id, index, before: progress.getState().progress };
        const answer = rules.answerAt(answered, index);
        progress.getState().countAnswers([answer]);
        records.logAnswer(answer);
        return keep(answered, mayAmendLog && { lastAnswer });
      }),

      goTo: action((session, currentIndex) => keep({ ...session, currentIndex })),

      toggleMark: action((session, mark) => {
        const index = session.currentIndex;
        if (!rules.canMark(session, get().lastAnswer)) return keep(session);
        const marked = rules.withMarks(session, index, { [mark]: !session.marks[index][mark] });
        if (rules.isFinal(session, index)) {
          const answer = rules.answerAt(marked, index);
          progress.getState().countAnswers([answer], get().lastAnswer.before);
          records.amendLastAnswer({ guessed: answer.guessed });
        }
        return keep(marked);
      }),

      toggleStrike: action((session, option) =>
        keep(rules.withStrikeToggled(session, session.currentIndex, option)),
      ),

      finish: action((session) => close(session, 'finished')),

      discard: action((session) => close(session, 'abandoned')),
    };
  });
};
