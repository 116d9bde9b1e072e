import { fsrs, Rating } from 'ts-fsrs';

// Stability and difficulty are kept in whole hundredths, so that a stored fold equals a fresh one.
const PRECISION = 100;

/** Gives `remember(memory, { day, recalled })`, which gives the memory after one more review. */
const scheduleWith = (retention, firstSuccess) => {
  const scheduler = fsrs({ request_retention: retention });
  return ({ stability = 0, difficulty = 0, reviewedDay = 0 } = {}, { day, recalled }) => {
    const isFirst = stability === 0;
    // A clock that was put right, or a flight west, can give a later review an earlier day.
    const elapsed = isFirst ? 0 : Math.max(0, day - reviewedDay);
    const success = isFirst ? firstSuccess : Rating.Good;
    const next = scheduler.next_state(
      { stability: stability / PRECISION, difficulty: difficulty / PRECISION },
      elapsed,
      recalled ? success : Rating.Again,
    );
    return {
      stability: Math.ceil(next.stability * PRECISION),
      difficulty: Math.ceil(next.difficulty * PRECISION),
      reviewedDay: day,
      interval: recalled ? scheduler.next_interval(next.stability, elapsed) : 1,
    };
  };
};

// The exam rewards breadth, so a question known at first sight stays away for over a month.
export const rememberQuestion = scheduleWith(0.78, Rating.Easy);

export const rememberCard = scheduleWith(0.85, Rating.Good);
