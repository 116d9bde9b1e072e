export const PRACTICE_SIZES = [10, 20];

export const DAILY_GOAL = { min: 10, max: 200, initial: 30, step: 5 };

/** The first attempts that a forecast needs. */
export const FORECAST_ATTEMPTS = 60;

/** After this many days unseen, an answer to a question says as much as a first attempt. */
export const RETEST_DAYS = 30;

/** Practice leaves this many mocks' worth of each subject's fresh questions. */
export const RESERVED_MOCKS = 3;

export const THEMES = ['dark', 'light'];
export const LANGUAGES = ['tr', 'en'];
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5, 1.75, 2];

export const CARD_KINDS = ['deadline', 'quick'];

/** The last deck is made of the quick cards that are about a change in the law. */
export const DECKS = [...CARD_KINDS, 'changes'];

/** Changes in the law count as recent from the start of this year. */
export const RECENT_LAW_YEAR = 2024;

export const TURKISH_UNITS = {
  hour: 'saat',
  day: 'gün',
  workday: 'iş günü',
  week: 'hafta',
  month: 'ay',
  year: 'yıl',
};

export const MAX_BACKUP_MB = 20;
