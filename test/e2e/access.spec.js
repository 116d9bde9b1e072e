const { AxeBuilder } = require('@axe-core/playwright');
const { sampleEntries } = require('../fakes/sampleEntries');
const { expect, questions, test } = require('./app');

// From Home. Every screen on the way is checked.
const WALKS = [
  [
    'tab-subjects',
    'subject-civil',
    'topic-civil.wills',
    'start-topic',
    'option-A',
    'close-sheet',
    'finish-session',
    'confirm',
  ],
  ['resume-banner', 'open-navigator'],
  ['tab-exams', 'past-attempt', 'review'],
  ['tab-statistics', 'tab-home', 'tab-cards', 'study-quick', 'flip-card'],
  ['tile-table', 'length-7-day'],
  ['tile-professions', 'track-judge', 'open-road'],
  ['countdown', 'done', 'open-about'],
  ['tile-mistakes'],
  ['tile-difficult'],
  ['tile-search'],
];

[
  { theme: 'dark', language: 'tr' },
  { theme: 'light', language: 'en' },
].forEach((settings) =>
  test(`every screen meets WCAG AA in ${settings.theme}, ${settings.language}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openWith(await sampleEntries({ now: Date.now(), settings }));
    const faults = [];
    for (const walk of WALKS) {
      await page.goto('/');
      for (const id of walk) {
        await app.tap(id);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
        faults.push(...violations.map((violation) => `${id}: ${violation.id}: ${violation.nodes[0].html}`));
      }
    }
    expect(faults).toEqual([]);
  }),
);

test('scenario 19: at 200% on a 320-wide screen, the longest question can be read and answered', async ({
  app,
  page,
}) => {
  const lengthOf = ({ stem, options }) => stem.length + options.join('').length;
  const [longest] = [...questions].sort((a, b) => lengthOf(b) - lengthOf(a));
  const stored = (...rows) => JSON.stringify({ v: 1, rows });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openWith({
    'hedef84/0/settings': stored(['onboarded', true], ['textScale', 2], ['language', 'tr']),
    'hedef84/0/favourites': stored([longest.id, 0]),
  });
  await app.tap('tile-favourites', 'solve-all');

  for (const id of [...'ABCDE']
    .map((letter) => `option-${letter}`)
    .concat('favourite', 'guess', 'back', 'finish-session', 'last-step')) {
    await app.the(id).click({ trial: true });
    const { x, width, height } = await app.the(id).boundingBox();
    const isClipped = await app.the(id).evaluate((element) => element.scrollWidth > element.clientWidth);
    expect({
      id,
      isClipped,
      isOnScreen: x >= 0 && x + width <= 320,
      isThumbSized: Math.min(width, height) >= 44,
    }).toEqual({ id, isClipped: false, isOnScreen: true, isThumbSized: true });
  }
  await expect(app.the('option-A').getByText(longest.options[0], { exact: true })).toHaveCSS(
    'font-size',
    '32px',
  );
  await app.answer(true);
  await app.tap('close-sheet', 'last-step');
  await expect(app.the('score')).toHaveText('1');
});
