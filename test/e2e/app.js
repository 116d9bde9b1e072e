const { expect, test: base } = require('@playwright/test');
const catalogue = require('../../src/bank/generated/catalogue.json');

const LETTERS = 'ABCDE';
// Two taps on one spot any closer than this are a finger's bounce to the app.
const TAP_MS = 110;

const PRACTICE = ['tile-subjects', 'subject-enforcement', 'start-practice-10'];
const OWN_FILE = /^\/($|_expo\/static\/|assets\/|favicon\.ico$|metadata\.json$)/;

const questions = catalogue.subjects.flatMap(({ id }) =>
  require(`../../src/bank/generated/${id}.questions.json`),
);

const drive = (page) => {
  const the = (id) => page.getByTestId(id).filter({ visible: true }).first();
  const tap = async (...ids) => {
    for (const id of ids) await the(id).click({ delay: TAP_MS });
  };
  return {
    the,
    tap,

    onboard: async () => {
      await page.goto('/');
      await tap('onboarding-date-next', 'onboarding-goal-next', 'onboarding-reminder-next');
    },

    openWith: async (entries) => {
      await page.goto('/metadata.json');
      await page.evaluate((all) => Object.assign(localStorage, all), entries);
      await page.goto('/');
    },

    answer: async (isRight) => {
      const shownId = await the('question-id').textContent();
      const question = questions.find(({ id }) => id === shownId);
      await tap(`option-${LETTERS[(question.correctIndex + Number(!isRight)) % LETTERS.length]}`);
      return question;
    },
  };
};

/** Every test also holds the app to a clean console, and to requesting nothing but its own files. */
const test = base.extend({
  app: async ({ page, baseURL }, provide) => {
    const complaints = [];
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && complaints.push(message.text()),
    );
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('request', (request) => {
      const { origin, pathname } = new URL(request.url());
      if (origin !== baseURL || request.method() !== 'GET' || !OWN_FILE.test(pathname))
        complaints.push(request.url());
    });
    page.on('websocket', (socket) => complaints.push(socket.url()));
    await provide(drive(page));
    expect(complaints).toEqual([]);
  },
});

module.exports = { test, expect, drive, questions, PRACTICE };
