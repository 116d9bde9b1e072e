import { xoroshiro128plus } from 'pure-rand';

/** Like Math.random, but the same for the same seed. */
export const seededRandom = (seed) => {
  const generator = xoroshiro128plus(seed).jump();
  return () => (generator.unsafeNext() >>> 0) / 2 ** 32;
};

export const seededIds = (random) => () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16));
