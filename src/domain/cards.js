import { dueDay } from './due';
import { groupBy, sortBy } from './lists';
import { rememberCard } from './memory';

// Only for putting periods in order: in law a month is not 30 days, so the two never share a group.
const HOURS_IN = { hour: 1, day: 24, workday: 25, week: 169, month: 731, year: 8773 };

export const NO_CARD_PROGRESS = { cards: {} };

export const foldReviews = (progress, reviews) => {
  const cards = { ...progress.cards };
  reviews.forEach(({ cardId, knewIt, reviewedAt, day }) => {
    const knownCount = (cards[cardId]?.knownCount ?? 0) + Number(knewIt);
    cards[cardId] = {
      knownCount,
      lastSeenAt: reviewedAt,
      due: !knewIt,
      ...rememberCard(cards[cardId], { day, recalled: knewIt }),
    };
  });
  return { cards };
};

const STATUS_ORDER = ['due', 'new', 'known'];

/** A card is due from "review again" until it is known, and again when its day comes. */
export const cardStatus = ({ id }, { cards, today, examDay }) => {
  if (!cards[id]) return 'new';
  return cards[id].due || dueDay(cards[id], { today, examDay }) <= today ? 'due' : 'known';
};

/** The card with `firstId`, due cards, new ones, then the known; within each, those seen longest ago first. */
export const orderDeck = (deck, context, firstId) =>
  sortBy(
    sortBy(deck, ({ id }) => context.cards[id]?.lastSeenAt ?? 0),
    (card) => (card.id === firstId ? -1 : STATUS_ORDER.indexOf(cardStatus(card, context))),
  );

export const deckStanding = (deck, context) => {
  const counts = { total: deck.length, due: 0, new: 0, known: 0 };
  deck.forEach((card) => {
    counts[cardStatus(card, context)] += 1;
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
