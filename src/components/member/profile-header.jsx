import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useWriteToMember } from '@/hooks/use-member';
import { useMemberPhotoUrl } from '@/hooks/use-member-photo-url';
import { useMyMp } from '@/hooks/use-roster';
import { formatMonth } from '@/lib/date';
import { formatMajorityPercent } from '@/lib/election';
import { formatCount, joinDetails } from '@/lib/format';
import { describeMember, getStatusLabel } from '@/lib/member';
import { Avatar } from './avatar';
import { PartyPanel } from './party-panel';

export function ProfileHeader({ member, email, electionResult }) {
  const photoUrl = useMemberPhotoUrl(member.id);
  const isMyMp = useMyMp()?.id === member.id;
  const writeToMember = useWriteToMember();

  return (
    <PartyPanel party={member.party}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar member={member} size={76} photoUrl={photoUrl} />
        <View className="shrink grow basis-40 gap-0.5">
          <Text role="heading" variant="title">
            {member.name}
          </Text>
          <Text variant="caption">{describeMember(member)}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(
              `Since ${formatMonth(member.startDate)}`,
              member.isDeputySpeaker && 'Deputy Speaker',
              getStatusLabel(member),
              isMyMp && 'Your MP',
            )}
          </Text>
        </View>
      </View>
      {electionResult && (
        <View className="flex-row flex-wrap gap-2">
          <StatTile
            value={formatCount(electionResult.majority)}
            label={`majority, ${formatMonth(electionResult.date)}`}
          />
          <StatTile value={formatMajorityPercent(electionResult)} label="of valid votes" />
        </View>
      )}
      {email ? (
        <Button
          variant={member.house}
          icon="mail"
          label={`Write to ${member.name}`}
          onPress={() => writeToMember(member, email)}
        />
      ) : null}
    </PartyPanel>
  );
}
