/** A pattern made of other patterns, or spread over lines. White space around a line break is not part of it. */
const pattern = ({ raw }, ...parts) =>
  new RegExp(String.raw({ raw }, ...parts.map((part) => `(?:${part.source})`)).replace(/\s*\n\s*/g, ''), 'u');

const DASH = /[-–—‒−]/u;

const lower = (text) => text.replaceAll('I', 'ı').replaceAll('İ', 'i').toLowerCase();

const lettersOf = (text) => lower(text).replace(/\P{L}+/gu, '');

/** Mends the spacing that a removed note or a joined line leaves behind. */
const tidy = (text) =>
  text
    .replace(/(?<=\p{Ll}{3}[.,])(?=\d)/gu, ' ')
    .replace(/[ \t]+/g, ' ')
    .replace(/ (?=[,;:)]|\.(?!\.))|(?<=\() /g, '')
    .trim();

module.exports = { DASH, pattern, lower, lettersOf, tidy };
