import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { DigestView } from '@/components/digest/digest-view';
import { InactiveWeekNotice } from '@/components/digest/inactive-week-notice';
import { ShareDigestSheet } from '@/components/digest/share-digest-sheet';
import { WeekHero } from '@/components/digest/week-hero';
import { WeekPickerSheet } from '@/components/digest/week-picker-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { PendingView } from '@/components/ui/record-view';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useNewestDigest, useWeekDigest } from '@/hooks/use-digest';
import { useIsSyncing } from '@/hooks/use-sync';
import { useTheme } from '@/hooks/use-theme';

export default function ThisWeekScreen() {
  const { colors } = useTheme();
  // Null follows the newest week with activity.
  const [selectedWeekStart, setSelectedWeekStart] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const isSyncing = useIsSyncing();
  const newest = useNewestDigest();
  const selected = useWeekDigest(selectedWeekStart);

  const { data: digest, notice, asOf, refresh } = selectedWeekStart ? selected : newest;
  const weekStart = selectedWeekStart ?? digest.weekStart;
  const openPicker = () => setOpenSheetName('picker');
  const closeSheet = () => setOpenSheetName(null);

  function selectWeek(nextWeekStart) {
    setSelectedWeekStart(nextWeekStart === newest.data.weekStart ? null : nextWeekStart);
    closeSheet();
  }

  const headerRight = (
    <View className="-mr-2.5 min-h-11 flex-row items-center gap-1">
      {isSyncing && <ActivityIndicator aria-label="Updating" size="small" color={colors.secondary} />}
      {digest?.items.length > 0 && (
        <IconButton icon="share" label="Share the week" onPress={() => setOpenSheetName('share')} />
      )}
    </View>
  );

  return (
    <Screen isTab title="This Week" headerRight={headerRight}>
      <ScrollBody onRefresh={refresh}>
        {!selectedWeekStart && newest.inactiveDigest && <InactiveWeekNotice digest={newest.inactiveDigest} />}
        {digest ? (
          <DigestView key={weekStart} digest={digest} notice={notice} asOf={asOf} onOpenPicker={openPicker} />
        ) : (
          <View className="gap-2.5">
            <WeekHero
              weekStart={weekStart}
              isLoading={selected.status === 'loading'}
              onOpenPicker={openPicker}
            />
            <PendingView query={selected} />
          </View>
        )}
      </ScrollBody>
      {openSheetName === 'picker' && (
        <WeekPickerSheet selectedWeekStart={weekStart} onSelect={selectWeek} onClose={closeSheet} />
      )}
      {openSheetName === 'share' && <ShareDigestSheet digest={digest} onClose={closeSheet} />}
    </Screen>
  );
}
