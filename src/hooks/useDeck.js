import { useEffect, useState } from 'react';
import { useApp } from '../contexts/AppContext';
import { orderDeck } from '../domain/cards';
import { sortBy } from '../domain/lists';

/** One pass through a deck. Its order is fixed at the start, so that grading a card moves no other. */
export const useDeck = (initialScope) => {
  const { bank, progress } = useApp();

  const deal = (scope) => {
    const ordered = orderDeck(bank.deck(scope), progress.getState().cards);
    return { scope, place: 0, cards: sortBy(ordered, ({ id }) => Number(id !== scope.cardId)) };
  };
  const [pass, setPass] = useState(() => deal(initialScope));

  useEffect(() => progress.getState().closeDeck, [progress]);

  return {
    ...pass,
    redeal: (scope) => setPass(deal(scope)),
    grade: (knewIt) => {
      progress.getState().reviewCard(pass.cards[pass.place].id, knewIt);
      setPass({ ...pass, place: pass.place + 1 });
    },
  };
};
