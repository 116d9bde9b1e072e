const { withoutMarks } = require('./footnotes');
const { labelOf } = require('./labels');
const { notesIn, paragraphsNamedIn, removalIn, withoutNotes } = require('./notes');
const { lower } = require('./text');

const REPEALED = '(Mülga)';

const placeholdersFor = (note) =>
  Array.from({ length: paragraphsNamedIn(note) }, () => ({
    text: REPEALED,
    isPart: /paragraf|bent/.test(removalIn(note)),
  }));

const removesWholeLine = (note) => removalIn(note) && !/cümle|ibare|parantez/.test(removalIn(note));

const isEnactedAgain = (notes) =>
  notes.slice(-1).some((note) => lower(note).includes('yeniden') && !removalIn(note));

/** A block's words, with a placeholder wherever a note tells of a removed fıkra or bent. */
const linesOfBlock = (text, notes) => {
  if (!text) return isEnactedAgain(notes) ? [] : notes.filter(removesWholeLine).flatMap(placeholdersFor);

  const label = labelOf(text);
  if (!label || /[^ .,;]/.test(label.rest)) return [{ text }];
  const isRemoved = removalIn(notes.at(-1) ?? '');
  return [isRemoved ? { text: `${label.text} ${REPEALED}` } : { text: label.text, awaitsWords: true }];
};

/**
 * An article's lines without the notes, but with what the notes say of them:
 * `isParagraph` if a note calls the line a fıkra, `isPart` if it stands for less than one.
 */
const dropNotes = (blocks) => {
  const lines = [];
  let isParagraph = false;
  for (const block of blocks.map((marked) => withoutMarks(marked).trim())) {
    const notes = notesIn(block);
    const text = withoutNotes(block).replace(notes.length > 0 ? /^[-– ]*[.,;:]?$/ : /^[.,;:]$/, '');

    const wasRepealed = lines.length === 1 && lines[0].text === REPEALED;
    if (wasRepealed && !text && isEnactedAgain(notes)) lines.pop();

    isParagraph ||= notes.length > 0 && block.startsWith(notes[0]) && /f[ıi]kra(?:lar)? ?:/.test(notes[0]);
    for (const line of linesOfBlock(text, notes)) {
      const label = lines.at(-1)?.awaitsWords ? `${lines.pop().text} ` : '';
      lines.push({ ...line, text: label + line.text, isParagraph });
      isParagraph = false;
    }
  }
  return lines.filter(({ awaitsWords }) => !awaitsWords);
};

module.exports = { REPEALED, dropNotes };
