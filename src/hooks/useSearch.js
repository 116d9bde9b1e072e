import { useCallback, useState } from 'react';
import { useApp } from '../contexts/AppContext';
import { idsOf } from '../domain/lists';
import { SHORTEST_QUERY, wordMatcher } from '../domain/search';
import { useBankParts } from './useBankParts';
import { useIdleWork } from './useIdleWork';
import { useSearchTargets } from './useSearchTargets';

/** Indexes the questions and cards a subject at a time, so that the first keystrokes are not held up. */
const useItemIndex = () => {
  const { bank } = useApp();
  const { isReady, ...loading } = useBankParts(idsOf(bank.subjects));
  const [isIndexed, setIndexed] = useState(bank.search.indexedCount() === bank.subjects.length);

  const steps = useCallback(
    () =>
      (isReady ? bank.subjects.slice(bank.search.indexedCount()) : []).map(({ id }) => async () => {
        bank.search.index(id, bank.itemsIn(id));
        setIndexed(bank.search.indexedCount() === bank.subjects.length);
      }),
    [bank, isReady],
  );
  useIdleWork(steps, 0);

  return { ...loading, isReady: isIndexed };
};

/** `groups` lists `[name, matches]` for each kind of thing that the query finds. */
export const useSearch = (query) => {
  const { bank } = useApp();
  const targets = useSearchTargets();
  const loading = useItemIndex();
  if (query.length < SHORTEST_QUERY) return { groups: [], loading };

  const hasWords = wordMatcher(query);
  const items = bank.search.find(query);
  const groups = [
    ...Object.entries(targets).map(([name, entries]) => [
      name,
      entries.filter(({ text }) => hasWords(text)).map(({ match }) => match),
    ]),
    ['questions', items.filter(({ stem }) => stem)],
    ['cards', items.filter(({ front }) => front)],
  ];
  return { groups: groups.filter(([, matches]) => matches.length > 0), loading };
};
