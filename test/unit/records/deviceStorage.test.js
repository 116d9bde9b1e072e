import { createDeviceStorage } from '../../../src/services/StorageService';

// As AsyncStorage behaves on iOS with a full disk: its cache takes the change, and then the call fails.
jest.mock('@react-native-async-storage/async-storage', () => {
  const cache = new Map([['saved', 'old']]);
  const failAfter = (change) => async (key, value) => {
    change(key, value);
    throw new Error('No space left on device');
  };
  return {
    getItem: async (key) => cache.get(key) ?? null,
    setItem: failAfter((key, value) => cache.set(key, value)),
    removeItem: failAfter((key) => cache.delete(key)),
  };
});

test.each([
  ['saved', 'old'],
  ['unsaved', null],
])('a refused write to the %s key reads back as it was', async (key, expected) => {
  const storage = createDeviceStorage();
  await expect(storage.set(key, 'new')).rejects.toThrow('No space left');
  expect(await storage.get(key)).toBe(expected);
});
