import { sumOf } from './lists';
import { blankDaysIn } from './scoring';

// In log-odds, for difficulties 1 to 5.
const HARDNESS = [-0.8, -0.4, 0, 0.4, 0.8];
const HALF_LIFE_DAYS = 21;
// Old answers never fade altogether, or time away would draw a weak candidate's forecast up to the usual.
const LEAST_WEIGHT = 0.1;
const MOST_UPSCALING = 2;

/** A subject's questions by difficulty, with the answers to them that memory of the key cannot have helped. */
const levelsOf = (subject, blankDays, { progress, today }) => {
  const levels = HARDNESS.map((hardness) => ({ hardness, share: 0, answers: 0, right: 0, squares: 0 }));
  const count = (level, day, isRight) => {
    const weight = Math.max(LEAST_WEIGHT, 0.5 ** (Math.max(0, today - day) / HALF_LIFE_DAYS));
    level.answers += weight;
    level.squares += weight ** 2;
    level.right += isRight ? weight : 0;
  };
  subject.questions.forEach(({ id, difficulty }) => {
    const level = levels[difficulty - 1];
    const known = progress.questions[id];
    level.share += 1 / subject.questions.length;
    if (blankDays.get(id) < (known?.firstDay ?? Infinity)) count(level, blankDays.get(id), false);
    if (known?.firstDay) count(level, known.firstDay, known.firstRight);
    if (known?.retestDay) count(level, known.retestDay, known.retestRight);
  });
  return levels;
};

/**
 * Scales the fading weights to the number of equal answers that they are worth (Kish's effective size).
 * The limit lets the range widen after a long time away.
 */
const atEffectiveSize = (subjectLevels) => {
  const total = (figure) => sumOf(subjectLevels.flat(), (level) => level[figure]);
  const scale = Math.min(MOST_UPSCALING, total('answers') / total('squares') || 1);
  return subjectLevels.map((levels) =>
    levels.map((level) => ({ ...level, answers: level.answers * scale, right: level.right * scale })),
  );
};

/** For each subject and difficulty: its `hardness` and `share`, and the weighted `answers` and `right` ones. */
export const evidenceOf = (study) => {
  // Without blanks, skipping the hard questions would raise the forecast. A mostly blank mock was given up.
  const blankDays = blankDaysIn(study.exams.filter(({ blank, answers }) => blank <= answers.length / 2));
  return atEffectiveSize(study.bank.subjects.map((subject) => levelsOf(subject, blankDays, study)));
};
