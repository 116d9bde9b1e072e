import { useEffect, useState } from 'react';

/**
 * `value` as of the last painted frame. With `useDeferredValue` the work that follows starts at once, and
 * delays that frame.
 */
export const usePaintedValue = (value, beforeFirstPaint = value) => {
  const [painted, setPainted] = useState(beforeFirstPaint);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
};
