import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { createFakeServices } from '../fakes/fakeServices';
import { createKillableStorage } from '../fakes/killableStorage';
import { bank } from './study';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
// Long enough for a write to start. The app's clock stands still meanwhile.
const SETTLE_MS = 50;
const LETTERS = 'ABCDE';

let running = null;
let lastTapAt = 0;

/** Lets timers run for `ms`, with the app's clock keeping step. */
export const wait = (ms = 0) =>
  act(async () => {
    for (let left = ms; left > 0; left -= 1000) {
      running.services.clock.advance(Math.min(left, 1000));
      await jest.advanceTimersByTimeAsync(Math.min(left, 1000));
    }
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
  });

/** Starts the app. One that is already running is force-quit first: it gets no chance to save. */
export const launch = async (services) => {
  running?.life.kill();
  running?.view.unmount();
  const life = createKillableStorage(services.storage);
  const view = render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <App services={{ ...services, storage: life.storage }} />
    </SafeAreaProvider>,
  );
  running = { services, life, view };
  await wait();
  await wait();
  return services;
};

afterEach(() => {
  running?.life.kill();
  running = null;
});

export const the = (testID) => screen.getByTestId(testID);

export const isShown = (testID) => screen.queryAllByTestId(testID).length > 0;

const pressAfter = async (testID, gapMs) => {
  lastTapAt += gapMs;
  fireEvent.press(screen.getAllByTestId(testID)[0], {
    timeStamp: lastTapAt,
    nativeEvent: { pageX: 100, pageY: 100 },
  });
  await wait();
};

export const tap = async (...testIDs) => {
  for (const testID of testIDs) await pressAfter(testID, 1000);
  await wait();
};

/** Two taps on one spot, 80 ms apart. The second lands on `thenUnderFinger`. */
export const doubleTap = async (testID, thenUnderFinger = testID) => {
  await tap(testID);
  await pressAfter(thenUnderFinger, 80);
};

export const type = async (text) => {
  fireEvent.changeText(the('search-field'), text);
  await wait(300);
  await wait(300);
};

export const setForeground = async (isInFront) => {
  act(() => running.services.lifecycle.setForeground(isInFront));
  await wait();
};

/** A new candidate on Home, past onboarding with its defaults. */
export const openHome = async (overrides) => {
  const services = await launch(createFakeServices(overrides));
  await tap('onboarding-date-next', 'onboarding-goal-next', 'onboarding-reminder-next');
  return services;
};

export const startPractice = (subjectId = 'civil') =>
  tap('tile-subjects', `subject-${subjectId}`, 'start-practice-10');

export const startExam = () => tap('tile-exams', 'start-exam');

export const shownQuestionId = () => the('question-id').props.children;

/** Answers the question on screen, rightly or wrongly, and gives its id. */
export const answer = async (isRight) => {
  const id = shownQuestionId();
  const { correctIndex } = bank.questions.find((question) => question.id === id);
  await pressAfter(`option-${LETTERS[(correctIndex + Number(!isRight)) % LETTERS.length]}`, 1000);
  return id;
};

export const answerMany = async (count, isRight) => {
  for (let done = 0; done < count; done += 1) {
    await answer(isRight);
    await pressAfter('next-question', 1000);
  }
};
