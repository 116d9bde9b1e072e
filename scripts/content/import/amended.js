const { marksIn } = require('./footnotes');
const { notesIn } = require('./notes');
const { pattern } = require('./text');

const DATE = /(?<!\d)([0-2]?\d|3[01]) ?[/.] ?(0?\d|1[0-2]) ?[/.] ?((?:19|20)\d\d)/u;

// Footnotes also date gazettes, rate decrees and yearly revaluations, none of which amends the article.
const DATE_OF_ACT = pattern`
  ${DATE} ?(?:
    [Tt]arih\p{L}*,? (?:ve )?(?:
      \d+ [Ss]ayılı (?:KHK|Yasa|(?!Resm|Cumhurbaşkanı K|Bakanlar K)[^.]{0,150}?Kanun)|E(?!\p{L})|Esas
    )|
    [\-–] ?(?:KHK|\d{3,4})
  )`;

const QUOTATION = /“[^“”]*”/g;

const datesIn = (text, datePattern) =>
  [...text.matchAll(new RegExp(datePattern, 'gu'))].map(
    ([, day, month, year]) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );

/** The date of the latest law or ruling in the notes and footnotes of these blocks, or null. */
const lastAmended = (blocks, footnotes) => {
  const inNotes = blocks.flatMap(notesIn).flatMap((note) => datesIn(note, DATE));
  const inFootnotes = blocks
    .flatMap(marksIn)
    .flatMap((mark) => datesIn((footnotes.get(mark) ?? '').replace(QUOTATION, ''), DATE_OF_ACT));
  return [...inNotes, ...inFootnotes].sort().at(-1) ?? null;
};

module.exports = { lastAmended };
