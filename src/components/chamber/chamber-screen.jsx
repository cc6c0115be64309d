import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardMatches } from '@/components/chart/keyboard-matches';
import { ConstituencySheet } from '@/components/constituency/constituency-sheet';
import { StaleBanner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionListBody } from '@/components/ui/section-list-body';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useRoster } from '@/hooks/use-roster';
import { useSearchList } from '@/hooks/use-search-list';
import { useSync } from '@/hooks/use-sync';
import { buildChamber } from '@/lib/chamber';
import { getSearchIndex, searchSeats } from '@/lib/chamber-search';
import { formatShortDate } from '@/lib/date';
import { getMemberPath } from '@/lib/routes';
import { HOUSES } from '@/constants/houses';
import { ChamberHeader } from './chamber-header';
import { buildPartySection, buildResultSections } from './chamber-sections';

const SEARCH_TERMS = { commons: 'name, party or constituency', lords: 'name or party' };
// Short enough for a 320 pt screen.
const SEARCH_PLACEHOLDERS = { commons: 'Name, party or constituency', lords: 'Name or party' };

/** The Commons tab and the Lords tab. */
export function ChamberScreen({ house }) {
  const router = useRouter();
  const roster = useRoster();
  const { notice, syncNow } = useSync();
  const chamber = useMemo(() => buildChamber(roster, house), [roster, house]);
  const { result, setQuery, fieldProps, listRef, scrollToTop } = useSearchList(chamber.seats, searchSeats);
  const [vacantConstituencyId, setVacantConstituencyId] = useState(null);

  function selectSeat({ member, constituencyId }) {
    if (member) router.navigate(getMemberPath(member.id));
    else setVacantConstituencyId(constituencyId);
  }

  return (
    <Screen
      isTab
      markTone={house === 'lords' ? 'lords' : 'brand'}
      title={HOUSES[house].name}
      headerRight={
        <Text variant="footnote" tone="secondary">
          As of {formatShortDate(roster.asOf)}
        </Text>
      }
    >
      <SearchField
        label={`Search by ${SEARCH_TERMS[house]}`}
        placeholder={SEARCH_PLACEHOLDERS[house]}
        className="px-4 pb-2.5"
        onFocus={() => getSearchIndex(chamber.seats)}
        {...fieldProps}
      />
      <SectionListBody
        ref={listRef}
        onRefresh={syncNow}
        sections={
          result
            ? buildResultSections(house, result, selectSeat)
            : [buildPartySection(chamber.partyCounts, setQuery)]
        }
        ListHeaderComponent={
          <>
            <StaleBanner notice={notice} asOf={roster.asOf} className="mb-2.5" />
            <ChamberHeader
              chamber={chamber}
              matches={result?.matches ?? null}
              onSelectSeat={selectSeat}
              onShowSeat={scrollToTop}
            />
          </>
        }
        ListEmptyComponent={
          <View className="pt-2.5">
            <StateView
              icon="search"
              title="No one matches"
              message={`Check the spelling, or try another ${SEARCH_TERMS[house]}.`}
              action={{ label: 'Clear search', onPress: () => setQuery('') }}
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="footnote" tone="secondary" className="px-1 pt-3">
            This chart is a diagram. Members have no assigned seats in the chamber.
          </Text>
        }
      />
      <KeyboardMatches matches={result?.matches} onSelect={selectSeat} />
      {vacantConstituencyId !== null && (
        <ConstituencySheet
          constituencyId={vacantConstituencyId}
          onClose={() => setVacantConstituencyId(null)}
        />
      )}
    </Screen>
  );
}
