const fs = require('node:fs');
const path = require('node:path');
const { fingerprintOf, MANIFEST } = require('./build');
const { ContentError } = require('./ContentError');
const { loadSoundContent } = require('./load');

/** For a store build on a machine with no statutes folder: is the bank that was sent along fit to ship? */
const confirm = ({ folders, print }) => {
  const refuse = (cause) => {
    throw new ContentError(`${cause}. Run "content build --store" before a store build.`);
  };
  const file = path.join(folders.bank, MANIFEST);
  if (!fs.existsSync(file)) refuse('There is no built bank');

  const { fingerprint, lacking } = JSON.parse(fs.readFileSync(file, 'utf8'));
  if (lacking.length > 0) refuse(`The built bank lacks the official wording of: ${lacking.join(', ')}`);
  if (fingerprint !== fingerprintOf(loadSoundContent(folders)))
    refuse('The built bank is older than content/');
  print('The built bank is current, and holds the official wording.');
};

module.exports = { confirm };
