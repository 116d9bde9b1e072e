export const groupBy = (entries, keyOf) => {
  const groups = new Map();
  entries.forEach((entry) => {
    const key = keyOf(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  });
  return groups;
};

/** A copy in rising order of `rankOf`, which is called once an entry. Equal ranks keep their order. */
export const sortBy = (entries, rankOf) =>
  entries
    .map((entry, index) => ({ entry, index, rank: rankOf(entry) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ entry }) => entry);

export const shuffled = (entries, random) => sortBy(entries, () => random());

export const sumOf = (entries, amountOf) => entries.reduce((sum, entry) => sum + amountOf(entry), 0);

export const idsOf = (entries) => entries.map(({ id }) => id);
