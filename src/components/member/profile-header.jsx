import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useWriteToMember } from '@/hooks/use-member';
import { useMemberPhotoUrl } from '@/hooks/use-member-photo-url';
import { useMyMp } from '@/hooks/use-roster';
import { formatLongDate, formatMonth } from '@/lib/date';
import { formatMajorityPercent } from '@/lib/election';
import { formatCount, joinDetails } from '@/lib/format';
import { describeMember, getPartyLabel, getStatusLabel } from '@/lib/member';
import { Avatar } from './avatar';
import { FollowButton } from './follow-button';
import { PartyPanel } from './party-panel';

// With less room than this, times the font scale, the name wraps below the photo so that no word breaks.
const MIN_NAME_WIDTH = 160;
const TERRITORIAL_SUFFIX = /^((?:Lord|Baroness) (?!Bishop|Archbishop).+?) of .+$/;

/** The dates are those of the membership, not of the party or post on the line above. */
function describeTenure(member) {
  const start = formatMonth(member.startDate);
  const isCommons = member.house === 'commons';
  if (!member.endDate) return isCommons ? `MP since ${start}` : `In the Lords since ${start}`;
  return joinDetails(`${start} to ${formatMonth(member.endDate)}`, isCommons && getPartyLabel(member));
}

/** `savedDate` is the date of the details when they could not be refreshed, else null. */
export function ProfileHeader({ member, email, electionResult, savedDate }) {
  const photoUrl = useMemberPhotoUrl(member.id);
  const isMyMp = useMyMp()?.id === member.id && member.status !== 'former';
  const writeToMember = useWriteToMember();
  const { fontScale } = useWindowDimensions();
  const statusLabel = getStatusLabel(member);

  return (
    <PartyPanel party={member.party}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar member={member} size={76} photoUrl={photoUrl} />
        <View className="max-w-full grow gap-0.5" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <Text role="heading" variant="title">
            {member.name}
          </Text>
          <Text variant="caption">{describeMember(member)}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(
              describeTenure(member),
              member.isDeputySpeaker && 'Deputy Speaker',
              isMyMp && 'Your MP',
            )}
          </Text>
          {statusLabel && (
            <View className="mt-1 self-start rounded-xl bg-warning px-2.5 py-1">
              <Text variant="footnoteStrong" tone="warningText">
                {statusLabel}
              </Text>
            </View>
          )}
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
      {(email !== null || isMyMp) && (
        <View className="flex-row flex-wrap gap-2">
          {email !== null && (
            <Button
              variant={member.house}
              icon="mail"
              label={`Write to ${member.name.replace(TERRITORIAL_SUFFIX, '$1')}`}
              aria-label={`Write to ${member.name}`}
              className="max-w-full grow-[3]"
              onPress={() => writeToMember(member, email)}
            />
          )}
          {isMyMp && <FollowButton />}
        </View>
      )}
      {savedDate && (
        <Text variant="footnote" tone="secondary" className="text-center">
          {`Details as of ${formatLongDate(savedDate)}`}
        </Text>
      )}
    </PartyPanel>
  );
}
