import { sortBy } from './lists';

const FINAL_DAYS = 14;

/**
 * The day that an item comes back: when its interval ends, but never after a coming exam. What was last met long
 * before the exam gets a last look on one of the final days, and not all on the same one.
 */
export const dueDay = ({ reviewedDay, interval }, { today, examDay }) => {
  const scheduled = reviewedDay + interval;
  if (!(examDay >= today) || scheduled < examDay) return scheduled;
  const isLongBefore = examDay - reviewedDay > 2 * FINAL_DAYS;
  return isLongBefore ? examDay - 1 - (reviewedDay % FINAL_DAYS) : Math.max(examDay, reviewedDay + 1);
};

/** The questions or cards that are due, those likeliest to be forgotten first. */
export const dueAmong = (items, memories, calendar) =>
  sortBy(
    items.filter(({ id }) => memories[id]?.interval > 0 && dueDay(memories[id], calendar) <= calendar.today),
    ({ id }) => (memories[id].reviewedDay - calendar.today) / memories[id].stability,
  );
