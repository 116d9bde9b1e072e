import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { PRACTICE_SIZES } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { todaysPlan } from '../../domain/plan';
import { useStartSession } from '../../hooks/useStartSession';
import coachStrings from '../../locales/coach';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';

// A number stays on the line of the word that it counts.
const unbroken = (text) => text.replace(/(\d) /, '$1\u00A0');

const useStep = (study, opening) => {
  const navigation = useNavigation();
  const title = useStrings(commonStrings).modes.plan;
  const t = useStrings(coachStrings);
  const start = useStartSession(opening);
  const { size, parts, waiting, cards } = useMemo(() => todaysPlan(study), [study]);

  if (size > 0) {
    const contents = [
      ...Object.entries(parts).map(([part, { length }]) => length > 0 && t.parts[part](length)),
      cards.length > 0 && t.thenCards(cards.length),
    ];
    return {
      title,
      detail: contents.filter(Boolean).map(unbroken).join(', '),
      note: waiting > 0 && study.today !== study.examDay && t.waiting,
      onPress: () => start('plan', { size }),
    };
  }
  if (cards.length > 0) {
    return { title, detail: t.cardsLeft(cards.length), onPress: () => navigation[opening]('PlanCards') };
  }
  const [extra] = PRACTICE_SIZES;
  return {
    title: t.planDone,
    detail: t.oneMore(extra),
    isDone: true,
    onPress: () => start('plan', { size: extra }),
  };
};

/** The one next step: today's questions, then today's cards, then a little more for those who want it. */
const PlanStep = ({ study, opening = 'navigate' }) => {
  const styles = useStyles();
  const { title, detail, note, isDone, onPress } = useStep(study, opening);
  const ink = (whenDone) => (isDone ? whenDone : 'onPrimary');

  return (
    <Panel
      onPress={onPress}
      style={[layout.tightRow, styles.step, !isDone && styles.filled]}
      testID="next-step"
    >
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="heading" color={ink('success')}>
          {title}
        </AppText>
        <AppText variant="small" color={ink('text')}>
          {detail}
        </AppText>
        {note && (
          <AppText variant="caption" color="onPrimary">
            {note}
          </AppText>
        )}
      </View>
      <Icon name="right" color={ink('muted')} size={SPACE.xxl} />
    </Panel>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  step: { paddingRight: SPACE.sm },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default PlanStep;
