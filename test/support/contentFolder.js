const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { stringify } = require('yaml');
const { runContentTool } = require('../../scripts/content/cli');

const TOPIC = 'gardens.fences';
const QUESTIONS_FILE = 'content/questions/gardens/fences.yaml';

// An invented law: no statute text is committed.
const ARTICLES = [
  {
    no: '1',
    heading: 'Çit',
    paragraphs: [
      '(1) Komşu, çitin rengine onbeş gün içinde itiraz edebilir.',
      '(2) (Mülga)',
      '(3) Bahçesine çit çekmek isteyen malik, çitin boyunu, rengini ve malzemesini gösteren bir krokiyi işe başlamadan önce bütün komşularına elden verir.',
    ],
  },
  { no: '2', heading: 'Ağaç', paragraphs: ['Meyve, ağacın sahibinindir.'] },
  { no: '3', paragraphs: ['(Mülga)'], repealed: true },
];

const optionsWithKey = (key, texts = ['Ayşe', 'Bora', 'Cenk', 'Duru', 'Emre']) =>
  texts.map((text, index) => (index === key ? { text, correct: true } : { text, why: 'Komşu sayılmaz.' }));

const aQuestion = (changes) => ({
  id: '01-001',
  form: 'case',
  difficulty: 3,
  stem: 'Ayşe bahçesine mor bir çit çeker, yan parselde oturan Bora bundan hoşlanmaz.\nKim itiraz edebilir?',
  options: optionsWithKey(1),
  explanation: "İtiraz hakkı bitişikte oturan Bora'ya tanınmıştır.",
  basis: [{ law: '9001', article: '1', paragraphs: [1], text: 'Renge karşı çıkma süresi on beş gündür.' }],
  ...changes,
});

const aDeadline = (changes) => ({
  id: '01-d01',
  kind: 'deadline',
  front: 'Çitin rengine itiraz süresi?',
  periods: [{ amount: 15, unit: 'day', from: 'Çitin boyanması' }],
  basis: aQuestion().basis,
  ...changes,
});

const folders = [];
afterEach(() => folders.splice(0).forEach((folder) => fs.rmSync(folder, { recursive: true })));

/** A scratch content folder with one subject and one law, and the content tool pointed at it. */
const createContentFolder = ({ questions = [aQuestion()], cards = [] } = {}) => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'content-'));
  folders.push(root);
  const at = (name) => path.join(root, name);
  const write = (name, data) => {
    fs.mkdirSync(path.dirname(at(name)), { recursive: true });
    const isRaw = typeof data === 'string' || Buffer.isBuffer(data);
    fs.writeFileSync(at(name), isRaw ? data : stringify(data, { aliasDuplicateObjects: false }));
    return at(name);
  };
  const read = (name) => fs.readFileSync(at(name), 'utf8');

  const run = (...args) => {
    const lines = [];
    const env = { CONTENT_DIR: at('content'), STATUTES_DIR: at('statutes'), BANK_DIR: at('bank') };
    const code = runContentTool(args, { env, print: (line) => lines.push(line) });
    return { code, output: lines.join('\n') };
  };

  const folder = {
    write,
    read,
    run,
    setQuestions: (all) => write(QUESTIONS_FILE, { topic: TOPIC, questions: all }),
    setLaw: (articles) => write('statutes/9001.json', JSON.stringify({ asOf: '2027-01-01', articles })),
    removeLaw: () => fs.rmSync(at('statutes/9001.json')),
    solve: (reader, answers) => run('review', 'answers', write('answers.yaml', { reader, answers })),
    judge: (verdicts) => run('review', 'verdicts', write('verdicts.yaml', { reader: 'model-a', verdicts })),
    build: () => {
      const { code, output } = run('build');
      if (code !== 0) throw new Error(output);
      return {
        items: ['questions', 'others'].flatMap((list) => JSON.parse(read(`bank/gardens.${list}.json`))),
        ...JSON.parse(read('bank/gardens.law.json')),
      };
    },
    builtIds: () => folder.build().items.map(({ id }) => id),
  };

  write('content/subjects.yaml', [
    {
      id: 'gardens',
      name: { tr: 'Bahçeler', en: 'Gardens' },
      examWeight: 120,
      topics: [{ id: TOPIC, name: 'Çitler' }],
    },
  ]);
  write('content/laws.yaml', [
    { id: '9001', name: 'Bahçe Kanunu', short: 'BK', url: 'https://example.org/9001', asOf: '2027-01-01' },
  ]);
  write('content/cards/gardens/fences.yaml', { topic: TOPIC, cards });
  folder.setQuestions(questions);
  folder.setLaw(ARTICLES);
  return folder;
};

module.exports = { createContentFolder, aQuestion, aDeadline, optionsWithKey, ARTICLES, QUESTIONS_FILE };
