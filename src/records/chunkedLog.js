import { sumOf } from '../domain/lists';

/** A list that only grows, kept as numbered chunks so that no value, and no write, grows with it. */
export const chunkedLog = (series, kind, { capacity, weightOf = () => 1 }) => {
  const nameOf = (chunk) => `${series}/${chunk}`;
  const chunks = (shelf) =>
    shelf
      .namesIn(series)
      .map(Number)
      .sort((a, b) => a - b);
  const readChunk = async (shelf, chunk) => ({ chunk, ...(await shelf.read(nameOf(chunk), kind)) });

  const tail = (shelf) => {
    const chunk = chunks(shelf).at(-1) ?? 0;
    return readChunk(shelf, chunk).catch(() => ({ chunk, records: [], isDamaged: true }));
  };
  const latest = async (shelf) => (await tail(shelf)).records;

  /** Adds the records in one write, so all or none of them land. A damaged or unreadable chunk is left alone. */
  const append = async (shelf, records) => {
    if (records.length === 0) return;
    const last = await tail(shelf);
    const joined = [...last.records, ...records];
    const fits = !last.isDamaged && (last.records.length === 0 || sumOf(joined, weightOf) <= capacity);
    await (fits
      ? shelf.write(nameOf(last.chunk), kind, joined)
      : shelf.write(nameOf(last.chunk + 1), kind, records));
  };

  /** Changes the record that was appended last. */
  const amendLast = (shelf, changes) =>
    shelf.update(nameOf(chunks(shelf).at(-1)), kind, (records) => [
      ...records.slice(0, -1),
      { ...records.at(-1), ...changes },
    ]);

  const readAll = async (shelf) => {
    const all = [];
    for (const chunk of chunks(shelf)) all.push(...(await readChunk(shelf, chunk)).records);
    return all;
  };

  /** Writes a whole log onto an empty shelf. */
  const writeAll = async (shelf, records) => {
    const batches = [];
    let room = 0;
    records.forEach((record) => {
      if (weightOf(record) > room) {
        batches.push([]);
        room = capacity;
      }
      batches.at(-1).push(record);
      room -= weightOf(record);
    });
    for (const [chunk, batch] of batches.entries()) await shelf.write(nameOf(chunk), kind, batch);
  };

  return { kind, chunks, readChunk, latest, append, amendLast, readAll, writeAll };
};
