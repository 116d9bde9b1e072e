import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/AppearanceContext';
import { PASSING_ACCURACY } from '../../domain/scoring';
import layout from '../../styles/layout';
import ChartText from './ChartText';

const WIDTH = 244;
const HEIGHT = 186;
const CENTRE = WIDTH / 2;
const ARC_RADIUS = 96;
const STROKE = 12;
const SWEEP = (4 * Math.PI) / 3;

const pointAt = (share, radius = ARC_RADIUS) => {
  const angle = (share - 0.5) * SWEEP;
  return { x: CENTRE + radius * Math.sin(angle), y: CENTRE - radius * Math.cos(angle) };
};

const arcTo = (share) => {
  const [from, to] = [pointAt(0), pointAt(share)];
  return `M ${from.x} ${from.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 ${Number(share * SWEEP > Math.PI)} 1 ${to.x} ${to.y}`;
};

/** The share of correct answers on an arc, with a notch at the pass mark. `children` sit inside it. */
const ScoreArc = ({ share, label, notchLabel, children }) => {
  const { colors } = useTheme();
  const [inner, outer, caption] = [-STROKE, STROKE, STROKE * 2.2].map((offset) =>
    pointAt(PASSING_ACCURACY, ARC_RADIUS + offset),
  );
  const stroke = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' };
  return (
    <View accessible role="img" aria-label={label} style={styles.arc}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={arcTo(1)} stroke={colors.track} {...stroke} />
        {share > 0 && (
          <Path
            d={arcTo(share)}
            stroke={share >= PASSING_ACCURACY ? colors.success : colors.primary}
            {...stroke}
          />
        )}
        <Line x1={inner.x} y1={inner.y} x2={outer.x} y2={outer.y} stroke={colors.text} strokeWidth={2.5} />
        <ChartText {...caption} isStrong>
          {notchLabel}
        </ChartText>
      </Svg>
      <View style={[layout.centre, styles.inside]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  arc: { alignSelf: 'center' },
  inside: { position: 'absolute', left: 0, right: 0, top: CENTRE * 0.4, bottom: 0 },
});

export default ScoreArc;
