const { problemIn, runsOf, wordsOf } = require('../items');

const PHRASE_WORDS = 3;
const MOST_ALIKE = 0.8;
// A phrase in this many stems is a formula ("sayılı Türk Medeni"). Not following it keeps the rule linear.
const FORMULA_STEMS = 25;

const likeness = (first, second) => {
  const shared = [...first].filter((phrase) => second.has(phrase)).length;
  return shared / (first.size + second.size - shared);
};

const stemsDiffer = ({ questions }) => {
  const stemsWith = new Map();
  return questions.flatMap((item) => {
    const stem = { item, phrases: new Set(runsOf(wordsOf(item.fields.stem), PHRASE_WORDS)) };
    const sharedWith = new Map();
    stem.phrases.forEach((phrase) => {
      const earlier = stemsWith.get(phrase) ?? [];
      if (earlier.length >= FORMULA_STEMS) return;
      earlier.forEach((other) => sharedWith.set(other, (sharedWith.get(other) ?? 0) + 1));
      stemsWith.set(phrase, [...earlier, stem]);
    });
    const [nearest] = [...sharedWith].reduce((best, entry) => (entry[1] > best[1] ? entry : best), [null, 0]);
    return nearest && likeness(stem.phrases, nearest.phrases) >= MOST_ALIKE
      ? problemIn(item, ['stem'], `the stem is nearly the same as that of ${nearest.item.id}`)
      : [];
  });
};

module.exports = [stemsDiffer];
