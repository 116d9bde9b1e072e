const MARK = /\s*\[(\d+)\]/g;
const BARE_NUMBERS = /(?<!\S)(\S+)(\n\n?\d{1,3}(?=\n)(?:\n\d{1,3}(?=\n))*)/g;
const OMISSION = /(?:…|\.\.\.)\),*$/;
const OMISSION_REACH = 5000;

const withoutMarks = (text) => text.replace(MARK, '');

const marksIn = (text) => [...text.matchAll(MARK)].map(([, number]) => number);

/** A footnote cited a second time is printed as a bare number, which would pass for a word of the law. */
const bracketRepeatedMarks = (body, pdfEdition) =>
  body.replace(BARE_NUMBERS, (found, word, digits, at) => {
    const numbers = digits.trim().split('\n');
    const following = body.slice(at + found.length);
    const followsOmission = OMISSION.test(word);
    // After removed words, the bare number may come a little before the bracketed one.
    const earlier = body.slice(0, at + word.length + (followsOmission ? OMISSION_REACH : 0));
    const isFigure =
      /\d[./]?$|^c?m$/.test(word) || /^\s*(?:[’']? ?[iıuü]?nc[iıuü]|sayılı)(?!\p{L})/u.test(following);
    if (isFigure || !numbers.every((number) => earlier.includes(`[${number}]`))) return found;

    const endsBlock =
      /^\s*\[\d+\]/.test(following) || (following.startsWith('\n\n') && /[.:,;)\]]$/.test(word));
    const isMark = endsBlock || followsOmission || pdfEdition.prints(word + numbers.join(''));
    return isMark ? [word, ...numbers.map((number) => `[${number}]`)].join('\n') : found;
  });

/** Parts a law from the footnotes printed after it. In the body, every footnote's mark reads "[7]". */
const splitFootnotes = (text, pdfEdition) => {
  // The first "[1]" is the mark in the law; the last one opens the list.
  const start = [...text.matchAll(/^\[1\]/gm)].slice(1).at(-1)?.index ?? text.length;
  const footnotes = text.slice(start).split(/^(?=\[\d+\])/m);
  return {
    body: bracketRepeatedMarks(text.slice(0, start), pdfEdition),
    footnotes: new Map(footnotes.map((footnote) => [marksIn(footnote)[0], footnote.replace(/\s+/g, ' ')])),
  };
};

module.exports = { splitFootnotes, withoutMarks, marksIn };
