const { headOf } = require('./heads');
const { isBareLabel, labelOf } = require('./labels');
const { withoutNotes } = require('./notes');
const { DASH, lettersOf, lower, pattern } = require('./text');

const ORDINAL =
  /(?:on ?|yirmi ?)?(?:birinci|ikinci|üçüncü|dördüncü|beşinci|altıncı|yedinci|sekizinci|dokuzuncu|onuncu|son)/u;
const DIVISION = /kitap|kısım|bölüm|ayırım|ayrım|bap|bab|fasıl|kesim/u;
const DIVISION_TITLE = pattern`
  ^(?:
    ${ORDINAL} ?${DIVISION}(?!\p{L}| hükümlerine)|
    ${DIVISION} ?[\-–: ] ?[\dıivx]+(?![\p{L}\d])|
    (?:ek |geçici )+(?:maddeler|hükümler):?$
  )`;
const UNNAMED_DIVISION = pattern`${DIVISION_TITLE}\P{L}*$`;

const HEADING_LABEL = pattern`^(?:[IVXl]+|\d+|\p{Ll}{1,3}(?=[.)])|\p{L}) ?(?:[.)]|${DASH}) ?`;
const CLOSING_VERB = /(?:[lndt][ıiuü]r(?:l[ae]r)?|m[ae]zl[ae]r):?$/;
const MAX_HEADING_LENGTH = 230;
const MIN_SENTENCE_LENGTH = 46;
const MAX_TITLE_BLOCKS = 13;

const opensDivision = (text) => DIVISION_TITLE.test(lower(text));

/** True for a bare "second chapter", whose name is in the next block. */
const isUnnamedDivision = (text) => UNNAMED_DIVISION.test(lower(text));

/** Nothing marks a heading in the source, except that it does not end as a sentence does. */
const looksLikeHeading = (block) => {
  const text = withoutNotes(block);
  if (isBareLabel(text) || text.length > MAX_HEADING_LENGTH || lettersOf(text).length < 2) return false;
  const lostItsFullStop =
    /^\(\d+\) /.test(text) || (text.length >= MIN_SENTENCE_LENGTH && CLOSING_VERB.test(text));
  if (lostItsFullStop || /^\((?:[^()]|\([^()]*\))*\)$/.test(text)) return false;
  return !/[.,;!?…][)”"’']*$/.test(text.replace(/(?: ?\(…\))+$/, ''));
};

const isBent = (block) => labelOf(block)?.style === 'a)';

const awaitsBent = (text) => text.endsWith(':') || (isBent(text) && !/[.)]$/.test(text));

const isText = (block, index, blocks) => {
  // A semicolon usually ends a bent, but in these places it is a heading's mistyped colon.
  const mayEndInSemicolon = index === blocks.length - 1 || labelOf(block)?.style === 'A.';
  return Boolean(headOf(block)) || !looksLikeHeading(mayEndInSemicolon ? block.replace(/;$/, '') : block);
};

/** Where an article's blocks give way to titles. */
const startOfTitles = (blocks) => {
  const earliest = blocks.length - MAX_TITLE_BLOCKS;
  const division = blocks.findIndex(
    (block, index) => index >= earliest && opensDivision(withoutNotes(block)) && looksLikeHeading(block),
  );
  let start = division < 0 ? blocks.findLastIndex(isText) + 1 : division;
  // Bents printed without punctuation look like headings too.
  while (
    start < blocks.length - 1 &&
    isBent(blocks[start]) &&
    awaitsBent(withoutNotes(blocks[start - 1] ?? ''))
  )
    start += 1;
  return start;
};

/** The last title is the article's own heading, unless it names a division or tells where the law appeared. */
const ownHeading = (titles) => {
  const named = titles.filter(withoutNotes);
  const [last = '', previous = ''] = named.map(withoutNotes).reverse();
  const namesDivision =
    !/\p{Ll}/u.test(last) || opensDivision(last) || (isUnnamedDivision(previous) && !last.endsWith(':'));
  return namesDivision || last.includes('Düstur') ? '' : named.at(-1);
};

/** Parts the blocks from one article's head up to the next into its own, and the next one's heading. */
const splitOffHeading = (blocks) => {
  const start = startOfTitles(blocks);
  return { own: blocks.slice(0, start), nextHeading: ownHeading(blocks.slice(start)) };
};

const headingText = (block) =>
  withoutNotes(block)
    .replace(HEADING_LABEL, '')
    .replace(/(?:[ :]|\((?:…|\d)\))+$/, '');

module.exports = { looksLikeHeading, splitOffHeading, headingText };
