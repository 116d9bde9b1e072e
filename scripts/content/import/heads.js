const { DASH, lower, pattern } = require('./text');

const KINDS = /(?:(?:Ek|EK|Ge[çc]ici|GEÇİCİ|Mükerrer|MÜKERRER) )*/u;

// Typists wrote "l" for "1". Several repealed articles may share one head, which then gives a range.
const HEAD = pattern`
  ^(?<kinds>${KINDS})(?:Madd+e|MADDE|(?<= )madde) ?
  (?:
    (?<first>\d[\dl]*|l\d+)(?: ?/ ?(?<letter>\p{L})(?!\p{Ll}))?
    (?: ?(?:il[aâ]|ve|${DASH}+) ?(?<last>\d{1,4})(?:/\p{L})?(?= ?(?:${DASH} ?)?(?:\((?!\d\))|$)))?
  )?
  (?: ?\[\d+\])* ?\.? ?(?<dash>${DASH}+)? ?`;

const HEAD_AFTER_HEADING = pattern`(?<=\S) (?=${KINDS}(?:MADDE|Madde) \d+(?:/\p{L})? ?${DASH} )`;

const KIND_NAMES = { e: 'Ek', g: 'Geçici', m: 'Mükerrer' };

const numbersOf = ({ kinds, first, letter, last }) => {
  const prefix = lower(kinds).replace(/(\S)\S+/g, (_, initial) => KIND_NAMES[initial]);
  if (!first) return [prefix.trim()];
  const from = Number(first.replaceAll('l', '1'));
  if (letter) return [`${prefix}${from}/${letter}`];
  const length = Math.max(1, Number(last ?? from) - from + 1);
  return Array.from({ length }, (_, index) => `${prefix}${from + index}`);
};

/** If the block opens an article: the numbers that its head gives, and the text after the head. */
const headOf = (block) => {
  const match = HEAD.exec(block);
  if (!match) return null;
  const { kinds, first, dash } = match.groups;
  const rest = block.slice(match[0].length);
  const isHead = dash ? first || kinds : first && /^(?:[(\p{Lu}]|$)/u.test(rest);
  return isHead ? { numbers: numbersOf(match.groups), rest } : null;
};

/** Parts a heading from an article that is printed on the same line. */
const splitAtHead = (block) => {
  const at = headOf(block) ? -1 : block.search(HEAD_AFTER_HEADING);
  return at < 0 ? [block] : [block.slice(0, at), block.slice(at + 1)];
};

module.exports = { headOf, splitAtHead };
