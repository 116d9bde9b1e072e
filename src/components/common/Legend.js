import { StyleSheet, View } from 'react-native';
import layout from '../../styles/layout';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from './AppText';

/** Each entry is `{ label, style }`, where `style` draws its swatch. */
const Legend = ({ entries }) => (
  <View style={[layout.wrap, styles.legend]}>
    {entries.map(({ label, style }) => (
      <View key={label} style={styles.entry}>
        <View style={[styles.swatch, style]} />
        <AppText variant="barCaption" color="muted">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: { columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SPACE.lg, height: SPACE.lg, borderRadius: RADIUS.bar, borderWidth: 2 },
});

export default Legend;
