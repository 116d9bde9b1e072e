const { ContentError } = require('./ContentError');

const ITEM_ID = /^(\d\d)-[dq]?\d+$/;

const isWithin = (group, selector) => group === selector || group.startsWith(`${selector}.`);

/** What a command was asked to work on: everything, or the named subjects, topics, roads and item ids. */
const scopeOf = (selectors, { subjects, groups }) => {
  const ids = new Set(selectors.filter((selector) => ITEM_ID.test(selector)));
  const names = selectors.filter((selector) => !ids.has(selector));
  const unknown = names.find((name) => !groups.some((group) => isWithin(group, name)));
  if (unknown) throw new ContentError(`"${unknown}" is not a subject, a topic, an id or "roads"`);

  const isWhole = selectors.length === 0;
  const isNamed = (group) => isWhole || names.some((name) => isWithin(group, name));
  const subjectsOfIds = [...ids].map((id) => subjects[ITEM_ID.exec(id)[1] - 1]?.id);
  return {
    isWhole,
    reads: (group) => isNamed(group) || subjectsOfIds.some((subjectId) => isWithin(group, subjectId)),
    holds: (item) => isNamed(item.group) || ids.has(item.id),
    missingFrom: (items) => [...ids].filter((id) => !items.some((item) => item.id === id)),
  };
};

module.exports = { scopeOf };
