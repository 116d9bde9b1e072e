#!/usr/bin/env node
// Renders assets/mark.svg as the PNG files that the stores and the system need. Run it after changing the mark.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { createTheme } = require('../src/styles/theme');
const { launchOptions } = require('./chromium');

const ASSETS = path.join(__dirname, '..', 'assets');
const { headerTop, background, headerGold } = createTheme('dark', 1).colors;
const NAVY = `linear-gradient(${headerTop}, ${background})`;

// Prebuild darkens the translucent pixels of Android's splash, so there the ring's track is mixed beforehand.
const SOLID_TRACK = `#track{opacity:1;stroke:color-mix(in srgb,currentColor 30%,${background})}`;

// Android shows only the middle 61% of an adaptive icon, and only the outline of a notification's.
const IMAGES = [
  { name: 'icon', side: 1024, share: 0.74, ground: NAVY },
  { name: 'favicon', side: 64, share: 0.9, ground: NAVY },
  { name: 'adaptive-icon', side: 1024, share: 0.54 },
  { name: 'splash', side: 1024, share: 0.9, css: SOLID_TRACK },
  { name: 'notification-icon', side: 96, share: 0.96, color: 'white' },
  { name: 'store/play-icon', side: 512, share: 0.74, ground: NAVY },
  { name: 'store/play-feature', side: 500, width: 1024, share: 0.7, ground: NAVY },
];

const render = async () => {
  const mark = fs.readFileSync(path.join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions());
  for (const { name, side, width = side, share, ground = 'none', color = headerGold, css = '' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height: side } });
    const style = `margin:0;height:100vh;display:grid;place-items:center;background:${ground};color:${color}`;
    await page.setContent(
      `<style>svg{width:${share * 100}vh}${css}</style><body style="${style}">${mark}</body>`,
    );
    await page.screenshot({ path: path.join(ASSETS, `${name}.png`), omitBackground: ground === 'none' });
  }
  await browser.close();
};

render();
