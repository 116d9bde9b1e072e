const { AxeBuilder } = require('@axe-core/playwright');
const { DAY_MS } = require('../../src/domain/days');
const { sampleEntries } = require('../fakes/sampleEntries');
const { expect, questions, test } = require('./app');

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// An address, then taps. Every screen on the way is checked.
const WALKS = [
  ['Home', 'next-month', 'onboarding-date-next', 'onboarding-goal-next', 'onboarding-reminder-next'],
  [
    'Home',
    'tab-subjects',
    'subject-civil',
    'topic-civil.wills',
    'start-topic',
    'option-A',
    'close-sheet',
    'finish-session',
    'confirm',
  ],
  ['Home', 'resume-banner', 'open-navigator'],
  ['Home', 'tab-exams', 'past-attempt', 'review'],
  ['Home', 'tab-statistics', 'tab-home', 'tab-cards', 'study-quick', 'flip-card'],
  ['Home', 'tile-table', 'length-7-day'],
  ['Home', 'tile-professions', 'track-judge', 'open-road'],
  ['Home', 'countdown', 'done', 'open-about', 'back', 'open-privacy'],
  ['Home', 'next-step', 'option-A', 'report', 'back', 'finish-session', 'confirm'],
  ['Home', 'open-gains'],
  ['Home', 'tile-changes', 'flip-card', 'open-basis'],
  ['Home', 'tile-favourites', /^listed-/],
  ['Home', 'tile-mistakes'],
  ['Home', 'tile-difficult'],
  ['Home', 'tile-search'],
  ['Home/PlanCards', 'flip-card'],
  ['Home/Search,icra', 'search-field'],
];

[
  { theme: 'dark', language: 'tr' },
  { theme: 'light', language: 'en' },
].forEach((settings) =>
  test(`every screen meets WCAG AA in ${settings.theme}, ${settings.language}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openWith(
      await sampleEntries({ now: Date.now() - DAY_MS, settings: { ...settings, onboarded: false } }),
    );
    const faults = [];
    const check = async (name) => {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
      faults.push(...violations.map((violation) => `${name}: ${violation.id}: ${violation.nodes[0].html}`));
    };
    for (const [address, ...walk] of WALKS) {
      await page.goto(`/?at=${address}`);
      for (const id of walk) {
        await app.tap(id);
        await check(id);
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
