import { useStrings } from '../../contexts/AppearanceContext';
import { joinTime, splitTime, twoDigits } from '../../domain/days';
import { useSetting } from '../../hooks/useSetting';
import preferenceStrings from '../../locales/preferences';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import Stepper from '../common/Stepper';

const PARTS = { hour: { step: 1, cycle: 24 }, minute: { step: 5, cycle: 60 } };

const ReminderTimePicker = () => {
  const t = useStrings(preferenceStrings);
  const [time, setTime] = useSetting('reminderTime');
  const parts = splitTime(time);
  return (
    <>
      <AppText variant="hero" color="primary" style={layout.centreText} testID="reminder-time">
        {time}
      </AppText>
      {Object.entries(PARTS).map(([part, { step, cycle }]) => (
        <Stepper
          key={part}
          label={t[part]}
          shown={twoDigits(parts[part])}
          onStep={(direction) =>
            setTime(joinTime({ ...parts, [part]: (parts[part] + direction * step + cycle) % cycle }))
          }
          testID={`reminder-${part}`}
        />
      ))}
    </>
  );
};

export default ReminderTimePicker;
