import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { weekOf } from '../../domain/days';
import { currentStreak } from '../../domain/streak';
import { useSetting } from '../../hooks/useSetting';
import commonStrings from '../../locales/common';
import homeStrings from '../../locales/home';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import GoalRing from '../charts/GoalRing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';

/** The streak with its week, beside today's progress towards the goal. */
const TodaySummary = ({ days, today }) => {
  const styles = useStyles();
  const { weekdays } = useStrings(commonStrings);
  const t = useStrings(homeStrings);
  const [goal] = useSetting('dailyGoal');
  const answered = days[today]?.answered ?? 0;
  const streak = currentStreak(days, today);
  const week = weekOf(today);

  return (
    <Panel style={styles.summary}>
      <View style={styles.streak}>
        <View accessible style={styles.count} testID="streak">
          <Icon name="streak" color={streak > 0 ? 'warning' : 'muted'} size={SPACE.xl} />
          <AppText variant="title">{streak}</AppText>
          <AppText variant="small" color="muted">
            {t.streak}
          </AppText>
        </View>
        <View
          accessible
          role="img"
          aria-label={t.thisWeek(week.filter((day) => days[day]).length)}
          style={styles.week}
        >
          {week.map((day, index) => (
            <View key={day} style={styles.day}>
              <View style={[styles.dot, day === today && styles.today, days[day] && styles.studied]} />
              <AppText variant="tab" color={day === today ? 'primary' : 'muted'}>
                {weekdays[index][0]}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t.goalProgress(answered, goal)}
        style={styles.day}
        testID="goal"
      >
        <GoalRing share={answered / goal}>
          <AppText variant="barTitle">{answered}</AppText>
          <AppText variant="barCaption" color="muted">{`/ ${goal}`}</AppText>
        </GoalRing>
        <AppText variant="barCaption" color="muted">
          {t.goal}
        </AppText>
      </View>
    </Panel>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  streak: { flex: 1, gap: SPACE.lg },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACE.xs },
  dot: { width: SPACE.lg, height: SPACE.lg, borderRadius: RADIUS.round, backgroundColor: colors.track },
  today: { borderWidth: 2, borderColor: colors.primary },
  studied: { backgroundColor: colors.primary },
}));

export default TodaySummary;
