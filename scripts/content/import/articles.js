const { splitOffHeading } = require('./headings');
const { headOf } = require('./heads');
const { withoutNotes } = require('./notes');
const { lower } = require('./text');

const PREAMBLE = 'Başlangıç';

// A law ends with the article that says who executes it. Schedules and other laws' leftovers follow.
const LAST_ARTICLE = /^madde .{0,16}bu kanun.{0,90}(?:yürüt(?:ül)?ür|memurdur|getirir)\p{L}*\.?$/u;
const LEFTOVERS_TITLE = /İŞLENEM[Eİ]YEN/;

/** The blocks before the first article, then those from each head up to the next. */
const groupByHead = (blocks) => {
  const groups = [[]];
  for (const block of blocks) {
    if (groups.length > 1 && LEFTOVERS_TITLE.test(block)) break;
    if (headOf(block)) groups.push([]);
    const group = groups.at(-1);
    group.push(block);
    if (groups.length > 2 && group.length <= 3 && LAST_ARTICLE.test(lower(withoutNotes(group.join(' ')))))
      break;
  }
  return groups;
};

const preambleIn = (blocks) => {
  const start = blocks.findIndex((block) => withoutNotes(block) === PREAMBLE.toLocaleUpperCase('tr'));
  if (start < 0) return [];
  return [{ no: PREAMBLE, heading: '', head: blocks[start], blocks: blocks.slice(start + 1) }];
};

/** Amending laws reuse the numbers of provisional articles, so the second is named "Geçici 3 (2)". */
const numberRepeats = (articles) => {
  const uses = new Map();
  return articles.map((article) => {
    const use = (uses.get(article.no) ?? 0) + 1;
    uses.set(article.no, use);
    return use === 1 ? article : { ...article, no: `${article.no} (${use})` };
  });
};

// The note that follows a head has sometimes lost its opening bracket.
const reopenNote = (text) => text.replace(/^(?=(?:Ek|Değişik) ?:[^(]*\))/, '(');

/** Cuts a law's blocks into articles. Notes and footnote marks are still in each part. */
const cutArticles = (blocks) => {
  const groups = groupByHead(blocks).map(splitOffHeading);
  const articles = groups.slice(1).flatMap(({ own: [head, ...others] }, previous) => {
    const { numbers, rest } = headOf(head);
    const heading = groups[previous].nextHeading;
    return numbers.map((no) => ({ no, heading, head, blocks: [reopenNote(rest), ...others] }));
  });
  return numberRepeats([...preambleIn(groups[0].own), ...articles]);
};

module.exports = { cutArticles };
