import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Sheet } from '@/components/ui/sheet';
import { useHaptics } from '@/hooks/use-device';
import { useCurrentWeekStart, useDigests } from '@/hooks/use-digest';
import { useIsOnline } from '@/hooks/use-sync';
import { indexByKey } from '@/lib/collections';
import { describeMissingVotes, formatVoteTotals } from '@/lib/digest-text';
import { joinDetails } from '@/lib/format';
import { formatWeekRange, getRelativeWeekName, getWeekYear, listWeekStarts } from '@/lib/week';

const PAGE_WEEK_COUNT = 12;
const MAX_WEEK_COUNT = 108;

function describeWeek({ digest, isCurrentWeek, isOnline }) {
  if (!digest) return isOnline ? null : 'Available when online';
  if (digest.divisions.length === 0) return describeMissingVotes(digest, isCurrentWeek);
  return formatVoteTotals(digest) || 'On your phone';
}

export function WeekPickerSheet({ selectedWeekStart, onSelect, onClose }) {
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const currentWeekStart = useCurrentWeekStart();
  const digestsByWeekStart = indexByKey(useDigests(), ({ weekStart }) => weekStart);
  const [weekCount, setWeekCount] = useState(PAGE_WEEK_COUNT);
  // A week that is on the phone is listed however old it is.
  const weekStarts = [
    ...new Set([...listWeekStarts(currentWeekStart, weekCount), ...digestsByWeekStart.keys()]),
  ]
    .sort()
    .reverse();

  return (
    <Sheet title="Choose a week" onClose={onClose}>
      <RowGroup className="-mx-2.5">
        {weekStarts.map((weekStart) => (
          <ListRow
            key={weekStart}
            aria-selected={weekStart === selectedWeekStart}
            title={formatWeekRange(weekStart)}
            subtitle={joinDetails(
              getRelativeWeekName(weekStart, currentWeekStart) ?? getWeekYear(weekStart),
              describeWeek({
                digest: digestsByWeekStart.get(weekStart),
                isCurrentWeek: weekStart === currentWeekStart,
                isOnline,
              }),
            )}
            trailing={weekStart === selectedWeekStart && <Icon name="check" tone="link" />}
            onPress={() => {
              haptics.playSelection();
              onSelect(weekStart);
            }}
          />
        ))}
      </RowGroup>
      {weekCount < MAX_WEEK_COUNT && (
        <Button
          variant="outline"
          label="Show earlier weeks"
          onPress={() => setWeekCount(weekCount + PAGE_WEEK_COUNT)}
        />
      )}
    </Sheet>
  );
}
