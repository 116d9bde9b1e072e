import { fold } from './search';

const CITATION_FILLER = new Set([
  'm',
  'md',
  'mad',
  'madde',
  'maddesi',
  's',
  'k',
  'sayili',
  'kanun',
  'kanunu',
  'art',
  'article',
]);
const ARTICLE = /^((?:(?:ek|gecici|mukerrer) )*\d+)(?: ([a-z])(?! ?\d|[a-z]))?(?: |$)/;

const citationWords = (text) =>
  (fold(text.replace(/['’][a-zçğıöşü]+/gi, '')).match(/[a-z]+|\d+/g) ?? []).filter(
    (word) => !CITATION_FILLER.has(word),
  );

// "Türkiye Cumhuriyeti Anayasası" is typed as "Anayasa", and "Türk Medeni Kanunu" as "Medeni Kanun".
const everydayName = (name) => name.replace(/^Türk(iye Cumhuriyeti)? /, '').replace(/Anayasası$/, 'Anayasa');

// "TMK" is also known as "MK", and "Av. K." is also typed "AvK".
const aliasesOf = ({ id, short, name }) =>
  [id, short, short.replace(/^T(?=[MB]K$)/, ''), short.replace(/[. ]/g, ''), name, everydayName(name)]
    .flatMap((alias) => [alias, `${id} ${alias}`])
    .map((alias) => citationWords(alias).join(''));

/** Gives a reader of "HMK 345", "tck m. 53/1" or "6100/345", which answers `{ law, number, letter }` or null. */
export const citationReader = (laws) => {
  const lawNamed = new Map(laws.flatMap((law) => aliasesOf(law).map((alias) => [alias, law.id])).reverse());
  const lawFirst = (words) => {
    for (let length = words.length; length > 0; length -= 1) {
      const law = lawNamed.get(words.slice(0, length).join(''));
      const rest = words.slice(length).join(' ');
      const [, number, letter] = ARTICLE.exec(rest) ?? [];
      if (law && (number || !rest)) return { law, number, letter };
    }
    return null;
  };
  return (query) => {
    const words = citationWords(query.replace(/(^|[\s.])([^\s.])\.([^\s.])\.([^\s.\d])\.?/, '$1$2$3$4'));
    // "madde 3 AY" is an article, but "3 ay" is three months.
    const isArticleFirst = /^(m|md|madde) ?\d/.test(fold(query));
    return lawFirst(isArticleFirst ? [...words.slice(1), words[0]] : words);
  };
};

/** A letter is part of the number in "İİK 68/a", and names a clause in "İş K. 25/a": both are found. */
export const cites = (entry, { law, number, letter }) => {
  if (entry.law !== law) return false;
  const article = fold(entry.article);
  return (
    !number ||
    article === number ||
    (letter ? article === `${number} ${letter}` : article.startsWith(`${number} `))
  );
};
