/** A view of `storage` whose changes stay in memory. */
export const draftOver = (storage) => {
  const changes = new Map();
  return {
    keys: storage.keys,
    get: async (key) => (changes.has(key) ? changes.get(key) : storage.get(key)),
    set: async (key, value) => changes.set(key, value),
    remove: async (key) => changes.set(key, null),
  };
};
