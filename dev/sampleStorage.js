import { createBank } from '../src/bank/createBank';
import { createRecords } from '../src/records/createRecords';
import { sampleCandidate } from './sampleCandidate';

const PREFIX = 'sample/';

/** The device's storage under keys of its own, filled with the sample candidate on first use. */
export const createSampleStorage = ({ storage, content, clock }) => {
  const own = {
    get: (key) => storage.get(PREFIX + key),
    set: (key, value) => storage.set(PREFIX + key, value),
    remove: (key) => storage.remove(PREFIX + key),
    keys: async () =>
      (await storage.keys()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length)),
  };

  const fill = async () => {
    if ((await own.keys()).length > 0) return;
    const sample = sampleCandidate(createBank(content), { now: clock.now(), zone: clock.zone() });
    await createRecords(own, { onDrained: () => {} }).restore(sample);
  };
  const filled = fill();

  // Listing the keys is the first thing that a launch does.
  return { ...own, keys: () => filled.then(own.keys) };
};
