const { problemIn } = require('./items');

/** The items whose cited articles no longer read as they did when the item was verified. */
const voidedByLaw = ({ items, records }) =>
  items
    .map((item) => ({ item, changedArticles: records.standing(item).changedArticles }))
    .filter(({ changedArticles }) => changedArticles.length > 0);

const describeVoided = ({ item, changedArticles }) =>
  problemIn(item, ['basis'], `the law changed (${changedArticles.join(', ')}); verify it again`);

module.exports = { voidedByLaw, describeVoided };
