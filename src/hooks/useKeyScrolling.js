import { useKeys } from './useKeys';

const SCROLLING_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp'];

/** A browser scrolls what has the focus, so a scrolling key first moves it to `scrollRef`. */
export const useKeyScrolling = (scrollRef) =>
  useKeys((key) => SCROLLING_KEYS.includes(key) && scrollRef.current.focus({ preventScroll: true }));
