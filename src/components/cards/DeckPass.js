import { useState } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import { deckStanding } from '../../domain/cards';
import { useBankItem } from '../../hooks/useBankParts';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import BasisSheet from '../basis/BasisSheet';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Waiting from '../common/Waiting';
import Screen from '../frame/Screen';
import CardView from './CardView';

/** The screen for one pass, as `useDeck` gives it. `children` go over the card, and `endLabel` comes last. */
const DeckPass = ({ title, deck: { cards, place, grade }, study, endLabel, onEnd, children }) => {
  const t = useStrings(cardStrings);
  const [card, loading] = useBankItem(cards[place]?.id);
  const [showsBasis, setShowsBasis] = useState(false);

  const handleGrade = (knewIt) => {
    setShowsBasis(false);
    grade(knewIt);
  };

  const footer = card && (
    <>
      <Button
        isInBar
        variant="outline"
        label={t.reviewAgain}
        onPress={() => handleGrade(false)}
        style={layout.fill}
        testID="review-again"
      />
      <Button
        isInBar
        icon="check"
        label={t.knewIt}
        onPress={() => handleGrade(true)}
        style={layout.fill}
        testID="knew-it"
      />
    </>
  );

  return (
    <Screen
      isBare
      title={title}
      footer={footer}
      sheet={showsBasis && <BasisSheet item={card} onClose={() => setShowsBasis(false)} />}
    >
      {children}
      {!loading.isReady && <Waiting {...loading} />}
      {card && (
        <CardView
          key={card.id}
          card={card}
          study={study}
          place={place}
          total={cards.length}
          onOpenBasis={() => setShowsBasis(true)}
        />
      )}
      {place === cards.length && (
        <EmptyState
          icon="cards"
          message={cards.length > 0 ? t.deckDone(deckStanding(cards, study)) : t.noCards}
          actionLabel={endLabel}
          onAction={onEnd}
        />
      )}
    </Screen>
  );
};

export default DeckPass;
