import { SECONDS_PER_QUESTION } from '../../constants/exam';
import { DAILY_GOAL } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import preferenceStrings from '../../locales/preferences';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import ChipRow from '../common/ChipRow';
import Stepper from '../common/Stepper';

const { min, max, step, initial } = DAILY_GOAL;
const PRESETS = [min, initial, 50, 100].map((value) => ({ value, label: String(value) }));

const GoalPicker = () => {
  const t = useStrings(preferenceStrings);
  const [goal, setGoal] = useSetting('dailyGoal');
  const handleStep = (direction) => setGoal(Math.min(max, Math.max(min, goal + direction * step)));
  return (
    <>
      <Stepper
        label={t.questionsADay}
        shown={goal}
        onStep={handleStep}
        isLowest={goal === min}
        isHighest={goal === max}
        testID="daily-goal"
      />
      <ChipRow label={t.dailyGoal} options={PRESETS} value={goal} onChange={setGoal} testID="goal-preset" />
      <AppText variant="small" color="muted" style={layout.centreText}>
        {t.goalMinutes(Math.round((goal * SECONDS_PER_QUESTION) / 60))}
      </AppText>
    </>
  );
};

export default GoalPicker;
