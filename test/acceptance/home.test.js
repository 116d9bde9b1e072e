import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import {
  answer,
  answerMany,
  isShown,
  launch,
  openHome,
  setForeground,
  shownQuestionId,
  startExam,
  startPractice,
  tap,
  the,
  wait,
} from '../support/screens';

let services;
beforeEach(async () => {
  services = await openHome();
});

const launchAt = (time, zone) => {
  services.clock.set(time, zone);
  return launch(services);
};

const answerTheDaily = async () => {
  await tap('daily-question');
  const id = await answer(true);
  await tap('finish-session');
  return id;
};

test('acceptance 2, countdown', async () => {
  expect(the('countdown')).toHaveTextContent(/^Set exam date/);
  await tap('countdown', 'day-2027-01-18', 'done', 'back');
  expect(the('countdown')).toHaveTextContent(/^10days to the exam/);
  await launchAt('2027-01-18T07:00+03:00');
  expect(the('countdown')).toHaveTextContent(/^The exam is today/);
  await launchAt('2027-01-19T00:01+03:00');
  expect(the('countdown')).toHaveTextContent(/^Exam date passed/);
});

test('the question of the day stays for the local day, and changes at midnight', async () => {
  const first = await answerTheDaily();
  await launchAt('2027-01-08T23:59:58+03:00');
  expect(the('daily-question')).toHaveTextContent(/Answered today/);
  await tap('daily-question');
  expect(shownQuestionId()).toBe(first);
  expect(screen.getByText('Your answer: correct')).toBeOnTheScreen();
  await tap('back');
  await wait(3000);
  expect(await answerTheDaily()).not.toBe(first);
  expect(the('streak')).toHaveTextContent(/^2day/);
  expect(isShown('resume-banner')).toBe(false);
});

test('scenario 12: a clock change does not break the streak, and a missed day does', async () => {
  for (const time of ['2027-03-27T00:10+01:00', '2027-03-28T23:50+02:00', '2027-03-29T00:10+02:00']) {
    await launchAt(time, 'Europe/Berlin');
    await answerTheDaily();
  }
  expect(the('streak')).toHaveTextContent(/^3day/);
  services.clock.set('2027-03-31T00:10+02:00');
  await setForeground(true);
  expect(the('streak')).toHaveTextContent(/^0day/);
  await tap('tab-statistics');
  expect(the('longest-streak')).toHaveTextContent('3');
});

test('scenario 13: flying west into yesterday does not drop the streak', async () => {
  await answerTheDaily();
  await launchAt('2027-01-09T00:30+03:00');
  await answerTheDaily();
  await launchAt('2027-01-08T21:45Z', 'Europe/London');
  expect(the('streak')).toHaveTextContent(/^2day/);
});

test('scenario 14: a mock counts on each day that it was answered, without telling how well', async () => {
  await launchAt('2027-01-11T20:00+03:00');
  await startExam();
  await answerMany(60, false);
  await launch(services);
  expect(the('goal')).toHaveAccessibleName('Today’s goal: 60 of 30 questions');
  expect(the('tile-mistakes')).toHaveTextContent('My Mistakes0 questions');

  await launchAt('2027-01-12T20:00+03:00');
  await tap('resume-banner');
  await answerMany(5, true);
  await tap('finish-session', 'confirm', 'close-result');
  expect(the('streak')).toHaveTextContent(/^2day/);
  expect(the('goal')).toHaveAccessibleName('Today’s goal: 5 of 30 questions');

  await tap('tab-statistics');
  expect(the('day-2027-01-11')).toHaveAccessibleName('11 January 2027, 60 questions');
  expect(the('score-chart')).toHaveAccessibleName('Mock exam scores, oldest first: 5. The line is at 84.');
});

test.each([
  ['2027-04-01T00:30+03:00', 'Europe/Istanbul'],
  ['2027-04-01T23:30-07:00', 'America/Los_Angeles'],
])('scenario 15: the date picked at %s is the date stored and shown', async (time, zone) => {
  services = createFakeServices();
  await launchAt(time, zone);
  await tap('day-2027-04-25', 'onboarding-date-next', 'onboarding-goal-next', 'onboarding-reminder-skip');
  expect(services.storage.values.get('hedef84/0/settings')).toContain('["examDate","2027-04-25"]');
  expect(the('countdown')).toHaveTextContent('24days to the exam25 April 2027');
});

test('Statistics prompts a first test, then reads out each subject’s accuracy', async () => {
  await tap('tab-statistics');
  expect(the('empty-action')).toHaveTextContent('Start a first test');
  await tap('tab-home');
  await startPractice('tax');
  await answerMany(3, true);
  await answerMany(1, false);
  await tap('back', 'back', 'tab-statistics');
  expect(the('total-solved')).toHaveTextContent('4');
  expect(screen.getByLabelText('Tax Law: 75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Civil Law: not started')).toBeOnTheScreen();
});
