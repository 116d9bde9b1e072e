import { View } from 'react-native';
import { useTheme } from '../../contexts/AppearanceContext';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';

/** A bar that repeats a figure given in words beside it, so a screen reader passes over it. */
const Meter = ({ share, color = 'primary' }) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(1, share || 0) * 100}%`, backgroundColor: useTheme().colors[color] },
        ]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: { height: SPACE.xs, borderRadius: RADIUS.bar, backgroundColor: colors.track },
  fill: { height: SPACE.xs, borderRadius: RADIUS.bar },
}));

export default Meter;
