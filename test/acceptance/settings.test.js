import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createRecordingReminders } from '../fakes/recordingReminders';
import {
  answerMany,
  isShown,
  launch,
  openHome,
  setForeground,
  startPractice,
  tap,
  the,
} from '../support/screens';

test('acceptance 1, first launch', async () => {
  const { reminders } = await launch(
    createFakeServices({ reminders: createRecordingReminders({ answer: 'denied' }) }),
  );
  await tap('onboarding-date-next');
  expect(the('daily-goal')).toHaveTextContent('30');
  await tap('onboarding-goal-next');
  expect(the('reminder-time')).toHaveTextContent('20:00');
  await tap('onboarding-reminder-next');

  expect(the('goal')).toHaveAccessibleName('Today’s goal: 0 of 30 questions');
  await tap('tile-settings');
  expect(the('reminder-switch')).not.toBeChecked();
  expect(the('reminder-hint')).toHaveTextContent(/Open system settings/);
  expect(reminders.calls).not.toContain('schedule 20:00');
});

test('scenario 17: a dropped reminder is restored, and a withdrawn permission switches it off', async () => {
  const services = await openHome();
  services.reminders.scheduled = null;
  await launch(services);
  expect(services.reminders.scheduled.time).toBe('20:00');

  await tap('tile-settings');
  expect(the('reminder-switch')).toBeChecked();
  services.reminders.status = 'denied';
  await setForeground(true);
  expect(the('reminder-switch')).not.toBeChecked();
  expect(isShown('reminder-hint')).toBe(true);
  expect(services.reminders.scheduled).toBeNull();
});

test('the daily goal stays between 10 and 200', async () => {
  await openHome();
  await tap('tile-settings', 'edit-goal', 'goal-preset-10', 'daily-goal-down');
  expect(the('daily-goal')).toHaveTextContent('10');
  await tap('goal-preset-100', ...Array(22).fill('daily-goal-up'));
  expect(the('daily-goal')).toHaveTextContent('200');
});

test('the language follows the device until it is switched, and the theme starts dark', async () => {
  const services = await openHome({ deviceLanguage: 'tr' });
  await tap('tile-settings');
  expect(the('theme-dark')).toBeChecked();
  expect(the('text-size')).toHaveTextContent('%100');
  await tap('language-en', 'theme-light', 'text-size-up');
  await launch(services);
  expect(screen.getByText('My Mistakes')).toHaveStyle({ color: '#2C3E50', fontSize: 16 });
  expect(services.reminders.scheduled.message.title).toBe('Time to study');
});

test('reset asks first, deletes the progress and keeps the settings; a backup brings it back', async () => {
  const services = await openHome();
  await startPractice();
  await tap('favourite');
  await answerMany(2, false);
  await launch(services);
  await tap('tile-settings', 'theme-light', 'back-up', 'reset', 'cancel', 'back');
  expect(the('tile-mistakes')).toHaveTextContent(/2 questions/);

  await tap('tile-settings', 'reset', 'confirm');
  expect(the('theme-light')).toBeChecked();
  await tap('back');
  expect(the('tile-mistakes')).toHaveTextContent(/0 questions/);
  expect(isShown('resume-banner')).toBe(false);

  expect(services.files.saved.name).toBe('hedef84-2027-01-08.json');
  services.files.toPick = services.files.saved.text.slice(0, -9);
  await tap('tile-settings', 'restore');
  expect(the('dialog')).toHaveTextContent(/cut short.*Nothing has changed/);
  services.files.toPick = services.files.saved.text;
  await tap('cancel', 'restore');
  expect(the('dialog')).toHaveTextContent(/8 January 2027 Answers: 2 Mock exams: 0 Favourites: 1/);
  await tap('confirm', 'back');
  expect(the('tile-mistakes')).toHaveTextContent(/2 questions/);
  expect(the('resume-banner')).toHaveTextContent(/2 of 10/);
});
