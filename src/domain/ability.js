import { evidenceOf } from './evidence';
import { keepingLastResult } from './lastResult';
import { sumOf } from './lists';

// Abilities and hardness are in log-odds: a right answer has the chance logistic(ability - hardness).
const USUAL_ABILITY = 0.4;
const VARIANCE_OF_CANDIDATES = 1;
const VARIANCE_OF_SUBJECTS = 0.36;
const VARIANCE_OF_LEANING = 0.16;
const EFFORT_OF_NO_ANSWERS = 0.25;
const FITTING_ROUNDS = 6;

const logistic = (logOdds) => 1 / (1 + Math.exp(-logOdds));

/** What a subject's answers say `alone`, by one Newton step, and how far to `trust` them over the rest. */
const readingOf = ({ levels, effort, ability }) => {
  const chance = ({ hardness }) => logistic(ability - hardness);
  const information = sumOf(levels, (level) => level.answers * chance(level) * (1 - chance(level)));
  const surprise = sumOf(levels, (level) => level.right - level.answers * chance(level));
  const trust = information / (information + 1 / VARIANCE_OF_SUBJECTS);
  return { levels, effort, trust, alone: information > 0 ? ability + surprise / information : 0 };
};

/**
 * Draws each subject towards a line through all of them, of ability against effort. Some candidates lean
 * towards what they are good at and some away from it, so a neglected subject is not an average one.
 */
const pooled = (readings) => {
  const weighted = (figure) => sumOf(readings, (own) => own.trust * figure(own)) / VARIANCE_OF_SUBJECTS;
  const weight = weighted(() => 1);
  const usualEffort = weighted(({ effort }) => effort) / (weight || 1);
  const extra = ({ effort }) => (weight > 0 ? effort - usualEffort : 0);

  const generalVariance = 1 / (1 / VARIANCE_OF_CANDIDATES + weight);
  const general = generalVariance * (USUAL_ABILITY / VARIANCE_OF_CANDIDATES + weighted(({ alone }) => alone));
  const leaningVariance = 1 / (1 / VARIANCE_OF_LEANING + weighted((own) => extra(own) ** 2));
  const leaning = leaningVariance * weighted((own) => extra(own) * own.alone);

  return readings.map((own) => ({
    ...own,
    ability: own.trust * own.alone + (1 - own.trust) * (general + leaning * extra(own)),
    errors: [
      Math.sqrt((1 - own.trust) * VARIANCE_OF_SUBJECTS),
      (1 - own.trust) * Math.sqrt(generalVariance),
      (1 - own.trust) * Math.sqrt(leaningVariance) * extra(own),
    ],
  }));
};

const fitChances = (study) => {
  const subjectLevels = evidenceOf(study);
  let fits = study.bank.subjects.map((subject, index) => {
    const levels = subjectLevels[index];
    const effort = Math.log(
      sumOf(levels, ({ answers }) => answers) / subject.examWeight + EFFORT_OF_NO_ANSWERS,
    );
    return { levels, effort, ability: USUAL_ABILITY };
  });
  for (let round = 0; round < FITTING_ROUNDS; round += 1) fits = pooled(fits.map(readingOf));

  return fits.map(({ levels, ability, errors }) => {
    // Doubt about an ability draws the mean chance towards a half.
    const damping = 1 / Math.sqrt(1 + (Math.PI * Math.hypot(...errors) ** 2) / 8);
    const chance = ({ hardness }) => logistic(damping * (ability - hardness));
    const slope = damping * sumOf(levels, (level) => level.share * chance(level) * (1 - chance(level)));
    const [ownError, generalError, leaningError] = errors.map((error) => slope * error);
    return {
      chance: sumOf(levels, (level) => level.share * chance(level)),
      ownError,
      generalError,
      leaningError,
    };
  });
};

/**
 * The candidate's `chance` on a fresh question of each subject, in the subjects' order. Its standard error has
 * three parts: `ownError` is the subject's alone, and the other two move all subjects together.
 */
export const subjectChances = keepingLastResult(
  ({ bank, progress, exams, today }) => [bank, progress, exams, today],
  fitChances,
);
