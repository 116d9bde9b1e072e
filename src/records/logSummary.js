import { keyedById, listedWithIds } from './encoding';

const START = { chunk: 0, rows: 0 };

const isSameStamp = (a, b) => a.chunk === b?.chunk && a.rows === b?.rows;

/**
 * The saved fold of a log, stamped with how far into the log it reaches.
 * It is disposable: at the least doubt the whole log is folded again.
 */
export const logSummary = (log, parts, { empty, fold }) => {
  const names = Object.keys(parts);
  const nameOf = (part) => `summary/${part}`;

  const readSaved = async (shelf) => {
    const values = await Promise.all(names.map((part) => shelf.read(nameOf(part), parts[part])));
    const [{ stamp }] = values;
    if (!stamp || values.some((value) => value.isDamaged || !isSameStamp(stamp, value.stamp))) return null;
    return {
      stamp,
      summary: Object.fromEntries(names.map((part, at) => [part, keyedById(values[at].records)])),
    };
  };

  /** Null if the log no longer has the rows that the stamp counted. */
  const foldFrom = async (shelf, { stamp, summary }) => {
    const first = await log.readChunk(shelf, stamp.chunk);
    if (first.records.length < stamp.rows || (first.isDamaged && stamp.rows > 0)) return null;

    const rows = first.records.slice(stamp.rows);
    let last = first;
    for (const chunk of log.chunks(shelf).filter((number) => number > stamp.chunk)) {
      last = await log.readChunk(shelf, chunk);
      rows.push(...last.records);
    }
    const reached = { chunk: last.chunk, rows: last.records.length };
    return { summary: fold(summary, rows), stamp: reached, isSaved: isSameStamp(stamp, reached) };
  };

  const write = async (shelf, { summary, stamp, isSaved }) => {
    if (isSaved) return;
    for (const part of names)
      await shelf.write(nameOf(part), parts[part], listedWithIds(summary[part]), stamp);
  };

  const current = async (shelf) => {
    const saved = await readSaved(shelf).catch(() => null);
    const continued = saved && (await foldFrom(shelf, saved));
    if (continued) return continued;
    // Folding a long log is slow, so the outcome is kept at once. A full disk is no reason not to show it.
    const whole = await foldFrom(shelf, { stamp: START, summary: empty });
    await write(shelf, whole).catch(() => {});
    return { ...whole, isSaved: true };
  };

  return {
    read: async (shelf) => (await current(shelf)).summary,
    save: async (shelf) => write(shelf, await current(shelf)),
  };
};
