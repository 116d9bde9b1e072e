import fs from 'node:fs';
import path from 'node:path';
import { createTheme } from '../../src/styles/theme';

const LOCALES = path.join(__dirname, '..', '..', 'src', 'locales');

const shapeOf = (value) =>
  typeof value === 'object'
    ? Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, shapeOf(entry)]))
    : typeof value;

test.each(fs.readdirSync(LOCALES))('%s has every string in both languages', (file) => {
  const { en, tr } = require(path.join(LOCALES, file)).default;
  expect(shapeOf(tr)).toEqual(shapeOf(en));
});

const luminance = (color) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0.05);

const PAIRS = [
  [
    ['text', 'muted', 'primary', 'success', 'danger', 'warning'],
    ['background', 'surface', 'raised', 'successTint', 'dangerTint'],
  ],
  [['ink', 'citation', 'inkSuccess', 'inkDanger'], ['parchment']],
  [
    ['onHeader', 'headerGold', 'headerAlarm'],
    ['headerTop', 'headerBottom'],
  ],
  [['onPrimary'], ['primary', 'success', 'danger']],
].flatMap(([inks, grounds]) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground])));

test.each(['dark', 'light'])('every text pair of the %s theme reaches 5.3 to 1', (scheme) => {
  const { colors } = createTheme(scheme, 1);
  const faint = PAIRS.filter((pair) => {
    const levels = pair.map((name) => luminance(colors[name]));
    return Math.max(...levels) / Math.min(...levels) < 5.3;
  });
  expect(faint).toEqual([]);
});
