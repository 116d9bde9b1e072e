import { screen } from '@testing-library/react-native';
import {
  answer,
  isShown,
  launch,
  openHome,
  shownQuestionId,
  startExam,
  tap,
  the,
  type,
} from '../support/screens';
import { bank } from '../support/study';

const firstResult = () => screen.getAllByTestId('search-result')[0];

let services;
beforeAll(() => bank.load(bank.partNames));
beforeEach(async () => {
  services = await openHome();
  await tap('tile-search');
});

test('acceptance 11, search', async () => {
  await type('İcra');
  expect(firstResult()).toHaveTextContent('Enforcement and Bankruptcy');
  await tap('search-result');
  expect(isShown('topic-enforcement.attachment')).toBe(true);
});

test('scenario 18: dotted and dotless i are one letter', async () => {
  for (const query of ['icra', 'İCRA', 'ICRA']) {
    await type(query);
    expect(firstResult()).toHaveTextContent('Enforcement and Bankruptcy');
  }
  await type('avukatlik');
  expect(firstResult()).toHaveTextContent('Advocacy');
});

test('a subject is found by its everyday name, and an item by its law and a word', async () => {
  await type('ceza muhakemesi hukuku');
  expect(firstResult()).toHaveTextContent('Criminal Procedure');
  await type('cmk tutuklama');
  expect(firstResult()).toHaveTextContent(/^[A-ZİÇ]+ \d+/);
});

test('results need two characters, and a search with none says so', async () => {
  await type('i');
  expect(isShown('search-result')).toBe(false);
  expect(screen.queryByText('No matches')).toBeNull();
  for (const query of ['zzqx', '.*', '(((', '__proto__ constructor']) {
    await type(query);
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  }
});

test('a citation opens a question that rests on it', async () => {
  const { article } = bank.item('08-001').basis[0];
  await type(`hmk m. ${article}`);
  await tap('search-result');
  expect(bank.item(shownQuestionId()).basis[0]).toMatchObject({ law: '6100', article });
});

test('a practice test starts, and a card opens, from the results', async () => {
  await type('vergi usul 20 test');
  await tap('search-result');
  expect(the('question-place')).toHaveTextContent('1 / 20');
  await tap('back');
  await type('09-d05');
  await tap('search-result');
  expect(the('card-prompt')).toHaveTextContent(bank.item('09-d05').front);
});

test.each([
  ['deneme 1 january', startExam],
  [
    'favourites',
    () =>
      tap(
        'tile-difficult',
        `favourite-${bank.subjects[0].questions.find(({ difficulty }) => difficulty >= 4).id}`,
        'back',
        'tile-favourites',
        'solve-all',
      ),
  ],
])('"%s" finds a session finished before this launch', async (query, start) => {
  await tap('back');
  await start();
  await answer(true);
  await tap('finish-session');
  if (isShown('confirm')) await tap('confirm');
  await launch(services);
  await tap('tile-search');
  await type(query);
  await tap('search-result');
  expect(the('score')).toHaveTextContent('1');
});
