import fs from 'node:fs';
import path from 'node:path';
import { createFakeServices } from '../../fakes/fakeServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { sampleEntries } from '../../fakes/sampleEntries';
import { figuresOf } from '../../support/figures';
import { runApp } from '../../support/runningApp';

jest.useFakeTimers();

const NOW = Date.parse('2027-01-08T10:00+03:00');

const servicesOf = async (options) =>
  createFakeServices({
    storage: createMemoryStorage(await sampleEntries({ now: NOW, days: 5, ...options })),
  });
const thisPhone = () => servicesOf({ answerCount: 100, seed: 1 });

const restore = async (app, text) => {
  app.services.files.toPick = text;
  await app.data.restore(await app.data.pickBackup());
};

let backup;
let backedUp;
beforeAll(async () => {
  const otherPhone = await runApp(await servicesOf({ answerCount: 600, seed: 2 }));
  await otherPhone.data.backUp();
  backup = otherPhone.services.files.saved.text;
  backedUp = figuresOf(otherPhone);
});

test.each([
  ['as it was made', (text) => text],
  [
    'indented, with CRLF and a BOM',
    (text) => `\uFEFF${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  ],
])('a backup restores %s', async (_, resave) => {
  const services = await thisPhone();
  const app = await runApp(services);
  await restore(app, resave(backup));
  expect(figuresOf(app)).toEqual(backedUp);
  await (await runApp(services)).data.backUp();
  expect(services.files.saved.text).toBe(backup);
});

test.each([
  ['cutShort', (text) => text.slice(0, text.length / 2)],
  ['foreign', () => '{"app":"other","v":1}'],
  ['foreign', () => '%PDF-1.7'],
  ['foreign', () => ''],
  ['foreign', () => 'null'],
  ['newer', (text) => text.replace('"v":2', '"v":3')],
  ['damaged', (text) => text.replace('"answers":[', '"answers":[["__proto__",0,0,1,1,1,0,0,0,"a"],')],
  ['damaged', (text) => text.replace('"reviews"', '"other"')],
  ['damaged', (text) => text.replace('"v":2', '"v":0')],
  ['tooLarge', (text) => text.padEnd(20 * 1024 * 1024 + 1)],
  ['noSpace', (text) => text],
])('a file is refused as %s, and nothing changes', async (reason, spoil) => {
  const services = await thisPhone();
  const app = await runApp(services);
  const before = { stored: services.storage.entries(), shown: figuresOf(app) };
  services.storage.totalLimit = services.storage.size() + 20_000;
  await expect(restore(app, spoil(backup))).rejects.toMatchObject({ reason });
  expect({ stored: services.storage.entries(), shown: figuresOf(app) }).toEqual(before);
});

test('a kill at any write of a restore leaves the old data or the new, whole, and no litter', async () => {
  const outcomes = new Set();
  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const services = await thisPhone();
    const app = await runApp(services);
    const old = figuresOf(app);
    await app.perform(() => restore(app, backup), writes);
    isDone = !app.life.isDead();

    const figures = figuresOf(await runApp(services));
    const [generation] = JSON.parse(services.storage.values.get('hedef84/generation')).rows;
    expect(figures).toEqual(generation === 1 ? old : backedUp);
    expect(
      [...services.storage.values.keys()].filter((key) => !key.startsWith(`hedef84/${generation}/`)),
    ).toEqual(['hedef84/generation']);
    outcomes.add(generation);
  }
  expect([...outcomes]).toEqual([1, 2]);
});

test('progress can be reset when storage is full to the last byte', async () => {
  const services = await thisPhone();
  const app = await runApp(services);
  services.storage.totalLimit = services.storage.size();
  await app.data.reset();
  expect(figuresOf(app)).toMatchObject({ total: 0, dailyGoal: 40 });
});

// These files are what released versions wrote. They are never edited: a new format adds its own pair.
describe.each([1, 2])('format %i', (format) => {
  const fixture = (name) => fs.readFileSync(path.join(__dirname, '..', '..', 'fixtures', name), 'utf8');

  const fromStorage = () =>
    runApp(
      createFakeServices({ storage: createMemoryStorage(JSON.parse(fixture(`storage-v${format}.json`))) }),
    );
  const fromBackup = async () => {
    const app = await runApp(createFakeServices());
    await restore(app, fixture(`backup-v${format}.json`));
    return app;
  };

  test.each([fromStorage, fromBackup])('opens whole: %p', async (open) => {
    const app = await open();
    await app.progress.getState().loadTests();
    const { progress, favourites, cards, exams, tests } = app.progress.getState();
    const { exam, practice } = app.sessions.getState().open;

    expect(app.settings.getState()).toMatchObject({
      theme: 'light',
      language: 'tr',
      textScale: 1.15,
      haptics: false,
      examDate: '2027-04-25',
      dailyGoal: 40,
      reminderTime: '21:30',
      reminderOn: true,
      onboarded: true,
    });
    expect(progress.days).toMatchObject({ 20_826: { answered: 113, correct: 91 } });
    expect(Object.keys(progress.mistakes)).toHaveLength(22);
    expect(favourites).toEqual({ '08-014': { id: '08-014', createdAt: NOW } });
    expect(cards).toMatchObject({ '09-d07': { knownCount: 1, lastSeenAt: NOW, due: true } });
    expect(exams).toMatchObject([
      { state: 'finished', correct: 90, wrong: 20, blank: 10, flagged: [109], usedSec: 600 },
    ]);
    expect(tests).toMatchObject([{ mode: 'practice', profession: 'notary', correct: 1, wrong: 1, blank: 8 }]);
    expect(practice).toMatchObject({ subjectId: 'civil', currentIndex: 2 });
    expect(exam).toMatchObject({ remainingSec: 9270, currentIndex: 4, state: 'paused' });
    expect(exam.marks[4]).toMatchObject({ guessed: true, seconds: 30, day: 20_826 });

    const { seconds, firstChoices, newCount } = exams[0];
    expect([
      newCount,
      seconds?.[3],
      firstChoices?.[3],
      exam.newCount,
      app.settings.getState().releasedSubjects,
    ]).toEqual(format === 1 ? [null, undefined, undefined, null, []] : [118, 5, 4, 97, ['tax']]);
  });

  test('takes new answers beside the old ones, with nothing set aside, and schedules the old mistakes', async () => {
    const first = await fromStorage();
    const before = first.progress.getState().progress;
    await first.perform(() => first.answer('practice', 5, true));
    await first.perform(() => ['practice', 'exam'].forEach(first.sessions.getState().finish));

    const app = await runApp(first.services);
    const { progress, exams } = app.progress.getState();
    expect(figuresOf(app)).toEqual(figuresOf(first));
    expect(progress).toMatchObject(first.progress.getState().progress);
    expect(exams.map(({ correct }) => correct)).toEqual([90, expect.any(Number)]);
    expect((await first.services.storage.keys()).filter((key) => key.includes('damaged'))).toEqual([]);
    expect(Object.values(before.questions).filter(({ interval }) => interval === 1)).toHaveLength(22);
    expect(Math.min(...Object.values(progress.questions).map(({ lastSeenAt }) => lastSeenAt))).toBe(NOW);
  });
});
