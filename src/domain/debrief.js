import { sortBy, sumOf } from './lists';
import { outcomeAt, subjectBreakdown } from './scoring';

const TOPICS_NAMED = 3;
const SUBJECTS_NAMED = 3;

const indexesOf = (result) => [...result.questionIds.keys()];

/** The topics that lost a mock the most, as `{ topic, lost }`. Ties go by `gains`, the general ranking. */
export const costliestTopics = (result, gains) => {
  const lostIds = new Set(result.questionIds.filter((_, index) => outcomeAt(result, index) !== 'correct'));
  const losses = gains
    .map(({ topic }) => ({ topic, lost: topic.questions.filter(({ id }) => lostIds.has(id)).length }))
    .filter(({ lost }) => lost > 0);
  return sortBy(losses, ({ lost }) => -lost).slice(0, TOPICS_NAMED);
};

/** The seconds that a mock spent on the questions that ended with an outcome. */
export const secondsOn = (result, outcome) =>
  sumOf(indexesOf(result), (index) => (outcomeAt(result, index) === outcome ? result.seconds[index] : 0));

/** The subjects that took longest for each question that was read, as `{ subject, secondsEach }`. */
export const slowestSubjects = (result, subjectOf) => {
  const paces = subjectBreakdown(result, subjectOf).flatMap(({ subject, indexes }) => {
    const times = indexes.map((index) => result.seconds[index]).filter(Boolean);
    return times.length > 0 ? { subject, secondsEach: Math.round(sumOf(times, Number) / times.length) } : [];
  });
  return sortBy(paces, ({ secondsEach }) => -secondsEach).slice(0, SUBJECTS_NAMED);
};

/** How the answers that were changed or cleared in a mock turned out. */
export const changedAnswers = (result) => {
  const { firstChoices, answers, keys } = result;
  const changed = indexesOf(result).filter(
    (index) => firstChoices[index] !== null && firstChoices[index] !== answers[index],
  );
  const gained = changed.filter((index) => answers[index] === keys[index]).length;
  const lost = changed.filter((index) => firstChoices[index] === keys[index]).length;
  return { gained, lost, neither: changed.length - gained - lost };
};
