import { createStores } from '../../src/stores/createStores';
import { createKillableStorage } from '../fakes/killableStorage';

/** Launches the app's stores with no screens. `killAfterWrites` kills the launch itself part way. */
export const runApp = async (services, killAfterWrites = Infinity) => {
  const life = createKillableStorage(services.storage);
  const app = createStores({ ...services, storage: life.storage });

  /** Does `action`, and waits until it is saved or until the app is killed after `writes` writes. */
  const perform = async (action, writes = Infinity) => {
    life.writesLeft = writes;
    const saved = Promise.resolve(action()).then(app.data.saveNow);
    await Promise.race([saved, life.death]);
    life.writesLeft = Infinity;
  };

  /** Answers the question at `index`, rightly or wrongly. */
  const answer = (mode, index, isRight) => {
    const sessions = app.sessions.getState();
    sessions.goTo(mode, index);
    sessions.answer(mode, (sessions.open[mode].keys[index] + Number(!isRight)) % 5);
  };

  await perform(app.data.launch, killAfterWrites);
  return { ...app, life, perform, answer };
};

/** Every row of a stored log, read straight from storage. */
export const storedRows = (storage, series) =>
  [...storage.values]
    .filter(([key]) => new RegExp(`^hedef84/\\d+/${series}/\\d+$`).test(key))
    .flatMap(([, value]) => JSON.parse(value).rows);
