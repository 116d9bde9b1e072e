import { topicGains } from './gains';
import { byFreshness } from './picking';
import { byCoverage, freshQueue, isFresh, practiceDealer } from './reserve';
import { dueAmong } from './reviews';
import { PASSING_ACCURACY } from './scoring';

// Reviews never take more of a day than this, so a backlog is spread over the days that follow.
const SHARE_FOR_REVIEWS = 1 / 2;
const SHARE_OF_THE_REST_FOR_WEAK_TOPICS = 1 / 2;
const QUESTIONS_A_WEAK_TOPIC = 3;
const CARDS_A_QUESTION = 1 / 2;

function* inWeakTopics({ bank, progress, today }) {
  for (const { topic, chance, missed } of topicGains(bank.subjects, progress, today)) {
    if (missed === 0 || chance >= PASSING_ACCURACY) continue;
    yield* topic.questions.filter((question) => isFresh(question, progress)).slice(0, QUESTIONS_A_WEAK_TOPIC);
  }
}

const newGround = ({ bank, progress }) =>
  bank.subjects
    .flatMap((subject) => freshQueue(subject, progress))
    .sort(byCoverage)
    .map(({ question }) => question);

/** The questions for `size` answers, as `{ due, weak, fresh, refresher }`, and how many due ones must wait. */
export const planQuestions = (size, context) => {
  const { bank, progress } = context;
  const deal = practiceDealer(context);
  let room = size;
  const fill = (questions, share = 1) => {
    const hand = deal(questions, Math.floor(room * share));
    room -= hand.length;
    return hand;
  };

  const allDue = dueAmong(bank.examQuestions, progress.questions, context);
  const due = fill(allDue, room > 1 ? SHARE_FOR_REVIEWS : 1);
  const weak = fill(inWeakTopics(context), SHARE_OF_THE_REST_FOR_WEAK_TOPICS);
  const fresh = fill(newGround(context));
  // Once the bank has nothing fresh to spare, the day goes to reviews.
  due.push(...fill(allDue));
  const refresher = room > 0 ? fill(byFreshness(bank.examQuestions, progress)) : [];
  return { parts: { due, weak, fresh, refresher }, waiting: allDue.length - due.length };
};

/** The due cards that today still has room for. */
export const planCards = ({ bank, cards, dailyGoal, ...calendar }) => {
  const reviewedToday = bank.cards.filter(({ id }) => cards[id]?.reviewedDay === calendar.today).length;
  const room = Math.max(0, Math.ceil(dailyGoal * CARDS_A_QUESTION) - reviewedToday);
  return dueAmong(bank.cards, cards, calendar).slice(0, room);
};

/** What is left of today: questions up to the daily goal, then cards. Nothing in it is drawn at random. */
export const todaysPlan = (context) => {
  const { dailyGoal, progress, today } = context;
  const size = Math.max(0, dailyGoal - (progress.days[today]?.answered ?? 0));
  return { size, ...planQuestions(size, context), cards: planCards(context) };
};
