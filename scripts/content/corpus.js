const fs = require('node:fs');
const path = require('node:path');
const { TextDecoder } = require('node:util');
const { z } = require('zod/v3');
const { ContentError } = require('./ContentError');

const lawFile = z.object({
  language: z.string().default('tr'),
  asOf: z.string(),
  articles: z.array(
    z.object({
      no: z.string(),
      heading: z.string().default(''),
      paragraphs: z.array(z.string()),
      repealed: z.boolean().default(false),
      amended: z.string().nullish(),
    }),
  ),
});

const readLaw = (file) => {
  if (!fs.existsSync(file)) return null;
  try {
    const json = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(file));
    const law = lawFile.parse(JSON.parse(json));
    return { ...law, articles: new Map(law.articles.map((article) => [article.no, article])) };
  } catch (error) {
    const [issue] = error.issues ?? [];
    const cause = issue ? `${issue.path.join('.')}: ${issue.message}` : error.message;
    throw new ContentError(`${file}:1: not a law in the corpus format: ${cause}`);
  }
};

/** The statute corpus, read a law at a time. A law that the folder lacks is null: unknown, not changed. */
const openCorpus = (folder) => {
  if (folder && !fs.existsSync(folder)) throw new ContentError(`STATUTES_DIR: there is no folder ${folder}`);
  const laws = new Map();
  const law = (id) => {
    if (!laws.has(id)) laws.set(id, folder && readLaw(path.join(folder, `${path.basename(id)}.json`)));
    return laws.get(id);
  };
  return { folder, law, article: (citation) => law(citation.law)?.articles.get(citation.article) };
};

module.exports = { openCorpus };
