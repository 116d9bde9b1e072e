const { problemIn } = require('../items');

const REPEALED_PARAGRAPH = /^(\(?\d+[.)]\s*)?\(Mülga\)$/;

const faultOf = (citation, { laws, corpus }, mayBeRepealed) => {
  const law = laws.get(citation.law);
  if (!law) return ['law', `law ${citation.law} is not in laws.yaml`];
  if (!corpus.law(law.id)) return null;

  const name = `${law.short} ${citation.article}`;
  const article = corpus.article(citation);
  if (!article) return ['article', `${law.short} has no article "${citation.article}"`];
  if (article.repealed && !mayBeRepealed) return ['article', `${name} is repealed`];

  const { paragraphs = [] } = citation;
  const missing = paragraphs.find((number) => number > article.paragraphs.length);
  if (missing) return ['paragraphs', `${name} has no paragraph ${missing}`];
  if (mayBeRepealed) return null;
  const repealed = paragraphs.find((number) => REPEALED_PARAGRAPH.test(article.paragraphs[number - 1]));
  return repealed ? ['paragraphs', `paragraph ${repealed} of ${name} is repealed`] : null;
};

const citationsAreInForce = (content) =>
  content.items.flatMap((item) =>
    item.fields.basis.flatMap((entry, index) => {
      // A card about a change in the law may be about a repeal.
      const [key, cause] = (entry.law && faultOf(entry, content, Boolean(item.fields.changed))) || [];
      return cause ? problemIn(item, ['basis', index, key], cause) : [];
    }),
  );

module.exports = [citationsAreInForce];
