import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const RoadStep = ({ step, number, isLast, onOpenBasis }) => {
  const styles = useStyles();
  return (
    <Touchable onPress={onOpenBasis} style={styles.step} testID="road-step">
      <View style={styles.rail}>
        <View style={[layout.centre, styles.stone, isLast && styles.goal]}>
          <AppText variant="barLabel" color={isLast ? 'onPrimary' : 'primary'}>
            {number}
          </AppText>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <View style={styles.head}>
          <AppText variant="citation" isTurkish>
            {step.title}
          </AppText>
          <View style={styles.citation}>
            <AppText variant="caption" color="primary">
              {useApp().bank.cite(step.basis[0])}
            </AppText>
            <Icon name="right" size={SIZE.smallIcon} />
          </View>
        </View>
        <AppText variant="small" isTurkish>
          {step.text}
        </AppText>
      </View>
    </Touchable>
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
  words: { flex: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  citation: { flexDirection: 'row', alignItems: 'center' },
}));

export default RoadStep;
