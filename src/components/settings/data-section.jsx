import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Panel } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { useAppInfo } from '@/hooks/use-app-info';
import { useIsSyncing, useSync } from '@/hooks/use-sync';
import { usePreference } from '@/hooks/use-preferences';
import { useRelativeTime } from '@/hooks/use-relative-time';
import { useTheme } from '@/hooks/use-theme';
import { formatShortDate } from '@/lib/date';

const BANNERS = {
  offline: { icon: 'wifi-off', message: 'You’re offline. Connect to refresh.' },
  failed: { icon: 'alert-circle', message: 'Couldn’t update everything. What’s saved is still here.' },
};

// It takes the position of the icon: a spinner in the button would widen it and reflow a narrow row.
function SpinnerTile() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-xl bg-background">
      <ActivityIndicator size="small" color={colors.link} />
    </View>
  );
}

export function DataSection() {
  const { notice, syncNow } = useSync();
  const isSyncing = useIsSyncing();
  const { snapshotDate } = useAppInfo();
  const lastSyncText = useRelativeTime(usePreference('lastSyncAtMs'));
  const statusText = lastSyncText ?? `Built-in data from ${formatShortDate(snapshotDate)}`;
  return (
    <>
      <SectionHeading title="Data" />
      <Panel>
        <ListRow
          leading={isSyncing ? <SpinnerTile /> : <IconTile name="refresh-cw" />}
          title="Last updated"
          subtitle={isSyncing ? 'Updating now…' : statusText}
          trailing={
            notice !== 'offline' && (
              <Button variant="pill" label="Refresh" aria-busy={isSyncing} onPress={syncNow} />
            )
          }
        />
        {notice && !isSyncing && <Banner {...BANNERS[notice]} className="mx-3.5 mb-3.5" />}
      </Panel>
    </>
  );
}
