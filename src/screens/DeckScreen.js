import DeckPass from '../components/cards/DeckPass';
import SubjectFilter from '../components/subjects/SubjectFilter';
import { useStrings } from '../contexts/AppearanceContext';
import { orderDeck } from '../domain/cards';
import { useDeck } from '../hooks/useDeck';
import { useStudy } from '../hooks/useStudy';
import cardStrings from '../locales/cards';
import commonStrings from '../locales/common';

/** Takes `kind`, and optionally a `subjectId` or `topicId` to narrow the deck and a `cardId` to put first. */
const DeckScreen = ({ navigation, route: { params } }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(cardStrings);
  const study = useStudy();
  const deal = (scope) => orderDeck(study.bank.deck(scope), study, scope.cardId);
  const deck = useDeck(() => deal(params));

  const dealAgain = (changes) => {
    const scope = { ...params, cardId: undefined, ...changes };
    navigation.setParams(scope);
    deck.restart(deal(scope));
  };

  return (
    <DeckPass
      title={common.decks[params.kind]}
      deck={deck}
      study={study}
      endLabel={t.goAgain}
      onEnd={() => dealAgain()}
    >
      <SubjectFilter
        offersAll
        subjects={study.bank.subjectsWithCards(params.kind)}
        value={params.subjectId ?? null}
        onChange={(subjectId) => dealAgain({ subjectId, topicId: undefined })}
      />
    </DeckPass>
  );
};

export default DeckScreen;
