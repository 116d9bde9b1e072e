export const PRACTICE_SIZES = [10, 20];

export const DAILY_GOAL = { min: 10, max: 200, initial: 30, step: 5 };

export const THEMES = ['dark', 'light'];
export const LANGUAGES = ['tr', 'en'];
export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5, 1.75, 2];

export const CARD_KINDS = ['deadline', 'quick'];

export const TURKISH_UNITS = {
  hour: 'saat',
  day: 'gün',
  workday: 'iş günü',
  week: 'hafta',
  month: 'ay',
  year: 'yıl',
};

export const MAX_BACKUP_MB = 20;
