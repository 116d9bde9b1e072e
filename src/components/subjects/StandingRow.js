import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { PASSING_ACCURACY } from '../../domain/scoring';
import commonStrings from '../../locales/common';
import { SIZE } from '../../styles/theme';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import Meter from '../common/Meter';

/** A row with how much of some questions is solved, and how well. */
const StandingRow = ({ standing, note, ...row }) => {
  const t = useStrings(commonStrings);
  const { accuracy, solved, total } = standing;
  const end = (
    <AppText
      variant="barLabel"
      color={accuracy >= PASSING_ACCURACY ? 'success' : 'muted'}
      style={styles.accuracy}
    >
      {t.percent(accuracy)}
    </AppText>
  );
  return (
    <ListRow {...row} end={end}>
      <AppText variant="caption" color="muted">
        {[t.solvedOf(standing), note].filter(Boolean).join(' · ')}
      </AppText>
      <Meter share={solved / total} />
    </ListRow>
  );
};

const styles = StyleSheet.create({ accuracy: { minWidth: SIZE.badge, textAlign: 'right' } });

export default StandingRow;
