import { screen } from '@testing-library/react-native';
import * as content from '../../src/bank/generated/content';
import {
  answerMany,
  isShown,
  launch,
  openHome,
  startExam,
  startPractice,
  tap,
  the,
  wait,
} from '../support/screens';

const refuse = () => {
  throw new Error('The disk refused');
};

const { parts } = content;
const withPart = (name, load) => ({ content: { ...content, parts: { ...parts, [name]: load } } });

afterEach(() => jest.restoreAllMocks());

test('scenario 10: on a full disk the candidate is told, and nothing is lost', async () => {
  const services = await openHome();
  await startPractice();
  services.storage.beforeWrite = refuse;
  await answerMany(3, false);
  expect(the('storage-notice')).toHaveTextContent(/cannot be saved/);

  services.storage.beforeWrite = () => {};
  await wait(3000);
  expect(isShown('storage-notice')).toBe(false);
  await launch(services);
  expect(the('tile-mistakes')).toHaveTextContent(/3 questions/);
  expect(the('resume-banner')).toHaveTextContent(/3 of 10/);
});

test('a launch that can read nothing still opens Home, and the history returns by itself', async () => {
  const services = await openHome();
  await startPractice();
  await answerMany(2, false);
  services.storage.beforeRead = refuse;
  await launch(services);
  expect(the('storage-notice')).toHaveTextContent(/cannot be read/);
  expect(the('tile-mistakes')).toHaveTextContent(/0 questions/);
  expect(services.reminders.scheduled.time).toBe('20:00');

  services.storage.beforeRead = () => {};
  await wait(3000);
  expect(isShown('storage-notice')).toBe(false);
  expect(the('tile-mistakes')).toHaveTextContent(/2 questions/);
});

test('a rendering error shows the recovery screen and keeps the session', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = async () => {
    const part = await parts['constitutional-judiciary']();
    return { ...part, readQuestions: () => part.readQuestions().map((item) => ({ ...item, options: null })) };
  };
  await openHome(withPart('constitutional-judiciary', broken));
  await startExam();
  await answerMany(6, true);
  expect(screen.getByText(/Your answers and your session are safe/)).toBeOnTheScreen();
  await tap('empty-action');
  expect(the('resume-banner')).toHaveTextContent(/6 of 120/);
});

test('a subject that could not be fetched can be tried again', async () => {
  let isOnline = false;
  await openHome(withPart('tax', async () => (isOnline ? parts.tax() : refuse())));
  await startPractice('tax');
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  isOnline = true;
  await tap('empty-action');
  expect(isShown('option-A')).toBe(true);
});
