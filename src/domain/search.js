export const SHORTEST_QUERY = 2;
const SHORTEST_COMPOUND = 6;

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

/** Lower-case words with no accents or punctuation. NFD takes the dot off "İ"; "ı" has to be told. */
export const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Text made ready for `wordMatcher`, once, instead of on every keystroke. */
export const searchable = (...texts) => ` ${fold(texts.join(' '))}`;

// Turkish softens a last consonant before a suffix: "tanık" must find "tanığın".
const SOFTENED = { k: 'g', p: 'b', t: 'd' };
const formsOf = (word) => {
  const soft = word.length > 3 && SOFTENED[word.at(-1)];
  return soft ? [` ${word}`, ` ${word.slice(0, -1)}${soft}`] : [` ${word}`];
};

/** Tests whether each typed word, in any order, starts a word of a `searchable` text. */
export const wordMatcher = (query) => {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return () => false;
  const wanted = words.map(formsOf);
  // Compounds are typed both ways: "zaman aşımı" and "zamanaşımı".
  const letters = [...words.join('')];
  const spacedAnyhow = letters.length >= SHORTEST_COMPOUND && new RegExp(` ${letters.join(' ?')}`);
  return (text) =>
    wanted.every((forms) => forms.some((form) => text.includes(form))) ||
    (spacedAnyhow && spacedAnyhow.test(text));
};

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
  return (query) => {
    const words = citationWords(query.replace(/(^|[\s.])([^\s.])\.([^\s.])\.([^\s.\d])\.?/, '$1$2$3$4'));
    for (let length = words.length; length > 0; length -= 1) {
      const law = lawNamed.get(words.slice(0, length).join(''));
      const rest = words.slice(length).join(' ');
      const [, number, letter] = ARTICLE.exec(rest) ?? [];
      if (law && (number || !rest)) return { law, number, letter };
    }
    return null;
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
