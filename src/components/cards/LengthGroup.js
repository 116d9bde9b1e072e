import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** The heading of all the deadlines of one length. */
export const LengthHeading = ({ group, isOpen, onPress }) => {
  const styles = useStyles();
  const t = useStrings(cardStrings);
  return (
    <View style={styles.sticky}>
      <Touchable
        onPress={onPress}
        aria-expanded={isOpen}
        style={[layout.row, styles.heading, isOpen && styles.open]}
        testID={`length-${group.id}`}
      >
        <AppText variant="barTitle" color={isOpen ? 'primary' : 'text'} style={layout.fill}>
          {t.period(group)}
        </AppText>
        <AppText variant="barCaption" color="muted">
          {t.deadlines(group.entries.length)}
        </AppText>
        <Icon name={isOpen ? 'up' : 'down'} color="muted" />
      </Touchable>
    </View>
  );
};

export const DeadlineRow = ({ card, period, onPress }) => {
  const styles = useStyles();
  const t = useStrings(cardStrings);
  return (
    <Touchable onPress={onPress} style={styles.row} testID="deadline-row">
      <AppText variant="barLabel" color="primary">
        {useApp().bank.cite(card.basis[0])}
      </AppText>

      <AppText variant="small" isTurkish>
        {card.front}
      </AppText>
      <AppText variant="caption" color="muted">{`${t.startsAt}: ${period.from}`}</AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sticky: { paddingTop: SPACE.sm, backgroundColor: colors.background },
  heading: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.primary },
  row: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
}));
