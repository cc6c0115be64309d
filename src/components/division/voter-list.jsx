import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { StaleBanner } from '@/components/ui/banner';
import { ListBody } from '@/components/ui/list-body';
import { PanelSegment } from '@/components/ui/panel';
import { PillGroup } from '@/components/ui/pill-group';
import { SearchField } from '@/components/ui/search-field';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { formatShortDate } from '@/lib/date';
import { getVoteLabel } from '@/lib/division';
import { listVoteFilters } from '@/lib/division-voters';
import { joinDetails } from '@/lib/format';
import { buildSearchText, classifyQuery, createMatcher, getQueryError } from '@/lib/search-text';
import { VoterRow } from './voter-row';

const ALL_VOTES = 'all';

function buildSearchTexts(voters) {
  return new Map(
    voters.map(({ id, name, constituencyName }) => [id, buildSearchText(name, constituencyName)]),
  );
}

function filterByQuery(voters, searchTexts, query) {
  const queryClass = classifyQuery(query);
  if (queryClass !== 'valid') return queryClass === 'empty' ? voters : [];
  const isMatch = createMatcher(query);
  return voters.filter(({ id }) => isMatch(searchTexts.get(id)));
}

/** `voters` of the division in `record` (the result of useDivision), with a search field and a filter by vote. */
export function VoterList({ record, voters }) {
  const { house, title, date, isProvisional } = record.data;
  const [query, setQuery] = useState('');
  const [filterValue, setFilterValue] = useState(ALL_VOTES);

  // React Compiler would recompute both on each keystroke, because it cannot tell that filterByQuery only reads them.
  const filters = useMemo(() => listVoteFilters(voters), [voters]);
  const searchTexts = useMemo(() => buildSearchTexts(voters), [voters]);
  const isOneParty = voters.every(({ party }) => party === voters[0].party);
  const filteredVoters = filters.find(({ value }) => value === filterValue)?.voters ?? voters;
  const shownVoters = filterByQuery(filteredVoters, searchTexts, query);
  const options = filters.map(({ value, voters: { length } }) => ({
    value,
    label: `${value === 'teller' ? 'Tellers' : getVoteLabel(value, house)} ${length}`,
  }));

  const header = (
    <View className="gap-1.5 pb-1.5">
      <StaleBanner notice={record.notice} asOf={record.asOf} />
      <Text variant="caption" tone="secondary" className="pb-1">
        {joinDetails(
          title,
          formatShortDate(date),
          isProvisional && `Parties as of ${formatShortDate(record.asOf)}`,
        )}
      </Text>
      <SearchField
        label={house === 'commons' ? 'Search by name or constituency' : 'Search by name'}
        value={query}
        onChangeText={setQuery}
        errorMessage={getQueryError(query)}
      />
      <PillGroup
        label="Vote"
        house={house}
        options={[{ value: ALL_VOTES, label: `All ${voters.length}` }, ...options]}
        value={filterValue}
        onChange={setFilterValue}
      />
    </View>
  );

  return (
    <ListBody
      data={shownVoters}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === shownVoters.length - 1}>
          <VoterRow
            voter={item}
            subtitle={isOneParty ? (item.constituencyName ?? item.party.name) : undefined}
          />
        </PanelSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateView
          icon="search"
          title="No one matches"
          message="Check the spelling, or choose All to see everyone."
        />
      }
    />
  );
}
