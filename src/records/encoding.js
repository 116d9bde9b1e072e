import { FORMAT_VERSION, inFormat, stamp as stampRow } from './schemas';

/** Unpacks the rows that are sound, and leaves out the others. */
export const soundRecords = (
  { schema, isSound = (row) => schema.safeParse(row).success, unpack, holds = () => true },
  rows,
) =>
  rows
    .filter(isSound)
    .map((row) => unpack(row))
    .filter(holds);

export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

export const encode = (kind, records, stamp) =>
  JSON.stringify({ v: FORMAT_VERSION, stamp: stamp && stampRow.pack(stamp), rows: records.map(kind.pack) });

/** Reads a stored value, or null for a missing one. `isDamaged` means that it holds more than `records`. */
export const decode = (kind, text) => {
  if (text === null) return { records: [], isDamaged: false };
  const value = parseJson(text);
  const storedKind = inFormat(kind, value?.v);
  if (!storedKind || !Array.isArray(value.rows)) return { records: [], isDamaged: true };
  const records = soundRecords(storedKind, value.rows);
  const [stamp] = value.stamp ? soundRecords(stampRow, [value.stamp]) : [];
  return { records, stamp, isDamaged: records.length < value.rows.length };
};

export const keyedById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export const listedWithIds = (keyed) => Object.entries(keyed).map(([id, rest]) => ({ id, ...rest }));
