import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentWeekStart } from '@/hooks/use-digest';
import { listDigestFigures } from '@/lib/digest-figures';
import { formatWeekRange, getRelativeWeekName, getWeekYear } from '@/lib/week';
import { hasActivity } from '@/lib/weekly-digest';
import { DayStrip } from './day-strip';

const PLACEHOLDER_TILE_COUNT = 3;
// At a larger scale, "September" is wider than a 320 pt screen's panel.
const MAX_RANGE_FONT_SCALE = 1.4;

function getOverline(weekStart, currentWeekStart) {
  const relativeName = getRelativeWeekName(weekStart, currentWeekStart);
  return relativeName ? `${relativeName} in Parliament` : `Week in Parliament · ${getWeekYear(weekStart)}`;
}

function PlaceholderTiles() {
  return Array.from({ length: PLACEHOLDER_TILE_COUNT }, (_, index) => (
    <View key={index} className="h-[59px] flex-1 rounded-xl bg-heroTile" />
  ));
}

/** The week's range, which opens the picker, above its days and figures. `digest` is undefined until it loads. */
export function WeekHero({ weekStart, digest, myVoteCounts, isLoading, onOpenPicker }) {
  const currentWeekStart = useCurrentWeekStart();
  const range = formatWeekRange(weekStart);
  const figures = digest && hasActivity(digest) ? listDigestFigures(digest, myVoteCounts) : [];

  return (
    <View className="gap-3 rounded-panel bg-commons px-4 pb-4 pt-3.5">
      <Touchable aria-label={`${range} ${getWeekYear(weekStart)}. Choose a week`} onPress={onOpenPicker}>
        <Text variant="overline" tone="accent">
          {getOverline(weekStart, currentWeekStart)}
        </Text>
        <View className="flex-row items-center gap-2 pt-0.5">
          <Text
            variant="display"
            tone="onHero"
            maxFontSizeMultiplier={MAX_RANGE_FONT_SCALE}
            className="flex-1"
          >
            {range}
          </Text>
          <View className="h-8 w-8 items-center justify-center rounded-full bg-heroTile">
            <Icon name="chevron-down" size={19} tone="onHero" />
          </View>
        </View>
      </Touchable>
      <DayStrip weekStart={weekStart} divisions={digest?.divisions ?? []} />
      {(isLoading || figures.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {isLoading ? (
            <PlaceholderTiles />
          ) : (
            figures.map((figure) => <StatTile key={figure.label} isOnHero {...figure} />)
          )}
        </View>
      )}
    </View>
  );
}
