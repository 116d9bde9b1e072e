const { lettersOf } = require('./text');

const WORD = /[\p{L}\p{N}]+/gu;

// Letters before and after a gap. The lopsided ones still find it when one side has since been amended.
const SURROUNDINGS = [
  [30, 30],
  [24, 3],
  [3, 24],
];
const SHARED_SURROUNDING = [3, 3];

const around = (letters, at, [before, after]) => letters.slice(Math.max(0, at - before), at + after);

/** The gaps between words, filed under the letters nearest to them. `at` counts the letters before a gap. */
const indexGaps = (text, letters) => {
  const gaps = new Map();
  let at = 0;
  for (const [, word, gap] of text.matchAll(/(\p{L}+)(\P{L}+)/gu)) {
    at += word.length;
    const key = around(letters, at, SHARED_SURROUNDING);
    if (!gaps.has(key)) gaps.set(key, []);
    gaps.get(key).push({ at, breaksLine: gap.includes('\n') });
  }
  return gaps;
};

/**
 * The source's text breaks lines inside words and leaves blank lines inside paragraphs. Its earlier edition,
 * made from the official PDFs, does neither, so it is asked which breaks are real. It supplies no words.
 */
const openPdfEdition = (text) => {
  const words = text.match(WORD) ?? [];
  const vocabulary = new Set(words);
  const pairs = new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
  const pdfLetters = lettersOf(text);
  const gaps = indexGaps(text, pdfLetters);

  /** Whether the line runs on after `at` of the law's present `letters`. */
  const runsOn = (letters, at) => {
    const candidates = gaps.get(around(letters, at, SHARED_SURROUNDING)) ?? [];
    for (const surrounding of SURROUNDINGS) {
      const run = around(letters, at, surrounding);
      const same = candidates.filter((gap) => around(pdfLetters, gap.at, surrounding) === run);
      if (same.some(({ breaksLine }) => breaksLine)) return false;
      // Laws repeat their phrases, so a lopsided match counts only if it names one place.
      if (same.length > 0)
        return surrounding === SURROUNDINGS[0] || letters.indexOf(run) === letters.lastIndexOf(run);
    }
    return false;
  };

  return {
    runsOn,
    isOneWord: (left, right) => vocabulary.has(left + right) && !pairs.has(`${left} ${right}`),
    prints: (run) => [' ', '\n', ','].some((end) => text.includes(run + end)),
  };
};

module.exports = { openPdfEdition };
