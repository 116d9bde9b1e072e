const { problemIn } = require('../items');

// Withdrawn items count too: candidates' saved answers still carry their ids.
const uniqueIds = ({ everyItem }) => {
  const firstWith = new Map(everyItem.map((item) => [item.id, item]).reverse());
  return everyItem
    .filter((item) => firstWith.get(item.id) !== item)
    .map((item) =>
      problemIn(item, ['id'], `the id is already used at ${firstWith.get(item.id).where('id')}`),
    );
};

const idsNameTheirSubject = ({ items, subjects }) =>
  items.flatMap((item) => {
    const place = subjects.findIndex(({ id }) => id === item.subjectId) + 1;
    const prefix = item.type === 'step' ? item.group.split('.')[1] : String(place).padStart(2, '0');
    return item.id.startsWith(`${prefix}-`)
      ? []
      : problemIn(item, ['id'], `the id must start with ${prefix}-`);
  });

// Such a question is out of the mocks and of practice, so without a track nobody would ever see it.
const professionTopicsHaveATrack = ({ questions, topics }) =>
  questions
    .filter((item) => !topics.get(item.group).examEligible && item.fields.professions.length === 0)
    .map((item) => problemIn(item, ['id'], 'a question of a profession topic must list its professions'));

module.exports = [uniqueIds, idsNameTheirSubject, professionTopicsHaveATrack];
