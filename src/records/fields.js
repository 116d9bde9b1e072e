import { z } from 'zod/v3';
import { OPTION_LETTERS } from '../constants/exam';

// A field says how one value is stored: `schema` guards the stored form, `pack` and `unpack` convert.
const same = (value) => value;
export const field = (schema, pack = same, unpack = same) => ({ schema, pack, unpack });

const LAST_OPTION = OPTION_LETTERS.length - 1;
// The year 9999, beyond which a date cannot be shown.
const LAST_DAY = 2_932_896;

export const text = field(z.string().min(1).max(100));
export const itemId = field(z.string().regex(/^\d\d-[dq]?\d{2,6}$/));
export const count = field(z.number().int().min(0));
export const day = field(count.schema.max(LAST_DAY));
export const option = field(count.schema.max(LAST_OPTION));
export const flag = field(count.schema.max(1), Number, Boolean);

export const isCount = (value) => Number.isInteger(value) && value >= 0;

// Launch reads a hundred of these for each mock, which a schema for each would slow.
export const counts = field(z.custom((values) => Array.isArray(values) && values.every(isCount)));

/** Milliseconds in the app, whole seconds in storage. */
export const time = field(
  count.schema.max(LAST_DAY * 86_400),
  (ms) => Math.floor(ms / 1000),
  (seconds) => seconds * 1000,
);

/** Stored as its place in `names`, so a new name goes at the end. */
export const oneOf = (names) =>
  field(
    count.schema.max(names.length - 1),
    (name) => names.indexOf(name),
    (index) => names[index],
  );

export const nullable = ({ schema, pack, unpack }) =>
  field(
    schema.nullable(),
    (value) => ((value ?? null) === null ? null : pack(value)),
    (stored) => (stored === null ? null : unpack(stored)),
  );

export const questionIds = field(
  z.string().regex(/^[\d -]*$/),
  (ids) => ids.join(' '),
  (joined) => (joined ? joined.split(' ') : []),
);

/** One character a question: the option's index, or "-" for a blank. */
export const choices = field(
  z.string().regex(new RegExp(`^[0-${LAST_OPTION}-]*$`)),
  (all) => all.map((choice) => choice ?? '-').join(''),
  (joined) => joined.split('').map((choice) => (choice === '-' ? null : Number(choice))),
);

/** An object stored as the bare list of its values, which costs a fifth of the space. */
export const row = (fields) => {
  const entries = Object.entries(fields);
  const names = Object.keys(fields);
  const unpackers = entries.map(([, { unpack }]) => unpack);
  return field(
    z.tuple(entries.map(([, { schema }]) => schema)),
    (record) => entries.map(([name, { pack }]) => pack(record[name])),
    (values) => {
      const record = {};
      for (let index = 0; index < names.length; index += 1)
        record[names[index]] = unpackers[index](values[index]);
      return record;
    },
  );
};
