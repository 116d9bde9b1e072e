import { useEffect, useState } from 'react';
import { useApp } from '../contexts/AppContext';

/** One pass through the cards that `deal()` gives. Its order is fixed, so that grading a card moves no other. */
export const useDeck = (deal) => {
  const { progress } = useApp();
  const [pass, setPass] = useState(() => ({ cards: deal(), place: 0 }));

  useEffect(() => progress.getState().closeDeck, [progress]);

  return {
    ...pass,
    restart: (cards) => setPass({ cards, place: 0 }),
    grade: (knewIt) => {
      progress.getState().reviewCard(pass.cards[pass.place].id, knewIt);
      setPass({ ...pass, place: pass.place + 1 });
    },
  };
};
