import { PROFESSIONS } from '../../src/constants/exam';
import { ICONS } from '../../src/constants/icons';
import { bank } from '../support/study';

// Only verified items are built, so these fail if a change in the law voids too many.

test('the bank has 20 subjects, 170 topics, 1,500 questions, about 400 deadlines and 50 changes in the law', () => {
  expect([bank.subjects.length, bank.topics.length]).toEqual([20, 170]);
  expect(bank.questions.length).toBeGreaterThanOrEqual(1500);
  expect(bank.deck({ kind: 'changes' }).length).toBeGreaterThanOrEqual(50);
  expect(bank.deck({ kind: 'deadline' }).length).toBeGreaterThanOrEqual(380);
});

test.each(bank.subjects)(
  '$id has an icon, a 20-question test and five hard questions',
  ({ id, questions }) => {
    expect(Object.keys(ICONS)).toContain(id);
    expect(questions.length).toBeGreaterThanOrEqual(20);
    expect(questions.filter(({ difficulty }) => difficulty >= 4).length).toBeGreaterThanOrEqual(5);
  },
);

test('every topic has questions and two quick-review cards', () => {
  const thin = bank.topics.filter(
    ({ id, questions }) => questions.length === 0 || bank.deck({ kind: 'quick', topicId: id }).length < 2,
  );
  expect(thin.map(({ id }) => id)).toEqual([]);
});

test.each(PROFESSIONS)(
  'the %s track has 50 questions, and a road with no step missing',
  async (profession) => {
    expect(bank.track(profession).length).toBeGreaterThanOrEqual(50);
    await bank.load(['roads']);
    const steps = bank.itemsIn('roads').filter((step) => step.profession === profession);
    expect(steps.length).toBeGreaterThanOrEqual(5);
    expect(steps.map(({ id }) => Number(id.slice(-2)))).toEqual(steps.map((_, index) => index + 1));
  },
);
