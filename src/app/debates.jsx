import { useState } from 'react';
import { DebateResultRow } from '@/components/debate/debate-result-row';
import { DebateSearchForm } from '@/components/debate/debate-search-form';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { useDebateSearch } from '@/hooks/use-debate-search';
import { formatQuantity } from '@/lib/format';

const INTRODUCTION = {
  icon: 'message-square',
  title: 'Find who said what',
  message:
    'Search Hansard, the official record of debates in both Houses. Your search goes to Parliament and isn’t saved on your phone.',
};
const NO_RESULTS = {
  icon: 'search',
  title: 'No speeches match',
  message: 'Check the spelling, use fewer words, or widen the dates.',
};
const OFFLINE_MESSAGE =
  'Searching debates needs a connection. A search you enter now runs when you reconnect.';

export default function DebateSearchScreen() {
  const [filters, setFilters] = useState(null);
  const search = useDebateSearch(filters);

  // The same filters have the same key, which would send no new request after a failure.
  function handleSearch(nextFilters) {
    if (JSON.stringify(nextFilters) === JSON.stringify(filters)) search.refresh();
    else setFilters(nextFilters);
  }

  return (
    <Screen title="Debate search">
      <PagedList
        query={search}
        header={
          <>
            <DebateSearchForm onSearch={handleSearch} />
            {search.data?.length > 0 && (
              <SectionHeading title={formatQuantity(search.totalCount, 'result')} hint="Newest first" />
            )}
          </>
        }
        renderRow={(contribution) => (
          <DebateResultRow contribution={contribution} searchTerm={filters?.searchTerm} />
        )}
        empty={filters ? NO_RESULTS : INTRODUCTION}
        offlineMessage={OFFLINE_MESSAGE}
      />
    </Screen>
  );
}
