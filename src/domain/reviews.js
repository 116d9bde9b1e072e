import { sortBy } from './lists';

/** The day that an item comes back: when its interval ends, or on the eve of a coming exam if that is sooner. */
export const dueDay = ({ reviewedDay, interval }, { today, examDay }) => {
  const lastChance = examDay >= today ? Math.max(examDay - 1, reviewedDay + 1) : Infinity;
  return Math.min(reviewedDay + interval, lastChance);
};

/** The questions or cards that are due, those likeliest to be forgotten first. */
export const dueAmong = (items, memories, calendar) =>
  sortBy(
    items.filter(({ id }) => memories[id]?.interval > 0 && dueDay(memories[id], calendar) <= calendar.today),
    ({ id }) => (memories[id].reviewedDay - calendar.today) / memories[id].stability,
  );
