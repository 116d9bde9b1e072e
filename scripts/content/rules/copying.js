const { citationKey, citationsOf, problemIn, runsOf, textsOf, wordsOf } = require('../items');

const LONGEST_RUN = 15;
// Anything shorter is a term of art or an entry of a list, which must stay as the statute has it.
const SHORTEST_SENTENCE = 5;
const LEADING_NUMBER = /^\s*\(?(\d+|\p{L})[.)]\s+/u;

/** A sentence as long as the longest run needs no entry of its own: the run catches it. */
const passagesOf = (article) => {
  const sentences = article.paragraphs
    .flatMap((paragraph) => paragraph.split(/\n|(?<=\p{L}{2}[.!?])\s+/u))
    .filter((sentence) => /[.!?]$/.test(sentence))
    .map((sentence) => wordsOf(sentence.replace(LEADING_NUMBER, '')))
    .filter((words) => words.length >= SHORTEST_SENTENCE && words.length < LONGEST_RUN)
    .map((words) => words.join(' '));
  return { sentences, text: ` ${wordsOf(article.paragraphs.join(' ')).join(' ')} ` };
};

// Every run of the longest length holds one of these probes, and few texts get past them.
const PROBE_WORDS = 5;
const PROBE_STRIDE = LONGEST_RUN - PROBE_WORDS + 1;

const copiedRun = ({ text }, words) => {
  const isInArticle = (run) => text.includes(` ${run} `);
  for (let start = 0; start + PROBE_WORDS <= words.length; start += PROBE_STRIDE) {
    if (isInArticle(words.slice(start, start + PROBE_WORDS).join(' ')))
      return runsOf(words, LONGEST_RUN).find(isInArticle);
  }
  return undefined;
};

const copiedFrom = (passages, words) => {
  const padded = ` ${words.join(' ')} `;
  return (
    passages.sentences.find((sentence) => padded.includes(` ${sentence} `)) ?? copiedRun(passages, words)
  );
};

const nothingIsCopied = ({ items, corpus }) => {
  const known = new Map();
  const passagesFor = (article) => known.get(article) ?? known.set(article, passagesOf(article)).get(article);

  return items.flatMap((item) => {
    const citations = citationsOf(item).filter(corpus.article);
    return textsOf(item.fields).flatMap(({ text, keys }) => {
      const words = wordsOf(text);
      if (words.length < SHORTEST_SENTENCE) return [];
      return citations.flatMap((citation) => {
        const copied = copiedFrom(passagesFor(corpus.article(citation)), words);
        return copied ? problemIn(item, keys, `copies "${copied}" from ${citationKey(citation)}`) : [];
      });
    });
  });
};

module.exports = [nothingIsCopied];
