import { useState } from 'react';
import { View } from 'react-native';
import { DivisionRow } from '@/components/division/division-row';
import { DivisionRowsSkeleton } from '@/components/division/division-states';
import { PagedList } from '@/components/ui/paged-list';
import { PillGroup } from '@/components/ui/pill-group';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { HOUSES } from '@/constants/houses';
import { useRecentDivisions } from '@/hooks/use-division';
import { formatLongDate } from '@/lib/date';
import { classifyQuery, getQueryError } from '@/lib/search-text';
import { formatWeekday } from '@/lib/week';

const HOUSE_OPTIONS = Object.entries(HOUSES).map(([value, { name }]) => ({ value, label: name }));

// An unfiltered list is never empty: fetchRecentDivisionPage treats that response as a fault.
const NO_MATCHES = {
  icon: 'search',
  title: 'No divisions match',
  message: 'Try a word from the bill’s title, or the other House.',
};

function DivisionList({ house, searchTerm }) {
  const query = useRecentDivisions({ house, searchTerm });
  return (
    <PagedList
      query={query}
      renderRow={(division) => <DivisionRow division={division} />}
      getSectionTitle={({ date }) => `${formatWeekday(date)} ${formatLongDate(date)}`}
      empty={NO_MATCHES}
      skeleton={<DivisionRowsSkeleton />}
      offlineMessage={
        searchTerm ? 'Searching needs a connection. Clear the search to see what’s saved.' : undefined
      }
    />
  );
}

export default function RecentDivisionsScreen() {
  const [house, setHouse] = useState('commons');
  const [text, setText] = useState('');
  const [searchTerm, setSearchTerm] = useState('');
  const isTooLong = classifyQuery(text) === 'tooLong';

  function changeText(newText) {
    setText(newText);
    if (classifyQuery(newText) === 'empty') setSearchTerm('');
  }

  return (
    <Screen title="Recent divisions">
      <View className="gap-1 px-4 pb-1">
        <SearchField
          label="Search by title"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => !isTooLong && setSearchTerm(text.trim())}
          errorMessage={getQueryError(text)}
        />
        <PillGroup label="House" options={HOUSE_OPTIONS} value={house} house={house} onChange={setHouse} />
      </View>
      {/* A new key starts each list at its top. */}
      <DivisionList key={`${house}/${searchTerm}`} house={house} searchTerm={searchTerm} />
    </Screen>
  );
}
