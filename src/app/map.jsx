import { Stack } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { buildPartySection } from '@/components/chamber/chamber-sections';
import { KeyboardMatches } from '@/components/chart/keyboard-matches';
import {
  buildConstituencySections,
  NoConstituencyMatch,
} from '@/components/constituency/constituency-sections';
import { ConstituencySheet } from '@/components/constituency/constituency-sheet';
import { MapPanel } from '@/components/map/map-panel';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionListBody } from '@/components/ui/section-list-body';
import { Text } from '@/components/ui/text';
import { useHexLayout } from '@/hooks/use-hex-layout';
import { useRoster } from '@/hooks/use-roster';
import { useSearchList } from '@/hooks/use-search-list';
import { countPartySeats } from '@/lib/chamber';
import { searchSeats } from '@/lib/chamber-search';
import { formatLongDate } from '@/lib/date';

// iOS can start the back swipe anywhere on the screen, which would take a pan of the map.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function MapScreen() {
  const { asOf } = useRoster();
  const { layout, myCell } = useHexLayout();
  const { result, setQuery, fieldProps, listRef } = useSearchList(layout.cells, searchSeats);
  const [selectedId, setSelectedId] = useState(null);
  const selectCell = ({ id }) => setSelectedId(id);

  return (
    <Screen title="Constituency map">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SearchField label="Search constituencies" className="px-4 pb-2.5" {...fieldProps} />
      <SectionListBody
        ref={listRef}
        sections={
          result
            ? buildConstituencySections(result, selectCell)
            : [buildPartySection(countPartySeats(layout.cells), setQuery)]
        }
        ListHeaderComponent={
          <MapPanel layout={layout} myCell={myCell} matches={result?.matches ?? null} onSelect={selectCell} />
        }
        ListEmptyComponent={
          <View className="pt-2.5">
            <NoConstituencyMatch onClear={() => setQuery('')} />
          </View>
        }
        ListFooterComponent={
          <Text variant="footnote" tone="secondary" className="px-1 pt-3">
            Each hexagon is one constituency, in the colour of its MP’s party as of {formatLongDate(asOf)}.
          </Text>
        }
      />
      <KeyboardMatches matches={result?.matches} onSelect={selectCell} />
      {selectedId !== null && (
        <ConstituencySheet constituencyId={selectedId} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
