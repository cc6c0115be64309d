import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { MemberRow } from '@/components/member/member-row';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useBundledElectionResult } from '@/hooks/use-bundled-election-result';
import { useMyConstituency, useRoster } from '@/hooks/use-roster';
import { useSetMyConstituency } from '@/hooks/use-set-my-constituency';
import { formatMonth } from '@/lib/date';
import { formatMajorityPercent } from '@/lib/election';
import { formatCount, joinDetails } from '@/lib/format';
import { getPartyLabel } from '@/lib/member';
import { getMemberPath } from '@/lib/routes';
import { SetMyMpButton } from './set-my-mp-button';

function describeMajority(result) {
  return `Majority ${formatCount(result.majority)} (${formatMajorityPercent(result)}) in ${formatMonth(result.date)}`;
}

export function ConstituencySheet({ constituencyId, onClose }) {
  const router = useRouter();
  const { name, region, member } = useRoster().constituenciesById.get(constituencyId);
  const electionResult = useBundledElectionResult(member);
  const isMine = useMyConstituency()?.id === constituencyId;
  const setMyConstituency = useSetMyConstituency();

  function openProfile({ id }) {
    onClose();
    router.navigate(getMemberPath(id));
  }

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(region, electionResult && describeMajority(electionResult))}
      onClose={onClose}
    >
      <View className="-mx-2.5">
        {member ? (
          <MemberRow member={member} subtitle={getPartyLabel(member)} onPress={() => openProfile(member)} />
        ) : (
          <ListRow
            leading={<IconTile name="user-x" tone="secondary" />}
            title="Vacant"
            subtitle="This seat has no MP until the next election here."
          />
        )}
      </View>
      {isMine ? (
        <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-control bg-background px-4 py-3">
          <Icon name="check-circle" size={17} tone="link" />
          <Text accessibilityLiveRegion="polite" variant="bodyStrong" tone="link" className="shrink">
            Your constituency
          </Text>
        </View>
      ) : (
        <SetMyMpButton member={member} onPress={() => setMyConstituency(constituencyId)} />
      )}
    </Sheet>
  );
}
