const { expect, PRACTICE, test } = require('./app');

test.beforeEach(({ app }) => app.onboard());

test('A to E answer, the arrows move, and the verdict is announced', async ({ app, page }) => {
  await app.tap(...PRACTICE);
  await expect(app.the('option-A')).toBeVisible();
  await page.keyboard.press('Control+a');
  await page.keyboard.press('d');
  await expect(page.getByRole('alert')).toHaveText(/Correct|Wrong/);
  await page.keyboard.press('ArrowRight');
  await expect(app.the('question-place')).toHaveText('2 / 10');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('E');
  await expect(app.the('option-D')).toBeChecked();
});

test('Page Down scrolls the question, and then its basis card', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.tap(...PRACTICE);
  for (const id of ['question-id', 'right-answer']) {
    await expect(app.the(id)).toBeInViewport();
    await page.keyboard.press('PageDown');
    await expect(app.the(id)).not.toBeInViewport();
    await page.keyboard.press('a');
  }
});

test('keys do not reach a question that a dialog or another screen covers', async ({ app, page }) => {
  await app.tap(...PRACTICE, 'finish-session');
  await expect(app.the('dialog')).toBeVisible();
  await page.keyboard.press('a');
  await app.tap('cancel', 'option-B', 'report');
  await app.the('report-note').press('ArrowRight');
  await app.tap('back', 'close-sheet');
  await expect(app.the('question-place')).toHaveText('1 / 10');
  await expect(app.the('option-B')).toBeChecked();
});

test('a key does not change a mock’s answer under the overview', async ({ app, page }) => {
  await app.tap('tile-exams', 'start-exam', 'option-B', 'open-navigator');
  await expect(app.the('navigator')).toBeVisible();
  await page.keyboard.press('a');
  await app.tap('close-sheet');
  await expect(app.the('option-B')).toBeChecked();
});

test('a reload keeps the place, and Back and Forward then retrace the way there', async ({ app, page }) => {
  await app.tap(...PRACTICE, 'next-question');
  await page.reload();
  await expect(app.the('question-place')).toHaveText('2 / 10');

  await app.answer(true);
  await expect(app.the('basis-card')).toBeVisible();
  await page.goBack();
  await expect(app.the('basis-card')).toBeHidden();
  await expect(page).toHaveURL(/Question/);
  for (const id of ['start-practice-10', 'subject-civil', 'countdown']) {
    await page.goBack();
    await expect(app.the(id)).toBeVisible();
  }
  await page.goForward();
  await expect(app.the('subject-civil')).toBeVisible();
});

test('a reload keeps a test’s review, and a search', async ({ app, page }) => {
  await app.tap(...PRACTICE, 'finish-session', 'confirm', 'review', 'filter-blank', 'next-question');
  await page.waitForURL(/blank,1/);
  await page.reload();
  await expect(app.the('question-place')).toHaveText('Question 2 · Blank');
  await app.tap('back', 'close-result', 'back', 'tab-home', 'tile-search');

  await app.the('search-field').fill('İİK 68/a');
  await page.waitForURL(/Search,/);
  await page.reload();
  await expect(app.the('search-field')).toHaveValue('İİK 68/a');
});

test('the address of a session that is gone leads back to the tabs', async ({ app, page }) => {
  await expect(app.the('countdown')).toBeVisible();
  await page.goto('/?at=Exams/Question,exam,gone');
  await expect(app.the('start-exam')).toBeVisible();
});

test('a report goes to the clipboard', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('next-step');
  const { id, contentVersion } = await app.answer(true);
  await app.tap('report');
  await app.the('report-note').fill('Süre değişti');
  await app.tap('send-report');
  await expect(app.the('toast')).toContainText('clipboard');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${id} · content version ${contentVersion}\nSüre değişti`,
  );
});

[
  ['no-preference', true],
  ['reduce', false],
].forEach(([reducedMotion, moves]) =>
  test(`with motion set to ${reducedMotion}, a card ${moves ? 'turns' : 'just changes'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.tap('tile-deadline');
    await page.reload();
    await app.tap('flip-card');
    const animation = await app.the('card-back').evaluate((card) => getComputedStyle(card).animationName);
    expect(animation !== 'none').toBe(moves);
  }),
);
