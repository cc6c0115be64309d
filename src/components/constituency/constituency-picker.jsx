import { useMemo } from 'react';
import { SearchField } from '@/components/ui/search-field';
import { SectionListBody } from '@/components/ui/section-list-body';
import { useRoster } from '@/hooks/use-roster';
import { useSearchList } from '@/hooks/use-search-list';
import { searchSeats } from '@/lib/chamber-search';
import { buildConstituencySeats } from '@/lib/constituency-seats';
import { buildConstituencySections, NoConstituencyMatch } from './constituency-sections';

/** Every constituency, with search. It needs no connection. `header` scrolls with the list. */
export function ConstituencyPicker({ header, onSelect }) {
  const { constituencies } = useRoster();
  const seats = useMemo(() => buildConstituencySeats(constituencies), [constituencies]);
  const { result, setQuery, fieldProps, listRef } = useSearchList(seats, searchSeats);

  return (
    <>
      <SearchField label="Search constituencies" className="px-4 pb-2.5" {...fieldProps} />
      <SectionListBody
        ref={listRef}
        sections={buildConstituencySections(result ?? { matches: seats, otherMatches: [] }, onSelect)}
        ListHeaderComponent={result ? null : header}
        ListEmptyComponent={<NoConstituencyMatch onClear={() => setQuery('')} />}
      />
    </>
  );
}
