import { freshMocksLeft } from '../../src/domain/reserve';
import { createFakeServices } from '../fakes/fakeServices';
import { runApp } from '../support/runningApp';

jest.useFakeTimers();

const sit = (app, mode, scope) => {
  const { questionIds } = app.sessions.getState().start(mode, scope);
  questionIds.forEach((_, index) => app.answer(mode, index, true));
  app.sessions.getState().finish(mode);
  return questionIds;
};

const mocksLeft = (app) => freshMocksLeft(app.bank.subjects, app.progress.getState().progress);

test('twelve mocks in a row, with a launch between them, repeat no question', async () => {
  const services = createFakeServices();
  const asked = new Set();
  for (let left = 12; left >= 0; left -= 1) {
    const app = await runApp(services);
    expect(mocksLeft(app)).toBe(left);
    await app.perform(() => sit(app, 'exam').forEach((id) => asked.add(id)));
    expect(asked.size).toBe(120 * Math.min(12, 13 - left));
    expect(app.progress.getState().exams.at(-1).newCount).toBe(left > 0 ? 120 : 0);
  }
});

test('questions left blank do not come back while others are unmet', async () => {
  const app = await runApp(createFakeServices());
  const asked = Array.from({ length: 12 }).flatMap(() => {
    const { questionIds } = app.sessions.getState().start('exam');
    app.sessions.getState().finish('exam');
    return questionIds;
  });
  expect(new Set(asked).size).toBe(1440);
});

test('however much is practised, by track, topic, subject or plan, three fresh mocks are left', async () => {
  const app = await runApp(createFakeServices());
  sit(app, 'practice', { profession: 'lawyer', size: 500 });
  app.bank
    .subject('tax')
    .topics.slice(0, 3)
    .forEach(({ id }) => sit(app, 'practice', { topicId: id, size: 20 }));
  sit(app, 'practice', { subjectId: 'civil', size: 500 });
  sit(app, 'plan', { size: 1500 });
  expect(mocksLeft(app)).toBe(3);
  expect(Object.keys(app.progress.getState().progress.questions).length).toBeGreaterThanOrEqual(9 * 120);
});

test('working topic by topic meets most of each, and leaves some of each for the mocks', async () => {
  const app = await runApp(createFakeServices());
  const shares = app.bank
    .subject('civil')
    .topics.map(({ id, questions }) => sit(app, 'practice', { topicId: id }).length / questions.length);
  expect(Math.min(...shares)).toBeGreaterThan(0.6);
  expect(Math.max(...shares)).toBeLessThan(0.9);
});

test('a released subject’s last questions go to practice, also after a launch', async () => {
  const services = createFakeServices();
  const first = await runApp(services);
  expect(sit(first, 'practice', { subjectId: 'tax', size: 36 })).toHaveLength(27);
  await first.perform(() => first.settings.getState().setReleased('tax', true));

  const app = await runApp(services);
  sit(app, 'practice', { subjectId: 'tax', size: 9 });
  expect(mocksLeft(app)).toBe(0);
});

test('practice never gives away a question of the open mock', async () => {
  const app = await runApp(createFakeServices());
  app.settings.getState().setReleased('tax', true);
  const { questionIds } = app.sessions.getState().start('exam');
  const practised = sit(app, 'practice', { subjectId: 'tax', size: 36 });
  expect([practised.length, practised.filter((id) => questionIds.includes(id))]).toEqual([33, []]);
});
