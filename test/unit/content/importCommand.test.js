/** @jest-environment node */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { runContentTool } = require('../../../scripts/content/cli');
const { loadSoundContent } = require('../../../scripts/content/load');

const { renameSync } = fs;

// Every law here is invented.
const KITES =
  'İp\n\nMadde 1 – Uçurtma ipi uzun olur.\n\nKuyruk\n\nMadde 2 – Kuyruk renklidir.\n\nÇıta kurudur.\n';
const TOPS = 'Madde 1 – Topaç döner.\n';
const DOCUMENTS = [
  ['9001', 'UÇURTMA KANUNUNUN ESKİ HÜKÜMLERİ', 'MULGA', 'eski', 'Madde 1 – İp kısa olur.\n'],
  ['9001', 'MİSKET KANUNU', 'KANUN', 'misket', 'Madde 1 – Misket yuvarlanır.\n'],
  ['9001', 'UÇURTMA KANUNU (UK)', 'KANUN', 'ucurtma', KITES],
  ['9002', 'TOPAÇ KANUNU', 'KANUN', 'topac', TOPS],
];
const KITES_FILE = 'source/kanunlar/ucurtma/metin.md';
const TOPS_FILE = 'source/kanunlar/topac/metin.md';
const NOTHING_CHANGED = 'No cited article has changed since its items were verified.';

let root;
const at = (name) => path.join(root, name);

const write = (name, data) => {
  fs.mkdirSync(path.dirname(at(name)), { recursive: true });
  fs.writeFileSync(at(name), data);
};
const writeJson = (name, value) => write(name, JSON.stringify(value));

const readStatutes = () =>
  Object.fromEntries(
    fs.readdirSync(at('statutes')).map((name) => [name, fs.readFileSync(at(`statutes/${name}`), 'utf8')]),
  );

// Nothing is inherited, since a git hook's variables would point these commands at the project itself.
const git = (args, env) =>
  execFileSync('git', ['-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args], {
    cwd: at('source'),
    env: { PATH: process.env.PATH, ...env },
    stdio: 'pipe',
  });

const syncOn = (day) => {
  write('source/kanunlar/misket/ustveri.json', day);
  git(['add', '.']);
  git(['commit', '-m', 'Sync'], { GIT_COMMITTER_DATE: `${day}T12:00:00Z` });
};

const writeIndex = (documents) =>
  writeJson('source/indeks.json', {
    documents: documents.map(([number, title, type, slug]) => ({
      law_number: number,
      title,
      type,
      path: `kanunlar/${slug}`,
      source_mevzuat_id: slug,
    })),
  });

const writeContent = () => {
  const law = (id, name) => ({ id, name, short: name, url: `https://example.com/${id}`, asOf: '2026-01-01' });
  const card = (id, cited, article) => ({ id, kind: 'quick', front: id, basis: [{ law: cited, article }] });
  const topics = [{ id: 'toys.kites', name: 'Uçurtmalar' }];
  writeJson('content/subjects.yaml', [
    { id: 'toys', name: { tr: 'Oyun', en: 'Toys' }, examWeight: 120, topics },
  ]);
  writeJson('content/laws.yaml', [
    law('9001', 'Uçurtma Kanunu'),
    law('9002', 'Topaç Kanunu'),
    { ...law('winds', 'Rüzgâr Sözleşmesi'), treaty: true },
  ]);
  writeJson('content/cards/toys/kites.yaml', {
    topic: 'toys.kites',
    cards: [card('01-q01', '9001', '1'), card('01-q02', '9001', '2'), card('01-q03', 'winds', '1')],
  });
};

const run = (...args) => {
  const lines = [];
  const env = { CONTENT_DIR: at('content'), STATUTES_DIR: at('statutes') };
  return { code: runContentTool(args, { env, print: (line) => lines.push(...line.split('\n')) }), lines };
};
const runImport = (folder = 'source') => run('import', at(folder));

const verifyEveryItem = () => {
  const { items, records } = loadSoundContent({ content: at('content'), statutes: at('statutes') });
  items.forEach((item) => records.update(item, { readBy: 'test', readOn: '2026-09-01' }));
  records.save();
};

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'import-'));
  writeContent();
  writeIndex(DOCUMENTS);
  DOCUMENTS.forEach(([, title, , slug, text]) =>
    write(`source/kanunlar/${slug}/metin.md`, `# ${title}\n\n---\n\n${text}`),
  );
  git(['init']);
  syncOn('2026-08-11');
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(root, { recursive: true });
});

describe('an import', () => {
  test('writes each Turkish law of laws.yaml, found by its number and name', () => {
    expect(runImport()).toEqual({
      code: 0,
      lines: [`Imported 2 laws with 3 articles into ${at('statutes')}.`, NOTHING_CHANGED],
    });

    const statutes = readStatutes();
    const unchanged = { repealed: false, amended: null };
    expect(Object.keys(statutes)).toEqual(['9001.json', '9002.json']);
    expect(JSON.parse(statutes['9001.json'])).toEqual({
      id: '9001',
      name: 'Uçurtma Kanunu',
      short: 'Uçurtma Kanunu',
      language: 'tr',
      asOf: '2026-08-11',
      url: 'https://example.com/9001',
      articles: [
        { no: '1', heading: 'İp', paragraphs: ['Uçurtma ipi uzun olur.'], ...unchanged },
        { no: '2', heading: 'Kuyruk', paragraphs: ['Kuyruk renklidir.', 'Çıta kurudur.'], ...unchanged },
      ],
    });
  });

  test('mends a broken word from the history, and takes the wording from the files', () => {
    write(TOPS_FILE, 'Madde 1 – To\npaç hızla\ndöner.\n');
    syncOn('2026-09-01');
    runImport();
    expect(JSON.parse(readStatutes()['9002.json']).articles[0].paragraphs).toEqual(['Topaç hızla döner.']);
  });

  test('dates a law by the last sync on its weekday, or by a later change', () => {
    [1, 2, 3, 4, 5, 6, 7].forEach((day) => syncOn(`2026-09-0${day}`));
    write(TOPS_FILE, 'Madde 1 – Topaç durur.\n');
    syncOn('2026-09-08');
    runImport();
    expect(Object.values(readStatutes()).map((json) => JSON.parse(json).asOf)).toEqual([
      '2026-09-05',
      '2026-09-08',
    ]);
  });

  test('gives the same files from a checkout with CRLF line ends', () => {
    runImport();
    const expected = readStatutes();
    fs.rmSync(at('statutes'), { recursive: true });
    git(['clone', '--config', 'core.autocrlf=true', '.', at('crlf')]);

    expect(fs.readFileSync(at('crlf/kanunlar/topac/metin.md'), 'utf8')).toContain('döner.\r\n');
    runImport('crlf');
    expect(readStatutes()).toEqual(expected);
  });

  describe('into a folder that has a treaty', () => {
    const TREATY = JSON.stringify({
      asOf: '2020-01-01',
      articles: [{ no: '1', paragraphs: ['Winds blow.'] }],
    });

    beforeEach(() => {
      write('statutes/winds.json', TREATY);
      write('statutes/notes.txt', 'Mine');
      runImport();
      verifyEveryItem();
    });

    test('leaves the treaty and unrelated files as they were', () => {
      expect(readStatutes()).toMatchObject({ 'winds.json': TREATY, 'notes.txt': 'Mine' });
    });

    test('does not take a missing treaty for a changed one', () => {
      fs.rmSync(at('statutes/winds.json'));
      expect(runImport().lines.slice(1)).toEqual([NOTHING_CHANGED]);
    });

    test('ends with the cited articles that changed and the items to verify again', () => {
      write(KITES_FILE, KITES.replace('renklidir', 'beyazdır'));
      write(TOPS_FILE, 'Madde 1 – Topaç durur.\n');

      expect(runImport().lines.slice(1)).toEqual([
        'Cited articles that changed: 9001/2',
        'Items to verify again:',
        expect.stringMatching(/kites\.yaml:1: 01-q02: the law changed \(9001\/2\); verify it again$/),
      ]);
    });
  });
});

describe('an import that fails leaves the earlier folder whole', () => {
  let earlier;

  beforeEach(() => {
    runImport();
    earlier = readStatutes();
    write(KITES_FILE, KITES.replace('uzun', 'sağlam'));
  });

  const expectRefusal = ({ code, lines }, ...messages) => {
    expect(code).toBe(1);
    messages.forEach((message) => expect(lines.join('\n')).toContain(message));
    expect(readStatutes()).toEqual(earlier);
  };

  const failSecondRename = () =>
    jest
      .spyOn(fs, 'renameSync')
      .mockImplementationOnce(renameSync)
      .mockImplementationOnce(() => {
        throw new Error('the file is locked');
      });

  test('no folder', () => {
    expectRefusal(run('import'), 'import takes one folder');
  });

  test.each(['content', 'nowhere', 'source/indeks.json'])('the wrong folder: %s', (folder) => {
    expectRefusal(runImport(folder), `${at(folder)} is not a clone of onurcan-b/acik-mevzuat`, 'git clone');
  });

  test('a shallow clone', () => {
    syncOn('2026-09-01');
    git(['clone', '--depth=1', pathToFileURL(at('source')).href, at('shallow')]);
    expectRefusal(runImport('shallow'), `${at('shallow')} lacks the source's history`, 'git clone');
  });

  test('a download with no history', () => {
    fs.rmSync(at('source/.git'), { recursive: true });
    expectRefusal(runImport(), `${at('source')} lacks the source's history`);
  });

  test('an index of another shape', () => {
    writeJson('source/indeks.json', { documents: [{ title: 'TOPAÇ KANUNU' }] });
    expectRefusal(runImport(), `${at('source/indeks.json')} cannot be read: it is not the list of laws`);
  });

  test('missing laws, even one whose number another law has', () => {
    writeIndex(DOCUMENTS.slice(0, 2));
    const missing = `${at('source')} has no law in force with this number and name`;
    expectRefusal(
      runImport(),
      `Law 9001 (Uçurtma Kanunu): ${missing}`,
      `Law 9002 (Topaç Kanunu): ${missing}`,
    );
  });

  test.each([
    ['a gap', `${TOPS}\nMadde 3 – Durur.\n\nMadde 6 – Düşer.\n`, 'its article numbers skip 2, 4-5'],
    ['a gap among provisional articles', `${TOPS}\nGeçici Madde 2 – Durur.\n`, 'skip Geçici 1'],
    ['no articles', 'Metin alınamadı.\n', 'its text has no articles'],
    ['another encoding', Buffer.from('Madde 1 - Topaç döner.\n', 'latin1'), 'metin.md cannot be read'],
  ])('a law with %s', (_, text, message) => {
    write(TOPS_FILE, text);
    expectRefusal(runImport(), 'Law 9002 (Topaç Kanunu): ', message, 'Nothing was imported.');
  });

  test('a write that fails after the first law is in place', () => {
    failSecondRename();
    expectRefusal(runImport(), `${at('statutes')} cannot be written`, 'the file is locked');
  });

  test('a first import that cannot write leaves no folder behind', () => {
    fs.rmSync(at('statutes'), { recursive: true });
    failSecondRename();
    expect(runImport().code).toBe(1);
    expect(fs.readdirSync(root)).toEqual(['content', 'source']);
  });

  test('a target that is a file', () => {
    fs.rmSync(at('statutes'), { recursive: true });
    write('statutes', 'Mine');
    expect(runImport().lines).toEqual([expect.stringContaining(`${at('statutes')} cannot be written`)]);
    expect(fs.readFileSync(at('statutes'), 'utf8')).toBe('Mine');
  });
});
