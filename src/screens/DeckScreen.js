import { useState } from 'react';
import BasisSheet from '../components/basis/BasisSheet';
import CardView from '../components/cards/CardView';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import SubjectFilter from '../components/subjects/SubjectFilter';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { deckStanding } from '../domain/cards';
import { useBankItem } from '../hooks/useBankParts';
import { useDeck } from '../hooks/useDeck';
import { useScreenStore } from '../hooks/useScreenStore';
import cardStrings from '../locales/cards';
import commonStrings from '../locales/common';
import layout from '../styles/layout';

/** Takes `kind`, and optionally a `subjectId` or `topicId` to narrow the deck and a `cardId` to put first. */
const DeckScreen = ({ route }) => {
  const { kind } = route.params;
  const { bank, progress } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(cardStrings);
  const known = useScreenStore(progress, (state) => state.cards);
  const { scope, cards, place, redeal, grade } = useDeck(route.params);
  const [card, loading] = useBankItem(cards[place]?.id);
  const [basisOf, setBasisOf] = useState(null);

  const handleGrade = (knewIt) => {
    setBasisOf(null);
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
      title={common.decks[kind]}
      footer={footer}
      sheet={basisOf && <BasisSheet basis={basisOf.basis} onClose={() => setBasisOf(null)} />}
    >
      <SubjectFilter
        offersAll
        subjects={bank.subjectsWithCards(kind)}
        value={scope.subjectId ?? null}
        onChange={(subjectId) => redeal({ kind, subjectId })}
      />
      {!loading.isReady && <Waiting {...loading} />}
      {card && (
        <CardView
          key={card.id}
          card={card}
          known={known[card.id]}
          place={place}
          total={cards.length}
          onOpenBasis={() => setBasisOf(card)}
        />
      )}
      {place === cards.length && (
        <EmptyState
          icon="cards"
          message={t.deckDone(deckStanding(cards, known))}
          actionLabel={t.goAgain}
          onAction={() => redeal({ ...scope, cardId: null })}
        />
      )}
    </Screen>
  );
};

export default DeckScreen;
