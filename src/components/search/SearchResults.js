import { memo } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { SHORTEST_QUERY } from '../../domain/search';
import { useSearch } from '../../hooks/useSearch';
import searchStrings from '../../locales/search';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import PagedRows from '../common/PagedRows';
import Section from '../common/Section';
import Waiting from '../common/Waiting';
import { Page } from '../frame/Screen';
import SearchResult from './SearchResult';

const FIRST_ROWS = 3;
// A browser reports a scroll when the list shrinks too, and that must not end the typing.
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

const SearchResults = ({ query }) => {
  const t = useStrings(searchStrings);
  const { groups, loading } = useSearch(query);
  const isTooShort = query.length < SHORTEST_QUERY;

  return (
    <Page keyboardDismissMode={KEYBOARD_DISMISS} automaticallyAdjustKeyboardInsets>
      {isTooShort && <AppText color="muted">{t.hint}</AppText>}
      {groups.map(([group, matches]) => (
        <Section key={group} title={t.groups[group]}>
          <PagedRows
            entries={matches}
            firstPage={FIRST_ROWS}
            renderRow={(match, index) => <SearchResult key={index} group={group} match={match} />}
          />
        </Section>
      ))}
      {!isTooShort && !loading.isReady && <Waiting {...loading} />}
      {!isTooShort && loading.isReady && groups.length === 0 && (
        <EmptyState icon="search" message={t.noMatches} />
      )}
    </Page>
  );
};

export default memo(SearchResults);
