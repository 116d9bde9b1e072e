import { dayOfIso } from './days';

/** What the coach and the modes go by. `progress` has the open exam laid over it. */
export const studyContext = ({ bank, progress, cards, favourites, exams, settings, today }) => ({
  bank,
  progress,
  cards,
  favourites,
  exams,
  today,
  examDay: settings.examDate ? dayOfIso(settings.examDate) : undefined,
  dailyGoal: settings.dailyGoal,
  releasedSubjects: settings.releasedSubjects,
});
