import DeckPass from '../components/cards/DeckPass';
import { useStrings } from '../contexts/AppearanceContext';
import { planCards } from '../domain/plan';
import { useDeck } from '../hooks/useDeck';
import { useStudy } from '../hooks/useStudy';
import commonStrings from '../locales/common';

const PlanCardsScreen = ({ navigation }) => {
  const t = useStrings(commonStrings);
  const study = useStudy();
  const deck = useDeck(() => planCards(study));
  return (
    <DeckPass
      title={t.modes.plan}
      deck={deck}
      study={study}
      endLabel={t.done}
      onEnd={() => navigation.popToTop()}
    />
  );
};

export default PlanCardsScreen;
