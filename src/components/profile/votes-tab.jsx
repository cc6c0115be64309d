import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { VoteBadge } from '@/components/division/vote-badge';
import { Banner } from '@/components/ui/banner';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useVoteHistory } from '@/hooks/use-member-records';
import { formatShortDate } from '@/lib/date';
import { getTitleNote } from '@/lib/division';
import { joinDetails } from '@/lib/format';
import { getNonVotingReason } from '@/lib/non-voting-reason';
import { getDivisionPath } from '@/lib/routes';
import { classifyQuery, getQueryError } from '@/lib/search-text';
import { TabNote } from './tab-note';

const SEARCH_DELAY_MS = 350;

const NO_MATCHES = {
  icon: 'search',
  title: 'No votes match',
  message: 'The search looks at the titles of votes. Try one word from the name of a bill.',
};
const NO_VOTES = {
  icon: 'check-square',
  title: 'No votes on record',
  message: 'Parliament’s voting data has none for this member. Older votes may be in Hansard.',
};

function VoteRow({ division, vote }) {
  const router = useRouter();
  const titleNote = getTitleNote(division);
  return (
    <Touchable
      testID="vote-row"
      className="gap-1 px-3.5 py-3"
      onPress={() => router.navigate(getDivisionPath(division))}
    >
      <Text variant="bodyStrong">{division.title}</Text>
      {titleNote && (
        <Text variant="caption" tone="secondary">
          {titleNote}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" tone="secondary" className="shrink">
          {joinDetails(formatShortDate(division.date), `ID ${division.id}`)}
        </Text>
        <VoteBadge vote={vote} house={division.house} />
      </View>
    </Touchable>
  );
}

/** Returns the PagedList props of the Votes tab. */
export function useVotesTab(member, { isEnabled, onSearchFocus }) {
  const [searchText, setSearchText] = useState('');
  const queryKind = classifyQuery(searchText);
  const searchTerm = useDebouncedValue(queryKind === 'valid' ? searchText.trim() : '', SEARCH_DELAY_MS);
  const query = useVoteHistory(member, { searchTerm, isEnabled });
  const reason = getNonVotingReason(member);
  const hasMissedDivision = query.data?.some(({ vote }) => vote === 'absent');

  return {
    query,
    renderRow: (row) => <VoteRow {...row} />,
    header: (
      <>
        {member.house === 'commons' && (
          <SearchField
            label="Search these votes"
            value={searchText}
            onChangeText={setSearchText}
            onFocus={onSearchFocus}
            errorMessage={getQueryError(searchText)}
            className="pb-2.5"
          />
        )}
        {reason && <Banner message={reason} className="mb-2.5" />}
        {!reason && hasMissedDivision && (
          <TabNote>“No vote recorded” may be pairing, illness or abstention.</TabNote>
        )}
        {member.house === 'lords' && query.data?.length > 0 && (
          <TabNote>Only the votes they took part in are listed.</TabNote>
        )}
      </>
    ),
    empty: searchTerm ? NO_MATCHES : NO_VOTES,
    offlineMessage: searchTerm
      ? 'Searching needs a connection. Clear the search to see what’s saved.'
      : undefined,
  };
}
