import { useStrings } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import commonStrings from '../../locales/common';
import statisticsStrings from '../../locales/statistics';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS } from '../../styles/theme';
import Legend from '../common/Legend';
import MonthCalendar from '../common/MonthCalendar';

const StudyCalendar = ({ days }) => {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  const t = useStrings(statisticsStrings);
  const [goal] = useSetting('dailyGoal');

  const markOf = (day) =>
    days[day] && {
      isOutlined: true,
      isFilled: days[day].answered >= goal,
      note: common.questions(days[day].answered),
    };

  return (
    <>
      <MonthCalendar initialDay={useToday()} markOf={markOf} />
      <Legend
        entries={[
          { label: t.goalMet, style: [styles.studied, styles.met] },
          { label: t.studied, style: styles.studied },
        ]}
      />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  studied: { borderRadius: RADIUS.round, borderColor: colors.primary },
  met: { backgroundColor: colors.primary },
}));

export default StudyCalendar;
