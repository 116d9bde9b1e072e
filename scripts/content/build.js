const fs = require('node:fs');
const path = require('node:path');
const { bankFiles } = require('./bankFiles');
const { ContentError } = require('./ContentError');
const { hash } = require('./hash');
const { citationsOf, problemIn } = require('./items');
const { loadSoundContent } = require('./load');
const { itemHash } = require('./records');

// A verified item has passed the checker, but these faults can come from an edit elsewhere.
const BUILD_RULES = [...require('./rules/identity'), ...require('./rules/citations')];

const MANIFEST = 'manifest.json';

const fingerprintOf = ({ subjects, laws, items, records }) =>
  hash([
    subjects,
    [...laws.values()],
    items.map((item) => [itemHash(item), records.standing(item).isVerified]),
  ]);

const build = ({ folders, args, print }) => {
  const unknown = args.find((arg) => arg !== '--store');
  if (unknown) throw new ContentError(`build takes only --store, not "${unknown}"`);

  const content = loadSoundContent(folders);
  const items = [];
  const leftOut = [];
  content.items.forEach((item) => (content.records.standing(item).isVerified ? items : leftOut).push(item));
  const problems = BUILD_RULES.flatMap((rule) => rule({ ...content, items }));
  if (problems.length > 0) throw new ContentError(problems.join('\n'));

  const citedLaws = new Set(items.flatMap(citationsOf).map(({ law }) => law));
  const lacking = [...citedLaws].filter((id) => !content.laws.get(id).treaty && !content.corpus.law(id));
  if (args.includes('--store') && lacking.length > 0) {
    throw new ContentError(
      `A store build needs the official wording of: ${lacking.join(', ')}. Run "content import" first.`,
    );
  }

  fs.mkdirSync(folders.bank, { recursive: true });
  const manifest = JSON.stringify({ fingerprint: fingerprintOf(content), lacking });
  [...bankFiles(items, content), [MANIFEST, manifest]].forEach(([name, text]) =>
    fs.writeFileSync(path.join(folders.bank, name), text),
  );

  const wording =
    lacking.length > 0 ? `without the official wording of ${lacking.length} laws` : 'with official wording';
  leftOut.forEach((item) => print(problemIn(item, [], 'left out, as it is not verified as it stands')));
  print(`Built ${items.length} verified items ${wording}; ${leftOut.length} left out.`);
};

module.exports = { build, fingerprintOf, MANIFEST };
