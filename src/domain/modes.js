import { EXAM_SECONDS } from '../constants/exam';
import { shuffled } from './lists';
import { composeExam, composeTest, difficultIn, questionOfTheDay, starred } from './picking';
import { planQuestions } from './plan';
import { openMistakes } from './progress';

const UNTIMED = { reveals: true, durationSec: null, hasResult: true };

export const practicePool = ({ subjectId, topicId, profession }, bank) => {
  if (profession) return bank.track(profession);
  return (topicId ? bank.topic(topicId) : bank.subject(subjectId)).questions;
};

/**
 * All that sets one kind of session apart from another.
 * `pick(scope, context)` gives its questions. The context is what `studyContext` gives, and `random`.
 */
export const MODES = {
  practice: {
    ...UNTIMED,
    pick: (scope, context) => composeTest(practicePool(scope, context.bank), scope.size, context),
  },
  exam: {
    reveals: false,
    durationSec: EXAM_SECONDS,
    hasResult: true,
    pick: (_, context) => composeExam(context.bank.subjects, context),
  },
  mistakes: {
    ...UNTIMED,
    pick: ({ subjectId }, { bank, progress, random }) =>
      shuffled(openMistakes(bank.questions, progress), random).filter(
        (question) => !subjectId || question.subjectId === subjectId,
      ),
  },
  favourites: {
    ...UNTIMED,
    pick: (_, { bank, favourites }) => starred(bank.questions, favourites),
  },
  difficult: {
    ...UNTIMED,
    pick: ({ subjectId }, { bank, progress }) => difficultIn(bank.subject(subjectId), progress),
  },
  daily: {
    ...UNTIMED,
    hasResult: false,
    pick: (_, { bank, today }) => [questionOfTheDay(bank.examQuestions, today)],
  },
  plan: {
    ...UNTIMED,
    pick: ({ size }, context) => Object.values(planQuestions(size, context).parts).flat(),
  },
};
