const { citationKey } = require('../items');

// A correction takes an article as one text, with an empty line between fıkra. It goes by position or by
// pattern, and gives the text back as it was when it no longer fits.
const BREAK = '\n\n';

const replacing = (search, replacement) => (text) => text.replace(search, replacement);

/** For lists whose punctuation hides where a fıkra ends: the number of lines in each fıkra. */
const regroup = (sizes) => (text) => {
  const lines = text.split(/\n+/);
  if (lines.length !== sizes.reduce((sum, size) => sum + size)) return text;
  return sizes.map((size) => lines.splice(0, size).join('\n')).join(BREAK);
};

const breakAtEveryLine = replacing(/\n+/g, BREAK);
const breakAtUndottedNumber = replacing(/\n(\d) (?=\p{Lu})/u, `${BREAK}$1. `);
const dropPunctuatedHeadings = replacing(/(?:\n[IVX]+ [-–] .*)+$/, '');
const attachSuffix = replacing(/(?<=[ıi]n) (?=(?:den|da) )/, '');
const attachLoneLetter = replacing(/ (â) /g, '$1');

// The source still prints words that were annulled with effect from 2027-01-01.
const omitAnnulledWords = replacing(/^((?:\S+ ){5})(?:\S+ ){7}(\S+\.)(?: \S+){42}$/m, '$1(…) $2 (…)');

/** Only for articles within the exam's scope that no general rule gets right. */
const CORRECTIONS = {
  '193/7': regroup([11, 1]),
  '213/30': regroup([1, 10, 1, 1, 1]),
  '213/127': regroup([7, 1, 1]),
  '213/232': regroup([7, 1, 1]),
  '213/374': regroup([3, 1, 1]),
  '1136/12': regroup([9, 1, 1, 1, 1]),
  '1512/9': regroup([5, 1, 1]),
  '2004/58': regroup([1, 7, 1, 1]),
  '2004/206': regroup([1, 1, 2, 12, 5, 1]),
  '2004/257': regroup([1, 3, 1, 1, 1]),
  '2802/29': regroup([5, 1, 1, 1]),
  '2802/36': regroup([5]),
  '2802/113': regroup([4, 1, 1]),
  '2802/122': regroup([3, 1]),
  '3065/10': regroup([14]),
  '4721/590': regroup([4, 1]),
  '2709/Başlangıç': breakAtEveryLine,
  '2577/26': breakAtUndottedNumber,
  '2004/91': dropPunctuatedHeadings,
  '657/15': attachSuffix,
  '2004/65': attachSuffix,
  '2004/168': attachSuffix,
  '193/94': attachLoneLetter,
  '4721/27': omitAnnulledWords,
};

/** Gives a law's articles corrected, and the citation of each article whose correction no longer fits. */
const correctArticles = (law, parsed) => {
  const lapsed = [];
  const articles = parsed.map((article) => {
    const key = citationKey({ law, article: article.no });
    if (!CORRECTIONS[key]) return article;
    const text = article.paragraphs.join(BREAK);
    const corrected = CORRECTIONS[key](text);
    if (corrected === text) lapsed.push(key);
    return { ...article, paragraphs: corrected.split(BREAK) };
  });
  return { articles, lapsed };
};

module.exports = { correctArticles };
