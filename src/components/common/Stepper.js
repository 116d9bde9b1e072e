import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `onStep` is given -1 or 1. */
const Stepper = ({ label, shown, onStep, isLowest, isHighest, testID }) => {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const button = { color: 'primary', style: styles.button };
  return (
    <View style={layout.spread}>
      <IconButton
        {...button}
        icon="minus"
        label={t.lower(label)}
        disabled={isLowest}
        onPress={() => onStep(-1)}
        testID={`${testID}-down`}
      />
      <View style={layout.fill}>
        <AppText variant="title" aria-live="polite" style={layout.centreText} testID={testID}>
          {shown}
        </AppText>
        <AppText variant="caption" color="muted" style={layout.centreText}>
          {label}
        </AppText>
      </View>
      <IconButton
        {...button}
        icon="plus"
        label={t.raise(label)}
        disabled={isHighest}
        onPress={() => onStep(1)}
        testID={`${testID}-up`}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: { borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.border },
}));

export default Stepper;
