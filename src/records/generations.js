import { decode, encode } from './encoding';
import { generation } from './schemas';
import { createShelf } from './shelf';

const POINTER = 'hedef84/generation';

const prefixOf = (number) => `hedef84/${number}/`;

const generationOf = (key) => Number(/^hedef84\/(\d+)\//.exec(key)?.[1] ?? NaN);

/** All records sit under the generation that one pointer names, so replacing them all is a single write. */
export const createGenerations = (storage) => {
  let opened = null;

  const removeAllBut = async (kept) => {
    const stale = (await storage.keys()).filter(
      (key) => generationOf(key) >= 0 && generationOf(key) !== kept,
    );
    for (const key of stale) await storage.remove(key);
  };

  // What is left behind only takes up room, and the next launch tries again.
  const tidy = () => removeAllBut(opened.number).catch(() => {});

  const open = async () => {
    if (opened) return opened.shelf;
    const keys = await storage.keys();
    const present = [...new Set(keys.map(generationOf).filter(Number.isInteger))];
    // With one generation stored there is no doubt which is meant, so an unreadable pointer is just a damaged one.
    const readPointer = () =>
      storage.get(POINTER).catch((error) => (present.length === 1 ? '' : Promise.reject(error)));
    const pointer = decode(generation, keys.includes(POINTER) ? await readPointer() : null);
    // A newer generation beside an older one is a restore that never finished.
    const number = pointer.isDamaged && present.length > 0 ? Math.min(...present) : (pointer.records[0] ?? 0);
    opened = { number, shelf: createShelf(storage, prefixOf(number), keys) };
    if (pointer.records.length > 0 && present.some((other) => other !== number)) await tidy();
    return opened.shelf;
  };

  /** Has `fill` write a new generation, then switches to it. Until the switch, the old one stands whole. */
  const replace = async (fill) => {
    await open();
    await removeAllBut(opened.number);
    const number = opened.number + 1;
    const shelf = createShelf(storage, prefixOf(number), []);
    try {
      await fill(shelf);
      await storage.set(POINTER, encode(generation, [number]));
      opened = { number, shelf };
    } finally {
      await tidy();
    }
  };

  return { open, replace };
};
