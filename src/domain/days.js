import { DateTime, Settings } from 'luxon';

// A day is a calendar date, counted from 1970-01-01. It has no zone, so a clock change or a flight cannot move it.
export const DAY_MS = 86_400_000;
const DAYS_IN_WEEK = 7;
const FIRST_MONDAY = 4;

// Luxon writes no words here, and naming a locale spares it a slow Intl lookup at launch.
Settings.defaultLocale = 'en';

const at = (time, zone) => DateTime.fromMillis(time, { zone });

export const localDay = (time, zone) => Math.floor((time + at(time, zone).offset * 60_000) / DAY_MS);

export const msUntilTomorrow = (time, zone) => at(time, zone).endOf('day').toMillis() + 1 - time;

export const dateOfDay = (day) => at(day * DAY_MS, 'utc');

export const isoOfDay = (day) => dateOfDay(day).toISODate();

export const dayOfIso = (iso) => DateTime.fromISO(iso, { zone: 'utc' }).toMillis() / DAY_MS;

/** The seven days, from Monday, of the week that holds `day`. */
export const weekOf = (day) => {
  const monday = day - ((day - FIRST_MONDAY) % DAYS_IN_WEEK);
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => monday + index);
};

export const splitTime = (time) => {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
};

export const twoDigits = (number) => String(number).padStart(2, '0');

export const joinTime = ({ hour, minute }) => `${twoDigits(hour)}:${twoDigits(minute)}`;

/** Minutes and seconds, as in `155:00`. */
export const clockText = (seconds) => `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
