const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..', '..');

/** Where the tool reads and writes. `statutes` is null when there is no corpus to be found. */
const findFolders = (env) => {
  const importTarget = path.resolve(env.STATUTES_DIR || path.join(ROOT, 'statutes'));
  const usualPlaces = [importTarget, path.resolve(ROOT, '..', 'shared', 'statutes')];
  return {
    content: path.resolve(env.CONTENT_DIR || path.join(ROOT, 'content')),
    bank: path.resolve(env.BANK_DIR || path.join(ROOT, 'src', 'bank', 'generated')),
    statutes: env.STATUTES_DIR ? importTarget : (usualPlaces.find((place) => fs.existsSync(place)) ?? null),
    importTarget,
  };
};

module.exports = { findFolders };
