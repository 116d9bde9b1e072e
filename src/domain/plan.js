import { dueAmong } from './due';
import { topicGains } from './gains';
import { byFreshness } from './picking';
import { byCoverage, freshQueue, practiceDealer } from './reserve';
import { PASSING_ACCURACY } from './scoring';

// Reviews get this much of a day, so a backlog is spread over the days that follow.
const SHARE_FOR_REVIEWS = 1 / 2;
const SHARE_OF_THE_REST_FOR_WEAK_TOPICS = 1 / 2;
const QUESTIONS_A_WEAK_TOPIC = 3;
const RESTING_DAYS = 7;
const CARDS_A_QUESTION = 1 / 2;

/** A few questions from each weak topic in turn, the costliest first: fresh ones, or ones not met lately. */
const fromWeakTopics = (size, deal, context) => {
  const { progress, today } = context;
  const isRested = ({ id }) => today - (progress.questions[id]?.reviewedDay ?? 0) >= RESTING_DAYS;
  const hand = [];
  for (const { topic, chance, missed } of topicGains(context)) {
    if (hand.length === size) break;
    if (missed === 0 || chance >= PASSING_ACCURACY) continue;
    const count = Math.min(QUESTIONS_A_WEAK_TOPIC, size - hand.length);
    hand.push(...deal(byFreshness(topic.questions.filter(isRested), progress), count));
  }
  return hand;
};

const newGround = (size, { bank, progress }) =>
  bank.subjects
    .flatMap((subject) => freshQueue(subject, progress).slice(0, size))
    .sort(byCoverage)
    .map(({ question }) => question);

/** The questions for `size` answers, as `{ due, weak, fresh, refresher }`, and how many due ones must wait. */
export const planQuestions = (size, context) => {
  const { bank, progress } = context;
  const deal = practiceDealer(context);
  const allDue = dueAmong(bank.examQuestions, progress.questions, context);
  const roomAfter = (...hands) => size - hands.flat().length;

  const due = deal(allDue, Math.ceil(size * SHARE_FOR_REVIEWS));
  const weak = fromWeakTopics(Math.floor(roomAfter(due) * SHARE_OF_THE_REST_FOR_WEAK_TOPICS), deal, context);
  const fresh = deal(newGround(size, context), roomAfter(due, weak));
  // Once the bank has nothing fresh to spare, the day goes to reviews.
  due.push(...deal(allDue, roomAfter(due, weak, fresh)));
  const room = roomAfter(due, weak, fresh);
  const refresher = room > 0 ? deal(byFreshness(bank.examQuestions, progress), room) : [];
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
