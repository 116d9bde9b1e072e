const MB = 1024 * 1024;
const ANDROID = { valueLimit: 2 * MB, totalLimit: 6 * MB };

const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

/**
 * Storage in memory, with the limits of AsyncStorage on Android.
 * Set `beforeRead(key)` or `beforeWrite(key, value)` to watch calls, or to make them fail by throwing.
 */
export const createMemoryStorage = (entries = {}) => {
  const values = new Map(Object.entries(entries));

  const storage = {
    ...ANDROID,
    values,
    beforeRead: () => {},
    beforeWrite: () => {},
    size: () => [...values].reduce((sum, [key, value]) => sum + sizeOf(key, value), 0),
    entries: () => Object.fromEntries(values),

    keys: async () => {
      storage.beforeRead('');
      return [...values.keys()];
    },

    get: async (key) => {
      storage.beforeRead(key);
      if (sizeOf(key, values.get(key)) > storage.valueLimit)
        throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },

    set: async (key, value) => {
      storage.beforeWrite(key, value);
      const growth = sizeOf(key, value) - sizeOf(key, values.get(key));
      if (storage.size() + growth > storage.totalLimit) throw new Error('Database or disk is full');
      values.set(key, value);
    },

    remove: async (key) => {
      storage.beforeWrite(key, null);
      values.delete(key);
    },
  };
  return storage;
};
