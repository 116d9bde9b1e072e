import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import { useSetting } from '../../hooks/useSetting';
import commonStrings from '../../locales/common';
import preferenceStrings from '../../locales/preferences';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import ReminderHint from './ReminderHint';
import SwitchRow from './SwitchRow';

const StudySection = ({ onEdit }) => {
  const { reminder, services } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(preferenceStrings);
  const dates = useDates();
  const [examDate] = useSetting('examDate');
  const [goal] = useSetting('dailyGoal');
  const [time] = useSetting('reminderTime');
  const [isOn, setOn] = useSetting('reminderOn');
  const { isAvailable } = services.reminders;

  return (
    <Section title={t.study}>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={t.examDate}
          detail={examDate ? dates.ofIso(examDate) : t.notSet}
          onPress={() => onEdit('date')}
          testID="edit-date"
        />
        <ListRow
          icon="goal"
          title={t.dailyGoal}
          detail={common.questions(goal)}
          onPress={() => onEdit('goal')}
          testID="edit-goal"
        />
        <ListRow
          icon="time"
          title={t.reminderTime}
          detail={time}
          onPress={() => onEdit('time')}
          testID="edit-time"
        />
        <SwitchRow
          icon="reminder"
          title={t.reminder}
          detail={isOn && isAvailable ? t.on : t.off}
          isOn={isOn && isAvailable}
          disabled={!isAvailable}
          onChange={(turnsOn) => (turnsOn ? reminder.getState().turnOn() : setOn(false))}
          testID="reminder-switch"
        />
      </RowGroup>
      <ReminderHint />
    </Section>
  );
};

export default StudySection;
