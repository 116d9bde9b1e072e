const fs = require('node:fs');
const path = require('node:path');
const { ContentError } = require('../ContentError');

// One article a line, so that grep and diff give whole articles.
const toJson = ({ articles, ...law }) =>
  `${JSON.stringify(law).slice(0, -1)},"articles":[\n${articles.map((article) => JSON.stringify(article)).join(',\n')}\n]}\n`;

const remove = (place) => fs.rmSync(place, { recursive: true, force: true });

/** Everything is written aside first and then renamed into place, which can be undone. */
const replaceFiles = (folder, files) => {
  const staging = fs.mkdtempSync(path.join(folder, '.import-'));
  const replaced = [];
  try {
    const moves = files.map(([name, text]) => {
      const [file, staged] = [path.join(folder, name), path.join(staging, name)];
      const earlier = fs.existsSync(file) && `${staged}.earlier`;
      if (earlier) fs.copyFileSync(file, earlier);
      fs.writeFileSync(staged, text);
      return { file, staged, earlier };
    });
    for (const move of moves) {
      fs.renameSync(move.staged, move.file);
      replaced.push(move);
    }
  } catch (error) {
    replaced.forEach(({ file, earlier }) => (earlier ? fs.renameSync(earlier, file) : remove(file)));
    throw error;
  } finally {
    remove(staging);
  }
};

/** Writes all of these laws or none, and leaves the folder's other files alone. */
const writeLaws = (folder, laws) => {
  const files = laws.map((law) => [`${law.id}.json`, toJson(law)]);
  let created;
  try {
    created = fs.mkdirSync(folder, { recursive: true });
    replaceFiles(folder, files);
  } catch (error) {
    // The tools would prefer an empty statutes folder to the corpus that they read now.
    if (created) remove(created);
    throw new ContentError(`${folder} cannot be written, so nothing was imported: ${error.message}`);
  }
};

module.exports = { writeLaws };
