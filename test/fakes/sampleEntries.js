import { sampleCandidate } from '../../dev/sampleCandidate';
import { createBank } from '../../src/bank/createBank';
import catalogue from '../../src/bank/generated/catalogue.json';
import { createRecords } from '../../src/records/createRecords';
import { createMemoryStorage } from './memoryStorage';

/** What storage holds for the sample candidate, by key. `settings` and `sessions` replace the sample's own. */
export const sampleEntries = async ({ settings = {}, sessions, ...options }) => {
  const sample = sampleCandidate(createBank({ catalogue, parts: {} }), {
    zone: 'Europe/Istanbul',
    ...options,
  });
  const storage = createMemoryStorage();
  await createRecords(storage, { onDrained: () => {} }).restore({
    ...sample,
    sessions: sessions ?? sample.sessions,
    settings: Object.entries({ ...Object.fromEntries(sample.settings), ...settings }),
  });
  return storage.entries();
};
