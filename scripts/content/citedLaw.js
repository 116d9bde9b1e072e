const { citationKey, citationsOf } = require('./items');

const byArticle = (items, describe) =>
  Object.fromEntries(
    items
      .flatMap((item) =>
        citationsOf(item).map((citation) => [citationKey(citation), describe(citation, item)]),
      )
      .filter(([, description]) => description),
  );

const wordingIn = (corpus) => (citation) => {
  if (!corpus.article(citation)) return null;
  const { heading, paragraphs, amended } = corpus.article(citation);
  const { language, asOf } = corpus.law(citation.law);
  return { heading, paragraphs, amended, language, asOf };
};

/** What an older book would not tell of an article. It comes from this repository, so every build has it. */
const alertsIn =
  ({ laws, records }) =>
  (citation, item) => {
    const amended = records.recentAmendments(item)[citationKey(citation)];
    const notice = laws.get(citation.law).notices[citation.article];
    return (amended || notice) && { amended, notice };
  };

/** What the basis cards of some items show of the law, by article. */
const lawCitedBy = (items, content) => ({
  articles: byArticle(items, wordingIn(content.corpus)),
  alerts: byArticle(items, alertsIn(content)),
});

module.exports = { lawCitedBy };
