import { View } from 'react-native';
import { EXAM_QUESTIONS, PASS_MARK } from '../../constants/exam';
import { useTheme } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';

const along = (score) => `${(score / EXAM_QUESTIONS) * 100}%`;

const centredOn = (width, height) => ({ position: 'absolute', width, height, marginLeft: -width / 2 });

/** A forecast and its range on the whole scale, against the pass mark. The words beside it say the same. */
const RangeBar = ({ expected, low, high, color }) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.scale}>
        <View style={styles.track} />
        <View style={[styles.range, { backgroundColor, left: along(low), width: along(high - low) }]} />
        <View style={[styles.passMark, { left: along(PASS_MARK) }]} />
        <View style={[styles.expected, { backgroundColor, left: along(expected) }]} />
      </View>
      <View style={layout.spread}>
        {[0, EXAM_QUESTIONS].map((end) => (
          <AppText key={end} variant="barCaption" color="muted">
            {end}
          </AppText>
        ))}
        <AppText variant="barLabel" style={[layout.centreText, styles.passLabel, { left: along(PASS_MARK) }]}>
          {PASS_MARK}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  chart: { marginBottom: SPACE.xs },
  scale: { height: SPACE.xxl, justifyContent: 'center' },
  track: { height: SPACE.xs, borderRadius: RADIUS.bar, backgroundColor: colors.track },
  range: { position: 'absolute', height: SPACE.lg, borderRadius: RADIUS.bar, opacity: 0.45 },
  expected: { ...centredOn(SPACE.sm, SPACE.sm), borderRadius: RADIUS.round },
  passMark: { ...centredOn(2, SPACE.xl), backgroundColor: colors.text },
  passLabel: centredOn(SPACE.xxl),
}));

export default RangeBar;
