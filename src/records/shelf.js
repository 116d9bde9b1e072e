import { decode, encode } from './encoding';

/**
 * The stored values of one generation, by name.
 * `update` always reads before it writes, so what could not be read is never overwritten.
 */
export const createShelf = (storage, prefix, storedKeys) => {
  const names = new Set(
    storedKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  );
  const lastWritten = new Map();

  const readText = async (name) => (names.has(name) ? storage.get(prefix + name) : null);

  const writeText = async (name, text) => {
    await storage.set(prefix + name, text);
    names.add(name);
  };

  // The value of each kind that was written last is the one that the next answer changes again.
  const read = async (name, kind) => {
    const last = lastWritten.get(kind);
    return last?.name === name && names.has(name) ? last.value : decode(kind, await readText(name));
  };

  const write = async (name, kind, records, stamp) => {
    await writeText(name, encode(kind, records, stamp));
    lastWritten.set(kind, { name, value: { records, stamp, isDamaged: false } });
  };

  /** The last part of each name of the form `<series>/<part>`. */
  const namesIn = (series) =>
    [...names].filter((name) => name.startsWith(`${series}/`)).map((name) => name.slice(series.length + 1));

  const setAside = async (name) => {
    const series = `damaged/${name}`;
    await writeText(`${series}/${namesIn(series).length}`, await readText(name));
  };

  const update = async (name, kind, change) => {
    const { records, isDamaged } = await read(name, kind);
    if (isDamaged) await setAside(name);
    await write(name, kind, change(records));
  };

  const remove = async (name) => {
    await storage.remove(prefix + name);
    names.delete(name);
  };

  // Backwards by name, so that summaries go before the logs that they count.
  const removeAllBut = async (kept) => {
    for (const name of [...names].sort().reverse()) if (name !== kept) await remove(name);
  };

  return { read, write, update, remove, removeAllBut, namesIn };
};
