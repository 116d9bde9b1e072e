const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { TextDecoder } = require('node:util');
const { z } = require('zod/v3');
const { ContentError } = require('../ContentError');

const INDEX = 'indeks.json';
const LAWS_FOLDER = 'kanunlar';
const HOW_TO_CLONE = 'Make one with: git clone https://github.com/onurcan-b/acik-mevzuat.git';
const MAX_GIT_OUTPUT_BYTES = 64_000_000;

// Until this moment the source took its texts from the official PDFs. See pdfEdition.js.
const END_OF_PDF_EDITION = '2026-08-12T00:00:00Z';

const indexFile = z.object({
  documents: z.array(
    z.object({
      law_number: z.string(),
      title: z.string(),
      type: z.string(),
      path: z.string(),
      source_mevzuat_id: z.string(),
    }),
  ),
});

const decode = (bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes);

const runGit = (folder, args) => {
  try {
    return execFileSync('git', ['-C', folder, ...args], { stdio: 'pipe', maxBuffer: MAX_GIT_OUTPUT_BYTES });
  } catch (error) {
    throw new ContentError(`git could not read ${folder}: ${String(error.stderr ?? error.message).trim()}`);
  }
};

/** The source's documents at one point of its history. `locate` names a file for the editor. */
const openEdition = (readBytes, locate) => {
  const read = (file, parse = String) => {
    try {
      return parse(decode(readBytes(locate(file))));
    } catch (error) {
      const cause = error.issues ? 'it is not the list of laws that the import knows' : error.message;
      throw new ContentError(`${locate(file)} cannot be read: ${cause}`);
    }
  };
  const { documents } = read(INDEX, (json) => indexFile.parse(JSON.parse(json)));
  return { documents, textOf: (document) => read(`${document.path}/metin.md`) };
};

/** A clone of the source: its files as they stand, its PDF edition, and the days of its commits. */
const openCheckout = (folder) => {
  const has = (name) => fs.existsSync(path.join(folder, name));
  if (!has(INDEX) || !has(LAWS_FOLDER)) {
    throw new ContentError(`${folder} is not a clone of onurcan-b/acik-mevzuat. ${HOW_TO_CLONE}`);
  }

  const log = (...args) =>
    decode(runGit(folder, ['log', '--no-show-signature', ...args])).match(/\S+/g) ?? [];
  const [pdfCommit] = has('.git') ? log('-1', '--format=%H', `--until=${END_OF_PDF_EDITION}`) : [];
  if (!pdfCommit) {
    throw new ContentError(
      `${folder} lacks the source's history, which tells real line breaks from false ones. ` +
        `The import needs a full clone, not a shallow one or a download. ${HOW_TO_CLONE}`,
    );
  }

  const daysChanged = (name) => log('--format=%cs', '--', name);
  return {
    folder,
    current: openEdition(fs.readFileSync, (file) => path.join(folder, file)),
    pdf: openEdition(
      (object) => runGit(folder, ['cat-file', 'blob', object]),
      (file) => `${pdfCommit}:${file}`,
    ),
    syncDays: daysChanged(LAWS_FOLDER),
    daysChanged,
  };
};

module.exports = { openCheckout };
