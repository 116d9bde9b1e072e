/** @jest-environment node */
const { correctArticles } = require('../../../scripts/content/import/corrections');
const { parseLaw } = require('../../../scripts/content/import/parseLaw');

// Every law here is invented.
const parse = (blocks, pdfText = '') =>
  parseLaw(`# Uçurtma Kanunu\n\n---\n\n${blocks.join('\n\n')}\n`, pdfText);
const paragraphsOf = ([first, ...others], pdfText) =>
  parse([`Madde 1 – ${first}`, ...others], pdfText)[0].paragraphs;
const note = (change) => `(${change}: 3/4/2031-9101/2 md.)`;

describe('cutting articles', () => {
  test('gives each article its own heading, without the titles above it', () => {
    const articles = parse([
      'BİRİNCİ BÖLÜM',
      'Uçurtmalar',
      'A. İpler',
      'II.\nİpin boyu:',
      'MADDE\n1- İp uzun olur.',
      'İKİNCİ BÖLÜM',
      'Kuyruklar',
      'MADDE 2- Kuyruk renklidir.',
      'III - Çıtalar;',
      'Çıta sayısı MADDE 3- Üç çıta yeter.',
    ]);

    const unchanged = { repealed: false, amended: null };
    expect(articles).toEqual([
      { no: '1', heading: 'İpin boyu', paragraphs: ['İp uzun olur.'], ...unchanged },
      { no: '2', heading: '', paragraphs: ['Kuyruk renklidir.'], ...unchanged },
      { no: '3', heading: 'Çıta sayısı', paragraphs: ['Üç çıta yeter.'], ...unchanged },
    ]);
  });

  test.each([
    ['Madde 4/a –', ['4/a']],
    ['MADDE 4/A-', ['4/A']],
    ['Madde l2 –', ['12']],
    ['EK MADDE 2 –', ['Ek 2']],
    ['GEÇİCİ\n\nMADDE 3 –', ['Geçici 3']],
    ['Ek Geçici Madde 1 –', ['Ek Geçici 1']],
    ['Mükerrer Madde 9 –', ['Mükerrer 9']],
    ['Madde 5 ila 7 –', ['5', '6', '7']],
  ])('reads the head %j', (head, numbers) => {
    expect(parse([`${head} ${note('Mülga')}`]).map(({ no }) => no)).toEqual(numbers);
  });

  test('tells apart two articles with one number', () => {
    const articles = parse([
      'Geçici Madde 1 – Eski ipler sarılır.',
      'Geçici Madde 1 – Eski çıtalar boyanır.',
    ]);
    expect(articles.map(({ no }) => no)).toEqual(['Geçici 1', 'Geçici 1 (2)']);
  });

  test('keeps a preamble, and leaves out what follows the last article', () => {
    const articles = parse([
      'BAŞLANGIÇ',
      'Gökyüzü herkesindir.',
      'Madde 1 – İp uzun olur.',
      'Madde 2 – Bu Kanunu Rüzgâr Bakanı yürütür.',
      'Kırmızı uçurtma beş akçedir.',
      'Madde 1 – Cetvelin ilk satırı.',
    ]);

    expect(articles.map(({ no, paragraphs }) => [no, ...paragraphs])).toEqual([
      ['Başlangıç', 'Gökyüzü herkesindir.'],
      ['1', 'İp uzun olur.'],
      ['2', 'Bu Kanunu Rüzgâr Bakanı yürütür.'],
    ]);
  });
});

describe('dropping notes and footnotes', () => {
  test("drops amendment notes, but not the law's own brackets", () => {
    const [article] = parse([`Madde 1 – ${note('Değişik')} İp (ek kuyruk hariç) uzun olur.`]);
    expect(article).toMatchObject({ paragraphs: ['İp (ek kuyruk hariç) uzun olur.'], amended: '2031-04-03' });
  });

  test("dates an article by a footnote's law, not by its gazette or its quotation", () => {
    const [article] = parse([
      `Madde 1 – ${note('Değişik')} İp uzun\n[1]\nolur.`,
      '[1]\n5/6/2032 tarihli ve 9102 sayılı Kanunla “1/1/2040 tarihli ve 9 sayılı Kanun” silindi.',
      'Duyurusu 9/6/2032 tarihli ve 40000 sayılı Resmî Gazetede çıktı.',
    ]);
    expect(article).toMatchObject({ paragraphs: ['İp uzun olur.'], amended: '2032-06-05' });
  });

  test('drops the bare number of a footnote cited again, and keeps a figure', () => {
    const blocks = ['İp uzundur.\n[1]', 'Kuyruk\n1\nmetredir.\n1', 'Çıta\n1\nkurudur.', '[1]\nBir dipnot.'];
    expect(paragraphsOf(blocks, 'Çıta1 kurudur.')).toEqual([
      'İp uzundur.',
      'Kuyruk 1 metredir.',
      'Çıta kurudur.',
    ]);
  });

  test('marks an article as repealed, unless it was enacted again', () => {
    const articles = parse([
      'Madde 1 – (Mülga: 1/2/2030-KHK-950/1 md.; Aynen kabul: 3/4/2031-9101/1 md.)',
      `Madde 2 – ${note('Mülga')}`,
      note('Yeniden Düzenleme'),
      'İp uzun olur.',
    ]);
    expect(articles).toMatchObject([
      { repealed: true, paragraphs: ['(Mülga)'], amended: '2031-04-03' },
      { repealed: false, paragraphs: ['İp uzun olur.'] },
    ]);
  });

  test.each([
    ['a fıkra', [note('Mülga ikinci fıkra')], ['(Mülga)']],
    ['two fıkra', [note('Mülga ikinci ve üçüncü fıkralar')], ['(Mülga)', '(Mülga)']],
    ['a range of fıkra', [note('Mülga ikinci ila dördüncü fıkralar')], ['(Mülga)', '(Mülga)', '(Mülga)']],
    ['a bent', ['Renkler:', `a) ${note('Mülga')}`, 'b) Mavi.'], ['Renkler:\na) (Mülga)\nb) Mavi.']],
    ['a sentence', [note('Mülga cümle')], []],
  ])('keeps the count of what follows when %s is repealed', (_, blocks, between) => {
    expect(paragraphsOf(['İp sarılır.', ...blocks, 'Çıta boyanır.'])).toEqual([
      'İp sarılır.',
      ...between,
      'Çıta boyanır.',
    ]);
  });
});

describe('closing false breaks', () => {
  test('joins a broken word only if the PDF edition has it whole', () => {
    const pdfText = 'Uçurtma her gün uçar, hergün iner.';
    expect(paragraphsOf(['U\nçurt\nma her\ngün uçar\n.'], `Uçurt ${pdfText}`)).toEqual([
      'Uçurtma her gün uçar.',
    ]);
  });

  test.each([
    ['joins two sentences that the PDF edition prints on one line', ' ', 1],
    ['keeps apart two sentences that it prints on two', '\n', 2],
  ])('%s', (_, gap, count) => {
    const sentences = [
      'Uçurtmanın ipi her akşam makaraya sarılır.',
      'Makara kuru ve serin bir dolapta saklanır.',
    ];
    const paragraphs = paragraphsOf(sentences, sentences.join(gap));
    expect(paragraphs).toHaveLength(count);
    expect(paragraphs.join('\n')).toBe(sentences.join(gap));
  });

  test('needs no PDF edition inside a sentence or a note, or after a note that adds a sentence', () => {
    const blocks = ['İp her', 'akşam sarılır. (Ek cümle:', '3/4/2031-9101/2 md.)', 'Makara saklanır.'];
    expect(paragraphsOf(blocks)).toEqual(['İp her akşam sarılır. Makara saklanır.']);
  });
});

describe('cutting paragraphs', () => {
  test.each([
    ['numbered fıkra', ['(1) Renkler:\na) Mavi.\nb) Sarı.\nBaşkası seçilemez.', '(2) İp sarılır.']],
    ['a sentence that runs through a list', ['Uçurtma;\n1. Mavi,\n2. Sarı,\nOlabilir.', 'İp sarılır.']],
    ['a bent of two lines', ['Renkler:\n1. Mavi.\nLacivert de mavidir.\n2. Sarı.', 'İp sarılır.']],
    ['a table', ['Boylar:\nKüçük\n1 metre\nBüyük\n2 metre', 'İp sarılır.']],
    ['a fıkra that opens by naming a bent', ['Renkler:\na) Mavi.', '(a) bendindeki renk solmaz.']],
  ])('%s', (_, paragraphs) => {
    expect(paragraphsOf(paragraphs.join('\n').split('\n'))).toEqual(paragraphs);
  });

  test('parts numbered fıkra that share a line', () => {
    const blocks = ['(1) İp sarılır. (2) Çıta boyanır.', `(3) ${note('Mülga')}`];
    expect(paragraphsOf(blocks)).toEqual(['(1) İp sarılır.', '(2) Çıta boyanır.', '(Mülga)']);
  });

  test('believes a note that calls a line a fıkra', () => {
    const blocks = ['Renkler:', '1. Mavi,', `${note('Ek fıkra')} İp sarılır.`];
    expect(paragraphsOf(blocks)).toEqual(['Renkler:\n1. Mavi,', 'İp sarılır.']);
  });
});

describe('corrections', () => {
  test('regroups the lines of the one article that it names', () => {
    const paragraphs = ['a\nb\nc\nd\ne\nf\ng'];
    expect(
      correctArticles('2004', [
        { no: '256', paragraphs },
        { no: '257', paragraphs },
      ]),
    ).toEqual({
      articles: [
        { no: '256', paragraphs },
        { no: '257', paragraphs: ['a', 'b\nc\nd', 'e', 'f', 'g'] },
      ],
      lapsed: [],
    });
  });

  test('omits annulled words by their position', () => {
    const paragraphs = ['İlk.', `${'a '.repeat(5)}${'x '.repeat(7)}b.${' y'.repeat(42)}`, 'Son.'];
    const { articles } = correctArticles('4721', [{ no: '27', paragraphs }]);
    expect(articles[0].paragraphs).toEqual(['İlk.', 'a a a a a (…) b. (…)', 'Son.']);
  });

  test.each([
    ['2004', '257'],
    ['4721', '27'],
  ])('leaves %s/%s alone and names it once its shape has changed', (law, no) => {
    const articles = [{ no, paragraphs: ['İp sarılır.', 'Çıta boyanır.'] }];
    expect(correctArticles(law, articles)).toEqual({ articles, lapsed: [`${law}/${no}`] });
  });
});
