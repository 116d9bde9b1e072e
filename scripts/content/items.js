const citationsOf = (item) => item.fields.basis.filter((entry) => entry.law);

const citationKey = ({ law, article }) => `${law}/${article}`;

const keyIndexOf = (question) => question.fields.options.findIndex((option) => option.correct);

/** Every piece of text in a value, with the keys that lead to it. */
const textsOf = (value, keys = []) => {
  if (typeof value === 'string') return [{ text: value, keys }];
  if (Array.isArray(value)) return value.flatMap((entry, index) => textsOf(entry, [...keys, index]));
  return Object.entries(value ?? {}).flatMap(([key, entry]) => textsOf(entry, [...keys, key]));
};

const problemIn = (item, keys, cause) => `${item.where(...keys)}: ${item.id}: ${cause}`;

// toLocaleLowerCase('tr') gives the same words, but takes most of the checker's time.
const wordsOf = (text) =>
  text
    .replaceAll('I', 'ı')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('â', 'a')
    .replaceAll('î', 'i')
    .replaceAll('û', 'u')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Every run of `length` words. */
const runsOf = (words, length) =>
  words.slice(length - 1).map((_, start) => words.slice(start, start + length).join(' '));

module.exports = { citationsOf, citationKey, keyIndexOf, textsOf, problemIn, wordsOf, runsOf };
