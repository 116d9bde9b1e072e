const { lastAmended } = require('./amended');
const { cutArticles } = require('./articles');
const { cutBlocks } = require('./blocks');
const { splitFootnotes } = require('./footnotes');
const { headingText } = require('./headings');
const { dropNotes, REPEALED } = require('./lines');
const { cutParagraphs } = require('./paragraphs');
const { openPdfEdition } = require('./pdfEdition');

const SOURCE_HEADER = /^.*?\n---\n/s;
const INVISIBLE = /[\u00ad\u200b\ufeff]/g;

const lawTextOf = (file) =>
  file.replaceAll('\r\n', '\n').replace(SOURCE_HEADER, '').replace(INVISIBLE, '').replaceAll('\u00a0', ' ');

/** Turns the source's text of one law into articles in the corpus format. */
const parseLaw = (text, pdfText) => {
  const pdfEdition = openPdfEdition(pdfText.replaceAll('\r\n', '\n'));
  const { body, footnotes } = splitFootnotes(lawTextOf(text), pdfEdition);

  return cutArticles(cutBlocks(body, pdfEdition)).map(({ no, heading, head, blocks }) => {
    const paragraphs = cutParagraphs(dropNotes(blocks));
    const repealed = paragraphs.every((paragraph) => paragraph === REPEALED);
    return {
      no,
      heading: headingText(heading),
      paragraphs: repealed ? [REPEALED] : paragraphs,
      repealed,
      amended: lastAmended([heading, head, ...blocks], footnotes),
    };
  });
};

module.exports = { parseLaw };
