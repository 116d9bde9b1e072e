import { View } from 'react-native';
import { PRACTICE_SIZES } from '../../constants/study';
import { useApp } from '../../contexts/AppContext';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { nextStep } from '../../domain/nextStep';
import { useStartSession } from '../../hooks/useStartSession';
import homeStrings from '../../locales/home';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const [SHORT_TEST] = PRACTICE_SIZES;

const NextStep = ({ progress }) => {
  const styles = useStyles();
  const language = useLanguage();
  const t = useStrings(homeStrings);
  const start = useStartSession();
  const { mode, subject, mistakes } = nextStep(useApp().bank.subjects, progress);
  const size = mode === 'mistakes' ? mistakes : SHORT_TEST;

  return (
    <Touchable
      onPress={() => start(mode, { subjectId: subject.id, size })}
      style={[layout.row, styles.step]}
      testID="next-step"
    >
      <View style={layout.fill}>
        <AppText variant="label" color="onPrimary">
          {t.nextStep}
        </AppText>
        <AppText variant="heading" color="onPrimary">
          {subject.name[language]}
        </AppText>
        <AppText variant="small" color="onPrimary">
          {mode === 'mistakes' ? t.mend(size) : t.practise(size)}
        </AppText>
      </View>
      <Icon name="right" color="onPrimary" size={SPACE.xxl} />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  step: {
    padding: SPACE.lg,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));

export default NextStep;
