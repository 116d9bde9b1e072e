const { ContentError } = require('./ContentError');
const { hash } = require('./hash');
const { loadSoundContent } = require('./load');

const REOPENED = { solvedBy: [], missedBy: [], readBy: undefined, readOn: undefined };

/** Draws verified items at random and sends them back to review. The same seed draws the same items. */
const audit = ({ folders, args: [questions, cards, seed, ...selectors], print }) => {
  if (![questions, cards].every((count) => /^\d+$/.test(count)) || !seed) {
    throw new ContentError(
      'audit takes a number of questions, a number of cards and a seed: audit 100 60 april',
    );
  }
  const { items, records, corpus } = loadSoundContent(folders, selectors);
  if (!corpus.folder)
    throw new ContentError('An audit needs the statutes folder. Run "content import" first.');

  const draw = (type, count) => {
    const verified = items.filter((item) => item.type === type && records.standing(item).isVerified);
    if (verified.length < count) {
      throw new ContentError(`Cannot draw ${count} ${type}s: ${verified.length} are verified.`);
    }
    return verified
      .map((item) => ({ item, lot: hash([seed, item.id]) }))
      .sort((a, b) => (a.lot < b.lot ? -1 : 1))
      .slice(0, count)
      .map(({ item }) => item);
  };

  const drawn = [...draw('question', Number(questions)), ...draw('card', Number(cards))];
  drawn.forEach((item) => records.update(item, REOPENED));
  records.save();
  print(
    drawn
      .map(({ id }) => id)
      .sort()
      .join(' '),
  );
  print(`${drawn.length} items drawn. They stay out of the build until fresh readers pass them.`);
};

module.exports = { audit };
