const { withoutMarks } = require('./footnotes');
const { looksLikeHeading } = require('./headings');
const { headOf, splitAtHead } = require('./heads');
const { isBareLabel, labelOf } = require('./labels');
const { removalIn } = require('./notes');
const { lettersOf, lower } = require('./text');

const START_OF_HEAD = /^(?:ek|geçici|mükerrer|madde| )+$/;
const UNCLOSED_NOTE = /\( ?(?:Ek|Değişik|Mülga|İptal|Yeniden|\d+\/)(?:[^()]|\(…\)){0,250}$/;
const SENTENCE_NOTE = /\((?:Ek|Değişik)[^():]*cümle\p{L}* ?:[^()]*\)$/u;
const MAX_WORD_LENGTH = 40;

const separatorOf = (before, after, pdfEdition) => {
  const [left] = before.match(/[\p{L}\p{N}]+$/u) ?? [];
  const [right] = after.match(/^[\p{L}\p{N}]+/u) ?? [];
  if (left && right) return pdfEdition.isOneWord(left, right) ? '' : ' ';
  return /[(“/]$/.test(before) || /^(?:[,;:)”’/]|\.(?!\.))/.test(after) ? '' : ' ';
};

const joinLines = (lines, pdfEdition) =>
  lines.reduce((text, line) => text + separatorOf(text.slice(-MAX_WORD_LENGTH), line, pdfEdition) + line);

const cannotEndBlock = (text) => headOf(text)?.rest === '' || isBareLabel(text) || UNCLOSED_NOTE.test(text);

// "TL)" closes the revalued amount that the publisher prints after the law's own.
const cannotStartBlock = (text) => /^(?:[,;:)]|\.(?!\.)|TL\))/.test(text);

const isMidSentence = (before, after) =>
  /(?:[\p{L}\p{N}”’]|(?:…|\.\.\.)\))$/u.test(before) && /^\p{Ll}/u.test(after) && !labelOf(after);

/** Whether the blank line between two pieces is false. The text decides where it can, else the PDF does. */
const continues = (previous, piece, pdfRunsOn) => {
  const before = withoutMarks(previous);
  const after = withoutMarks(piece).trim();
  if (!after || START_OF_HEAD.test(lower(before))) return true;
  if (headOf(piece) || START_OF_HEAD.test(lower(after))) return false;
  if (cannotEndBlock(before) || cannotStartBlock(after)) return true;
  if (after === '(…)' && looksLikeHeading(before)) return true;

  const [sentenceNote] = before.match(SENTENCE_NOTE) ?? [];
  const announcesSentence = sentenceNote && !removalIn(sentenceNote);
  if (announcesSentence && /^[\d\p{Lu}]/u.test(after) && !labelOf(after)) return !looksLikeHeading(after);
  return pdfRunsOn || isMidSentence(before, after);
};

/** Cuts a law into the blocks of its official print: a title, a heading, a fıkra or a bent, each on one line. */
const cutBlocks = (body, pdfEdition) => {
  const pieces = body
    .split('\n\n')
    .map((piece) => joinLines(piece.trim().split(/\s*\n\s*/), pdfEdition))
    .filter(Boolean);
  const letters = lettersOf(body);
  const blocks = [];
  let at = 0;
  for (const piece of pieces) {
    const isSameBlock = blocks.length > 0 && continues(blocks.at(-1), piece, pdfEdition.runsOn(letters, at));
    blocks.push(isSameBlock ? joinLines([blocks.pop(), piece], pdfEdition) : piece);
    at += lettersOf(piece).length;
  }
  return blocks.flatMap(splitAtHead);
};

module.exports = { cutBlocks };
