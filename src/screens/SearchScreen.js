import { useDeferredValue } from 'react';
import AfterPaint from '../components/common/AfterPaint';
import Screen from '../components/frame/Screen';
import SearchField from '../components/search/SearchField';
import SearchResults from '../components/search/SearchResults';
import { useStrings } from '../contexts/AppearanceContext';
import { usePaintedValue } from '../hooks/usePaintedValue';
import { useRouteState } from '../hooks/useRouteState';
import commonStrings from '../locales/common';

const SearchScreen = () => {
  const t = useStrings(commonStrings);
  const [{ query }, change] = useRouteState({ query: '' });
  // Typing never waits for the results.
  const settledQuery = useDeferredValue(usePaintedValue(query.trim()));
  return (
    <Screen isBare title={t.search}>
      <SearchField value={query} onChange={(typed) => change({ query: typed })} />
      <AfterPaint>
        <SearchResults query={settledQuery} />
      </AfterPaint>
    </Screen>
  );
};

export default SearchScreen;
