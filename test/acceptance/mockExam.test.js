import { screen } from '@testing-library/react-native';
import { storedRows } from '../support/runningApp';
import {
  answer,
  answerMany,
  doubleTap,
  isShown,
  launch,
  openHome,
  setForeground,
  shownQuestionId,
  startExam,
  tap,
  the,
  wait,
} from '../support/screens';

const MINUTE = 60_000;
const WEIGHTS = [6, 3, 6, 3, 15, 12, 12, 12, 6, 9, 6, 6, 3, 3, 3, 3, 3, 3, 3, 3];

let services;
beforeEach(async () => {
  services = await openHome();
  await startExam();
});

const stall = async (ms) => {
  services.clock.advance(ms - 1000);
  await wait(1000);
};

test('acceptance 3, mock exam composition', async () => {
  expect(the('exam-clock')).toHaveTextContent('155:00');
  const ids = [shownQuestionId()];
  while (isShown('next-question')) {
    await tap('next-question');
    ids.push(shownQuestionId());
  }
  expect(new Set(ids).size).toBe(120);
  expect(ids.map((id) => Number(id.slice(0, 2)))).toEqual(
    WEIGHTS.flatMap((weight, index) => Array(weight).fill(index + 1)),
  );
});

test('acceptance 4, threshold not reached', async () => {
  await answerMany(80, true);
  await answerMany(30, false);
  await tap('finish-session');
  expect(the('dialog')).toHaveTextContent(/10 questions blank. Wrong answers cost nothing/);
  await tap('confirm');
  expect(the('score')).toHaveTextContent('80');
  expect(the('count-wrong')).toHaveTextContent('30');
  expect(the('count-blank')).toHaveTextContent('10');
  expect(the('threshold-message')).toHaveTextContent('4 more correct needed');
  expect(isShown('pass-seal')).toBe(false);
});

test('acceptance 5, threshold reached', async () => {
  await answerMany(84, true);
  await tap('finish-session', 'confirm');
  expect(the('threshold-message')).toHaveTextContent('Passed');
  expect(isShown('pass-seal')).toBe(true);
  expect(screen.getByLabelText('Civil Law: 15 / 15')).toBeOnTheScreen();
  await tap('close-result');
  expect(the('past-attempt')).toHaveTextContent(/Passed.*8 January 2027.*84/);
});

test('acceptance 6, resume with remaining time', async () => {
  await tap('option-B', 'next-question', 'option-E', 'flag', 'strike-A');
  await stall(55 * MINUTE);
  services.clock.advance(180 * MINUTE);
  await launch(services);

  expect(the('resume-banner')).toHaveTextContent(/2 of 120 answered · 100:00 left/);
  await tap('resume-banner');
  expect(the('exam-clock')).toHaveTextContent('100:00');
  ['option-E', 'flag', 'strike-A'].forEach((id) => expect(the(id)).toBeChecked());
  await tap('previous-question');
  expect(the('option-B')).toBeChecked();
});

test('scenario 1: a double tap is one answer, one step and one result', async () => {
  await doubleTap('option-A');
  await doubleTap('next-question');
  expect(the('question-place')).toHaveTextContent('2 / 120');
  await doubleTap('finish-session', 'confirm');
  expect(isShown('dialog')).toBe(true);
  await doubleTap('confirm', 'close-result');
  expect(the('count-blank')).toHaveTextContent('119');
  expect(storedRows(services.storage, 'answers')).toHaveLength(1);
  expect(storedRows(services.storage, 'exams')).toHaveLength(1);
});

test('scenario 2: a stall costs its time, and the background costs none', async () => {
  await stall(10_000);
  await setForeground(false);
  await stall(10 * MINUTE);
  await setForeground(true);
  expect(the('exam-clock')).toHaveTextContent('154:50');
  await wait(1000);
  expect(the('exam-clock')).toHaveTextContent('154:49');
});

test('setting the phone’s time does not move the clock', async () => {
  services.clock.set('2027-01-08T23:00+03:00');
  await wait(1000);
  expect(the('exam-clock')).toHaveTextContent('154:59');
});

test.each(['open-navigator', 'finish-session'])('scenario 3: time runs out after %s', async (control) => {
  await answer(true);
  await tap(control);
  await stall(155 * MINUTE);
  await wait(5000);
  expect(the('threshold-message')).toHaveTextContent('83 more correct needed');
  expect(isShown('dialog') || isShown('navigator')).toBe(false);
  expect(storedRows(services.storage, 'exams')).toHaveLength(1);
});

test('an answer tapped after time ran out does not count', async () => {
  services.clock.advance(155 * MINUTE);
  await answer(true);
  expect(the('count-blank')).toHaveTextContent('120');
});

test('scenario 4: an answer changed and then cleared is blank', async () => {
  await tap('option-A', 'option-C');
  expect(isShown('basis-card')).toBe(false);
  await tap('clear-answer', 'finish-session', 'confirm');
  expect(the('count-blank')).toHaveTextContent('120');
  expect(storedRows(services.storage, 'answers')).toEqual([]);
  await tap('close-result', 'tab-home');
  expect(the('tile-mistakes')).toHaveTextContent(/0 questions/);
});

test('the log keeps the final answer with its first choice, seconds and guess', async () => {
  const id = shownQuestionId();
  await tap('option-A', 'guess');
  await wait(12_000);
  await tap('option-C', 'finish-session', 'confirm');
  const [[questionId, chosen, , , , seconds, , firstChoice, guessed]] = storedRows(
    services.storage,
    'answers',
  );
  expect({ questionId, chosen, seconds, firstChoice, guessed }).toEqual({
    questionId: id,
    chosen: 2,
    seconds: 12,
    firstChoice: 0,
    guessed: 1,
  });
});

test('the navigator tells answered, blank and flagged apart, and jumps', async () => {
  await tap('option-A', 'next-question', 'flag', 'open-navigator');
  expect(the('go-to-1')).toHaveAccessibleName('Question 1, Answered');
  expect(the('go-to-2')).toHaveAccessibleName('Question 2, Blank, Flagged');
  await tap('go-to-77');
  expect(the('question-place')).toHaveTextContent('77 / 120');
  expect(isShown('navigator')).toBe(false);
});

test('going to the first blank shows it, even from behind the navigator', async () => {
  await tap('open-navigator', 'finish-session', 'go-to-blank');
  expect([isShown('navigator'), isShown('option-A')]).toEqual([false, true]);
});

test('the last five minutes are announced, and so is running out of time', async () => {
  await stall(150 * MINUTE);
  expect(the('pace')).toHaveTextContent('Last minutes: fill the blanks');
  await stall(5 * MINUTE);
  expect(screen.getByText('Time ran out')).toBeOnTheScreen();
});

test('the pace hint allows 77.5 seconds a question', async () => {
  await answerMany(4, true);
  await wait(1000);
  expect(the('pace')).toHaveTextContent('5 min ahead');
  await stall(15 * MINUTE);
  expect(the('pace')).toHaveTextContent('9 min behind');
});

test('the review filters by wrong, blank and flagged, with basis cards', async () => {
  await tap('flag');
  const flagged = await answer(true);
  await tap('next-question');
  const wrong = await answer(false);
  await tap('finish-session', 'confirm', 'review', 'filter-blank');
  expect(the('filter-blank')).toHaveTextContent('Blank 118');
  expect(the('question-place')).toHaveTextContent('Question 3 · Blank');
  await tap('filter-flagged');
  expect(shownQuestionId()).toBe(flagged);
  await tap('filter-wrong');
  expect(shownQuestionId()).toBe(wrong);
  await tap('open-basis');
  expect(the('verdict')).toHaveTextContent('Wrong');
});

test('starting another asks to resume or discard, and a discarded exam’s answers still count', async () => {
  await answer(false);
  await tap('back', 'start-exam', 'resume');
  expect(isShown('clear-answer')).toBe(true);
  await tap('back', 'start-exam', 'confirm');
  expect(isShown('clear-answer')).toBe(false);
  await tap('back');
  expect(isShown('past-attempt')).toBe(false);
  await tap('tab-home');
  expect(the('tile-mistakes')).toHaveTextContent(/1 question/);
});

test('the clock stops off the exam screen, and runs again on a quick return', async () => {
  await tap('back');
  services.clock.advance(MINUTE);
  await tap('resume-mock');
  await wait(10_000);
  expect(the('exam-clock')).toHaveTextContent('154:50');
});
