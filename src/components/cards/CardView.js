import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { cardStatus } from '../../domain/cards';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Meter from '../common/Meter';
import { Page } from '../frame/Screen';
import CitationLink from './CitationLink';
import FlipCard from './FlipCard';

const STATUS_COLORS = { due: 'warning', new: 'muted', known: 'success' };

/** One card of a deck, under its place in the deck and over its citation. */
const CardView = ({ card, study, place, total, onOpenBasis }) => {
  const t = useStrings(cardStrings);
  const status = cardStatus(card, study);
  return (
    <Page contentContainerStyle={[layout.page, styles.page]}>
      <View style={layout.spread}>
        <AppText variant="barLabel" testID="deck-place">{`${place + 1} / ${total}`}</AppText>
        <AppText variant="barLabel" color={STATUS_COLORS[status]} testID="card-status">
          {status === 'known' ? t.knownTimes(study.cards[card.id].knownCount) : t.statuses[status]}
        </AppText>
      </View>
      <Meter share={place / total} />
      <View style={styles.card}>
        <FlipCard card={card} />
        <CitationLink basis={card.basis} onPress={onOpenBasis} style={layout.centre} />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  card: { flexGrow: 1, gap: SPACE.xs, paddingTop: SPACE.sm },
});

export default CardView;
