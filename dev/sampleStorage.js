import { createBank } from '../src/bank/createBank';
import { DAY_MS } from '../src/domain/days';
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
    // The history ends yesterday, so that today's plan is still to do.
    const sample = sampleCandidate(createBank(content), { now: clock.now() - DAY_MS, zone: clock.zone() });
    await createRecords(own, { onDrained: () => {} }).restore(sample);
  };
  const filled = fill();

  // Listing the keys is the first thing that a launch does.
  return { ...own, keys: () => filled.then(own.keys) };
};
