import { groupBy, sortBy } from './lists';

// Only for putting periods in order: in law a month is not 30 days, so the two never share a group.
const HOURS_IN = { hour: 1, day: 24, workday: 25, week: 169, month: 731, year: 8773 };

export const NO_CARD_PROGRESS = { cards: {} };

export const foldReviews = (progress, reviews) => {
  const cards = { ...progress.cards };
  reviews.forEach(({ cardId, knewIt, reviewedAt }) => {
    const knownCount = (cards[cardId]?.knownCount ?? 0) + Number(knewIt);
    cards[cardId] = { knownCount, lastSeenAt: reviewedAt, due: !knewIt };
  });
  return { cards };
};

const STATUS_ORDER = ['due', 'new', 'known'];

export const cardStatus = (known) => {
  if (!known) return 'new';
  return known.due ? 'due' : 'known';
};

/** Due cards, then new ones, then the known; within each, those seen longest ago first. */
export const orderDeck = (cards, known) =>
  sortBy(
    sortBy(cards, ({ id }) => known[id]?.lastSeenAt ?? 0),
    ({ id }) => STATUS_ORDER.indexOf(cardStatus(known[id])),
  );

export const deckStanding = (cards, known) => {
  const counts = { total: cards.length, due: 0, new: 0, known: 0 };
  cards.forEach(({ id }) => {
    counts[cardStatus(known[id])] += 1;
  });
  return counts;
};

/** Every period of the given deadline cards, grouped by its length, shortest first. */
export const groupByLength = (cards) => {
  const entries = cards.flatMap((card) => card.periods.map((period) => ({ card, period })));
  const groups = [...groupBy(entries, ({ period }) => `${period.amount}-${period.unit}`)].map(
    ([id, members]) => {
      const { amount, unit } = members[0].period;
      return { id, amount, unit, entries: members };
    },
  );
  return sortBy(groups, ({ amount, unit }) => amount * HOURS_IN[unit]);
};
