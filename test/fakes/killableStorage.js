/**
 * One process's hold on `storage`. Once it is killed, by `kill()` or on reaching `writesLeft`,
 * its calls never return, as none would after a real kill.
 */
export const createKillableStorage = (storage) => {
  let isDead = false;
  let onDeath;

  const guarded =
    (call, isWrite) =>
    (...args) => {
      if (isWrite && (life.writesLeft -= 1) < 0) life.kill();
      return isDead ? new Promise(() => {}) : storage[call](...args);
    };

  const life = {
    writesLeft: Infinity,
    death: new Promise((resolve) => {
      onDeath = resolve;
    }),
    isDead: () => isDead,
    kill: () => {
      isDead = true;
      onDeath();
    },
    storage: {
      keys: guarded('keys'),
      get: guarded('get'),
      set: guarded('set', true),
      remove: guarded('remove', true),
    },
  };
  return life;
};
