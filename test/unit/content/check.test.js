const { mentionsPeriod } = require('../../../scripts/content/periods');
const {
  aDeadline,
  aQuestion,
  ARTICLES,
  createContentFolder,
  optionsWithKey,
  QUESTIONS_FILE,
} = require('../../support/contentFolder');

const citing = (changes) => ({ basis: [{ ...aQuestion().basis[0], ...changes }] });
const withOptions = (...texts) => ({ options: optionsWithKey(0, texts) });
const quick = (notes) => ({
  id: '01-q01',
  kind: 'quick',
  front: 'Çit',
  notes,
  basis: [{ law: '9001', article: '1' }],
});

const expectOneProblem = (folder, cause) => {
  const { code, output } = folder.run('check');
  expect(output.split('\n')).toEqual([
    expect.stringMatching(/\.yaml:\d+: /),
    expect.stringContaining(' 1 problems'),
  ]);
  expect(output).toContain(cause);
  expect(code).toBe(1);
};

test('sound items pass', () => {
  expect(createContentFolder({ cards: [aDeadline(), quick(['Kroki verilir.'])] }).run('check')).toEqual({
    code: 0,
    output: '3 items checked: 0 problems, 3 await review.',
  });
});

test.each([
  ['difficulty: Number must be less than or equal to 5', { difficulty: 6 }],
  ['explanation: Required', { explanation: undefined }],
  ["Unrecognized key(s) in object: 'hint'", { hint: 'x' }],
  ['exactly 5 element', withOptions('a', 'b', 'c', 'd')],
  ['exactly one must be correct', { options: optionsWithKey(-1) }],
  ['either "correct: true" or a "why"', { options: [...optionsWithKey(0).slice(0, 4), { text: 'Emre' }] }],
  ['the id must start with 01-', { id: '02-001' }],
  ['law 9002 is not in laws.yaml', citing({ law: '9002' })],
  ['BK has no article "9"', citing({ article: '9' })],
  ['BK 3 is repealed', citing({ article: '3' })],
  ['BK 1 has no paragraph 4', citing({ paragraphs: [4] })],
  ['paragraph 2 of BK 1 is repealed', citing({ paragraphs: [2] })],
  [
    'copies "komşu çitin rengine',
    citing({ text: 'KOMŞU çitin rengine onbeş gün içinde itiraz edebilir; süre budur.' }),
  ],
  [
    'copies "çit çekmek isteyen',
    { explanation: ARTICLES[0].paragraphs[2].split(' ').slice(2, 17).join(' ') },
  ],
  ['two options are the same', withOptions('a', 'b', 'c', 'd', 'a')],
  ['none of the above', withOptions('a', 'b', 'c', 'd', 'Yukarıdakilerin hiçbiri')],
  ['numbers go in rising order', withOptions('500 TL', '1.500 TL', '900 TL', '2.000 TL', '3.000 TL')],
  ["must not name an option's letter", { explanation: 'Bu yüzden B şıkkı doğrudur.' }],
  ['mark the negative word: **değildir**', { stem: 'Aşağıdakilerden hangisi komşu değildir?' }],
  ['a ** is not closed', { stem: 'Kim itiraz **edemez?' }],
  ['only a stem may have **', { explanation: '**Bora** komşudur.' }],
  ['put a blank line between items', { stem: 'I. Ayşe II. Bora III. Cenk\nKimler komşudur?' }],
  [
    'item III is in no option',
    { stem: 'I. Ayşe\nII. Bora\nIII. Cenk\nKimler?', ...withOptions('I', 'II', 'I ve II', 'x', 'y') },
  ],
])('a question fails with: %s', (cause, changes) => {
  expectOneProblem(createContentFolder({ questions: [aQuestion(changes)] }), cause);
});

test.each([
  ['the id is already used', { withdrawn: 'The law changed.' }],
  ['nearly the same as that of 01-001', { id: '01-002', stem: aQuestion().stem.replace('Ayşe', 'Zeynep') }],
])('a second question fails with: %s', (cause, changes) => {
  expectOneProblem(createContentFolder({ questions: [aQuestion(), aQuestion(changes)] }), cause);
});

test.each([
  [
    'no cited article has a period of 5 day',
    aDeadline({ periods: [{ amount: 5, unit: 'day', from: 'Boyama' }] }),
  ],
  ['1 to 8 lines, not 9', quick([...'abcdefghi'])],
  ['no cited article was amended on or after 2025-06-04', { ...quick(['a']), changed: '2025-06-04' }],
  ['must be a date like', { ...quick(['a']), changed: '2025-02-30' }],
  ['"before" needs a "changed" date', { ...quick(['a']), before: 'Süre yoktu.' }],
  ['over 160 characters', quick(['uzun '.repeat(40)])],
])('a card fails with: %s', (cause, card) => {
  expectOneProblem(createContentFolder({ cards: [card] }), cause);
});

test('a question of a profession topic needs a track', () => {
  const folder = createContentFolder();
  folder.write('content/subjects.yaml', `${folder.read('content/subjects.yaml')}      examEligible: false\n`);
  expectOneProblem(folder, 'must list its professions');
});

test.each([
  ['the topic must be "gardens.fences"', (text) => text.replace('gardens.fences', 'gardens.trees')],
  ['not valid YAML', (text) => text.replace('form: case', 'form: case: rule')],
  ['quote any text that starts with *', (text) => text.replace('text: Ayşe', 'text: *Ayşe')],
  ['not UTF-8', (text) => Buffer.from(text, 'latin1')],
  ['over 2 MB', (text) => text.padEnd(2_000_001)],
])('a file fails with: %s', (cause, spoil) => {
  const folder = createContentFolder();
  folder.write(QUESTIONS_FILE, spoil(folder.read(QUESTIONS_FILE)));
  expectOneProblem(folder, cause);
});

test('a card on a change in the law may cite a repealed article', () => {
  const repeal = { ...quick(['Kalktı.']), changed: '2025-06-04', basis: [{ law: '9001', article: '3' }] };
  const folder = createContentFolder({ cards: [repeal] });
  folder.setLaw(ARTICLES.map((article) => ({ ...article, amended: '2025-06-04' })));
  expect(folder.run('check').code).toBe(0);
});

test.each([
  ['law 7036 is relied on, but not cited', { explanation: '7036 sayılı Kanun buna izin verir.' }],
  [
    'mediation is cited, but no option or explanation turns on it',
    { basis: [...aQuestion().basis, { law: '7036', article: '3', text: 'Önce arabulucuya gidilir.' }] },
  ],
])('beside a second law, a question fails with: %s', (cause, changes) => {
  const folder = createContentFolder({ questions: [aQuestion(changes)] });
  const laws = folder.read('content/laws.yaml');
  folder.write('content/laws.yaml', laws + laws.replaceAll('9001', '7036'));
  folder.write(
    'statutes/7036.json',
    JSON.stringify({ asOf: '2027-01-01', articles: [{ ...ARTICLES[1], no: '3' }] }),
  );
  expectOneProblem(folder, cause);
});

test('the weights must make a whole exam', () => {
  const folder = createContentFolder();
  folder.write('content/subjects.yaml', folder.read('content/subjects.yaml').replace('120', '119'));
  expect(folder.run('check')).toEqual({ code: 1, output: expect.stringContaining('must sum to 120') });
});

test('a message gives the line of the value at fault', () => {
  const folder = createContentFolder({ questions: [aQuestion(citing({ article: '9' }))] });
  const line =
    folder
      .read(QUESTIONS_FILE)
      .split('\n')
      .findIndex((text) => text.includes('article:')) + 1;
  expect(folder.run('check').output).toContain(`fences.yaml:${line}: 01-001: `);
});

describe('the shares', () => {
  const bankOf = (size, changesFor) =>
    createContentFolder({
      questions: Array.from({ length: size }, (_, index) =>
        aQuestion({
          id: `01-${100 + index}`,
          stem: `Olay ${index} kimindir?`,
          options: optionsWithKey(index % 5),
          ...changesFor(index),
        }),
      ),
    }).run('check');

  const longKey = (index) =>
    optionsWithKey(index % 5).map((option) => (option.correct ? { ...option, text: 'Abdurrahman' } : option));

  test.each([
    ['A is the key in 28%', (index) => index < 10 && { options: optionsWithKey(0) }],
    ['the key is the longest option in 23%', (index) => index < 23 && { options: longKey(index) }],
    ['69% are cases', (index) => index < 31 && { form: 'rule' }],
  ])('apply from 100 questions: %s', (cause, changesFor) => {
    expect(bankOf(99, changesFor).code).toBe(0);
    expect(bankOf(100, changesFor)).toEqual({
      code: 1,
      output: expect.stringContaining(`in the whole bank, ${cause}`),
    });
  });

  test('apply loosely to a subject', () => {
    expect(bankOf(100, () => ({})).code).toBe(0);
    expect(bankOf(100, (index) => index < 30 && { options: optionsWithKey(0) }).output).toContain(
      'in gardens, A is the key in 44%',
    );
  });
});

test.each([
  ['bir sene içinde', 1, 'year', true],
  ['on beşinci günü akşamına', 15, 'day', true],
  ['15 (onbeş) günlük', 15, 'day', true],
  ['Yirmidört saat', 24, 'hour', true],
  ['yüzyirmi gün', 120, 'day', true],
  ['ikiyüz yetmiş saatten', 270, 'hour', true],
  ['altı işgünü', 6, 'workday', true],
  ['altışar aylık', 6, 'month', true],
  ['iki ve her durumda beş yıl', 2, 'year', true],
  ['within four months', 4, 'month', true],
  ['on beş gün', 5, 'day', false],
  ['altı iş günü', 6, 'day', false],
  ['bir ayni hak', 1, 'month', false],
])('"%s" holds %i %s: %s', (text, amount, unit, expected) => {
  expect(mentionsPeriod({ paragraphs: [text] }, { amount, unit })).toBe(expected);
});
