const { createHash } = require('node:crypto');
const { ContentError } = require('../ContentError');
const { wordsOf } = require('../items');

const IN_FORCE = 'KANUN';

// Old law numbers were used again, so the name must agree too. The source adds to some names.
const documentOf = ({ id, name }, { documents }) =>
  documents.find(
    (document) =>
      document.law_number === id &&
      document.type === IN_FORCE &&
      wordsOf(document.title).join(' ').startsWith(wordsOf(name).join(' ')),
  );

/**
 * The source records no date for a text. It reads each law again once a week, on a weekday that it takes from
 * a hash of the law's id, so the text is known to hold on the last such day with a sync, or when it last changed.
 */
const lastConfirmed = (document, { syncDays, daysChanged }) => {
  const weekday = createHash('sha256').update(document.source_mevzuat_id).digest().readUInt32BE() % 7;
  const daysRead = syncDays.filter((day) => new Date(day).getUTCDay() === weekday);
  return [...daysRead, ...daysChanged(document.path)].sort().at(-1) ?? syncDays.at(-1);
};

/** What the checkout has of a law in laws.yaml. A law newer than the PDF edition has an empty `pdfText`. */
const findLaw = (law, checkout) => {
  const document = documentOf(law, checkout.current);
  if (!document) throw new ContentError(`${checkout.folder} has no law in force with this number and name`);
  const pdfDocument = documentOf(law, checkout.pdf);
  return {
    text: checkout.current.textOf(document),
    pdfText: pdfDocument ? checkout.pdf.textOf(pdfDocument) : '',
    asOf: lastConfirmed(document, checkout),
  };
};

module.exports = { findLaw };
