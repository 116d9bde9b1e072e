#!/usr/bin/env node
// Cuts the fonts and the icon set down to what the app uses. Whole, they would be ten times the first load.
const fs = require('node:fs');
const path = require('node:path');
const iconPaths = require('@mdi/js');
const subsetFont = require('subset-font');
const { ICONS } = require('../src/constants/icons');
const { FONTS } = require('../src/styles/theme');

const OUTPUT = path.join(__dirname, '..', 'assets', 'generated');

// Neither family's licence reserves its name, so a subset may keep it.
const FONT_SOURCES = {
  [FONTS.sans]: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  [FONTS.sansBold]: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  [FONTS.serif]: '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
  [FONTS.serifBold]: '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf',
};

const LATIN_1 = String.fromCharCode(...Array(256).keys());
const CHARACTERS = `${LATIN_1}ĞğİıŞş–—‘’“”•…₺→`;

// The name records that are kept hold the licence.
const SUBSET = { targetFormat: 'sfnt', keepFeatures: ['kern', 'tnum'], preserveNameIds: [13, 14] };

const writeIcons = () => {
  const paths = Object.entries(ICONS).map(([name, source]) => {
    const drawing = iconPaths[`mdi-${source}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase())];
    if (!drawing) throw new Error(`Material Community Icons has no "${source}"`);
    return [name, drawing];
  });
  fs.writeFileSync(path.join(OUTPUT, 'icons.json'), JSON.stringify(Object.fromEntries(paths)));
};

const writeFont = async ([name, source]) => {
  const subset = await subsetFont(fs.readFileSync(require.resolve(source)), CHARACTERS, SUBSET);
  fs.writeFileSync(path.join(OUTPUT, `${name}.ttf`), subset);
};

fs.mkdirSync(OUTPUT, { recursive: true });
writeIcons();
Object.entries(FONT_SOURCES).forEach(writeFont);
