import { foldAnswers, NO_PROGRESS } from '../domain/progress';

const unfolded = new WeakMap();

/** Like `foldAnswers`, but done when the result is first read. A session reads none of it, so a tap pays nothing. */
export const foldLater = (progress, answers) => {
  const later = {};
  const earlier = unfolded.get(progress) ?? { base: progress, rows: [] };
  unfolded.set(later, { base: earlier.base, rows: [...earlier.rows, ...answers] });

  let folded = null;
  const read = () => {
    const { base, rows } = unfolded.get(later);
    unfolded.delete(later);
    return foldAnswers(base, rows);
  };
  Object.keys(NO_PROGRESS).forEach((part) =>
    Object.defineProperty(later, part, { enumerable: true, get: () => (folded ??= read())[part] }),
  );
  return later;
};
