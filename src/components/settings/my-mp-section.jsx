import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Avatar } from '@/components/member/avatar';
import { FindMyMpPrompt } from '@/components/member/find-my-mp-prompt';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { SectionHeading } from '@/components/ui/section-heading';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/use-preferences';
import { useMyConstituency } from '@/hooks/use-roster';
import { useSetMyConstituency } from '@/hooks/use-set-my-constituency';
import { getMemberSubtitle } from '@/lib/member';
import { AlertsRow } from './alerts-row';
import { PermissionPanel } from './permission-prompt';

function ConstituencyRow({ constituency: { name, member } }) {
  const router = useRouter();
  return (
    <ListRow
      leading={member ? <Avatar member={member} /> : <IconTile name="map-pin" />}
      title={member?.name ?? name}
      subtitle={member ? getMemberSubtitle(member) : 'Vacant'}
      trailing={
        <Button
          variant="pill"
          label="Change"
          aria-label="Change my MP"
          onPress={() => router.navigate('/find-my-mp')}
        />
      }
    />
  );
}

function ClearSheet({ constituency, onClose }) {
  const setMyConstituency = useSetMyConstituency();
  return (
    <Sheet
      title="Clear your MP?"
      subtitle={`${constituency.name} will no longer be set as your constituency, and any alerts will stop.`}
      onClose={onClose}
    >
      <Button
        label="Yes, clear my MP"
        onPress={() => {
          onClose();
          setMyConstituency(null);
        }}
      />
      <Button variant="outline" label="Keep my MP" onPress={onClose} />
    </Sheet>
  );
}

export function MyMpSection() {
  const constituency = useMyConstituency();
  const areAlertsOn = usePreference('notificationsOn');
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);
  return (
    <>
      <SectionHeading title="My MP">
        {constituency && (
          <Button
            variant="link"
            label="Clear"
            aria-label="Clear my MP"
            className="-mt-1.5 pt-3.5"
            onPress={() => setIsClearSheetOpen(true)}
          />
        )}
      </SectionHeading>
      <RowGroup>
        {constituency ? <ConstituencyRow constituency={constituency} /> : <FindMyMpPrompt />}
        <AlertsRow />
      </RowGroup>
      <PermissionPanel />
      {areAlertsOn && (
        <Text variant="footnote" tone="secondary" className="px-1 pt-2">
          Your phone times the checks, so alerts can take hours.
        </Text>
      )}
      {isClearSheetOpen && (
        <ClearSheet constituency={constituency} onClose={() => setIsClearSheetOpen(false)} />
      )}
    </>
  );
}
