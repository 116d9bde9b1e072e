import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { contentWithout } from '../fakes/fakeServices';
import { storedRows } from '../support/runningApp';
import {
  answer,
  answerMany,
  doubleTap,
  isShown,
  launch,
  openHome,
  shownQuestionId,
  startExam,
  startPractice,
  tap,
  the,
} from '../support/screens';
import { bank } from '../support/study';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const LOOSELY = { exact: false };

let services;
beforeAll(() => bank.load(bank.partNames));
beforeEach(async () => {
  services = await openHome();
});

test('acceptance 7, basis card', async () => {
  await startPractice();
  const question = bank.item(await answer(true));
  const [deciding] = question.basis;
  const official = bank.provision(question.id, deciding).wording?.paragraphs[
    (deciding.paragraphs?.[0] ?? 1) - 1
  ];

  expect(the('verdict')).toHaveTextContent('Correct');
  [
    question.basisLaw,
    `Article ${question.basisArticle}`,
    question.explanation,
    (official ?? question.basisText).slice(0, 100),
  ].forEach((text) => expect(the('basis-card')).toHaveTextContent(text, LOOSELY));
});

test('closing the basis card shows the reason under each wrong option', async () => {
  await startPractice();
  const { reasons } = bank.item(await answer(false));
  expect(the('verdict')).toHaveTextContent('Wrong');
  await tap('close-sheet');
  reasons.forEach((reason, index) =>
    expect(the(`option-${'ABCDE'[index]}`)).toHaveTextContent(reason ?? 'Right answer', LOOSELY),
  );
});

test('acceptance 8, mistakes', async () => {
  await startPractice('criminal');
  const id = await answer(false);
  await launch(services);
  await tap('tile-mistakes');

  for (const round of [1, 2]) {
    expect([round, isShown('mistakes-criminal')]).toEqual([round, true]);
    await tap('mistakes-criminal');
    expect(await answer(true)).toBe(id);
    await tap('finish-session', 'close-result');
  }
  expect(screen.getByText('No mistakes yet — solve some questions')).toBeOnTheScreen();
});

test('acceptance 9, favourites', async () => {
  await tap('tile-favourites');
  expect(screen.getByText('Tap ☆ on a question to save it')).toBeOnTheScreen();
  await tap('empty-action', 'subject-tax', 'start-practice-20', 'favourite');
  const id = shownQuestionId();
  await tap('back', 'back', 'tab-home', 'tile-favourites', 'solve-all');
  expect(shownQuestionId()).toBe(id);
  expect(the('question-place')).toHaveTextContent('1 / 1');
});

test('scenario 1: a revealed answer is given once', async () => {
  await startPractice();
  await doubleTap('option-A', 'close-sheet');
  expect(isShown('basis-card')).toBe(true);
  await tap('close-sheet', 'option-B');
  expect(the('option-A')).toBeChecked();
  expect(storedRows(services.storage, 'answers')).toHaveLength(1);
});

test('scenario 5: Back closes the basis card, then saves and leaves', async () => {
  await startPractice();
  await answer(true);
  await tap('back');
  expect([isShown('basis-card'), isShown('option-A')]).toEqual([false, true]);
  await tap('back');
  expect(the('solved')).toHaveTextContent(/^1\//);
  await launch(services);
  expect(the('resume-banner')).toHaveTextContent(/Civil Law1 of 10 answered/);
});

test('a practice result is framed by 84, but never says Passed', async () => {
  await startPractice();
  await answerMany(9, true);
  await answer(false);
  await tap('last-step');
  expect(the('threshold-message')).toHaveTextContent('At this rate: 108 of 120');
  await tap('close-result');
  expect(the('accuracy')).toHaveTextContent('90%');
});

test('a topic’s test holds that topic alone, less the quarter that is kept for mocks', async () => {
  await tap('tile-subjects', 'subject-civil', 'topic-civil.wills', 'start-topic');
  expect(bank.item(shownQuestionId()).topicId).toBe('civil.wills');
  expect(the('question-place')).toHaveTextContent(`1 / ${bank.topic('civil.wills').questions.length * 0.75}`);
});

test('with too few questions a test is shorter, and says so', async () => {
  await launch({
    ...services,
    content: contentWithout(
      bank
        .subject('tax')
        .questions.slice(12)
        .map(({ id }) => id),
    ),
  });
  await startPractice('tax');
  expect(the('toast')).toHaveTextContent(
    'This test is shorter: there are only 3 questions. The other questions are kept for mock exams.',
  );
});

test('Difficult runs the chosen subject’s hardest questions', async () => {
  await tap('tile-difficult', 'subject-filter-labour', 'solve-all');
  const hardest = Math.max(...bank.subject('labour').questions.map(({ difficulty }) => difficulty));
  expect(bank.item(shownQuestionId())).toMatchObject({ subjectId: 'labour', difficulty: hardest });
});

test('a profession track has its own practice, accuracy and road', async () => {
  await tap('tile-professions', 'track-notary', 'start-practice-10');
  expect(bank.track('notary').map(({ id }) => id)).toContain(await answer(true));
  await tap('back', 'back');
  expect(the('accuracy')).toHaveTextContent('100%');
  await tap('open-road');
  expect(screen.getAllByTestId('road-step').length).toBeGreaterThan(3);
  await tap('road-step');
  expect(the('basis-card')).toHaveTextContent(/Article /);
});

test('scenario 11: a withdrawn question is hidden everywhere, and the past score stands', async () => {
  await startExam();
  await tap('favourite');
  const missed = await answer(false);
  await tap('next-question');
  const known = await answer(true);
  await tap('finish-session', 'confirm');
  await launch({ ...services, content: contentWithout([missed, known]) });

  expect(the('tile-favourites')).toHaveTextContent(/0 questions/);
  expect(the('tile-mistakes')).toHaveTextContent(/0 questions/);
  await tap('tile-exams', 'past-attempt');
  expect(the('score')).toHaveTextContent('1');
  await tap('review');
  expect(the('filter-all')).toHaveTextContent('All 118');
});

test('a question withdrawn from an open exam is skipped, and moves no other answer', async () => {
  await startExam();
  const first = await answer(false);
  await tap('next-question');
  const second = await answer(true);
  await tap('previous-question');
  await launch({ ...services, content: contentWithout([first]) });

  await tap('resume-banner');
  expect(shownQuestionId()).toBe(second);
  await tap('finish-session', 'confirm');
  expect(['correct', 'wrong', 'blank'].map((name) => the(`count-${name}`).props.children)).toEqual([
    1, 0, 118,
  ]);
});

test('an answer vibrates, unless haptics are off', async () => {
  Haptics.notificationAsync.mockClear();
  await startPractice();
  await answerMany(1, false);
  await launch(services);
  await tap('tile-settings', 'haptics-switch', 'back', 'resume-banner');
  await answer(true);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error']]);
});
