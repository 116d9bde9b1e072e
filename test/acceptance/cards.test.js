import { screen } from '@testing-library/react-native';
import { isShown, launch, openHome, tap, the } from '../support/screens';
import { bank } from '../support/study';

const frontOf = (id) => bank.item(id).front;
const openEnforcementDeck = () => tap('tile-subjects', 'subject-enforcement', 'open-deck-deadline');

let services;
beforeAll(() => bank.load(bank.partNames));
beforeEach(async () => {
  services = await openHome();
});

test('acceptance 10, deadline cards', async () => {
  await tap('tile-deadline', 'subject-filter-public-law');
  const deck = bank.deck({ kind: 'deadline', subjectId: 'public-law' });
  expect(isShown('card-back')).toBe(false);
  await tap('flip-card');
  expect(the('card-back')).toHaveTextContent(bank.item(deck[0].id).periods[0].from, { exact: false });

  for (const known of ['Known 1 time', 'Known 2 times']) {
    await tap(...deck.map(() => 'knew-it'), 'empty-action');
    expect(the('card-status')).toHaveTextContent(known);
  }
});

test('due cards come first, then new ones, also after a restart', async () => {
  const [, second, third] = bank.deck({ kind: 'deadline', subjectId: 'enforcement' });
  await openEnforcementDeck();
  await tap('knew-it', 'review-again');
  expect(the('deck-place')).toHaveTextContent(/^3 \//);

  await launch(services);
  await tap('tab-cards');
  expect([the('deadline-due').props.children, the('deadline-known').props.children]).toEqual([1, 1]);
  await tap('tab-home');
  await openEnforcementDeck();
  expect(the('card-prompt')).toHaveTextContent(frontOf(second.id));
  await tap('knew-it');
  expect(the('card-prompt')).toHaveTextContent(frontOf(third.id));
});

test('a topic’s quick-review card lists its points and leads to its basis', async () => {
  await tap('tile-subjects', 'subject-civil', 'topic-civil.divorce', 'open-deck-quick', 'flip-card');
  const card = bank.item(bank.deck({ kind: 'quick', topicId: 'civil.divorce' })[0].id);
  card.back.split('\n').forEach((line) => expect(screen.getByText(line)).toBeOnTheScreen());
  await tap('open-basis');
  expect(the('basis-card')).toHaveTextContent(`Article ${card.basis[0].article}`, { exact: false });
});

test('the table opens all the deadlines of one length', async () => {
  await tap('tile-table');
  expect(isShown('deadline-row')).toBe(false);
  await tap('length-24-hour');
  const periods = bank.deck({ kind: 'deadline' }).flatMap(({ id }) => bank.item(id).periods);
  const count = periods.filter(({ amount, unit }) => amount === 24 && unit === 'hour').length;
  expect(the('length-24-hour')).toHaveTextContent(`24 hours${count} deadlines`);
  await tap('deadline-row');
  expect(the('basis-card')).toHaveTextContent(/24 hours/);
});
