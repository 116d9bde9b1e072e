const { labelOf } = require('./labels');
const { REPEALED } = require('./lines');

const FIRST_LABELS = ['1', 'a', 'A', 'I'];
const RUN_IN_NUMBER = /(?<=\p{Ll}\.) (?=\(\d+\) \p{Lu})/u;
const MAX_CELL_LENGTH = 159;

/** In an article that opens with "a)", the letters are either its fıkra or the bents of its first fıkra. */
const lettersAreBents = (lines) => {
  if (lines.some(({ text }) => /(?<!maddesinin )\(\p{Ll}\) fıkra/u.test(text))) return false;
  const afterList = lines.slice(lines.findLastIndex(({ text }) => labelOf(text)) + 1);
  return lines[0].text.endsWith(',') || afterList.some(({ isParagraph }) => isParagraph);
};

/** The style of the labels that number this article's fıkra, or null if they have none. */
const numberingOf = (lines) => {
  const { style, value } = labelOf(lines.find(({ text }) => text !== REPEALED)?.text ?? '') ?? {};
  const isLettered = value === 'A' || (value === 'a' && (style === 'a.' || !lettersAreBents(lines)));
  return style === '(1)' || value === '1' || isLettered ? style : null;
};

/** A fıkra opens at each label of the article's style, and at each placeholder in a row of them. */
const byNumbering = (style) => (line, paragraphs) =>
  labelOf(line.text)?.style === style || (line.text === REPEALED && paragraphs.at(-1).join() === REPEALED);

const isTableCell = (text) =>
  text.length <= MAX_CELL_LENGTH && text !== REPEALED && !/[.:;,][)”"]*$/.test(text);

/** A fıkra opens at each line that is not part of a list, a table or an unfinished sentence. */
const byLayout = ({ text, isParagraph }, paragraphs, later) => {
  if (labelOf(text) || /^(?:[\p{Ll}\-–—•%]|\(…\)$)/u.test(text)) return false;
  const current = paragraphs.at(-1);

  const nextLabel = later.map(labelOf).find(Boolean);
  const isInList = nextLabel && !FIRST_LABELS.includes(nextLabel.value) && current.some(labelOf);
  const lastWords = current.findLast((line) => !line.endsWith(` ${REPEALED}`)) ?? '';
  const isInSentence = /(?:[:;,]| veya| ve)$/.test(lastWords) && !isParagraph;
  const isInTable = isTableCell(text) && [current.at(-1), ...later.slice(0, 1)].some(isTableCell);
  return !isInList && !isInSentence && !isInTable;
};

const splitRunIn = (line) => line.text.split(RUN_IN_NUMBER).map((text) => ({ ...line, text }));

/** Groups an article's lines into fıkra, each with its bents on lines of their own. */
const cutParagraphs = (printedLines) => {
  const numbering = numberingOf(printedLines);
  const lines = numbering === '(1)' ? printedLines.flatMap(splitRunIn) : printedLines;
  const texts = lines.map(({ text }) => text);
  const opens = numbering ? byNumbering(numbering) : byLayout;

  const paragraphs = [];
  lines.forEach((line, index) => {
    if (index === 0 || (!line.isPart && opens(line, paragraphs, texts.slice(index + 1)))) paragraphs.push([]);
    paragraphs.at(-1).push(line.text);
  });
  return paragraphs.map((own) => own.join('\n').replace(/^(?:\(\d+\)|\d+\.) (?=\(Mülga\)$)/, ''));
};

module.exports = { cutParagraphs };
