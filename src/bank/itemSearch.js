import { citationReader, cites } from '../domain/citations';
import { searchable, wordMatcher } from '../domain/search';

const wordsOf = (item) =>
  item.stem ? [item.stem, ...item.options, item.explanation] : [item.front, item.back];

/** Finds questions and cards by words or by citation, among the subjects that `index` has been given. */
export const createItemSearch = (listLaws) => {
  const indexed = new Map();
  let laws = null;
  const shortNameOf = ({ law }) => laws.find(({ id }) => id === law)?.short;
  const textOf = (item) => searchable(item.id, ...item.basis.map(shortNameOf), ...wordsOf(item));
  let readCitation = null;

  return {
    indexedCount: () => indexed.size,

    index: (name, items) => {
      laws ??= listLaws();
      readCitation ??= citationReader(laws);
      if (!indexed.has(name))
        indexed.set(
          name,
          items.map((item) => ({ item, text: textOf(item) })),
        );
    },

    find: (query) => {
      const citation = readCitation?.(query);
      const hasWords = wordMatcher(query);
      const deciding = [];
      const others = [];
      indexed.forEach((entries) =>
        entries.forEach(({ item, text }) => {
          const place = citation ? item.basis.findIndex((entry) => cites(entry, citation)) : -1;
          if (place === 0) deciding.push(item);
          else if (place > 0 || (!citation?.number && hasWords(text))) others.push(item);
        }),
      );
      return [...deciding, ...others];
    },
  };
};
