import { useDeferredValue, useState } from 'react';
import AfterPaint from '../components/common/AfterPaint';
import Screen from '../components/frame/Screen';
import SearchField from '../components/search/SearchField';
import SearchResults from '../components/search/SearchResults';
import { useStrings } from '../contexts/AppearanceContext';
import { usePaintedValue } from '../hooks/usePaintedValue';
import commonStrings from '../locales/common';

const SearchScreen = () => {
  const t = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  // Typing never waits for the results.
  const settledQuery = useDeferredValue(usePaintedValue(query.trim()));
  return (
    <Screen isBare title={t.search}>
      <SearchField value={query} onChange={setQuery} />
      <AfterPaint>
        <SearchResults query={settledQuery} />
      </AfterPaint>
    </Screen>
  );
};

export default SearchScreen;
