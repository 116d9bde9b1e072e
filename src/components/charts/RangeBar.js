import { View } from 'react-native';
import { PASS_MARK } from '../../constants/exam';
import { useTheme } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';

const SCALE_STEP = 12;

/** The scale is centred on the pass mark, and reaches further only as the range needs. */
const scaleFor = (low, high) => [
  Math.min(PASS_MARK - 2 * SCALE_STEP, Math.floor(low / SCALE_STEP) * SCALE_STEP),
  Math.max(PASS_MARK + 2 * SCALE_STEP, Math.ceil(high / SCALE_STEP) * SCALE_STEP),
];

const centredOn = (width, height) => ({ position: 'absolute', width, height, marginLeft: -width / 2 });

/** A forecast and its range against the pass mark. The words beside it say the same. */
const RangeBar = ({ expected, low, high, color }) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const [from, to] = scaleFor(low, high);
  const lengthOf = (points) => `${(points / (to - from)) * 100}%`;
  const along = (score) => lengthOf(score - from);
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.scale}>
        <View style={styles.track} />
        <View style={[styles.range, { backgroundColor, left: along(low), width: lengthOf(high - low) }]} />
        <View style={[styles.passMark, { left: along(PASS_MARK) }]} />
        <View style={[styles.expected, { backgroundColor, left: along(expected) }]} />
      </View>
      <View style={layout.spread}>
        {[from, to].map((end) => (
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
