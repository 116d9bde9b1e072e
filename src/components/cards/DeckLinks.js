import { useNavigation } from '@react-navigation/native';
import { DECKS } from '../../constants/study';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** The decks that a subject or a topic has cards in. */
const DeckLinks = ({ scope }) => {
  const { bank } = useApp();
  const navigation = useNavigation();
  const t = useStrings(commonStrings);
  const decks = DECKS.map((kind) => ({ kind, size: bank.deck({ ...scope, kind }).length })).filter(
    ({ size }) => size > 0,
  );
  if (decks.length === 0) return null;

  return (
    <RowGroup>
      {decks.map(({ kind, size }) => (
        <ListRow
          key={kind}
          icon={kind}
          title={t.decks[kind]}
          detail={t.cards(size)}
          onPress={() => navigation.navigate('Deck', { ...scope, kind })}
          testID={`open-deck-${kind}`}
        />
      ))}
    </RowGroup>
  );
};

export default DeckLinks;
