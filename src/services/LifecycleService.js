import { AppState } from 'react-native';

const isForeground = (state) => state !== 'background' && state !== 'inactive';

/**
 * Whether the app is in front, and whether it is the only running copy.
 * `claim(onWait)` resolves once this copy alone may use storage, and calls `onWait` if that is not at once.
 */
export const createPhoneLifecycle = () => ({
  isForeground: () => isForeground(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  claim: async () => {},
});

// A reload frees the lock a moment after the new page asks for it; that is not worth a notice.
const RELOAD_GRACE_MS = 400;

export const createBrowserLifecycle = () => {
  let claimed = null;
  // The lock is held until the tab closes, so a second tab waits instead of writing over this one's answers.
  const holdLock = (onHeld, onError) =>
    navigator.locks.request('hedef84', () => new Promise(() => onHeld())).catch(onError);

  return {
    ...createPhoneLifecycle(),
    claim: (onWait) => {
      claimed ??= new Promise(holdLock);
      const timer = setTimeout(async () => {
        const { pending } = await navigator.locks.query();
        if (pending.length > 0) onWait();
      }, RELOAD_GRACE_MS);
      return claimed.finally(() => clearTimeout(timer));
    },
  };
};
