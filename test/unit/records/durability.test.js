import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { seededRandom } from '../../../dev/seededRandom';
import { contentWithout, createFakeServices } from '../../fakes/fakeServices';
import { figuresOf } from '../../support/figures';
import { emptyModel, modelFigures, recordEnd } from '../../support/plainModel';
import {
  answer,
  backUp,
  EVERYDAY_STEPS,
  ownUpToGuess,
  reset,
  restore,
  start,
} from '../../support/randomStudy';
import { runApp } from '../../support/runningApp';

const KILLS = Number(process.env.KILLS ?? 400);
const KILLS_A_CANDIDATE = 50;
const DAY_MS = 86_400_000;

jest.useFakeTimers();

const expected = ({ model, app, today }) => {
  // A session whose questions have all been withdrawn is gone.
  Object.keys(model.open)
    .filter((mode) => !model.open[mode].some(({ id }) => app.bank.has(id)))
    .forEach((mode) => recordEnd(model, mode, false, app.bank));
  return modelFigures(model, app.bank, today);
};

const plain = (value) => JSON.parse(JSON.stringify(value));

const relaunch = async (study, killAfterWrites) => {
  study.app?.life.kill();
  jest.clearAllTimers();
  study.services.clock.advance(1000);
  study.app = await runApp(study.services, killAfterWrites);
};

const failing = async (study, hook, during) => {
  const chance = study.oneOf([0.1, 0.4, 1]);
  study.services.storage[hook] = () => {
    if (study.random() < chance) throw new Error('Storage failed');
  };
  await during();
  study.services.storage[hook] = () => {};
  await study.app.perform(() => {});
};

const everydayStep = (study) => study.app.perform(() => study.oneOf(EVERYDAY_STEPS)(study));

const kill = async (study) => {
  const before = structuredClone(study.model);
  const step = study.random() < 0.06 ? study.oneOf([reset, restore, restore]) : study.oneOf(EVERYDAY_STEPS);
  await study.app.perform(
    () => step(study),
    Math.floor(study.random() ** 3 * (EVERYDAY_STEPS.includes(step) ? 7 : 24)),
  );
  if (!study.app.life.isDead()) return;
  // The launch that mends an interrupted write can be killed too.
  while (study.app.life.isDead()) {
    study.kills += 1;
    await relaunch(study, study.oneOf([0, 1, 2, Infinity]));
  }
  if (!isDeepStrictEqual(plain(figuresOf(study.app)), plain(expected(study)))) study.model = before;
};

const EVENTS = [
  ...Array(8).fill(kill),
  ...Array(6).fill(everydayStep),
  (study) => study.app.perform(() => Array.from({ length: 40 }, () => answer(study))),
  (study) =>
    failing(study, 'beforeWrite', async () => {
      for (let steps = 0; steps < 6; steps += 1) await everydayStep(study);
      expect(figuresOf(study.app)).toEqual(expected(study));
      await backUp(study);
    }),
  (study) =>
    failing(study, 'beforeRead', async () => {
      await relaunch(study);
      const mode = study.oneOf(['practice', 'exam']);
      await study.app.perform(() => start(study, mode));
      await study.app.perform(() => answer(study, mode));
      await study.app.perform(() => ownUpToGuess(study));
    }),
  (study) => {
    const days = study.oneOf([1, 1, 1, 2]);
    study.today += days;
    study.services.clock.advance(days * DAY_MS);
  },
  (study) => {
    const met = [...study.model.log, ...Object.values(study.model.open).flat()];
    study.services.content = contentWithout([
      study.oneOf(met)?.id,
      study.oneOf(met)?.id,
      study.model.favourites[0],
    ]);
    return relaunch(study);
  },
];

test(`random study agrees with a plain model through failed reads, failed writes and ${KILLS} kills`, async () => {
  const playCandidate = async (seed) => {
    const random = seededRandom(seed);
    const oneOf = (entries) => entries[Math.floor(random() * entries.length)];
    const study = {
      random,
      oneOf,
      services: createFakeServices({ seed }),
      model: emptyModel(),
      today: 20_826,
      kills: 0,
    };
    await relaunch(study);
    while (study.kills < KILLS_A_CANDIDATE) {
      await oneOf(EVENTS)(study);
      expect(figuresOf(study.app)).toEqual(expected(study));
    }
  };
  await fc.assert(fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), playCandidate), {
    seed: 84,
    numRuns: KILLS / KILLS_A_CANDIDATE,
  });
}, 1_800_000);
