import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { PASSING_ACCURACY } from '../../domain/scoring';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import Meter from '../common/Meter';

/** A row with how much of some questions is solved, and how well. */
const StandingRow = ({ standing, note, ...row }) => {
  const t = useStrings(commonStrings);
  const { accuracy, solved, total } = standing;
  return (
    <ListRow {...row} end={false}>
      <View style={styles.facts}>
        {accuracy !== null && (
          <AppText
            variant="label"
            color={accuracy >= PASSING_ACCURACY ? 'success' : 'primary'}
          >{`${t.accuracy} ${t.percent(accuracy)}`}</AppText>
        )}
        {note && (
          <AppText variant="small" color="muted">
            {note}
          </AppText>
        )}
      </View>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <Meter share={solved / total} />
        </View>
        <AppText variant="barCaption" color="muted">
          {t.solvedOf(standing)}
        </AppText>
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md } });

export default StandingRow;
