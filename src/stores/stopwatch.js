import { withMarks } from '../domain/session';

/** Times the one session that is on screen, and charges it in whole seconds. */
export const createStopwatch = (clock) => {
  let watch = null;

  const unchargedMs = (mode) => (watch?.mode === mode ? clock.monotonic() - watch.chargedUntil : 0);

  return {
    unchargedMs,

    start: ({ mode }) => {
      watch = { mode, chargedUntil: clock.monotonic() };
    },

    stop: ({ mode }) => {
      if (watch?.mode === mode) watch = null;
    },

    charge: (session) => {
      const elapsed = Math.floor(unchargedMs(session.mode) / 1000);
      if (elapsed === 0) return session;
      watch.chargedUntil += elapsed * 1000;
      const { currentIndex, marks, remainingSec } = session;
      return {
        ...withMarks(session, currentIndex, { seconds: marks[currentIndex].seconds + elapsed }),
        remainingSec: remainingSec === null ? null : Math.max(0, remainingSec - elapsed),
      };
    },
  };
};
