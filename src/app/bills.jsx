import { useState } from 'react';
import { View } from 'react-native';
import { BillRow } from '@/components/bill/bill-row';
import { PagedList } from '@/components/ui/paged-list';
import { PillGroup } from '@/components/ui/pill-group';
import { ProgressRowSkeleton } from '@/components/ui/progress-row-skeleton';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { BILL_FILTERS } from '@/constants/bill-stages';
import { useBills } from '@/hooks/use-bills';
import { classifyQuery, getQueryError } from '@/lib/search-text';

const [ALL_STAGES] = BILL_FILTERS;

function getEmptyState({ filter, isSearching, showAllStages }) {
  const action = filter === ALL_STAGES ? undefined : { label: 'Show all stages', onPress: showAllStages };
  if (isSearching) {
    const message = 'Check the spelling, or try one word from the title.';
    return { icon: 'search', title: 'No bills match', message, action };
  }
  if (filter === ALL_STAGES) {
    const message = 'Bills appear here once a session of Parliament is under way.';
    return { icon: 'file-text', title: 'No bills before Parliament', message };
  }
  const title = filter.status === 'act' ? 'No Acts yet this session' : 'No bills at this stage';
  return { icon: 'file-text', title, message: 'Choose another stage to see more.', action };
}

export default function BillsScreen() {
  const [filterValue, setFilterValue] = useState(ALL_STAGES.value);
  const [searchText, setSearchText] = useState('');
  const filter = BILL_FILTERS.find(({ value }) => value === filterValue);
  const queryKind = classifyQuery(searchText);
  const query = useBills(filter, searchText);
  const showAllStages = () => setFilterValue(ALL_STAGES.value);

  return (
    <Screen title="Bills">
      <PagedList
        query={query}
        header={
          <View className="gap-1.5 pb-1.5">
            <SearchField
              label="Search bills by title"
              value={searchText}
              onChangeText={setSearchText}
              errorMessage={getQueryError(searchText)}
            />
            <PillGroup
              label="Current stage"
              options={BILL_FILTERS}
              value={filterValue}
              onChange={setFilterValue}
            />
          </View>
        }
        renderRow={(bill) => <BillRow bill={bill} asOf={query.asOf} />}
        empty={getEmptyState({ filter, isSearching: queryKind === 'valid', showAllStages })}
        skeleton={<ProgressRowSkeleton />}
      />
    </Screen>
  );
}
