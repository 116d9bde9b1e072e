const { withoutMarks } = require('./footnotes');
const { lower, pattern, tidy } = require('./text');

const BRACKETS = /\((?:[^()]|\([^()]*\))*\)/g;
const CHANGE = /(?<!\p{L})(?:ek|de[ğg]işik|mülga|iptal|yeniden düzenle\p{L}+)(?!\p{L})/u;
const NOTE_OPENING = pattern`${CHANGE}|aynen kabul|^\(anayasa mahkemesi|^\( ?$`;
const AMENDING_ACT =
  /(?<!\p{L})md\b|khk|anayasa mah|ana\. ?mah|\d ?[-–/] ?\d{3,4} ?\/ ?\d|ile gelen|hükmü olup|no\.lu/u;
const MAX_OPENING_LENGTH = 110;
const NUMBER_STEMS = ['bir', 'iki', 'üç', 'dör', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];

/** What a note says before its first date: the kind of change, and the part that was changed. */
const openingOf = (note) => lower(note).split(/\d/)[0];

/** Tells the publisher's note of an amendment from brackets that belong to the law. */
const isNote = (bracketed) => {
  const text = lower(bracketed);
  if (!/\d{4}/.test(text)) return false;
  if (text.includes('teselsül')) return true;
  const opening = openingOf(text);
  return opening.length < MAX_OPENING_LENGTH && NOTE_OPENING.test(opening) && AMENDING_ACT.test(text);
};

const notesIn = (text) => (withoutMarks(text).match(BRACKETS) ?? []).filter(isNote);

const withoutNotes = (text) =>
  tidy(withoutMarks(text).replace(BRACKETS, (bracketed) => (isNote(bracketed) ? ' ' : bracketed)));

/** A note lists changes in order. If the last one repeals or annuls, this gives its words, else "". */
const removalIn = (note) => {
  const steps = lower(note)
    .split(/;|(?<=md\.|ile\.)/)
    .map(openingOf);
  const last = steps.findLast((step) => CHANGE.test(step)) ?? '';
  return /mülga|iptal/.test(last) ? last : '';
};

/** How many fıkra a note names, in a list or in a range. */
const paragraphsNamedIn = (note) => {
  const opening = openingOf(note);
  if (!/f[ıi]kra/.test(opening) || opening.includes('cümle')) return 1;
  const words = opening.match(/\p{L}+/gu);
  const numbers = NUMBER_STEMS.flatMap((stem, index) =>
    words.some((word) => word.startsWith(stem)) ? index : [],
  );
  const isRange = numbers.length > 1 && words.some((word) => /^il[aâ]$/.test(word));
  return isRange ? numbers.at(-1) - numbers[0] + 1 : Math.max(1, numbers.length);
};

module.exports = { notesIn, withoutNotes, removalIn, paragraphsNamedIn };
