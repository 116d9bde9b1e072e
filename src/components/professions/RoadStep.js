import { View } from 'react-native';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import CitationLink from '../basis/CitationLink';
import AppText from '../common/AppText';

const RoadStep = ({ step, number, isLast, onOpenBasis }) => {
  const styles = useStyles();
  return (
    <View style={styles.step} testID="road-step">
      <View style={styles.rail}>
        <View style={[layout.centre, styles.stone, isLast && styles.goal]}>
          <AppText variant="barLabel" color={isLast ? 'onPrimary' : 'primary'}>
            {number}
          </AppText>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <AppText variant="citation" role="heading" aria-level={3} isTurkish>
          {step.title}
        </AppText>
        <AppText variant="small" isTurkish>
          {step.text}
        </AppText>
        <CitationLink basis={step.basis} onPress={onOpenBasis} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  stone: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  goal: { backgroundColor: colors.primary },
  line: { flex: 1, width: 1.5, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: SPACE.xs },
}));

export default RoadStep;
