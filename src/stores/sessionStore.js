import { createStore } from 'zustand';
import { localDay } from '../domain/days';
import { sortBy } from '../domain/lists';
import { MODES } from '../domain/modes';
import { withUngradedAnswers } from '../domain/progress';
import * as rules from '../domain/session';

const SAVE_CLOCK_EVERY_SEC = 5;

/** The unfinished sessions, one a mode, and the time spent in the one that is on screen. */
export const createSessionStore = ({ records, bank, clock, random, newId, progress }) => {
  // While a session is on screen: its mode, and the monotonic time up to which it has been charged.
  let watch = null;

  const unchargedMs = (mode) => (watch?.mode === mode ? clock.monotonic() - watch.chargedUntil : 0);

  const stopWatching = ({ mode }) => {
    if (watch?.mode === mode) watch = null;
  };

  const withTimeCharged = (session) => {
    const elapsed = Math.floor(unchargedMs(session.mode) / 1000);
    if (elapsed === 0) return session;
    watch.chargedUntil += elapsed * 1000;
    const { currentIndex, marks, remainingSec } = session;
    return {
      ...rules.withMarks(session, currentIndex, { seconds: marks[currentIndex].seconds + elapsed }),
      remainingSec: remainingSec === null ? null : Math.max(0, remainingSec - elapsed),
    };
  };

  return createStore((set, get) => {
    const keep = (session) => {
      set({ open: { ...get().open, [session.mode]: session } });
      records.saveSession(session);
    };

    const close = (session, state) => {
      const { [session.mode]: current, ...others } = get().open;
      const closed = rules.closeSession(session, state, clock.now(), bank.has);
      progress.getState().countAnswers(rules.heldAnswers(closed));
      if (state === 'finished') progress.getState().addResult(rules.resultOf(closed));
      records.saveSession(closed);
      if (current?.id !== session.id) return;
      stopWatching(session);
      set({ open: others });
    };

    /** Makes an action on a mode's open session. Once time is up, the exam ends instead. */
    const action =
      (act) =>
      (mode, ...args) => {
        if (!get().open[mode]) return;
        const session = withTimeCharged(get().open[mode]);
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

      // A mode has two sessions if the first could not be read when the second was begun. The later one stays.
      hydrate: ({ sessions }) => {
        const open = Object.fromEntries(
          sortBy(sessions, ({ startedAt }) => startedAt).map((session) => [session.mode, session]),
        );
        set({ open });
        sessions.forEach((session) =>
          open[session.mode] === session ? skipWithdrawn(session) : close(session, 'abandoned'),
        );
      },

      /** Starts a session in place of the mode's open one, and gives it; or null if it would be empty. */
      start: (mode, scope = {}) => {
        const now = clock.now();
        const known = progress.getState();
        const questions = MODES[mode].pick(scope, {
          bank,
          random,
          favourites: known.favourites,
          progress: withUngradedAnswers(known.progress, rules.heldAnswers(get().open.exam)),
          today: localDay(now, clock.zone()),
        });
        if (questions.length === 0) return null;
        get().discard(mode);
        keep(rules.createSession({ id: newId(), mode, scope, questions, now }));
        return get().open[mode];
      },

      enter: action((session) => {
        watch = { mode: session.mode, chargedUntil: clock.monotonic() };
        keep({ ...session, state: 'active' });
      }),

      leave: action((session) => {
        stopWatching(session);
        keep({ ...session, state: 'paused' });
        records.flush();
      }),

      /** Gives the milliseconds left, saves the clock every few seconds, and ends the exam at zero. */
      tick: (mode) => {
        const uncharged = unchargedMs(mode);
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
        if (MODES[session.mode].reveals) {
          const answer = rules.answerAt(answered, index);
          progress.getState().countAnswers([answer]);
          records.logAnswer(answer);
        }
        return keep(answered);
      }),

      goTo: action((session, currentIndex) => keep({ ...session, currentIndex })),

      toggleMark: action((session, mark) => {
        const index = session.currentIndex;
        keep(rules.withMarks(session, index, { [mark]: !session.marks[index][mark] }));
      }),

      toggleStrike: action((session, option) =>
        keep(rules.withStrikeToggled(session, session.currentIndex, option)),
      ),

      finish: action((session) => close(session, 'finished')),

      discard: action((session) => close(session, 'abandoned')),
    };
  });
};
