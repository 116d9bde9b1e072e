import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';

const DIAMETER = 80;
const STROKE = 7;
const CENTRE = DIAMETER / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, fill: 'none', strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * RING.r;

const GoalRing = ({ share, children }) => {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.fromTheTop}>
        <Circle {...RING} stroke={colors.track} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={share >= 1 ? colors.success : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[Math.min(1, share) * LENGTH, LENGTH]}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centre]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({ fromTheTop: { transform: [{ rotate: '-90deg' }] } });

export default GoalRing;
