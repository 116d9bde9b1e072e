import { useEffect } from 'react';

const PAUSE_MS = 5;

/**
 * Works through `steps()`, an iterable of async functions, pausing between them so that taps come first.
 * It only gets ahead of the candidate: whatever fails here is tried again, and reported, when it is needed.
 */
export const useIdleWork = (steps, delayMs) =>
  useEffect(() => {
    const remaining = steps()[Symbol.iterator]();
    let isStopped = false;
    let timer;
    const takeStep = async () => {
      const { value: step, done } = remaining.next();
      if (done) return;
      await step().catch(() => {});
      if (!isStopped) timer = setTimeout(takeStep, PAUSE_MS);
    };
    timer = setTimeout(takeStep, delayMs);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [steps, delayMs]);
