import { localDay } from '../../src/domain/days';
import { idsOf } from '../../src/domain/lists';
import { difficultIn, starred } from '../../src/domain/picking';
import { openMistakes, standingOn, totalAnswers } from '../../src/domain/progress';
import { answeredOf, withOpenExam } from '../../src/domain/session';
import { currentStreak, longestStreak } from '../../src/domain/streak';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** Every figure that a screen shows, worked out from the stores as the screens do it. */
export const figuresOf = ({ bank, services: { clock }, progress: store, sessions, settings }) => {
  const { favourites, cards, exams } = store.getState();
  const { open } = sessions.getState();
  const progress = withOpenExam(store.getState().progress, open.exam);
  const standing = (questions) => {
    const { solved, accuracy } = standingOn(questions, progress);
    return [solved, accuracy];
  };
  return {
    dailyGoal: settings.getState().dailyGoal,
    total: totalAnswers(bank.questions, progress),
    days: mapValues(progress.days, ({ answered }) => answered),
    streak: currentStreak(progress.days, localDay(clock.now(), clock.zone())),
    longestStreak: longestStreak(progress.days),
    subjects: bank.subjects.map(({ questions }) => standing(questions)),
    lawyerTrack: standing(bank.track('lawyer')),
    backTomorrow: idsOf(
      bank.questions.filter(
        ({ id }) => progress.questions[id]?.attempts === 1 && progress.questions[id].interval === 1,
      ),
    ),
    mistakes: idsOf(openMistakes(bank.questions, progress)),
    difficult: bank.subjects.map((subject) => difficultIn(subject, progress).length),
    favourites: idsOf(starred(bank.questions, favourites)).sort(),
    scores: exams.map(({ correct, wrong, blank }) => [correct, wrong, blank]),
    open: mapValues(open, (session) => ({ ...answeredOf(session, bank.has), answers: session.answers })),
    cards: mapValues(cards, ({ due }) => !due),
  };
};
