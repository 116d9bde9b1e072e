import { fireEvent, screen } from '@testing-library/react-native';
import { expo } from '../../app.json';
import { DAY_MS } from '../../src/domain/days';
import { contentWithout, createFakeServices } from '../fakes/fakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { sampleEntries } from '../fakes/sampleEntries';
import {
  answer,
  answerMany,
  launch,
  openHome,
  shownQuestionId,
  startExam,
  startPractice,
  tap,
  the,
  wait,
} from '../support/screens';
import { bank } from '../support/study';

const nextDay = (services) => {
  services.clock.advance(DAY_MS);
  return launch(services);
};

const openSample = async (settings) => {
  const services = createFakeServices();
  const entries = await sampleEntries({
    now: services.clock.now() - DAY_MS,
    answerCount: 300,
    days: 9,
    sessions: [],
    settings,
  });
  return launch({ ...services, storage: createMemoryStorage(entries) });
};

test('a new candidate has a plan of new questions, and is told what the forecast needs', async () => {
  await openHome();
  expect(the('next-step')).toHaveTextContent(/30\snew\squestions/);
  expect(the('forecast')).toHaveTextContent(/Answer 60 more new questions/);
  await tap('next-step');
  expect(the('question-place')).toHaveTextContent('1 / 30');
  await answerMany(2, true);
  await tap('back');
  expect(the('resume-banner')).toHaveTextContent(/Today’s plan/);
  expect(the('forecast')).toHaveTextContent(/Answer 58 more new questions/);
});

test('a plan left unfinished does not hide the next day’s, and is rated on the questions reached', async () => {
  const services = await openHome();
  await tap('next-step');
  await answerMany(2, true);
  await tap('back');
  expect(screen.queryByTestId('next-step')).toBeNull();

  await nextDay(services);
  await tap('next-step');
  expect(the('dialog')).toHaveTextContent(/Today’s plan/);
  await tap('resume', 'finish-session', 'confirm');
  expect(the('threshold-message')).toHaveTextContent('At this rate: 120 of 120');
});

test('a guess, marked before or after the answer, comes back tomorrow and is no mistake', async () => {
  const services = await openHome();
  await startPractice();
  await tap('guess');
  const markedBefore = await answer(true);
  await tap('next-question');
  const markedAfter = await answer(true);
  await tap('guess', 'next-question');
  await answer(true);
  await tap('guess', 'guess', 'previous-question');
  expect(the('guess')).toBeDisabled();

  await nextDay(services);
  expect(the('tile-mistakes')).toHaveTextContent(/0 questions/);
  expect(the('tile-statistics')).toHaveTextContent(/3 answers/);
  expect(the('next-step')).toHaveTextContent(/2\sdue\sagain, 28\snew/);
  await tap('next-step');
  const first = shownQuestionId();
  await tap('next-question');
  expect([first, shownQuestionId()].sort()).toEqual([markedBefore, markedAfter].sort());
});

test('the plan leads from its questions to its cards, and is then done', async () => {
  await openSample({ dailyGoal: 10 });
  expect(the('next-step')).toHaveTextContent(/5\sdue\sagain.*then\s5\scards.*will follow over the next days/);
  await tap('next-step');
  await answerMany(9, true);
  await answer(true);
  await tap('last-step');
  expect(the('next-step')).toHaveTextContent(/5 cards to go/);
  await tap('next-step', 'knew-it', 'knew-it', 'review-again', 'knew-it', 'knew-it', 'empty-action');
  expect(the('next-step')).toHaveTextContent(/Today’s plan is done/);
});

test('Home and Statistics show one forecast, and a point to gain is drilled in one tap', async () => {
  await openSample();
  const score = String(the('forecast-score').props.children);
  expect(the('forecast')).toHaveTextContent(/this app’s mocks.*80% likely to lie between \d+ and \d+/);
  await tap('tab-statistics');
  expect(the('forecast-score')).toHaveTextContent(score);

  await tap('open-gains');
  const [best] = screen.getAllByTestId('drill');
  const label = best.props.accessibilityLabel;
  await tap('drill');
  const { topicId } = bank.questions.find(({ id }) => id === shownQuestionId());
  expect(label).toContain(bank.topic(topicId).name);
});

test('a mock’s result tells what was new, what to drill, where the time went and what changes did', async () => {
  const services = await openHome();
  await startExam();
  await answer(false);
  await wait(120_000);
  await answer(true);
  await tap('finish-session', 'confirm');

  await launch(services);
  await tap('tile-exams');
  expect(the('fresh-mocks')).toHaveTextContent(/^11 fresh mocks left/);
  await tap('past-attempt');
  expect(the('new-count')).toHaveTextContent('120 of 120 questions were new to you');
  expect(screen.getAllByTestId('drill')).toHaveLength(3);
  expect(the('gap-worth')).toHaveTextContent(/of the 83 that you needed/);
  expect(the('time-correct')).toHaveTextContent('2');
  expect(the('slow-subject')).toHaveTextContent('Constitutional Law120 s');
  expect(the('changes-verdict')).toHaveTextContent('Changing your mind gained you 1 correct answer.');
});

test('a subject says what it keeps for mocks, and releases it on request', async () => {
  await openHome();
  await tap('tile-subjects', 'subject-tax');
  expect(the('reserve-note')).toHaveTextContent('Tests leave 9 unseen questions for your mock exams.');
  await tap('toggle-reserve');
  expect(the('reserve-note')).toHaveTextContent(/Tests may use every unseen question/);
  await tap('toggle-reserve');
  expect(the('reserve-note')).toHaveTextContent(/Tests leave 9/);
});

test('a test with nothing left but the reserve offers to release it', async () => {
  await openHome({
    content: contentWithout(
      bank
        .subject('tax')
        .questions.slice(9)
        .map(({ id }) => id),
    ),
  });
  await startPractice('tax');
  expect(the('dialog')).toHaveTextContent(/Kept for mock exams/);
  await tap('confirm');
  expect(the('question-place')).toHaveTextContent('1 / 9');
});

test('a card on a change in the law gives its date, and its basis says that the article was amended', async () => {
  await openHome();
  await tap('tab-cards', 'study-changes');
  expect(the('changed-on')).toHaveTextContent(/Change of \d+ \w+ 202\d/);
  await tap('flip-card');
  expect(the('card-back')).toHaveTextContent(/Today’s rule/);
  await tap('open-basis');
  expect(screen.getAllByTestId('amended-recently')[0]).toHaveTextContent(/Amended since 2024/);
});

describe('a report', () => {
  test.each([
    ['a question', ['daily-question', 'option-A'], /\d\d-\d{3}/],
    ['a card', ['tile-deadline', 'open-basis'], /\d\d-d\d\d/],
    ['a road', ['tile-professions', 'track-notary', 'open-road', 'road-step'], /notary-01/],
  ])('from %s holds the id, the content version and the note as typed', async (_, path, id) => {
    const { sharing } = await openHome();
    await tap(...path, 'report');
    fireEvent.changeText(the('report-note'), ' Süre <b>iki</b> hafta\n%s ');
    await tap('send-report');
    expect(sharing.share.mock.calls[0][0].split('\n')).toEqual([
      `Hedef 84 ${expo.version}`,
      expect.stringMatching(`^${id.source} · content version \\d+$`),
      'Süre <b>iki</b> hafta',
      '%s',
    ]);
  });

  test('keeps its note when sharing fails, and when it is left', async () => {
    await openHome({ sharing: { share: () => Promise.reject(new Error('No app can take it')) } });
    await tap('tile-deadline', 'open-basis', 'report');
    fireEvent.changeText(the('report-note'), 'Süre yanlış');
    await tap('send-report');
    expect(the('toast')).toHaveTextContent(/could not be shared/);
    await tap('back', 'report');
    expect(the('report-note')).toHaveDisplayValue('Süre yanlış');
  });
});
