const { problemIn, textsOf, wordsOf } = require('../items');

const CATCH_ALL = /^(yukarıdakilerin |yukarıdakilerden |seçeneklerin )?(hepsi|tümü|hiçbiri|hiç biri)$/;
const NAMES_A_LETTER =
  /(?<![\p{L}\d/])\(?[A-E]\)? (seçene[kğ]|şık)|(seçenek|şık|cevap|yanıt) \(?[A-E](?!\p{L})/u;
const UNMARKED_NEGATIVE =
  /hangi[^\n*]*(?<!\p{L})(değildir|yanlıştır|yoktur|\p{L}+m[ae]z|\p{L}+m[ae]m[ıi]şt[ıi]r)\?$/iu;
const ROMAN_ITEM = /^([IV]+)\. /gm;
const NUMBER_OPTION = /^(\d{1,3}(?:\.\d{3})+|\d+)((?: \p{L}+)*)$/u;

const optionTexts = (fields) => fields.options.map(({ text }) => text);

const optionsDiffer = (fields) => {
  const index = optionTexts(fields).findIndex((text, place, all) => all.indexOf(text) < place);
  return index >= 0 && [['options', index], 'two options are the same'];
};

const noCatchAllOption = (fields) => {
  const index = optionTexts(fields).findIndex((text) => CATCH_ALL.test(wordsOf(text).join(' ')));
  return index >= 0 && [['options', index], 'no option may be "all of the above" or "none of the above"'];
};

const numbersRise = (fields) => {
  const parts = optionTexts(fields).map((text) => NUMBER_OPTION.exec(text));
  if (parts.some((part) => !part || part[2] !== parts[0][2])) return false;
  const values = parts.map(([, digits]) => Number(digits.replaceAll('.', '')));
  return (
    values.some((value, index) => value < values[index - 1]) && [['options'], 'numbers go in rising order']
  );
};

const noLetterIsNamed = ({ explanation, options }) => {
  const teaching = textsOf({ explanation, options: options.map(({ why }) => ({ why })) });
  const found = teaching.find(({ text }) => NAMES_A_LETTER.test(text));
  return found && [found.keys, "an explanation or a why must not name an option's letter"];
};

const negativesAreMarked = ({ stem }) => {
  if (stem.split('**').length % 2 === 0) return [['stem'], 'a ** is not closed'];
  const [, word] = UNMARKED_NEGATIVE.exec(stem) ?? [];
  return word && [['stem'], `mark the negative word: **${word}**`];
};

const onlyStemsHaveMarkup = ({ stem: _stem, ...rest }) => {
  const found = textsOf(rest).find(({ text }) => text.includes('**'));
  return found && [found.keys, 'only a stem may have ** in it'];
};

const numberedItemsAreUsed = (fields) => {
  if (/\bI\. [^\n]* II\. /.test(fields.stem)) return [['stem'], 'put a blank line between items I, II, III'];
  const numerals = [...fields.stem.matchAll(ROMAN_ITEM)].map(([, numeral]) => numeral);
  const offered = new Set(
    optionTexts(fields)
      .join(' ')
      .match(/\b[IV]+\b/g),
  );
  const unused = numerals.length > 1 && numerals.find((numeral) => !offered.has(numeral));
  return unused && [['options'], `item ${unused} is in no option`];
};

const forEachQuestion =
  (faultOf) =>
  ({ questions }) =>
    questions.flatMap((item) => {
      const fault = faultOf(item.fields);
      return fault ? problemIn(item, ...fault) : [];
    });

module.exports = [
  optionsDiffer,
  noCatchAllOption,
  numbersRise,
  noLetterIsNamed,
  negativesAreMarked,
  onlyStemsHaveMarkup,
  numberedItemsAreUsed,
].map(forEachQuestion);
