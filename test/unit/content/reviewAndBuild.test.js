const {
  aDeadline,
  aQuestion,
  ARTICLES,
  createContentFolder,
  optionsWithKey,
  QUESTIONS_FILE,
} = require('../../support/contentFolder');

const ID = '01-001';
const RIGHT = { letter: 'B', basis: 'BK 1' };

const verifiedFolder = (questions = [aQuestion()]) => {
  const folder = createContentFolder({ questions });
  questions.forEach(({ id }) => {
    folder.solve('model-a', { [id]: RIGHT });
    folder.judge({ [id]: 'pass' });
  });
  return folder;
};

describe('review', () => {
  test('nothing that is printed before the blind solve gives the key away', () => {
    const folder = createContentFolder();
    expect(folder.run('review', 'sheet').output).toBe(
      `## 01-001\n${aQuestion().stem}\nA) Ayşe\nB) Bora\nC) Cenk\nD) Duru\nE) Emre\n\n1 questions to solve blind.`,
    );
    expect(folder.run('review', 'pending').output).toBe('0 items to read through.');
  });

  test('a question ships after a blind solve and a read-through, and a card after a read-through', () => {
    const folder = createContentFolder({ cards: [aDeadline()] });
    expect(folder.judge({ '01-d01': 'pass', [ID]: 'pass' }).output).toMatch(
      /verdicts.yaml:4: 01-001: it cannot pass before/,
    );
    folder.solve('model-a', { [ID]: RIGHT });
    expect(folder.builtIds()).toEqual([]);
    folder.judge({ '01-d01': 'pass', [ID]: 'pass' });
    expect(folder.builtIds()).toEqual([ID, '01-d01']);
    expect(folder.run('stats').output).toMatch(/TOTAL +1 +1 +0 +1 +0 +0 +2\/2/);
  });

  test.each([[{ ...RIGHT, letter: 'c' }], [{ ...RIGHT, alsoDefensible: 'A' }]])(
    'the answer %j is a fault, with no second try',
    (answer) => {
      const folder = verifiedFolder();
      expect(folder.solve('model-b', { [ID]: answer }).output).toContain('0 agree, 1 faulted');
      expect(folder.builtIds()).toEqual([]);
      expect(folder.solve('model-b', { [ID]: RIGHT }).output).toContain('it takes a fresh reader');
    },
  );

  test('a doctrine question takes two different readers', () => {
    const folder = verifiedFolder([
      aQuestion({ basis: [{ doctrine: 'Bahçe öğretisi', locus: 'Çit', text: 'Komşu karşı çıkabilir.' }] }),
    ]);
    folder.solve('model-a', { [ID]: RIGHT });
    expect(folder.builtIds()).toEqual([]);
    folder.solve('model-b', { [ID]: RIGHT });
    expect(folder.builtIds()).toEqual([ID]);
  });

  test.each([
    [{ explanation: 'Bora komşudur.' }, 0],
    [{ stem: 'Kim itiraz eder?' }, 1],
    [{ options: optionsWithKey(2) }, 1],
  ])(
    'the edit %# voids the pass, and the blind solve only if the sheet or key changed',
    (changes, unsolved) => {
      const folder = verifiedFolder();
      folder.setQuestions([aQuestion(changes)]);
      expect(folder.builtIds()).toEqual([]);
      expect(folder.run('review', 'sheet').output).toContain(`${unsolved} questions to solve`);
    },
  );

  test('nothing can be recorded without the cited law', () => {
    const folder = createContentFolder();
    folder.removeLaw();
    expect(folder.solve('model-a', { [ID]: RIGHT })).toEqual({
      code: 1,
      output: expect.stringContaining('lacks 9001/1'),
    });
  });
});

describe('audit', () => {
  const SIX = [1, 2, 3, 4, 5, 6].map((number) => aQuestion({ id: `01-00${number}` }));
  const drawn = (folder, ...args) => folder.run('audit', ...args).output.match(/01-\d+/g);

  test('sends a seeded sample back to a blind solve, and leaves the rest built', () => {
    const folder = verifiedFolder(SIX);
    const sample = drawn(folder, '2', '0', 'april');
    expect(folder.run('review', 'sheet').output.match(/01-\d+/g)).toEqual(sample);
    expect(folder.run('review', 'pending').output).toBe('0 items to read through.');
    expect(folder.builtIds()).toHaveLength(4);
    expect(drawn(verifiedFolder(SIX), '2', '0', 'april')).toEqual(sample);
    expect(drawn(verifiedFolder(SIX), '2', '0', 'may')).not.toEqual(sample);
  });

  test('keeps to the ids that it is given', () => {
    expect(drawn(verifiedFolder(SIX), '2', '0', 'april', '01-002', '01-005')).toEqual(['01-002', '01-005']);
  });

  test.each([
    [['7', '0', 'april'], '6 are verified'],
    [['2', 'april'], 'audit takes'],
    [['1', '0', 'april', '01-099'], '01-099: no readable item'],
  ])('refuses %j, and reopens nothing', (args, cause) => {
    const folder = verifiedFolder(SIX);
    expect(folder.run('audit', ...args)).toEqual({ code: 1, output: expect.stringContaining(cause) });
    expect(folder.builtIds()).toHaveLength(6);
  });
});

test('stats lists a topic’s points, and the articles that decide or support them', () => {
  const basis = [...aQuestion().basis, { law: '9001', article: '2', text: 'Ürün malikindir.' }];
  const { output } = createContentFolder({ questions: [aQuestion({ basis })] }).run(
    'stats',
    'gardens.fences',
  );
  expect(output).toContain('01-001  BK 1/1  Renge karşı çıkma süresi on beş gündür.  Key: Bora');
  expect(output).toContain('BK, deciding: 1\nBK, supporting: 2');
});

describe('when the law changes', () => {
  const onTrees = aQuestion({
    id: '01-002',
    stem: 'Düşen elma kimindir?',
    basis: [{ law: '9001', article: '2', text: 'Ürün malikindir.' }],
  });

  test('exactly the items that cite a changed article are listed, and left out until verified again', () => {
    const folder = verifiedFolder([aQuestion(), onTrees]);
    const respaced = ARTICLES[0].paragraphs.map((text) => text.replace(' ', '  '));
    folder.setLaw([
      { ...ARTICLES[0], paragraphs: respaced },
      { no: '2', paragraphs: ['Meyve, düştüğü bahçenindir.'] },
    ]);

    const { code, output } = folder.run('check');
    expect([code, output.match(/01-\d+.*/g)]).toEqual([
      1,
      ['01-002: the law changed (9001/2); verify it again'],
    ]);
    folder.solve('model-b', { '01-002': RIGHT });
    expect(folder.builtIds()).toEqual([ID]);
    folder.judge({ '01-002': 'pass' });
    expect(folder.builtIds()).toEqual([ID, '01-002']);
  });
});

describe('build', () => {
  test('writes the question’s fields, with the official wording beside it', () => {
    const { items, articles } = verifiedFolder().build();
    expect(items[0]).toMatchObject({
      subjectId: 'gardens',
      topicId: 'gardens.fences',
      options: ['Ayşe', 'Bora', 'Cenk', 'Duru', 'Emre'],
      correctIndex: 1,
      basisLaw: 'Bahçe Kanunu',
      basisArticle: '1',
      basisText: 'Renge karşı çıkma süresi on beş gündür.',
      contentVersion: 1,
    });
    expect(articles['9001/1'].paragraphs).toEqual(ARTICLES[0].paragraphs);
  });

  test('without the law it keeps the item and has no wording, which a store build refuses', () => {
    const folder = verifiedFolder();
    folder.removeLaw();
    expect(folder.build()).toEqual({
      items: [expect.objectContaining({ id: ID })],
      articles: {},
      alerts: {},
    });
    expect(folder.run('check').code).toBe(0);
    expect(folder.run('build', '--store')).toEqual({
      code: 1,
      output: expect.stringContaining('official wording of: 9001'),
    });
  });

  test('tells of a recent amendment and of a notice, also without the law', () => {
    const folder = createContentFolder();
    folder.write(
      'content/laws.yaml',
      `${folder.read('content/laws.yaml')}  notices: { 1: Kısmen iptal edildi. }\n`,
    );
    const alertsIfAmended = (amended) => {
      folder.setLaw([{ ...ARTICLES[0], amended }]);
      folder.solve('model-a', { [ID]: RIGHT });
      folder.judge({ [ID]: 'pass' });
      folder.removeLaw();
      return folder.build().alerts['9001/1'];
    };
    expect(alertsIfAmended('2023-12-31')).toEqual({ notice: 'Kısmen iptal edildi.' });
    expect(alertsIfAmended('2024-01-01')).toEqual({ notice: 'Kısmen iptal edildi.', amended: '2024-01-01' });
  });

  test('confirm passes only a current bank that was built with the wording, and needs no law itself', () => {
    const folder = verifiedFolder();
    const refusal = (cause) => ({ code: 1, output: expect.stringContaining(cause) });
    expect(folder.run('confirm')).toEqual(refusal('no built bank'));
    folder.build();
    folder.removeLaw();
    expect(folder.run('confirm').code).toBe(0);
    folder.setQuestions([aQuestion({ explanation: 'Bora komşudur.' })]);
    expect(folder.run('confirm')).toEqual(refusal('older than content/'));
    folder.setQuestions([aQuestion()]);
    folder.build();
    expect(folder.run('confirm')).toEqual(refusal('official wording of: 9001'));
  });

  test('leaves out a withdrawn question', () => {
    const folder = verifiedFolder();
    folder.setQuestions([aQuestion({ withdrawn: 'Two options can be defended.' })]);
    expect(folder.builtIds()).toEqual([]);
  });

  test('keeps an unquoted number as it was typed', () => {
    const texts = ['0.50', '007', '1.500', '1e3', 'null'];
    const folder = verifiedFolder([aQuestion({ options: optionsWithKey(1, texts) })]);
    folder.write(QUESTIONS_FILE, folder.read(QUESTIONS_FILE).replaceAll('"', ''));
    expect(folder.build().items[0].options).toEqual(texts);
  });

  test.each([
    ['a BOM', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['an unquoted law number', (text) => text.replace('"9001"', '9001')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['no-break spaces', (text) => text.replaceAll(': ', ':\u00A0')],
    ['decomposed letters', (text) => text.normalize('NFD')],
    ['trailing spaces', (text) => text.replace(/(?<=\S)\n/g, '  \n')],
  ])('reads a file with %s like a clean one', (_, resave) => {
    const folder = verifiedFolder();
    const clean = folder.build();
    const text = folder.read(QUESTIONS_FILE);
    expect(resave(text)).not.toBe(text);
    folder.write(QUESTIONS_FILE, resave(text));
    expect(folder.build()).toEqual(clean);
  });
});
