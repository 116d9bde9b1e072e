import { createFakeServices } from '../../fakes/fakeServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { sampleEntries } from '../../fakes/sampleEntries';
import { figuresOf } from '../../support/figures';
import { runApp, storedRows } from '../../support/runningApp';

jest.useFakeTimers();

const NOW = Date.parse('2027-01-08T10:00+03:00');

const servicesHolding = (entries) => createFakeServices({ storage: createMemoryStorage(entries) });
const totalIn = async (services) => figuresOf(await runApp(services)).total;
const startPractice = (app) => app.sessions.getState().start('practice', { subjectId: 'civil', size: 10 });

const answerOne = (app) =>
  app.perform(() => {
    startPractice(app);
    app.answer('practice', 0, false);
  });

let usual;
let usualTotal;
beforeAll(async () => {
  usual = await sampleEntries({ now: NOW, answerCount: 500, days: 5 });
  usualTotal = await totalIn(servicesHolding(usual));
});

describe('scenario 6: with 50,000 answers, on Android’s limits', () => {
  let large;
  beforeAll(async () => {
    large = await sampleEntries({ now: NOW, answerCount: 50_000, days: 500, sessions: [] });
  });

  test('everything opens, and fits in 4 MB', async () => {
    const services = servicesHolding(large);
    const app = await runApp(services);
    await app.progress.getState().loadTests();
    expect(figuresOf(app).total).toBe(storedRows(services.storage, 'answers').length);
    expect(figuresOf(app).total).toBeGreaterThanOrEqual(50_000);
    expect(app.progress.getState().tests).toHaveLength(storedRows(services.storage, 'tests').length);
    expect(services.storage.size()).toBeLessThan(4_000_000);
  });

  test('launch reads one chunk of the answer log', async () => {
    const services = servicesHolding(large);
    const read = new Set();
    services.storage.beforeRead = (key) => read.add(key);
    await runApp(services);
    expect([...read].filter((key) => key.includes('/answers/'))).toHaveLength(1);
  });

  test.each(['exam', 'favourites'])('no answer of the longest %s session writes over 20 KB', async (mode) => {
    const services = servicesHolding(large);
    const app = await runApp(services);
    app.progress.setState({
      favourites: Object.fromEntries(app.bank.questions.map(({ id }) => [id, { createdAt: NOW }])),
    });
    await app.perform(() => app.sessions.getState().start(mode));
    const sizes = [];
    services.storage.beforeWrite = (key, value) => (sizes[sizes.length - 1] += key.length + value.length);
    for (let index = 0; index < (mode === 'exam' ? 120 : 160); index += 1) {
      sizes.push(0);
      await app.perform(() => app.sessions.getState().goTo(mode, index));
      sizes.push(0);
      await app.perform(() => app.sessions.getState().answer(mode, 0));
    }
    expect(Math.max(...sizes)).toBeLessThanOrEqual(20_000);
  });
});

describe('scenario 7: a read fails at launch, and a question is answered', () => {
  const totalAfterFailing = async (unreadable, times) => {
    const services = servicesHolding(usual);
    let failuresLeft = times;
    services.storage.beforeRead = (key) => {
      if (key === unreadable && (failuresLeft -= 1) >= 0) throw new Error('Read failed');
    };
    const app = await runApp(services);
    await answerOne(app);
    await app.perform(() => app.sessions.getState().start('exam'));
    app.life.kill();
    failuresLeft = 0;
    return totalIn(services);
  };

  test.each([1, Infinity])(
    'the next launch has the old history and the new answer (failures: %d)',
    async (times) => {
      for (const key of Object.keys(usual)) {
        expect([key, await totalAfterFailing(key, times)]).toEqual([key, usualTotal + 1]);
      }
    },
  );

  test('also if it was the list of keys that failed, all through the launch', async () => {
    expect(await totalAfterFailing('', 15)).toBe(usualTotal + 1);
  });
});

describe('scenario 8: a kill after each single write', () => {
  /** Plays `steps` once for each write that they make, killed there, and hands the next launch to `check`. */
  const killEverywhere = async (prepare, steps, check) => {
    for (let writes = 0; ; writes += 1) {
      const services = createFakeServices();
      const app = await runApp(services);
      await app.perform(() => prepare(app));
      let made = 0;
      let stepsSaved = 0;
      services.storage.beforeWrite = () => (made += 1);
      for (const step of steps) {
        if (!app.life.isDead()) await app.perform(() => step(app), writes - made);
        stepsSaved += Number(!app.life.isDead());
      }
      check(figuresOf(await runApp(services)), storedRows(services.storage, 'answers'), stepsSaved);
      if (!app.life.isDead()) return writes;
    }
  };

  test('of a practice test', async () => {
    const answers = Array.from({ length: 10 }, (_, index) => (app) => app.answer('practice', index, false));
    const kills = await killEverywhere(
      startPractice,
      [...answers, (app) => app.sessions.getState().finish('practice')],
      (figures, log, saved) => {
        expect(log.length).toBeGreaterThanOrEqual(Math.min(saved, 10));
        expect([figures.total, figures.mistakes.length, figures.open.practice?.answered ?? 10]).toEqual(
          Array(3).fill(log.length),
        );
      },
    );
    expect(kills).toBeGreaterThan(20);
  });

  test('of finishing an exam', async () => {
    const sit = (app) =>
      app.sessions
        .getState()
        .start('exam')
        .keys.forEach((_, index) => app.answer('exam', index, index < 90));
    const kills = await killEverywhere(
      sit,
      [(app) => app.sessions.getState().finish('exam')],
      (figures, log) => {
        expect(figures.total).toBe(120);
        expect([log.length, figures.mistakes.length, figures.scores]).toEqual(
          figures.open.exam ? [0, 0, []] : [120, 30, [[90, 30, 0]]],
        );
      },
    );
    expect(kills).toBe(7);
  });
});

describe('scenario 9: damage', () => {
  const cutShort = (value) => value.slice(0, -5);
  const withBadRow = (value) => value.replace('"rows":[', '"rows":[{"what":1},');

  const touchEverything = async (services) => {
    const app = await runApp(services);
    await answerOne(app);
    await app.perform(() => {
      app.settings.getState().change({ haptics: false });
      app.progress.getState().toggleFavourite('01-001');
      app.progress.getState().reviewCard('01-d01', true);
      app.sessions.getState().start('exam');
      ['exam', 'practice'].forEach((mode) => app.sessions.getState().finish(mode));
    });
    return app;
  };

  test('one malformed record costs none of the others', async () => {
    const sound = figuresOf(await runApp(servicesHolding(usual)));
    for (const key of Object.keys(usual)) {
      expect(figuresOf(await runApp(servicesHolding({ ...usual, [key]: withBadRow(usual[key]) })))).toEqual(
        sound,
      );
    }
  });

  test.each([cutShort, withBadRow])(
    'a value damaged by %p is set aside, never overwritten',
    async (damage) => {
      for (const key of Object.keys(usual).filter((name) => !name.includes('/summary/'))) {
        const services = servicesHolding({ ...usual, [key]: damage(usual[key]) });
        const app = await touchEverything(services);
        expect(app.notices.getState().cannotSave).toBe(false);
        expect([key, [...services.storage.values.values()].includes(damage(usual[key]))]).toEqual([
          key,
          true,
        ]);
        expect(figuresOf(await runApp(services))).toEqual(figuresOf(app));
      }
    },
  );

  test('a summary that is cut short is folded again from the log', async () => {
    const key = 'hedef84/1/summary/questions';
    expect(await totalIn(servicesHolding({ ...usual, [key]: cutShort(usual[key]) }))).toBe(usualTotal);
  });
});
