import { useState } from 'react';
import Button from '../components/common/Button';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import Sheet from '../components/common/Sheet';
import Screen from '../components/frame/Screen';
import AppearanceSection from '../components/preferences/AppearanceSection';
import DataSection from '../components/preferences/DataSection';
import ExamDatePicker from '../components/preferences/ExamDatePicker';
import GoalPicker from '../components/preferences/GoalPicker';
import ReminderTimePicker from '../components/preferences/ReminderTimePicker';
import StudySection from '../components/preferences/StudySection';
import { useStrings } from '../contexts/AppearanceContext';
import { useSetting } from '../hooks/useSetting';
import commonStrings from '../locales/common';
import preferenceStrings from '../locales/preferences';

const PreferencesScreen = ({ navigation, route }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(preferenceStrings);
  const [examDate, setExamDate] = useSetting('examDate');
  const [editing, setEditing] = useState(route.params?.sheet);
  const handleClose = () => setEditing(null);

  const [label, Picker] =
    {
      date: [t.examDate, ExamDatePicker],
      goal: [t.dailyGoal, GoalPicker],
      time: [t.reminderTime, ReminderTimePicker],
    }[editing] ?? [];
  const sheet = editing && (
    <Sheet label={label} onClose={handleClose}>
      <Picker />
      <Button label={common.done} onPress={handleClose} testID="done" />
      {editing === 'date' && examDate && (
        <Button variant="quiet" label={t.clearDate} onPress={() => setExamDate(null)} testID="clear-date" />
      )}
    </Sheet>
  );

  return (
    <Screen title={common.settings} sheet={sheet}>
      <StudySection onEdit={setEditing} />
      <AppearanceSection />
      <DataSection />
      <RowGroup>
        <ListRow
          icon="info"
          title={common.about}
          onPress={() => navigation.navigate('About')}
          testID="open-about"
        />
        <ListRow
          icon="privacy"
          title={common.privacy}
          onPress={() => navigation.navigate('Privacy')}
          testID="open-privacy"
        />
      </RowGroup>
    </Screen>
  );
};

export default PreferencesScreen;
