const { createHash } = require('node:crypto');

const hash = (value) => createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

/** Hashes what `select` takes from an object, once for each object. */
const hashing = (select) => {
  const known = new WeakMap();
  return (object) => known.get(object) ?? known.set(object, hash(select(object))).get(object);
};

module.exports = { hash, hashing };
