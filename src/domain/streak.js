const runEndingOn = (days, last) => {
  let length = 0;
  while (days[last - length]) length += 1;
  return length;
};

// Tomorrow is looked at too: after a flight west, the last answer can lie ahead of the phone's date.
export const currentStreak = (days, today) =>
  Math.max(...[today + 1, today, today - 1].map((last) => runEndingOn(days, last)));

export const longestStreak = (days) =>
  Object.keys(days)
    .map(Number)
    .filter((day) => !days[day + 1])
    .reduce((longest, last) => Math.max(longest, runEndingOn(days, last)), 0);
