import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Meter from '../components/common/Meter';
import Panel from '../components/common/Panel';
import Screen from '../components/frame/Screen';
import { BackButton } from '../components/frame/TitleBar';
import ExamDatePicker from '../components/preferences/ExamDatePicker';
import GoalPicker from '../components/preferences/GoalPicker';
import ReminderHint from '../components/preferences/ReminderHint';
import ReminderTimePicker from '../components/preferences/ReminderTimePicker';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { useSetting } from '../hooks/useSetting';
import commonStrings from '../locales/common';
import preferenceStrings from '../locales/preferences';
import layout from '../styles/layout';

const STEPS = [
  { name: 'date', Picker: ExamDatePicker },
  { name: 'goal', Picker: GoalPicker },
  { name: 'reminder', Picker: ReminderTimePicker },
];

const OnboardingScreen = ({ navigation, route }) => {
  const { reminder, notices, services } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(preferenceStrings);
  const [examDate] = useSetting('examDate');
  const [, setOnboarded] = useSetting('onboarded');
  const step = route.params?.step ?? 0;
  const { name, Picker } = STEPS[step];
  const isLast = step === STEPS.length - 1;
  const canRemind = services.reminders.isAvailable;

  const handleRemind = async () => {
    await reminder.getState().turnOn();
    if (reminder.getState().obstacle === 'denied') notices.getState().showToast(t.obstacles.denied);
    setOnboarded(true);
  };

  const labels = {
    date: examDate ? t.next : t.skip,
    goal: t.next,
    reminder: canRemind ? t.remindMe : t.begin,
  };
  const footer = (
    <>
      {isLast && canRemind && (
        <Button
          isInBar
          variant="outline"
          label={t.skip}
          onPress={() => setOnboarded(true)}
          style={layout.fill}
          testID="onboarding-reminder-skip"
        />
      )}
      <Button
        isInBar
        label={labels[name]}
        onPress={isLast ? handleRemind : () => navigation.push('Onboarding', { step: step + 1 })}
        style={layout.fill}
        testID={`onboarding-${name}-next`}
      />
    </>
  );

  return (
    <Screen title={common.appName} start={step > 0 ? <BackButton /> : null} footer={footer}>
      <View style={layout.stack}>
        <AppText variant="label" color="primary">
          {t.step(step + 1, STEPS.length)}
        </AppText>
        <Meter share={(step + 1) / STEPS.length} />
      </View>
      <View style={layout.tightStack}>
        <AppText variant="title" role="heading" aria-level={2}>
          {t.steps[name].title}
        </AppText>
        <AppText color="muted">{t.steps[name].hint}</AppText>
      </View>
      {isLast && !canRemind && <ReminderHint />}
      <Panel>
        <Picker />
      </Panel>
    </Screen>
  );
};

export default OnboardingScreen;
