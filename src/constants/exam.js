export const EXAM_QUESTIONS = 120;
export const EXAM_MINUTES = 155;
export const PASS_MARK = 84;

export const EXAM_SECONDS = EXAM_MINUTES * 60;
export const SECONDS_PER_QUESTION = EXAM_SECONDS / EXAM_QUESTIONS;

export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E'];
export const PROFESSIONS = ['judge', 'prosecutor', 'lawyer', 'notary'];

/** Questions graded this or higher, out of 5, are the hard ones. */
export const HARD_DIFFICULTY = 4;
