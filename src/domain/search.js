import { QUESTION_WORDS, SYNONYMS } from '../constants/searchTerms';

export const SHORTEST_QUERY = 2;
const SHORTEST_COMPOUND = 6;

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
export const searchable = (...texts) => ` ${fold(texts.join(' '))} `;

// Turkish softens a last consonant before a suffix: "tanık" must find "tanığın".
const SOFTENED = { k: 'g', p: 'b', t: 'd' };
const formsOf = (word) => {
  if (/^\d+$/.test(word)) return [` ${word} `];
  if (Object.hasOwn(SYNONYMS, word)) return [` ${word}`, ` ${SYNONYMS[word]}`];
  const soft = word.length > 3 && SOFTENED[word.at(-1)];
  return soft ? [` ${word}`, ` ${word.slice(0, -1)}${soft}`] : [` ${word}`];
};

/** Tests whether each typed word, in any order, starts a word of a `searchable` text. */
export const wordMatcher = (query) => {
  const words = fold(query)
    .split(' ')
    .filter((word) => word && !QUESTION_WORDS.includes(word));
  if (words.length === 0) return () => false;
  const wanted = words.map(formsOf);
  // Compounds are typed both ways: "zaman aşımı" and "zamanaşımı".
  const letters = [...words.join('')];
  const spacedAnyhow =
    letters.length >= SHORTEST_COMPOUND && !/\d/.test(query) && new RegExp(` ${letters.join(' ?')}`);
  return (text) =>
    wanted.every((forms) => forms.some((form) => text.includes(form))) ||
    (spacedAnyhow && spacedAnyhow.test(text));
};
