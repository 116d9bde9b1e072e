import { sortBy } from './lists';
import { openMistakes, standingOn } from './progress';

const MISTAKES_WORTH_A_SESSION = 5;

// One imagined right and one wrong answer keep a subject with few answers from looking settled.
const pointsAtStake = (subject, progress) => {
  const { attempts, correct } = standingOn(subject.questions, progress);
  return subject.examWeight * (1 - (correct + 1) / (attempts + 2));
};

/** The session most likely to raise the candidate's score: the subject that loses the most points. */
export const nextStep = (subjects, progress) => {
  const [subject] = sortBy(subjects, (candidate) => -pointsAtStake(candidate, progress));
  const mistakes = openMistakes(subject.questions, progress).length;
  return { subject, mistakes, mode: mistakes >= MISTAKES_WORTH_A_SESSION ? 'mistakes' : 'practice' };
};
