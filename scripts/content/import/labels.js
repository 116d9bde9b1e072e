const { DASH, pattern } = require('./text');

const BRACKETED_NAME = /\([\p{L}\d]+\)/u;

// A sentence may open by pointing at a bent, or with initials. Neither is a label.
const LOOKALIKE = pattern`
  T\.\s?C\b|
  ${BRACKETED_NAME}(?:(?:,| ve| veya| il[aâe]) ${BRACKETED_NAME})*
  \s(?:ben[dt]|alt ben[dt]|fıkra|numaralı|[Ss]ayılı|işaretli)`;

const LABEL = pattern`
  ^(?!${LOOKALIKE})(?:
    \((?<bracketed>\d{1,2}|\p{L}|[ivx]+)\)|
    (?<bare>\d{1,3}(?:/\p{L})?|\p{Ll}{1,3}(?=\))|[IVX]+|[ivx]+|\p{L}) ?(?:\)|(?:\.|${DASH})(?!\d))
  )`;

const kindOf = (value) => {
  if (/^\d/.test(value)) return '1';
  return /^\p{Lu}/u.test(value) ? 'A' : 'aa'.slice(0, value.length);
};

/** The number or letter that opens a line. Its style is how its series begins: "c)" has the style "a)". */
const labelOf = (line) => {
  const match = LABEL.exec(line);
  if (!match) return null;
  const [text] = match;
  const value = match.groups.bracketed ?? match.groups.bare;
  const style = `${match.groups.bracketed ? '(' : ''}${kindOf(value)}${text.endsWith(')') ? ')' : '.'}`;
  return { text, value, style, rest: line.slice(text.length) };
};

const isBareLabel = (line) => labelOf(line)?.rest === '';

module.exports = { labelOf, isBareLabel };
