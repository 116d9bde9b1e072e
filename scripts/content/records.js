const fs = require('node:fs');
const path = require('node:path');
const { Document, visit } = require('yaml');
const { RECENT_LAW_YEAR } = require('../../src/constants/study');
const { hash, hashing } = require('./hash');
const { citationKey, citationsOf, keyIndexOf } = require('./items');
const { recordsFile } = require('./schemas');
const { readValidYaml } = require('./yamlFile');

const itemHash = hashing((item) => item.fields);

const sheetHash = (item) =>
  item.type === 'question'
    ? hash([item.fields.stem, item.fields.options.map(({ text }) => text), keyIndexOf(item)])
    : undefined;

/** Covers the words and where paragraphs break, so that other spacing voids nothing. */
const articleHash = hashing(({ paragraphs }) =>
  paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()),
);

const NO_ARTICLE = { paragraphs: [] };

// Doctrine has no text to check against, so a second reader stands in for it.
const solversNeeded = (item) => {
  if (item.type !== 'question') return 0;
  return item.fields.basis.some((entry) => entry.doctrine) ? 2 : 1;
};

const isEmpty = (value) => value === undefined || Object.keys(value).length === 0;

const toYaml = (records) => {
  const sorted = Object.entries(records).sort(([a], [b]) => a.localeCompare(b, 'en'));
  const document = new Document(
    Object.fromEntries(sorted),
    (key, value) => (key && isEmpty(value) ? undefined : value),
    {
      aliasDuplicateObjects: false,
    },
  );
  visit(document, {
    Seq: (_, node) => {
      node.flow = true;
    },
  });
  return document.toString({ lineWidth: 0, singleQuote: true, flowCollectionPadding: false });
};

/** The review passes in content/verified, one file a topic. */
const openRecords = (folder, corpus) => {
  const groups = new Map();
  const touched = new Set();
  const fileOf = (group) => `${path.join(folder, ...group.split('.'))}.yaml`;

  const recordsOf = (group) => {
    if (!groups.has(group)) {
      groups.set(group, fs.existsSync(fileOf(group)) ? readValidYaml(fileOf(group), recordsFile) : {});
    }
    return groups.get(group);
  };

  const articleHashes = (item) =>
    Object.fromEntries(
      citationsOf(item)
        .filter((citation) => corpus.law(citation.law))
        .map((citation) => [citationKey(citation), articleHash(corpus.article(citation) ?? NO_ARTICLE)]),
    );

  const amendmentDates = (item) =>
    Object.fromEntries(
      citationsOf(item)
        .map((citation) => [citationKey(citation), corpus.article(citation)?.amended])
        .filter(([, amended]) => amended >= `${RECENT_LAW_YEAR}-01-01`),
    );

  /** What still holds of an item's record, given the item and the law as they are now. */
  const standing = (item) => {
    const record = recordsOf(item.group)[item.id] ?? { articles: {} };
    const changedArticles = Object.entries(articleHashes(item))
      .filter(([key, now]) => key in record.articles && record.articles[key] !== now)
      .map(([key]) => key);
    const lawHolds = changedArticles.length === 0;
    const { solvedBy = [], missedBy = [] } = lawHolds && record.sheet === sheetHash(item) ? record : {};
    const { readBy, readOn } = lawHolds && record.item === itemHash(item) ? record : {};
    const isSolved = solvedBy.length >= solversNeeded(item);
    const isVerified = isSolved && Boolean(readBy);
    return { changedArticles, solvedBy, missedBy, readBy, readOn, fault: record.fault, isSolved, isVerified };
  };

  const update = (item, changes) => {
    const { solvedBy, missedBy, readBy, readOn, fault } = { ...standing(item), ...changes };
    recordsOf(item.group)[item.id] = {
      articles: articleHashes(item),
      amended: amendmentDates(item),
      sheet: sheetHash(item),
      solvedBy,
      missedBy,
      item: readBy && itemHash(item),
      readBy,
      readOn,
      fault,
    };
    touched.add(item.group);
  };

  const save = () =>
    touched.forEach((group) => {
      fs.mkdirSync(path.dirname(fileOf(group)), { recursive: true });
      fs.writeFileSync(fileOf(group), toYaml(recordsOf(group)));
    });

  const recentAmendments = (item) => recordsOf(item.group)[item.id].amended;

  return { standing, recentAmendments, update, save };
};

module.exports = { itemHash, openRecords };
